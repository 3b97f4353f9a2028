import type { Day, DayCount } from "@homebay/dsm/photos";
import { groupBy, range, sumBy, uniq } from "es-toolkit";

interface CalendarMonth {
  /** From 1 to 12. */
  month: number;
  photoCount: number;
  /** Undefined for a month without photos. */
  newestDay: Day | undefined;
}

export interface CalendarYear {
  year: string;
  months: CalendarMonth[];
}

/** Returns the years that have photos, in the order of `days`, each with all twelve months. */
export function getCalendarYears(days: DayCount[]): CalendarYear[] {
  const daysByMonth = groupBy(days, ({ day }) => day.slice(0, "YYYY-MM".length));
  const years = uniq(Object.keys(daysByMonth).map((month) => month.slice(0, "YYYY".length)));

  return years.map((year) => ({
    year,
    months: range(1, 13).map((month) => {
      const monthDays = daysByMonth[`${year}-${String(month).padStart(2, "0")}`] ?? [];
      const photoCount = sumBy(monthDays, (dayCount) => dayCount.photoCount);
      return { month, photoCount, newestDay: monthDays[0]?.day };
    }),
  }));
}
