import { ADMIN_ACCOUNT, MEMBER_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { createSuccess } from "@homebay/dev/simulator/index.ts";
import { applyTaskAction, listDownloadTasks } from "@homebay/dsm/download-station";
import { range } from "es-toolkit";
import { startSignedInNas } from "../../support/dsmClient.ts";

const ADMIN = { account: ADMIN_ACCOUNT.name, isAdmin: true };
const RAW_TASK = {
  id: "dbid_1",
  title: "debian.iso",
  username: "admin",
  type: "bt",
  size: 2048,
  status: "downloading",
};

async function listRawTasks(tasks, identity = ADMIN) {
  const { client, simulator } = await startSignedInNas();
  simulator.overrideResponse({ api: "SYNO.DownloadStation.Task" }, () =>
    createSuccess({ tasks: tasks?.map((task) => ({ ...RAW_TASK, ...task })) }),
  );
  return listDownloadTasks(client, identity);
}

describe("listDownloadTasks", () => {
  test("returns a task in the data model", async () => {
    const task = {
      title: "春节.mp4",
      uri: "magnet:?xt=urn:btih:abc",
      destination: "video",
      status: "seeding",
      sizeBytes: 4096,
      uploadedBytes: 8192,
    };
    const { client } = await startSignedInNas({ downloadStation: { tasks: [task] } });

    expect(await listDownloadTasks(client, ADMIN)).toMatchObject([
      {
        title: "春节.mp4",
        owner: "admin",
        source: "magnet",
        destination: "/video",
        sizeBytes: 4096,
        downloadedBytes: 4096,
        uploadedBytes: 8192,
      },
    ]);
  });

  test("parses a string size, and reads absent counters as 0", async () => {
    expect(await listRawTasks([{ size: "0" }, { size: "2048" }])).toMatchObject([
      { sizeBytes: 0, downloadedBytes: 0, speedBps: 0 },
      { sizeBytes: 2048, downloadedBytes: 0, speedBps: 0 },
    ]);
  });

  test("returns all of 1,001 tasks in their order", async () => {
    const taskIds = range(1_001).map((index) => `dbid_${index}`);

    const tasks = await listRawTasks(taskIds.map((id) => ({ id })));

    expect(tasks.map(({ id }) => id)).toEqual(taskIds);
  });

  test("reads a reply without tasks as an empty list", async () => {
    expect(await listRawTasks(undefined)).toEqual([]);
  });

  test.each([
    ["seeding", { state: "finished", phase: "seeding" }],
    ["hash_checking", { state: "waiting", phase: "verifying" }],
    ["extracting", { state: "downloading", phase: "extracting" }],
    ["preprocessing", { state: "waiting", unrecognizedStatus: "preprocessing" }],
  ])("does not treat status %s as a failure", async (status, expected) => {
    const tasks = await listRawTasks([{ status, status_extra: null }]);

    expect(tasks).toMatchObject([{ ...expected, failureReason: null }]);
  });

  test.each([
    [{ status: "error", status_extra: { error_detail: "disk_full" } }, "diskFull"],
    [{ status: "disk_full" }, "diskFull"],
    [{ status: "error" }, "unknown"],
  ])("finds the failure reason in %j", async (task, failureReason) => {
    expect(await listRawTasks([task])).toMatchObject([{ state: "error", failureReason }]);
  });

  test("keeps only a member's own tasks, ignoring the case of the account", async () => {
    const rawTasks = [{ username: "admin" }, { username: "Lin" }];

    const tasks = await listRawTasks(rawTasks, { account: "lin", isAdmin: false });

    expect(tasks).toMatchObject([{ owner: "Lin" }]);
  });

  test("reports a missing package as api_missing", async () => {
    const { client } = await startSignedInNas({ packages: [] });

    await expect(listDownloadTasks(client, ADMIN)).rejects.toMatchObject({ code: "api_missing" });
  });

  test("reports a missing privilege as permission_denied", async () => {
    const account = { ...MEMBER_ACCOUNT, deniedPackages: ["DownloadStation"] };
    const { client } = await startSignedInNas({ accounts: [account] }, account);

    await expect(
      listDownloadTasks(client, { account: account.name, isAdmin: false }),
    ).rejects.toMatchObject({ code: "permission_denied" });
  });
});

describe("applyTaskAction", () => {
  const tasks = [
    { title: "a.iso", status: "downloading" },
    { title: "b.iso", status: "paused" },
  ];

  test.each([
    ["pause", ["dbid_1"], ["paused", "paused"]],
    ["resume", ["dbid_2"], ["downloading", "downloading"]],
    ["delete", ["dbid_1", "dbid_2"], []],
  ])("%s changes the tasks %j", async (action, taskIds, expectedStates) => {
    const { client } = await startSignedInNas({ downloadStation: { tasks } });

    await applyTaskAction(client, action, taskIds);

    const states = (await listDownloadTasks(client, ADMIN)).map(({ state }) => state);
    expect(states).toEqual(expectedStates);
  });

  test("throws a task's error from inside a successful reply", async () => {
    const { client } = await startSignedInNas({ downloadStation: { tasks } });

    await expect(applyTaskAction(client, "pause", ["dbid_1", "dbid_2"])).rejects.toMatchObject({
      code: "download_task_changed",
      message: expect.stringContaining("dbid_2"),
    });
  });
});
