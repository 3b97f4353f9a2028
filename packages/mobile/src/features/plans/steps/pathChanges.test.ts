import { findCommonDirectory, markPathChanges } from "./pathChanges.ts";

function formatChanges(fromPath: string, toPath: string) {
  return markPathChanges(fromPath, toPath)
    .map(({ text, isChanged }) => (isChanged ? `[${text}]` : text))
    .join("");
}

describe("markPathChanges", () => {
  test.each([
    ["a new subdirectory", "/video/素材/a.mp4", "/video/素材/[2024-04/]a.mp4"],
    ["another share", "/downloads/剧集/a.mp4", "/[video/]剧集/a.mp4"],
    ["a whole directory name", "/photo/2024/a.jpg", "/photo/[2025/]a.jpg"],
    ["the parent that a file moves up to", "/photo/旅行/京都/a.jpg", "/photo/[旅行/]a.jpg"],
    ["a prefix of the name", "/photo/IMG_1.jpg", "/photo/[春节_]IMG_1.jpg"],
    ["a whole number", "/photo/IMG_2041.jpg", "/photo/IMG_[2042].jpg"],
    ["the directory and the name separately", "/photo/a.jpg", "/photo/[2024/]a[ (1)].jpg"],
    ["a whole emoji", "/photo/😀.jpg", "/photo/[😁].jpg"],
    ["the start of a name that lost its prefix", "/photo/副本合影.jpg", "/photo/[合]影.jpg"],
    ["a directory without a file name", "/video/素材/", "/video/素材/[2024-04/]"],
  ])("marks %s", (_description, fromPath, expected) => {
    expect(formatChanges(fromPath, expected.replaceAll(/[[\]]/g, ""))).toBe(expected);
  });
});

describe("findCommonDirectory", () => {
  test.each([
    [["/video/素材/2024-04/a.mp4", "/video/素材/2024-05/b.mp4"], "/video/素材"],
    [["/video/素材/a.mp4", "/video/素材2/b.mp4"], "/video"],
    [["/video/a.mp4", "/photo/b.jpg"], "/"],
    [[], "/"],
  ])("of %j is %s", (paths, expected) => {
    expect(findCommonDirectory(paths)).toBe(expected);
  });
});
