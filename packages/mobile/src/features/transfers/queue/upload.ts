import { type DsmClient, DsmError } from "@homebay/dsm";
import {
  createUploadEnvelope,
  lookUpEntries,
  parseUploadResponse,
  type PathLookup,
} from "@homebay/dsm/file-station";
import { uploadInEnvelope } from "../../../api/fileUpload.ts";
import type { AttemptOptions, QueueContext, TransferConnection } from "./context.ts";
import { TransferError, withFailure } from "./errors.ts";
import { getRemotePath, type Upload, withState } from "./transfer.ts";
import { findOverwriteConflict } from "./uploadNames.ts";

/** Sends the staged file. The proxy wraps it in the multipart envelope. */
export async function sendUpload(
  { services, staging }: QueueContext,
  { client, openRoute }: TransferConnection,
  upload: Upload,
  options: AttemptOptions,
): Promise<Upload> {
  const fileUri = staging.getUploadUri(upload.id);
  if ((await services.localFiles.getSize(fileUri)) === null) {
    throw new TransferError("sourceUnreadable");
  }
  const conflict = await findOverwriteConflict(client, upload, options.signal);
  if (conflict) return conflict;

  const envelope = createUploadEnvelope(client, {
    directoryPath: upload.directoryPath,
    name: upload.name,
    overwrite: upload.conflictChoice === "overwrite",
    mtimeMs: upload.mtimeMs,
    boundaryToken: upload.id,
  });
  const channel = { fileTransport: services.fileTransport, openRoute };
  const responseText = await uploadInEnvelope(channel, envelope, { ...options, fileUri });
  await parseUploadResponse(client, responseText);
  return withState(upload, "verifying");
}

function isStored({ bytesTotal }: Upload, lookup: PathLookup): boolean {
  if (lookup.status === "found") return lookup.entry.sizeBytes === bytesTotal;
  // In a write-only directory, DSM's answer to the upload is all the evidence there is.
  return lookup.error.code === "permission_denied";
}

/** Confirms each name and size on the NAS. Only then may the staged file be deleted. */
export async function verifyUploads(client: DsmClient, uploads: Upload[]): Promise<Upload[]> {
  const lookups = await lookUpEntries(client, uploads.map(getRemotePath));
  return uploads.map((upload) =>
    isStored(upload, lookups.get(getRemotePath(upload)))
      ? withState(upload, "done")
      : withFailure(upload, new DsmError("upload_incomplete", "Upload verification")),
  );
}
