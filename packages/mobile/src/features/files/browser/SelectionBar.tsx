import type { CopyMoveRequest } from "@homebay/dsm/file-station";
import type { FileEntry } from "@homebay/shared";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import ArrowGoBackLine from "react-native-remix-icon/src/icons/ArrowGoBackLine";
import DeleteBin6Line from "react-native-remix-icon/src/icons/DeleteBin6Line";
import Download2Line from "react-native-remix-icon/src/icons/Download2Line";
import EditLine from "react-native-remix-icon/src/icons/EditLine";
import FileCopyLine from "react-native-remix-icon/src/icons/FileCopyLine";
import FolderTransferLine from "react-native-remix-icon/src/icons/FolderTransferLine";
import { BottomBar } from "../../../components/layout/BottomBar.tsx";
import { AppText } from "../../../components/ui/AppText.tsx";
import { ThemedIcon } from "../../../components/ui/ThemedIcon.tsx";
import { type ControlProps, TouchTarget } from "../../../components/ui/TouchTarget.tsx";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { DestinationPicker } from "../operations/DestinationPicker.tsx";
import { startRemoval, startRestore } from "../operations/fileOperations.ts";
import { RenameSheet } from "../operations/RenameSheet.tsx";
import { useDownloadAction } from "../useDownloadAction.ts";

const ACTION_ICONS = {
  download: Download2Line,
  move: FolderTransferLine,
  copy: FileCopyLine,
  rename: EditLine,
  recycle: DeleteBin6Line,
  restore: ArrowGoBackLine,
  delete: DeleteBin6Line,
};

interface BarActionProps extends ControlProps {
  action: keyof typeof ACTION_ICONS;
}

function BarAction({ action, ...controlProps }: BarActionProps): ReactNode {
  const { t } = useTranslation();
  const tone = action === "recycle" || action === "delete" ? "danger" : "content";

  return (
    <TouchTarget
      className="min-h-14 min-w-11 shrink grow items-center justify-center gap-0.5 px-1"
      requiresConnection
      {...controlProps}
    >
      <ThemedIcon icon={ACTION_ICONS[action]} color={tone} />
      <AppText variant="caption" tone={tone} className="text-center">
        {t(`files.actions.${action}`)}
      </AppText>
    </TouchTarget>
  );
}

interface SelectionBarProps {
  entries: FileEntry[];
  isRecycleBin: boolean;
  isReadOnly: boolean;
  /** Called once an action has been confirmed. */
  onActionStart: () => void;
}

export function SelectionBar({
  entries,
  isRecycleBin,
  isReadOnly,
  onActionStart: onStart,
}: SelectionBarProps): ReactNode {
  const session = useNasSession();
  const [operation, setOperation] = useState<CopyMoveRequest["operation"] | null>(null);
  const [renamedEntry, setRenamedEntry] = useState<FileEntry>();
  const downloadEntries = useDownloadAction(onStart);
  const request = { session, entries, onStart };
  const isEmpty = entries.length === 0;
  const cannotChange = isEmpty || isReadOnly;

  return (
    <BottomBar className="gap-0 px-2 py-1">
      <BarAction action="download" disabled={isEmpty} onPress={() => downloadEntries(entries)} />
      <BarAction action="move" disabled={cannotChange} onPress={() => setOperation("move")} />
      {isRecycleBin ? (
        <BarAction action="restore" disabled={cannotChange} onPress={() => startRestore(request)} />
      ) : (
        <>
          <BarAction action="copy" disabled={isEmpty} onPress={() => setOperation("copy")} />
          <BarAction
            action="rename"
            disabled={cannotChange || entries.length > 1}
            onPress={() => setRenamedEntry(entries[0])}
          />
        </>
      )}
      <BarAction
        action={isRecycleBin ? "delete" : "recycle"}
        disabled={cannotChange}
        onPress={() => startRemoval(request)}
      />
      {operation && (
        <DestinationPicker
          operation={operation}
          request={request}
          onClose={() => setOperation(null)}
        />
      )}
      {renamedEntry && (
        <RenameSheet
          entry={renamedEntry}
          onRenamed={onStart}
          onClose={() => setRenamedEntry(undefined)}
        />
      )}
    </BottomBar>
  );
}
