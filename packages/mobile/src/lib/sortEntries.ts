import type { SortOrder } from "@homebay/dsm/file-station";
import { type FileEntry, sortByFileName } from "@homebay/shared";
import { orderBy, partition } from "es-toolkit";

function orderEntries(entries: FileEntry[], { key, direction }: SortOrder): FileEntry[] {
  if (key !== "name") return orderBy(entries, [key === "size" ? "sizeBytes" : key], [direction]);
  const ascendingEntries = sortByFileName(entries);
  return direction === "asc" ? ascendingEntries : ascendingEntries.reverse();
}

/** Returns a sorted copy, with directories first in every order. */
export function sortEntries(entries: FileEntry[], sortOrder: SortOrder): FileEntry[] {
  return partition(orderEntries(entries, sortOrder), (entry) => entry.isDir).flat();
}
