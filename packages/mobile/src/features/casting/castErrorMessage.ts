import { getErrorMessage } from "../../lib/errorMessage.ts";
import { i18n } from "../../locales/i18n.ts";
import { CastError } from "./receiver.ts";

/** True for the native module's rejection of a search or a `lan` route. */
export function isWifiUnavailable(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "wifi_unavailable";
}

export function getCastErrorMessage(error: unknown): string {
  if (isWifiUnavailable(error)) return i18n.t("casting.errors.wifi_unavailable");
  return error instanceof CastError
    ? i18n.t(`casting.errors.${error.code}`)
    : getErrorMessage(error);
}
