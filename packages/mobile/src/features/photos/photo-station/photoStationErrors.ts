import { hasDsmErrorCode } from "@homebay/dsm";
import { ConnectionError } from "@homebay/shared";
import { UserFacingError } from "../../../lib/errorMessage.ts";
import { i18n } from "../../../locales/i18n.ts";

type ErrorReason = "notInstalled" | "unreachable" | "notHttps" | "notPermitted";

export function createPhotoStationError(reason: ErrorReason): UserFacingError {
  return new UserFacingError(i18n.t(`photos.photoStation.errors.${reason}`));
}

/** Replaces the errors whose usual message would send the user to DSM's address or settings. */
export function throwPhotoStationError(error: unknown): never {
  if (hasDsmErrorCode(error, "login_not_permitted")) throw createPhotoStationError("notPermitted");
  const code = error instanceof ConnectionError ? error.code : null;
  if (code === "tls_failed") throw createPhotoStationError("notHttps");
  if (code === "redirected") throw createPhotoStationError("notInstalled");
  if (code === "unreachable" || code === "timeout") throw createPhotoStationError("unreachable");
  throw error;
}
