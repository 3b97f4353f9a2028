import { type FileEntry, getParentPath, joinPath } from "@homebay/shared";
import type { PickedFile } from "../../../services/pickers.ts";

/** In order. A download passes through `queued` and `running` only. */
export const ACTIVE_STATES = [
  "preparing",
  "checking",
  "conflict",
  "queued",
  "running",
  "verifying",
] as const;
/** These keep their files, so that they can be retried. */
export const STOPPED_STATES = ["failed", "cancelled"] as const;
export const FINISHED_STATES = ["done", "skipped"] as const;

export type TransferState = (
  typeof ACTIVE_STATES | typeof STOPPED_STATES | typeof FINISHED_STATES
)[number];

export type UploadSource = "camera" | "gallery" | "files";
export type ConflictChoice = "skip" | "rename" | "overwrite";
export type DownloadDestination = "directory" | "gallery";

interface TransferBase {
  id: string;
  state: TransferState;
  directoryPath: string;
  /** The name on the NAS. */
  name: string;
  bytesDone: number;
  /** Null while unknown, as for a ZIP. */
  bytesTotal: number | null;
  speedBps: number;
  errorMessage: string | null;
}

export interface Upload extends TransferBase {
  direction: "up";
  source: UploadSource;
  /** The picker's file. Null once it is in the staging area. */
  sourceUri: string | null;
  mtimeMs: number | null;
  conflictChoice: Exclude<ConflictChoice, "skip"> | null;
  /** What has the name on the NAS. Null in a conflict with another upload. */
  existingEntry: Pick<FileEntry, "isDir" | "sizeBytes" | "mtime"> | null;
}

export interface Download extends TransferBase {
  direction: "down";
  isDirectory: boolean;
  destination: DownloadDestination;
  /** Set once the file is in a directory. `directoryName` is null for iOS Files. */
  savedFile: { uri: string; directoryName: string | null } | null;
}

export type Transfer = Upload | Download;

/** Marks a camera photo's directory, so that it is recognized even if its record was not written. */
export const CAMERA_ID_PREFIX = "camera-";
export const CAMERA_PHOTO_NAME = "IMG.jpg";
const INITIAL_STATUS = { bytesDone: 0, speedBps: 0, errorMessage: null };

export function createUpload(
  id: string,
  file: PickedFile,
  source: UploadSource,
  directoryPath: string,
): Upload {
  return {
    ...INITIAL_STATUS,
    id,
    direction: "up",
    state: "preparing",
    directoryPath,
    // iOS returns decomposed names, which DSM would store beside their composed twins.
    name: source === "camera" ? CAMERA_PHOTO_NAME : file.name.normalize("NFC"),
    bytesTotal: file.sizeBytes,
    source,
    sourceUri: file.uri,
    mtimeMs: file.mtimeMs,
    conflictChoice: null,
    existingEntry: null,
  };
}

export function createDownload(
  id: string,
  entry: FileEntry,
  destination: DownloadDestination,
): Download {
  return {
    ...INITIAL_STATUS,
    id,
    direction: "down",
    state: "queued",
    directoryPath: getParentPath(entry.path),
    name: entry.name,
    bytesTotal: entry.isDir ? null : entry.sizeBytes,
    isDirectory: entry.isDir,
    destination,
    savedFile: null,
  };
}

/** Returns `transfer` in `state`, without the progress and error of its last attempt. */
export function withState<Item extends Transfer>(transfer: Item, state: TransferState): Item {
  return { ...transfer, ...INITIAL_STATUS, state };
}

export function getRemotePath({ directoryPath, name }: Transfer): string {
  return joinPath(directoryPath, name);
}

export function getLocalName(transfer: Transfer): string {
  const isArchive = transfer.direction === "down" && transfer.isDirectory;
  return isArchive ? `${transfer.name}.zip` : transfer.name;
}

export function isUpload(transfer: Transfer): transfer is Upload {
  return transfer.direction === "up";
}

/** True for a camera photo that has not reached the NAS: the app holds its only copy. */
export function isOnlyCopy(transfer: Transfer): boolean {
  return isUpload(transfer) && transfer.source === "camera" && transfer.state !== "done";
}

export function canOverwrite({ existingEntry }: Upload): boolean {
  return existingEntry !== null && !existingEntry.isDir;
}

/** Where an interrupted transfer continues. The NAS may have changed, so a name is checked again. */
export function getResumeState(transfer: Transfer): TransferState {
  if (!isUpload(transfer)) return "queued";
  if (transfer.state === "preparing" || transfer.state === "verifying") return transfer.state;
  // A new check would find the other upload on the NAS and offer to overwrite it.
  if (transfer.state === "conflict" && transfer.existingEntry === null) return "conflict";
  return transfer.conflictChoice === "overwrite" ? "queued" : "checking";
}
