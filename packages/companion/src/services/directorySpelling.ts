import { getBaseName, joinPath } from "@homebay/shared";
import { groupBy, memoize } from "es-toolkit";
import { listSubdirectoryPaths } from "../repositories/directories.ts";
import type { RequestContext } from "./context.ts";

function toComparisonKey(path: string): string {
  return path.normalize("NFKC").toLowerCase().replace(/\s/g, "");
}

/**
 * People and models change the case, spaces, full-width forms and Unicode composition of a name.
 * The returned function spells each name in a path like the visible directory that it stands for.
 */
export function createSpellingResolver({
  index,
  shares,
  visibility,
}: RequestContext): (directoryPath: string) => Promise<string> {
  const loadSubdirectories = memoize(async (parentPath: string) =>
    groupBy(await listSubdirectoryPaths(index, parentPath), toComparisonKey),
  );

  async function resolveName(parentPath: string, name: string): Promise<string> {
    const path = joinPath(parentPath, name);
    const matches = (await loadSubdirectories(parentPath))[toComparisonKey(path)] ?? [];
    if (matches.every((match) => match === path)) return path;
    const visibleMatches = [...(await visibility.findVisiblePaths(matches))];
    return visibleMatches.includes(path) ? path : (visibleMatches[0] ?? path);
  }

  return memoize(async (directoryPath: string) => {
    const [sharePath = directoryPath, ...descendants] = shares.listPathChain(directoryPath);
    let path = sharePath;
    for (const name of descendants.map(getBaseName)) path = await resolveName(path, name);
    return path;
  });
}
