import dayjs from "dayjs";
import timezone from "dayjs/plugin/timezone.js";
import utc from "dayjs/plugin/utc.js";
import { attempt, memoize } from "es-toolkit";
import { z } from "zod";

dayjs.extend(utc);
dayjs.extend(timezone);

/** `YYYY-MM-DDTHH:mm:ss` on the camera's clock, or an ISO time in UTC, which ends in "Z". */
export type CaptureTime = string;

const localTimeSchema = z.iso.datetime({ local: true });

const METADATA_TIME_PATTERN = /(\d{4})[-:](\d\d)[-:](\d\d)[ T](\d\d:\d\d:\d\d)/;
/** As in IMG_20260217_120000, VID20260217120000, 2026-02-17 and 2026年02月17日. */
const NAME_DATE_PATTERN =
  /(?<!\d)((?:19|20)\d\d)[-_.年]?(\d\d)[-_.月]?(\d\d)(?:\d{6}|\d{9})?(?!\d)/;
/** WeChat names files by epoch milliseconds. */
const WECHAT_NAME_PATTERN = /^(?:mmexport|wx_camera_)(1\d{12})(?!\d)/;

/** The Swedish locale writes dates as YYYY-MM-DD. */
const getDateFormat = memoize((timeZone: string) => new Intl.DateTimeFormat("sv-SE", { timeZone }));

export function isValidTimeZone(timeZone: string): boolean {
  const [error] = attempt(() => getDateFormat(timeZone));
  return error === null;
}

function matchLocalTime(text: string, pattern: RegExp): CaptureTime | null {
  const [, year, month, day, time = "12:00:00"] = pattern.exec(text) ?? [];
  if (!year) return null;
  return localTimeSchema.safeParse(`${[year, month, day].join("-")}T${time}`).data ?? null;
}

/** Parses an EXIF or MediaInfo time. A UTC offset is dropped: the local time is what matters. */
export function parseMetadataTime(text: string): CaptureTime | null {
  const time = matchLocalTime(text, METADATA_TIME_PATTERN);
  if (!time || !text.includes("UTC")) return time;
  // A container without a date holds zero, which reads as 1904 or 1970.
  return time < "1971" ? null : `${time}Z`;
}

export function parseFileNameTime(name: string): CaptureTime | null {
  const epochMs = WECHAT_NAME_PATTERN.exec(name)?.[1];
  return epochMs
    ? new Date(Number(epochMs)).toISOString()
    : matchLocalTime(name, NAME_DATE_PATTERN);
}

/** A damaged mtime can lie beyond the year 9999, which the ISO format does not cover. */
export function formatEpochSeconds(epochSeconds: number): string {
  return new Date(Math.min(epochSeconds * 1000, Date.UTC(9999, 0))).toISOString();
}

/** Returns `YYYY-MM-DD`. */
export function toLocalDate(time: CaptureTime, timeZone: string): string {
  return time.endsWith("Z") ? getDateFormat(timeZone).format(new Date(time)) : time.slice(0, 10);
}

export function toEpochSeconds(time: CaptureTime, timeZone: string): number {
  return (time.endsWith("Z") ? dayjs(time) : dayjs.tz(time, timeZone)).unix();
}

export function getUtcOffsetSeconds(timeZone: string): number {
  return dayjs().tz(timeZone).utcOffset() * 60;
}
