import { lstatSync, readdirSync } from "node:fs";
import { isSystemError } from "../errors.ts";
import type { Mounts } from "./mounts.ts";
import { isReservedName } from "./paths.ts";

/** A directory can change again within this time and keep its mtime; FAT has 2-second steps. */
const MTIME_RESOLUTION_MS = 2000;
/** Node substitutes it for bytes that are not UTF-8, and the resulting name opens nothing. */
const REPLACEMENT_CHARACTER = "\uFFFD";
/** Disks are read outside of transactions, so the write lock is held for one batch at most. */
const BATCH_ENTRY_COUNT = 10_000;

export interface IndexedDirectory {
  id: number;
  path: string;
  /** Null makes the next scan read the directory. */
  mtimeMs: number | null;
}

export interface ListedFile {
  name: string;
  size: number;
  /** Epoch seconds, as File Station reports it. */
  mtime: number;
}

export interface DirectoryListing extends IndexedDirectory {
  files: ListedFile[];
  subdirectoryPaths: string[];
  skippedNameCount: number;
}

export interface BatchRequest {
  directories: IndexedDirectory[];
  isFullScan: boolean;
}

export interface ListingBatch {
  listings: DirectoryListing[];
  /** How many of the requested directories were visited, with or without a listing. */
  directoryCount: number;
  isFull: boolean;
}

function addEntry(mounts: Mounts, listing: DirectoryListing, name: string): void {
  if (isReservedName(name)) return;
  if (name.includes(REPLACEMENT_CHARACTER)) {
    listing.skippedNameCount += 1;
    return;
  }
  const path = `${listing.path}/${name}`;
  const stats = lstatSync(mounts.getLocalPath(path), { throwIfNoEntry: false });
  if (stats?.isFile()) {
    listing.files.push({ name, size: stats.size, mtime: Math.floor(stats.mtimeMs / 1000) });
  } else if (stats && mounts.isEnterableDirectory(stats)) {
    listing.subdirectoryPaths.push(path);
  }
}

/** Returns null for a directory that cannot be read or, unless `isFullScan`, has not changed. */
function readDirectoryListing(
  mounts: Mounts,
  directory: IndexedDirectory,
  isFullScan: boolean,
): DirectoryListing | null {
  const localPath = mounts.getLocalPath(directory.path);
  try {
    const stats = lstatSync(localPath);
    if (!isFullScan && stats.mtimeMs === directory.mtimeMs) return null;
    if (!mounts.isEnterableDirectory(stats)) return null;

    const listing: DirectoryListing = {
      ...directory,
      mtimeMs: Date.now() - stats.mtimeMs < MTIME_RESOLUTION_MS ? null : stats.mtimeMs,
      files: [],
      subdirectoryPaths: [],
      skippedNameCount: 0,
    };
    for (const name of readdirSync(localPath)) addEntry(mounts, listing, name);
    return listing;
  } catch (error) {
    if (isSystemError(error)) return null;
    throw error;
  }
}

/** Visits `directories` in order until the batch is full. */
export function readListingBatch(
  mounts: Mounts,
  { directories, isFullScan }: BatchRequest,
  isStopRequested: () => boolean,
): ListingBatch {
  const batch: ListingBatch = { listings: [], directoryCount: 0, isFull: false };
  let entryCount = 0;
  for (const directory of directories) {
    if (batch.isFull || isStopRequested()) break;
    batch.directoryCount += 1;
    const listing = readDirectoryListing(mounts, directory, isFullScan);
    if (!listing) continue;
    batch.listings.push(listing);
    entryCount += listing.files.length + listing.subdirectoryPaths.length;
    batch.isFull = entryCount >= BATCH_ENTRY_COUNT;
  }
  return batch;
}
