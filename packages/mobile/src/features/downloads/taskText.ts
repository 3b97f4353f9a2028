import { type DownloadTask, formatBytes } from "@homebay/shared";
import { formatDuration, formatSpeed } from "../../lib/format.ts";
import { i18n } from "../../locales/i18n.ts";

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3_600;
const MAX_HOURS_WITH_MINUTES = 9;

/** Adds the minutes to a few hours, where the hours alone could understate the wait by half. */
function formatTimeLeft(seconds: number): string {
  const hours = Math.floor(seconds / SECONDS_PER_HOUR);
  const remainder = seconds % SECONDS_PER_HOUR;
  const hasMinutes =
    hours > 0 && hours <= MAX_HOURS_WITH_MINUTES && remainder >= SECONDS_PER_MINUTE;
  const duration = (hasMinutes ? [seconds, remainder] : [seconds]).map(formatDuration).join(" ");
  return i18n.t("downloads.timeLeft", { duration });
}

export function formatTaskStatus({ state, phase, unrecognizedStatus }: DownloadTask): string {
  if (unrecognizedStatus) {
    return i18n.t("downloads.unrecognizedStatus", { status: unrecognizedStatus });
  }
  return i18n.t(`downloads.statuses.${phase ?? state}`);
}

/** Returns the one fact that matters most beside the status, or null. */
export function formatTaskNote(task: DownloadTask): string | null {
  const { failureReason, sizeBytes, speedBps } = task;
  if (failureReason) return i18n.t(`downloads.failureReasons.${failureReason}`);
  if (sizeBytes === 0) return i18n.t("downloads.unknownSize");
  if (task.phase === "seeding") {
    return i18n.t("downloads.shareRatio", { ratio: (task.uploadedBytes / sizeBytes).toFixed(2) });
  }
  const remainingBytes = sizeBytes - task.downloadedBytes;
  if (task.state !== "downloading" || speedBps === 0 || remainingBytes <= 0) return null;
  return formatTimeLeft(Math.ceil(remainingBytes / speedBps));
}

/** Returns the speed of a task that is receiving data, and the known size of any other. */
export function formatTaskReading(task: DownloadTask): string | null {
  if (task.state === "downloading" && !task.phase) return formatSpeed(task.speedBps);
  return task.sizeBytes > 0 ? formatBytes(task.sizeBytes) : null;
}
