import { existsSync, readdirSync, readFileSync, statSync } from "node:fs";
import { waitUntil } from "../../support/waitUntil.ts";
import {
  createMultipartBody,
  MULTIPART_HEADERS,
  openRequest,
  sendRequest,
  startNas,
} from "./rawClient.ts";

async function runTask(nas, api, parameters) {
  const { data } = await nas.callApi(api, 2, "start", parameters);
  const getStatus = () => nas.callApi(api, 2, "status", { taskid: `"${data.taskid}"` });
  for (;;) {
    const { data: status } = await getStatus();
    if (status.finished) return { status, getStatus };
  }
}

function readFile(nas, nasPath) {
  return readFileSync(nas.simulator.getLocalPath(nasPath), "utf8");
}

describe("Upload", () => {
  const UPLOAD = ["SYNO.FileStation.Upload", 2, "upload"];
  const FILE = { fileName: "a.txt", content: "new" };

  test("stores a raw UTF-8 name without decoding percent signs", async () => {
    const nas = await startNas();

    await nas.postMultipart(...UPLOAD, { path: "/photo" }, { ...FILE, fileName: "春节 %41🧧.pdf" });

    expect(readFile(nas, "/photo/春节 %41🧧.pdf")).toBe("new");
  });

  test("reads mtime as milliseconds", async () => {
    const nas = await startNas();

    await nas.postMultipart(...UPLOAD, { path: "/photo", mtime: 1_700_000_000_000 }, FILE);

    expect(statSync(nas.simulator.getLocalPath("/photo/a.txt")).mtimeMs).toBe(1_700_000_000_000);
  });

  test.each([
    [{}, { error: { code: 414 } }, "old"],
    [{ overwrite: false }, { success: true, data: { blSkip: true } }, "old"],
    [{ overwrite: true }, { success: true }, "new"],
  ])("a conflict with %j answers %j", async (fields, expectedEnvelope, expectedContent) => {
    const nas = await startNas();
    nas.writeFile("/photo/a.txt", "old");

    const envelope = await nas.postMultipart(...UPLOAD, { path: "/photo", ...fields }, FILE);

    expect(envelope).toMatchObject(expectedEnvelope);
    expect(readFile(nas, "/photo/a.txt")).toBe(expectedContent);
  });

  test("a refused large upload still gets its error envelope", async () => {
    const nas = await startNas({ shares: [{ name: "photo", rights: { admin: "RO" } }] });

    const envelope = await nas.postMultipart(
      ...UPLOAD,
      { path: "/photo" },
      { ...FILE, content: "x".repeat(4_000_000) },
    );

    expect(envelope.error.code).toBe(407);
  });

  test.each([
    ["chunked encoding", { "Transfer-Encoding": "chunked" }, undefined],
    ["a body without its closing boundary", {}, -20],
  ])("%s gives 1800", async (_, headers, endIndex) => {
    const nas = await startNas();

    const response = await sendRequest(nas.simulator.port, nas.getUrl(...UPLOAD), {
      body: createMultipartBody({ path: "/photo" }, FILE).slice(0, endIndex),
      headers: { ...MULTIPART_HEADERS, ...headers },
    });

    expect(response.parseJson().error.code).toBe(1800);
  });

  test("a dropped connection leaves no file", async () => {
    const { simulator, getUrl } = await startNas();
    const body = createMultipartBody({ path: "/photo" }, { ...FILE, content: "x".repeat(10_000) });
    const request = openRequest(simulator.port, getUrl(...UPLOAD), {
      method: "POST",
      headers: { ...MULTIPART_HEADERS, "Content-Length": body.length },
    });
    const hasTemporaryFile = () => readdirSync(simulator.rootDirectory).length > 1;

    request.on("error", () => {}).write(body.slice(0, 5_000));
    await waitUntil(hasTemporaryFile);
    request.destroy();
    await waitUntil(() => !hasTemporaryFile());

    expect(readdirSync(simulator.getLocalPath("/photo"))).toEqual([]);
  });
});

describe("Download", () => {
  const DOWNLOAD = ["SYNO.FileStation.Download", 2, "download"];

  test("serves a byte range", async () => {
    const nas = await startNas();
    nas.writeFile("/video/a,b #1+50%.mp4", "0123456789");

    const response = await nas.getContent(
      ...DOWNLOAD,
      { path: '["/video/a,b #1+50%.mp4"]' },
      { Range: "bytes=2-4" },
    );

    expect(response).toMatchObject({
      status: 206,
      text: "234",
      headers: { "content-type": "video/mp4" },
    });
  });

  test("serves a directory as a ZIP archive", async () => {
    const nas = await startNas();
    nas.writeFile("/photo/旅行/a.jpg");

    const { text } = await nas.getContent(...DOWNLOAD, { path: '["/photo/旅行"]' });

    expect(text).toMatch(/^PK.*旅行\/a\.jpg/s);
  });

  test("answers a stale sid with JSON and HTTP 200", async () => {
    const nas = await startNas();
    nas.simulator.expireSessions();

    const response = await nas.getContent(...DOWNLOAD, { path: '["/video/a.mp4"]' });

    expect([response.status, response.parseJson().error.code]).toEqual([200, 119]);
  });
});

describe("CopyMove", () => {
  const MOVE = { path: '["/photo/a"]', dest_folder_path: '"/video"', remove_src: true };

  test("reports a conflict inside a successful status", async () => {
    const nas = await startNas();
    nas.writeFile("/photo/a");
    nas.writeFile("/video/a");

    const { status } = await runTask(nas, "SYNO.FileStation.CopyMove", MOVE);

    expect(status).toMatchObject({ status: "FAIL", errors: [{ code: 1003, path: "/photo/a" }] });
  });

  test("overwrite merges directories and replaces nested files", async () => {
    const nas = await startNas();
    nas.writeFile("/photo/a/both", "source");
    nas.writeFile("/video/a/both", "target");
    nas.writeFile("/video/a/other", "target");

    await runTask(nas, "SYNO.FileStation.CopyMove", { ...MOVE, overwrite: true });

    expect(readFile(nas, "/video/a/both")).toBe("source");
    expect(readFile(nas, "/video/a/other")).toBe("target");
  });

  test("a finished task can be read only once", async () => {
    const nas = await startNas();
    nas.writeFile("/photo/a");

    const { getStatus } = await runTask(nas, "SYNO.FileStation.CopyMove", MOVE);

    expect((await getStatus()).error.code).toBe(599);
  });
});

describe("Delete", () => {
  test.each([true, false])(
    "hasRecycleBin %s decides whether the file is kept",
    async (hasRecycleBin) => {
      const nas = await startNas({ shares: [{ name: "photo", hasRecycleBin }] });
      nas.writeFile("/photo/a/b.txt");

      await runTask(nas, "SYNO.FileStation.Delete", { path: '["/photo/a"]' });

      expect(existsSync(nas.simulator.getLocalPath("/photo/a"))).toBe(false);
      expect(existsSync(nas.simulator.getLocalPath("/photo/#recycle/a/b.txt"))).toBe(hasRecycleBin);
    },
  );

  test("a path that is not in an array is split at commas", async () => {
    const nas = await startNas();
    nas.writeFile("/home/a");
    nas.writeFile("/home/a,b");

    await runTask(nas, "SYNO.FileStation.Delete", { path: '"/home/a,b"' });

    expect(readdirSync(nas.simulator.getLocalPath("/home"))).toEqual(["#recycle", "a,b"]);
  });

  test("a share root is destroyed without recycling", async () => {
    const nas = await startNas();

    await runTask(nas, "SYNO.FileStation.Delete", { path: '["/photo"]' });

    expect(existsSync(nas.simulator.getLocalPath("/photo"))).toBe(false);
  });

  test("a caller's directory survives the deletion of its share root and close", async () => {
    const owner = await startNas();
    owner.writeFile("/photo/a.txt", "kept");
    const nas = await startNas({
      shares: [{ name: "docs", directory: owner.simulator.getLocalPath("/photo") }],
    });

    await runTask(nas, "SYNO.FileStation.Delete", { path: '["/docs"]' });
    await nas.simulator.close();

    expect(readFile(owner, "/photo/a.txt")).toBe("kept");
  });
});

test("DirSize omits a denied subdirectory", async () => {
  const nas = await startNas({ shares: [{ name: "photo", deniedPaths: { admin: ["/photo/b"] } }] });
  nas.writeFile("/photo/a/file", "123");
  nas.writeFile("/photo/b/file", "12345");

  const { status } = await runTask(nas, "SYNO.FileStation.DirSize", { path: '["/photo"]' });

  expect(status).toEqual({ finished: true, num_dir: 1, num_file: 1, total_size: 3 });
});
