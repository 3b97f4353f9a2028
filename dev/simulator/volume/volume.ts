import { existsSync, mkdirSync, realpathSync } from "node:fs";
import path from "node:path";
import type { SimulatorAccount } from "../accounts.ts";
import { TEBIBYTE } from "../units.ts";
import { ApiError } from "../webapi/errors.ts";
import { FILE_ERROR } from "./fileErrors.ts";
import { NasFile } from "./nasFile.ts";
import { HOMES_SHARE_NAME, type ShareOptions, type ShareSettings } from "./shares.ts";

export const VOLUME_PATH = "/volume1";
export const VOLUME_TOTAL_BYTES = Math.round(7.2 * TEBIBYTE);
export const VOLUME_USED_BYTES = Math.round(4.8 * TEBIBYTE);

const HOME_ALIAS = "home";

function splitNasPath(nasPath: string): string[] {
  // DSM handles a path as a C string, so a NUL ends it.
  const [root, ...segments] = nasPath.replace(/\0.*/s, "").replace(/\/$/, "").split("/");
  if (segments.includes(".") || segments.includes("..")) throw new ApiError(FILE_ERROR.illegalPath);
  if (root !== "" || segments.includes("")) throw new ApiError(FILE_ERROR.notFound);
  return segments;
}

/** The NAS's one volume. It maps NAS paths to local directories. */
export class Volume {
  readonly rootDirectory: string;
  private readonly shares: ShareOptions[];

  /** Creates the share directories under `rootDirectory`, and a home for each account. */
  constructor(rootDirectory: string, shares: ShareOptions[], accounts: SimulatorAccount[]) {
    this.rootDirectory = rootDirectory;
    this.shares = shares.map((share) => ({ ...share }));
    for (const share of this.shares) {
      const directory = this.getShareDirectory(share);
      mkdirSync(directory, { recursive: true });
      // The caller's own path is the only one whose symbolic links are followed.
      share.directory &&= realpathSync(directory);
      if (share.name !== HOMES_SHARE_NAME) continue;
      for (const { name } of accounts) mkdirSync(path.join(directory, name), { recursive: true });
    }
  }

  /** A share whose root was deleted, renamed or moved no longer exists. */
  listShares(): ShareOptions[] {
    return this.shares.filter((share) => existsSync(this.getShareDirectory(share)));
  }

  findShare(name: string): ShareOptions | undefined {
    return this.shares.find((share) => share.name.toLowerCase() === name.toLowerCase());
  }

  updateShare(name: string, settings: ShareSettings): void {
    const share = this.findShare(name);
    if (!share) throw new Error(`No share has the name "${name}"`);
    Object.assign(share, settings);
  }

  /** The share roots that File Station shows to `account`, `/home` included. */
  listShareRoots(account: SimulatorAccount): NasFile[] {
    const names = this.listShares().map((share) => share.name);
    if (names.includes(HOMES_SHARE_NAME)) names.push(HOME_ALIAS);
    return names
      .sort()
      .map((name) => this.resolvePath(`/${name}`, account))
      .filter((root) => root.shareRight !== "NA");
  }

  /** Throws for a malformed path, an unknown share or a special file. The file need not exist. */
  resolvePath(nasPath: string, account: SimulatorAccount): NasFile {
    const [shareName = "", ...segments] = splitNasPath(nasPath);
    const isHome = shareName === HOME_ALIAS;
    const share = this.findShare(isHome ? HOMES_SHARE_NAME : shareName);
    if (!share) throw new ApiError(FILE_ERROR.notFound);

    const homeName = isHome ? account.name : "";
    const mount = {
      share,
      account,
      isHome,
      nasPath: `/${shareName}`,
      realPath: path.posix.join(VOLUME_PATH, share.name, homeName),
      localPath: path.join(this.getShareDirectory(share), homeName),
    };
    const file = new NasFile(mount, segments);
    file.assertRegularPath();
    return file;
  }

  private getShareDirectory({ name, directory }: ShareOptions): string {
    return path.resolve(directory ?? path.join(this.rootDirectory, VOLUME_PATH, name));
  }
}
