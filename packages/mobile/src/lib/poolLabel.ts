import type { StoragePool } from "@homebay/shared";
import { i18n } from "../locales/i18n.ts";

export function getPoolLabel({ kind, number, name }: StoragePool): string {
  return number === null ? name : i18n.t(`overview.storage.${kind}`, { number });
}
