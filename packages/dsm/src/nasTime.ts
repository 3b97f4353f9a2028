import type { IsoDateTime } from "@homebay/shared";
import dayjs from "dayjs";
import customParseFormat from "dayjs/plugin/customParseFormat.js";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(utc);
dayjs.extend(customParseFormat);

const UTC_OFFSET_STEP_MINUTES = 15;

/**
 * DSM names no usable time zone, so the offset is the difference between its clock, given as
 * `Sun Mar  1 19:33:41 2020`, and this device's. Returns null for unreadable text.
 */
export function getUtcOffsetMinutes(clockText: string): number | null {
  const [, ...fields] = clockText.split(/\s+/);
  const clock = dayjs.utc(fields.join(" "), "MMM D HH:mm:ss YYYY");
  if (!clock.isValid()) return null;
  const stepCount = Math.round(clock.diff(dayjs(), "minute", true) / UTC_OFFSET_STEP_MINUTES);
  return stepCount * UTC_OFFSET_STEP_MINUTES;
}

/** Converts NAS-local `YYYY/MM/DD HH:mm[:ss]` text. Returns null for empty or unreadable text. */
export function parseNasLocalTime(text: string, utcOffsetMinutes: number): IsoDateTime | null {
  const localTime = dayjs.utc(text);
  return localTime.isValid() ? localTime.subtract(utcOffsetMinutes, "minute").toISOString() : null;
}
