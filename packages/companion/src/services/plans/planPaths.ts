import { getParentPath } from "@homebay/shared";
import { MAX_LISTED_DIRECTORY_COUNT, type PlanStep } from "@homebay/shared/companion";
import type { StepRow } from "../../repositories/planSteps.ts";
import type { RequestContext } from "../context.ts";
import type { ShareMap } from "../shareMap.ts";

/** Returns those of `paths` that the caller may be shown. */
type PathFilter = (paths: string[]) => Promise<Set<string>>;

/**
 * The directories that a plan has yet to create were named by the caller, so only their existing
 * ancestors are checked. Withholding one would reveal that a hidden directory has its name.
 */
export function createPlanPathFilter(
  { shares, visibility }: RequestContext,
  directoriesToCreate: string[],
): PathFilter {
  const newPaths = new Set(directoriesToCreate);
  const getCheckedPath = (path: string): string => {
    const firstNewPath = shares.listPathChain(path).find((prefix) => newPaths.has(prefix));
    return firstNewPath ? getParentPath(firstNewPath) : path;
  };
  return async (paths) => {
    const accessiblePaths = await visibility.findAccessiblePaths(paths.map(getCheckedPath));
    return new Set(paths.filter((path) => accessiblePaths.has(getCheckedPath(path))));
  };
}

export async function toPlanSteps(
  shares: ShareMap,
  rows: StepRow[],
  filterPaths: PathFilter,
): Promise<PlanStep[]> {
  const getPaths = (row: StepRow): string[] => [row.fromPath, row.toPath, row.currentPath];
  const accessiblePaths = await filterPaths(rows.flatMap(getPaths));
  return rows.map((row) => {
    const { stepIndex: index, op, state, error, fromPath, toPath, currentPath } = row;
    if (!getPaths(row).every((path) => accessiblePaths.has(path))) {
      return { index, op, state, error, fromPath: null, toPath: null };
    }
    const isHalfway = currentPath !== fromPath && currentPath !== toPath;
    return {
      index,
      op,
      state,
      error,
      fromPath: shares.toNasPath(fromPath),
      toPath: shares.toNasPath(toPath),
      ...(isHalfway && error && { intermediatePath: shares.toNasPath(currentPath) }),
    };
  });
}

/** Lists the first directories that pass `filterPaths`, and counts the rest unchecked. */
export async function summarizeDirectories(
  shares: ShareMap,
  paths: string[],
  filterPaths: PathFilter,
): Promise<{ nasPaths: string[]; count: number }> {
  const firstPaths = paths.slice(0, MAX_LISTED_DIRECTORY_COUNT);
  const nasPaths = Array.from(await filterPaths(firstPaths), (path) => shares.toNasPath(path));
  return { nasPaths, count: nasPaths.length + paths.length - firstPaths.length };
}
