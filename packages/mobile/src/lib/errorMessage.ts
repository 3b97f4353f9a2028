import { DsmError, isReplyLost } from "@homebay/dsm";
import { ConnectionError } from "@homebay/shared";
import { i18n } from "../locales/i18n.ts";

/** An error whose message is already translated and meant for the user. */
export class UserFacingError extends Error {
  override name = "UserFacingError";
}

function getDsmErrorMessage({ code, errorNumber }: DsmError): string {
  const message = i18n.t(`errors.dsm.${code}`);
  if (code !== "unknown" || errorNumber === null) return message;
  return i18n.t("errors.withErrorNumber", { message, errorNumber });
}

/** Returns Chinese text that names the cause of any error and a way forward. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof DsmError) return getDsmErrorMessage(error);
  if (error instanceof ConnectionError) return i18n.t(`errors.connection.${error.code}`);
  if (error instanceof UserFacingError) return error.message;
  return i18n.t("errors.unexpected");
}

/** For a write that fails when it is repeated: after a lost reply, it advises no retry. */
export function getWriteErrorMessage(error: unknown): string {
  return isReplyLost(error) ? i18n.t("errors.replyLost") : getErrorMessage(error);
}
