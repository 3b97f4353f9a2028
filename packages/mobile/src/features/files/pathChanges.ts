import {
  type FileEntry,
  getBaseName,
  getFileType,
  getParentPath,
  ROOT_PATH,
} from "@homebay/shared";
import { compact, memoize } from "es-toolkit";
import { mapInTimeSlices } from "../../lib/timeSlices.ts";

/** The new path of each moved or renamed entry, and null for each removed one. */
export type PathChanges = ReadonlyMap<string, string | null>;

function findSelfOrAncestor(path: string, paths: Pick<Set<string>, "has">): string | null {
  if (path === ROOT_PATH) return null;
  return paths.has(path) ? path : findSelfOrAncestor(getParentPath(path), paths);
}

/** Search results can hold a directory and its content, which an operation must not handle twice. */
export async function getTopLevelPaths(entries: readonly FileEntry[]): Promise<string[]> {
  const directoryPaths = new Set(entries.filter(({ isDir }) => isDir).map(({ path }) => path));
  const isCovered = memoize((path: string) => findSelfOrAncestor(path, directoryPaths) !== null);
  return compact(
    await mapInTimeSlices(entries, ({ path }) => (isCovered(getParentPath(path)) ? null : path)),
  );
}

/** A change of a directory also applies to the entries below it. */
export function applyPathChanges(entries: readonly FileEntry[], changes: PathChanges): FileEntry[] {
  return entries.flatMap((entry) => {
    const changedPath = findSelfOrAncestor(entry.path, changes);
    if (changedPath === null) return entry;
    const newPrefix = changes.get(changedPath);
    if (!newPrefix) return [];
    const path = newPrefix + entry.path.slice(changedPath.length);
    const name = getBaseName(path);
    return { ...entry, path, name, type: entry.isDir ? entry.type : getFileType(name) };
  });
}
