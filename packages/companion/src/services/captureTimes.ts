import { chunk, mapAsync } from "es-toolkit";
import { ignoreUnreadableFile } from "../errors.ts";
import { type CaptureTime, parseFileNameTime } from "../media/captureTime.ts";
import { readEmbeddedTime } from "../media/embeddedTime.ts";
import { getAttributes, saveAttributes } from "../repositories/fileAttributes.ts";
import type { IndexedFile } from "../repositories/files.ts";
import type { AppContext } from "./context.ts";

const FILES_PER_BATCH = 20;
const CONCURRENT_READ_COUNT = 4;
/** Cached for a file that was read and has no capture time. */
const NO_EMBEDDED_TIME = "";

/** Reads the metadata that is not cached yet. Returns false when `shouldStop` ended it early. */
export async function cacheEmbeddedTimes(
  { index, mounts }: AppContext,
  files: IndexedFile[],
  shouldStop: () => boolean,
): Promise<boolean> {
  const cachedTimes = await getAttributes(index, "captureDate", files);
  const unreadFiles = files.filter(
    ({ id, type }) => (type === "image" || type === "video") && !cachedTimes.has(id),
  );
  const readEntry = (file: IndexedFile): Promise<{ file: IndexedFile; value: string } | null> =>
    readEmbeddedTime(mounts, file).then(
      (time) => ({ file, value: time ?? NO_EMBEDDED_TIME }),
      ignoreUnreadableFile,
    );

  for (const batch of chunk(unreadFiles, FILES_PER_BATCH)) {
    if (shouldStop()) return false;
    const entries = await mapAsync(batch, readEntry, { concurrency: CONCURRENT_READ_COUNT });
    const readableEntries = entries.filter((entry) => entry !== null);
    await saveAttributes(index, "captureDate", readableEntries);
  }
  return true;
}

/** Returns, by file ID, the cached embedded time or else the time in the file's name. */
export async function getCaptureTimes(
  { index }: AppContext,
  files: IndexedFile[],
): Promise<Map<number, CaptureTime>> {
  const embeddedTimes = await getAttributes(index, "captureDate", files);
  const captureTimes = new Map<number, CaptureTime>();
  for (const { id, name } of files) {
    const embeddedTime = embeddedTimes.get(id) ?? NO_EMBEDDED_TIME;
    const time = embeddedTime === NO_EMBEDDED_TIME ? parseFileNameTime(name) : embeddedTime;
    if (time) captureTimes.set(id, time);
  }
  return captureTimes;
}
