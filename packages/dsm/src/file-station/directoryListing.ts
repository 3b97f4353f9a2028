import { EXTENSIONS_BY_FILE_TYPE, type FileEntry, type FileType } from "@homebay/shared";
import { z } from "zod";
import type { DsmClient } from "../client.ts";
import { ENTRY_FIELDS, fileEntrySchema, LIST_API } from "./entry.ts";
import { assertValidPath } from "./validation.ts";

/** The first page only has to fill a few screens; later pages have to outrun scrolling. */
const FIRST_PAGE_SIZE = 60;
const PAGE_SIZE = 500;

export interface SortOrder {
  key: "name" | "size" | "mtime";
  direction: "asc" | "desc";
}

export const DEFAULT_SORT_ORDER: SortOrder = { key: "name", direction: "asc" };

export interface DirectoryQuery {
  path: string;
  sortOrder?: SortOrder;
  /** Keeps only directories, only files, or only the files of one type. */
  filter?: "directory" | "file" | FileType;
}

export interface DirectoryCursor {
  kind: "dir" | "file";
  offset: number;
}

export interface DirectoryPage {
  entries: FileEntry[];
  /** Null on the last page. */
  nextCursor: DirectoryCursor | null;
}

const FIRST_DIRECTORY: DirectoryCursor = { kind: "dir", offset: 0 };
const FIRST_FILE: DirectoryCursor = { kind: "file", offset: 0 };

const listingSchema = z.object({ total: z.number(), files: z.array(fileEntrySchema) });

/** Lists one kind of entry, because DSM puts directories last in a descending order. */
async function listEntriesOfKind(
  client: DsmClient,
  { path, sortOrder = DEFAULT_SORT_ORDER, filter }: DirectoryQuery,
  { kind, offset }: DirectoryCursor,
  signal?: AbortSignal,
): Promise<DirectoryPage> {
  const fileType = filter === "directory" || filter === "file" ? undefined : filter;
  const extensions = fileType ? EXTENSIONS_BY_FILE_TYPE[fileType] : [];
  // The size that DSM sorts a directory by is not the size of its content.
  const order = kind === "dir" && sortOrder.key === "size" ? DEFAULT_SORT_ORDER : sortOrder;
  const parameters = {
    folder_path: path,
    filetype: kind,
    pattern: extensions.map((extension) => `*.${extension}`).join(",") || undefined,
    offset,
    limit: offset === 0 ? FIRST_PAGE_SIZE : PAGE_SIZE,
    sort_by: order.key,
    sort_direction: order.direction,
    additional: ENTRY_FIELDS,
  };
  const request = { ...LIST_API, method: "list", parameters, signal };
  const { total, files } = await client.sendReadRequest(request, listingSchema);
  const nextOffset = offset + files.length;
  return {
    // No pattern expresses the type `other`.
    entries: fileType ? files.filter((file) => file.type === fileType) : files,
    nextCursor: files.length > 0 && nextOffset < total ? { kind, offset: nextOffset } : null,
  };
}

async function listUnfilteredPage(
  client: DsmClient,
  query: DirectoryQuery,
  cursor: DirectoryCursor | null,
  signal?: AbortSignal,
): Promise<DirectoryPage> {
  if (cursor) {
    const page = await listEntriesOfKind(client, query, cursor, signal);
    return cursor.kind === "dir" ? { ...page, nextCursor: page.nextCursor ?? FIRST_FILE } : page;
  }
  const [directories, files] = await Promise.all([
    listEntriesOfKind(client, query, FIRST_DIRECTORY, signal),
    listEntriesOfKind(client, query, FIRST_FILE, signal),
  ]);
  if (directories.nextCursor) return directories;
  return { entries: [...directories.entries, ...files.entries], nextCursor: files.nextCursor };
}

/**
 * Returns the page at `cursor`, or the first page for null. Directories precede files in every
 * order. Only the last page can be empty.
 */
export async function listDirectoryPage(
  client: DsmClient,
  query: DirectoryQuery,
  cursor: DirectoryCursor | null,
  signal?: AbortSignal,
): Promise<DirectoryPage> {
  assertValidPath(query.path);
  const firstCursor = query.filter === "directory" ? FIRST_DIRECTORY : FIRST_FILE;
  const page = query.filter
    ? await listEntriesOfKind(client, query, cursor ?? firstCursor, signal)
    : await listUnfilteredPage(client, query, cursor, signal);
  if (page.entries.length > 0 || page.nextCursor === null) return page;
  return listDirectoryPage(client, query, page.nextCursor, signal);
}

/** Returns the entries of every page. */
export async function listDirectory(
  client: DsmClient,
  query: DirectoryQuery,
  signal?: AbortSignal,
): Promise<FileEntry[]> {
  const entries: FileEntry[] = [];
  let cursor: DirectoryCursor | null = null;
  do {
    const page: DirectoryPage = await listDirectoryPage(client, query, cursor, signal);
    entries.push(...page.entries);
    cursor = page.nextCursor;
  } while (cursor);
  return entries;
}

/** Throws `not_found` or `permission_denied` unless the account can list the directory. */
export async function assertListable(
  client: DsmClient,
  path: string,
  signal?: AbortSignal,
): Promise<void> {
  const parameters = { folder_path: path, limit: 1 };
  await client.sendReadRequest({ ...LIST_API, method: "list", parameters, signal }, listingSchema);
}
