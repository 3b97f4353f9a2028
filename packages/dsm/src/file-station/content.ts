import type { AxiosProgressEvent } from "axios";
import type { DsmClient } from "../client.ts";
import { DsmError, hasDsmErrorCode } from "../errors.ts";
import { sendHttpRequest } from "../transport.ts";
import { getFileEntry } from "./fileInfo.ts";
import { assertValidPath } from "./validation.ts";

const THUMB_CALL = { api: "SYNO.FileStation.Thumb", version: 2, method: "get" };
const DOWNLOAD_CALL = { api: "SYNO.FileStation.Download", version: 2, method: "download" };
/** DSM sends some errors with HTTP 200, as JSON or as an HTML page. */
const ERROR_CONTENT_TYPE = /json|^text\//i;
const MAX_ERROR_BODY_BYTES = 64 * 1024;

/** `small` is about 160 px. A larger size can be the full original. */
export type ThumbnailSize = "small" | "medium" | "large" | "original";

export interface ContentOptions {
  /** Larger content throws `file_too_large`. */
  maxBytes: number;
  signal?: AbortSignal;
}

export function getThumbnailTarget(client: DsmClient, path: string, size: ThumbnailSize): string {
  assertValidPath(path);
  return client.getRequestTarget({ ...THUMB_CALL, parameters: { path, size } });
}

/** `open` labels the content by its extension, for viewers. A directory arrives as a ZIP. */
export function getDownloadTarget(
  client: DsmClient,
  path: string,
  mode: "open" | "download",
): string {
  assertValidPath(path);
  return client.getRequestTarget({ ...DOWNLOAD_CALL, parameters: { path: [path], mode } });
}

/** Returns null when the response is not content. `client.http` must add the credentials. */
async function fetchBytes(
  client: DsmClient,
  target: string,
  { maxBytes, signal }: ContentOptions,
): Promise<Uint8Array | null> {
  const context = `Content request with maxBytes ${maxBytes}`;
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  // The `maxContentLength` option has no effect on XMLHttpRequest.
  const onDownloadProgress = ({ loaded, total = loaded }: AxiosProgressEvent): void => {
    if (Math.max(loaded, total) > maxBytes) abortRequest();
  };
  if (signal?.aborted) abortRequest();
  signal?.addEventListener("abort", abortRequest);
  try {
    const { status, headers, data } = await sendHttpRequest<ArrayBuffer>(
      client.http,
      { url: target, responseType: "arraybuffer", signal: controller.signal, onDownloadProgress },
      context,
    );
    const contentType = headers["content-type"];
    const isError = typeof contentType === "string" && ERROR_CONTENT_TYPE.test(contentType);
    if (status !== 200 || isError) return null;
    if (data.byteLength > maxBytes) throw new DsmError("file_too_large", context);
    return new Uint8Array(data);
  } catch (error) {
    const isOverLimit = controller.signal.aborted && !signal?.aborted;
    throw isOverLimit ? new DsmError("file_too_large", context) : error;
  } finally {
    signal?.removeEventListener("abort", abortRequest);
  }
}

/** Returns null when the file is readable and DSM has no thumbnail for it. */
export async function fetchThumbnail(
  client: DsmClient,
  path: string,
  size: ThumbnailSize,
  options: ContentOptions,
): Promise<Uint8Array | null> {
  const bytes = await fetchBytes(client, getThumbnailTarget(client, path, size), options);
  // A failed content response does not name its cause; `getinfo` throws it.
  if (bytes === null) await getFileEntry(client, path, options.signal);
  return bytes;
}

/** Stops at the first bytes. A share can forbid downloads to an account that may list it. */
export async function canDownloadFile(
  client: DsmClient,
  path: string,
  signal?: AbortSignal,
): Promise<boolean> {
  const target = getDownloadTarget(client, path, "download");
  try {
    return (await fetchBytes(client, target, { maxBytes: MAX_ERROR_BODY_BYTES, signal })) !== null;
  } catch (error) {
    if (hasDsmErrorCode(error, "file_too_large")) return true;
    throw error;
  }
}

/** Returns a whole file, checked against its size on the NAS. */
export async function fetchFileContent(
  client: DsmClient,
  path: string,
  options: ContentOptions,
): Promise<Uint8Array> {
  const { isDir, sizeBytes } = await getFileEntry(client, path, options.signal);
  if (isDir) throw new DsmError("invalid_parameter", "fetchFileContent of a directory");
  if (sizeBytes > options.maxBytes) {
    throw new DsmError("file_too_large", `size ${sizeBytes} with maxBytes ${options.maxBytes}`);
  }
  const bytes = await fetchBytes(client, getDownloadTarget(client, path, "download"), options);
  if (bytes?.length === sizeBytes) return bytes;
  await getFileEntry(client, path, options.signal);
  throw new DsmError("invalid_response", `${DOWNLOAD_CALL.api} did not return ${sizeBytes} bytes`);
}
