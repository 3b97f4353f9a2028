import type { DsmClient } from "@homebay/dsm";
import type { QueueContext, TransferConnection } from "./context.ts";
import { receiveDownload } from "./download.ts";
import { isRetryable, withFailure } from "./errors.ts";
import { prepareUpload } from "./prepareUpload.ts";
import { createSpeedMeter } from "./speedMeter.ts";
import { getResumeState, isUpload, type Transfer, type Upload, withState } from "./transfer.ts";
import type { TransferList } from "./transferList.ts";
import { sendUpload, verifyUploads } from "./upload.ts";
import { checkUploadNames } from "./uploadNames.ts";

const MAX_RUNNING_COUNT = 3;
const MAX_FAILURE_COUNT = 3;

type BatchState = "checking" | "verifying";

/**
 * Advances transfers through their states. Name checks and verification each take one request for
 * all waiting uploads, beside the running transfers.
 */
export class Scheduler {
  private readonly context: QueueContext;
  private readonly list: TransferList;
  private readonly onResults: (transfers: Transfer[]) => void;
  private readonly controllers = new Map<string, AbortController>();
  private readonly preparations = new Map<string, Promise<Upload>>();
  private readonly runningBatches = new Set<BatchState>();
  private readonly failureCounts = new Map<string, number>();

  constructor(context: QueueContext, list: TransferList, onResults: Scheduler["onResults"]) {
    this.context = context;
    this.list = list;
    this.onResults = onResults;
  }

  startWaitingWork(): void {
    const connection = this.context.getConnection();
    if (!connection) return;
    void this.runBatch("checking", connection, (client, uploads) => {
      const checked = this.list.getByState("conflict", "queued", "running", "verifying");
      return checkUploadNames(client, uploads, checked.filter(isUpload));
    });
    void this.runBatch("verifying", connection, verifyUploads);
    while (this.controllers.size < MAX_RUNNING_COUNT) {
      const transfer = this.list.getFirst("queued");
      if (!transfer) return;
      void this.runTransfer(transfer, connection);
    }
  }

  /** Reports all uploads together, so that their conflicts come up in one question. */
  async prepareUploads(uploads: Upload[]): Promise<void> {
    const results = [];
    for (const upload of uploads) {
      if (this.list.isCurrent(upload)) results.push(await this.runPreparation(upload));
    }
    this.reportUnchanged(uploads, results);
  }

  /** A transfer that completes in spite of this still ends as done. */
  abortTransfer(id: string): void {
    this.controllers.get(id)?.abort();
  }

  resetFailureCounts(): void {
    this.failureCounts.clear();
  }

  /** A copy cannot be stopped, so a retry joins it instead of writing to the same file. */
  private runPreparation(upload: Upload): Promise<Upload> {
    const preparation =
      this.preparations.get(upload.id) ??
      prepareUpload(this.context, upload)
        .catch((error: unknown) => withFailure(upload, error))
        .finally(() => this.preparations.delete(upload.id));
    this.preparations.set(upload.id, preparation);
    return preparation;
  }

  private async runBatch(
    state: BatchState,
    connection: TransferConnection,
    processUploads: (client: DsmClient, uploads: Upload[]) => Promise<Upload[]>,
  ): Promise<void> {
    if (this.runningBatches.has(state) || this.list.getCount(state) === 0) return;
    this.runningBatches.add(state);
    const uploads = this.list.getByState(state).filter(isUpload);
    const results = await processUploads(connection.client, uploads).catch((error: unknown) =>
      uploads.map((upload) => this.handleFailure(upload, error, connection)),
    );
    this.runningBatches.delete(state);
    this.reportUnchanged(uploads, results);
  }

  private async runTransfer(queued: Transfer, connection: TransferConnection): Promise<void> {
    const transfer = withState(queued, "running");
    const controller = new AbortController();
    const measureSpeed = createSpeedMeter();
    const onProgress = (bytesDone: number): void => {
      if (this.controllers.get(transfer.id) !== controller) return;
      this.list.put([{ ...transfer, bytesDone, speedBps: measureSpeed(bytesDone) }]);
    };
    this.controllers.set(transfer.id, controller);
    this.list.put([transfer]);

    const options = { signal: controller.signal, onProgress };
    const attempt: Promise<Transfer> = isUpload(transfer)
      ? sendUpload(this.context, connection, transfer, options)
      : receiveDownload(this.context, connection, transfer, options);
    const result = await attempt.catch((error: unknown) =>
      controller.signal.aborted
        ? withState(transfer, "cancelled")
        : this.handleFailure(transfer, error, connection),
    );
    this.controllers.delete(transfer.id);
    this.onResults([result]);
  }

  private handleFailure(
    transfer: Transfer,
    error: unknown,
    connection: TransferConnection,
  ): Transfer {
    const isInterrupted = this.context.getConnection() !== connection;
    if (isInterrupted) return withState(transfer, getResumeState(transfer));

    const failureCount = (this.failureCounts.get(transfer.id) ?? 0) + 1;
    if (isRetryable(error) && failureCount < MAX_FAILURE_COUNT) {
      this.failureCounts.set(transfer.id, failureCount);
      return withState(transfer, getResumeState(transfer));
    }
    this.failureCounts.delete(transfer.id);
    return withFailure(transfer, error);
  }

  /** Drops the results of the uploads that the user cancelled or removed in the meantime. */
  private reportUnchanged(uploads: Upload[], results: Transfer[]): void {
    const unchangedIds = new Set(
      uploads.filter((upload) => this.list.isCurrent(upload)).map(({ id }) => id),
    );
    this.onResults(results.filter(({ id }) => unchangedIds.has(id)));
    void this.context.staging.deleteFiles(results.filter(({ id }) => !this.list.get(id)));
  }
}
