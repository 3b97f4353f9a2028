import { delay, noop } from "es-toolkit";
import { z } from "zod";
import type { DsmClient } from "../client.ts";
import type { DsmParameters } from "../encoding.ts";
import { DsmError } from "../errors.ts";
import { ignoredDataSchema } from "../schemas.ts";

const FIRST_POLL_DELAY_MS = 50;
const MAX_POLL_DELAY_MS = 1_000;

/** An API whose `start` method returns a task that runs on the NAS. */
export interface TaskApi {
  api: string;
  version: number;
}

const startedTaskSchema = z.object({ taskid: z.string() });

/** Takes no signal: aborting the request would lose the ID of a task that keeps running. */
export async function startTask(
  client: DsmClient,
  taskApi: TaskApi,
  parameters: DsmParameters,
): Promise<string> {
  const request = { ...taskApi, method: "start", parameters };
  return (await client.sendWriteRequest(request, startedTaskSchema)).taskid;
}

export function sendTaskCommand(
  client: DsmClient,
  taskApi: TaskApi,
  method: "stop" | "clean",
  taskId: string,
): Promise<void> {
  const request = { ...taskApi, method, parameters: { taskid: taskId } };
  return client.sendWriteRequest(request, ignoredDataSchema);
}

/** Calls `readResult` at growing intervals until it returns something other than null. */
export async function pollTask<Result>(
  readResult: () => Promise<Result | null>,
  signal?: AbortSignal,
): Promise<Result> {
  let delayMs = FIRST_POLL_DELAY_MS;
  while (!signal?.aborted) {
    const result = await readResult();
    if (result !== null) return result;
    await delay(delayMs, { signal }).catch(noop);
    delayMs = Math.min(delayMs * 2, MAX_POLL_DELAY_MS);
  }
  throw new DsmError("cancelled", "Task polling");
}
