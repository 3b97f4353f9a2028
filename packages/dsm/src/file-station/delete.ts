import type { DsmClient } from "../client.ts";
import { lookUpEntries, type PathLookup } from "./fileInfo.ts";
import { getIncompleteOutcome, type ItemOutcome, processInBatches } from "./itemOutcome.ts";
import { startTask } from "./task.ts";
import { assertRemovablePaths } from "./validation.ts";
import { type TaskOptions, type TaskReport, toErrorReport, waitForWriteTask } from "./writeTask.ts";

const DELETE_API = { api: "SYNO.FileStation.Delete", version: 2 };

function verifyItem(path: string, lookup: PathLookup, report: TaskReport): ItemOutcome {
  if (lookup.status === "missing") return { path, status: "done" };
  if (lookup.status === "unreadable") return { path, status: "unknown", error: lookup.error };
  return getIncompleteOutcome(path, report);
}

async function runVerifiedTask(
  client: DsmClient,
  paths: string[],
  options: TaskOptions,
): Promise<ItemOutcome[]> {
  if (paths.length === 0) return [];
  if (options.signal?.aborted) return paths.map((path) => ({ path, status: "cancelled" }));
  const parameters = { path: paths, recursive: true, accurate_progress: true };
  const report = await startTask(client, DELETE_API, parameters).then(
    (taskId) => waitForWriteTask(client, DELETE_API, taskId, options),
    toErrorReport,
  );
  try {
    const lookups = await lookUpEntries(client, paths);
    return paths.map((path) => verifyItem(path, lookups.get(path), report));
  } catch (error) {
    return paths.map((path) => ({ path, status: "unknown", error }));
  }
}

/** Permanent unless the share's recycle bin is enabled. `recycleEntries` is the safe form. */
export async function deleteEntries(
  client: DsmClient,
  paths: readonly string[],
  options: TaskOptions = {},
): Promise<ItemOutcome[]> {
  await assertRemovablePaths(paths);
  return processInBatches([paths], options, async (batchPaths, batchOptions) => {
    // DSM deletes a missing path without an error, which would pass for a recycled file.
    const lookups = await lookUpEntries(client, batchPaths);
    const existingPaths: string[] = [];
    const failures: ItemOutcome[] = [];
    for (const path of batchPaths) {
      const lookup = lookups.get(path);
      if (lookup.status === "found") existingPaths.push(path);
      else failures.push({ path, status: "failed", error: lookup.error });
    }
    return [...(await runVerifiedTask(client, existingPaths, batchOptions)), ...failures];
  });
}
