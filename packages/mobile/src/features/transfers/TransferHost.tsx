import { type ReactNode, useEffect } from "react";
import { useIsForeground } from "../../hooks/useIsForeground.ts";
import { useIsOffline } from "../../hooks/useIsOffline.ts";
import { useNasSession } from "../../hooks/useNasSession.ts";
import { showErrorToast } from "../../stores/toast.ts";
import { resumeTransfers } from "./accountQueues.ts";
import { ConflictSheet } from "./ConflictSheet.tsx";
import { DownloadPrompts } from "./DownloadPrompts.tsx";
import { ExportSheet } from "./ExportSheet.tsx";
import { isUpload } from "./queue/transfer.ts";
import { recoverCameraPhoto } from "./queueUploads.ts";
import { useTransferList } from "./useTransfers.ts";

/** Continues the signed-in account's queue, and shows its questions above any screen. */
export function TransferHost(): ReactNode {
  const session = useNasSession();
  const isOffline = useIsOffline();
  const isForeground = useIsForeground();
  const conflict = useTransferList((list) => list.getFirst("conflict"));

  useEffect(() => {
    resumeTransfers(session).catch(showErrorToast);
  }, [session, isOffline, isForeground]);

  useEffect(() => {
    recoverCameraPhoto(session).catch(showErrorToast);
  }, [session]);

  return (
    <>
      {conflict && isUpload(conflict) && <ConflictSheet upload={conflict} />}
      <DownloadPrompts />
      <ExportSheet />
    </>
  );
}
