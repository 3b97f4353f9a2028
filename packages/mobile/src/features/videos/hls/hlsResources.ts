import type { ProxyResource } from "../../../../modules/nas-proxy/src/types.ts";
import { type ReferenceKind, rewritePlaylist } from "./playlist.ts";

export const ROOT_PLAYLIST_NAME = "index.m3u8";

const MAX_PLAYLIST_COUNT = 16;
const PLAYLIST_HEADERS = { "Content-Type": "application/vnd.apple.mpegurl" };
const EXTENSIONS: Record<ReferenceKind, string> = { playlist: "m3u8", segment: "ts" };

export interface HlsResources {
  /** The allowlist of a proxy route. The player starts at `ROOT_PLAYLIST_NAME`. */
  resources: Record<string, ProxyResource>;
  durationSec: number;
  /** False while the resources have to be loaded again for new segments. */
  isComplete: boolean;
}

/**
 * Returns a function that fetches the stream's playlists and maps them to proxy resources. A
 * segment keeps its name from one call to the next.
 */
export function createHlsLoader(
  rootTarget: string,
  fetchPlaylist: (target: string) => Promise<string>,
): () => Promise<HlsResources> {
  const nameByTarget = new Map([[rootTarget, ROOT_PLAYLIST_NAME]]);

  function getName(target: string, kind: ReferenceKind): string {
    const name = nameByTarget.get(target) ?? `${nameByTarget.size}.${EXTENSIONS[kind]}`;
    nameByTarget.set(target, name);
    return name;
  }

  return async () => {
    const result: HlsResources = { resources: {}, durationSec: 0, isComplete: true };
    const playlistTargets = new Set([rootTarget]);

    function addReference(target: string, kind: ReferenceKind): string {
      const name = getName(target, kind);
      if (kind === "playlist") playlistTargets.add(target);
      // A playlist that is also listed as a segment must not be relayed with its credentials.
      else result.resources[name] ??= { target };
      return name;
    }

    // Iteration also visits the targets that `addReference` appends.
    for (const target of playlistTargets) {
      if (playlistTargets.size > MAX_PLAYLIST_COUNT) {
        throw new Error(`The stream has more than ${MAX_PLAYLIST_COUNT} playlists`);
      }
      const playlist = await rewritePlaylist(await fetchPlaylist(target), target, addReference);
      result.resources[getName(target, "playlist")] = {
        body: playlist.text,
        headers: PLAYLIST_HEADERS,
      };
      result.durationSec = Math.max(result.durationSec, playlist.durationSec);
      result.isComplete &&= playlist.isComplete;
    }
    return result;
  };
}
