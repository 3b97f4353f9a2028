import { getFileType } from "@homebay/shared";
import { findSubtitleFiles } from "./subtitleFiles.ts";

function findSuffixes(videoName, names) {
  const siblings = names.map((name) => ({ name, path: `/video/${name}`, type: getFileType(name) }));
  return findSubtitleFiles(videoName, siblings).map((file) => file.suffix);
}

test("finds SRT and ASS files in any letter case", () => {
  expect(findSuffixes("Trip.mp4", ["Trip.mp4", "trip.SRT", "Trip.ass", "Trip.nfo"])).toEqual([
    "ass",
    "SRT",
  ]);
});

test("ignores the subtitles of an episode with a longer number", () => {
  expect(findSuffixes("E1.mp4", ["E10.srt"])).toEqual([]);
});

test("ignores the subtitles of a sequel", () => {
  expect(findSuffixes("Movie.mp4", ["Movie.srt", "Movie.2.mp4", "Movie.2.chs.srt"])).toEqual([
    "srt",
  ]);
});

test("prefers Simplified Chinese", () => {
  const names = ["a.en.srt", "a.zh-TW.srt", "a.srt", "a.chs&eng.ass"];

  expect(findSuffixes("a.mkv", names)).toEqual(["chs&eng.ass", "srt", "zh-TW.srt", "en.srt"]);
});
