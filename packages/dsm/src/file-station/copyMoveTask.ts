import { isWithinDirectory } from "@homebay/shared";
import type { DsmClient } from "../client.ts";
import { DsmError } from "../errors.ts";
import { startTask } from "./task.ts";
import { assertRemovablePath, assertValidPath } from "./validation.ts";
import {
  readWriteTaskReport,
  type TaskOptions,
  type TaskReport,
  waitForWriteTask,
} from "./writeTask.ts";

const COPY_MOVE_API = { api: "SYNO.FileStation.CopyMove", version: 3 };

export interface CopyMoveRequest {
  operation: "copy" | "move";
  paths: readonly string[];
  /** An existing directory. Each entry keeps its name. */
  destinationPath: string;
}

export function assertValidCopyMove({ operation, paths, destinationPath }: CopyMoveRequest): void {
  assertValidPath(destinationPath);
  paths.forEach(operation === "move" ? assertRemovablePath : assertValidPath);
  if (paths.some((path) => isWithinDirectory(destinationPath, path))) {
    throw new DsmError("invalid_parameter", "destinationPath is inside one of paths");
  }
}

/**
 * Returns the task ID. `overwrite` is never sent: `true` destroys files without recycling them,
 * and `false` skips them silently.
 */
export async function startCopyMove(client: DsmClient, request: CopyMoveRequest): Promise<string> {
  assertValidCopyMove(request);
  return startTask(client, COPY_MOVE_API, {
    path: request.paths,
    dest_folder_path: request.destinationPath,
    remove_src: request.operation === "move",
    accurate_progress: true,
  });
}

/** Returns null while the task runs. Aborting `signal` leaves the task running. */
export function readCopyMoveReport(
  client: DsmClient,
  taskId: string,
  signal?: AbortSignal,
): Promise<TaskReport | null> {
  return readWriteTaskReport(client, COPY_MOVE_API, taskId, { signal });
}

export function waitForCopyMove(
  client: DsmClient,
  taskId: string,
  options: TaskOptions = {},
): Promise<TaskReport> {
  return waitForWriteTask(client, COPY_MOVE_API, taskId, options);
}
