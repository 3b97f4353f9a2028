import type { LogEntry } from "@homebay/shared";
import { z } from "zod";
import type { DsmClient } from "../client.ts";
import { parseNasLocalTime } from "../nasTime.ts";
import { createListSchema, numericSchema } from "../schemas.ts";
import { getSystemInfo } from "../status/readings.ts";

export interface LogCursor {
  /** The number of entries read so far, of any level. */
  offset: number;
  /** The log's length at the last request, or null before the first. */
  totalCount: number | null;
  utcOffsetMinutes: number;
}

export interface LogPage {
  entries: LogEntry[];
  /** Null at the end of the log. */
  nextCursor: LogCursor | null;
  /** False when the page ended early: at the end of the log, or at the request limit. */
  isFull: boolean;
}

type LevelFilter = LogEntry["level"] | null;

const LOG_CALL = { api: "SYNO.Core.SyslogClient.Log", version: 1, method: "list" };
const LOG_PARAMETERS = { target: "LOCAL", logtype: "system", dir: "desc" };
const PAGE_SIZE = 50;
const FILTERED_BATCH_SIZE = 500;
const MAX_REQUESTS_PER_PAGE = 10;

/** Any other level is `info`. */
const LEVELS: Partial<Record<string, LogEntry["level"]>> = {
  warn: "warn",
  warning: "warn",
  err: "error",
  error: "error",
  crit: "error",
  alert: "error",
  emerg: "error",
};

const logSchema = z.object({
  total: numericSchema.catch(0),
  items: createListSchema(
    z.object({
      time: z.string().catch(""),
      level: z
        .string()
        .catch("")
        .transform((level) => LEVELS[level.toLowerCase()] ?? "info"),
      who: z.string().catch(""),
      descr: z.string().catch(""),
    }),
  ),
});

async function createFirstCursor(client: DsmClient, signal?: AbortSignal): Promise<LogCursor> {
  const { utcOffsetMinutes } = await getSystemInfo(client, signal);
  return { offset: 0, totalCount: null, utcOffsetMinutes };
}

async function readBatch(
  client: DsmClient,
  level: LevelFilter,
  { offset, totalCount, utcOffsetMinutes }: LogCursor,
  signal?: AbortSignal,
): Promise<Pick<LogPage, "entries" | "nextCursor">> {
  const limit = level ? FILTERED_BATCH_SIZE : PAGE_SIZE;
  const request = { ...LOG_CALL, parameters: { ...LOG_PARAMETERS, start: offset, limit }, signal };
  const { items, total } = await client.sendReadRequest(request, logSchema);

  // Each entry logged since the last request pushes an entry that was already read into this batch.
  const repeatedCount = Math.max(0, total - (totalCount ?? total));
  const entries = items
    .slice(repeatedCount)
    .filter((item) => !level || item.level === level)
    .map((item) => ({
      time: parseNasLocalTime(item.time, utcOffsetMinutes),
      level: item.level,
      user: item.who,
      message: item.descr,
    }));
  if (items.length < limit) return { entries, nextCursor: null };
  const nextOffset = offset + Math.max(items.length, repeatedCount);
  return { entries, nextCursor: { offset: nextOffset, totalCount: total, utcOffsetMinutes } };
}

/**
 * Returns the next entries, newest first. DSM 6.2 has no dependable level filter, so `level` is
 * applied here, and a page of a rare level reads several batches.
 */
export async function listLogPage(
  client: DsmClient,
  level: LevelFilter,
  cursor: LogCursor | null,
  signal?: AbortSignal,
): Promise<LogPage> {
  const entries: LogEntry[] = [];
  let nextCursor: LogCursor | null = cursor ?? (await createFirstCursor(client, signal));
  let requestCount = 0;
  while (nextCursor && entries.length < PAGE_SIZE && requestCount < MAX_REQUESTS_PER_PAGE) {
    const batch = await readBatch(client, level, nextCursor, signal);
    entries.push(...batch.entries);
    nextCursor = batch.nextCursor;
    requestCount += 1;
  }
  return { entries, nextCursor, isFull: entries.length >= PAGE_SIZE };
}
