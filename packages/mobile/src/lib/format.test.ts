import { formatDateTime, formatDuration, formatPercent, getFraction } from "./format.ts";

test("getFraction is 0 while the total is unknown", () => {
  expect(getFraction(10, 0)).toBe(0);
});

test("formatPercent does not round an incomplete fraction up to 100%", () => {
  expect(formatPercent(0.999)).toBe("99%");
});

test.each([
  [59, "59 秒"],
  [3_599, "59 分钟"],
  [86_399, "23 小时"],
  [2_000_000, "23 天"],
])("formatDuration(%d) is %j", (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

describe("formatDateTime", () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) }));
  afterEach(() => jest.useRealTimers());

  test.each([
    [new Date(2027, 0, 8, 3), "今天 03:00"],
    [new Date(2027, 0, 7, 23, 59), "昨天 23:59"],
    [new Date(2027, 0, 2, 9, 5), "1月2日 09:05"],
    [new Date(2025, 9, 2, 18, 30), "2025年10月2日 18:30"],
  ])("formats %s as %j", (date, expected) => {
    expect(formatDateTime(date.toISOString())).toBe(expected);
  });
});
