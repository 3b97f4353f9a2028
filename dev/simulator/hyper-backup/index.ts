import { pickBy } from "es-toolkit";
import { createSuccess } from "../http/response.ts";
import { formatNasTime, getLastDailyOccurrence } from "../nasTime.ts";
import { DAY_MS } from "../units.ts";
import { type AuthenticatedApi, ENTRY_CGI } from "../webapi/api.ts";

interface BackupTask {
  name: string;
  /** DSM's `last_bkp_result`, such as `done`, `failed`, `partial` or `none`. */
  lastResult: string;
}

export interface HyperBackupOptions {
  /** Each runs daily at 03:00 NAS time. Default: one task that succeeded. */
  tasks?: BackupTask[];
}

const DEFAULT_TASKS: BackupTask[] = [{ name: "照片备份", lastResult: "done" }];
const BACKUP_HOUR = 3;
const BACKUP_DURATION_MS = 42_000;
const IDLE_STATE = { state: "backupable", status: "none" };

/** Hyper Backup omits the seconds. */
function formatBackupTime(epochMs: number): string {
  return formatNasTime(epochMs).slice(0, -3);
}

function describeLastRun({ lastResult }: BackupTask, additionalKeys: string[]): object {
  const startedAtMs = getLastDailyOccurrence(BACKUP_HOUR);
  const hasRun = lastResult !== "none";
  const fields = {
    last_bkp_end_time: hasRun ? formatBackupTime(startedAtMs + BACKUP_DURATION_MS) : "",
    last_bkp_result: lastResult,
    last_bkp_time: hasRun ? formatBackupTime(startedAtMs) : "",
    next_bkp_time: formatBackupTime(startedAtMs + DAY_MS),
  };
  return pickBy(fields, (_, key) =>
    additionalKeys.includes(key === "last_bkp_end_time" ? "last_bkp_time" : key),
  );
}

export function createHyperBackupApis({
  tasks = DEFAULT_TASKS,
}: HyperBackupOptions = {}): AuthenticatedApi[] {
  return [
    {
      ...ENTRY_CGI,
      name: "SYNO.Backup.Task",
      versions: [1, 2],
      methodVersions: { list: [1, 1], status: [1, 1] },
      access: "admin",
      methods: {
        list: () =>
          createSuccess({
            task_list: tasks.map(({ name }, index) => ({
              ...IDLE_STATE,
              name,
              task_id: index + 1,
            })),
            total: tasks.length,
          }),
        status: ({ parameters }) => {
          const taskId = parameters.getNumber("task_id");
          const task = tasks[taskId - 1];
          if (!task) throw parameters.createError("task_id");
          return createSuccess({
            ...IDLE_STATE,
            ...describeLastRun(task, parameters.getStringList("additional", [])),
            // DSM reports this code after a successful run too.
            last_bkp_error_code: 4401,
            task_id: taskId,
          });
        },
      },
    },
  ];
}
