import { GIBIBYTE, TEBIBYTE } from "../units.ts";

/** The settings of a shared folder that can change while the simulator runs. */
export interface ShareSettings {
  /** Default: true. */
  hasRecycleBin?: boolean;
  isRecycleBinAdminOnly?: boolean;
  /** By account name; `NA` is no access. Default: `RW`, and `NA` for non-admins on `homes`. */
  rights?: Record<string, "RW" | "RO" | "NA">;
  /** By account name: NAS paths whose ACL denies everything, descendants included. */
  deniedPaths?: Record<string, string[]>;
  /** By account name: NAS paths whose ACL denies writing, descendants included. */
  readOnlyPaths?: Record<string, string[]>;
  /** The size that `SYNO.Core.Share` reports. It is not measured from the directory. */
  usedBytes?: number;
}

export interface ShareOptions extends ShareSettings {
  name: string;
  /** An existing local directory to serve. The simulator never removes it. */
  directory?: string;
}

export const HOMES_SHARE_NAME = "homes";

export const DEFAULT_SHARES: ShareOptions[] = [
  { name: "photo", usedBytes: 1.1 * TEBIBYTE },
  { name: "video", usedBytes: 2.9 * TEBIBYTE },
  { name: "documents", usedBytes: 86 * GIBIBYTE },
  { name: "downloads", usedBytes: 412 * GIBIBYTE },
  { name: HOMES_SHARE_NAME, usedBytes: 268 * GIBIBYTE },
];
