import { isForeignDocument, type LocalFiles } from "../../../services/localFiles.ts";
import type { QueueContext } from "./context.ts";
import { assertFreeSpace, TransferError } from "./errors.ts";
import { correctImageName, IMAGE_HEADER_BYTES } from "./imageName.ts";
import { type Upload, withState } from "./transfer.ts";

async function moveSource(
  localFiles: LocalFiles,
  sourceUri: string,
  stagedUri: string,
  sizeBytes: number,
): Promise<void> {
  // Only a copy takes space. It must not fill the disk, which also holds the queue's record.
  if (isForeignDocument(sourceUri)) await assertFreeSpace(localFiles, sizeBytes);
  try {
    await localFiles.moveFile(sourceUri, stagedUri);
  } catch (error) {
    await assertFreeSpace(localFiles);
    throw new TransferError("sourceUnreadable", error);
  }
}

/** A cloud drive's stream can end early without an error. Of an unknown size, 0 bytes are suspect. */
function isTruncatedCopy({ sourceUri, bytesTotal }: Upload, sizeBytes: number): boolean {
  return sourceUri !== null && isForeignDocument(sourceUri) && sizeBytes < (bytesTotal ?? 1);
}

/** Returns the size of the staged file. An earlier run may have moved it already. */
async function stageFile({ services, staging }: QueueContext, upload: Upload): Promise<number> {
  const { localFiles } = services;
  const stagedUri = staging.getUploadUri(upload.id);
  if (upload.sourceUri !== null && (await localFiles.getSize(stagedUri)) === null) {
    await moveSource(localFiles, upload.sourceUri, stagedUri, upload.bytesTotal ?? 0);
  }
  const sizeBytes = await localFiles.getSize(stagedUri);
  if (sizeBytes === null) throw new TransferError("sourceUnreadable");
  if (isTruncatedCopy(upload, sizeBytes)) {
    await localFiles.deleteFile(stagedUri);
    throw new TransferError("sourceIncomplete");
  }
  return sizeBytes;
}

/** Moves the picked file into app storage, where it survives a restart and a cache purge. */
export async function prepareUpload(context: QueueContext, upload: Upload): Promise<Upload> {
  const bytesTotal = await stageFile(context, upload);
  const prepared = { ...withState(upload, "checking"), bytesTotal, sourceUri: null };
  // A document's name is the user's own, whereas the image pickers make one up.
  if (upload.source === "files") return prepared;
  const stagedUri = context.staging.getUploadUri(upload.id);
  const header = await context.services.localFiles.readBytes(stagedUri, IMAGE_HEADER_BYTES);
  return { ...prepared, name: correctImageName(upload.name, header) };
}
