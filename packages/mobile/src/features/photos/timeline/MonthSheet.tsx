import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import type { Day, DayCount } from "@homebay/dsm/photos";
import { sumBy } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { tv } from "tailwind-variants";
import { AppText } from "../../../components/ui/AppText.tsx";
import { ModalSheet } from "../../../components/ui/ModalSheet.tsx";
import { TouchTarget } from "../../../components/ui/TouchTarget.tsx";
import { type CalendarYear, getCalendarYears } from "./calendarYears.ts";

const INITIAL_YEAR_COUNT = 3;

const getMonthClasses = tv({
  base: "min-h-13 grow items-center justify-center rounded-control py-1",
  variants: { hasPhotos: { true: "bg-inset" } },
});

interface YearSectionProps extends CalendarYear {
  onSelect: (day: Day) => void;
}

function YearSection({ year, months, onSelect }: YearSectionProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="px-3 pb-4">
      <View className="flex-row items-baseline gap-2 px-1 py-2">
        <AppText role="heading" variant="title">
          {t("photos.months.year", { year })}
        </AppText>
        <AppText variant="caption" tone="content-secondary">
          {t("photos.itemCount", { amount: sumBy(months, ({ photoCount }) => photoCount) })}
        </AppText>
      </View>
      <View className="flex-row flex-wrap">
        {months.map(({ month, photoCount, newestDay }) => (
          <View key={month} className="w-1/4 p-1">
            <TouchTarget
              aria-label={t("photos.months.monthLabel", { year, month, amount: photoCount })}
              className={getMonthClasses({ hasPhotos: newestDay !== undefined })}
              haptic="selection"
              disabled={newestDay === undefined}
              onPress={() => {
                if (newestDay) onSelect(newestDay);
              }}
            >
              <AppText variant="label">{t("photos.months.month", { month })}</AppText>
              {newestDay !== undefined && (
                <AppText variant="caption" tone="content-secondary">
                  {t("photos.itemCount", { amount: photoCount })}
                </AppText>
              )}
            </TouchTarget>
          </View>
        ))}
      </View>
    </View>
  );
}

interface MonthSheetProps {
  days: DayCount[];
  /** Receives the month's newest day that has photos. */
  onSelect: (day: Day) => void;
  onClose: () => void;
}

export function MonthSheet({ days, onSelect, onClose }: MonthSheetProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ModalSheet isPicker title={t("photos.months.open")} onClose={onClose}>
      <BottomSheetFlatList<CalendarYear>
        data={getCalendarYears(days)}
        keyExtractor={({ year }) => year}
        initialNumToRender={INITIAL_YEAR_COUNT}
        maxToRenderPerBatch={INITIAL_YEAR_COUNT}
        renderItem={({ item }) => <YearSection {...item} onSelect={onSelect} />}
      />
    </ModalSheet>
  );
}
