import { getDownloadTarget, getFileEntry } from "@homebay/dsm/file-station";
import type { FileEntry } from "@homebay/shared";
import type { ProxyResource } from "../../../../modules/nas-proxy/src/types.ts";
import type { AttemptOptions, FileServices, TransferConnection, TransferRoute } from "./context.ts";
import { assertFreeSpace, TransferError } from "./errors.ts";

/** A file that can be fetched through a proxy route. */
export interface RemoteFile {
  name: string;
  /** Upstream path and query. */
  target: string;
  sizeBytes: number | null;
  openRoute: (options: { resources: Record<string, ProxyResource> }) => Promise<TransferRoute>;
  /** Rejects with the cause of a failed download, which the response itself does not name. */
  assertReadable?: () => Promise<unknown>;
}

export function getRemoteFile(
  { client, openRoute }: TransferConnection,
  entry: FileEntry,
): RemoteFile {
  return {
    name: entry.name,
    target: getDownloadTarget(client, entry.path, "download"),
    sizeBytes: entry.isDir ? null : entry.sizeBytes,
    openRoute,
    assertReadable: () => getFileEntry(client, entry.path),
  };
}

async function streamToFile(
  { fileTransport, localFiles }: FileServices,
  file: RemoteFile,
  fileUri: string,
  options: AttemptOptions,
): Promise<void> {
  // For a named resource, the proxy turns a JSON or HTML error with status 200 into a failure.
  const route = await file.openRoute({ resources: { content: { target: file.target } } });
  try {
    const url = `${await route.getBaseUrl()}/content`;
    await fileTransport.downloadFile({ ...options, url, fileUri });
  } catch (error) {
    if (options.signal.aborted) throw error;
    await assertFreeSpace(localFiles);
    await file.assertReadable?.();
    // A download task does not tell a dropped connection from a refusal.
    throw new TransferError("downloadFailed", error);
  } finally {
    await route.close();
  }
}

/** Completes `fileUri`, which may hold the first part of `file`, and returns its checked size. */
export async function fetchRemoteFile(
  services: FileServices,
  file: RemoteFile,
  fileUri: string,
  options: AttemptOptions,
): Promise<number> {
  const { localFiles } = services;
  const partialBytes = await localFiles.getSize(fileUri);
  if (partialBytes !== null && partialBytes === file.sizeBytes) return partialBytes;

  await assertFreeSpace(localFiles, (file.sizeBytes ?? 0) - (partialBytes ?? 0));
  await streamToFile(services, file, fileUri, options);

  const sizeBytes = await localFiles.getSize(fileUri);
  if (sizeBytes !== null && sizeBytes === (file.sizeBytes ?? sizeBytes)) return sizeBytes;
  await localFiles.deleteFile(fileUri);
  throw new TransferError("downloadIncomplete");
}
