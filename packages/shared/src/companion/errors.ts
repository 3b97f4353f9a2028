import { z } from "zod";

const companionErrorCodeSchema = z.enum([
  "invalid_request",
  /** The NAS rejected the sid when the companion presented it. */
  "session_expired",
  /** The NAS bound the sid to the phone's address and ignored the forwarded address. */
  "session_address_mismatch",
  /** Not an administrator, or the account lacks the File Station privilege. */
  "forbidden",
  /** Unknown ID, or one that belongs to another account. */
  "not_found",
  /** The plan's state does not allow the action, or the policy revision is stale. */
  "invalid_state",
  /** A result or a draft is older than 24 hours. */
  "expired",
  /** An operation other than move or rename, or a plan warning that was not acknowledged. */
  "operation_not_allowed",
  /** Another plan is running, or too many requests are pending. */
  "busy",
  "internal_error",
  /** The companion cannot reach the NAS, or the NAS certificate does not match its pin. */
  "nas_unreachable",
]);
export type CompanionErrorCode = z.infer<typeof companionErrorCodeSchema>;

export const HTTP_STATUS_BY_ERROR_CODE: Record<CompanionErrorCode, number> = {
  invalid_request: 400,
  session_expired: 401,
  session_address_mismatch: 401,
  forbidden: 403,
  not_found: 404,
  invalid_state: 409,
  expired: 410,
  operation_not_allowed: 422,
  busy: 429,
  internal_error: 500,
  nas_unreachable: 502,
};

/** DSM's reverse proxy can replace the body of a 403, 404 or 5xx response with HTML. */
export const errorResponseSchema = z.object({
  /** `message` is technical English, not text for users. */
  error: z.object({ code: companionErrorCodeSchema, message: z.string() }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
