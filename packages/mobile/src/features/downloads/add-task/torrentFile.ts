import { REQUEST_TIMEOUT_MS } from "@homebay/dsm";
import type { UploadEnvelope } from "@homebay/dsm/file-station";
import { debounce } from "es-toolkit";
import { uploadInEnvelope } from "../../../api/fileUpload.ts";
import { UserFacingError } from "../../../lib/errorMessage.ts";
import { i18n } from "../../../locales/i18n.ts";
import type { PickedFile } from "../../../services/pickers.ts";
import { getServices } from "../../../services/services.ts";
import type { NasConnection } from "../../../stores/sessions.ts";

const MAX_TORRENT_BYTES = 10 * 1024 * 1024;

export interface TorrentFile {
  name: string;
  sizeBytes: number;
}

/** The form holds one torrent, so each picked file replaces the previous one. */
function getStagedUri(): string {
  return getServices().localFiles.getCacheUri("torrent", "content");
}

export function deleteStagedTorrent(): Promise<void> {
  return getServices().localFiles.deleteFile(getStagedUri());
}

function assertValidTorrent({ name, sizeBytes }: TorrentFile): void {
  if (!name.toLowerCase().endsWith(".torrent") || sizeBytes > MAX_TORRENT_BYTES) {
    throw new UserFacingError(i18n.t("downloads.add.torrentInvalid"));
  }
}

async function stageTorrent({ uri, name, sizeBytes }: PickedFile): Promise<TorrentFile> {
  const { localFiles } = getServices();
  assertValidTorrent({ name, sizeBytes: sizeBytes ?? 0 });
  await localFiles.moveFile(uri, getStagedUri());
  // Some document providers report no size.
  const torrent = { name, sizeBytes: (await localFiles.getSize(getStagedUri())) ?? 0 };
  assertValidTorrent(torrent);
  if (torrent.sizeBytes === 0) throw new UserFacingError(i18n.t("downloads.add.torrentEmpty"));
  return torrent;
}

/** Stages the picked file for `uploadStagedTorrent`. Returns null when the user closes the picker. */
export async function pickTorrent(): Promise<TorrentFile | null> {
  const { pickers, localFiles } = getServices();
  const file = await pickers.pickFile();
  if (!file) return null;
  try {
    return await stageTorrent(file);
  } catch (error) {
    await Promise.allSettled([localFiles.deleteFile(file.uri), deleteStagedTorrent()]);
    throw error;
  }
}

/** The timeout restarts with each progress event, so a large torrent survives a slow link. */
export function uploadStagedTorrent(
  { openRoute }: NasConnection,
  envelope: UploadEnvelope,
): Promise<string> {
  const { fileTransport } = getServices();
  const controller = new AbortController();
  const restartTimeout = debounce(() => controller.abort(), REQUEST_TIMEOUT_MS);
  restartTimeout();
  return uploadInEnvelope({ fileTransport, openRoute }, envelope, {
    fileUri: getStagedUri(),
    signal: controller.signal,
    onProgress: restartTimeout,
  }).finally(restartTimeout.cancel);
}
