import { clamp } from "es-toolkit";
import { z } from "zod";
import type { DsmClient } from "../client.ts";
import { DsmError, hasDsmErrorCode } from "../errors.ts";
import { hasErrorNumber, isRefusal } from "../refusal.ts";
import { createFileError } from "./fileErrors.ts";
import { pollTask, sendTaskCommand, type TaskApi } from "./task.ts";

export interface TaskOptions {
  /** Stops the task on the NAS. Completed work is not rolled back. */
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** What DSM said about a CopyMove or Delete task. Only `getinfo` shows what happened. */
export type TaskReport =
  /** `vanished`: the task has ended and DSM no longer knows its result. */
  | { status: "finished" | "vanished" | "cancelled" }
  | { status: "failed"; error: DsmError; pathErrors: { path: string; error: DsmError }[] }
  /** The task may still be running. */
  | { status: "unknown"; error: unknown };

const statusSchema = z.object({
  finished: z.boolean(),
  progress: z.number().optional().catch(undefined),
  status: z.string().optional().catch(undefined),
  errors: z.array(z.object({ code: z.number(), path: z.string().catch("") })).catch([]),
});

function createReport(api: string, { status, errors }: z.infer<typeof statusSchema>): TaskReport {
  if (status !== "FAIL" && errors.length === 0) return { status: "finished" };
  const pathErrors = errors.map(({ path, code }) => ({ path, error: createFileError(api, code) }));
  const error = pathErrors[0]?.error ?? new DsmError("unknown", `${api} status`);
  return { status: "failed", error, pathErrors };
}

async function stopTask(client: DsmClient, taskApi: TaskApi, taskId: string): Promise<TaskReport> {
  try {
    await sendTaskCommand(client, taskApi, "stop", taskId);
  } catch (error) {
    // DSM refuses to stop a task that has already ended.
    if (!isRefusal(error)) return { status: "unknown", error };
  }
  return { status: "cancelled" };
}

/** Reads the status once. Returns null while the task runs; rejects when DSM cannot be asked. */
export async function readWriteTaskReport(
  client: DsmClient,
  taskApi: TaskApi,
  taskId: string,
  { signal, onProgress }: TaskOptions,
): Promise<TaskReport | null> {
  const request = { ...taskApi, method: "status", parameters: { taskid: taskId }, signal };
  try {
    const status = await client.sendReadRequest(request, statusSchema);
    if (status.progress !== undefined) onProgress?.(clamp(status.progress, 0, 1));
    return status.finished ? createReport(taskApi.api, status) : null;
  } catch (error) {
    if (!isRefusal(error)) throw error;
    return error.code === "task_missing" ? { status: "vanished" } : toErrorReport(error);
  }
}

/** Polls a CopyMove or Delete task until it ends. It never rejects. */
export async function waitForWriteTask(
  client: DsmClient,
  taskApi: TaskApi,
  taskId: string,
  options: TaskOptions,
): Promise<TaskReport> {
  try {
    return await pollTask(
      () => readWriteTaskReport(client, taskApi, taskId, options),
      options.signal,
    );
  } catch (error) {
    if (hasDsmErrorCode(error, "cancelled")) return stopTask(client, taskApi, taskId);
    return { status: "unknown", error };
  }
}

/** A request without an answer may have been executed. */
export function toErrorReport(error: unknown): TaskReport {
  if (hasErrorNumber(error)) return { status: "failed", error, pathErrors: [] };
  return { status: "unknown", error };
}
