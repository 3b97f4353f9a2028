import { formatBytes, type StoragePool } from "@homebay/shared";
import { sumBy } from "es-toolkit";
import { formatSpeed, getFraction } from "../../lib/format.ts";
import { i18n } from "../../locales/i18n.ts";
import type { WidgetReading } from "../../services/widgets.ts";
import type { DownloadSummary } from "../../stores/overviewSnapshot.ts";
import { getCapacityColor } from "../../theme/capacityColor.ts";

export function createTextReading(value: string, caption: string): WidgetReading {
  return { value, caption, detail: "", meter: null };
}

function createMissingReading(caption: string): WidgetReading {
  return createTextReading(i18n.t("widgets.content.missingValue"), caption);
}

/** The sum of all pools. */
export function createStorageReading(pools: StoragePool[], isCurrent: boolean): WidgetReading {
  if (pools.length === 0) return createMissingReading(i18n.t("widgets.content.noStorage"));
  const usedBytes = sumBy(pools, (pool) => pool.usedBytes);
  const totalBytes = sumBy(pools, (pool) => pool.totalBytes);
  const fraction = getFraction(usedBytes, totalBytes);
  const [value = "", unit = ""] = formatBytes(totalBytes - usedBytes).split(" ");

  return {
    value,
    caption: i18n.t("overview.storage.available", { unit }),
    detail: `${formatBytes(usedBytes)} / ${formatBytes(totalBytes)}`,
    meter: { fraction, color: isCurrent ? getCapacityColor(fraction) : "field-border" },
  };
}

/** A count and a speed, never a title: other apps can read an Android widget's bitmap. */
export function createTasksReading(
  downloads: DownloadSummary | undefined,
  isInstalled: boolean,
): WidgetReading {
  if (!isInstalled) return createMissingReading(i18n.t("widgets.content.noDownloadPackage"));
  if (!downloads) return createMissingReading(i18n.t("widgets.content.noTasks"));

  return {
    value: String(downloads.runningCount),
    caption: i18n.t("widgets.content.runningTasks"),
    detail: downloads.runningCount > 0 ? formatSpeed(downloads.speedBps) : "",
    meter: null,
  };
}
