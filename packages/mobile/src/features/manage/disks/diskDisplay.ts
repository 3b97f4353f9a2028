import type { DiskSummary } from "@homebay/shared";
import { compact } from "es-toolkit";
import { i18n } from "../../../locales/i18n.ts";

export const HEALTH_TONES = { normal: "success", warning: "warning", failing: "danger" } as const;

export function formatDiskName({ name, bayNumber, expansionUnit }: DiskSummary): string {
  const bayName = bayNumber === null ? name : i18n.t("manage.disks.bay", { bayNumber });
  return compact([expansionUnit, bayName]).join(" ");
}

export function formatDiskModel({ vendor, model }: DiskSummary): string {
  return compact([vendor, model]).join(" ");
}

export function formatTemperature(tempC: number): string {
  return `${tempC}°C`;
}
