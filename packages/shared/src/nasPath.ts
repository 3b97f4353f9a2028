/** File Station paths have the form `/<share>/directory/file`. The root lists the shares. */
export const ROOT_PATH = "/";
export const RECYCLE_BIN_NAME = "#recycle";

export function splitPath(path: string): string[] {
  return path === ROOT_PATH ? [] : path.slice(1).split("/");
}

export function joinPath(directoryPath: string, ...names: string[]): string {
  return `/${[...splitPath(directoryPath), ...names].join("/")}`;
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf("/")) || ROOT_PATH;
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1);
}

/** True when `path` is `directoryPath` itself or lies below it. */
export function isWithinDirectory(path: string, directoryPath: string): boolean {
  return directoryPath === ROOT_PATH || `${path}/`.startsWith(`${directoryPath}/`);
}

/** False for a path that DSM rejects or misreads: it truncates at NUL and acts on another file. */
export function isWellFormedPath(path: string): boolean {
  return (
    path.startsWith("/") &&
    !path.includes("\0") &&
    splitPath(path).every((name) => name !== "" && name !== "." && name !== "..")
  );
}

export function isInRecycleBin(path: string): boolean {
  return splitPath(path).includes(RECYCLE_BIN_NAME);
}

/**
 * True for a path that must never be moved, renamed or deleted. DSM applies those calls to a
 * share itself, bypassing the recycle bin.
 */
export function isProtectedRoot(path: string): boolean {
  const names = splitPath(path);
  const isHomeRoot = names.length === 2 && names[0]?.toLowerCase() === "homes";
  return names.length <= 1 || isHomeRoot || names.at(-1) === RECYCLE_BIN_NAME;
}
