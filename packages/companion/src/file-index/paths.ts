import { isWellFormedPath, splitPath } from "@homebay/shared";

/**
 * Unless a name says otherwise, a path in this package is a real path, such as
 * `/volume1/homes/mei/a.jpg`. It is the same for every account, unlike a File Station path
 * (`nasPath`), which is `/home/a.jpg` for one account and `/homes/mei/a.jpg` for another.
 */

/** DSM's own directories, and the resource forks that macOS leaves beside files. */
const RESERVED_NAME_PATTERN = /^(@eaDir|@tmp|#recycle|#snapshot|\._.*)$/i;

export function isReservedName(name: string): boolean {
  return RESERVED_NAME_PATTERN.test(name);
}

/** False for a path that a plan may neither read from nor write to. */
export function isPlannablePath(path: string): boolean {
  return isWellFormedPath(path) && !/\p{Cc}/u.test(path) && !splitPath(path).some(isReservedName);
}

/** Returns `rootPath`, each directory below it on the way to `path`, and `path`. */
export function listPathChain(rootPath: string, path: string): string[] {
  const chain = [];
  let end = path.indexOf("/", rootPath.length);
  while (end !== -1) {
    chain.push(path.slice(0, end));
    end = path.indexOf("/", end + 1);
  }
  return [...chain, path];
}

/** Bounds, in byte order, of the paths below a directory: "0" is the character after "/". */
export function getDescendantRange(directoryPath: string): { start: string; end: string } {
  return { start: `${directoryPath}/`, end: `${directoryPath}0` };
}
