/** ISO 8601 text in UTC, as `Date.prototype.toISOString` writes it. */
export type IsoDateTime = string;

export interface ServerAddress {
  /** Lower case; an IPv6 address has no brackets. */
  host: string;
  port: number;
  useHttps: boolean;
}

export interface InstalledPackages {
  video: boolean;
  photo: boolean;
  download: boolean;
}

export interface Server extends ServerAddress {
  id: string;
  label: string;
  /** Lower-case hex. Null when the system trusts the certificate, or with HTTP. */
  pinnedCertSha256: string | null;
  /** The account that signed in last; empty before the first sign-in. */
  account: string;
  companionUrl: string | null;
  companionPinnedCertSha256: string | null;
  isAdmin: boolean;
  packages: InstalledPackages;
  lastSeenAt: IsoDateTime;
}

export interface Session {
  serverId: string;
  sid: string;
  /** CSRF token, present only when DSM returned one unrequested. */
  synoToken: string | null;
  createdAt: IsoDateTime;
  /** An upper bound: DSM can end a session earlier. */
  expiresAt: IsoDateTime;
}

/** A reading is null when the hardware lacks it or the account may not read it. */
export interface StatusReadings {
  uptimeSec: number | null;
  cpuPct: number | null;
  memPct: number | null;
  tempC: number | null;
  fanMode: FanMode | null;
}

export type FanMode = "full" | "cool" | "quiet" | "lowPower";

export interface StoragePool {
  /** DSM's identifier, such as `reuse_1` or `volume_1`. */
  name: string;
  /** A household member can read volumes only, and a volume can lack a pool. */
  kind: "pool" | "volume";
  /** The number that DSM shows to users; null for an external disk. */
  number: number | null;
  usedBytes: number;
  totalBytes: number;
}

export interface ShareUsage {
  name: string;
  bytes: number;
}

export interface BackupResult {
  task: string;
  at: IsoDateTime | null;
  result: "ok" | "warning" | "failed" | "running";
}

export interface StatusSnapshot extends StatusReadings {
  serverId: string;
  online: boolean;
  pools: StoragePool[];
  shares: ShareUsage[];
  lastBackup: BackupResult | null;
  takenAt: IsoDateTime;
}

export const FILE_TYPES = ["image", "video", "audio", "document", "archive", "other"] as const;
export type FileType = (typeof FILE_TYPES)[number];

export interface FileEntry {
  /** File Station path, such as `/photo/a.jpg`. */
  path: string;
  name: string;
  isDir: boolean;
  /** 0 for a directory. */
  sizeBytes: number;
  mtime: IsoDateTime;
  type: FileType;
}
