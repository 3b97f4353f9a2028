import { getBaseName, RECYCLE_BIN_NAME, ROOT_PATH } from "@homebay/shared";
import { i18n } from "../locales/i18n.ts";

/** Returns the name that users see for the last segment of `path`. */
export function formatEntryName(path: string): string {
  if (path === ROOT_PATH) return i18n.t("files.root");
  const name = getBaseName(path);
  return name === RECYCLE_BIN_NAME ? i18n.t("files.recycleBin") : name;
}
