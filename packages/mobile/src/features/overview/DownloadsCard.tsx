import { hasDsmErrorCode } from "@homebay/dsm";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/ui/AppText.tsx";
import { SegmentMeter } from "../../components/ui/SegmentMeter.tsx";
import { useIsOffline } from "../../hooks/useIsOffline.ts";
import { formatPercent, formatSpeed, getFraction } from "../../lib/format.ts";
import { navigateToTab } from "../../lib/navigation.ts";
import type { DownloadSummary } from "../../stores/overviewSnapshot.ts";
import { useDownloadTasks } from "../downloads/index.ts";
import { CardNote, OverviewCard } from "./OverviewCard.tsx";
import { useSnapshot } from "./useSnapshot.ts";

function RunningTask({ task }: { task: DownloadSummary["topTasks"][number] }): ReactNode {
  const isOffline = useIsOffline();
  const fraction = getFraction(task.downloadedBytes, task.sizeBytes);

  return (
    <View>
      <View className="flex-row items-center gap-2">
        <AppText variant="caption" numberOfLines={1} ellipsizeMode="middle" className="flex-1">
          {task.title}
        </AppText>
        <AppText variant="data" tone="content-secondary">
          {formatSpeed(task.speedBps)}
        </AppText>
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SegmentMeter
            label={task.title}
            fraction={fraction}
            color={isOffline ? "field-border" : "accent-graphic"}
          />
        </View>
        <AppText variant="data" tone="content-secondary" className="min-w-8 text-right">
          {formatPercent(fraction)}
        </AppText>
      </View>
    </View>
  );
}

export function DownloadsCard(): ReactNode {
  const { t } = useTranslation();
  const { downloads } = useSnapshot();
  const query = useDownloadTasks();

  if (hasDsmErrorCode(query.error, "permission_denied")) return null;
  const taskCount = downloads?.runningCount ?? 0;

  return (
    <OverviewCard
      title={
        taskCount > 0
          ? t("overview.downloads.titleWithCount", { taskCount })
          : t("overview.downloads.title")
      }
      summary={downloads && taskCount > 0 ? formatSpeed(downloads.speedBps) : undefined}
      query={query}
      hasData={downloads !== undefined}
      onPress={() => navigateToTab("/downloads")}
    >
      {taskCount === 0 && <CardNote>{t("overview.downloads.empty")}</CardNote>}
      {downloads?.topTasks.map((task) => (
        <RunningTask key={task.id} task={task} />
      ))}
    </OverviewCard>
  );
}
