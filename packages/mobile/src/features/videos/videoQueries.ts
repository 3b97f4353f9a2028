import { getFileEntry, listDirectory } from "@homebay/dsm/file-station";
import {
  findVideoFile,
  getVideoCapabilities,
  type Poster,
  type StreamSource,
} from "@homebay/dsm/video-station";
import { type FileEntry, getParentPath } from "@homebay/shared";
import type { QueryKey } from "@tanstack/react-query";
import { getFileQueryKey } from "../../api/fileQueries.ts";
import { queryClient } from "../../api/queryClient.ts";
import type { NasSession } from "../../stores/sessions.ts";
import { getPlaybackOrder } from "./playback/nextVideo.ts";

/** Options for both `useQuery` and `queryClient.query`. */
interface Query<Data> {
  queryKey: QueryKey;
  queryFn: (context: { signal: AbortSignal }) => Promise<Data>;
  staleTime?: number;
  structuralSharing?: false;
}

export interface IndexedVideo extends StreamSource {
  poster: Poster | null;
}

/** The lookup takes several calls, so a quality change must not repeat it. */
const INDEXED_VIDEO_STALE_TIME_MS = 10 * 60_000;

export function getVideoEntryQuery(session: NasSession, path: string): Query<FileEntry> {
  return {
    queryKey: getFileQueryKey(session, "videoEntry", path),
    queryFn: () => getFileEntry(session.client, path),
  };
}

/** The files in the directory of the video at `path`. */
export function getSiblingsQuery(session: NasSession, path: string): Query<FileEntry[]> {
  const directoryPath = getParentPath(path);
  return {
    queryKey: getFileQueryKey(session, "videoSiblings", directoryPath),
    // No signal: a cast's auto-next must not be cancelled because a screen stops observing.
    queryFn: () => listDirectory(session.client, { path: directoryPath, filter: "file" }),
    structuralSharing: false,
  };
}

/** The videos in the directory of the video at `path`, in the order of auto-next. */
export function getPlaylistQuery(session: NasSession, path: string): Query<FileEntry[]> {
  return {
    queryKey: getFileQueryKey(session, "videoPlaylist", getParentPath(path)),
    queryFn: async () => getPlaybackOrder(await queryClient.query(getSiblingsQuery(session, path))),
    structuralSharing: false,
  };
}

/** Null for a video outside Video Station's libraries. */
export function getIndexedVideoQuery(
  { serverId, account, client }: NasSession,
  path: string,
): Query<IndexedVideo | null> {
  return {
    queryKey: [serverId, account, "videos", "indexed", path],
    async queryFn({ signal }) {
      const [file, capabilities] = await Promise.all([
        findVideoFile(client, path, signal),
        getVideoCapabilities(client, signal),
      ]);
      return file && { file, capabilities, poster: file.poster };
    },
    staleTime: INDEXED_VIDEO_STALE_TIME_MS,
  };
}
