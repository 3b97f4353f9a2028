import {
  createFileNameAllocator,
  getBaseName,
  getParentPath,
  joinPath,
  RECYCLE_BIN_NAME,
  ROOT_PATH,
  splitPath,
} from "@homebay/shared";
import { partition } from "es-toolkit";
import type { DsmClient } from "../client.ts";
import { hasDsmErrorCode } from "../errors.ts";
import { isRefusal } from "../refusal.ts";
import { copyOrMoveEntries, findConflicts } from "./copyMove.ts";
import { ensureDirectory } from "./createDirectory.ts";
import { deleteEntries } from "./delete.ts";
import { listDirectory } from "./directoryListing.ts";
import { type ItemOutcome, processInBatches } from "./itemOutcome.ts";
import { groupSiblings } from "./pathChunks.ts";
import { groupByRecycleBinState } from "./recycleBinState.ts";
import { renameEntry } from "./rename.ts";
import type { TaskOptions } from "./writeTask.ts";

export interface RecycleResult {
  outcomes: ItemOutcome[];
  /** Not removed, and not in `outcomes`. Only `deleteEntries`, after a warning, removes them. */
  unrecyclablePaths: string[];
}

/** Returns the directory in the bin that mirrors the parent of `path`. */
function getBinDirectoryPath(path: string): string {
  const [shareName = "", ...names] = splitPath(getParentPath(path));
  return joinPath(ROOT_PATH, shareName, RECYCLE_BIN_NAME, ...names);
}

/** Frees the names of `paths` in the bin, where a new entry could replace an earlier one. */
async function renameBinConflicts(
  client: DsmClient,
  paths: string[],
  binDirectoryPath: string,
): Promise<void> {
  const conflicts = await findConflicts(client, paths, binDirectoryPath);
  if (conflicts.length === 0) return;
  const binEntries = await listDirectory(client, { path: binDirectoryPath });
  const usedNames = [...binEntries.map(({ name }) => name), ...paths.map(getBaseName)];
  const allocateName = createFileNameAllocator(usedNames);
  for (const name of conflicts.map(getBaseName)) {
    await renameEntry(client, joinPath(binDirectoryPath, name), allocateName(name));
  }
}

async function moveSiblingsToBin(
  client: DsmClient,
  paths: string[],
  options: TaskOptions,
): Promise<ItemOutcome[]> {
  const destinationPath = getBinDirectoryPath(paths[0] ?? "");
  if (getBaseName(destinationPath) !== RECYCLE_BIN_NAME) {
    await ensureDirectory(client, destinationPath);
  }
  await renameBinConflicts(client, paths, destinationPath);
  return copyOrMoveEntries(client, { operation: "move", paths, destinationPath }, options);
}

async function deleteSiblingsToBin(
  client: DsmClient,
  paths: string[],
  options: TaskOptions,
): Promise<ItemOutcome[]> {
  await renameBinConflicts(client, paths, getBinDirectoryPath(paths[0] ?? ""));
  return deleteEntries(client, paths, options);
}

/** A transient failure is no reason to offer a permanent deletion. */
function isRefusedByBin(outcome: ItemOutcome): boolean {
  return (
    outcome.status === "failed" &&
    isRefusal(outcome.error) &&
    !hasDsmErrorCode(outcome.error, "not_found", "busy", "io_error")
  );
}

/** Removes only the paths that are certain to reach a recycle bin. */
export async function recycleEntries(
  client: DsmClient,
  paths: readonly string[],
  isAdmin: boolean,
  options: TaskOptions = {},
): Promise<RecycleResult> {
  const groups = await groupByRecycleBinState(client, paths, isAdmin);
  const pathsToMove = new Set(groups.listable);
  const allOutcomes = await processInBatches(
    await groupSiblings([...groups.enabled, ...groups.listable]),
    options,
    (batchPaths, batchOptions) =>
      batchPaths.some((path) => pathsToMove.has(path))
        ? moveSiblingsToBin(client, batchPaths, batchOptions)
        : deleteSiblingsToBin(client, batchPaths, batchOptions),
  );
  const [refusals, outcomes] = partition(
    allOutcomes,
    (outcome) => pathsToMove.has(outcome.path) && isRefusedByBin(outcome),
  );
  const refusedPaths = refusals.map(({ path }) => path);
  return {
    outcomes,
    unrecyclablePaths: [...groups.permanent, ...groups.unconfirmed, ...refusedPaths],
  };
}
