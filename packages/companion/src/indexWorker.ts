/** Entry point of the worker thread that scans the mounts. */
import { once } from "node:events";
import { parentPort, type Worker, workerData } from "node:worker_threads";
import type { BatchRequest, ListingBatch } from "./file-index/directoryListing.ts";
import type { IndexWorkerData } from "./file-index/indexer.ts";
import { Mounts } from "./file-index/mounts.ts";
import { type Scanner, type ScanRequest, scanShares } from "./file-index/scanner.ts";
import { connectToIndex } from "./repositories/connections.ts";
import { IndexWriter } from "./repositories/indexWriter.ts";
import { startWorker } from "./startWorker.ts";

const { mountOptions, stopFlag, workerDirectory } = workerData as IndexWorkerData;

async function runScan(request: ScanRequest): Promise<void> {
  const database = connectToIndex(mountOptions.dataDirectory);
  let listingWorker: Worker | undefined;

  async function readBatchInWorker(batchRequest: BatchRequest): Promise<ListingBatch> {
    listingWorker ??= startWorker(workerDirectory, "listingWorker", workerData);
    listingWorker.postMessage(batchRequest);
    const [json] = (await once(listingWorker, "message")) as [string];
    return JSON.parse(json) as ListingBatch;
  }

  const scanner: Scanner = {
    mounts: new Mounts(mountOptions),
    writer: new IndexWriter(database),
    isStopRequested: () => Atomics.load(stopFlag, 0) !== 0,
    readBatchInWorker,
  };
  try {
    await scanShares(scanner, request);
  } finally {
    database.close();
    await listingWorker?.terminate();
  }
}

parentPort?.on(
  "message",
  (request: ScanRequest) => void runScan(request).then(() => parentPort?.postMessage("scanned")),
);
