import type { DsmClient } from "@homebay/dsm";
import {
  type DirectoryPage,
  getDirectorySize,
  getDownloadTarget,
  getFileDetails,
  getThumbnailTarget,
  groupByRecycleBinState,
  listDirectoryPage,
  listShares,
  searchFiles,
  type Share,
} from "@homebay/dsm/file-station";
import { type FileEntry, getParentPath } from "@homebay/shared";
import type { CallLog } from "./callLog.ts";
import { assertContentResponse } from "./contentRequest.ts";

const MAX_SAMPLED_SHARES = 10;
const MAX_SAMPLED_DEPTH = 5;
/** The task on the NAS is stopped after this long. */
const TASK_TIMEOUT_MS = 15_000;
/** Unlike HEIC, it needs no extra package for a thumbnail. */
const JPEG_NAME_PATTERN = /\.jpe?g$/i;

/** Lists each share, then its first subdirectory, and so on. It skips what it cannot list. */
async function listSamplePages(client: DsmClient, shares: Share[]): Promise<DirectoryPage[]> {
  const pages: DirectoryPage[] = [];
  for (let { path } of shares.slice(0, MAX_SAMPLED_SHARES)) {
    for (let depth = 0; depth < MAX_SAMPLED_DEPTH; depth += 1) {
      const page = await listDirectoryPage(client, { path }, null).catch(() => null);
      if (!page) break;
      pages.push(page);
      // DSM's own directories are `#recycle` and `#snapshot`.
      const subdirectory = page.entries.find(({ isDir, name }) => isDir && !name.startsWith("#"));
      if (!subdirectory) break;
      path = subdirectory.path;
    }
  }
  return pages;
}

function isSmallDirectory({ entries, nextCursor }: DirectoryPage): boolean {
  return nextCursor === null && entries.length > 0 && entries.every(({ isDir }) => !isDir);
}

async function checkContent(client: DsmClient, log: CallLog, files: FileEntry[]): Promise<void> {
  const image = files.find(({ name }) => JPEG_NAME_PATTERN.test(name));
  if (image) {
    await log.runCall("getThumbnailTarget", () =>
      assertContentResponse(client.http, getThumbnailTarget(client, image.path, "small")),
    );
  }
  const file = image ?? files[0];
  if (!file) return;
  await log.runCall("getDownloadTarget with Range", () =>
    assertContentResponse(
      client.http,
      getDownloadTarget(client, file.path, "download"),
      "bytes=0-0",
    ),
  );
}

/** Search and DirSize walk the disks, so `file` must be in a small directory. */
async function checkTasks(client: DsmClient, log: CallLog, file: FileEntry): Promise<void> {
  const directoryPath = getParentPath(file.path);
  await log.runCall("searchFiles", async () => {
    const query = { directoryPaths: [directoryPath], text: file.name };
    const signal = AbortSignal.timeout(TASK_TIMEOUT_MS);
    const { entries } = await searchFiles(client, query, { signal });
    if (entries.length === 0) throw new Error("No result for the name of a listed file");
  });
  await log.runCall("getDirectorySize", () =>
    getDirectorySize(client, directoryPath, AbortSignal.timeout(TASK_TIMEOUT_MS)),
  );
}

export async function checkFileStation(
  client: DsmClient,
  log: CallLog,
  isAdmin: boolean,
): Promise<void> {
  const shares = (await log.runCall("listShares", () => listShares(client))) ?? [];
  const [share] = shares;
  if (!share) return;
  await log.runCall("listDirectoryPage", () =>
    listDirectoryPage(client, { path: share.path }, null),
  );
  await log.runCall("getFileDetails", () => getFileDetails(client, share.path));

  const pages = await listSamplePages(client, shares);
  const entries = pages.flatMap((page) => page.entries);
  const nonEmptyFiles = entries.filter(({ isDir, sizeBytes }) => !isDir && sizeBytes > 0);
  await checkContent(client, log, nonEmptyFiles);

  const file = pages.find(isSmallDirectory)?.entries[0];
  if (!file) return;
  await checkTasks(client, log, file);
  await log.runCall("groupByRecycleBinState", () =>
    groupByRecycleBinState(client, [file.path], isAdmin),
  );
}
