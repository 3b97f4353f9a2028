import { formatBytes, type IsoDateTime } from "@homebay/shared";
import dayjs from "dayjs";
import { i18n } from "../locales/i18n.ts";

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3_600;
const SECONDS_PER_DAY = 86_400;

export function formatSpeed(bytesPerSecond: number): string {
  return `${formatBytes(bytesPerSecond)}/s`;
}

/** Returns `part / total` from 0 to 1, and 0 while the total is unknown. */
export function getFraction(part: number, total: number): number {
  return total > 0 ? Math.min(1, Math.max(0, part / total)) : 0;
}

/** Shows 100% only for a complete fraction. */
export function formatPercent(fraction: number): string {
  return `${fraction < 1 ? Math.min(99, Math.round(fraction * 100)) : 100}%`;
}

/** Returns the duration in its largest unit, such as `23 天`. */
export function formatDuration(seconds: number): string {
  if (seconds >= SECONDS_PER_DAY) {
    return i18n.t("common.time.days", { amount: Math.floor(seconds / SECONDS_PER_DAY) });
  }
  if (seconds >= SECONDS_PER_HOUR) {
    return i18n.t("common.time.hours", { amount: Math.floor(seconds / SECONDS_PER_HOUR) });
  }
  if (seconds >= SECONDS_PER_MINUTE) {
    return i18n.t("common.time.minutes", { amount: Math.floor(seconds / SECONDS_PER_MINUTE) });
  }
  return i18n.t("common.time.seconds", { amount: Math.floor(seconds) });
}

/** Returns `今天`, `昨天`, `10月2日` or, for another year, `2025年10月2日`. */
export function formatDate(dateTime: IsoDateTime): string {
  const date = dayjs(dateTime);
  const now = dayjs();
  if (date.isSame(now, "day")) return i18n.t("common.time.today");
  if (date.isSame(now.subtract(1, "day"), "day")) return i18n.t("common.time.yesterday");
  if (date.isSame(now, "year")) return date.format(i18n.t("common.time.dateFormat"));
  return date.format(i18n.t("common.time.dateWithYearFormat"));
}

export function formatDateTime(dateTime: IsoDateTime): string {
  return `${formatDate(dateTime)} ${dayjs(dateTime).format("HH:mm")}`;
}
