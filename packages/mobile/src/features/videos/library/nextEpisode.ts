import type { Episode } from "@homebay/dsm/video-station";
import type { PlaybackPosition } from "../playback/positions.ts";
import { getItemPaths } from "./libraryItem.ts";

/** Returns the episode that was watched last, or the one after it when it is finished. */
export function findEpisodeToPlay(
  episodes: readonly Episode[],
  positions: readonly PlaybackPosition[],
): Episode | undefined {
  const indexByPath = new Map(
    episodes.flatMap((episode, index) => getItemPaths(episode).map((path) => [path, index])),
  );
  // Season 0 holds the specials.
  const firstEpisode = episodes.find((episode) => episode.seasonNumber > 0) ?? episodes[0];
  for (const { path, isWatched } of positions) {
    const index = indexByPath.get(path);
    if (index !== undefined) return episodes[isWatched ? index + 1 : index] ?? firstEpisode;
  }
  return firstEpisode;
}
