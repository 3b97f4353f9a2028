import { setImmediate } from "node:timers/promises";
import { chunk, orderBy } from "es-toolkit";
import { formatEpochSeconds, toLocalDate } from "../media/captureTime.ts";
import { getFilesByIds, type IndexedFile } from "../repositories/files.ts";
import {
  type DateRange,
  findFileIds,
  findFileIdsNearDates,
  findUndatedFileIds,
} from "../repositories/fileSearch.ts";
import type { FileQuery } from "../repositories/results.ts";
import { cacheEmbeddedTimes, getCaptureTimes } from "./captureTimes.ts";
import type { AskContext } from "./context.ts";

/** Rows are loaded in batches, so that memory and blocking time do not grow with the index. */
const ROWS_PER_BATCH = 1000;
const MIN_VERIFICATION_BATCH = 200;

export interface FileSelection {
  files: IndexedFile[];
  /** More visible files matched. */
  isTruncated: boolean;
}

/** Starts with the files modified closest to the range, which most likely belong to it. */
async function readCandidateTimes(
  context: AskContext,
  { filter }: FileQuery,
  { from, to }: DateRange,
): Promise<void> {
  const { index, diskWork } = context;
  const ids = await findUndatedFileIds(index, filter, Date.parse(from ?? to ?? "") / 1000);
  if (ids.length === 0) return;
  await diskWork.run(context, async (shouldStop) => {
    for (const batch of chunk(ids, ROWS_PER_BATCH)) {
      if (shouldStop()) return;
      await cacheEmbeddedTimes(context, await getFilesByIds(index, batch), shouldStop);
    }
  });
}

async function filterByCaptureDate(
  context: AskContext,
  ids: number[],
  { from, to }: DateRange,
): Promise<{ id: number; date: string; time: string }[]> {
  const matches = [];
  for (const batch of chunk(ids, ROWS_PER_BATCH)) {
    await setImmediate(undefined, { signal: context.signal });
    const files = await getFilesByIds(context.index, batch);
    const captureTimes = await getCaptureTimes(context, files);
    for (const { id, mtime } of files) {
      const time = captureTimes.get(id) ?? formatEpochSeconds(mtime);
      const date = toLocalDate(time, context.timeZone);
      if (date >= (from ?? date) && date <= (to ?? date)) matches.push({ id, date, time });
    }
  }
  return matches;
}

/** The IDs are not verified: they can be of files that the caller must not learn about. */
export async function findCandidateIds(context: AskContext, query: FileQuery): Promise<number[]> {
  const { filter, order, captureRange } = query;
  if (!captureRange) return findFileIds(context.index, filter, order);

  await readCandidateTimes(context, query, captureRange);
  const ids = await findFileIdsNearDates(context.index, filter, order, captureRange);
  const matches = await filterByCaptureDate(context, ids, captureRange);
  const orderedMatches =
    order === "newest" || order === "oldest"
      ? orderBy(matches, ["date", "time"], [order === "newest" ? "desc" : "asc"])
      : matches;
  return orderedMatches.map((match) => match.id);
}

/** Stops once it has `count` files or more. */
async function loadVisibleFiles(
  context: AskContext,
  ids: number[],
  count: number,
): Promise<IndexedFile[]> {
  let files: IndexedFile[] = [];
  for (let start = 0; start < ids.length && files.length < count;) {
    await setImmediate(undefined, { signal: context.signal });
    const end = start + Math.max(count - files.length, MIN_VERIFICATION_BATCH);
    const candidates = await getFilesByIds(context.index, ids.slice(start, end));
    files = files.concat(await context.visibility.filterFiles(candidates));
    start = end;
  }
  return files;
}

/** All matches are needed only to compare dates, or when some of the first ones are hidden. */
async function findVisibleFiles(
  context: AskContext,
  query: FileQuery,
  count: number,
): Promise<IndexedFile[]> {
  if (!query.captureRange) {
    const firstIds = await findFileIds(context.index, query.filter, query.order, count);
    const files = await loadVisibleFiles(context, firstIds, count);
    if (files.length === firstIds.length) return files;
  }
  return loadVisibleFiles(context, await findCandidateIds(context, query), count);
}

/** Returns the first `limit` matches that the caller can see. */
export async function searchFiles(
  context: AskContext,
  query: FileQuery,
  limit: number,
): Promise<FileSelection> {
  // One file beyond the limit is verified too: hidden matches must not show as "more".
  const files = await findVisibleFiles(context, query, limit + 1);
  const selectedFiles = files.slice(0, limit);
  return {
    files: query.order ? selectedFiles : selectedFiles.sort((a, b) => b.mtime - a.mtime),
    isTruncated: files.length > limit,
  };
}
