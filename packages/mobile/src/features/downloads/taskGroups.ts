import type { DownloadTask } from "@homebay/shared";
import { orderBy } from "es-toolkit";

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

/** Each group has its newest task first. */
export function groupTasks(tasks: DownloadTask[]): Record<GroupName, DownloadTask[]> {
  const groups: Record<GroupName, DownloadTask[]> = { active: [], failed: [], complete: [] };
  const sortedTasks = orderBy(
    tasks,
    [(task) => task.completedAt ?? task.createdAt ?? ""],
    ["desc"],
  );
  for (const task of sortedTasks) groups[getGroupName(task)].push(task);
  return groups;
}
