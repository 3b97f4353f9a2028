import { createSuccess } from "@homebay/dev/simulator/index.ts";
import { listDownloadTasks } from "@homebay/dsm/download-station";
import { listDirectory } from "@homebay/dsm/file-station";
import {
  listDisks,
  listLogPage,
  listPackageUpdates,
  listSmartAttributes,
} from "@homebay/dsm/manage";
import { getStorageUsage } from "@homebay/dsm/status";
import { startSignedInNas } from "../support/dsmClient.ts";

const TASK_API = "SYNO.DownloadStation.Task";
const LOG_API = "SYNO.Core.SyslogClient.Log";
const STORAGE_API = "SYNO.Storage.CGI.Storage";
/** A time of -1, read as an unsigned 64-bit integer. */
const CORRUPT_TIME = 2 ** 64;

const listTasks = (client) => listDownloadTasks(client, { account: "admin", isAdmin: true });
const listFiles = (client) => listDirectory(client, { path: "/downloads", filter: "file" });
const listLogEntries = async (client) => (await listLogPage(client, null, null)).entries;

/** `changes` replace fields of the first element of `data[listKey]` in each response of `api`. */
function changeFirstEntry(simulator, api, listKey, changes) {
  simulator.overrideResponse({ api }, async (_, runRealHandler) => {
    const response = await runRealHandler();
    Object.assign(response.data[listKey][0], changes);
    return response;
  });
}

test.each([
  [TASK_API, "tasks", listTasks],
  [LOG_API, "items", listLogEntries],
  [STORAGE_API, "disks", listDisks],
  [STORAGE_API, "volumes", async (client) => (await getStorageUsage(client, true)).pools],
])("%s with %s: null is an empty list", async (api, listKey, listEntries) => {
  const { client, simulator } = await startSignedInNas();
  simulator.overrideResponse({ api }, () => createSuccess({ [listKey]: null }));

  expect(await listEntries(client)).toEqual([]);
});

test("a null S.M.A.R.T. table is an empty list", async () => {
  const { client, simulator } = await startSignedInNas();
  simulator.overrideResponse({ method: "get_health_info" }, () =>
    createSuccess({ healthInfo: { smartInfo: null } }),
  );

  expect(await listSmartAttributes(client, "/dev/sda")).toEqual([]);
});

test.each([
  [TASK_API, { title: null, username: null, additional: null }, "tasks", listTasks],
  [TASK_API, { additional: { detail: { create_time: CORRUPT_TIME } } }, "tasks", listTasks],
  ["SYNO.FileStation.List", { additional: { time: { mtime: CORRUPT_TIME } } }, "files", listFiles],
  [LOG_API, { level: null }, "items", listLogEntries],
  [STORAGE_API, { device: null }, "disks", listDisks],
  ["SYNO.Core.Package", { name: null, version: null }, "packages", listPackageUpdates],
  ["SYNO.Core.Package.Server", { version: null }, "packages", listPackageUpdates],
])(
  "one entry of %s with %j does not shorten the list",
  async (api, changes, listKey, listEntries) => {
    const { client, simulator } = await startSignedInNas({ withSamples: true });
    const expectedCount = (await listEntries(client)).length;
    changeFirstEntry(simulator, api, listKey, changes);

    expect(await listEntries(client)).toHaveLength(expectedCount);
  },
);

test("the download status unknown is a failure", async () => {
  const tasks = [{ title: "a", status: "unknown" }];
  const { client } = await startSignedInNas({ downloadStation: { tasks } });

  expect(await listTasks(client)).toMatchObject([{ state: "error", failureReason: "unknown" }]);
});
