import { chunk, delay } from "es-toolkit";
import type { LocalFiles } from "../../../services/localFiles.ts";
import { CAMERA_ID_PREFIX, CAMERA_PHOTO_NAME, isUpload, type Transfer } from "./transfer.ts";

/** Deletion is synchronous on the phone, so a long list yields to the UI between chunks. */
const DELETIONS_PER_CHUNK = 10;

/** One account's part of app storage, with a directory for each unfinished transfer. */
export class StagingArea {
  private readonly localFiles: LocalFiles;
  private readonly directoryNames: string[];

  constructor(localFiles: LocalFiles, directoryNames: string[]) {
    this.localFiles = localFiles;
    this.directoryNames = directoryNames;
  }

  getUri(...names: string[]): string {
    return this.localFiles.getStorageUri(...this.directoryNames, ...names);
  }

  getUploadUri(transferId: string): string {
    // A camera photo may end up in the gallery, which needs the extension.
    const name = transferId.startsWith(CAMERA_ID_PREFIX) ? CAMERA_PHOTO_NAME : "content";
    return this.getUri(transferId, name);
  }

  listTransferIds(): Promise<string[]> {
    return this.localFiles.listNames(this.getUri());
  }

  deleteDirectory(transferId: string): Promise<void> {
    return this.localFiles.deleteDirectory(this.getUri(transferId));
  }

  /** Also deletes the picker's copies. Never rejects: the next start deletes what is left. */
  async deleteFiles(transfers: Transfer[]): Promise<void> {
    for (const [index, batch] of chunk(transfers, DELETIONS_PER_CHUNK).entries()) {
      if (index > 0) await delay(0);
      const sourceUris = batch.filter(isUpload).flatMap(({ sourceUri }) => sourceUri ?? []);
      await Promise.allSettled([
        ...batch.map(({ id }) => this.deleteDirectory(id)),
        ...sourceUris.map((uri) => this.localFiles.deleteFile(uri)),
      ]);
    }
  }
}
