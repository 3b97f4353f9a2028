import { DsmError, hasDsmErrorCode } from "@homebay/dsm";
import { ConnectionError } from "@homebay/shared";

/**
 * Classifies an error after which no further call can be trusted to work. Returns null for an
 * error that concerns a single call.
 */
export function getSessionFailure(error: unknown): "session_expired" | "nas_unreachable" | null {
  if (hasDsmErrorCode(error, "session_expired")) return "session_expired";
  const isUnanswered = hasDsmErrorCode(error, "timeout", "invalid_response");
  return error instanceof ConnectionError || isUnanswered ? "nas_unreachable" : null;
}

/** True when DSM refused one call, and other calls can still succeed. */
export function isCallFailure(error: unknown): error is DsmError {
  return error instanceof DsmError && getSessionFailure(error) === null;
}
