import path from "node:path";
import type { PhotoItemOptions } from "@homebay/dev/simulator/photoItem.ts";
import manifest from "@homebay/dev/simulator/samples/manifest.json";
import { range } from "es-toolkit";

const DAY_MS = 86_400_000;
const SAMPLE_IMAGE_PATHS = Object.keys(manifest)
  .filter((nasPath) => /^\/photo\/.*\.jpg$/.test(nasPath))
  .map((nasPath) => path.join(__dirname, "../../dev/simulator/samples/shares", nasPath));

export function createPhotoItem(name: string, capturedAt: string, options = {}): PhotoItemOptions {
  return { nasPath: `/photo/${name}`, capturedAt, localPath: SAMPLE_IMAGE_PATHS[0], ...options };
}

/** Returns `<day>_1.jpg`, the newest, to `<day>_<photoCount>.jpg`. */
export function createDayItems(day: string, photoCount: number): PhotoItemOptions[] {
  return range(1, photoCount + 1).map((number) => {
    const timeMs = Date.parse(`${day}T18:00:00Z`) - number * 1000;
    const localPath = SAMPLE_IMAGE_PATHS[(timeMs / 1000) % SAMPLE_IMAGE_PATHS.length];
    const capturedAt = new Date(timeMs).toISOString().slice(0, 19);
    return createPhotoItem(`${day}_${number}.jpg`, capturedAt, { localPath });
  });
}

/** One day for each count, going back from `newestDay`. */
export function createDailyItems(newestDay: string, photoCounts: number[]): PhotoItemOptions[] {
  return photoCounts.flatMap((photoCount, dayIndex) => {
    const day = new Date(Date.parse(newestDay) - dayIndex * DAY_MS).toISOString().slice(0, 10);
    return createDayItems(day, photoCount);
  });
}
