import { randomBytes } from "node:crypto";
import { rmSync, statSync, utimesSync } from "node:fs";
import { PassThrough } from "node:stream";
import { createFailure } from "@homebay/dev/simulator/index.ts";
import { writeNasFiles } from "../support/nasFiles.ts";
import { findRequests } from "../support/simulator.ts";
import { waitUntil } from "../support/waitUntil.ts";
import { DOWNLOAD_CALL, startTestQueue } from "./testQueue.ts";

const BINARY_HEADERS = { "Content-Type": "application/octet-stream" };
const ERROR_JSON = JSON.stringify(createFailure(119));

async function startWithFiles(files) {
  const phone = await startTestQueue();
  writeNasFiles(phone.simulator, files);
  return phone;
}

/** Leaves a cancelled download of `/video/a.mp4` with 4 of its 10 bytes on the phone. */
async function startWithPartialDownload() {
  const phone = await startWithFiles({ "/video/a.mp4": "0123456789" });
  const restore = phone.simulator.overrideResponse(DOWNLOAD_CALL, () => {
    const body = new PassThrough();
    body.write("0123");
    return { status: 200, headers: BINARY_HEADERS, body };
  });
  const downloading = phone.download(["/video/a.mp4"]);
  await waitUntil(() => phone.localFiles.listAppFiles().some((file) => statSync(file).size === 4));
  phone.queue.cancel(phone.getIds());
  await downloading;
  restore();
  return phone;
}

test("downloads a,b #1+50%.jpg under its name and leaves no temporary file", async () => {
  const phone = await startWithFiles({ "/home/a": "sibling", "/home/a,b #1+50%.jpg": "photo" });

  await phone.download(["/home/a,b #1+50%.jpg"]);

  await waitUntil(() => phone.localFiles.listAppFiles().length === 0);
  expect(phone.fileDestinations.readDownload("a,b #1+50%.jpg")).toBe("photo");
});

test.each([
  ["an empty file", "empty.txt", ""],
  ["a JSON file", "error.json", ERROR_JSON],
])("downloads %s", async (_label, name, content) => {
  const phone = await startWithFiles({ [`/documents/${name}`]: content });

  await phone.download([`/documents/${name}`]);

  expect(phone.fileDestinations.readDownload(name)).toBe(content);
});

test("never replaces a local file", async () => {
  const phone = await startWithFiles({
    "/photo/a.jpg": "1",
    "/home/a.jpg": "2",
    "/video/a.jpg": "3",
  });
  await phone.download(["/photo/a.jpg"]);

  await phone.download(["/home/a.jpg", "/video/a.jpg"]);

  expect(phone.fileDestinations.listDownloads()).toEqual(["a (1).jpg", "a (2).jpg", "a.jpg"]);
  expect(phone.fileDestinations.readDownload("a.jpg")).toBe("1");
});

test("downloads a directory as a ZIP", async () => {
  const phone = await startWithFiles({ "/photo/[合集]/a.jpg": "photo" });

  await phone.download(["/photo/[合集]"]);

  expect(phone.fileDestinations.readDownload("[合集].zip")).toMatch(/^PK.*\[合集]\/a\.jpg/s);
});

test("accepts a ZIP that is longer than the part that is checked", async () => {
  const phone = await startWithFiles({ "/photo/2026/a.jpg": randomBytes(100_000) });

  await phone.download(["/photo/2026"]);

  expect(phone.fileDestinations.listDownloads()).toEqual(["2026.zip"]);
});

test("never saves a ZIP that the NAS ended early", async () => {
  const phone = await startWithFiles({ "/photo/2026/a.jpg": "photo" });
  const response = { status: 200, headers: BINARY_HEADERS, body: "PK\x03\x04 first entry" };
  phone.simulator.overrideResponse(DOWNLOAD_CALL, () => response);

  await phone.download(["/photo/2026"]);

  expect(phone.getTransfers()[0].errorMessage).toContain("未返回完整的文件");
  expect(phone.fileDestinations.listDownloads()).toEqual([]);
});

test("saves to the gallery under the file's name", async () => {
  const phone = await startWithFiles({ "/photo/春节.jpg": "photo" });

  await phone.download(["/photo/春节.jpg"], "gallery");

  expect(phone.fileDestinations.galleryFiles).toEqual([
    { name: "春节.jpg", content: Buffer.from("photo") },
  ]);
});

test.each([
  ["as JSON, for a file of the same size", "/photo/same-size", createFailure(119)],
  ["as JSON, for a directory", "/photo/2026", createFailure(119)],
  [
    "as binary, for a file",
    "/photo/2026/a.jpg",
    { status: 200, headers: BINARY_HEADERS, body: ERROR_JSON },
  ],
  [
    "as binary, for a directory",
    "/photo/2026",
    { status: 200, headers: BINARY_HEADERS, body: ERROR_JSON },
  ],
])("never saves an error with HTTP 200 that is labelled %s", async (_label, nasPath, response) => {
  const phone = await startWithFiles({ "/photo/same-size": ERROR_JSON, "/photo/2026/a.jpg": "a" });
  phone.simulator.overrideResponse(DOWNLOAD_CALL, () => response);

  await phone.download([nasPath]);

  expect(phone.getTransfers()).toMatchObject([{ state: "failed" }]);
  expect(phone.fileDestinations.listDownloads()).toEqual([]);
});

test("names the cause when the file disappears", async () => {
  const phone = await startWithFiles({ "/photo/a.jpg": "photo" });
  phone.simulator.overrideResponse(DOWNLOAD_CALL, (_request, runRealHandler) => {
    rmSync(phone.simulator.getLocalPath("/photo/a.jpg"));
    return runRealHandler();
  });

  await phone.download(["/photo/a.jpg"]);

  expect(phone.getTransfers()[0].errorMessage).toContain("可能已被移动或删除");
});

test("names the permission when the NAS lists a file but refuses its download", async () => {
  const phone = await startWithFiles({ "/photo/a.jpg": "photo" });
  phone.simulator.overrideResponse(DOWNLOAD_CALL, () => createFailure(105));

  await phone.download(["/photo/a.jpg"]);

  expect(phone.getTransfers()[0].errorMessage).toContain("下载权限");
});

test("repeats a download after a dropped connection", async () => {
  const phone = await startWithFiles({ "/photo/a.jpg": "photo" });
  jest.spyOn(phone.fileTransport, "downloadFile").mockRejectedValueOnce(new Error("ECONNRESET"));

  await phone.download(["/photo/a.jpg"]);

  expect(phone.fileDestinations.readDownload("a.jpg")).toBe("photo");
});

test("refuses a download that does not fit on the phone", async () => {
  const phone = await startWithFiles({ "/photo/a.jpg": "photo" });
  jest.spyOn(phone.localFiles, "getFreeBytes").mockResolvedValue(4);

  await phone.download(["/photo/a.jpg"]);

  expect(phone.getTransfers()[0].errorMessage).toContain("手机存储空间不足");
});

test("continues a partial download by range after a restart", async () => {
  const phone = await startWithPartialDownload();
  await phone.restart();

  await phone.retryAll();

  expect(findRequests(phone.simulator, DOWNLOAD_CALL.api).at(-1).headers.range).toBe("bytes=4-");
  expect(phone.fileDestinations.readDownload("a.mp4")).toBe("0123456789");
});

test("starts over when the file changed since the partial download", async () => {
  const phone = await startWithPartialDownload();
  writeNasFiles(phone.simulator, { "/video/a.mp4": "abcdefghij" });
  utimesSync(phone.simulator.getLocalPath("/video/a.mp4"), 1_000, 1_000);

  await phone.retryAll();

  expect(phone.fileDestinations.readDownload("a.mp4")).toBe("abcdefghij");
});
