import { type FileEntry, isProtectedRoot } from "@homebay/shared";
import { useState } from "react";
import type { EntryListing } from "../../../hooks/useDirectoryListing.ts";

export interface EntrySelection {
  /** Null outside multi-select. */
  paths: ReadonlySet<string> | null;
  /** The selected entries that are still listed. */
  entries: FileEntry[];
  isAllSelected: boolean;
  /** True while "select all" waits for the remaining pages. */
  isLoadingAll: boolean;
  start: () => void;
  toggleEntry: (entry: FileEntry) => void;
  selectAll: () => void;
  close: () => void;
}

export function isSelectable({ isDir, path }: FileEntry): boolean {
  return !isDir || !isProtectedRoot(path);
}

export function useSelection({ entries = [], paging }: EntryListing): EntrySelection {
  const [paths, setPaths] = useState<ReadonlySet<string> | null>(null);
  const [isLoadingAll, setIsLoadingAll] = useState(false);
  const selectableEntries = paths ? entries.filter(isSelectable) : [];
  const selectedEntries = selectableEntries.filter(({ path }) => paths?.has(path));

  if (isLoadingAll && !paging?.hasNextPage) {
    setIsLoadingAll(false);
    setPaths(new Set(selectableEntries.map(({ path }) => path)));
  }

  function resetPaths(nextPaths: ReadonlySet<string> | null): void {
    setIsLoadingAll(false);
    setPaths(nextPaths);
  }

  function toggleEntry({ path }: FileEntry): void {
    setIsLoadingAll(false);
    setPaths((previousPaths) => {
      const nextPaths = new Set(previousPaths);
      if (!nextPaths.delete(path)) nextPaths.add(path);
      return nextPaths;
    });
  }

  return {
    paths,
    entries: selectedEntries,
    isAllSelected: selectedEntries.length === selectableEntries.length && !paging?.hasNextPage,
    isLoadingAll,
    start: () => resetPaths(new Set()),
    toggleEntry,
    selectAll: () => setIsLoadingAll(true),
    close: () => resetPaths(null),
  };
}
