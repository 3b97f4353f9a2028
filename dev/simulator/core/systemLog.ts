import { range } from "es-toolkit";
import { createSuccess } from "../http/response.ts";
import { formatNasTime } from "../nasTime.ts";
import type { MethodHandlers } from "../webapi/api.ts";

export interface LogEntryOptions {
  level: "info" | "warn" | "err";
  message: string;
  /** Default: `SYSTEM`. */
  accountName?: string;
}

/** About 3 hours; not a round number, so the times look natural. */
const ENTRY_INTERVAL_MS = 11_237_000;
const DEFAULT_PAGE_SIZE = 50;

/** DSM writes its log in English, whatever the display language. */
const LOG_CYCLE: LogEntryOptions[] = [
  { level: "info", message: "Scheduled S.M.A.R.T. quick test on [Drive 1] completed." },
  { level: "info", message: "Backup task [照片备份] finished successfully." },
  { level: "warn", message: "Host [203.0.113.45] was blocked via [SSH]." },
  { level: "info", message: "Shared folder [photo] was edited.", accountName: "admin" },
  { level: "info", message: "System time was synchronized with the NTP server." },
  { level: "err", message: "Failed to send email. (Connection timed out.)" },
  { level: "info", message: "Internal disks woke up from hibernation." },
  { level: "info", message: "Recycle bin of [downloads] was emptied.", accountName: "admin" },
  { level: "info", message: "[LAN 1] link up." },
  { level: "warn", message: "[LAN 1] link down." },
  { level: "info", message: "Data scrubbing on [Storage Pool 1] finished." },
  { level: "info", message: "Settings of user [小林] were changed.", accountName: "admin" },
];
const DEFAULT_ENTRIES = range(20).flatMap(() => LOG_CYCLE);

/** Pages by `start`; `offset` is ignored. */
export function createLogMethods(
  entries: readonly LogEntryOptions[] = DEFAULT_ENTRIES,
): MethodHandlers {
  const createdAtMs = Date.now();
  const countEntries = (level: LogEntryOptions["level"]): number =>
    entries.filter((entry) => entry.level === level).length;

  return {
    list: ({ parameters }) => {
      const start = parameters.getNumber("start", 0);
      const end = start + parameters.getNumber("limit", DEFAULT_PAGE_SIZE);
      const items = entries.slice(start, end).map(({ level, message, accountName }, index) => ({
        descr: message,
        level,
        logtype: "系统",
        orginalLogType: "system",
        time: formatNasTime(createdAtMs - (start + index) * ENTRY_INTERVAL_MS),
        who: accountName ?? "SYSTEM",
      }));
      return createSuccess({
        errorCount: countEntries("err"),
        infoCount: countEntries("info"),
        items,
        total: entries.length,
        warnCount: countEntries("warn"),
      });
    },
  };
}
