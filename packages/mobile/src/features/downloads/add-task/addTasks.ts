import { createLinkTasks, createTorrentTask, isReplyLost } from "@homebay/dsm/download-station";
import { UserFacingError } from "../../../lib/errorMessage.ts";
import { i18n } from "../../../locales/i18n.ts";
import type { NasSession } from "../../../stores/sessions.ts";
import { refreshDownloadTasks } from "../useDownloadTasks.ts";
import { type TorrentFile, uploadStagedTorrent } from "./torrentFile.ts";

export interface TaskRequest {
  source: { links: string[] } | TorrentFile;
  destinationPath: string | null;
}

export async function addTasks(
  session: NasSession,
  { source, destinationPath }: TaskRequest,
): Promise<void> {
  if (!destinationPath) throw new UserFacingError(i18n.t("downloads.add.destinationRequired"));
  try {
    if ("links" in source) {
      await createLinkTasks(session.client, source.links, destinationPath);
    } else {
      await createTorrentTask(
        session.client,
        (envelope) => uploadStagedTorrent(session, envelope),
        destinationPath,
      );
    }
  } catch (error) {
    // The usual advice to retry could add the task twice.
    throw isReplyLost(error) ? new UserFacingError(i18n.t("downloads.add.replyLost")) : error;
  } finally {
    void refreshDownloadTasks(session);
  }
}
