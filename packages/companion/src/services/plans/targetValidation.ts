import {
  findFileNameProblem,
  getBaseName,
  isWithinDirectory,
  splitFileName,
  splitPath,
} from "@homebay/shared";
import { uniq } from "es-toolkit";
import { ToolError } from "../../errors.ts";
import { isReservedName } from "../../file-index/paths.ts";
import type { RequestContext } from "../context.ts";
import type { ShareMap } from "../shareMap.ts";

interface Target {
  sourcePath: string;
  directoryPath: string;
}

export function assertLegalRename(oldName: string, newName: string): void {
  const refuseName = (reason: string): never => {
    throw new ToolError(`The new name ${JSON.stringify(newName)} is refused: ${reason}`);
  };
  const problem = findFileNameProblem(newName);
  if (problem) refuseName(problem);
  if (isReservedName(newName)) refuseName("reserved");
  if (splitFileName(newName).extension !== splitFileName(oldName).extension) {
    refuseName("it must have a stem and keep the extension");
  }
}

/** An administrator sees all homes, and may reorganize within one but not move files into it. */
function targetsOtherAccountHome(shares: ShareMap, { sourcePath, directoryPath }: Target): boolean {
  const [shareName, owner] = splitPath(shares.toNasPath(directoryPath));
  if (shareName !== "homes") return false;
  return !owner || !isWithinDirectory(shares.toNasPath(sourcePath), `/homes/${owner}`);
}

/** Returns each of `directoryPaths` and their ancestors that does not exist for the caller. */
export async function findMissingDirectories(
  { shares, visibility }: RequestContext,
  directoryPaths: string[],
): Promise<string[]> {
  const paths = uniq(uniq(directoryPaths).flatMap((path) => shares.listPathChain(path)));
  const visiblePaths = await visibility.findVisiblePaths(paths);
  return paths.filter((path) => !visiblePaths.has(path));
}

/**
 * Every cause gets the same message, which tells the model nothing about what is there. A hidden
 * directory passes like a missing one, and a run refuses its steps.
 */
export async function assertUsableTargets(
  context: RequestContext,
  targets: Target[],
): Promise<void> {
  const { mounts, shares, visibility } = context;
  const refuseDirectory = (path: string): never => {
    throw new ToolError(`${shares.toNasPath(path)} cannot be used as a target directory`);
  };

  const foreignTarget = targets.find((target) => targetsOtherAccountHome(shares, target));
  if (foreignTarget) refuseDirectory(foreignTarget.directoryPath);

  const directoryPaths = uniq(targets.map((target) => target.directoryPath));
  const accessiblePaths = await visibility.findAccessiblePaths(
    directoryPaths.flatMap((path) => shares.listPathChain(path)),
  );
  for (const path of directoryPaths) {
    const hiddenPath = shares.listPathChain(path).find((prefix) => !accessiblePaths.has(prefix));
    const isSafe = hiddenPath
      ? await mounts.isSafePath(hiddenPath, "either")
      : await mounts.isSafePath(path, "directory");
    if (!isSafe) refuseDirectory(path);
  }
  for (const path of await findMissingDirectories(context, directoryPaths)) {
    if (findFileNameProblem(getBaseName(path))) refuseDirectory(path);
  }
}
