import { UserFacingError } from "../../../lib/errorMessage.ts";
import { i18n } from "../../../locales/i18n.ts";
import type { PickedFile } from "../../../services/pickers.ts";
import { getServices } from "../../../services/services.ts";

const MAX_TORRENT_BYTES = 10 * 1024 * 1024;

export interface TorrentFile {
  name: string;
  content: Uint8Array;
}

function assertValidTorrent(name: string, sizeBytes: number): void {
  if (!name.toLowerCase().endsWith(".torrent") || sizeBytes > MAX_TORRENT_BYTES) {
    throw new UserFacingError(i18n.t("downloads.add.torrentInvalid"));
  }
}

async function readTorrent({ uri, name, sizeBytes }: PickedFile): Promise<TorrentFile> {
  assertValidTorrent(name, sizeBytes ?? 0);
  // Some document providers report no size, so one extra byte reveals a file over the limit.
  const content = await getServices().localFiles.readBytes(uri, MAX_TORRENT_BYTES + 1);
  assertValidTorrent(name, content.length);
  if (content.length === 0) throw new UserFacingError(i18n.t("downloads.add.torrentEmpty"));
  return { name, content };
}

/** Returns null when the user closes the picker. */
export async function pickTorrent(): Promise<TorrentFile | null> {
  const { pickers, localFiles } = getServices();
  const file = await pickers.pickFile();
  if (!file) return null;
  try {
    return await readTorrent(file);
  } finally {
    await localFiles.deleteFile(file.uri);
  }
}
