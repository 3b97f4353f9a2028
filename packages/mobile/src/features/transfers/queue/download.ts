import { getFileEntry } from "@homebay/dsm/file-station";
import { getNumberedFileName } from "@homebay/shared";
import type { LocalFiles } from "../../../services/localFiles.ts";
import type { AttemptOptions, FileServices, QueueContext, TransferConnection } from "./context.ts";
import { assertFreeSpace, TransferError } from "./errors.ts";
import { fetchRemoteFile, getRemoteFile } from "./remoteFile.ts";
import { type Download, getLocalName, getRemotePath, withState } from "./transfer.ts";

/** Starts the "end of central directory" record, which is the last part of a ZIP. */
const ZIP_END_SIGNATURE = "PK\x05\x06";
/** The record has 22 bytes, and a comment can follow it. */
const ZIP_TAIL_BYTES = 1_024;

/** A ZIP has no size to compare with, and its response can end normally when DSM stops early. */
async function assertCompleteZip(
  localFiles: LocalFiles,
  fileUri: string,
  sizeBytes: number,
): Promise<void> {
  const offset = Math.max(0, sizeBytes - ZIP_TAIL_BYTES);
  const tail = await localFiles.readBytes(fileUri, ZIP_TAIL_BYTES, offset);
  if (!String.fromCharCode(...tail).includes(ZIP_END_SIGNATURE)) {
    throw new TransferError("downloadIncomplete");
  }
}

export async function saveToGallery(services: FileServices, fileUri: string): Promise<void> {
  const { fileDestinations, localFiles } = services;
  try {
    await fileDestinations.saveToGallery(fileUri);
  } catch (error) {
    await assertFreeSpace(localFiles, (await localFiles.getSize(fileUri)) ?? 0);
    throw new TransferError("galleryRejected", error);
  }
}

/** A destination takes its name from the file. Returns the file's new URI. */
async function renameFile(
  { services, staging }: QueueContext,
  download: Download,
  fileUri: string,
  name: string,
): Promise<string> {
  const namedUri = staging.getUri(download.id, "named", name);
  await services.localFiles.moveFile(fileUri, namedUri);
  return namedUri;
}

async function moveUnderFreeName(
  context: QueueContext,
  download: Download,
  fileUri: string,
  directoryUri: string,
): Promise<string> {
  const name = getLocalName(download);
  let namedUri = await renameFile(context, download, fileUri, name);
  for (let copyNumber = 1; ; copyNumber += 1) {
    const savedUri = await context.services.fileDestinations.moveToDirectory(
      namedUri,
      directoryUri,
    );
    if (savedUri !== null) return savedUri;
    namedUri = await renameFile(context, download, namedUri, getNumberedFileName(name, copyNumber));
  }
}

async function saveDownload(
  context: QueueContext,
  download: Download,
  fileUri: string,
): Promise<Download["savedFile"]> {
  if (download.destination === "gallery") {
    const namedUri = await renameFile(context, download, fileUri, download.name);
    await saveToGallery(context.services, namedUri);
    return null;
  }
  const directory = context.getDownloadDirectory();
  if (!directory) throw new TransferError("directoryUnavailable");
  // A picked directory receives a copy, which a full disk would cut short under its final name.
  if (directory.name !== null) {
    await assertFreeSpace(context.services.localFiles, download.bytesTotal ?? 0);
  }
  try {
    const uri = await moveUnderFreeName(context, download, fileUri, directory.uri);
    return { uri, directoryName: directory.name };
  } catch (error) {
    await assertFreeSpace(context.services.localFiles);
    throw new TransferError("directoryUnavailable", error);
  }
}

/** Downloads under a temporary name, and moves only a checked file to its destination. */
export async function receiveDownload(
  context: QueueContext,
  connection: TransferConnection,
  download: Download,
  options: AttemptOptions,
): Promise<Download> {
  const { services, staging } = context;
  const entry = await getFileEntry(connection.client, getRemotePath(download), options.signal);
  // With the revision in its name, a partial file is never continued with bytes of a newer one.
  const fileUri = staging.getUri(download.id, `${entry.sizeBytes}-${Date.parse(entry.mtime)}`);
  // DSM builds each ZIP anew, so it cannot be continued.
  if (entry.isDir) await services.localFiles.deleteFile(fileUri);

  const remoteFile = getRemoteFile(connection, entry);
  const bytesTotal = await fetchRemoteFile(services, remoteFile, fileUri, options);
  if (entry.isDir) await assertCompleteZip(services.localFiles, fileUri, bytesTotal);

  const received = { ...withState(download, "done"), bytesTotal, isDirectory: entry.isDir };
  return { ...received, savedFile: await saveDownload(context, received, fileUri) };
}
