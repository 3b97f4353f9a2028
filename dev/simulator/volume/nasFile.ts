import { Buffer } from "node:buffer";
import { lstatSync, type Stats } from "node:fs";
import path from "node:path";
import type { SimulatorAccount } from "../accounts.ts";
import { ApiError } from "../webapi/errors.ts";
import { FILE_ERROR } from "./fileErrors.ts";
import { HOMES_SHARE_NAME, type ShareOptions } from "./shares.ts";

const RECYCLE_BIN_NAME = "#recycle";
const MAX_NAME_BYTES = 255;
const ILLEGAL_NAME = /^\.{0,2}$|^\._|[:/\0]/;

/** A share root, or `/home`, as one account reaches it. */
interface Mount {
  share: ShareOptions;
  account: SimulatorAccount;
  isHome: boolean;
  nasPath: string;
  realPath: string;
  localPath: string;
}

export function isSameOrDescendant(candidatePath: string, ancestorPath: string): boolean {
  return `${candidatePath}/`.startsWith(`${ancestorPath}/`);
}

/** A path on the NAS with one account's permissions. Nothing need exist at that path. */
export class NasFile {
  private readonly mount: Mount;
  private readonly segments: string[];

  constructor(mount: Mount, segments: string[]) {
    this.mount = mount;
    this.segments = segments;
  }

  get share(): ShareOptions {
    return this.mount.share;
  }

  /** The File Station path, such as `/photo/a.jpg`. */
  get nasPath(): string {
    return [this.mount.nasPath, ...this.segments].join("/");
  }

  /** The path in the NAS's file system, such as `/volume1/photo/a.jpg`. */
  get realPath(): string {
    return [this.mount.realPath, ...this.segments].join("/");
  }

  get localPath(): string {
    return [this.mount.localPath, ...this.segments].join(path.sep);
  }

  get name(): string {
    return path.posix.basename(this.nasPath);
  }

  get parent(): NasFile {
    return new NasFile(this.mount, this.segments.slice(0, -1));
  }

  get isShareRoot(): boolean {
    return this.segments.length === 0;
  }

  get isInRecycleBin(): boolean {
    return this.segments[0] === RECYCLE_BIN_NAME;
  }

  /** Where a deletion puts this file when the recycle bin is enabled. */
  get recycleTarget(): NasFile {
    return new NasFile(this.mount, [RECYCLE_BIN_NAME, ...this.segments]);
  }

  get shareRight(): "RW" | "RO" | "NA" {
    const { share, account, isHome } = this.mount;
    if (isHome) return "RW";
    const defaultRight = share.name === HOMES_SHARE_NAME && !account.isAdmin ? "NA" : "RW";
    return share.rights?.[account.name] ?? defaultRight;
  }

  get isReadable(): boolean {
    const { share, account } = this.mount;
    if (this.isInRecycleBin && share.isRecycleBinAdminOnly && !account.isAdmin) return false;
    return this.shareRight !== "NA" && !this.matchesAcl(share.deniedPaths);
  }

  get isWritable(): boolean {
    return (
      this.isReadable && this.shareRight === "RW" && !this.matchesAcl(this.share.readOnlyPaths)
    );
  }

  exists(): boolean {
    return this.readStats() !== undefined;
  }

  isDirectory(): boolean {
    return this.readStats()?.isDirectory() ?? false;
  }

  getChild(name: string): NasFile {
    return new NasFile(this.mount, [...this.segments, name]);
  }

  /** Like `getChild`, for a `name` that comes from a request. */
  getValidatedChild(name: string): NasFile {
    if (ILLEGAL_NAME.test(name)) throw new ApiError(FILE_ERROR.illegalPath);
    if (Buffer.byteLength(name) > MAX_NAME_BYTES) throw new ApiError(FILE_ERROR.nameTooLong);
    const child = this.getChild(name);
    child.assertRegularPath();
    return child;
  }

  /** A symbolic link can lead out of a caller's directory, and reading a FIFO would block. */
  assertRegularPath(): void {
    if (this.isShareRoot) return;
    this.parent.assertRegularPath();
    const stats = this.readStats();
    if (stats && !stats.isFile() && !stats.isDirectory()) {
      throw new ApiError(FILE_ERROR.notPermitted);
    }
  }

  assertReadable(): void {
    if (!this.isReadable) throw new ApiError(FILE_ERROR.notPermitted);
    if (!this.exists()) throw new ApiError(FILE_ERROR.notFound);
  }

  assertWritable(): void {
    if (!this.isWritable) throw new ApiError(FILE_ERROR.notPermitted);
  }

  /** DSM lets a client remove a share root. The simulator refuses only for a caller's directory. */
  assertRemovable(): void {
    this.assertWritable();
    if (this.isShareRoot && this.share.directory) throw new ApiError(FILE_ERROR.notPermitted);
  }

  /** Returns undefined for a path that is missing, too long or inside an unreadable directory. */
  private readStats(): Stats | undefined {
    try {
      return lstatSync(this.localPath, { throwIfNoEntry: false });
    } catch {
      return undefined;
    }
  }

  private matchesAcl(pathsByAccount: Record<string, string[]> | undefined): boolean {
    const aclPaths = pathsByAccount?.[this.mount.account.name];
    if (!aclPaths) return false;
    // Unlike `nasPath`, this has the share's own spelling and no `/home` alias.
    const canonicalPath = this.realPath.replace(/^\/[^/]+/, "");
    return aclPaths.some((aclPath) => isSameOrDescendant(canonicalPath, aclPath));
  }
}
