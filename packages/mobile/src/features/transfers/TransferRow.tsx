import { formatBytes } from "@homebay/shared";
import type { TFunction } from "i18next";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import CheckLine from "react-native-remix-icon/src/icons/CheckLine";
import CloseLine from "react-native-remix-icon/src/icons/CloseLine";
import DeleteBinLine from "react-native-remix-icon/src/icons/DeleteBinLine";
import Download2Line from "react-native-remix-icon/src/icons/Download2Line";
import ExternalLinkLine from "react-native-remix-icon/src/icons/ExternalLinkLine";
import RestartLine from "react-native-remix-icon/src/icons/RestartLine";
import Upload2Line from "react-native-remix-icon/src/icons/Upload2Line";
import { AppText } from "../../components/ui/AppText.tsx";
import { IconAction } from "../../components/ui/IconAction.tsx";
import { SegmentMeter } from "../../components/ui/SegmentMeter.tsx";
import { ThemedIcon } from "../../components/ui/ThemedIcon.tsx";
import { formatSpeed, getFraction } from "../../lib/format.ts";
import { TINT_CLASSES, type TintTone } from "../../theme/colors.ts";
import { openLocalFile } from "./fileExport.ts";
import { formatProgress } from "./formatProgress.ts";
import {
  getLocalName,
  isOnlyCopy,
  isUpload,
  type Transfer,
  type TransferState,
} from "./queue/transfer.ts";
import { useTransferList, useTransferQueue } from "./useTransfers.ts";

const DIRECTION_ICONS = { up: Upload2Line, down: Download2Line };
const STATE_TONES: Partial<Record<TransferState, TintTone>> = {
  running: "accent-content",
  verifying: "accent-content",
  conflict: "warning",
  failed: "danger",
  done: "success",
};

interface TransferRowProps {
  id: string;
  onRemove: (ids: string[]) => void;
}

function getLocationText(t: TFunction, transfer: Transfer): string {
  if (isUpload(transfer)) {
    return t("transfers.states.uploaded", { directoryPath: transfer.directoryPath });
  }
  if (!transfer.savedFile) return t("transfers.states.savedToGallery");
  const { directoryName } = transfer.savedFile;
  if (directoryName === null) return t("transfers.states.savedToFilesApp");
  return t("transfers.states.savedToDirectory", { directoryName });
}

function getStatusText(t: TFunction, transfer: Transfer): string {
  const { state, bytesTotal, errorMessage } = transfer;
  if (errorMessage !== null) return errorMessage;
  switch (state) {
    case "done":
      return getLocationText(t, transfer);
    case "cancelled":
      return t(`transfers.states.${isOnlyCopy(transfer) ? "cancelledPhoto" : state}`);
    case "preparing":
    case "conflict":
    case "verifying":
    case "skipped":
      return t(`transfers.states.${state}`);
    default: {
      const waitingText = t(`transfers.states.waiting.${transfer.direction}`);
      return bytesTotal === null ? waitingText : `${waitingText} · ${formatBytes(bytesTotal)}`;
    }
  }
}

function RowProgress({ transfer }: { transfer: Transfer }): ReactNode {
  const { name, bytesDone, bytesTotal, speedBps } = transfer;
  return (
    <View className="gap-1 pt-1">
      {bytesTotal !== null && (
        <SegmentMeter label={name} fraction={getFraction(bytesDone, bytesTotal)} />
      )}
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <AppText variant="data" tone="content-secondary">
          {formatProgress(bytesDone, bytesTotal)}
        </AppText>
        {speedBps > 0 && <AppText variant="data">{formatSpeed(speedBps)}</AppText>}
      </View>
    </View>
  );
}

function RowActions({
  transfer,
  onRemove,
}: Pick<TransferRowProps, "onRemove"> & { transfer: Transfer }): ReactNode {
  const { t } = useTranslation();
  const queue = useTransferQueue();
  const { id, name, state } = transfer;
  const savedFile = isUpload(transfer) ? null : transfer.savedFile;

  if (savedFile) {
    return (
      <IconAction
        icon={ExternalLinkLine}
        color="content-secondary"
        label={t("transfers.list.open", { name })}
        onPress={() => void openLocalFile(savedFile.uri)}
      />
    );
  }
  if (state === "failed" || state === "cancelled") {
    return (
      <>
        <IconAction
          icon={DeleteBinLine}
          color="content-secondary"
          label={t("transfers.list.remove", { name })}
          onPress={() => onRemove([id])}
        />
        <IconAction
          icon={RestartLine}
          color="accent-graphic"
          label={t("transfers.list.retry", { name })}
          onPress={() => void queue.retry([id])}
        />
      </>
    );
  }
  if (state === "verifying" || state === "done" || state === "skipped") return null;
  return (
    <IconAction
      icon={CloseLine}
      color="content-secondary"
      label={t("transfers.list.cancel", { name })}
      onPress={() => queue.cancel([id])}
    />
  );
}

/** Subscribes to its own transfer, so that progress leaves the list and the other rows alone. */
export const TransferRow = memo(function TransferRow({
  id,
  onRemove,
}: TransferRowProps): ReactNode {
  const { t } = useTranslation();
  const transfer = useTransferList((list) => list.get(id));
  if (!transfer) return null;
  const { state, direction } = transfer;
  const tone = STATE_TONES[state] ?? "content-secondary";

  return (
    <View className="mx-4 min-h-15 flex-row items-center gap-3 border-b border-divider py-2">
      <View className={`size-10 items-center justify-center rounded-control ${TINT_CLASSES[tone]}`}>
        <ThemedIcon icon={state === "done" ? CheckLine : DIRECTION_ICONS[direction]} color={tone} />
      </View>
      <View className="flex-1">
        <AppText variant="label" numberOfLines={1} ellipsizeMode="middle">
          {getLocalName(transfer)}
        </AppText>
        {state === "running" ? (
          <RowProgress key={id} transfer={transfer} />
        ) : (
          <AppText variant="caption" tone={state === "failed" ? "danger" : "content-secondary"}>
            {getStatusText(t, transfer)}
          </AppText>
        )}
      </View>
      <View className="-mr-3 -ml-2 flex-row">
        <RowActions transfer={transfer} onRemove={onRemove} />
      </View>
    </View>
  );
});
