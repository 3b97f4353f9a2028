import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { Indexer } from "@homebay/companion/src/file-index/indexer.ts";
import { findFileIds } from "@homebay/companion/src/repositories/fileSearch.ts";
import { openIndexDatabase } from "@homebay/companion/src/repositories/indexDatabase.ts";
import { developmentRuntime } from "@homebay/dev/companion/runtime.ts";

const DIRECTORY_COUNT = 22;
const FILES_PER_DIRECTORY = 1000;

let mountRoot, index, indexer;

beforeAll(async () => {
  mountRoot = mkdtempSync(path.join(tmpdir(), "homebay-large-scan-"));
  for (let directoryIndex = 0; directoryIndex < DIRECTORY_COUNT; directoryIndex += 1) {
    const directory = path.join(mountRoot, "volume1/photo", String(directoryIndex));
    mkdirSync(directory, { recursive: true });
    for (let fileIndex = 0; fileIndex < FILES_PER_DIRECTORY; fileIndex += 1) {
      writeFileSync(path.join(directory, `海边 ${fileIndex}.jpg`), "");
    }
  }
  index = await openIndexDatabase(mountRoot);
  indexer = new Indexer({
    index,
    mountOptions: { mountRoot, dataDirectory: mountRoot },
    workerDirectory: developmentRuntime.workerDirectory,
    logger: console,
  });
});

afterAll(async () => {
  await indexer.close();
  await index.destroy();
  rmSync(mountRoot, { recursive: true });
});

test("a scan of several batches, which a second thread reads, indexes each file once", async () => {
  await indexer.refresh();

  const ids = await findFileIds(index, { anyTerms: ["海边"] });
  expect(ids.length).toBe(DIRECTORY_COUNT * FILES_PER_DIRECTORY);
});
