import { getFileType } from "./fileType.ts";

test.each([
  ["IMG_2041.HEIC", "image"],
  ["第1集.mkv", "video"],
  ["song.flac", "audio"],
  ["账单.2026.pdf", "document"],
  ["backup.tar.gz", "archive"],
  ["第1集.srt", "other"],
  ["mp4", "other"],
  ["a.constructor", "other"],
])("getFileType(%j) is %j", (name, expected) => {
  expect(getFileType(name)).toBe(expected);
});
