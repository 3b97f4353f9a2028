import { createDateSchema } from "./toolArguments.ts";

test.each([
  ["2025", "first", "2025-01-01"],
  ["2025年", "last", "2025-12-31"],
  ["2024-02", "last", "2024-02-29"],
  ["2025-02-30", "last", "2025-02-28"],
  ["2025/2/1", "last", "2025-02-01"],
  ["20250201", "first", "2025-02-01"],
  ["2025年2月1日", "first", "2025-02-01"],
  ["2025-02-01T23:59:59+08:00", "last", "2025-02-01"],
  ["2025-13-01", "first", undefined],
  ["02/01/2025", "first", undefined],
])("%s as the %s day is %s", (text, bound, expected) => {
  expect(createDateSchema(bound).safeParse(text).data).toBe(expected);
});
