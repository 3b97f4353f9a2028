import type { IndexWriter } from "../repositories/indexWriter.ts";
import { type DirectoryListing, readDirectoryListing } from "./directoryListing.ts";
import type { Mounts } from "./mounts.ts";

/** Disks are read outside of transactions, so the write lock is held for one batch at most. */
const BATCH_ENTRY_COUNT = 10_000;

export interface ScanRequest {
  sharePaths: string[];
  /** Also reads directories with an unchanged mtime, which is the only way to see edited files. */
  isFullScan: boolean;
}

export interface Scanner {
  mounts: Mounts;
  writer: IndexWriter;
  isStopRequested: () => boolean;
}

function scanShare(scanner: Scanner, sharePath: string, isFullScan: boolean): void {
  const { mounts, writer, isStopRequested } = scanner;
  writer.addShare(sharePath);
  // Parents are popped first, so that their listings remove deleted children.
  const stack = writer.listDirectoryTree(sharePath).reverse();
  let batch: DirectoryListing[] = [];
  let entryCount = 0;

  for (let directory = stack.pop(); directory; directory = stack.pop()) {
    if (isStopRequested()) return;
    const listing = readDirectoryListing(mounts, directory, isFullScan);
    if (listing) {
      batch.push(listing);
      entryCount += 1 + listing.files.length;
    }
    if (entryCount >= BATCH_ENTRY_COUNT || stack.length === 0) {
      for (const newDirectory of writer.saveListings(batch)) stack.push(newDirectory);
      batch = [];
      entryCount = 0;
    }
  }
  writer.markShareScanned(sharePath, isFullScan);
}

/** A stopped scan loses nothing: the next one reads the directories that it did not reach. */
export function scanShares(scanner: Scanner, { sharePaths, isFullScan }: ScanRequest): void {
  scanner.writer.removeSharesExcept(sharePaths);
  for (const sharePath of sharePaths) scanShare(scanner, sharePath, isFullScan);
}
