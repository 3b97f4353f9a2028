import { partition, throttle } from "es-toolkit";
import { UserFacingError } from "../../../lib/errorMessage.ts";
import { i18n } from "../../../locales/i18n.ts";
import type { QueueContext } from "./context.ts";
import { saveToGallery } from "./download.ts";
import { prepareUpload } from "./prepareUpload.ts";
import { Scheduler } from "./scheduler.ts";
import {
  ACTIVE_STATES,
  type ConflictChoice,
  isOnlyCopy,
  isUpload,
  STOPPED_STATES,
  type Transfer,
  type TransferState,
  withState,
} from "./transfer.ts";
import { TransferList } from "./transferList.ts";
import { applyConflictChoice } from "./uploadNames.ts";

const MAX_UNFINISHED_COUNT = 2_000;
/** Android cannot read a record over 2 MB, and error messages add to this later. */
const MAX_RECORD_BYTES = 1_400_000;
const SAVE_INTERVAL_MS = 1_000;

export interface QueueOptions extends QueueContext {
  /** Persists the unfinished transfers. */
  saveTransfers: (transfers: Transfer[]) => Promise<void>;
  onUploaded: () => void;
}

function createQueueFullError(): UserFacingError {
  return new UserFacingError(i18n.t("transfers.errors.queueFull", { limit: MAX_UNFINISHED_COUNT }));
}

/** Refuses a batch that no queue can hold, before its transfers are created. */
export function assertBatchSize(itemCount: number): void {
  if (itemCount > MAX_UNFINISHED_COUNT) throw createQueueFullError();
}

function exceedsLimits(transfers: Transfer[]): boolean {
  return (
    transfers.length > MAX_UNFINISHED_COUNT ||
    new TextEncoder().encode(JSON.stringify(transfers)).length > MAX_RECORD_BYTES
  );
}

/** The transfers of one account on one server. It outlives that account's sessions. */
export class TransferQueue {
  readonly list = new TransferList();
  private readonly options: QueueOptions;
  private readonly scheduler: Scheduler;
  private readonly scheduleSave = throttle(() => void this.save(), SAVE_INTERVAL_MS, {
    edges: ["trailing"],
  });

  constructor(options: QueueOptions) {
    this.options = options;
    this.scheduler = new Scheduler(options, this.list, (results) => this.applyChanges(results));
  }

  /** True while bytes move or are about to, as opposed to waiting for the user or the NAS. */
  isBusy(): boolean {
    const hasWaitingWork = this.list.getCount("checking", "queued", "verifying") > 0;
    const canStartWork = hasWaitingWork && this.options.getConnection() !== undefined;
    return canStartWork || this.list.getCount("preparing", "running") > 0;
  }

  /** Refuses the whole batch when it does not fit. A camera photo always fits. */
  async add(transfers: Transfer[]): Promise<void> {
    if (!transfers.some(isOnlyCopy) && exceedsLimits([...this.getUnfinished(), ...transfers])) {
      void this.options.staging.deleteFiles(transfers.filter(isUpload));
      throw createQueueFullError();
    }
    await this.insert(transfers);
  }

  /** Like `add`, without the limits. Resolves once the uploads are in app storage. */
  async insert(transfers: Transfer[]): Promise<void> {
    this.list.put(transfers);
    // The record is written before any file moves, so that no staged file lacks its transfer.
    await this.save();
    const uploads = transfers.filter(isUpload).filter(({ state }) => state === "preparing");
    await this.scheduler.prepareUploads(uploads);
    await this.save();
  }

  /** Must be called whenever `getConnection` may have started to return a connection. */
  resume(): void {
    this.scheduler.resetFailureCounts();
    this.scheduler.startWaitingWork();
  }

  cancel(ids: string[]): void {
    const waiting = this.select(ids, ["preparing", "checking", "conflict", "queued"]);
    this.applyChanges(waiting.map((transfer) => withState(transfer, "cancelled")));
    ids.forEach((id) => this.scheduler.abortTransfer(id));
  }

  /** An upload starts over: an earlier choice to overwrite may no longer fit what is on the NAS. */
  retry(ids: string[]): Promise<void> {
    const [uploads, downloads] = partition(this.select(ids, STOPPED_STATES), isUpload);
    return this.insert([
      ...uploads.map((upload) => ({ ...withState(upload, "preparing"), conflictChoice: null })),
      ...downloads.map((download) => withState(download, "queued")),
    ]);
  }

  resolveConflicts(ids: string[], choice: ConflictChoice): void {
    const uploads = this.select(ids, ["conflict"]).filter(isUpload);
    this.applyChanges(uploads.map((upload) => applyConflictChoice(upload, choice)));
  }

  /** Rescues stopped camera photos that cannot reach the NAS. */
  async copyUploadsToGallery(ids: string[]): Promise<void> {
    const { services, staging } = this.options;
    for (const upload of this.select(ids, STOPPED_STATES).filter(isUpload)) {
      await prepareUpload(this.options, upload);
      await saveToGallery(services, staging.getUploadUri(upload.id));
    }
  }

  /** Removes inactive transfers and their files. Ask the user first about any `isOnlyCopy`. */
  async remove(ids: string[]): Promise<void> {
    const activeIds = new Set(this.select(ids, ACTIVE_STATES).map(({ id }) => id));
    const stopped = this.select(ids, STOPPED_STATES);
    this.list.remove(ids.filter((id) => !activeIds.has(id)));
    await Promise.all([this.options.staging.deleteFiles(stopped), this.save()]);
  }

  private select(ids: string[], states: readonly TransferState[]): Transfer[] {
    return ids
      .flatMap((id) => this.list.get(id) ?? [])
      .filter(({ state }) => states.includes(state));
  }

  private getUnfinished(): Transfer[] {
    return this.list.getByState(...ACTIVE_STATES, ...STOPPED_STATES);
  }

  private applyChanges(transfers: Transfer[]): void {
    const finished = transfers.filter(({ state }) => state === "done" || state === "skipped");
    void this.options.staging.deleteFiles(finished);
    this.list.put(transfers);
    this.scheduler.startWaitingWork();
    if (this.isBusy()) this.scheduleSave();
    else void this.save();
    if (finished.some((item) => isUpload(item) && item.state === "done")) this.options.onUploaded();
  }

  private save(): Promise<void> {
    this.scheduleSave.cancel();
    return this.options.saveTransfers(this.getUnfinished());
  }
}
