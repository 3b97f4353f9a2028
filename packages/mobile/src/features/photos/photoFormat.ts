import type { Day, Photo } from "@homebay/dsm/photos";
import dayjs from "dayjs";
import { formatDate } from "../../lib/format.ts";
import { i18n } from "../../locales/i18n.ts";

// dayjs reads a day without a zone as local time, so these show the same day in every time zone.

export function formatDay(day: Day | null): string {
  return day === null ? i18n.t("photos.unknownDate") : formatDate(day);
}

export function formatWeekday(day: Day): string {
  return i18n.t("photos.weekdays", { returnObjects: true })[dayjs(day).day()];
}

/** Read by screen readers. */
export function getPhotoLabel({ isVideo, name }: Photo): string {
  return i18n.t(isVideo ? "photos.videoLabel" : "photos.photoLabel", { name });
}
