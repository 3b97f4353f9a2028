import type { ConnectionErrorCode } from "@homebay/shared";
import type { CompanionErrorCode } from "@homebay/shared/companion";
import { UserFacingError } from "../../lib/errorMessage.ts";
import { i18n } from "../../locales/i18n.ts";

export type CompanionFailureCode =
  | CompanionErrorCode
  | ConnectionErrorCode
  | "not_configured"
  | "https_required"
  /** DSM's reverse proxy answered in place of the companion. */
  | "not_running"
  | "invalid_response"
  | "response_timeout"
  | "version_mismatch";

/** Neither a `ConnectionError` nor a `DsmError`, so nothing mistakes it for a failure of the NAS. */
export class CompanionError extends UserFacingError {
  override name = "CompanionError";
  readonly code: CompanionFailureCode;
  /** Fingerprint of the rejected certificate, with the two certificate codes. */
  readonly presentedSha256: string | undefined;

  constructor(code: CompanionFailureCode, presentedSha256?: string) {
    super(i18n.t(`ask.companion.errors.${code}`));
    this.code = code;
    this.presentedSha256 = presentedSha256;
  }
}

export function hasCompanionErrorCode(error: unknown, ...codes: CompanionFailureCode[]): boolean {
  return error instanceof CompanionError && codes.includes(error.code);
}

export function isSessionRejection(error: unknown): boolean {
  return hasCompanionErrorCode(error, "session_expired", "session_address_mismatch");
}

/** A later request can succeed without any change to the settings. */
export function isTransientFailure(error: unknown): boolean {
  return hasCompanionErrorCode(
    error,
    "connection_lost",
    "invalid_response",
    "nas_unreachable",
    "not_running",
    "response_timeout",
    "timeout",
    "unreachable",
  );
}

/** A result or a draft answers `expired` at first, and `not_found` once it has been purged. */
export function isExpiryError(error: unknown): boolean {
  return hasCompanionErrorCode(error, "expired", "not_found");
}
