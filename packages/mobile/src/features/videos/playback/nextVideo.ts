import { type FileEntry, getFileNameSortKey, getParentPath } from "@homebay/shared";
import { compact, memoize } from "es-toolkit";
import { mapInTimeSlices, sortInTimeSlices } from "../../../lib/timeSlices.ts";

/** False for the `._name.mp4` metadata files that macOS writes to a share. */
function isVideoFile({ type, name }: FileEntry): boolean {
  return type === "video" && !name.startsWith("._");
}

/** Returns the videos among `entries` by directory, and within one in the order of auto-next. */
export async function getPlaybackOrder(entries: readonly FileEntry[]): Promise<FileEntry[]> {
  const getDirectoryKey = memoize(getFileNameSortKey);
  const videoByKey = new Map<string, FileEntry>();
  const keys = await mapInTimeSlices(entries.filter(isVideoFile), (video) => {
    const key = `${getDirectoryKey(getParentPath(video.path))}\0${getFileNameSortKey(video.name)}`;
    videoByKey.set(key, video);
    return key;
  });
  return compact((await sortInTimeSlices(keys)).map((key) => videoByKey.get(key)));
}

/** Returns null after the last video, and when `path` is no longer among `videos`. */
export function getNextVideo(videos: readonly FileEntry[], path: string): FileEntry | null {
  const index = videos.findIndex((video) => video.path === path);
  return index < 0 ? null : (videos[index + 1] ?? null);
}
