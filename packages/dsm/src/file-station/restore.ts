import {
  getParentPath,
  isInRecycleBin,
  joinPath,
  RECYCLE_BIN_NAME,
  ROOT_PATH,
  splitPath,
} from "@homebay/shared";
import type { DsmClient } from "../client.ts";
import { DsmError } from "../errors.ts";
import { copyOrMoveEntries } from "./copyMove.ts";
import { ensureDirectory } from "./createDirectory.ts";
import { listDirectory } from "./directoryListing.ts";
import { lookUpEntries, type PathLookup } from "./fileInfo.ts";
import { type ItemOutcome, processInBatches } from "./itemOutcome.ts";
import { groupSiblings, mapPathChunks } from "./pathChunks.ts";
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
  const pathGroups: string[][] = [];
  await mapPathChunks(paths, async (chunkPaths) => {
    const originalPaths = chunkPaths.map(getOriginalPath);
    const lookups = await lookUpEntries(client, [...chunkPaths, ...originalPaths], signal);
    for (const path of chunkPaths) {
      if (isDirectory(lookups.get(path)) && isDirectory(lookups.get(getOriginalPath(path)))) {
        const children = await listDirectory(client, { path }, signal);
        const childPaths = children.map((child) => child.path);
        pathGroups.push(await expandMirroredDirectories(client, childPaths, signal));
      } else {
        pathGroups.push([path]);
      }
    }
  });
  return pathGroups.flat();
}

function assertRestorablePath(path: string): void {
  assertRemovablePath(path);
  if (!isInRecycleBin(path)) {
    throw new DsmError("invalid_parameter", `path ${JSON.stringify(path)} is not in a recycle bin`);
  }
}

/** Moves listed entries out of a recycle bin. One whose original path is taken stays there. */
export async function restoreEntries(
  client: DsmClient,
  binPaths: readonly string[],
  options: TaskOptions = {},
): Promise<ItemOutcome[]> {
  await mapPathChunks(binPaths, (paths) => paths.forEach(assertRestorablePath));
  const expandedPaths = await expandMirroredDirectories(client, binPaths, options.signal);
  const siblingGroups = await groupSiblings(expandedPaths);
  return processInBatches(siblingGroups, options, async (paths, batchOptions) => {
    const destinationPath = getParentPath(getOriginalPath(paths[0] ?? ""));
    await ensureDirectory(client, destinationPath);
    return copyOrMoveEntries(client, { operation: "move", paths, destinationPath }, batchOptions);
  });
}
