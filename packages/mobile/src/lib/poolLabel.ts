import type { StoragePool } from "@homebay/shared";
import { i18n } from "../locales/i18n.ts";

export function getPoolLabel({
  kind,
  number,
  name,
}: Pick<StoragePool, "kind" | "number" | "name">): string {
  return number === null ? name : i18n.t(`overview.storage.${kind}`, { number });
}
