import { findEpisodeToPlay } from "./nextEpisode.ts";

const EPISODES = [
  ["/special", 0],
  ["/1", 1],
  ["/2", 1],
].map(([path, seasonNumber]) => ({ seasonNumber, files: [{ path }] }));

test.each([
  ["a new show starts after the specials", [], "/1"],
  ["an unfinished episode continues", [{ path: "/other" }, { path: "/2", isWatched: false }], "/2"],
  ["a finished episode leads to the next", [{ path: "/1", isWatched: true }], "/2"],
  ["a finished show starts again", [{ path: "/2", isWatched: true }], "/1"],
])("%s", (_, positions, expectedPath) => {
  expect(findEpisodeToPlay(EPISODES, positions).files[0].path).toBe(expectedPath);
});
