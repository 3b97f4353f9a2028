import { ROOT_PATH, splitPath } from "@homebay/shared";
import { trim } from "es-toolkit";
import { ToolError } from "../../errors.ts";
import { isReservedName } from "../../file-index/paths.ts";
import type { AskContext } from "../../services/context.ts";
import { createSpellingResolver } from "../../services/directorySpelling.ts";

/** Returns the File Station path to show to the model, for a path that is visible to the caller. */
export function disclosePath({ shares, report }: AskContext, path: string): string {
  report.disclosedPaths.add(path);
  return shares.toNasPath(path);
}

/** Returns the real path, or null for the root. A hidden directory answers like a missing one. */
export async function resolveDirectory(context: AskContext, text: string): Promise<string | null> {
  const { shares, visibility, indexer } = context;
  const nasPath = `/${trim(text, "/")}`;
  if (nasPath === ROOT_PATH) return null;
  const requestedPath = shares.toRealPath(nasPath);
  const path = requestedPath && (await createSpellingResolver(context)(requestedPath));
  if (
    !path ||
    splitPath(path).some(isReservedName) ||
    !(await visibility.isVisibleDirectory(path))
  ) {
    throw new ToolError(`No directory at ${nasPath}`);
  }
  if ((await indexer.getStatus()).getPathState(path) === "unmounted") {
    throw new ToolError(`${nasPath} cannot be searched: its share is not mounted in the container`);
  }
  return path;
}

/** The real paths of the shares that are both visible and mounted. */
export async function listSearchableShares(context: AskContext): Promise<string[]> {
  const { shares, visibility, indexer } = context;
  const { getPathState } = await indexer.getStatus();
  const paths = shares.listRootPaths().filter((path) => getPathState(path) !== "unmounted");
  return [...(await visibility.findVisiblePaths(paths))];
}
