import type { BackupResult } from "@homebay/shared";
import { compact, orderBy } from "es-toolkit";
import { z } from "zod";
import type { DsmClient } from "../client.ts";
import { parseNasLocalTime } from "../nasTime.ts";
import { numericSchema } from "../schemas.ts";
import { getSystemInfo } from "./readings.ts";

const BACKUP_API = { api: "SYNO.Backup.Task", version: 1 };
const STATUS_FIELDS = [
  "last_bkp_time",
  "next_bkp_time",
  "last_bkp_result",
  "is_modified",
  "last_bkp_progress",
];

/** Any other value, such as `partial` or `cancel`, is a warning. */
const RESULTS: Partial<Record<string, BackupResult["result"]>> = {
  done: "ok",
  success: "ok",
  backingup: "running",
  resuming: "running",
  version_deleting: "running",
  preparing_version_delete: "running",
  failed: "failed",
  dest_missing: "failed",
  cksum_failed: "failed",
};

const taskListSchema = z.object({
  task_list: z.array(z.object({ task_id: numericSchema, name: z.string() })).default([]),
});
const taskStatusSchema = z.object({
  status: z.string().catch("none"),
  last_bkp_result: z.string().min(1).catch("none"),
  last_bkp_time: z.string().catch(""),
});

type TaskStatus = z.infer<typeof taskStatusSchema>;

function getTaskStatus(
  client: DsmClient,
  taskId: number,
  signal?: AbortSignal,
): Promise<TaskStatus> {
  const parameters = { task_id: taskId, blOnline: false, additional: STATUS_FIELDS };
  return client.sendReadRequest(
    { ...BACKUP_API, method: "status", parameters, signal },
    taskStatusSchema,
  );
}

function getResult({ last_bkp_result, status }: TaskStatus): BackupResult["result"] {
  const result = RESULTS[last_bkp_result] ?? "warning";
  const isInterrupted = result === "running" && status === "none";
  return isInterrupted ? "warning" : result;
}

/** Administrators only. Returns null without Hyper Backup, or when no task has run. */
export async function getLastBackup(
  client: DsmClient,
  signal?: AbortSignal,
): Promise<BackupResult | null> {
  if (!client.hasApi(BACKUP_API.api, BACKUP_API.version)) return null;
  const [{ task_list: tasks }, { utcOffsetMinutes }] = await Promise.all([
    client.sendReadRequest({ ...BACKUP_API, method: "list", signal }, taskListSchema),
    getSystemInfo(client, signal),
  ]);

  const backups = await Promise.all(
    tasks.map(async ({ task_id, name }): Promise<BackupResult | null> => {
      const status = await getTaskStatus(client, task_id, signal);
      if (status.last_bkp_result === "none") return null;
      const at = parseNasLocalTime(status.last_bkp_time, utcOffsetMinutes);
      return { task: name, at, result: getResult(status) };
    }),
  );
  return orderBy(compact(backups), [({ at }) => at ?? ""], ["desc"])[0] ?? null;
}
