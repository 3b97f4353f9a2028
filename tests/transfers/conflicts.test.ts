import { createFailure } from "@homebay/dev/simulator/index.ts";
import { range, uniq } from "es-toolkit";
import { listNasDirectory, readNasFile, writeNasFiles } from "../support/nasFiles.ts";
import { startTestQueue, UPLOAD_CALL } from "./testQueue.ts";

const SAME_NAME_FILES = [
  { name: "a.jpg", content: "first" },
  { name: "a.jpg", content: "second" },
];

function readPhotoShare({ simulator }) {
  const names = listNasDirectory(simulator, "/photo");
  return Object.fromEntries(names.map((name) => [name, readNasFile(simulator, `/photo/${name}`)]));
}

async function startWithFiles(files) {
  const phone = await startTestQueue();
  writeNasFiles(phone.simulator, files);
  return phone;
}

test.each([
  ["skip", { "a.jpg": "old" }],
  ["rename", { "a.jpg": "old", "a (1).jpg": "new" }],
  ["overwrite", { "a.jpg": "new" }],
])("applies the choice to %s", async (choice, expectedFiles) => {
  const phone = await startWithFiles({ "/photo/a.jpg": "old" });
  await phone.upload([{ name: "a.jpg", content: "new" }]);

  await phone.resolveAllConflicts(choice);

  expect(readPhotoShare(phone)).toEqual(expectedFiles);
});

test("300 uploads with 280 conflicts need one answer", async () => {
  const existingFiles = range(280).map((index) => [`/photo/${index}.jpg`, "old"]);
  const phone = await startWithFiles(Object.fromEntries(existingFiles));
  const conflictCounts = [];
  phone.queue.list.subscribe(() => conflictCounts.push(phone.queue.list.getCount("conflict")));
  await phone.upload(range(300).map((index) => ({ name: `${index}.jpg` })));

  await phone.resolveAllConflicts("rename");

  expect(uniq(conflictCounts)).toEqual([0, 280]);
  expect(listNasDirectory(phone.simulator, "/photo")).toHaveLength(580);
});

test.each([
  ["an empty directory", {}],
  ["a directory that has the name", { "/photo/a.jpg": "old" }],
])("two uploads of one name to %s never overwrite each other", async (_label, existingFiles) => {
  const phone = await startWithFiles(existingFiles);
  await phone.upload(SAME_NAME_FILES);

  await phone.resolveAllConflicts("overwrite");

  expect(readPhotoShare(phone)).toEqual({ "a.jpg": "first", "a (1).jpg": "second" });
});

test("a restart does not let one upload overwrite the other of its name", async () => {
  const phone = await startTestQueue();
  await phone.upload(SAME_NAME_FILES);
  await phone.restart();

  await phone.resolveAllConflicts("overwrite");

  expect(readPhotoShare(phone)).toEqual({ "a.jpg": "first", "a (1).jpg": "second" });
});

test("renamed uploads get numbers that are free on the NAS and in the queue", async () => {
  const phone = await startWithFiles({ "/photo/a.jpg": "old", "/photo/a (1).jpg": "older" });
  await phone.upload(SAME_NAME_FILES);

  await phone.resolveAllConflicts("rename");

  expect(readPhotoShare(phone)).toMatchObject({ "a (2).jpg": "first", "a (3).jpg": "second" });
});

test("overwriting all renames an upload that is named like a directory", async () => {
  const phone = await startWithFiles({ "/photo/2026/a.jpg": "nested" });
  await phone.upload([{ name: "2026" }]);

  await phone.resolveAllConflicts("overwrite");

  expect(listNasDirectory(phone.simulator, "/photo")).toEqual(["2026", "2026 (1)"]);
});

test("a decomposed name conflicts with its composed form", async () => {
  const phone = await startWithFiles({ "/photo/caf\u00e9.jpg": "old" });

  await phone.upload([{ name: "cafe\u0301.jpg" }]);

  expect(phone.getTransfers()).toMatchObject([{ state: "conflict" }]);
});

test("asks about a file that appears between the check and the upload", async () => {
  const phone = await startTestQueue();
  phone.simulator.overrideResponse(UPLOAD_CALL, (_request, runRealHandler) => {
    writeNasFiles(phone.simulator, { "/photo/a.jpg": "from another phone" });
    return runRealHandler();
  });

  await phone.upload([{ name: "a.jpg" }]);

  expect(phone.getTransfers()).toMatchObject([{ state: "conflict" }]);
  expect(readPhotoShare(phone)).toEqual({ "a.jpg": "from another phone" });
});

test("a retry asks again before it overwrites", async () => {
  const phone = await startWithFiles({ "/photo/a.jpg": "old" });
  const restore = phone.simulator.overrideResponse(UPLOAD_CALL, () => createFailure(416));
  await phone.upload([{ name: "a.jpg" }]);
  await phone.resolveAllConflicts("overwrite");
  restore();

  await phone.retryAll();

  expect(phone.getTransfers()).toMatchObject([{ state: "conflict" }]);
});

test("a skipped camera photo can still be uploaded after a restart", async () => {
  const phone = await startWithFiles({ "/photo/IMG.jpg": "old" });
  await phone.upload([{ name: "shot.jpg", content: "only copy" }], { source: "camera" });
  await phone.resolveAllConflicts("skip");
  await phone.restart();

  await phone.retryAll();
  await phone.resolveAllConflicts("rename");

  expect(readPhotoShare(phone)).toEqual({ "IMG.jpg": "old", "IMG (1).jpg": "only copy" });
});

test("asks again when the file changed after the choice to overwrite it", async () => {
  const phone = await startWithFiles({ "/photo/a.jpg": "old" });
  await phone.upload([{ name: "a.jpg" }]);
  phone.isOnline = false;
  await phone.resolveAllConflicts("overwrite");
  writeNasFiles(phone.simulator, { "/photo/a.jpg": "from another phone" });

  await phone.reconnect();

  expect(phone.getTransfers()).toMatchObject([{ state: "conflict" }]);
  expect(readPhotoShare(phone)).toEqual({ "a.jpg": "from another phone" });
});

test("a restart keeps the choice to overwrite an unchanged file", async () => {
  const phone = await startWithFiles({ "/photo/a.jpg": "old" });
  await phone.upload([{ name: "a.jpg", content: "new" }]);
  phone.isOnline = false;
  await phone.resolveAllConflicts("overwrite");

  await phone.restart();

  expect(readPhotoShare(phone)).toEqual({ "a.jpg": "new" });
});
