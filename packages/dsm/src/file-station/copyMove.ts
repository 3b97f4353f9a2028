import { type FileEntry, getBaseName, joinPath } from "@homebay/shared";
import { isEqual } from "es-toolkit";
import type { DsmClient } from "../client.ts";
import { DsmError } from "../errors.ts";
import {
  assertValidCopyMove,
  type CopyMoveRequest,
  startCopyMove,
  waitForCopyMove,
} from "./copyMoveTask.ts";
import { getDirectorySize } from "./directorySize.ts";
import { lookUpEntries, type PathLookups } from "./fileInfo.ts";
import { getIncompleteOutcome, type ItemOutcome, processInBatches } from "./itemOutcome.ts";
import { mapPathChunks } from "./pathChunks.ts";
import { type TaskOptions, type TaskReport, toErrorReport } from "./writeTask.ts";

function getTargetPath(path: string, destinationPath: string): string {
  return joinPath(destinationPath, getBaseName(path));
}

function lookUpSourcesAndTargets(
  client: DsmClient,
  { paths, destinationPath }: CopyMoveRequest,
): Promise<PathLookups> {
  const targetPaths = paths.map((path) => getTargetPath(path, destinationPath));
  return lookUpEntries(client, [...paths, ...targetPaths]);
}

function selectConflicts(
  paths: readonly string[],
  destinationPath: string,
  lookups: PathLookups,
  claimedPaths = new Set<string>(),
): string[] {
  return paths.filter((path) => {
    const targetPath = getTargetPath(path, destinationPath);
    const isTaken = claimedPaths.has(targetPath) || lookups.get(targetPath).status === "found";
    claimedPaths.add(targetPath);
    return isTaken;
  });
}

/** Returns the paths whose name is taken in the destination, or by an earlier one of `paths`. */
export async function findConflicts(
  client: DsmClient,
  paths: readonly string[],
  destinationPath: string,
  signal?: AbortSignal,
): Promise<string[]> {
  const claimedPaths = new Set<string>();
  const conflicts = await mapPathChunks(paths, async (chunkPaths) => {
    const targetPaths = chunkPaths.map((path) => getTargetPath(path, destinationPath));
    const lookups = await lookUpEntries(client, targetPaths, signal);
    return selectConflicts(chunkPaths, destinationPath, lookups, claimedPaths);
  });
  return conflicts.flat();
}

/** Returns the error of each path that cannot start, so that it does not abort the others. */
async function findPreconditionErrors(
  client: DsmClient,
  request: CopyMoveRequest,
): Promise<Map<string, DsmError>> {
  const { paths, destinationPath } = request;
  const lookups = await lookUpSourcesAndTargets(client, request);
  const conflicts = new Set(selectConflicts(paths, destinationPath, lookups));
  const errorByPath = new Map<string, DsmError>();
  for (const path of paths) {
    const source = lookups.get(path);
    const target = lookups.get(getTargetPath(path, destinationPath));
    if (source.status !== "found") errorByPath.set(path, source.error);
    else if (target.status === "unreadable") errorByPath.set(path, target.error);
    else if (conflicts.has(path)) errorByPath.set(path, new DsmError("already_exists", "Target"));
  }
  return errorByPath;
}

async function isCompleteCopy(
  client: DsmClient,
  source: FileEntry,
  target: FileEntry,
  report: TaskReport,
): Promise<boolean> {
  if (report.status === "unknown") return false;
  if (!source.isDir) return source.sizeBytes === target.sizeBytes;
  if (report.status === "finished") return true;
  // Comparing directories walks them, which a user who cancelled must not wait for.
  if (report.status === "cancelled") return false;
  const sourceSize = await getDirectorySize(client, source.path);
  return isEqual(sourceSize, await getDirectorySize(client, target.path));
}

async function verifyItem(
  client: DsmClient,
  { operation, destinationPath }: CopyMoveRequest,
  path: string,
  lookups: PathLookups,
  report: TaskReport,
): Promise<ItemOutcome> {
  const source = lookups.get(path);
  const target = lookups.get(getTargetPath(path, destinationPath));
  if (source.status === "unreadable") return { path, status: "unknown", error: source.error };
  if (target.status === "unreadable") return { path, status: "unknown", error: target.error };
  if (target.status !== "found") return getIncompleteOutcome(path, report);
  const isDone =
    source.status === "found"
      ? operation === "copy" && (await isCompleteCopy(client, source.entry, target.entry, report))
      : operation === "move";
  if (isDone) return { path, status: "done" };
  return { ...getIncompleteOutcome(path, report), hasPartialTarget: true };
}

async function runVerifiedTask(
  client: DsmClient,
  request: CopyMoveRequest,
  options: TaskOptions,
): Promise<ItemOutcome[]> {
  const { paths } = request;
  if (paths.length === 0) return [];
  if (options.signal?.aborted) return paths.map((path) => ({ path, status: "cancelled" }));
  const report = await startCopyMove(client, request).then(
    (taskId) => waitForCopyMove(client, taskId, options),
    toErrorReport,
  );
  const outcomes: ItemOutcome[] = [];
  try {
    const lookups = await lookUpSourcesAndTargets(client, request);
    for (const path of paths) {
      outcomes.push(await verifyItem(client, request, path, lookups, report));
    }
    return outcomes;
  } catch (error) {
    const unverifiedPaths = paths.slice(outcomes.length);
    return outcomes.concat(unverifiedPaths.map((path) => ({ path, status: "unknown", error })));
  }
}

/** Never overwrites or merges: a conflicting path fails with `already_exists`. */
export async function copyOrMoveEntries(
  client: DsmClient,
  request: CopyMoveRequest,
  options: TaskOptions = {},
): Promise<ItemOutcome[]> {
  await mapPathChunks(request.paths, (paths) => assertValidCopyMove({ ...request, paths }));
  return processInBatches([request.paths], options, async (batchPaths, batchOptions) => {
    const errorByPath = await findPreconditionErrors(client, { ...request, paths: batchPaths });
    const paths = batchPaths.filter((path) => !errorByPath.has(path));
    const outcomes = await runVerifiedTask(client, { ...request, paths }, batchOptions);
    return outcomes.concat(
      [...errorByPath].map(([path, error]) => ({ path, status: "failed", error })),
    );
  });
}
