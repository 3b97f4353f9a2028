import type { SimulatorAccount } from "../accounts.ts";
import { createSuccess } from "../http/response.ts";
import type { Volume } from "../volume/volume.ts";
import { type AuthenticatedApi, ENTRY_CGI } from "../webapi/api.ts";
import { createLegacyTasks, createTasks } from "./createTask.ts";
import { createActionMethods } from "./taskActions.ts";
import { listTasks } from "./taskList.ts";
import { DEFAULT_DESTINATION, type DownloadTaskOptions, TaskQueue } from "./taskQueue.ts";

export interface DownloadStationOptions {
  /** The tasks at start. Default: none, or the sample tasks with `withSamples`. */
  tasks?: DownloadTaskOptions[];
  /** Without the leading slash; null when unset. Default: `downloads`. */
  defaultDestination?: string | null;
  /** The status, size and speed of a task that a client creates. Default: 2 GiB at 4 MiB/s. */
  newTask?: Partial<DownloadTaskOptions>;
}

const PACKAGE_ACCESS = { access: "account", packageId: "DownloadStation" } as const;

export function createDownloadStationApis(
  volume: Volume,
  accounts: SimulatorAccount[],
  options: DownloadStationOptions = {},
): AuthenticatedApi[] {
  const { tasks = [], defaultDestination = DEFAULT_DESTINATION, newTask = {} } = options;
  const queue = new TaskQueue(volume, accounts);
  for (const task of tasks) queue.addTask(task);
  const creationContext = { queue, volume, defaultDestination, newTask };

  return [
    {
      ...PACKAGE_ACCESS,
      name: "SYNO.DownloadStation.Task",
      path: "DownloadStation/task.cgi",
      versions: [1, 3],
      methods: {
        list: (call) => listTasks(queue, call),
        create: (call) => createLegacyTasks(creationContext, call),
        ...createActionMethods(queue),
      },
    },
    {
      ...PACKAGE_ACCESS,
      ...ENTRY_CGI,
      name: "SYNO.DownloadStation2.Task",
      versions: [1, 2],
      methodVersions: { create: [2, 2] },
      methods: { create: (call) => createTasks(creationContext, call) },
    },
    {
      ...PACKAGE_ACCESS,
      name: "SYNO.DownloadStation.Info",
      path: "DownloadStation/info.cgi",
      versions: [1, 2],
      methods: {
        getconfig: ({ request }) =>
          createSuccess({
            bt_max_download: 0,
            bt_max_upload: 500,
            default_destination: request.version >= 2 ? defaultDestination : undefined,
            http_max_download: 0,
          }),
      },
    },
  ];
}
