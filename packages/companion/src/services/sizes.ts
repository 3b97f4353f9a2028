import { getBaseName } from "@homebay/shared";
import { orderBy } from "es-toolkit";
import { getUtcOffsetSeconds } from "../media/captureTime.ts";
import { type DirectorySize, listDirectorySizes } from "../repositories/directories.ts";
import { sumFileSizes } from "../repositories/files.ts";
import type { SizeResultContent } from "../repositories/results.ts";
import type { AskContext } from "./context.ts";
import type { ShareMap } from "./shareMap.ts";

type SizeGroups = SizeResultContent["groups"];

function sumBytesBy<Key>(
  directories: DirectorySize[],
  getKey: (path: string) => Key,
): [Key, number][] {
  const bytesByKey = new Map<Key, number>();
  for (const { path, totalBytes } of directories) {
    const key = getKey(path);
    bytesByKey.set(key, (bytesByKey.get(key) ?? 0) + totalBytes);
  }
  return [...bytesByKey];
}

/** The files that lie directly in `parentPath` form a group without a name. */
export function sumByChildDirectory(directories: DirectorySize[], parentPath: string): SizeGroups {
  const getChildPath = (path: string): string => {
    const end = path.indexOf("/", parentPath.length + 1);
    return end === -1 ? path : path.slice(0, end);
  };
  return sumBytesBy(directories, getChildPath).map(([path, bytes]) => ({
    name: path === parentPath ? "" : getBaseName(path),
    path,
    bytes,
  }));
}

function sumByShare(directories: DirectorySize[], shares: ShareMap): SizeGroups {
  return sumBytesBy(directories, (path) => shares.findShare(path)).flatMap(([share, bytes]) =>
    share ? { name: share.name, path: share.realPath, bytes } : [],
  );
}

/** Sums the directories that the caller can see. A null `directoryPath` stands for all shares. */
export async function summarizeSizes(
  { index, shares, visibility, timeZone }: AskContext,
  directoryPath: string | null,
  groupBy: SizeResultContent["groupBy"],
): Promise<SizeGroups> {
  const rootPaths = directoryPath ? [directoryPath] : shares.listRootPaths();
  const allDirectories = await listDirectorySizes(index, rootPaths);
  const visiblePaths = await visibility.findVisiblePaths(allDirectories.map(({ path }) => path));
  const directories = allDirectories.filter(({ path }) => visiblePaths.has(path));

  let groups: SizeGroups;
  if (groupBy !== "directory") {
    const ids = directories.map(({ id }) => id);
    const sums = await sumFileSizes(index, ids, groupBy, getUtcOffsetSeconds(timeZone));
    groups = sums.map(({ groupName, bytes }) => ({ name: groupName, path: null, bytes }));
  } else if (directoryPath) {
    groups = sumByChildDirectory(directories, directoryPath);
  } else {
    groups = sumByShare(directories, shares);
  }
  return orderBy(groups, ["bytes"], ["desc"]);
}
