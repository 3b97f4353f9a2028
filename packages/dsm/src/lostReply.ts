import { ConnectionError } from "@homebay/shared";
import { hasDsmErrorCode } from "./errors.ts";

/** True when a request was sent and no usable reply came, so it may have taken effect. */
export function isReplyLost(error: unknown): boolean {
  if (error instanceof ConnectionError) return error.code === "connection_lost";
  return hasDsmErrorCode(error, "timeout", "invalid_response");
}
