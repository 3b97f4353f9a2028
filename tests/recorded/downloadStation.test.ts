import { getDefaultDestination, listDownloadTasks } from "@homebay/dsm/download-station";
import { createRecordedClient } from "./recordedClient.ts";

async function listRecordedTasks() {
  const client = await createRecordedClient({
    "SYNO.DownloadStation.Task list": "recorded/download-station-task.list.json",
  });
  return listDownloadTasks(client, { account: "example-user", isAdmin: false });
}

test("parses the source, state and failure reason of each task", async () => {
  const tasks = await listRecordedTasks();

  expect(tasks.map((task) => [task.id, task.source, task.state, task.failureReason])).toEqual([
    ["dbid_86", "magnet", "downloading", null],
    ["dbid_164", "magnet", "downloading", null],
    ["dbid_486", "magnet", "downloading", null],
    ["dbid_518", "magnet", "paused", null],
    ["dbid_522", "magnet", "finished", null],
    ["dbid_531", "url", "finished", null],
    ["dbid_533", "url", "error", "unknown"],
    ["dbid_549", "url", "error", "brokenLink"],
  ]);
});

test("parses the size, destination and times of a finished task", async () => {
  const tasks = await listRecordedTasks();

  expect(tasks.find(({ id }) => id === "dbid_522")).toMatchObject({
    sizeBytes: 5_731_285_821,
    destination: "/Folder/containing/downloads",
    createdAt: "2020-06-07T21:00:06.000Z",
    completedAt: "2020-06-07T21:29:11.000Z",
  });
});

test("parses a task whose size is not known yet", async () => {
  const tasks = await listRecordedTasks();

  expect(tasks.find(({ id }) => id === "dbid_486")).toMatchObject({
    sizeBytes: 0,
    peerCount: 50,
    completedAt: null,
  });
});

test("parses the default destination", async () => {
  const client = await createRecordedClient({
    "SYNO.DownloadStation.Info getconfig": "recorded/download-station-info.getconfig.json",
  });

  expect(await getDefaultDestination(client)).toBe("/downloads");
});
