import { getParentPath } from "@homebay/shared";
import { chunk, delay, groupBy } from "es-toolkit";

const PATHS_PER_CHUNK = 2_000;

/** Processes `paths` in order and yields between chunks, so that a long list blocks no UI. */
export async function mapPathChunks<Result>(
  paths: readonly string[],
  processChunk: (chunkPaths: string[]) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const chunkPaths of chunk(paths, PATHS_PER_CHUNK)) {
    if (results.length > 0) await delay(0);
    results.push(await processChunk(chunkPaths));
  }
  return results;
}

/** Returns groups of paths that have one parent. A parent can have several groups. */
export async function groupSiblings(paths: readonly string[]): Promise<string[][]> {
  const groups = await mapPathChunks(paths, (chunkPaths) => groupBy(chunkPaths, getParentPath));
  return groups.flatMap((pathsByParent) => Object.values(pathsByParent));
}
