import type { DownloadTask } from "@homebay/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/ui/AppText.tsx";
import { SegmentMeter } from "../../components/ui/SegmentMeter.tsx";
import { useIsOffline } from "../../hooks/useIsOffline.ts";
import { formatPercent, getFraction } from "../../lib/format.ts";
import type { Tone } from "../../theme/colors.ts";
import { isDownloadComplete } from "./taskGroups.ts";
import { formatTaskNote, formatTaskReading, formatTaskStatus } from "./taskText.ts";
import { usePendingAction } from "./useTaskAction.ts";

const STATE_TONES: Record<DownloadTask["state"], Tone> = {
  waiting: "content-secondary",
  downloading: "accent-content",
  paused: "content-secondary",
  finished: "success",
  error: "danger",
};

function TaskMeter({ task }: { task: DownloadTask }): ReactNode {
  const isLive = !useIsOffline() && task.state === "downloading";
  const fraction = getFraction(task.downloadedBytes, task.sizeBytes);

  return (
    <View className="flex-row items-center gap-2">
      <View aria-hidden className="flex-1">
        <SegmentMeter
          label={task.title}
          fraction={fraction}
          color={isLive ? "accent-graphic" : "field-border"}
        />
      </View>
      <AppText variant="data" className="min-w-8 text-right">
        {formatPercent(fraction)}
      </AppText>
    </View>
  );
}

/** The meter and status line of a task. */
export function TaskProgress({ task }: { task: DownloadTask }): ReactNode {
  const { t } = useTranslation();
  const pendingAction = usePendingAction(task);

  return (
    <View>
      {task.sizeBytes > 0 && !isDownloadComplete(task) && <TaskMeter task={task} />}
      <View className="flex-row items-baseline gap-2">
        <AppText variant="caption" tone={STATE_TONES[task.state]} className="font-medium">
          {pendingAction ? t(`downloads.pendingActions.${pendingAction}`) : formatTaskStatus(task)}
        </AppText>
        <AppText variant="caption" tone="content-secondary" className="flex-1">
          {formatTaskNote(task)}
        </AppText>
        <AppText variant="data" tone="content-secondary">
          {formatTaskReading(task)}
        </AppText>
      </View>
    </View>
  );
}
