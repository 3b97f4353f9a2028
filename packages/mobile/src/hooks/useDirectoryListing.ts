import type { DirectoryPage, DirectoryQuery } from "@homebay/dsm/file-station";
import type { FileEntry } from "@homebay/shared";
import { type InfiniteData, useInfiniteQuery } from "@tanstack/react-query";
import { fetchListingPage, getFileQueryKey } from "../api/fileQueries.ts";
import { dropLaterPages } from "../api/queryClient.ts";
import type { PagedQuery } from "../components/ui/PagingFooter.tsx";
import { useNasSession } from "./useNasSession.ts";

/** The entries that a list shows, from a directory, a search or the assistant. */
export interface EntryListing {
  /** Undefined until the first response. */
  entries: FileEntry[] | undefined;
  /** The failure of a first load or a refresh. That of a later page is in `paging`. */
  error: Error | null;
  refreshEntries: () => Promise<unknown>;
  paging?: PagedQuery;
}

/** DSM returns an entry again when the directory grows between two requests. */
function dropRepeatedEntries(page: DirectoryPage, earlierPages: DirectoryPage[]): DirectoryPage {
  const entryByPath = new Map(page.entries.map((entry) => [entry.path, entry]));
  for (const { entries } of earlierPages) entries.forEach(({ path }) => entryByPath.delete(path));
  return { ...page, entries: [...entryByPath.values()] };
}

function selectEntries({ pages }: InfiniteData<DirectoryPage>): FileEntry[] {
  return pages.flatMap((page) => page.entries);
}

export function useDirectoryListing(query: DirectoryQuery, isEnabled = true): EntryListing {
  const session = useNasSession();
  const queryKey = getFileQueryKey(session, "directory", query);
  const paging = useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam: earlierPages, signal }) => {
      const cursor = earlierPages.at(-1)?.nextCursor ?? null;
      const page = await fetchListingPage(session, query, cursor, signal);
      return dropRepeatedEntries(page, earlierPages);
    },
    initialPageParam: [] as DirectoryPage[],
    getNextPageParam: (lastPage, pages) => (lastPage.nextCursor ? pages : null),
    select: selectEntries,
    // Comparing 100,000 entries takes longer than rendering the visible rows again.
    structuralSharing: false,
    enabled: isEnabled,
  });

  function refreshEntries(): Promise<unknown> {
    dropLaterPages(queryKey);
    return paging.refetch();
  }

  const error = paging.isFetchNextPageError ? null : paging.error;
  return { entries: paging.data, error, refreshEntries, paging };
}
