import { getDownloadTarget } from "@homebay/dsm/file-station";
import {
  closeStream,
  fetchPlaylist,
  getPlaylistTarget,
  openStream,
  type StreamQuality,
  type StreamSource,
} from "@homebay/dsm/video-station";
import { delay, noop } from "es-toolkit";
import { getVideoResource } from "../../../lib/videoResource.ts";
import type { NasConnection } from "../../../stores/sessions.ts";
import { createHlsLoader, ROOT_PLAYLIST_NAME } from "../hls/hlsResources.ts";

const PLAYLIST_REFRESH_INTERVAL_MS = 3_000;
const MAX_DURATION_MISMATCH_SEC = 15;

type Nas = Pick<NasConnection, "client" | "openRoute">;

/** AirPlay needs `lan`: the TV fetches the URL itself. */
export type SourceScope = "loopback" | "lan";

/** A video on a proxy route of its own. */
export interface MediaSource {
  uri: string;
  /** The position in the video at which the player's time is 0. */
  offsetSec: number;
  /** Replaces the player's duration, which covers only a part of a growing playlist. */
  durationSec?: number | null;
  close: () => Promise<void>;
}

/** Sends no request, so that playback starts at once. */
export async function openOriginalSource(
  nas: Nas,
  path: string,
  scope: SourceScope,
): Promise<MediaSource> {
  const { name, mimeType } = getVideoResource(path);
  const resource = {
    target: getDownloadTarget(nas.client, path, "download"),
    headers: { "Content-Type": mimeType },
  };
  const route = await nas.openRoute({ scope, resources: { [name]: resource } });
  return { uri: `${await route.getBaseUrl()}/${name}`, offsetSec: 0, close: route.close };
}

/** `refreshPlaylist` returns true when the playlist is complete. A failed refresh is repeated. */
async function refreshUntilComplete(
  refreshPlaylist: () => Promise<boolean>,
  signal: AbortSignal,
): Promise<void> {
  let isComplete = false;
  while (!isComplete) {
    await delay(PLAYLIST_REFRESH_INTERVAL_MS, { signal });
    isComplete = await refreshPlaylist().catch(() => false);
  }
}

/** Video Station can start a playlist at the position that another of its clients stored. */
function getOffsetSec(fileDurationSec: number | null, playlistDurationSec: number): number {
  const missingSec = (fileDurationSec ?? 0) - playlistDurationSec;
  return missingSec > MAX_DURATION_MISMATCH_SEC ? missingSec : 0;
}

export async function openHlsSource(
  nas: Nas,
  { source, quality }: { source: StreamSource; quality: StreamQuality },
  scope: SourceScope,
): Promise<MediaSource> {
  const { client } = nas;
  const stream = await openStream(client, source, quality);
  const refreshController = new AbortController();
  const { signal } = refreshController;
  const loadResources = createHlsLoader(getPlaylistTarget(client, stream), (target) =>
    fetchPlaylist(client, target, signal),
  );

  async function releaseStream(): Promise<void> {
    refreshController.abort();
    // A NAS that is offline must not keep the next source from opening.
    await closeStream(client, stream).catch(noop);
  }

  try {
    const { resources, durationSec, isComplete } = await loadResources();
    const route = await nas.openRoute({ scope, resources });
    const refreshRoute = async (): Promise<boolean> => {
      const latest = await loadResources();
      await route.update({ resources: latest.resources });
      return latest.isComplete;
    };
    if (!isComplete) refreshUntilComplete(refreshRoute, signal).catch(noop);
    return {
      uri: `${await route.getBaseUrl()}/${ROOT_PLAYLIST_NAME}`,
      ...(isComplete
        ? { offsetSec: getOffsetSec(source.file.durationSec, durationSec) }
        : { offsetSec: 0, durationSec: source.file.durationSec }),
      close: () => route.close().finally(releaseStream),
    };
  } catch (error) {
    await releaseStream();
    throw error;
  }
}
