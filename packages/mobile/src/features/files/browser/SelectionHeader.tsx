import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import CloseLine from "react-native-remix-icon/src/icons/CloseLine";
import { ActionButton } from "../../../components/ui/ActionButton.tsx";
import { AppText } from "../../../components/ui/AppText.tsx";
import { IconAction } from "../../../components/ui/IconAction.tsx";
import type { EntrySelection } from "./useSelection.ts";

interface SelectionHeaderProps {
  selection: EntrySelection;
  loadedCount: number;
  /** Absent unless exactly one entry is selected. */
  onShowDetails?: () => void;
}

export function SelectionHeader({
  selection,
  loadedCount,
  onShowDetails,
}: SelectionHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { entries, isAllSelected, isLoadingAll } = selection;

  return (
    <View className="flex-row items-center pr-2 pl-1">
      <IconAction icon={CloseLine} label={t("files.selection.close")} onPress={selection.close} />
      <AppText role="heading" aria-live="polite" variant="label" className="flex-1">
        {isLoadingAll
          ? t("files.selection.loading", { amount: loadedCount })
          : t("files.selection.title", { amount: entries.length })}
      </AppText>
      {onShowDetails && !isLoadingAll && (
        <ActionButton
          label={t("files.actions.showDetails")}
          variant="plain"
          onPress={onShowDetails}
        />
      )}
      <ActionButton
        label={t(isAllSelected ? "files.selection.deselectAll" : "files.selection.selectAll")}
        variant="plain"
        isPending={isLoadingAll}
        onPress={isAllSelected ? selection.start : selection.selectAll}
      />
    </View>
  );
}
