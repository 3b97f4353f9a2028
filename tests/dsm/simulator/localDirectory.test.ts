import { execFileSync } from "node:child_process";
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  symlinkSync,
  utimesSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import {
  createDirectory,
  deleteEntries,
  getDirectorySize,
  getDownloadTarget,
  listDirectory,
} from "@homebay/dsm/file-station";
import { registerCleanup } from "../../support/cleanup.ts";
import { startSignedInNas } from "../../support/dsmClient.ts";

/** Serves `/docs/mixed`, which holds one regular file beside links and a FIFO. */
async function startNasWithSpecialFiles() {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), "homebay-share-"));
  registerCleanup(() => rmSync(rootDirectory, { recursive: true }));
  const externalDirectory = path.join(rootDirectory, "external");
  const shareDirectory = path.join(rootDirectory, "docs");
  const mixedDirectory = path.join(shareDirectory, "mixed");
  mkdirSync(externalDirectory);
  mkdirSync(mixedDirectory, { recursive: true });
  writeFileSync(path.join(externalDirectory, "private.txt"), "private");
  writeFileSync(path.join(mixedDirectory, "a.txt"), "abc");
  symlinkSync(externalDirectory, path.join(mixedDirectory, "external"));
  symlinkSync("missing", path.join(mixedDirectory, "dangling"));
  symlinkSync(".", path.join(mixedDirectory, "loop"));
  execFileSync("mkfifo", [path.join(mixedDirectory, "fifo")]);

  const { client } = await startSignedInNas({
    shares: [{ name: "docs", directory: shareDirectory }],
  });
  const downloadPath = (nasPath) =>
    client.http.get(getDownloadTarget(client, nasPath, "download"), { responseType: "text" });
  return { client, downloadPath, externalDirectory, shareDirectory, mixedDirectory };
}

test("a listing omits links and FIFOs", async () => {
  const { client } = await startNasWithSpecialFiles();

  expect(await listDirectory(client, { path: "/docs/mixed" })).toMatchObject([{ name: "a.txt" }]);
});

test("DirSize follows no link", async () => {
  const { client } = await startNasWithSpecialFiles();

  expect(await getDirectorySize(client, "/docs")).toMatchObject({ sizeBytes: 3, fileCount: 1 });
});

test.each(["external/private.txt", "fifo"])("a download of %s is refused", async (name) => {
  const { downloadPath } = await startNasWithSpecialFiles();

  expect((await downloadPath(`/docs/mixed/${name}`)).status).toBe(502);
});

test("a write through a link is refused", async () => {
  const { client } = await startNasWithSpecialFiles();

  await expect(createDirectory(client, "/docs/mixed/external", "new")).rejects.toMatchObject({
    code: "permission_denied",
  });
});

test("deleting a directory leaves the target of its link intact", async () => {
  const { client, externalDirectory } = await startNasWithSpecialFiles();

  const outcomes = await deleteEntries(client, ["/docs/mixed"]);

  expect(outcomes).toMatchObject([{ status: "done" }]);
  expect(readdirSync(externalDirectory)).toEqual(["private.txt"]);
});

test("a recycle bin that is a link receives no file", async () => {
  const { client, externalDirectory, shareDirectory } = await startNasWithSpecialFiles();
  symlinkSync(externalDirectory, path.join(shareDirectory, "#recycle"));

  await deleteEntries(client, ["/docs/mixed/a.txt"]);

  expect(readdirSync(externalDirectory)).toEqual(["private.txt"]);
});

test("a ZIP archive includes a file whose name has backslashes", async () => {
  const { downloadPath, mixedDirectory } = await startNasWithSpecialFiles();
  writeFileSync(path.join(mixedDirectory, "b\\..\\c"), "");

  expect((await downloadPath("/docs/mixed")).data).toMatch(/^PK.*mixed\/b_\.\._c/s);
});

test("a ZIP archive includes a file that was modified before 1970", async () => {
  const { downloadPath, mixedDirectory } = await startNasWithSpecialFiles();
  const modifiedAt = new Date("1965-01-01");
  utimesSync(path.join(mixedDirectory, "a.txt"), modifiedAt, modifiedAt);

  expect((await downloadPath("/docs/mixed")).data).toMatch(/^PK.*mixed\/a\.txt/s);
});
