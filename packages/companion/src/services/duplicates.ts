import { chunk, groupBy, isEqual, sortBy } from "es-toolkit";
import { ignoreUnreadableFile } from "../errors.ts";
import type { FileHasher, HashName } from "../file-index/fileHasher.ts";
import type { Mounts } from "../file-index/mounts.ts";
import { getFilesByIds, type IndexedFile } from "../repositories/files.ts";
import { findEqualSizeGroups } from "../repositories/fileSearch.ts";
import { listMovedDuplicatePaths } from "../repositories/plans.ts";
import type { DuplicatePair } from "../repositories/results.ts";
import type { AskContext } from "./context.ts";
import { findSidecars } from "./sidecars.ts";

const SIZE_GROUPS_PER_BATCH = 200;
/** Other programs empty `.Trash-1000`, `.stversions` and `$RECYCLE.BIN`. */
const SYSTEM_PATH_PATTERN = /\/[.$]/;

export const RETENTION_RULES = ["oldest", "newest", "shortest_path", "none"] as const;
export type RetentionRule = (typeof RETENTION_RULES)[number];

const MTIME_SORT_FACTORS: Record<RetentionRule, number> = {
  oldest: 1,
  newest: -1,
  shortest_path: 0,
  none: 1,
};

/** Returns the groups of two or more files with an equal hash. */
async function groupByHash(
  hasher: FileHasher,
  files: IndexedFile[],
  hashName: HashName,
  shouldStop: () => boolean,
): Promise<IndexedFile[][]> {
  const hashedFiles = [];
  for (const file of files) {
    if (shouldStop()) return [];
    const hash = await hasher.getHash(file, hashName);
    if (hash) hashedFiles.push({ file, hash });
  }
  return Object.values(groupBy(hashedFiles, ({ hash }) => hash))
    .filter((group) => group.length > 1)
    .map((group) => group.map(({ file }) => file));
}

/**
 * A bind mount or a hard link shows one file under several paths. Treating one of them as a copy
 * could lead the user to delete the only one.
 */
async function removeAliases(mounts: Mounts, files: IndexedFile[]): Promise<IndexedFile[]> {
  const filesByInode = new Map<string, IndexedFile>();
  for (const file of files) {
    const stats = await mounts
      .readFile(file.path, (handle) => handle.stat({ bigint: true }))
      .catch(ignoreUnreadableFile);
    if (stats) filesByInode.set([stats.dev, stats.ino].join(), file);
  }
  return [...filesByInode.values()];
}

async function groupByContent(
  { hasher, mounts }: AskContext,
  equalSizeFiles: IndexedFile[],
  shouldStop: () => boolean,
): Promise<IndexedFile[][]> {
  const groups = [];
  for (const candidates of await groupByHash(hasher, equalSizeFiles, "partialHash", shouldStop)) {
    const files = await removeAliases(mounts, candidates);
    if (files.length < 2) continue;
    groups.push(...(await groupByHash(hasher, files, "fullHash", shouldStop)));
  }
  return groups;
}

/** Returns groups of visible files with identical content. A hidden copy does not count. */
export async function findDuplicateGroups(
  context: AskContext,
  candidateIds: number[],
): Promise<IndexedFile[][]> {
  const { index, visibility, diskWork } = context;
  const sizeGroups = await findEqualSizeGroups(index, candidateIds);
  const duplicateGroups: IndexedFile[][] = [];

  await diskWork.run(context, async (shouldStop) => {
    for (const batch of chunk(sizeGroups, SIZE_GROUPS_PER_BATCH)) {
      if (shouldStop()) return;
      const files = await visibility.filterFiles(await getFilesByIds(index, batch.flat()));
      for (const equalSizeFiles of Object.values(groupBy(files, (file) => file.size))) {
        if (equalSizeFiles.length < 2) continue;
        duplicateGroups.push(...(await groupByContent(context, equalSizeFiles, shouldStop)));
      }
    }
  });
  // A copy, because the comparison may still be running.
  return [...duplicateGroups];
}

/**
 * Retains one file of each group, and pairs it with each other copy. Users delete what a plan
 * gathers. So a copy that an earlier plan gathered is the last choice to retain, and a copy with a
 * sidecar that exists nowhere else, which a plan would take along, is never redundant.
 */
export async function selectDuplicatePairs(
  context: AskContext,
  groups: IndexedFile[][],
  rule: RetentionRule,
): Promise<DuplicatePair[]> {
  const movedPaths = new Set(await listMovedDuplicatePaths(context.state));
  const sidecarsByPath = await findSidecars(context, groups.flat());
  const getSidecars = (path: string): IndexedFile[] => sidecarsByPath.get(path) ?? [];
  const pairs = groups.flatMap((group) => {
    const [retained, ...copies] = sortBy(group, [
      ({ path }) => movedPaths.has(path) || SYSTEM_PATH_PATTERN.test(path),
      ({ path }) => -getSidecars(path).length,
      ({ mtime }) => MTIME_SORT_FACTORS[rule] * mtime,
      ({ path }) => path.length,
      "path",
    ]);
    return retained ? copies.map((copy) => ({ copy, retained })) : [];
  });
  const copyPaths = new Set(pairs.map(({ copy }) => copy.path));
  return pairs.filter(({ copy }) =>
    getSidecars(copy.path).every(({ path }) => copyPaths.has(path)),
  );
}

/** Returns the retained file by the path of each copy, for the pairs that have not changed. */
export async function findRetainedFiles(
  { visibility }: AskContext,
  pairs: DuplicatePair[],
): Promise<Map<string, IndexedFile>> {
  const files = await visibility.filterFiles(pairs.flatMap((pair) => [pair.copy, pair.retained]));
  const filesByPath = new Map(files.map((file) => [file.path, file]));
  const isUnchanged = (file: IndexedFile): boolean => isEqual(file, filesByPath.get(file.path));
  return new Map(
    pairs
      .filter(({ copy, retained }) => isUnchanged(copy) && isUnchanged(retained))
      .map(({ copy, retained }) => [copy.path, retained]),
  );
}
