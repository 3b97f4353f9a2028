import { hasDsmErrorCode } from "@homebay/dsm";
import { type FileEntry, getBaseName } from "@homebay/shared";
import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { playHaptic } from "../../lib/haptics.ts";
import { i18n } from "../../locales/i18n.ts";
import { getServices } from "../../services/services.ts";
import type { NasSession } from "../../stores/sessions.ts";
import { showErrorToast, showToast } from "../../stores/toast.ts";
import { ensureGalleryPermission } from "./prompts.ts";
import { saveToGallery } from "./queue/download.ts";
import { TransferError } from "./queue/errors.ts";
import { fetchRemoteFile, getRemoteFile, type RemoteFile } from "./queue/remoteFile.ts";

type ExportAction = "open" | "share" | "gallery";

/** A download that the user waits for, outside the queue. */
interface FileExport {
  file: RemoteFile;
  bytesDone: number;
  controller: AbortController;
}

export const useExportStore = create<{ fileExport: FileExport | null }>(() => ({
  fileExport: null,
}));

function getExportUri(...names: string[]): string {
  return getServices().localFiles.getCacheUri("exports", ...names);
}

export function cancelExport(): void {
  useExportStore.getState().fileExport?.controller.abort();
  useExportStore.setState({ fileExport: null });
}

/** Another app may read an exported file at any time, so the latest one stays in the cache. */
export function deleteExportedFiles(): Promise<void> {
  return getServices().localFiles.deleteDirectory(getExportUri());
}

export async function getExportedFilesSize(): Promise<number> {
  const { localFiles } = getServices();
  let sizeBytes = 0;
  for (const exportId of await localFiles.listNames(getExportUri())) {
    for (const name of await localFiles.listNames(getExportUri(exportId))) {
      sizeBytes += (await localFiles.getSize(getExportUri(exportId, name))) ?? 0;
    }
  }
  return sizeBytes;
}

/** Run when a session's screens open and close, so that no account's file outlasts them. */
export function discardExports(): void {
  cancelExport();
  deleteExportedFiles().catch(showErrorToast);
}

export async function openLocalFile(fileUri: string): Promise<void> {
  try {
    await getServices().fileDestinations.openFile(fileUri);
  } catch (error) {
    showErrorToast(new TransferError("noViewer", error));
  }
}

/** Returns false when the user cancels. */
async function fetchWithProgress(file: RemoteFile, fileUri: string): Promise<boolean> {
  const controller = new AbortController();
  const { signal } = controller;
  const onProgress = (bytesDone: number): void => {
    if (!signal.aborted) useExportStore.setState({ fileExport: { file, bytesDone, controller } });
  };
  onProgress(0);
  try {
    await deleteExportedFiles();
    await fetchRemoteFile(getServices(), file, fileUri, { signal, onProgress });
    return !signal.aborted;
  } catch (error) {
    if (signal.aborted) return false;
    throw error;
  } finally {
    if (!signal.aborted) cancelExport();
  }
}

async function deliverFile(fileUri: string, action: ExportAction): Promise<void> {
  if (action === "open") return openLocalFile(fileUri);
  if (action === "share") return getServices().fileDestinations.shareFile(fileUri);
  await saveToGallery(getServices(), fileUri);
  playHaptic("success");
  showToast(i18n.t("transfers.states.savedToGallery"));
}

async function runExport(file: RemoteFile, action: ExportAction): Promise<void> {
  if (action === "gallery" && !(await ensureGalleryPermission())) return;
  if (useExportStore.getState().fileExport) return;

  const { localFiles } = getServices();
  const fileUri = getExportUri(randomUUID(), getBaseName(file.name));
  let isReadByOtherApp = false;
  try {
    if (!(await fetchWithProgress(file, fileUri))) return;
    isReadByOtherApp = action !== "gallery";
    await deliverFile(fileUri, action);
  } finally {
    if (!isReadByOtherApp) await localFiles.deleteFile(fileUri);
  }
}

/** Downloads `file` behind a progress sheet and hands it on. A failure is shown as a toast. */
export function exportRemoteFile(file: RemoteFile, action: ExportAction): void {
  runExport(file, action).catch((error: unknown) => {
    if (hasDsmErrorCode(error, "cancelled", "session_expired")) return;
    playHaptic("error");
    showErrorToast(error);
  });
}

export function openWithOtherApp(session: NasSession, entry: FileEntry): void {
  exportRemoteFile(getRemoteFile(session, entry), "open");
}
