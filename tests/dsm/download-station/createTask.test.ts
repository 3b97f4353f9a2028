import { buffer } from "node:stream/consumers";
import { createFailure, createSuccess } from "@homebay/dev/simulator/index.ts";
import {
  createLinkTasks,
  createTorrentTask,
  getDefaultDestination,
  listDownloadTasks,
} from "@homebay/dsm/download-station";
import { range } from "es-toolkit";
import { startSignedInNas } from "../../support/dsmClient.ts";
import { findRequests } from "../../support/simulator.ts";

const CURRENT_API = "SYNO.DownloadStation2.Task";
const LEGACY_API = "SYNO.DownloadStation.Task";
const COMMA_MAGNET = `magnet:?xt=urn:btih:${"a1".repeat(20)}&dn=Rain,Wind,Snow`;
const CHINESE_TORRENT = new TextEncoder().encode("d4:infod4:name12:春节晚会ee");

function listTasks(client) {
  return listDownloadTasks(client, { account: "admin", isAdmin: true });
}

describe("createLinkTasks", () => {
  test("makes one task of a magnet link with commas", async () => {
    const { client } = await startSignedInNas();

    await createLinkTasks(client, [COMMA_MAGNET], "/downloads");

    expect(await listTasks(client)).toMatchObject([{ title: "Rain,Wind,Snow" }]);
  });

  test("makes a task in the destination for each link", async () => {
    const { client } = await startSignedInNas();

    await createLinkTasks(client, ["https://a.example/1.zip", "http://a.example/2.zip"], "/video");

    expect(await listTasks(client)).toMatchObject([
      { title: "1.zip", destination: "/video" },
      { title: "2.zip", destination: "/video" },
    ]);
  });

  test.each([102, 105])("after error %i, makes one task through the legacy API", async (code) => {
    const { client, simulator } = await startSignedInNas();
    simulator.overrideResponse({ api: CURRENT_API }, () => createFailure(code));

    await createLinkTasks(client, [COMMA_MAGNET], "/downloads");

    expect(await listTasks(client)).toMatchObject([{ title: "Rain,Wind,Snow" }]);
  });

  test.each([CURRENT_API, LEGACY_API])(
    "makes one task when the reply of %s is lost",
    async (api) => {
      const { client, simulator } = await startSignedInNas();
      if (api === LEGACY_API)
        simulator.overrideResponse({ api: CURRENT_API }, () => createFailure(102));
      simulator.overrideResponse({ api, method: "create" }, async (_, runRealHandler) => {
        await runRealHandler();
        return { dropConnection: true };
      });

      await expect(createLinkTasks(client, [COMMA_MAGNET], "/downloads")).rejects.toMatchObject({
        code: "connection_lost",
      });

      expect(await listTasks(client)).toHaveLength(1);
    },
  );

  test("reports a destination that does not exist", async () => {
    const { client } = await startSignedInNas();

    await expect(createLinkTasks(client, [COMMA_MAGNET], "/video/无")).rejects.toMatchObject({
      code: "destination_missing",
    });
  });

  test.each(["/", "/downloads/#recycle"])("refuses destination %s itself", async (path) => {
    const { client, simulator } = await startSignedInNas();

    await expect(createLinkTasks(client, [COMMA_MAGNET], path)).rejects.toMatchObject({
      code: "destination_missing",
    });

    expect(findRequests(simulator, CURRENT_API)).toEqual([]);
  });
});

describe("createTorrentTask", () => {
  function addTorrent(client, content, destinationPath) {
    async function uploadTorrent({ target, contentType, bodyPrefix, bodySuffix }) {
      const body = Buffer.concat([Buffer.from(bodyPrefix), content, Buffer.from(bodySuffix)]);
      const config = { headers: { "Content-Type": contentType }, responseType: "text" };
      return (await client.http.post(target, body, config)).data;
    }
    return createTorrentTask(client, uploadTorrent, destinationPath);
  }

  test("adds a torrent with a Chinese name where the documented upload answers 101", async () => {
    const { client } = await startSignedInNas({ shares: [{ name: "电影 2026" }] });

    await addTorrent(client, CHINESE_TORRENT, "/电影 2026");

    expect(await listTasks(client)).toMatchObject([
      { title: "春节晚会", source: "torrent", destination: "/电影 2026" },
    ]);
  });

  test("sends every byte value unchanged", async () => {
    const { client, simulator } = await startSignedInNas();
    const content = Uint8Array.from(range(256));
    let receivedContent;
    simulator.overrideResponse({ api: CURRENT_API }, async ({ file }) => {
      receivedContent = await buffer(file.stream);
      return createSuccess();
    });

    await addTorrent(client, content, "/downloads");

    expect([...receivedContent]).toEqual([...content]);
  });

  test("sends the documented upload, unquoted, when the current API is refused", async () => {
    const { client, simulator } = await startSignedInNas();
    simulator.overrideResponse({ api: CURRENT_API }, () => createFailure(102));
    simulator.overrideResponse({ api: LEGACY_API }, ({ file }) =>
      file.fieldName === "file" ? createSuccess() : createFailure(101),
    );

    await addTorrent(client, CHINESE_TORRENT, "/downloads");

    expect(findRequests(simulator, LEGACY_API)).toMatchObject([
      { method: "create", version: 3, account: "admin", parameters: { destination: "downloads" } },
    ]);
  });

  test("reports content that is not a torrent", async () => {
    const { client } = await startSignedInNas();

    await expect(addTorrent(client, new Uint8Array(8), "/downloads")).rejects.toMatchObject({
      code: "torrent_rejected",
    });
  });
});

describe("getDefaultDestination", () => {
  test.each([
    ["video/电影", "/video/电影"],
    [null, null],
  ])("reads %s as %s", async (defaultDestination, expectedPath) => {
    const { client } = await startSignedInNas({ downloadStation: { defaultDestination } });

    expect(await getDefaultDestination(client)).toBe(expectedPath);
  });

  test("returns null when the account may not read the settings", async () => {
    const { client, simulator } = await startSignedInNas();
    simulator.overrideResponse({ method: "getconfig" }, () => createFailure(105));

    expect(await getDefaultDestination(client)).toBeNull();
  });
});
