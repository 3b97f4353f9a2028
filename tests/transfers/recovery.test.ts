import { mkdirSync, readdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { createFailure } from "@homebay/dev/simulator/index.ts";
import { createUpload } from "@homebay/mobile/src/features/transfers/queue/transfer.ts";
import { listNasDirectory, readNasFile } from "../support/nasFiles.ts";
import { waitUntil } from "../support/waitUntil.ts";
import { startTestQueue, UPLOAD_CALL } from "./testQueue.ts";

/** Queues a document of 10 bytes whose provider sends 4 of them, and all on a second request. */
async function startWithTruncatedDocument() {
  const phone = await startTestQueue();
  const contents = ["0123", "0123456789"];
  jest.spyOn(phone.localFiles, "moveFile").mockImplementation(async (_documentUri, targetUri) => {
    mkdirSync(path.dirname(targetUri), { recursive: true });
    writeFileSync(targetUri, contents.shift());
  });
  const file = { uri: "content://drive/document/7", name: "a.mp4", sizeBytes: 10, mtimeMs: null };
  await phone.queue.add([createUpload("id", file, "files", "/photo")]);
  await phone.waitUntilIdle();
  return phone;
}

test("an upload that loses the NAS waits, and finishes after the reconnection", async () => {
  const phone = await startTestQueue();
  const restore = phone.simulator.overrideResponse(UPLOAD_CALL, () => {
    phone.isOnline = false;
    return { dropConnection: true };
  });
  await phone.upload([{ name: "a.jpg" }]);
  expect(listNasDirectory(phone.simulator, "/photo")).toEqual([]);
  restore();

  await phone.reconnect();

  expect(listNasDirectory(phone.simulator, "/photo")).toEqual(["a.jpg"]);
});

test("a restart keeps a failure and its cause", async () => {
  const phone = await startTestQueue();
  const restore = phone.simulator.overrideResponse(UPLOAD_CALL, () => createFailure(415));
  await phone.upload([{ name: "a.jpg" }]);
  restore();

  await phone.restart();

  expect(phone.getTransfers()[0].errorMessage).toContain("空间配额");
});

test("an upload that finished after the last save is not repeated", async () => {
  const phone = await startTestQueue();
  phone.isOnline = false;
  await phone.upload([{ name: "a.jpg" }]);
  const staleRecord = phone.record;
  await phone.reconnect();
  const stagingUri = phone.localFiles.getStorageUri("server", "account");
  await waitUntil(() => readdirSync(stagingUri).length === 0);

  await phone.restart(staleRecord);

  expect(phone.getTransfers()).toEqual([]);
});

test("an upload continues when the app ended before its file was staged", async () => {
  const phone = await startTestQueue();
  const moveFile = jest.spyOn(phone.localFiles, "moveFile");
  moveFile.mockReturnValueOnce(new Promise(() => {}));
  void phone.upload([{ name: "a.jpg" }]);
  await waitUntil(() => moveFile.mock.calls.length > 0);

  await phone.restart();

  expect(listNasDirectory(phone.simulator, "/photo")).toEqual(["a.jpg"]);
});

test("a restart deletes a staged file that has no record", async () => {
  const phone = await startTestQueue();
  phone.isOnline = false;
  await phone.upload([{ name: "a.jpg" }]);

  await phone.restart("[]");

  expect(phone.localFiles.listAppFiles()).toEqual([]);
});

test("a restart keeps a camera photo that has no record", async () => {
  const phone = await startTestQueue();
  phone.isOnline = false;
  await phone.upload([{ name: "shot.jpg", content: "only copy" }], { source: "camera" });

  await phone.restart("[]");
  await phone.retryAll();

  expect(readNasFile(phone.simulator, "/photo/IMG.jpg")).toBe("only copy");
});

test("a camera photo that could not be staged on a full phone can be retried", async () => {
  const phone = await startTestQueue();
  jest.spyOn(phone.localFiles, "moveFile").mockRejectedValueOnce(new Error("ENOSPC"));
  jest.spyOn(phone.localFiles, "getFreeBytes").mockResolvedValueOnce(0);
  await phone.upload([{ name: "shot.jpg", content: "only copy" }], { source: "camera" });
  expect(phone.getTransfers()[0].errorMessage).toContain("手机存储空间不足");

  await phone.retryAll();

  expect(readNasFile(phone.simulator, "/photo/IMG.jpg")).toBe("only copy");
});

test("another app's document is not copied onto a phone that it would fill", async () => {
  const phone = await startTestQueue();
  const sizeBytes = 1024 ** 3;
  jest.spyOn(phone.localFiles, "getFreeBytes").mockResolvedValue(sizeBytes);
  const file = { uri: "content://media/document/7", name: "a.mp4", sizeBytes, mtimeMs: null };

  await phone.queue.add([createUpload("id", file, "gallery", "/photo")]);

  expect(phone.getTransfers()[0].errorMessage).toContain("手机存储空间不足");
});

test("a document that its provider cuts short is not uploaded", async () => {
  const phone = await startWithTruncatedDocument();

  expect(phone.getTransfers()[0].errorMessage).toContain("未能读取完整的文件");
  expect(listNasDirectory(phone.simulator, "/photo")).toEqual([]);
});

test("a retry reads a truncated document again", async () => {
  const phone = await startWithTruncatedDocument();

  await phone.retryAll();

  expect(readNasFile(phone.simulator, "/photo/a.mp4")).toBe("0123456789");
});

test("an upload that is cancelled and retried while it is staged is staged once", async () => {
  const phone = await startTestQueue();
  const moveRealFile = phone.localFiles.moveFile;
  const moveFile = jest.spyOn(phone.localFiles, "moveFile");
  moveFile.mockImplementationOnce(async (sourceUri, targetUri) => {
    phone.queue.cancel(phone.getIds());
    void phone.queue.retry(phone.getIds());
    await new Promise(setImmediate);
    await moveRealFile(sourceUri, targetUri);
  });

  await phone.upload([{ name: "a.mp4", content: "video" }]);

  expect(moveFile.mock.calls).toHaveLength(1);
  expect(readNasFile(phone.simulator, "/photo/a.mp4")).toBe("video");
});
