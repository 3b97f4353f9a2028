import { createNameMatcher, type DirectoryQuery, type SortOrder } from "@homebay/dsm/file-station";
import type { FileEntry, FileType } from "@homebay/shared";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { queryClient } from "../../../api/queryClient.ts";
import { type EntryListing, useDirectoryListing } from "../../../hooks/useDirectoryListing.ts";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { sortEntries } from "../../../lib/sortEntries.ts";
import {
  type EntrySet,
  getResultSetQueryOptions,
  getSearchQueryOptions,
} from "../entrySetQueries.ts";
import type { FilesLocation } from "../filesStore.ts";

export interface ViewOptions {
  /** Undefined keeps the assistant's order. */
  sortOrder: SortOrder | undefined;
  fileType: FileType | undefined;
}

interface SearchState {
  isRunning: boolean;
  extent: EntrySet["extent"];
  stop: () => void;
}

export interface LocationListing extends EntryListing {
  /** Present when the entries come from a directory. */
  directoryQuery?: DirectoryQuery;
  /** Present when the entries come from a search on the NAS. */
  search?: SearchState;
}

const NO_ENTRIES: FileEntry[] = [];

function filterEntries(entries: FileEntry[], text: string, fileType?: FileType): FileEntry[] {
  const matchesName = createNameMatcher(text);
  const matchesType = ({ isDir, type }: FileEntry): boolean =>
    !fileType || (!isDir && type === fileType);
  return entries.filter((entry) => matchesType(entry) && matchesName(entry.name));
}

function useEntrySetListing(
  { path, searchText, resultSet }: FilesLocation,
  { sortOrder, fileType }: ViewOptions,
): LocationListing {
  const session = useNasSession();
  const queryOptions = resultSet
    ? getResultSetQueryOptions(session, resultSet)
    : getSearchQueryOptions(session, path, searchText);
  const { data, error, isFetching, refetch: refreshEntries } = useQuery(queryOptions);
  const allEntries = data?.entries ?? NO_ENTRIES;
  // Sorting is the slow part, so a change of the filter must not repeat it.
  const sortedEntries = useMemo(
    () => (sortOrder ? sortEntries(allEntries, sortOrder) : allEntries),
    [allEntries, sortOrder],
  );
  const entries = filterEntries(sortedEntries, resultSet ? searchText : "", fileType);
  if (resultSet) return { entries, error, refreshEntries };

  const search = {
    isRunning: isFetching,
    extent: data?.extent ?? "partial",
    stop: () => void queryClient.cancelQueries({ queryKey: queryOptions.queryKey }),
  };
  const hasOutcome = entries.length > 0 || (!isFetching && !error);
  return { entries: hasOutcome ? entries : undefined, error, refreshEntries, search };
}

export function useLocationListing(
  location: FilesLocation,
  viewOptions: ViewOptions,
): LocationListing {
  const { path, searchText, resultSet } = location;
  const { sortOrder, fileType: filter } = viewOptions;
  const isDirectory = searchText === "" && resultSet === null;
  const directoryQuery = { path, sortOrder, filter };
  const directoryListing = useDirectoryListing(directoryQuery, isDirectory);
  const entrySetListing = useEntrySetListing(location, viewOptions);
  return isDirectory ? { ...directoryListing, directoryQuery } : entrySetListing;
}
