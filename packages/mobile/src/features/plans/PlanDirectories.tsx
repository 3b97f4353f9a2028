import type { Plan } from "@homebay/shared/companion";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import FolderAddLine from "react-native-remix-icon/src/icons/FolderAddLine";
import { CollapsibleSection } from "../../components/CollapsibleSection.tsx";
import { AppText } from "../../components/ui/AppText.tsx";

interface DirectoryListProps {
  kind: "toCreate" | "remaining";
  paths: string[];
  /** Can exceed the number of `paths`. */
  directoryCount: number;
}

function DirectoryList({ kind, paths, directoryCount }: DirectoryListProps): ReactNode {
  const { t } = useTranslation();
  if (directoryCount === 0) return null;

  return (
    <CollapsibleSection
      icon={FolderAddLine}
      title={t(`plans.directories.${kind}`, { directoryCount })}
    >
      <View className="gap-1">
        {paths.map((path) => (
          <AppText key={path} variant="data">
            {path}
          </AppText>
        ))}
        {directoryCount > paths.length && (
          <AppText variant="caption" tone="content-secondary">
            {t("plans.directories.unlisted", { directoryCount: directoryCount - paths.length })}
          </AppText>
        )}
      </View>
    </CollapsibleSection>
  );
}

/** The directories that a run will create, or that an undo has left behind. */
export function PlanDirectories({ plan }: { plan: Plan }): ReactNode {
  if (plan.state === "running" || plan.state === "discarded") return null;
  if (plan.lastActivity === "undo") {
    return (
      <DirectoryList
        kind="remaining"
        paths={plan.remainingDirectories}
        directoryCount={plan.remainingDirectoryCount}
      />
    );
  }
  return (
    <DirectoryList
      kind="toCreate"
      paths={plan.directoriesToCreate}
      directoryCount={plan.directoryToCreateCount}
    />
  );
}
