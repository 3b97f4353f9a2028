import type { FileEntry } from "@homebay/shared";
import { randomUUID } from "expo-crypto";
import { i18n } from "../../locales/i18n.ts";
import type { AccountScope } from "../../stores/storedRecord.ts";
import { showToast } from "../../stores/toast.ts";
import { addTransfers } from "./accountQueues.ts";
import { chooseDownloadDirectory, getDownloadDirectory } from "./downloadDirectory.ts";
import { askForDestination, ensureGalleryPermission } from "./prompts.ts";
import { createDownload, type DownloadDestination } from "./queue/transfer.ts";
import { assertBatchSize } from "./queue/transferQueue.ts";

function isMediaFile({ isDir, type }: FileEntry): boolean {
  return !isDir && (type === "image" || type === "video");
}

async function ensureAccess(destination: DownloadDestination): Promise<boolean> {
  if (destination === "gallery") return ensureGalleryPermission();
  return getDownloadDirectory() !== null || chooseDownloadDirectory();
}

/** Asks where photos and videos should go. Returns false when the user backs out. */
export async function queueDownloads(scope: AccountScope, entries: FileEntry[]): Promise<boolean> {
  const itemCount = entries.length;
  assertBatchSize(itemCount);
  const destination = entries.every(isMediaFile) ? await askForDestination(itemCount) : "directory";
  if (!destination || !(await ensureAccess(destination))) return false;

  const batchId = randomUUID();
  const downloads = entries.map((entry, index) =>
    createDownload(`${batchId}-${index}`, entry, destination),
  );
  await addTransfers(scope, downloads);
  showToast(i18n.t("transfers.download.queued", { itemCount }));
  return true;
}
