import type { FileEntry } from "@homebay/shared";
import { queryClient } from "../../api/queryClient.ts";
import type { NasSession } from "../../stores/sessions.ts";
import { getNextVideo } from "./playback/nextVideo.ts";
import { getPlaylistQuery } from "./videoQueries.ts";
import { getVideoSettings } from "./videoSettings.ts";

/** Returns what plays after the video at `path` ends, or null when playback stops. */
export async function findAutoNextVideo(
  session: NasSession,
  path: string,
): Promise<FileEntry | null> {
  if (!getVideoSettings(session).isAutoNextEnabled) return null;
  return getNextVideo(await queryClient.query(getPlaylistQuery(session, path)), path);
}
