import { formatBytes } from "@homebay/shared";
import { noop } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import FileCopyLine from "react-native-remix-icon/src/icons/FileCopyLine";
import { AppText } from "../../components/ui/AppText.tsx";
import { CheckMark } from "../../components/ui/CheckMark.tsx";
import { ConfirmationCard } from "../../components/ui/ConfirmationCard.tsx";
import { ModalSheet } from "../../components/ui/ModalSheet.tsx";
import { TouchTarget } from "../../components/ui/TouchTarget.tsx";
import { formatDateTime } from "../../lib/format.ts";
import { canOverwrite, type ConflictChoice, type Upload } from "./queue/transfer.ts";
import { useTransferList, useTransferQueue } from "./useTransfers.ts";

interface VersionRowProps {
  label: string;
  sizeBytes: number;
  mtime: string | number | null;
}

function VersionRow({ label, sizeBytes, mtime }: VersionRowProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <AppText variant="caption" tone="content-secondary" className="min-w-12">
        {label}
      </AppText>
      <AppText variant="data" className="grow">
        {formatBytes(sizeBytes)}
      </AppText>
      {mtime !== null && (
        <AppText variant="caption" tone="content-secondary">
          {formatDateTime(new Date(mtime).toISOString())}
        </AppText>
      )}
    </View>
  );
}

function ConflictDetails({ upload }: { upload: Upload }): ReactNode {
  const { t } = useTranslation();
  const { name, directoryPath, existingEntry, bytesTotal, mtimeMs } = upload;

  return (
    <View className="gap-1 rounded-control bg-inset p-3">
      <AppText variant="label" numberOfLines={2}>
        {name}
      </AppText>
      <AppText variant="data" tone="content-secondary" numberOfLines={1} ellipsizeMode="head">
        {directoryPath}
      </AppText>
      <View className="my-1 h-px bg-divider" />
      {existingEntry && !existingEntry.isDir && (
        <VersionRow label={t("transfers.conflict.onNas")} {...existingEntry} />
      )}
      <VersionRow
        label={t("transfers.conflict.onPhone")}
        sizeBytes={bytesTotal ?? 0}
        mtime={mtimeMs}
      />
    </View>
  );
}

function getDescriptionKey({
  existingEntry,
}: Upload): "description" | "directoryDescription" | "queuedDescription" {
  if (!existingEntry) return "queuedDescription";
  return existingEntry.isDir ? "directoryDescription" : "description";
}

/** Asks about `upload`, and by default applies the answer to every waiting conflict. */
export function ConflictSheet({ upload }: { upload: Upload }): ReactNode {
  const { t } = useTranslation();
  const queue = useTransferQueue();
  const itemCount = useTransferList((list) => list.getCount("conflict"));
  const [isApplyToAllChecked, setIsApplyToAllChecked] = useState(true);
  const appliesToAll = itemCount > 1 && isApplyToAllChecked;
  const choices: ConflictChoice[] = canOverwrite(upload)
    ? ["skip", "rename", "overwrite"]
    : ["skip", "rename"];

  function applyChoice(choice: ConflictChoice): void {
    const uploads = appliesToAll ? queue.list.getByState("conflict") : [upload];
    const ids = uploads.map(({ id }) => id);
    queue.resolveConflicts(ids, choice);
  }

  // Each question opens its own sheet, so that a double tap cannot overwrite the next file unseen.
  return (
    <ModalSheet key={upload.id} isDismissible={false} onClose={noop}>
      <View className="px-4 pt-1">
        <ConfirmationCard
          icon={FileCopyLine}
          tone="warning"
          title={
            itemCount > 1
              ? t("transfers.conflict.manyTitle", { itemCount })
              : t("transfers.conflict.title")
          }
          description={t(`transfers.conflict.${getDescriptionKey(upload)}`)}
          actions={choices.map((choice) => ({
            label: t(`transfers.conflict.${appliesToAll ? "all" : "single"}.${choice}`),
            variant: choice === "rename" ? "accent" : "outline",
            onPress: () => applyChoice(choice),
          }))}
        >
          <ConflictDetails upload={upload} />
          {itemCount > 1 && (
            <TouchTarget
              role="checkbox"
              aria-checked={isApplyToAllChecked}
              haptic="selection"
              className="-my-2 min-h-11 flex-row items-center gap-2"
              onPress={() => setIsApplyToAllChecked(!isApplyToAllChecked)}
            >
              <CheckMark isChecked={isApplyToAllChecked} />
              <AppText variant="label" className="flex-1 font-normal">
                {t("transfers.conflict.applyToAll", { itemCount })}
              </AppText>
            </TouchTarget>
          )}
        </ConfirmationCard>
      </View>
    </ModalSheet>
  );
}
