import { getCalendarYears } from "./calendarYears.ts";

const DAYS = [
  { day: "2025-02-17", photoCount: 4 },
  { day: "2025-02-01", photoCount: 3 },
  { day: "2019-12-31", photoCount: 1 },
];

test("only years with photos are listed, newest first", () => {
  expect(getCalendarYears(DAYS).map(({ year }) => year)).toEqual(["2025", "2019"]);
});

test("a month has the sum of its days and its newest day", () => {
  expect(getCalendarYears(DAYS)[0].months.slice(0, 2)).toEqual([
    { month: 1, photoCount: 0, newestDay: undefined },
    { month: 2, photoCount: 7, newestDay: "2025-02-17" },
  ]);
});
