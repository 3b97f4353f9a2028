import { DsmError } from "./errors.ts";

type NumberedError = DsmError & { errorNumber: number };

/** True when DSM answered with an error, as opposed to a timeout or a lost connection. */
export function hasErrorNumber(error: unknown): error is NumberedError {
  return error instanceof DsmError && error.errorNumber !== null;
}

/** True when DSM answered with an error and the session is intact. */
export function isRefusal(error: unknown): error is NumberedError {
  return hasErrorNumber(error) && error.code !== "session_expired";
}
