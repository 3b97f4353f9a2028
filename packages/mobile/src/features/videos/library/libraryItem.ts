import type { LibraryItem } from "@homebay/dsm/video-station";
import { formatPlaybackTime } from "../../../lib/formatPlaybackTime.ts";

export function getItemPaths({ files }: LibraryItem): string[] {
  return files.flatMap((file) => file.path ?? []);
}

export function formatItemDuration({ files }: LibraryItem): string {
  const durationSec = files[0]?.durationSec;
  return durationSec ? formatPlaybackTime(durationSec) : "";
}
