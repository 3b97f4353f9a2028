import { type FileEntry, isInRecycleBin } from "@homebay/shared";
import { maxBy, noop } from "es-toolkit";
import { z } from "zod";
import type { DsmClient } from "../client.ts";
import { DsmError } from "../errors.ts";
import { ENTRY_FIELDS, fileEntrySchema } from "./entry.ts";
import { pollTask, sendTaskCommand, startTask } from "./task.ts";
import { assertValidPath } from "./validation.ts";

const SEARCH_API = { api: "SYNO.FileStation.Search", version: 2 };
const PAGE_SIZE = 500;
/** DSM has been seen to end a search at exactly this many results. */
const SUSPECTED_RESULT_CAP = 1_000;
const MAX_UNKNOWN_TASK_POLLS = 5;

/** Needs `text`, `extensions` or both. */
export interface SearchQuery {
  directoryPaths: readonly string[];
  /** Matched as `createNameMatcher` describes. */
  text?: string;
  /** Without dots. Excludes directories. */
  extensions?: readonly string[];
}

export interface SearchOptions {
  signal?: AbortSignal;
  /** No further page is read once there are this many matches. */
  maxCount?: number;
  /** Receives all matches so far, each time that there are more. */
  onEntries?: (entries: FileEntry[]) => void;
}

export interface SearchResult {
  entries: FileEntry[];
  isPossiblyIncomplete: boolean;
}

const pageSchema = z.object({
  finished: z.boolean(),
  total: z.number().optional(),
  files: z.array(fileEntrySchema).default([]),
});

function normalizeText(text: string): string {
  return text.normalize("NFKC").toLowerCase();
}

/** A name must contain every word. Case and character width are ignored; nothing is a wildcard. */
export function createNameMatcher(text: string): (name: string) => boolean {
  const words = normalizeText(text).match(/\S+/g) ?? [];
  return (name) => words.every((word) => normalizeText(name).includes(word));
}

/** DSM reads spaces, commas and glob characters as syntax, so it gets one run without them. */
function findLongestLiteral(text: string): string | undefined {
  return maxBy(text.match(/[\p{L}\p{N}_.-]+/gu) ?? [], (run) => run.length);
}

/** Avoids a character such as `２` or `Ⅱ`: a name can have it in that form or the normalized one. */
function getSearchPattern(text: string): string {
  const invariantText = text.replace(/./gu, (character) =>
    character === character.normalize("NFKC") ? character : " ",
  );
  return findLongestLiteral(invariantText) ?? findLongestLiteral(normalizeText(text)) ?? "*";
}

async function collectResults(
  client: DsmClient,
  taskId: string,
  isMatch: (entry: FileEntry) => boolean,
  { signal, maxCount = Infinity, onEntries }: SearchOptions,
): Promise<SearchResult> {
  const entryByPath = new Map<string, FileEntry>();

  async function readPage(offset: number): Promise<z.infer<typeof pageSchema>> {
    const parameters = {
      taskid: taskId,
      offset,
      limit: PAGE_SIZE,
      filetype: "all",
      additional: ENTRY_FIELDS,
    };
    const request = { ...SEARCH_API, method: "list", parameters, signal };
    const page = await client.sendReadRequest(request, pageSchema);
    const previousCount = entryByPath.size;
    for (const entry of page.files.filter(isMatch)) entryByPath.set(entry.path, entry);
    if (entryByPath.size > previousCount) onEntries?.([...entryByPath.values()]);
    return page;
  }

  let unknownTaskCount = 0;
  const totalCount = await pollTask(async () => {
    const { finished, total } = await readPage(0);
    if (!finished) return null;
    if (total !== undefined) return total;
    // A task that DSM does not know is reported as finished, without a total.
    unknownTaskCount += 1;
    if (unknownTaskCount < MAX_UNKNOWN_TASK_POLLS) return null;
    throw new DsmError("task_missing", `${SEARCH_API.api} list`);
  }, signal);

  // Offsets shift while results arrive, so later pages are read only now.
  let offset = PAGE_SIZE;
  while (offset < totalCount && entryByPath.size < maxCount) {
    await readPage(offset);
    offset += PAGE_SIZE;
  }
  return {
    entries: [...entryByPath.values()],
    isPossiblyIncomplete: offset < totalCount || totalCount === SUSPECTED_RESULT_CAP,
  };
}

/** Searches recursively, outside recycle bins. The task on the NAS ends when the call does. */
export async function searchFiles(
  client: DsmClient,
  { directoryPaths, text = "", extensions = [] }: SearchQuery,
  options: SearchOptions = {},
): Promise<SearchResult> {
  directoryPaths.forEach(assertValidPath);
  const hasText = text.trim() !== "";
  if (!hasText && extensions.length === 0) {
    throw new DsmError("invalid_parameter", "searchFiles without text or extensions");
  }
  if (directoryPaths.length === 0) return { entries: [], isPossiblyIncomplete: false };

  const matchesName = createNameMatcher(text);
  const isMatch = ({ name, path }: FileEntry): boolean =>
    matchesName(name) && !isInRecycleBin(path);
  const taskId = await startTask(client, SEARCH_API, {
    folder_path: directoryPaths,
    recursive: true,
    filetype: extensions.length > 0 ? "file" : "all",
    pattern: hasText ? getSearchPattern(text) : undefined,
    extension: extensions.join(",") || undefined,
  });
  try {
    return await collectResults(client, taskId, isMatch, options);
  } finally {
    // A failed cleanup must not replace the result or the original error.
    await sendTaskCommand(client, SEARCH_API, "stop", taskId).catch(noop);
    await sendTaskCommand(client, SEARCH_API, "clean", taskId).catch(noop);
  }
}
