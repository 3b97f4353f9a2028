import { writeFileSync } from "node:fs";
import { ADMIN_ACCOUNT, findAccount, type SimulatorAccount } from "../accounts.ts";
import { GIBIBYTE, MEBIBYTE } from "../units.ts";
import type { Volume } from "../volume/volume.ts";

export interface DownloadTaskOptions {
  title: string;
  uri?: string;
  /** DSM's task type, such as `bt` or `https`. */
  type?: string;
  /** DSM's status word. Only a `downloading` task progresses. */
  status?: string;
  /** DSM's `error_detail`, such as `broken_link`. */
  errorDetail?: string;
  username?: string;
  /** A NAS path without the leading slash. */
  destination?: string;
  /** 0 means unknown; such a task never finishes. */
  sizeBytes?: number;
  downloadedBytes?: number;
  uploadedBytes?: number;
  bytesPerSecond?: number;
}

export interface DownloadTask extends Required<DownloadTaskOptions> {
  id: string;
  createdAtMs: number;
  /** 0 until the task completes. */
  completedAtMs: number;
}

export const DEFAULT_DESTINATION = "downloads";

const TASK_DEFAULTS = {
  uri: "",
  type: "bt",
  status: "downloading",
  errorDetail: "",
  username: ADMIN_ACCOUNT.name,
  destination: DEFAULT_DESTINATION,
  sizeBytes: 2 * GIBIBYTE,
  downloadedBytes: 0,
  uploadedBytes: 0,
  bytesPerSecond: 4 * MEBIBYTE,
};

export function isComplete({ status }: { status: string }): boolean {
  return status === "finished" || status === "seeding";
}

/** Download tasks. Nothing is fetched: progress is computed from the clock on each read. */
export class TaskQueue {
  private readonly tasks = new Set<DownloadTask>();
  private readonly volume: Volume;
  private readonly accounts: SimulatorAccount[];
  private lastTaskNumber = 0;
  private updatedAtMs = Date.now();

  constructor(volume: Volume, accounts: SimulatorAccount[]) {
    this.volume = volume;
    this.accounts = accounts;
  }

  addTask(options: DownloadTaskOptions): DownloadTask {
    this.updateProgress();
    this.lastTaskNumber += 1;
    const task: DownloadTask = {
      ...TASK_DEFAULTS,
      ...options,
      id: `dbid_${this.lastTaskNumber}`,
      createdAtMs: Date.now(),
      completedAtMs: 0,
    };
    if (isComplete(task)) {
      task.downloadedBytes = task.sizeBytes;
      task.completedAtMs = task.createdAtMs;
    }
    this.tasks.add(task);
    return task;
  }

  removeTask(task: DownloadTask): void {
    this.tasks.delete(task);
  }

  /** An administrator sees every task; other accounts see their own. */
  listTasks(account: SimulatorAccount): DownloadTask[] {
    this.updateProgress();
    return Array.from(this.tasks).filter(
      (task) => account.isAdmin || task.username === account.name,
    );
  }

  private updateProgress(): void {
    const elapsedSec = Math.max(0, Date.now() - this.updatedAtMs) / 1000;
    this.updatedAtMs = Date.now();
    for (const task of this.tasks) {
      if (task.status !== "downloading") continue;
      task.downloadedBytes += task.bytesPerSecond * elapsedSec;
      if (task.sizeBytes > 0 && task.downloadedBytes >= task.sizeBytes) this.completeTask(task);
    }
  }

  private completeTask(task: DownloadTask): void {
    task.downloadedBytes = task.sizeBytes;
    try {
      this.writeResultFile(task);
      task.status = "finished";
      task.completedAtMs = Date.now();
    } catch {
      task.status = "error";
      task.errorDetail = "destination_not_exist";
    }
  }

  /** The file holds only the link, so a large task does not fill the local disk. */
  private writeResultFile({ username, destination, title, uri }: DownloadTask): void {
    const account = findAccount(this.accounts, username) ?? ADMIN_ACCOUNT;
    const file = this.volume.resolvePath(`/${destination}`, account).getValidatedChild(title);
    if (!file.exists()) writeFileSync(file.localPath, uri);
  }
}
