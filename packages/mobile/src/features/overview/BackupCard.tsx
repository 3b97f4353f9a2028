import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/ui/AppText.tsx";
import { StatusTag } from "../../components/ui/StatusTag.tsx";
import { formatDateTime } from "../../lib/format.ts";
import { CardNote, OverviewCard } from "./OverviewCard.tsx";
import { useSnapshot, useSnapshotPolling } from "./useSnapshot.ts";

const RESULT_TONES = {
  ok: "success",
  warning: "warning",
  failed: "danger",
  running: "info",
} as const;

export function BackupCard(): ReactNode {
  const { t } = useTranslation();
  const query = useSnapshotPolling("backup");
  const { lastBackup } = useSnapshot();

  return (
    <OverviewCard
      title={t("overview.backup.title")}
      query={query}
      hasData={lastBackup !== undefined}
      onPress={() => router.push("/manage")}
    >
      {lastBackup ? (
        <View className="flex-row items-center gap-3">
          <AppText variant="label" numberOfLines={1} className="flex-1 font-normal">
            {lastBackup.task}
          </AppText>
          <AppText variant="caption" tone="content-secondary">
            {lastBackup.at && formatDateTime(lastBackup.at)}
          </AppText>
          <StatusTag
            label={t(`overview.backup.results.${lastBackup.result}`)}
            tone={RESULT_TONES[lastBackup.result]}
          />
        </View>
      ) : (
        <CardNote>{t("overview.backup.empty")}</CardNote>
      )}
    </OverviewCard>
  );
}
