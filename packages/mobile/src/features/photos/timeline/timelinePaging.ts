import type { Day, DayCount, PhotoCursor, PhotoLibrary, PhotoPage } from "@homebay/dsm/photos";
import dayjs from "dayjs";

/** Fills a few screens, so that the first thumbnails wait for little metadata. */
const FIRST_PAGE_SIZE = 60;
const PAGE_SIZE = 150;
const EPOCH_DAY = "1970-01-01";

export interface PageRequest {
  cursor: PhotoCursor;
  limit: number;
  /** For a page above the loaded ones: where the page below it starts. */
  followingCursor?: PhotoCursor;
}

/** Needs no day counts, so both requests run at the same time. */
export function getFirstPageRequest(startDay: Day | null): PageRequest {
  return { cursor: { newestDay: startDay, offset: 0 }, limit: FIRST_PAGE_SIZE };
}

/** A listing ends at 1970, so older photos, such as scanned prints, need a cursor of their own. */
export function getOlderPageRequest(
  { nextCursor }: PhotoPage,
  { cursor }: PageRequest,
  days: DayCount[],
): PageRequest | null {
  if (nextCursor) return { cursor: nextCursor, limit: PAGE_SIZE };
  if (cursor.newestDay !== null && cursor.newestDay < EPOCH_DAY) return null;
  const olderDay = days.find(({ day }) => day < EPOCH_DAY)?.day;
  return olderDay ? getFirstPageRequest(olderDay) : null;
}

export function getNewerDays(days: DayCount[], newestLoadedDay: Day | null): DayCount[] {
  return newestLoadedDay === null ? [] : days.filter(({ day }) => day > newestLoadedDay);
}

/** Requests the whole days above `topRequest`: as many as fit in a page, and at least one. */
export function getNewerPageRequest(topRequest: PageRequest, days: DayCount[]): PageRequest | null {
  const topDay = topRequest.cursor.newestDay;
  const newerDays = getNewerDays(days, topDay).reverse();
  if (newerDays.length === 0) return null;

  let photoCount = 0;
  const pageDays = newerDays.filter((dayCount, index) => {
    photoCount += dayCount.photoCount;
    return index === 0 || photoCount < PAGE_SIZE;
  });
  // The ranges touch, and the last one is open, so a day that the counts lack is listed too.
  const isNewestPage = pageDays.length === newerDays.length;
  return {
    cursor: {
      newestDay: isNewestPage ? null : (pageDays.at(-1)?.day ?? null),
      oldestDay: dayjs(topDay).add(1, "day").format("YYYY-MM-DD"),
      offset: 0,
    },
    limit: PAGE_SIZE,
    followingCursor: { newestDay: topDay, offset: 0 },
  };
}

/** A page above the loaded ones is read to the end of its days, so that it leaves no gap. */
export async function fetchTimelinePage(
  library: PhotoLibrary,
  { cursor, limit, followingCursor }: PageRequest,
  signal?: AbortSignal,
): Promise<PhotoPage> {
  let page = await library.listPhotos(cursor, limit, signal);
  if (!followingCursor) return page;

  const photos = [...page.photos];
  while (page.nextCursor) {
    page = await library.listPhotos(page.nextCursor, limit, signal);
    photos.push(...page.photos);
  }
  return { photos, nextCursor: followingCursor };
}
