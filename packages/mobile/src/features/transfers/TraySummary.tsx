import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ArrowUpDownLine from "react-native-remix-icon/src/icons/ArrowUpDownLine";
import ArrowUpSLine from "react-native-remix-icon/src/icons/ArrowUpSLine";
import CheckboxCircleLine from "react-native-remix-icon/src/icons/CheckboxCircleLine";
import CloseLine from "react-native-remix-icon/src/icons/CloseLine";
import ErrorWarningLine from "react-native-remix-icon/src/icons/ErrorWarningLine";
import PauseCircleLine from "react-native-remix-icon/src/icons/PauseCircleLine";
import { BottomBar } from "../../components/layout/BottomBar.tsx";
import { AppText } from "../../components/ui/AppText.tsx";
import { IconAction } from "../../components/ui/IconAction.tsx";
import { SegmentMeter } from "../../components/ui/SegmentMeter.tsx";
import { type IconComponent, ThemedIcon } from "../../components/ui/ThemedIcon.tsx";
import { TouchTarget } from "../../components/ui/TouchTarget.tsx";
import { useIsOffline } from "../../hooks/useIsOffline.ts";
import { formatPercent, getFraction } from "../../lib/format.ts";
import type { ColorToken } from "../../theme/colors.ts";
import { FINISHED_STATES } from "./queue/transfer.ts";
import {
  type TransferCounts,
  useTransferCounts,
  useTransferList,
  useTransferQueue,
} from "./useTransfers.ts";

interface TrayStatus {
  icon: IconComponent;
  color: ColorToken;
  text: string;
}

function getFinishedText(t: TFunction, { doneCount, skippedCount }: TransferCounts): string {
  if (skippedCount === 0) return t("transfers.tray.done", { itemCount: doneCount });
  if (doneCount === 0) return t("transfers.tray.skipped", { itemCount: skippedCount });
  return t("transfers.tray.doneAndSkipped", { itemCount: doneCount, skippedCount });
}

function getTrayStatus(t: TFunction, counts: TransferCounts, isOffline: boolean): TrayStatus {
  const { activeCount, stoppedCount } = counts;
  if (activeCount > 0 && isOffline) {
    const text = t("transfers.tray.paused", { itemCount: activeCount });
    return { icon: PauseCircleLine, color: "warning", text };
  }
  if (activeCount > 0) {
    const text = t("transfers.tray.active", { itemCount: activeCount });
    return { icon: ArrowUpDownLine, color: "accent-graphic", text };
  }
  if (stoppedCount > 0) {
    const text = t("transfers.tray.unfinished", { itemCount: stoppedCount });
    return { icon: ErrorWarningLine, color: "danger", text };
  }
  return { icon: CheckboxCircleLine, color: "success", text: getFinishedText(t, counts) };
}

function BatchMeter(): ReactNode {
  const { t } = useTranslation();
  const color = useIsOffline() ? "field-border" : "accent-graphic";
  const { bytesDone, bytesTotal } = useTransferList((list) => list.getBatchProgress());
  const fraction = getFraction(bytesDone, bytesTotal);
  if (bytesTotal === 0) return null;

  return (
    <>
      <View className="flex-1">
        <SegmentMeter label={t("transfers.tray.progress")} fraction={fraction} color={color} />
      </View>
      <AppText variant="data" className="min-w-8 text-right">
        {formatPercent(fraction)}
      </AppText>
    </>
  );
}

export function TraySummary({ onExpand }: { onExpand: () => void }): ReactNode {
  const { t } = useTranslation();
  const queue = useTransferQueue();
  const counts = useTransferCounts();
  const { icon, color, text } = getTrayStatus(t, counts, useIsOffline());

  return (
    <BottomBar className="items-center gap-0 p-0 pr-1">
      <TouchTarget
        aria-label={t("transfers.tray.open", { status: text })}
        className="min-h-13 flex-1 flex-row items-center gap-2 pr-3 pl-4"
        onPress={onExpand}
      >
        <ThemedIcon icon={icon} color={color} />
        <AppText variant="label" className="shrink">
          {text}
        </AppText>
        <View className="flex-1 flex-row items-center gap-2 pl-1">
          {counts.activeCount > 0 && <BatchMeter />}
        </View>
        <ThemedIcon icon={ArrowUpSLine} />
      </TouchTarget>
      {counts.activeCount + counts.stoppedCount === 0 && (
        <IconAction
          icon={CloseLine}
          color="content-secondary"
          label={t("transfers.list.clearFinished")}
          onPress={() => void queue.remove(queue.list.getIds(...FINISHED_STATES))}
        />
      )}
    </BottomBar>
  );
}
