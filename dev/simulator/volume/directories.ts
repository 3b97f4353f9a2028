import { type Dirent, readdirSync, statSync } from "node:fs";
import { cp, readdir, rename, rm, stat } from "node:fs/promises";
import path from "node:path";
import type { NasFile } from "./nasFile.ts";

export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
}

const METADATA_DIRECTORY_NAME = "@eaDir";
/** Two changes this close together can leave a directory with the same timestamp. */
const TIMESTAMP_GRANULARITY_MS = 50;
const MIN_CACHED_ENTRY_COUNT = 1000;
/** In UTF-8, a path of this length is below the `PATH_MAX` of Linux and macOS. */
const SAFE_PATH_LENGTH = 300;

/** Omits special files, and paths that Node cannot open: not valid UTF-8, or over `PATH_MAX`. */
function isVisible(directory: NasFile, entry: Dirent): boolean {
  if (!(entry.isFile() || entry.isDirectory()) || entry.name === METADATA_DIRECTORY_NAME) {
    return false;
  }
  const file = directory.getChild(entry.name);
  // An `lstat` for every entry would dominate the listing of a large directory.
  const needsCheck = entry.name.includes("\uFFFD") || file.localPath.length > SAFE_PATH_LENGTH;
  return !needsCheck || file.exists();
}

/** A stable ascending sort that calls `getKey` once per item, since a key can cost a `stat`. */
export function sortByKey<T>(items: readonly T[], getKey: (item: T) => string | number): T[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ item }) => item);
}

/** Lets a client page through a very large directory without it being read for every page. */
let lastListing: { localPath: string; ctimeMs: number; entries: DirectoryEntry[] } | undefined;

/** The entries that File Station shows, ordered by name without regard to case. */
export function listDirectory(directory: NasFile): readonly DirectoryEntry[] {
  const { localPath } = directory;
  const { ctimeMs } = statSync(localPath);
  if (lastListing?.localPath === localPath && lastListing.ctimeMs === ctimeMs) {
    return lastListing.entries;
  }
  const isCacheable = Date.now() - ctimeMs > TIMESTAMP_GRANULARITY_MS;
  const unsortedEntries = readdirSync(localPath, { withFileTypes: true })
    .filter((entry) => isVisible(directory, entry))
    .map((entry) => ({ name: entry.name, isDirectory: entry.isDirectory() }));
  const entries = sortByKey(unsortedEntries, ({ name }) => name.toLowerCase());
  if (isCacheable && entries.length >= MIN_CACHED_ENTRY_COUNT) {
    lastListing = { localPath, ctimeMs, entries };
  }
  return entries;
}

/** Visits every descendant of `directory` that its account may read, parents first. */
export async function walkDirectory(
  directory: NasFile,
  visitFile: (file: NasFile, isDirectory: boolean) => void | Promise<void>,
): Promise<void> {
  // DSM also omits an unreadable subdirectory without an error.
  const entries = await readdir(directory.localPath, { withFileTypes: true }).catch(() => []);
  for (const entry of entries) {
    const file = directory.getChild(entry.name);
    if (!isVisible(directory, entry) || !file.isReadable) continue;
    await visitFile(file, entry.isDirectory());
    if (entry.isDirectory()) await walkDirectory(file, visitFile);
  }
}

export async function copyLocalPath(sourcePath: string, targetPath: string): Promise<void> {
  await cp(sourcePath, targetPath, {
    recursive: true,
    preserveTimestamps: true,
    verbatimSymlinks: true,
  });
}

/** A share that serves a caller's directory can be on another device, where `rename` fails. */
export async function moveLocalPath(sourcePath: string, targetPath: string): Promise<void> {
  const [source, targetParent] = await Promise.all([
    stat(sourcePath),
    stat(path.dirname(targetPath)),
  ]);
  if (source.dev === targetParent.dev) return rename(sourcePath, targetPath);
  await copyLocalPath(sourcePath, targetPath);
  await rm(sourcePath, { recursive: true });
}
