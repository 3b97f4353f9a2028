import { z } from "zod";
import type { DsmClient } from "../client.ts";
import { DsmError } from "../errors.ts";
import { createMultipartEnvelope, type MultipartEnvelope } from "../multipart.ts";
import { assertValidName, assertValidPath } from "./validation.ts";

const UPLOAD_CALL = { api: "SYNO.FileStation.Upload", version: 2, method: "upload" };

export interface UploadDescriptor {
  directoryPath: string;
  /** Stored exactly as given. Normalize it before checking for a conflict. */
  name: string;
  /** Without it, an existing name fails with `already_exists`. */
  overwrite?: boolean;
  mtimeMs?: number | null;
  /** Random text for the multipart boundary, such as a UUID. */
  boundaryToken: string;
}

export interface UploadEnvelope extends MultipartEnvelope {
  /** Path and query of the POST, without credentials. */
  target: string;
}

const uploadResultSchema = z.object({ blSkip: z.boolean().optional() }).nullish();

/**
 * Throws `illegal_name` or `name_too_long`. A double quote or a backslash is syntax in a multipart
 * header, so the file could be stored under, and overwrite, another name.
 */
export function assertValidUploadName(name: string): void {
  assertValidName(name);
  if (/["\\]/.test(name)) throw new DsmError("illegal_name", `name ${JSON.stringify(name)}`);
}

export function createUploadEnvelope(
  client: DsmClient,
  { directoryPath, name, overwrite, mtimeMs, boundaryToken }: UploadDescriptor,
): UploadEnvelope {
  assertValidPath(directoryPath);
  assertValidUploadName(name);
  const fields = {
    path: directoryPath,
    create_parents: "false",
    // With `false`, DSM would skip the file and report success.
    ...(overwrite && { overwrite: "true" }),
    ...(typeof mtimeMs === "number" && { mtime: String(Math.round(mtimeMs)) }),
  };
  const file = { fieldName: "file", name, contentType: "application/octet-stream" };
  return {
    target: client.getRequestTarget(UPLOAD_CALL),
    ...createMultipartEnvelope({ boundaryToken, fields, file }),
  };
}

/** Resolves only when `responseText` says that DSM stored the file. */
export async function parseUploadResponse(client: DsmClient, responseText: string): Promise<void> {
  const result = await client.parseResponse(UPLOAD_CALL, responseText, uploadResultSchema);
  if (result?.blSkip) throw new DsmError("already_exists", `${UPLOAD_CALL.api} skipped the file`);
}
