import { lookUpEntries, searchFiles } from "@homebay/dsm/file-station";
import { type FileEntry, ROOT_PATH } from "@homebay/shared";
import type { QueryKey, UseQueryOptions } from "@tanstack/react-query";
import { uniqBy } from "es-toolkit";
import { getFileQueryKey, getSharesQueryOptions } from "../../api/fileQueries.ts";
import { queryClient } from "../../api/queryClient.ts";
import type { NasSession } from "../../stores/sessions.ts";
import type { ResultSet } from "./filesStore.ts";
import { applyPathChanges, type PathChanges } from "./pathChanges.ts";

/** Bounds the time to sort the results on the phone. */
const MAX_SEARCH_RESULTS = 2_000;
const SEARCH_STALE_TIME_MS = 60_000;

/** Entries from many directories: the results of a search or of the assistant. */
export interface EntrySet {
  entries: FileEntry[];
  /** `partial` while a search runs, and after it was stopped. */
  extent: "partial" | "truncated" | "complete";
  /** What the user changed since the query started. A running search still reports the old paths. */
  changeLog: PathChanges[];
}

/** Outside the key that writes invalidate, because a search walks the disks for minutes. */
function getSearchQueryKey({ serverId, account }: NasSession, ...parts: string[]): QueryKey {
  return [serverId, account, "fileSearch", ...parts];
}

async function getSearchDirectories(session: NasSession, path: string): Promise<string[]> {
  if (path !== ROOT_PATH) return [path];
  const paths = (await queryClient.query(getSharesQueryOptions(session))).map(({ path }) => path);
  // `/homes` contains `/home`.
  return paths.includes("/homes") ? paths.filter((other) => other !== "/home") : paths;
}

export function getSearchQueryOptions(
  session: NasSession,
  path: string,
  text: string,
): UseQueryOptions<EntrySet> {
  const queryKey = getSearchQueryKey(session, path, text);

  function createEntrySet(foundEntries: FileEntry[], extent: EntrySet["extent"]): EntrySet {
    const changeLog = queryClient.getQueryData<EntrySet>(queryKey)?.changeLog ?? [];
    // The search can find a moved entry at its old and at its new path.
    const entries = uniqBy(changeLog.reduce(applyPathChanges, foundEntries), ({ path }) => path);
    return { entries, extent, changeLog };
  }

  function showPartialResults(entries: FileEntry[]): void {
    queryClient.setQueryData(queryKey, createEntrySet(entries, "partial"));
  }

  return {
    queryKey,
    queryFn: async ({ signal }) => {
      queryClient.setQueryData<EntrySet>(queryKey, (data) => ({
        entries: data?.entries ?? [],
        extent: "partial",
        changeLog: [],
      }));
      const { entries, isPossiblyIncomplete } = await searchFiles(
        session.client,
        { directoryPaths: await getSearchDirectories(session, path), text },
        { signal, maxCount: MAX_SEARCH_RESULTS, onEntries: showPartialResults },
      );
      return createEntrySet(entries, isPossiblyIncomplete ? "truncated" : "complete");
    },
    enabled: text !== "",
    refetchOnWindowFocus: false,
    staleTime: ({ state }) => (state.data?.extent === "partial" ? 0 : SEARCH_STALE_TIME_MS),
  };
}

/** Shows the assistant's entries at once, then drops those that no longer exist. */
export function getResultSetQueryOptions(
  session: NasSession,
  resultSet: ResultSet,
): UseQueryOptions<EntrySet> {
  const queryKey = getFileQueryKey(session, "resultSet", resultSet.id);

  return {
    queryKey,
    queryFn: async ({ signal }) => {
      const { entries } = queryClient.getQueryData<EntrySet>(queryKey) ?? resultSet;
      const paths = entries.map(({ path }) => path);
      const lookups = await lookUpEntries(session.client, paths, signal);
      const currentEntries = paths.flatMap((path) => {
        const lookup = lookups.get(path);
        return lookup.status === "found" ? lookup.entry : [];
      });
      return { entries: currentEntries, extent: "complete", changeLog: [] };
    },
    initialData: { entries: resultSet.entries, extent: "complete", changeLog: [] },
    initialDataUpdatedAt: 0,
  };
}

/** Makes search and assistant results follow the entries that the user moved or removed. */
export function updateEntrySets(session: NasSession, changes: PathChanges): void {
  const applyChanges = ({ entries, extent, changeLog }: EntrySet): EntrySet => ({
    entries: applyPathChanges(entries, changes),
    extent,
    changeLog: [...changeLog, changes],
  });
  for (const queryKey of [getSearchQueryKey(session), getFileQueryKey(session, "resultSet")]) {
    queryClient.setQueriesData<EntrySet>({ queryKey }, (data) => data && applyChanges(data));
  }
}
