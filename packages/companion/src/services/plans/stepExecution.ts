import { ensureDirectory, lookUpEntries, type PathLookup } from "@homebay/dsm/file-station";
import { getBaseName, getParentPath, joinPath, splitFileName } from "@homebay/shared";
import { StepError } from "../../errors.ts";
import { isPlannablePath } from "../../file-index/paths.ts";
import { markDirectoriesCreated } from "../../repositories/plans.ts";
import type { StepRow } from "../../repositories/planSteps.ts";
import type { RequestContext } from "../context.ts";
import { executeOperation } from "./operations.ts";

/** A draft can have a hidden target, and a directory can have become a symlink since. */
async function assertUsablePath(context: RequestContext, path: string): Promise<void> {
  const { mounts, visibility } = context;
  if (await visibility.hasHiddenPath([getParentPath(path)])) {
    throw new StepError("permission_denied");
  }
  if (!isPlannablePath(path) || !(await mounts.isSafePath(path, "file"))) {
    throw new StepError("invalid_path");
  }
}

function isUnchangedFile(lookup: PathLookup, size: number, mtime: number | null): boolean {
  if (lookup.status !== "found" || lookup.entry.isDir) return false;
  return lookup.entry.sizeBytes === size && Date.parse(lookup.entry.mtime) / 1000 === mtime;
}

function assertPreconditions(step: StepRow, source: PathLookup, destination: PathLookup): void {
  if (source.status !== "found") throw new StepError("source_missing");
  if (!isUnchangedFile(source, step.size, step.mtime)) throw new StepError("source_changed");
  if (destination.status === "found") throw new StepError("target_exists");
  if (destination.status === "unreadable") throw new StepError("permission_denied");
}

/**
 * One DSM call changes either the directory or the name. These are the paths that one call can
 * reach, in order of preference: moved, renamed, or renamed to a name that is free everywhere.
 */
function listNextPaths(step: StepRow, destinationPath: string): string[] {
  const { planId, stepIndex, currentPath } = step;
  const currentName = getBaseName(currentPath);
  const { extension } = splitFileName(currentName);
  return [
    joinPath(getParentPath(destinationPath), currentName),
    joinPath(getParentPath(currentPath), getBaseName(destinationPath)),
    joinPath(getParentPath(currentPath), `homebay-${planId.slice(0, 8)}-${stepIndex}${extension}`),
  ];
}

/** Checks the source and the destination, creates its directory, and returns the next path. */
async function prepareOperation(
  context: RequestContext,
  step: StepRow,
  destinationPath: string,
): Promise<string> {
  const { state, client, shares } = context;
  await assertUsablePath(context, step.currentPath);
  await assertUsablePath(context, destinationPath);

  const directoryPath = getParentPath(destinationPath);
  const nextPaths = listNextPaths(step, destinationPath);
  const paths = [step.currentPath, destinationPath, directoryPath, ...nextPaths];
  const retainedPath = destinationPath === step.toPath ? step.retainedPath : null;
  const nasPaths = paths.concat(retainedPath ?? []).map((path) => shares.toNasPath(path));
  const lookups = await lookUpEntries(client, nasPaths);
  const getLookup = (path: string): PathLookup => lookups.get(shares.toNasPath(path));

  assertPreconditions(step, getLookup(step.currentPath), getLookup(destinationPath));
  if (retainedPath && !isUnchangedFile(getLookup(retainedPath), step.size, step.retainedMtime)) {
    throw new StepError("retained_copy_changed");
  }
  const nextPath = nextPaths.find((path) => getLookup(path).status === "missing");
  if (!nextPath) throw new StepError("target_exists");

  // Recorded first, so that a crash cannot leave a created directory unreported.
  await markDirectoriesCreated(state, step.planId, shares.listPathChain(directoryPath));
  if (getLookup(directoryPath).status === "missing") {
    await ensureDirectory(client, shares.toNasPath(directoryPath));
  }
  return nextPath;
}

/** Takes the step's file from wherever it is to `destinationPath`, in up to three operations. */
export async function executeStep(
  context: RequestContext,
  initialStep: StepRow,
  destinationPath: string,
): Promise<void> {
  let step = initialStep;
  while (step.currentPath !== destinationPath) {
    const nextPath = await prepareOperation(context, step, destinationPath);
    step = await executeOperation(context, step, nextPath);
  }
}
