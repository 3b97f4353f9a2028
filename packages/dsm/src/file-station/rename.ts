import { getParentPath, joinPath } from "@homebay/shared";
import type { DsmClient } from "../client.ts";
import { ignoredDataSchema } from "../schemas.ts";
import { assertRemovablePath, assertValidName } from "./validation.ts";

const RENAME_CALL = { api: "SYNO.FileStation.Rename", version: 2, method: "rename" };

/** Returns the new path. Never overwrites: a taken name throws `already_exists`. */
export async function renameEntry(client: DsmClient, path: string, name: string): Promise<string> {
  assertRemovablePath(path);
  assertValidName(name);
  const parameters = { path: [path], name: [name] };
  await client.sendWriteRequest({ ...RENAME_CALL, parameters }, ignoredDataSchema);
  return joinPath(getParentPath(path), name);
}
