import { ConnectionError } from "@homebay/shared";
import type { AxiosInstance } from "axios";
import { z } from "zod";
import { encodePlainParameters } from "../encoding.ts";
import { DsmError, hasDsmErrorCode } from "../errors.ts";
import { ignoredDataSchema } from "../schemas.ts";
import { sendPhotoStationRequest } from "./photoStationRequest.ts";

const AUTH_API = "SYNO.PhotoStation.Auth";

export interface PhotoStationLogin {
  token: string;
  /** As Photo Station spells it. */
  account: string;
}

const apiListSchema = z.record(z.string(), z.unknown());
const loginSchema = z
  // The token goes into a Cookie header, so only the characters of a PHP session ID pass.
  .object({ sid: z.string().regex(/^[\w,-]+$/), username: z.string() })
  .transform(({ sid, username }): PhotoStationLogin => ({ token: sid, account: username }));
const identitySchema = z.object({ username: z.string() }).nullable().catch(null);

/** Needs no login. Rejects when the origin cannot be reached. */
export async function isPhotoStationInstalled(http: AxiosInstance): Promise<boolean> {
  try {
    const apis = await sendPhotoStationRequest(
      http,
      { api: "SYNO.API.Info", method: "query", parameters: { query: "all" } },
      apiListSchema,
    );
    return AUTH_API in apis;
  } catch (error) {
    // Without the package, the web server sends an error page or redirects to DSM.
    const isRedirect = error instanceof ConnectionError && error.code === "redirected";
    if (isRedirect || hasDsmErrorCode(error, "invalid_response")) return false;
    throw error;
  }
}

/** Is never repeated: Photo Station locks an account after a few failures. */
export function logInToPhotoStation(
  http: AxiosInstance,
  { account, password }: { account: string; password: string },
): Promise<PhotoStationLogin> {
  const parameters = { username: account, password };
  return sendPhotoStationRequest(http, { api: AUTH_API, method: "login", parameters }, loginSchema);
}

/** What a proxy route must add to each request of a login. */
export function encodePhotoStationToken(token: string): { cookie: string; query: string } {
  return { cookie: `PHPSESSID=${token}`, query: encodePlainParameters({ SynoToken: token }) };
}

export function logOutOfPhotoStation(http: AxiosInstance): Promise<void> {
  return sendPhotoStationRequest(http, { api: AUTH_API, method: "logout" }, ignoredDataSchema);
}

/** Throws `session_expired` unless the token that `http` sends still belongs to `account`. */
export async function assertLoggedIn(
  http: AxiosInstance,
  account: string,
  signal?: AbortSignal,
): Promise<void> {
  const identity = await sendPhotoStationRequest(
    http,
    { api: AUTH_API, method: "checkauth", signal },
    identitySchema,
  ).catch((error: unknown) => {
    if (hasDsmErrorCode(error, "permission_denied", "login_not_permitted")) return null;
    throw error;
  });
  if (identity?.username.toLowerCase() !== account.toLowerCase()) {
    throw new DsmError("session_expired", `${AUTH_API} checkauth`);
  }
}
