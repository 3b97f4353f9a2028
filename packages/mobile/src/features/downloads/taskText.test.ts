import { formatTaskNote } from "./taskText.ts";

const TASK = { state: "downloading", sizeBytes: 100, downloadedBytes: 0, speedBps: 1 };

test.each([
  [45, "剩余 45 秒"],
  [3_599, "剩余 59 分钟"],
  [3_630, "剩余 1 小时"],
  [7_140, "剩余 1 小时 59 分钟"],
  [90_000, "剩余 1 天"],
])("describes %i seconds left as %s", (sizeBytes, expectedNote) => {
  expect(formatTaskNote({ ...TASK, sizeBytes })).toBe(expectedNote);
});

test("gives no estimate for a stalled task", () => {
  expect(formatTaskNote({ ...TASK, speedBps: 0 })).toBeNull();
});
