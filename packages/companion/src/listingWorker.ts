/** Entry point of the worker thread that reads directories while the index worker writes. */
import { parentPort, workerData } from "node:worker_threads";
import { type BatchRequest, readListingBatch } from "./file-index/directoryListing.ts";
import type { IndexWorkerData } from "./file-index/indexer.ts";
import { Mounts } from "./file-index/mounts.ts";

const { mountOptions, stopFlag } = workerData as IndexWorkerData;
const mounts = new Mounts(mountOptions);

parentPort?.on("message", (request: BatchRequest) => {
  const batch = readListingBatch(mounts, request, () => Atomics.load(stopFlag, 0) !== 0);
  // The receiver parses JSON in less than half the time of a structured clone.
  parentPort?.postMessage(JSON.stringify(batch));
});
