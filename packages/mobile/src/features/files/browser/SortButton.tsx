import type { SortOrder } from "@homebay/dsm/file-station";
import { isEqual } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import ArrowDownLine from "react-native-remix-icon/src/icons/ArrowDownLine";
import ArrowUpDownLine from "react-native-remix-icon/src/icons/ArrowUpDownLine";
import ArrowUpLine from "react-native-remix-icon/src/icons/ArrowUpLine";
import { AppText } from "../../../components/ui/AppText.tsx";
import { ListRow } from "../../../components/ui/ListRow.tsx";
import { ModalSheet } from "../../../components/ui/ModalSheet.tsx";
import { ThemedIcon } from "../../../components/ui/ThemedIcon.tsx";
import { TouchTarget } from "../../../components/ui/TouchTarget.tsx";
import { i18n } from "../../../locales/i18n.ts";

const SORT_ORDERS: SortOrder[] = [
  { key: "name", direction: "asc" },
  { key: "name", direction: "desc" },
  { key: "mtime", direction: "desc" },
  { key: "mtime", direction: "asc" },
  { key: "size", direction: "desc" },
  { key: "size", direction: "asc" },
];

const DIRECTION_ICONS = { asc: ArrowUpLine, desc: ArrowDownLine };

function formatSortOrder({ key, direction }: SortOrder): string {
  return i18n.t(`files.sort.orders.${key}.${direction}`);
}

interface SortButtonProps {
  sortOrder: SortOrder | undefined;
  disabled: boolean;
  onChange: (sortOrder: SortOrder) => void;
}

export function SortButton({ sortOrder, disabled, onChange }: SortButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectOrder(order: SortOrder): void {
    setIsSheetOpen(false);
    onChange(order);
  }

  return (
    <>
      <TouchTarget
        aria-label={t("files.sort.title")}
        aria-valuetext={sortOrder && formatSortOrder(sortOrder)}
        className="min-h-11 flex-row items-center gap-0.5 pr-4 pl-3"
        disabled={disabled}
        onPress={() => setIsSheetOpen(true)}
      >
        <AppText variant="label">
          {sortOrder ? t(`files.sort.keys.${sortOrder.key}`) : t("files.sort.unsorted")}
        </AppText>
        <ThemedIcon
          icon={sortOrder ? DIRECTION_ICONS[sortOrder.direction] : ArrowUpDownLine}
          size={16}
        />
      </TouchTarget>
      {isSheetOpen && (
        <ModalSheet title={t("files.sort.title")} onClose={() => setIsSheetOpen(false)}>
          {SORT_ORDERS.map((order) => (
            <ListRow
              key={order.key + order.direction}
              label={formatSortOrder(order)}
              isSelected={isEqual(order, sortOrder)}
              onPress={() => selectOrder(order)}
            />
          ))}
        </ModalSheet>
      )}
    </>
  );
}
