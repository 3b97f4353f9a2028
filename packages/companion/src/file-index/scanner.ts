import type { IndexWriter } from "../repositories/indexWriter.ts";
import { type BatchRequest, type ListingBatch, readListingBatch } from "./directoryListing.ts";
import type { Mounts } from "./mounts.ts";

const DIRECTORIES_PER_BATCH = 1000;

export interface ScanRequest {
  sharePaths: string[];
  /** Also reads directories with an unchanged mtime, which is the only way to see edited files. */
  isFullScan: boolean;
}

export interface Scanner {
  mounts: Mounts;
  writer: IndexWriter;
  isStopRequested: () => boolean;
  /** Runs `readListingBatch` in another thread. */
  readBatchInWorker: (request: BatchRequest) => Promise<ListingBatch>;
}

async function scanShare(scanner: Scanner, sharePath: string, isFullScan: boolean): Promise<void> {
  const { mounts, writer, isStopRequested, readBatchInWorker } = scanner;
  writer.addShare(sharePath);
  // Parents come first, so that their listings remove deleted children.
  const queue = writer.listDirectoryTree(sharePath);
  const createRequest = (): BatchRequest => ({
    directories: queue.slice(0, DIRECTORIES_PER_BATCH),
    isFullScan,
  });
  let nextBatch: Promise<ListingBatch> | null = null;

  while (queue.length > 0) {
    const batch: ListingBatch =
      (await nextBatch) ?? readListingBatch(mounts, createRequest(), isStopRequested);
    if (isStopRequested()) return;
    queue.splice(0, batch.directoryCount);
    // Only a full batch takes long enough to save that a second thread pays off.
    nextBatch = batch.isFull && queue.length > 0 ? readBatchInWorker(createRequest()) : null;
    for (const newDirectory of writer.saveListings(batch.listings)) queue.push(newDirectory);
  }
  writer.markShareScanned(sharePath, isFullScan);
}

/** A stopped scan loses nothing: the next one reads the directories that it did not reach. */
export async function scanShares(
  scanner: Scanner,
  { sharePaths, isFullScan }: ScanRequest,
): Promise<void> {
  scanner.writer.removeSharesExcept(sharePaths);
  for (const sharePath of sharePaths) await scanShare(scanner, sharePath, isFullScan);
}
