import { z } from "zod";
import type { DsmClient } from "../client.ts";
import { formatCallName } from "../envelope.ts";
import { getErrorCode } from "../errorNumbers.ts";
import { DsmError } from "../errors.ts";
import { numericSchema } from "../schemas.ts";
import { TASK_API } from "./taskList.ts";

/** `delete` keeps the files of a complete task and discards the data of an incomplete one. */
export type TaskAction = "pause" | "resume" | "delete";

const taskResultsSchema = z.array(z.object({ id: z.string(), error: numericSchema })).default([]);

/** DSM applies the action to each task independently. This throws the first task's failure. */
export async function applyTaskAction(
  client: DsmClient,
  action: TaskAction,
  taskIds: string[],
): Promise<void> {
  const parameters = { id: taskIds, force_complete: action === "delete" ? false : undefined };
  const request = { ...TASK_API, method: action, parameters };
  const results = await client.sendWriteRequest(request, taskResultsSchema);
  const failure = results.find(({ error }) => error !== 0);
  if (!failure) return;
  const context = `${formatCallName(request)} of task ${failure.id}`;
  throw new DsmError(getErrorCode(request.api, failure.error), context, failure.error);
}
