import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import CloseLine from "react-native-remix-icon/src/icons/CloseLine";
import { BreadcrumbBar } from "../../../components/BreadcrumbBar.tsx";
import { ActionButton } from "../../../components/ui/ActionButton.tsx";
import { AppText } from "../../../components/ui/AppText.tsx";
import { StatusTag } from "../../../components/ui/StatusTag.tsx";
import { ThemedIcon } from "../../../components/ui/ThemedIcon.tsx";
import { TouchTarget } from "../../../components/ui/TouchTarget.tsx";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { type FilesLocation, navigateUp, showDirectory } from "../filesStore.ts";

function ResultSetTag({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <TouchTarget
      aria-label={t("files.results.close")}
      className="min-h-11 justify-center"
      onPress={onClose}
    >
      <View className="flex-row items-center gap-1 rounded-control bg-accent/12 py-1.5 pr-2 pl-2.5">
        <AppText variant="caption" tone="accent-content" className="font-medium">
          {t("files.results.title")}
        </AppText>
        <ThemedIcon icon={CloseLine} color="accent-content" size={16} />
      </View>
    </TouchTarget>
  );
}

interface LocationBarProps {
  location: FilesLocation;
  isReadOnly: boolean;
  /** Absent when no row can be selected. */
  onStartSelection?: () => void;
}

export function LocationBar({
  location,
  isReadOnly,
  onStartSelection,
}: LocationBarProps): ReactNode {
  const { t } = useTranslation();
  const session = useNasSession();
  const selectButton = onStartSelection && (
    <ActionButton
      label={t("files.selection.start")}
      variant="plain"
      className="-mr-2 ml-1"
      onPress={onStartSelection}
    />
  );

  if (location.resultSet) {
    return (
      <View className="flex-row items-center justify-between px-4">
        <ResultSetTag onClose={() => showDirectory(session, location.path)} />
        {selectButton}
      </View>
    );
  }
  return (
    <BreadcrumbBar
      path={location.path}
      onOpen={(path) => showDirectory(session, path)}
      onOpenParent={() => navigateUp(session)}
    >
      {isReadOnly && <StatusTag label={t("files.readOnly")} />}
      {selectButton}
    </BreadcrumbBar>
  );
}
