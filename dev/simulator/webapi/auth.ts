import { findAccount, type SimulatorAccount } from "../accounts.ts";
import { createSuccess, type SimulatorResponse } from "../http/response.ts";
import type { AnonymousApi, AnonymousCall } from "./api.ts";
import { ApiError } from "./errors.ts";
import type { ParameterReader } from "./parameters.ts";
import type { SessionStore } from "./sessions.ts";

const AUTH_ERROR = {
  wrongCredentials: 400,
  permissionDenied: 402,
  otpRequired: 403,
  wrongOtp: 404,
  addressBlocked: 407,
} as const;

const DEFAULT_AUTO_BLOCK_LIMIT = 10;
const APPLICATION_SESSION_NAMES = ["FileStation", "DownloadStation", "VideoStation"];

export function createAuthApi(
  accounts: SimulatorAccount[],
  sessions: SessionStore,
  autoBlockLimit: number = DEFAULT_AUTO_BLOCK_LIMIT,
): AnonymousApi {
  const failureCounts = new Map<string, number>();

  function verifyCredentials(parameters: ParameterReader, clientAddress: string): SimulatorAccount {
    const failureCount = failureCounts.get(clientAddress) ?? 0;
    if (failureCount >= autoBlockLimit) throw new ApiError(AUTH_ERROR.addressBlocked);

    const account = findAccount(accounts, parameters.getString("account", ""));
    if (account?.password !== parameters.getString("passwd", "")) {
      failureCounts.set(clientAddress, failureCount + 1);
      throw new ApiError(AUTH_ERROR.wrongCredentials);
    }
    const otpCode = parameters.getString("otp_code", "");
    if (account.otpCode && !otpCode) throw new ApiError(AUTH_ERROR.otpRequired);
    if (account.otpCode && account.otpCode !== otpCode) {
      failureCounts.set(clientAddress, failureCount + 1);
      throw new ApiError(AUTH_ERROR.wrongOtp);
    }
    failureCounts.delete(clientAddress);
    return account;
  }

  function handleLogin({ request, parameters }: AnonymousCall): SimulatorResponse {
    const clientAddress = sessions.getClientAddress(request);
    const account = verifyCredentials(parameters, clientAddress);
    const sessionName = parameters.getString("session", "FileStation");
    if (!account.isAdmin && !APPLICATION_SESSION_NAMES.includes(sessionName)) {
      throw new ApiError(AUTH_ERROR.permissionDenied);
    }

    const sid = sessions.createSession(account, clientAddress);
    const envelope = createSuccess({ is_portal_port: false, sid });
    if (parameters.getString("format", "cookie") === "sid") return envelope;
    return { ...envelope, headers: { "Set-Cookie": `id=${sid};path=/;HttpOnly` } };
  }

  return {
    name: "SYNO.API.Auth",
    path: "auth.cgi",
    versions: [1, 6],
    access: "anonymous",
    methods: {
      login: handleLogin,
      logout: ({ request }) => {
        sessions.deleteSession(request);
        return createSuccess();
      },
    },
  };
}
