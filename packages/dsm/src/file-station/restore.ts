import {
  getParentPath,
  isInRecycleBin,
  joinPath,
  RECYCLE_BIN_NAME,
  ROOT_PATH,
  splitPath,
} from "@homebay/shared";
import { groupBy } from "es-toolkit";
import type { DsmClient } from "../client.ts";
import { DsmError } from "../errors.ts";
import { copyOrMoveEntries } from "./copyMove.ts";
import { ensureDirectory } from "./createDirectory.ts";
import { listDirectory } from "./directoryListing.ts";
import { lookUpEntries, type PathLookup } from "./fileInfo.ts";
import { type ItemOutcome, processInBatches } from "./itemOutcome.ts";
import { assertRemovablePath } from "./validation.ts";
import type { TaskOptions } from "./writeTask.ts";

/** Returns the path that an entry of a recycle bin had before its removal. */
function getOriginalPath(binPath: string): string {
  return joinPath(ROOT_PATH, ...splitPath(binPath).filter((name) => name !== RECYCLE_BIN_NAME));
}

function isDirectory(lookup: PathLookup): boolean {
  return lookup.status === "found" && lookup.entry.isDir;
}

/**
 * A bin mirrors the ancestors of each removed entry. Restoring a directory whose original still
 * exists therefore means restoring its content.
 */
async function expandMirroredDirectories(
  client: DsmClient,
  paths: readonly string[],
  signal?: AbortSignal,
): Promise<string[]> {
  const lookups = await lookUpEntries(client, [...paths, ...paths.map(getOriginalPath)], signal);
  const pathGroups: string[][] = [];
  for (const path of paths) {
    if (isDirectory(lookups.get(path)) && isDirectory(lookups.get(getOriginalPath(path)))) {
      const childPaths = (await listDirectory(client, { path }, signal)).map((child) => child.path);
      pathGroups.push(await expandMirroredDirectories(client, childPaths, signal));
    } else {
      pathGroups.push([path]);
    }
  }
  return pathGroups.flat();
}

/** Moves listed entries out of a recycle bin. One whose original path is taken stays there. */
export async function restoreEntries(
  client: DsmClient,
  binPaths: readonly string[],
  options: TaskOptions = {},
): Promise<ItemOutcome[]> {
  binPaths.forEach(assertRemovablePath);
  if (!binPaths.every(isInRecycleBin)) {
    throw new DsmError("invalid_parameter", "binPaths has a path outside a recycle bin");
  }
  const expandedPaths = await expandMirroredDirectories(client, binPaths, options.signal);
  const siblingGroups = Object.values(groupBy(expandedPaths, getParentPath));
  return processInBatches(siblingGroups, options, async (paths, batchOptions) => {
    const destinationPath = getParentPath(getOriginalPath(paths[0] ?? ""));
    await ensureDirectory(client, destinationPath);
    return copyOrMoveEntries(client, { operation: "move", paths, destinationPath }, batchOptions);
  });
}
