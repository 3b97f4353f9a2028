import { once } from "node:events";
import type { Worker } from "node:worker_threads";
import { isWithinDirectory } from "@homebay/shared";
import type { FastifyBaseLogger } from "fastify";
import { listScannedShares } from "../repositories/directories.ts";
import type { IndexDatabase } from "../repositories/indexDatabase.ts";
import { startWorker } from "../startWorker.ts";
import { type MountOptions, Mounts } from "./mounts.ts";
import type { ScanRequest } from "./scanner.ts";

const RESCAN_AGE_MS = 60_000;
const FULL_RESCAN_AGE_MS = 24 * 3_600_000;

export interface IndexWorkerData {
  mountOptions: MountOptions;
  /** Shared memory, because a scanning worker reads no messages. Non-zero stops the scan. */
  stopFlag: Int32Array;
  workerDirectory: string;
}

interface IndexerOptions {
  index: IndexDatabase;
  mountOptions: MountOptions;
  workerDirectory: string;
  logger: Pick<FastifyBaseLogger, "error">;
}

export interface IndexStatus {
  /** Every mounted share was scanned to the end at least once. */
  isComplete: boolean;
  /** The time of the least recent scan of a share. */
  indexedAt: string | null;
  getPathState: (path: string) => "unmounted" | "indexing" | "indexed";
}

/** Decides when the worker scans. It has no timer and no watcher, so disks can hibernate. */
export class Indexer {
  private readonly options: IndexerOptions;
  private readonly stopFlag = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
  /** A container's mounts do not change while it runs. */
  private readonly sharePaths: string[];
  private worker: Worker | null = null;
  private lastQueuedScan = Promise.resolve();
  private rescan: { queuedAt: number; completion: Promise<void> } | null = null;
  private isFullScanQueued = false;

  constructor(options: IndexerOptions) {
    this.options = options;
    this.sharePaths = new Mounts(options.mountOptions).listSharePaths();
  }

  /** Resolves when added, moved and removed files are indexed. A due full scan runs afterwards. */
  async refresh(): Promise<void> {
    if (!this.rescan || Date.now() - this.rescan.queuedAt >= RESCAN_AGE_MS) {
      this.rescan = { queuedAt: Date.now(), completion: this.queueScan(false) };
    }
    await this.rescan.completion;
    if (!this.isStopped()) await this.queueFullScanIfDue();
  }

  /** Makes the next `refresh` scan, however recent the last scan is. */
  markStale(): void {
    this.rescan = null;
  }

  async getStatus(): Promise<IndexStatus> {
    const scannedShares = await listScannedShares(this.options.index);
    const scanTimes = scannedShares.map((share) => share.scannedAt);
    const getPathState: IndexStatus["getPathState"] = (path) => {
      const sharePath = this.sharePaths.find((candidate) => isWithinDirectory(path, candidate));
      if (!sharePath) return "unmounted";
      return scannedShares.some((share) => share.path === sharePath) ? "indexed" : "indexing";
    };
    return {
      isComplete: this.sharePaths.every((path) => getPathState(path) === "indexed"),
      indexedAt: scanTimes.length > 0 ? new Date(Math.min(...scanTimes)).toISOString() : null,
      getPathState,
    };
  }

  async close(): Promise<void> {
    Atomics.store(this.stopFlag, 0, 1);
    await this.lastQueuedScan;
    await this.worker?.terminate();
  }

  private isStopped(): boolean {
    return Atomics.load(this.stopFlag, 0) !== 0;
  }

  private async queueFullScanIfDue(): Promise<void> {
    const shares = await listScannedShares(this.options.index);
    const isDue = shares.some((share) => Date.now() - share.fullyScannedAt >= FULL_RESCAN_AGE_MS);
    if (!isDue || this.isFullScanQueued) return;
    this.isFullScanQueued = true;
    void this.queueScan(true).then(() => {
      this.isFullScanQueued = false;
    });
  }

  /** Never rejects: after a failed scan, requests use the index as it is. */
  private queueScan(isFullScan: boolean): Promise<void> {
    this.lastQueuedScan = this.lastQueuedScan
      .then(() => this.runScan({ sharePaths: this.sharePaths, isFullScan }))
      .catch((error: unknown) => {
        // An uncaught error has ended the worker.
        this.worker = null;
        this.options.logger.error({ err: error }, "Index scan failed");
      });
    return this.lastQueuedScan;
  }

  private async runScan(request: ScanRequest): Promise<void> {
    if (this.isStopped()) return;
    const { mountOptions, workerDirectory } = this.options;
    const workerData: IndexWorkerData = { mountOptions, stopFlag: this.stopFlag, workerDirectory };
    this.worker ??= startWorker(workerDirectory, "indexWorker", workerData);
    this.worker.postMessage(request);
    await once(this.worker, "message");
  }
}
