import { randomBytes } from "node:crypto";
import { findAccount, type SimulatorAccount } from "../accounts.ts";
import { getCookie, type SimulatorRequest } from "../http/request.ts";
import { createSuccess, type Envelope, type SimulatorResponse } from "../http/response.ts";
import { ApiError } from "../webapi/errors.ts";
import type { ParameterReader } from "../webapi/parameters.ts";
import { PHOTO_STATION_ERROR } from "./errors.ts";

const MAX_FAILED_LOGINS = 5;

function getToken(request: SimulatorRequest): string {
  return getCookie(request, "PHPSESSID") ?? "";
}

function describeSession(token: string, { name, isAdmin }: SimulatorAccount): object {
  return {
    allow_download: true,
    is_admin: isAdmin,
    permission: { browse: true, manage: isAdmin, upload: isAdmin },
    reg_syno_user: true,
    sid: token,
    username: name,
  };
}

/** Photo Station's logins. It uses the DSM accounts but does not accept a DSM sid. */
export class PhotoStationSessions {
  private readonly accountsByToken = new Map<string, SimulatorAccount>();
  private readonly accounts: SimulatorAccount[];
  private failedLoginCount = 0;

  constructor(accounts: SimulatorAccount[]) {
    this.accounts = accounts;
  }

  findSessionAccount(request: SimulatorRequest): SimulatorAccount | undefined {
    return this.accountsByToken.get(getToken(request));
  }

  createSession(parameters: ParameterReader): SimulatorResponse {
    if (this.failedLoginCount >= MAX_FAILED_LOGINS)
      throw new ApiError(PHOTO_STATION_ERROR.tooManyAttempts);
    const account = findAccount(this.accounts, parameters.getString("username"));
    if (account?.password !== parameters.getString("password")) {
      this.failedLoginCount += 1;
      throw new ApiError(PHOTO_STATION_ERROR.wrongCredentials);
    }
    if (account.deniedPackages?.includes("PhotoStation"))
      throw new ApiError(PHOTO_STATION_ERROR.noPrivilege);

    this.failedLoginCount = 0;
    const token = randomBytes(13).toString("hex");
    this.accountsByToken.set(token, account);
    return {
      ...createSuccess(describeSession(token, account)),
      headers: { "Set-Cookie": `PHPSESSID=${token}; path=/` },
    };
  }

  /** An expired token is an anonymous visitor: the call succeeds, without `username`. */
  checkSession(request: SimulatorRequest): Envelope {
    const account = this.findSessionAccount(request);
    return createSuccess(
      account
        ? describeSession(getToken(request), account)
        : { is_admin: false, reg_syno_user: false },
    );
  }

  deleteSession(request: SimulatorRequest): Envelope {
    this.accountsByToken.delete(getToken(request));
    return createSuccess();
  }

  clear(): void {
    this.accountsByToken.clear();
  }
}
