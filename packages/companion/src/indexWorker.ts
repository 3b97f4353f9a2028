/** Entry point of the worker thread that scans the mounts. */
import { parentPort, workerData } from "node:worker_threads";
import type { IndexWorkerData } from "./file-index/indexer.ts";
import { Mounts } from "./file-index/mounts.ts";
import { type Scanner, type ScanRequest, scanShares } from "./file-index/scanner.ts";
import { connectToIndex } from "./repositories/connections.ts";
import { IndexWriter } from "./repositories/indexWriter.ts";

const { mountOptions, stopFlag } = workerData as IndexWorkerData;

parentPort?.on("message", (request: ScanRequest) => {
  const database = connectToIndex(mountOptions.dataDirectory);
  const scanner: Scanner = {
    mounts: new Mounts(mountOptions),
    writer: new IndexWriter(database),
    isStopRequested: () => Atomics.load(stopFlag, 0) !== 0,
  };
  try {
    scanShares(scanner, request);
  } finally {
    database.close();
  }
  parentPort?.postMessage("scanned");
});
