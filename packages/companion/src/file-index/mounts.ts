import { constants, lstatSync, readdirSync, realpathSync, type Stats, statSync } from "node:fs";
import { type FileHandle, lstat, open, readdir, realpath } from "node:fs/promises";
import { joinPath, splitPath } from "@homebay/shared";
import { isSystemError, UnreadableFileError } from "../errors.ts";
import { listPathChain } from "./paths.ts";

const VOLUME_NAME_PATTERN = /^volume(USB|SATA)?\d+$/;
/** O_NONBLOCK keeps a FIFO that replaced a file from blocking the open. */
const OPEN_FLAGS = constants.O_RDONLY | constants.O_NOFOLLOW | constants.O_NONBLOCK;

export interface MountOptions {
  /** The local directory that holds `volume1` and the other volumes. */
  mountRoot: string;
  dataDirectory: string;
}

/** Read-only access to the mounted shares by real path. */
export class Mounts {
  private readonly localPrefix: string;
  private readonly dataDirectoryStats: Stats;

  constructor({ mountRoot, dataDirectory }: MountOptions) {
    this.localPrefix = realpathSync(mountRoot).replace(/\/$/, "");
    this.dataDirectoryStats = statSync(dataDirectory);
  }

  getLocalPath(path: string): string {
    return this.localPrefix + path;
  }

  /** Compares inodes, because a share's mount can expose the data volume under another path. */
  isEnterableDirectory(stats: Stats): boolean {
    const { dev, ino } = this.dataDirectoryStats;
    return stats.isDirectory() && !(stats.dev === dev && stats.ino === ino);
  }

  /** At the top of a volume, a name that starts with "@" belongs to DSM and is not a share. */
  listSharePaths(): string[] {
    return readdirSync(this.getLocalPath("/"))
      .filter((volumeName) => VOLUME_NAME_PATTERN.test(volumeName))
      .flatMap((volumeName) =>
        readdirSync(this.getLocalPath(`/${volumeName}`))
          .filter((shareName) => !shareName.startsWith("@"))
          .map((shareName) => `/${volumeName}/${shareName}`),
      )
      .filter((path) => this.isEnterableDirectory(lstatSync(this.getLocalPath(path))));
  }

  /**
   * True when `path` is in a mounted share, leads through no symlink and not through the data
   * directory, and is either absent or of the given kind.
   */
  async isSafePath(path: string, kind: "file" | "directory" | "either"): Promise<boolean> {
    const sharePath = joinPath("/", ...splitPath(path).slice(0, 2));
    for (const chainPath of listPathChain(sharePath, path)) {
      try {
        const stats = await lstat(this.getLocalPath(chainPath));
        if (chainPath === path && stats.isFile()) return kind !== "directory";
        if (!this.isEnterableDirectory(stats)) return false;
      } catch (error) {
        if (!isSystemError(error)) throw error;
        return error.code === "ENOENT" && chainPath !== sharePath;
      }
    }
    return kind !== "file";
  }

  /** Returns no names for a directory that does not exist. */
  async listNames(directoryPath: string): Promise<string[]> {
    try {
      return await readdir(this.getLocalPath(directoryPath));
    } catch (error) {
      if (isSystemError(error) && error.code === "ENOENT") return [];
      throw error;
    }
  }

  /** Keeps an indexed file open during `read`. Throws `UnreadableFileError` for an I/O error. */
  async readFile<Result>(
    filePath: string,
    read: (file: FileHandle) => Promise<Result>,
  ): Promise<Result> {
    const localPath = this.getLocalPath(filePath);
    let file: FileHandle | undefined;
    try {
      if ((await realpath(localPath)) !== localPath) {
        throw new UnreadableFileError("filePath leads through a symlink");
      }
      file = await open(localPath, OPEN_FLAGS);
      return await read(file);
    } catch (error) {
      throw isSystemError(error) ? new UnreadableFileError(error.code) : error;
    } finally {
      await file?.close();
    }
  }
}
