import { parseFileNameTime, parseMetadataTime, toLocalDate } from "./captureTime.ts";

test.each([
  ["2026:02:17 23:30:00", "2026-02-17T23:30:00"],
  ["2026-02-17T23:30:00+0800", "2026-02-17T23:30:00"],
  ["2026-02-17 15:30:00 UTC", "2026-02-17T15:30:00Z"],
  ["1904-01-01 00:00:00 UTC", null],
  ["0000:00:00 00:00:00", null],
  ["", null],
])("the metadata time %j is %s", (text, expected) => {
  expect(parseMetadataTime(text)).toBe(expected);
});

test.each([
  ["IMG_20260217_120000.jpg", "2026-02-17"],
  ["VID20260217120000.mp4", "2026-02-17"],
  ["Screenshot_2026-02-17-12-00-00.png", "2026-02-17"],
  ["2026年02月17日 聚餐.jpg", "2026-02-17"],
  ["mmexport1771300800000.jpg", "2026-02-17"],
  ["IMG_20260231.jpg", undefined],
  ["订单 9920260217.pdf", undefined],
  ["IMG_2026.jpg", undefined],
])("the date in the name %s is %s", (name, expected) => {
  expect(parseFileNameTime(name)?.slice(0, 10)).toBe(expected);
});

test("a UTC time takes its date from the time zone", () => {
  expect(toLocalDate("2026-01-31T17:00:00Z", "Asia/Shanghai")).toBe("2026-02-01");
});

test("a camera's local time keeps its date in any time zone", () => {
  expect(toLocalDate("2026-01-31T23:00:00", "Asia/Shanghai")).toBe("2026-01-31");
});
