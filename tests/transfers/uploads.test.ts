import { readFileSync, statSync } from "node:fs";
import { MEMBER_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { createFailure, createSuccess } from "@homebay/dev/simulator/index.ts";
import { range } from "es-toolkit";
import { listNasDirectory, readNasFile, writeNasFiles } from "../support/nasFiles.ts";
import { findRequests } from "../support/simulator.ts";
import { waitUntil } from "../support/waitUntil.ts";
import { startTestQueue, UPLOAD_CALL } from "./testQueue.ts";

const HEIC_BYTES = Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic", "latin1");
const JPEG_BYTES = Buffer.from("\xff\xd8\xff\xe1\0\x10Exif\0\0MM\0*", "latin1");

test.each(["春节 账单🧧.pdf", "a,b #1+50%.jpg", "[合集]", "007", "%E6%98%A5.txt"])(
  "stores an upload named %s under exactly that name",
  async (name) => {
    const phone = await startTestQueue();

    await phone.upload([{ name }]);

    expect(listNasDirectory(phone.simulator, "/photo")).toEqual([name]);
    expect(phone.getTransfers()).toMatchObject([{ state: "done" }]);
  },
);

test("keeps the bytes and the modification time", async () => {
  const phone = await startTestQueue();
  const mtimeMs = Date.UTC(2025, 0, 28);

  await phone.upload([{ name: "a.jpg", content: JPEG_BYTES, mtimeMs }], { source: "gallery" });

  const localPath = phone.simulator.getLocalPath("/photo/a.jpg");
  expect(readFileSync(localPath)).toEqual(JPEG_BYTES);
  expect(statSync(localPath).mtimeMs).toBe(mtimeMs);
});

test("uploads an empty file", async () => {
  const phone = await startTestQueue();

  await phone.upload([{ name: "empty.txt", content: "" }]);

  expect(readNasFile(phone.simulator, "/photo/empty.txt")).toBe("");
});

test("stores HEIC bytes that the picker labels as JPEG under .heic", async () => {
  const phone = await startTestQueue();

  await phone.upload([{ name: "IMG_1.JPG", content: HEIC_BYTES }], { source: "gallery" });

  expect(listNasDirectory(phone.simulator, "/photo")).toEqual(["IMG_1.heic"]);
});

test.each([
  ["a:b.txt", "不允许的字符"],
  ["2026/a.txt", "不允许的字符"],
  [`${"长".repeat(85)}.txt`, "名称太长"],
])("refuses the name %s with its reason and uploads the rest", async (name, reason) => {
  const phone = await startTestQueue();

  await phone.upload([{ name }, { name: "legal.txt" }]);

  expect(phone.getTransfers()[0].errorMessage).toContain(reason);
  expect(listNasDirectory(phone.simulator, "/photo")).toEqual(["legal.txt"]);
});

test.each([
  [416, "存储空间已满"],
  [415, "空间配额"],
  [407, "未授予此操作的权限"],
])("names the cause of DSM error %i and goes on", async (errorNumber, cause) => {
  const phone = await startTestQueue();
  const restore = phone.simulator.overrideResponse(UPLOAD_CALL, () => {
    restore();
    return createFailure(errorNumber);
  });

  await phone.upload(range(5).map((index) => ({ name: `${index}.jpg` })));

  expect(phone.getTransfers()[0].errorMessage).toContain(cause);
  expect(listNasDirectory(phone.simulator, "/photo")).toHaveLength(4);
});

test("names the cause when a read-only share refuses a large file", async () => {
  const shares = [{ name: "photo", rights: { [MEMBER_ACCOUNT.name]: "RO" } }];
  const phone = await startTestQueue({ shares }, MEMBER_ACCOUNT);

  await phone.upload([{ name: "a.mov", content: Buffer.alloc(16 * 1024 ** 2) }]);

  expect(phone.getTransfers()[0].errorMessage).toBe("NAS 未授予此操作的权限");
});

test("leaves no file in app storage once the NAS has the upload", async () => {
  const phone = await startTestQueue();

  await phone.upload([{ name: "shot.jpg" }], { source: "camera" });

  await waitUntil(() => phone.localFiles.listAppFiles().length === 0);
  expect(listNasDirectory(phone.simulator, "/photo")).toEqual(["IMG.jpg"]);
});

test.each([
  ["nothing", {}],
  ["a truncated file", { "/photo/IMG.jpg": "only" }],
])("keeps the photo when DSM reports success but stored %s", async (_label, storedFiles) => {
  const phone = await startTestQueue();
  phone.simulator.overrideResponse(UPLOAD_CALL, () => {
    writeNasFiles(phone.simulator, storedFiles);
    return createSuccess({});
  });

  await phone.upload([{ name: "shot.jpg", content: "only copy" }], { source: "camera" });

  expect(phone.getTransfers()[0].errorMessage).toContain("未收到完整的文件");
  expect(readFileSync(phone.localFiles.listAppFiles()[0], "utf8")).toBe("only copy");
});

test("repeats an upload after a dropped connection", async () => {
  const phone = await startTestQueue();
  const restore = phone.simulator.overrideResponse(UPLOAD_CALL, () => {
    restore();
    return { dropConnection: true };
  });

  await phone.upload([{ name: "a.jpg" }]);

  expect(listNasDirectory(phone.simulator, "/photo")).toEqual(["a.jpg"]);
});

test("fails after three dropped connections", async () => {
  const phone = await startTestQueue();
  phone.simulator.overrideResponse(UPLOAD_CALL, () => ({ dropConnection: true }));

  await phone.upload([{ name: "a.jpg" }]);

  expect(phone.getTransfers()[0].errorMessage).toContain("连接中断");
  expect(findRequests(phone.simulator, UPLOAD_CALL.api)).toHaveLength(3);
});

test("runs three uploads at a time", async () => {
  const phone = await startTestQueue();
  const runningCounts = [];
  phone.queue.list.subscribe(() => runningCounts.push(phone.queue.list.getCount("running")));

  await phone.upload(range(8).map((index) => ({ name: `${index}.jpg` })));

  expect(Math.max(...runningCounts)).toBe(3);
});

test("uploads that were cancelled while running or waiting can be retried", async () => {
  const phone = await startTestQueue();
  const restore = phone.simulator.overrideResponse(UPLOAD_CALL, () => new Promise(() => {}));
  const uploading = phone.upload(range(5).map((index) => ({ name: `${index}.jpg` })));
  await waitUntil(() => findRequests(phone.simulator, UPLOAD_CALL.api).length === 3);
  phone.queue.cancel(phone.getIds());
  await uploading;
  expect(phone.queue.list.getCount("cancelled")).toBe(5);
  restore();

  await phone.retryAll();

  expect(listNasDirectory(phone.simulator, "/photo")).toHaveLength(5);
});

test("removing a failed upload deletes its file", async () => {
  const phone = await startTestQueue();
  await phone.upload([{ name: "a.jpg" }], { directoryPath: "/photo/missing" });
  expect(phone.localFiles.listAppFiles()).toHaveLength(1);

  await phone.queue.remove(phone.getIds());

  expect(phone.localFiles.listAppFiles()).toEqual([]);
});

test("refuses a batch over the queue's limit as a whole", async () => {
  const phone = await startTestQueue();

  const uploading = phone.upload(range(2_001).map((index) => ({ name: `${index}.jpg` })));

  await expect(uploading).rejects.toThrow("最多容纳 2000 项");
  await waitUntil(() => phone.localFiles.listAppFiles().length === 0);
  expect(phone.getTransfers()).toEqual([]);
});
