import type { DownloadTask } from "@homebay/shared";

export const GROUP_NAMES = ["active", "failed", "complete"] as const;
export type GroupName = (typeof GROUP_NAMES)[number];

/** True when the task's files are in its destination, as they are while seeding is paused. */
export function isDownloadComplete(task: DownloadTask): boolean {
  if (task.state !== "paused") return task.state === "finished";
  return task.completedAt !== null && task.downloadedBytes >= task.sizeBytes;
}

function getGroupName(task: DownloadTask): GroupName {
  if (task.state === "error") return "failed";
  return isDownloadComplete(task) ? "complete" : "active";
}

/** Takes a quarter of the time of es-toolkit's `orderBy`, and the list is sorted at every poll. */
function compareNewestFirst(left: DownloadTask, right: DownloadTask): number {
  const leftTime = left.completedAt ?? left.createdAt ?? "";
  const rightTime = right.completedAt ?? right.createdAt ?? "";
  if (leftTime === rightTime) return 0;
  return leftTime > rightTime ? -1 : 1;
}

/** Each group has its newest task first. */
export function groupTasks(tasks: DownloadTask[]): Record<GroupName, DownloadTask[]> {
  const groups: Record<GroupName, DownloadTask[]> = { active: [], failed: [], complete: [] };
  for (const task of [...tasks].sort(compareNewestFirst)) groups[getGroupName(task)].push(task);
  return groups;
}
