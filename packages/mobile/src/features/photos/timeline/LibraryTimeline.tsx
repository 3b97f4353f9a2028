import type { Day } from "@homebay/dsm/photos";
import { range } from "es-toolkit";
import { useIsFocused } from "expo-router";
import { type PropsWithChildren, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import CalendarLine from "react-native-remix-icon/src/icons/CalendarLine";
import ImageLine from "react-native-remix-icon/src/icons/ImageLine";
import { ScrollContent } from "../../../components/layout/ScrollContent.tsx";
import { ActionButton } from "../../../components/ui/ActionButton.tsx";
import { AppText } from "../../../components/ui/AppText.tsx";
import { EmptyPlaceholder } from "../../../components/ui/EmptyPlaceholder.tsx";
import { ErrorStrip } from "../../../components/ui/ErrorStrip.tsx";
import { QueryFallback } from "../../../components/ui/QueryFallback.tsx";
import type { PhotoSource } from "../photoSource.ts";
import { MonthSheet } from "./MonthSheet.tsx";
import { TimelineGrid } from "./TimelineGrid.tsx";
import { COLUMN_COUNT } from "./timelineModel.ts";
import { type TimelineJump, useTimeline } from "./useTimeline.ts";

const PLACEHOLDER_ROW_COUNT = 4;

function GridShapes(): ReactNode {
  return (
    <View className="gap-0.5">
      <View className="mx-4 my-3 h-4 w-28 rounded-tag bg-inset" />
      {range(PLACEHOLDER_ROW_COUNT).map((row) => (
        <View key={row} className="flex-row gap-0.5">
          {range(COLUMN_COUNT).map((column) => (
            <View key={column} className="aspect-square flex-1 bg-inset" />
          ))}
        </View>
      ))}
    </View>
  );
}

interface LibraryTimelineProps extends PropsWithChildren {
  source: PhotoSource;
  emptyDescription: string;
}

/** One library in all its states. The children lead its toolbar. */
export function LibraryTimeline({
  source,
  emptyDescription,
  children,
}: LibraryTimelineProps): ReactNode {
  const { t } = useTranslation();
  const [jump, setJump] = useState<TimelineJump>({ id: 0, day: null });
  const [isMonthSheetOpen, setIsMonthSheetOpen] = useState(false);
  const timeline = useTimeline(source, jump, { isAutoFetchEnabled: useIsFocused() });
  const { model, days, totalCount, error, retryLoad } = timeline;

  function jumpToDay(day: Day | null): void {
    setIsMonthSheetOpen(false);
    setJump({ id: jump.id + 1, day: day === days[0]?.day ? null : day });
  }

  return (
    <>
      <View className="min-h-13 flex-row flex-wrap content-center items-center gap-x-2 pr-2 pl-4">
        {children}
        <AppText variant="caption" tone="content-secondary" className="grow">
          {totalCount > 0 && t("photos.itemCount", { amount: totalCount })}
        </AppText>
        {days.length > 0 && (
          <ActionButton
            variant="plain"
            icon={CalendarLine}
            label={t("photos.months.open")}
            requiresConnection
            onPress={() => setIsMonthSheetOpen(true)}
          />
        )}
      </View>
      {model ? (
        <ErrorStrip isBanner error={error} onRetry={retryLoad} />
      ) : (
        <QueryFallback error={error} onRetry={retryLoad}>
          <GridShapes />
        </QueryFallback>
      )}
      {model && totalCount === 0 && (
        <ScrollContent onRefresh={timeline.reloadTimeline}>
          <EmptyPlaceholder
            icon={ImageLine}
            title={t("photos.empty.title")}
            description={emptyDescription}
          />
        </ScrollContent>
      )}
      {model && totalCount > 0 && (
        <TimelineGrid
          key={jump.id}
          source={source}
          jump={jump}
          timeline={timeline}
          model={model}
          onJumpToNewest={() => jumpToDay(null)}
        />
      )}
      {isMonthSheetOpen && (
        <MonthSheet days={days} onSelect={jumpToDay} onClose={() => setIsMonthSheetOpen(false)} />
      )}
    </>
  );
}
