import { z } from "zod";
import type { DsmClient, DsmCredentials } from "./client.ts";
import { hasDsmErrorCode } from "./errors.ts";
import { ignoredDataSchema } from "./schemas.ts";

/** DSM's default. An idle timer or a restart can end a session earlier. */
export const SESSION_LIFETIME_DAYS = 7;

const AUTH_API = { api: "SYNO.API.Auth", version: 6 };
/** DSM refuses an invented session name to accounts that are not administrators. */
const SESSION_NAME = "FileStation";

export interface LoginInput {
  account: string;
  password: string;
  otpCode?: string;
}

const credentialsSchema = z
  .object({ sid: z.string().regex(/^[\x21-\x7e]+$/), synotoken: z.string().optional() })
  .transform(({ sid, synotoken }) => ({ sid, synoToken: synotoken ?? null }));
const userSchema = z.object({ username: z.string().min(1) });
const fileStationInfoSchema = z.object({ is_manager: z.boolean() });

/** Never retried: DSM blocks the client's address after a few failures. */
export function logIn(
  client: DsmClient,
  { account, password, otpCode }: LoginInput,
): Promise<DsmCredentials> {
  const parameters = {
    account,
    passwd: password,
    session: SESSION_NAME,
    format: "sid",
    otp_code: otpCode,
  };
  return client.sendWriteRequest({ ...AUTH_API, method: "login", parameters }, credentialsSchema);
}

export function logOut(client: DsmClient): Promise<void> {
  return client.sendWriteRequest(
    { ...AUTH_API, method: "logout", parameters: { session: SESSION_NAME } },
    ignoredDataSchema,
  );
}

/** Returns DSM's spelling of the account that owns the sid. */
export async function getAccountName(client: DsmClient, signal?: AbortSignal): Promise<string> {
  const request = { api: "SYNO.Core.NormalUser", version: 1, method: "get", signal };
  return (await client.sendReadRequest(request, userSchema)).username;
}

async function canCallAdminApi(client: DsmClient, signal?: AbortSignal): Promise<boolean> {
  try {
    const request = { api: "SYNO.DSM.Network", version: 2, method: "list", signal };
    await client.sendReadRequest(request, ignoredDataSchema);
    return true;
  } catch (error) {
    if (hasDsmErrorCode(error, "permission_denied")) return false;
    throw error;
  }
}

/** Throws `permission_denied` for an account without the File Station privilege. */
export async function isFileStationManager(
  client: DsmClient,
  signal?: AbortSignal,
): Promise<boolean> {
  const request = { api: "SYNO.FileStation.Info", version: 2, method: "get", signal };
  return (await client.sendReadRequest(request, fileStationInfoSchema)).is_manager;
}

export async function isAdministrator(client: DsmClient, signal?: AbortSignal): Promise<boolean> {
  try {
    return await isFileStationManager(client, signal);
  } catch (error) {
    if (hasDsmErrorCode(error, "permission_denied")) return canCallAdminApi(client, signal);
    throw error;
  }
}
