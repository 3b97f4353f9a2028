import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import fc from "fast-check";
import { connectToIndex } from "../repositories/connections.ts";
import { getIndexTotals, listDirectorySizes } from "../repositories/directories.ts";
import { getFilesByIds } from "../repositories/files.ts";
import { findFileIds } from "../repositories/fileSearch.ts";
import { openIndexDatabase } from "../repositories/indexDatabase.ts";
import { IndexWriter } from "../repositories/indexWriter.ts";
import { Mounts } from "./mounts.ts";
import { scanShares } from "./scanner.ts";

const SHARE_PATH = "/volume1/photo";

let mountRoot, dataDirectory, index;

beforeEach(async () => {
  mountRoot = fs.mkdtempSync(path.join(tmpdir(), "homebay-index-"));
  dataDirectory = getLocalPath("companion-data");
  fs.mkdirSync(dataDirectory, { recursive: true });
  index = await openIndexDatabase(dataDirectory);
});

afterEach(async () => {
  await index.destroy();
  fs.rmSync(mountRoot, { recursive: true });
});

function getLocalPath(relativePath) {
  return path.join(mountRoot, SHARE_PATH, relativePath);
}

function writeFiles(...relativePaths) {
  for (const localPath of relativePaths.map(getLocalPath)) {
    fs.mkdirSync(path.dirname(localPath), { recursive: true });
    fs.writeFileSync(localPath, "1");
  }
}

async function runScan({ isFullScan = false, isStopRequested = () => false } = {}) {
  const mounts = new Mounts({ mountRoot, dataDirectory });
  const connection = connectToIndex(dataDirectory);
  const scanner = { mounts, writer: new IndexWriter(connection), isStopRequested };
  await scanShares(scanner, { sharePaths: mounts.listSharePaths(), isFullScan });
  connection.close();
}

async function findPaths(filter = {}) {
  const ids = await findFileIds(index, { rootPaths: [SHARE_PATH], ...filter }, "path");
  return (await getFilesByIds(index, ids)).map((file) => path.relative(SHARE_PATH, file.path));
}

test("invariant 4: reserved directories, symlinks and the data directory are not indexed", async () => {
  writeFiles("a/1.jpg", "a/@eaDir/1.jpg", "@tmp/2.jpg", "#recycle/3.jpg", "#snapshot/4.jpg");
  fs.symlinkSync(getLocalPath("a"), getLocalPath("linked directory"));
  fs.symlinkSync(getLocalPath("a/1.jpg"), getLocalPath("linked.jpg"));

  await runScan();

  expect(await findPaths()).toEqual(["a/1.jpg"]);
});

test.each([
  [`${SHARE_PATH}/new/directory`, true],
  [`${SHARE_PATH}/companion-data/new`, false],
  ["/volume1/unmounted/new", false],
])("invariant 4: whether %s can be a target is %s", async (targetPath, expected) => {
  const mounts = new Mounts({ mountRoot, dataDirectory });

  expect(await mounts.isSafePath(targetPath, "directory")).toBe(expected);
});

test("invariant 4: a file is not read through a directory that became a symlink", async () => {
  writeFiles("a/1.jpg");
  fs.symlinkSync(getLocalPath("a"), getLocalPath("b"));
  const mounts = new Mounts({ mountRoot, dataDirectory });

  const content = mounts.readFile(`${SHARE_PATH}/b/1.jpg`, (file) => file.readFile());

  await expect(content).rejects.toThrow("symlink");
});

test("a name that did not decode as UTF-8 is skipped and counted", async () => {
  // This is how Node reads a GBK name, which APFS would refuse to create.
  writeFiles("1.jpg", Buffer.from([0xba, 0xa3, 0xb1, 0xdf]).toString());

  await runScan();

  expect(await getIndexTotals(index)).toEqual({ fileCount: 1, skippedNameCount: 1 });
});

test.each([
  ["猫", ["宠物/小猫.jpg"]],
  ["海边", ["2025 海边/IMG_1.JPG"]],
  ["img_1.jpg", ["2025 海边/IMG_1.JPG"]],
  ["（ＩＤ）", ["身份证(id).pdf"]],
  ["CAFÉ", ["cafe\u0301.txt"]],
  ["边海", []],
  ["volume1", []],
  ['" OR "猫', []],
])("searching for %s finds %j", async (term, expected) => {
  writeFiles("宠物/小猫.jpg", "2025 海边/IMG_1.JPG", "身份证(id).pdf", "cafe\u0301.txt");
  await runScan();

  expect(await findPaths({ anyTerms: [term] })).toEqual(expected);
});

test("a search finds the same files as a substring comparison", async () => {
  const character = fc.constantFrom(...'海边猫aB1 _-%*"🐱🫠');
  const createText = (maxLength) => fc.string({ unit: character, minLength: 1, maxLength });
  const names = [...new Set(fc.sample(createText(6), { seed: 1, numRuns: 200 }))];
  writeFiles(...names);
  await runScan();

  const substringArbitrary = fc
    .tuple(fc.constantFrom(...names), fc.nat(2), fc.nat(6))
    .map(([name, start, end]) => Array.from(name).slice(start, end).join(""))
    .filter(Boolean);
  const termArbitrary = fc.oneof(createText(4), substringArbitrary);
  const termsArbitrary = fc.array(termArbitrary, { minLength: 1, maxLength: 3 });

  const property = fc.asyncProperty(termsArbitrary, async (anyTerms) => {
    const expected = names.filter((name) => anyTerms.some((term) => name.includes(term)));
    expect((await findPaths({ anyTerms })).sort()).toEqual(expected.sort());
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});

test("a rescan follows a renamed directory and a removed file", async () => {
  writeFiles("海边/a/1.jpg", "海边.jpg");
  await runScan();
  fs.renameSync(getLocalPath("海边"), getLocalPath("山"));
  fs.rmSync(getLocalPath("海边.jpg"));

  await runScan();

  expect(await findPaths({ anyTerms: ["海边", "山"] })).toEqual(["山/a/1.jpg"]);
});

test("a file that replaces the newest row is found by its own name only", async () => {
  writeFiles("海边.jpg");
  await runScan();
  fs.renameSync(getLocalPath("海边.jpg"), getLocalPath("山.jpg"));

  await runScan();

  expect(await findFileIds(index, { anyTerms: ["海边"] })).toEqual([]);
  expect(await findPaths({ anyTerms: ["山"] })).toEqual(["山.jpg"]);
});

test.each([
  [false, 1],
  [true, 5],
])("with isFullScan %s, a file edited in place has the size %i", async (isFullScan, totalBytes) => {
  writeFiles("a/1.txt");
  fs.utimesSync(getLocalPath("a"), 1, 1);
  await runScan();
  fs.writeFileSync(getLocalPath("a/1.txt"), "12345");

  await runScan({ isFullScan });

  expect(await listDirectorySizes(index, [SHARE_PATH])).toMatchObject([{ totalBytes }]);
});

test("the next scan completes a stopped one", async () => {
  writeFiles("a/b/1.jpg", "c/2.jpg");
  let directoryCount = 0;
  await runScan({ isStopRequested: () => (directoryCount += 1) > 2 });

  await runScan();

  expect(await findPaths()).toEqual(["a/b/1.jpg", "c/2.jpg"]);
});

test("a root does not cover a sibling whose name it starts", async () => {
  writeFiles("a/1.jpg", "a b/2.jpg", "a0/3.jpg", "ab/4.jpg");
  await runScan();

  expect(await findPaths({ rootPaths: [`${SHARE_PATH}/a`] })).toEqual(["a/1.jpg"]);
});

test("a database from a newer version is refused", async () => {
  await index
    .insertInto("kysely_migration")
    .values({ name: "999-future", timestamp: "3000" })
    .execute();

  await expect(openIndexDatabase(dataDirectory)).rejects.toThrow("Cannot migrate");
});
