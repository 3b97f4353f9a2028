import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { ActionButton } from "../../components/ui/ActionButton.tsx";
import { MessageStrip } from "../../components/ui/MessageStrip.tsx";
import { useIsOffline } from "../../hooks/useIsOffline.ts";
import { ACTIVE_STATES, FINISHED_STATES, STOPPED_STATES } from "./queue/transfer.ts";
import { useTransferCounts, useTransferQueue } from "./useTransfers.ts";

function ActivityNotice(): ReactNode {
  const { t } = useTranslation();
  if (useIsOffline()) {
    return <MessageStrip isBanner tone="warning" message={t("transfers.list.offline")} />;
  }
  // Only Android continues in the background.
  if (Platform.OS === "android") return null;
  return <MessageStrip isBanner tone="info" message={t("transfers.list.keepOpen")} />;
}

/** The actions that apply to the whole list. */
export function TransferToolbar({ onRemove }: { onRemove: (ids: string[]) => void }): ReactNode {
  const { t } = useTranslation();
  const queue = useTransferQueue();
  const { activeCount, stoppedCount, doneCount, skippedCount } = useTransferCounts();
  const hasFinished = doneCount + skippedCount > 0;
  if (activeCount + stoppedCount === 0 && !hasFinished) return null;

  return (
    <>
      {activeCount > 0 && <ActivityNotice />}
      <View className="flex-row flex-wrap gap-x-2 px-2">
        {activeCount > 0 && (
          <ActionButton
            variant="plain"
            label={t("transfers.list.cancelAll")}
            onPress={() => queue.cancel(queue.list.getIds(...ACTIVE_STATES))}
          />
        )}
        {stoppedCount > 0 && (
          <ActionButton
            variant="plain"
            label={t("transfers.list.retryAll")}
            onPress={() => void queue.retry(queue.list.getIds(...STOPPED_STATES))}
          />
        )}
        {stoppedCount > 0 && !hasFinished && (
          <ActionButton
            variant="plain"
            label={t("transfers.list.clearStopped")}
            onPress={() => onRemove(queue.list.getIds(...STOPPED_STATES))}
          />
        )}
        {/* No other button takes its position, so a double tap cannot clear the failures too. */}
        {hasFinished && (
          <ActionButton
            variant="plain"
            className="ml-auto"
            label={t("transfers.list.clearFinished")}
            onPress={() => onRemove(queue.list.getIds(...FINISHED_STATES))}
          />
        )}
      </View>
      <View className="mx-4 h-px bg-divider" />
    </>
  );
}
