import type { Share } from "@homebay/dsm/file-station";
import { isWellFormedPath, isWithinDirectory, joinPath, splitPath } from "@homebay/shared";
import { invariant } from "es-toolkit";
import { listPathChain } from "../file-index/paths.ts";

export type ListableShare = Share & { realPath: string };

/** Translates between one account's File Station paths and real paths. */
export class ShareMap {
  /** Longest real path first, so that the caller's own files are in `/home`, not in `/homes`. */
  readonly all: readonly ListableShare[];

  constructor(shares: Share[]) {
    this.all = shares
      .filter((share): share is ListableShare => share.canList && share.realPath !== null)
      .sort((a, b) => b.realPath.length - a.realPath.length);
  }

  listRootPaths(): string[] {
    return this.all.map((share) => share.realPath).sort();
  }

  findShare(path: string): ListableShare | undefined {
    return this.all.find((share) => isWithinDirectory(path, share.realPath));
  }

  /** Returns `path` and its ancestors from the share down; nothing for a path in no share. */
  listPathChain(path: string): string[] {
    const share = this.findShare(path);
    return share ? listPathChain(share.realPath, path) : [];
  }

  /** For a path that has passed the visibility filter. */
  toNasPath(path: string): string {
    const share = this.findShare(path);
    invariant(share, "toNasPath: path is in none of the caller's shares");
    return share.path + path.slice(share.realPath.length);
  }

  /** Returns null for a malformed path and for one outside the account's shares. */
  toRealPath(nasPath: string): string | null {
    if (!isWellFormedPath(nasPath)) return null;
    const [shareName = "", ...names] = splitPath(nasPath);
    const share = this.all.find(({ name }) => name.toLowerCase() === shareName.toLowerCase());
    return share ? joinPath(share.realPath, ...names) : null;
  }
}
