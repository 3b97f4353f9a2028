import type { BtrfsVolume, ShareReading, StorageAlert } from "@homebay/dsm/status";
import type { DownloadTask, IsoDateTime, StatusSnapshot } from "@homebay/shared";
import { mapValues, pick, sumBy } from "es-toolkit";
import { type AccountScope, defineAccountRecord, updateRecord } from "./storedRecord.ts";

const TOP_TASK_COUNT = 3;

export interface DownloadSummary {
  runningCount: number;
  speedBps: number;
  topTasks: Pick<DownloadTask, "id" | "title" | "sizeBytes" | "downloadedBytes" | "speedBps">[];
}

interface SnapshotFields extends Omit<StatusSnapshot, "serverId" | "online" | "shares"> {
  model: string | null;
  version: string | null;
  btrfsVolumes: BtrfsVolume[];
  storageAlert: StorageAlert | null;
  shareReadings: ShareReading[];
  downloads: DownloadSummary;
  /** When each field was last read. `takenAt` is the latest of these. */
  readAt: Partial<Record<string, IsoDateTime>>;
}

/** The last known state of a NAS. Its parts arrive separately; an absent one was never read. */
export type OverviewSnapshot = Partial<SnapshotFields>;

export const getSnapshotRecord = defineAccountRecord<OverviewSnapshot>({
  key: "snapshot",
  version: 1,
  defaultValue: {},
});

export function updateSnapshot(scope: AccountScope, changes: OverviewSnapshot): Promise<void> {
  const takenAt = new Date().toISOString();
  return updateRecord(getSnapshotRecord(scope), (snapshot) => ({
    ...snapshot,
    ...changes,
    takenAt,
    readAt: { ...snapshot.readAt, ...mapValues(changes, () => takenAt) },
  }));
}

export function summarizeDownloads(tasks: DownloadTask[]): DownloadSummary {
  const runningTasks = tasks.filter(({ state }) => state === "downloading");
  return {
    runningCount: runningTasks.length,
    speedBps: sumBy(runningTasks, ({ speedBps }) => speedBps),
    topTasks: runningTasks
      .slice(0, TOP_TASK_COUNT)
      .map((task) => pick(task, ["id", "title", "sizeBytes", "downloadedBytes", "speedBps"])),
  };
}
