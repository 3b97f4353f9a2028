import { sumBy } from "es-toolkit";
import {
  ACTIVE_STATES,
  FINISHED_STATES,
  STOPPED_STATES,
  type Transfer,
  type TransferState,
} from "./transfer.ts";

const DISPLAY_ORDER: TransferState[] = [
  "running",
  "verifying",
  ...STOPPED_STATES,
  "conflict",
  "queued",
  "checking",
  "preparing",
  ...FINISHED_STATES,
];

interface BatchProgress {
  bytesDone: number;
  bytesTotal: number;
}

function getSize(transfer: Transfer): number {
  return transfer.bytesTotal ?? 0;
}

function getActiveSize(transfer: Transfer): number {
  return ACTIVE_STATES.some((state) => state === transfer.state) ? getSize(transfer) : 0;
}

/** Observable transfers, indexed by state so that an update costs the same in a long queue. */
export class TransferList {
  private readonly transfersById = new Map<string, Transfer>();
  private readonly transfersByState = new Map<TransferState, Map<string, Transfer>>();
  private readonly listeners = new Set<() => void>();
  private displayIds: string[] | null = null;
  private activeBytes = 0;
  /** Completed since the queue was last idle. */
  private completedBytes = 0;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  get(id: string): Transfer | undefined {
    return this.transfersById.get(id);
  }

  /** False once `transfer` was changed or removed. */
  isCurrent(transfer: Transfer): boolean {
    return this.get(transfer.id) === transfer;
  }

  getFirst(state: TransferState): Transfer | undefined {
    return this.getIndex(state).values().next().value;
  }

  getByState(...states: TransferState[]): Transfer[] {
    return states.flatMap((state) => [...this.getIndex(state).values()]);
  }

  getIds(...states: TransferState[]): string[] {
    return this.getByState(...states).map(({ id }) => id);
  }

  getCount(...states: TransferState[]): number {
    return sumBy(states, (state) => this.getIndex(state).size);
  }

  /** Returns the same array until a transfer is added, removed or changes its state. */
  getDisplayIds(): string[] {
    this.displayIds ??= this.getIds(...DISPLAY_ORDER);
    return this.displayIds;
  }

  /** Covers everything that was added since the queue was last idle. */
  getBatchProgress(): BatchProgress {
    const running = this.getByState("running");
    const runningBytes = sumBy(running, (item) => Math.min(item.bytesDone, getSize(item)));
    return {
      bytesDone: this.completedBytes + sumBy(this.getByState("verifying"), getSize) + runningBytes,
      bytesTotal: this.completedBytes + this.activeBytes,
    };
  }

  /** Inserts or replaces by ID. */
  put(transfers: Transfer[]): void {
    for (const transfer of transfers) {
      const previous = this.get(transfer.id);
      if (previous) this.activeBytes -= getActiveSize(previous);
      if (previous?.state !== transfer.state) {
        if (previous) this.getIndex(previous.state).delete(transfer.id);
        if (transfer.state === "done") this.completedBytes += getSize(transfer);
        this.displayIds = null;
      }
      this.activeBytes += getActiveSize(transfer);
      this.getIndex(transfer.state).set(transfer.id, transfer);
      this.transfersById.set(transfer.id, transfer);
    }
    this.notifyListeners();
  }

  remove(ids: string[]): void {
    for (const transfer of ids.flatMap((id) => this.get(id) ?? [])) {
      this.activeBytes -= getActiveSize(transfer);
      this.getIndex(transfer.state).delete(transfer.id);
      this.transfersById.delete(transfer.id);
    }
    this.displayIds = null;
    this.notifyListeners();
  }

  private getIndex(state: TransferState): Map<string, Transfer> {
    const index = this.transfersByState.get(state) ?? new Map<string, Transfer>();
    this.transfersByState.set(state, index);
    return index;
  }

  private notifyListeners(): void {
    if (this.getCount(...ACTIVE_STATES) === 0) this.completedBytes = 0;
    this.listeners.forEach((listener) => listener());
  }
}
