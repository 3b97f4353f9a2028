import { ROOT_PATH } from "@homebay/shared";
import type { ResultFile, ResultPage, SizeGroup } from "@homebay/shared/companion";
import { RequestError } from "../errors.ts";
import { formatEpochSeconds, toEpochSeconds } from "../media/captureTime.ts";
import { getFilesByPaths } from "../repositories/files.ts";
import { findResult } from "../repositories/results.ts";
import { cacheEmbeddedTimes, getCaptureTimes } from "./captureTimes.ts";
import type { RequestContext } from "./context.ts";
import { type PageRequest, slicePage } from "./paging.ts";
import { getRetentionCutoff } from "./retention.ts";

/** After this time a page goes out without the capture dates that are still unread. */
const CAPTURE_TIME_TIMEOUT_MS = 3000;

async function loadResultFiles(
  context: RequestContext,
  paths: string[],
  timeZone: string,
): Promise<ResultFile[]> {
  const files = await context.visibility.filterFiles(await getFilesByPaths(context.index, paths));
  const deadline = Date.now() + CAPTURE_TIME_TIMEOUT_MS;
  await cacheEmbeddedTimes(context, files, () => Date.now() > deadline);
  const captureTimes = await getCaptureTimes(context, files);
  return files.map(({ id, path, name, type, size, mtime }) => {
    const captureTime = captureTimes.get(id);
    return {
      path: context.shares.toNasPath(path),
      name,
      isDir: false,
      sizeBytes: size,
      mtime: formatEpochSeconds(mtime),
      type,
      capturedAt: captureTime ? formatEpochSeconds(toEpochSeconds(captureTime, timeZone)) : null,
    };
  });
}

async function filterSizeGroups(
  { visibility, shares }: RequestContext,
  groups: SizeGroup[],
): Promise<SizeGroup[]> {
  const visiblePaths = await visibility.findVisiblePaths(groups.flatMap(({ path }) => path ?? []));
  return groups
    .filter(({ path }) => path === null || visiblePaths.has(path))
    .map((group) => ({ ...group, path: group.path && shares.toNasPath(group.path) }));
}

/** Permissions can have changed since the ask, so each page is verified again. */
export async function getResultPage(
  context: RequestContext,
  id: string,
  pageRequest: PageRequest,
): Promise<ResultPage> {
  const result = await findResult(context.state, context.account, { id });
  if (!result) throw new RequestError("not_found", `No result with id ${id}`);
  const { content, createdAt } = result;
  if (!content || createdAt < getRetentionCutoff()) {
    throw new RequestError("expired", `Result ${id} has expired`);
  }
  const base = { id, totalBytes: content.totalBytes, indexedAt: content.indexedAt };

  if (content.kind !== "sizes") {
    const { kind, paths, isCountExact, timeZone } = content;
    const page = slicePage(paths, pageRequest);
    const items = await loadResultFiles(context, page.items, timeZone);
    return { ...base, ...page, kind, count: paths.length, isCountExact, items };
  }

  const { kind, directoryPath, groupBy, groups } = content;
  if (directoryPath && !(await context.visibility.isVisibleDirectory(directoryPath))) {
    throw new RequestError("expired", `The directory of result ${id} is no longer available`);
  }
  const page = slicePage(groups, pageRequest);
  return {
    ...base,
    ...page,
    kind,
    count: groups.length,
    isCountExact: true,
    directoryPath: directoryPath ? context.shares.toNasPath(directoryPath) : ROOT_PATH,
    groupBy,
    items: await filterSizeGroups(context, page.items),
  };
}
