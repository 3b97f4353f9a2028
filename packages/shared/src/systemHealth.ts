import type { IsoDateTime } from "./model.ts";

export interface SmartAttribute {
  id: number;
  name: string;
  value: number | null;
  worst: number | null;
  threshold: number | null;
  raw: string;
}

/** A disk without its S.M.A.R.T. table, which takes one more request per disk. */
export interface DiskSummary {
  id: string;
  /** Such as `/dev/sda`. */
  devicePath: string;
  /** DSM's own name, in the NAS's language. */
  name: string;
  /** Null for a device outside the drive bays, such as an M.2 cache. */
  bayNumber: number | null;
  /** Null for a disk in the NAS itself. */
  expansionUnit: string | null;
  vendor: string;
  model: string;
  serialNumber: string;
  sizeBytes: number | null;
  health: "normal" | "warning" | "failing";
  /** DSM's status words other than `normal`, for display. */
  abnormalStatuses: string[];
  tempC: number | null;
  badSectorCount: number | null;
  /** Reported by SSDs only. */
  remainingLifePct: number | null;
}

export interface Disk extends DiskSummary {
  smart: SmartAttribute[];
}

export interface LogEntry {
  time: IsoDateTime | null;
  level: "info" | "warn" | "error";
  user: string;
  message: string;
}

export interface PackageUpdate {
  id: string;
  name: string;
  installedVersion: string;
  availableVersion: string;
  isSecurityUpdate: boolean;
}
