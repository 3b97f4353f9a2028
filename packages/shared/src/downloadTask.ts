import type { IsoDateTime } from "./model.ts";

export type DownloadFailureReason =
  | "brokenLink"
  | "sourceTimeout"
  | "sourceUnavailable"
  | "sourceRestricted"
  | "sourceUnsupported"
  | "destinationMissing"
  | "destinationDenied"
  | "nameTooLong"
  | "diskFull"
  | "quotaExceeded"
  | "fileTooLarge"
  | "extractionFailed"
  | "extractionPassword"
  | "duplicate"
  | "pythonMissing"
  | "unknown";

export interface DownloadTask {
  id: string;
  title: string;
  /** The account that added the task. */
  owner: string;
  source: "url" | "magnet" | "torrent";
  /** File Station path of the destination directory. */
  destination: string;
  /** 0 while unknown. */
  sizeBytes: number;
  downloadedBytes: number;
  uploadedBytes: number;
  speedBps: number;
  uploadSpeedBps: number;
  state: "waiting" | "downloading" | "paused" | "finished" | "error";
  /** Refines `state` while the NAS works on a task without downloading. */
  phase: "verifying" | "finishing" | "extracting" | "seeding" | null;
  /** A status that this app does not know, for display. The state is then `waiting`. */
  unrecognizedStatus: string | null;
  /** Null unless the state is `error`. */
  failureReason: DownloadFailureReason | null;
  /** Connected BitTorrent peers. */
  peerCount: number;
  createdAt: IsoDateTime | null;
  completedAt: IsoDateTime | null;
}
