import {
  DEFAULT_SORT_ORDER,
  type DirectoryCursor,
  type DirectoryPage,
  type DirectoryQuery,
  listDirectoryPage,
  listShares,
  type Share,
} from "@homebay/dsm/file-station";
import { type FileEntry, ROOT_PATH } from "@homebay/shared";
import type { InfiniteData, QueryKey, UseQueryOptions } from "@tanstack/react-query";
import { sortEntries } from "../lib/sortEntries.ts";
import type { NasSession } from "../stores/sessions.ts";
import type { AccountScope } from "../stores/storedRecord.ts";
import { queryClient } from "./queryClient.ts";

export function getFileQueryKey(
  { serverId, account }: AccountScope,
  ...parts: unknown[]
): QueryKey {
  return [serverId, account, "files", ...parts];
}

/** Call it after anything that adds, moves or removes files on the NAS. */
export function invalidateFileQueries(scope: AccountScope): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getFileQueryKey(scope) });
}

/** Hides moved or removed entries at once: refetching a long listing takes many requests. */
export function removeFromListings(scope: AccountScope, paths: ReadonlySet<string>): void {
  const filterPage = (page: DirectoryPage): DirectoryPage => ({
    ...page,
    entries: page.entries.filter(({ path }) => !paths.has(path)),
  });
  queryClient.setQueriesData<InfiniteData<DirectoryPage>>(
    { queryKey: getFileQueryKey(scope, "directory") },
    (data) => data && { ...data, pages: data.pages.map(filterPage) },
  );
}

export function getSharesQueryOptions(session: NasSession): UseQueryOptions<Share[]> {
  return {
    queryKey: getFileQueryKey(session, "shares"),
    queryFn: () => listShares(session.client),
  };
}

function toShareEntry({ path, name }: Share): FileEntry {
  return { path, name, isDir: true, sizeBytes: 0, mtime: new Date(0).toISOString(), type: "other" };
}

/** Like `listDirectoryPage`, and presents the shares as the directories of the root. */
export async function fetchListingPage(
  session: NasSession,
  query: DirectoryQuery,
  cursor: DirectoryCursor | null,
  signal: AbortSignal,
): Promise<DirectoryPage> {
  if (query.path === ROOT_PATH) {
    const shares = await queryClient.query({ ...getSharesQueryOptions(session), staleTime: 0 });
    return { entries: shares.map(toShareEntry), nextCursor: null };
  }
  const { sortOrder = DEFAULT_SORT_ORDER } = query;
  const page = await listDirectoryPage(session.client, query, cursor, signal);
  const isWholeDirectory = cursor === null && page.nextCursor === null;
  if (!isWholeDirectory || sortOrder.key !== "name") return page;
  // With every name at hand, 第2集 can precede 第10集, as it does in the Player.
  return { ...page, entries: sortEntries(page.entries, sortOrder) };
}
