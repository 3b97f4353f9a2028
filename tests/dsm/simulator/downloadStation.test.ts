import { existsSync } from "node:fs";
import { setTimeout as delay } from "node:timers/promises";
import { MEMBER_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { startNas } from "./rawClient.ts";

const TASK_API = "SYNO.DownloadStation.Task";
const CREATE = ["SYNO.DownloadStation2.Task", 2, "create"];
const MAGNET = `magnet:?xt=urn:btih:${"a".repeat(40)}&dn=Rain,Wind`;
const LINK_PARAMETERS = { type: '"url"', url: JSON.stringify([MAGNET]), create_list: false };
const TORRENT = { fieldName: "torrent", fileName: "a.torrent", content: "d4:infod4:name6:春节ee" };

async function listTasks(nas) {
  return (await nas.callApi(TASK_API, 1, "list")).data.tasks;
}

test("the documented API splits a link at commas", async () => {
  const nas = await startNas();

  await nas.callApi(TASK_API, 3, "create", { uri: MAGNET });

  expect(await listTasks(nas)).toMatchObject([{ title: "Rain" }, { status: "error" }]);
});

test("the documented torrent upload gives 101", async () => {
  const nas = await startNas();

  expect((await nas.postMultipart(TASK_API, 3, "create", {}, TORRENT)).error.code).toBe(101);
});

test("DownloadStation2 accepts a torrent", async () => {
  const nas = await startNas();

  await nas.postMultipart(
    ...CREATE,
    { type: '"file"', create_list: false, file: '["torrent"]' },
    TORRENT,
  );

  expect(await listTasks(nas)).toMatchObject([{ title: "春节", type: "bt" }]);
});

test("a destination with a leading slash does not exist", async () => {
  const nas = await startNas();

  const envelope = await nas.callApi(...CREATE, {
    ...LINK_PARAMETERS,
    destination: '"/downloads"',
  });

  expect(envelope.error.code).toBe(403);
});

test("a task finishes with time and leaves its file", async () => {
  const nas = await startNas({ downloadStation: { newTask: { sizeBytes: 100 } } });

  await nas.callApi(...CREATE, LINK_PARAMETERS);
  await delay(5);

  expect(await listTasks(nas)).toMatchObject([{ status: "finished" }]);
  expect(existsSync(nas.simulator.getLocalPath("/downloads/Rain,Wind"))).toBe(true);
});

test("pause reports each task's error inside a success", async () => {
  const tasks = [{ title: "a" }, { title: "b", status: "paused" }];
  const nas = await startNas({ downloadStation: { tasks } });

  const { data } = await nas.callApi(TASK_API, 1, "pause", { id: "dbid_1,dbid_2,dbid_3" });

  expect(data.map((result) => result.error)).toEqual([0, 405, 404]);
});

test("a member lists only their own tasks", async () => {
  const tasks = [{ title: "a" }, { title: "b", username: MEMBER_ACCOUNT.name }];
  const nas = await startNas({ downloadStation: { tasks } }, MEMBER_ACCOUNT);

  expect(await listTasks(nas)).toMatchObject([{ title: "b" }]);
});
