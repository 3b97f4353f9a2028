import { DAY_MS, HOUR_MS } from "./units.ts";

/** The simulated NAS is set to China Standard Time, whatever the time zone of this process. */
const UTC_OFFSET_MS = 8 * HOUR_MS;

export function toEpochSeconds(epochMs: number): number {
  return Math.floor(epochMs / 1000);
}

/** A date whose UTC fields are the NAS-local time of `epochMs`. */
export function toNasLocalDate(epochMs: number): Date {
  return new Date(epochMs + UTC_OFFSET_MS);
}

/** Formats `epochMs` as NAS-local `2021/04/14 21:34:56`. */
export function formatNasTime(epochMs: number): string {
  return toNasLocalDate(epochMs).toISOString().slice(0, 19).replace("T", " ").replaceAll("-", "/");
}

/** Epoch milliseconds of the most recent time at which the NAS clock read `hour`:00. */
export function getLastDailyOccurrence(hour: number): number {
  const now = Date.now();
  return now - ((now + UTC_OFFSET_MS - hour * HOUR_MS) % DAY_MS);
}
