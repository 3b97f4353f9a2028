import {
  closeSync,
  ftruncateSync,
  mkdirSync,
  openSync,
  readSync,
  statSync,
  writeSync,
} from "node:fs";
import { createUpload } from "@homebay/mobile/src/features/transfers/queue/transfer.ts";
import { REQUEST_TIMEOUT_MS } from "@homebay/dsm";
import { delay } from "es-toolkit";
import { findRequests } from "../support/simulator.ts";
import { startTestQueue, UPLOAD_CALL } from "../transfers/testQueue.ts";
import { waitUntil } from "../support/waitUntil.ts";

const SIZE_BYTES = 4 * 1024 ** 3 + 1;
const UPLOAD_TIMEOUT_MS = 550_000;
const LAST_BYTE = "Z";

function createSparseFile(filePath) {
  const descriptor = openSync(filePath, "w");
  ftruncateSync(descriptor, SIZE_BYTES);
  writeSync(descriptor, LAST_BYTE, SIZE_BYTES - 1);
  closeSync(descriptor);
}

function readLastByte(filePath) {
  const descriptor = openSync(filePath, "r");
  const byte = Buffer.alloc(1);
  readSync(descriptor, byte, 0, 1, SIZE_BYTES - 1);
  closeSync(descriptor);
  return byte.toString();
}

test("an upload of 4 GiB + 1 byte outlasts the request timeout, with correct progress", async () => {
  const { simulator, queue, localFiles } = await startTestQueue();
  // A fast machine would otherwise finish within the timeout.
  simulator.overrideResponse(UPLOAD_CALL, async (_request, runRealHandler) => {
    const [response] = await Promise.all([runRealHandler(), delay(REQUEST_TIMEOUT_MS + 1_000)]);
    return response;
  });
  const uri = localFiles.getCacheUri("video");
  mkdirSync(localFiles.getCacheUri(), { recursive: true });
  createSparseFile(uri);
  const samples = [];
  queue.list.subscribe(() => {
    if (queue.list.getCount("running") > 0) samples.push(queue.list.getBatchProgress());
  });

  const file = { uri, name: "婚礼 4K.mov", sizeBytes: SIZE_BYTES, mtimeMs: null };
  await queue.add([createUpload("large", file, "files", "/video")]);
  await waitUntil(() => !queue.isBusy(), UPLOAD_TIMEOUT_MS);

  const storedPath = simulator.getLocalPath("/video/婚礼 4K.mov");
  expect(queue.list.get("large").state).toBe("done");
  expect(findRequests(simulator, UPLOAD_CALL.api)).toHaveLength(1);
  expect(statSync(storedPath).size).toBe(SIZE_BYTES);
  expect(readLastByte(storedPath)).toBe(LAST_BYTE);
  expect(samples.at(-1)).toEqual({ bytesDone: SIZE_BYTES, bytesTotal: SIZE_BYTES });
  expect(
    samples.slice(1).every(({ bytesDone }, index) => bytesDone > samples[index].bytesDone),
  ).toBe(true);
});
