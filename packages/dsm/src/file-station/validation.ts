import { findFileNameProblem, isProtectedRoot, isWellFormedPath, ROOT_PATH } from "@homebay/shared";
import { DsmError } from "../errors.ts";
import { mapPathChunks } from "./pathChunks.ts";

/** The root is refused too: only `listShares` can address it. */
export function assertValidPath(path: string): void {
  if (path === ROOT_PATH || !isWellFormedPath(path)) {
    throw new DsmError("illegal_name", `path ${JSON.stringify(path)}`);
  }
}

/** For the source of a move, rename or delete. */
export function assertRemovablePath(path: string): void {
  assertValidPath(path);
  if (isProtectedRoot(path)) throw new DsmError("protected_path", `path ${JSON.stringify(path)}`);
}

export async function assertRemovablePaths(paths: readonly string[]): Promise<void> {
  await mapPathChunks(paths, (chunkPaths) => chunkPaths.forEach(assertRemovablePath));
}

export function assertValidName(name: string): void {
  const problem = findFileNameProblem(name);
  if (problem === null) return;
  const code = problem === "too_long" ? "name_too_long" : "illegal_name";
  throw new DsmError(code, `name ${JSON.stringify(name)}`);
}
