import { isInRecycleBin, isWellFormedPath, ROOT_PATH } from "@homebay/shared";
import { z } from "zod";
import type { DsmClient, DsmRequest } from "../client.ts";
import { AMBIGUOUS_PERMISSION_ERROR } from "../errorNumbers.ts";
import { DsmError, hasDsmErrorCode } from "../errors.ts";
import type { UploadEnvelope } from "../file-station/upload.ts";
import { createMultipartEnvelope } from "../multipart.ts";
import { ignoredDataSchema } from "../schemas.ts";
import { TASK_API } from "./taskList.ts";

// These fields also open a torrent's multipart body, in this order.
const CREATE_CALL = { api: "SYNO.DownloadStation2.Task", method: "create", version: 2 };
const LEGACY_CREATE_CALL = { api: TASK_API.api, version: 3, method: "create" };
const TORRENT_FIELD_NAME = "torrent";
/** DSM takes the task's title from the content, so the file name is a fixed ASCII one. */
const TORRENT_PART = { name: "upload.torrent", contentType: "application/x-bittorrent" };

const configSchema = z.object({ default_destination: z.string().catch("") });

/** Download Station takes a File Station path without its leading slash. */
function toDestinationParameter(path: string): string {
  if (path === ROOT_PATH || !isWellFormedPath(path) || isInRecycleBin(path)) {
    throw new DsmError("destination_missing", `Download destination "${path}"`);
  }
  return path.slice(1);
}

/** True when DSM refused the API itself, as it does for domain accounts, and created nothing. */
function isApiRefusal(error: unknown): boolean {
  if (!(error instanceof DsmError)) return false;
  if (error.code === "permission_denied") return error.errorNumber === AMBIGUOUS_PERMISSION_ERROR;
  return error.code === "api_missing";
}

/** Prefers DownloadStation2, because package 3.8.16 rejects the documented torrent upload. */
async function createWithFallback(
  sendRequest: () => Promise<void>,
  sendLegacyRequest: () => Promise<void>,
): Promise<void> {
  try {
    await sendRequest();
  } catch (error) {
    if (!isApiRefusal(error)) throw error;
    await sendLegacyRequest();
  }
}

/** Queues one task per link. A dead link is accepted here and fails later as a task. */
export async function createLinkTasks(
  client: DsmClient,
  links: string[],
  destinationPath: string,
): Promise<void> {
  const destination = toDestinationParameter(destinationPath);
  const request = {
    ...CREATE_CALL,
    parameters: { type: "url", url: links, destination, create_list: false },
  };
  // Other clients send this by GET, which the proxy would repeat after a dropped connection.
  // Package 3.8.16 rejects only its multipart POST, not the form.
  const legacyRequest = {
    ...LEGACY_CREATE_CALL,
    // The legacy API splits `uri` at every comma.
    parameters: { uri: links.map((link) => link.replaceAll(",", "%2C")), destination },
  };
  await createWithFallback(
    () => client.sendWriteRequest(request, ignoredDataSchema),
    () => client.sendWriteRequest(legacyRequest, ignoredDataSchema),
  );
}

/**
 * `uploadTorrent` sends the file inside an envelope and returns the response text. The envelope
 * carries no credentials, so it must add them to the URL or as a cookie.
 */
export async function createTorrentTask(
  client: DsmClient,
  uploadTorrent: (envelope: UploadEnvelope) => Promise<string>,
  destinationPath: string,
): Promise<void> {
  async function sendForm(
    call: Pick<DsmRequest, "api" | "method" | "version">,
    fields: Record<string, string>,
    fileFieldName: string,
  ): Promise<void> {
    const envelope = createMultipartEnvelope({
      boundaryToken: Math.random().toString(36).slice(2),
      fields: { ...call, ...fields },
      file: { ...TORRENT_PART, fieldName: fileFieldName },
    });
    const responseText = await uploadTorrent({ ...envelope, target: client.getRequestPath(call) });
    await client.parseResponse(call, responseText, ignoredDataSchema);
  }

  const destination = toDestinationParameter(destinationPath);
  const quotedFields = {
    type: JSON.stringify("file"),
    destination: JSON.stringify(destination),
    create_list: JSON.stringify(false),
    file: JSON.stringify([TORRENT_FIELD_NAME]),
  };
  await createWithFallback(
    () => sendForm(CREATE_CALL, quotedFields, TORRENT_FIELD_NAME),
    () => sendForm(LEGACY_CREATE_CALL, { destination }, "file"),
  );
}

/** Returns the account's default destination, or null when it is unset or withheld. */
export async function getDefaultDestination(
  client: DsmClient,
  signal?: AbortSignal,
): Promise<string | null> {
  const request = { api: "SYNO.DownloadStation.Info", version: 2, method: "getconfig", signal };
  try {
    const config = await client.sendReadRequest(request, configSchema);
    return config.default_destination ? `/${config.default_destination}` : null;
  } catch (error) {
    if (hasDsmErrorCode(error, "permission_denied")) return null;
    throw error;
  }
}
