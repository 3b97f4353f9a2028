import { getBaseName, getParentPath, joinPath, ROOT_PATH } from "@homebay/shared";
import type { DsmClient } from "../client.ts";
import { ignoredDataSchema } from "../schemas.ts";
import { assertValidName, assertValidPath } from "./validation.ts";

const CREATE_CALL = { api: "SYNO.FileStation.CreateFolder", version: 2, method: "create" };

function sendCreateRequest(client: DsmClient, path: string, forceParent: boolean): Promise<void> {
  const parameters = {
    folder_path: [getParentPath(path)],
    name: [getBaseName(path)],
    force_parent: forceParent,
  };
  return client.sendWriteRequest({ ...CREATE_CALL, parameters }, ignoredDataSchema);
}

/** Returns the new path. Throws `already_exists` when the name is taken. */
export async function createDirectory(
  client: DsmClient,
  parentPath: string,
  name: string,
): Promise<string> {
  assertValidPath(parentPath);
  assertValidName(name);
  const path = joinPath(parentPath, name);
  await sendCreateRequest(client, path, false);
  return path;
}

/** Creates `path` and its missing ancestors below the share. An existing directory is accepted. */
export async function ensureDirectory(client: DsmClient, path: string): Promise<void> {
  assertValidPath(path);
  if (getParentPath(path) !== ROOT_PATH) await sendCreateRequest(client, path, true);
}
