import type { Day, Photo, PhotoPage } from "@homebay/dsm/photos";
import { uniqBy } from "es-toolkit";

export const COLUMN_COUNT = 3;

export interface DayHeading {
  day: Day | null;
}

/** A heading, or up to `COLUMN_COUNT` photos of one day. */
export type TimelineRow = DayHeading | Photo[];

export interface TimelineModel {
  photos: Photo[];
  rows: TimelineRow[];
  headingIndices: number[];
}

export function isPhotoRow(row: TimelineRow): row is Photo[] {
  return Array.isArray(row);
}

export function getRowKey(row: TimelineRow): string {
  return isPhotoRow(row) ? (row[0]?.id ?? "") : String(row.day);
}

/**
 * Keeps the days in the order of their first photo. It works on whole runs of a day, since a map
 * entry for each photo would double the time for a large library.
 */
function groupRunsByDay(pages: PhotoPage[]): Map<Day | null, Photo[][]> {
  const runsByDay = new Map<Day | null, Photo[][]>();
  for (const { photos } of pages) {
    let endIndex = 0;
    for (let startIndex = 0; startIndex < photos.length; startIndex = endIndex) {
      const day = photos[startIndex]?.day ?? null;
      while (photos[endIndex]?.day === day) endIndex += 1;
      const runs = runsByDay.get(day) ?? [];
      runs.push(photos.slice(startIndex, endIndex));
      runsByDay.set(day, runs);
    }
  }
  return runsByDay;
}

/** A photo that was added between two requests makes the second page repeat another one. */
function joinRuns(runs: Photo[][]): Photo[] {
  const photos = new Array<Photo>().concat(...runs);
  return runs.length > 1 ? uniqBy(photos, ({ id }) => id) : photos;
}

export function buildTimelineModel(pages: PhotoPage[]): TimelineModel {
  const rows: TimelineRow[] = [];
  const headingIndices: number[] = [];
  const photosByDay: Photo[][] = [];
  groupRunsByDay(pages).forEach((runs, day) => {
    const dayPhotos = joinRuns(runs);
    photosByDay.push(dayPhotos);
    headingIndices.push(rows.length);
    rows.push({ day });
    for (let index = 0; index < dayPhotos.length; index += COLUMN_COUNT) {
      rows.push(dayPhotos.slice(index, index + COLUMN_COUNT));
    }
  });
  return { photos: new Array<Photo>().concat(...photosByDay), rows, headingIndices };
}
