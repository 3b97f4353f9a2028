import type { FileEntry } from "@homebay/shared";
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, type Ref, useEffect, useState } from "react";
import type { EntryListing } from "../hooks/useDirectoryListing.ts";
import { ErrorStrip } from "./ui/ErrorStrip.tsx";
import { loadNextPage, PagingFooter } from "./ui/PagingFooter.tsx";
import { QueryFallback } from "./ui/QueryFallback.tsx";

const PREFETCH_SCREEN_COUNT = 3;
/** Otherwise a new first entry, such as an upload, would be inserted above the visible area. */
const SCROLL_ANCHORING = { disabled: true };

interface EntryListProps extends Omit<FlashListProps<FileEntry>, "data" | "ListFooterComponent"> {
  ref?: Ref<FlashListRef<FileEntry>>;
  listing: EntryListing;
  /** Loads every page without waiting for scrolling. */
  shouldLoadAll?: boolean;
  /** Follows the last page. */
  footer?: ReactNode;
}

/** A paged list of entries with its loading, offline and error states. */
export function EntryList({
  listing: { entries, error, refreshEntries, paging },
  shouldLoadAll = false,
  footer,
  ...listProps
}: EntryListProps): ReactNode {
  // The list reports its end once, possibly during a refresh, when no page can be requested.
  const [countAtEnd, setCountAtEnd] = useState<number | null>(null);
  const needsNextPage = shouldLoadAll || countAtEnd === entries?.length;
  useEffect(() => {
    if (paging && needsNextPage) loadNextPage(paging);
  }, [paging, needsNextPage]);

  if (!entries) return <QueryFallback error={error} onRetry={refreshEntries} />;
  return (
    <>
      <ErrorStrip isBanner error={error} onRetry={refreshEntries} />
      {shouldLoadAll && paging?.isFetchNextPageError && (
        <ErrorStrip isBanner error={paging.error} onRetry={paging.fetchNextPage} />
      )}
      <FlashList
        data={entries}
        keyExtractor={(entry) => entry.path}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onEndReached={() => setCountAtEnd(entries.length)}
        onEndReachedThreshold={PREFETCH_SCREEN_COUNT}
        ListFooterComponent={<>{paging?.hasNextPage ? <PagingFooter query={paging} /> : footer}</>}
        {...listProps}
      />
    </>
  );
}
