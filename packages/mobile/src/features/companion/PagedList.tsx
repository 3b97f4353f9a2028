import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";
import { loadNextPage, PagingFooter } from "../../components/ui/PagingFooter.tsx";
import { PullToRefresh } from "../../components/ui/PullToRefresh.tsx";
import { CompanionQueryFallback, RefreshErrorBanner } from "./CompanionQueryStates.tsx";

/** Otherwise a new first item would be inserted above the visible area. */
const SCROLL_ANCHORING = { disabled: true };

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, "data"> {
  query: UseInfiniteQueryResult<Item[]>;
}

/** Renders the result of `usePagedItems` with its loading, offline and error states. */
export function PagedList<Item>({
  query,
  ListEmptyComponent,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  const { data: items, error, isFetchNextPageError, refetch } = query;
  // The list reports its end once, possibly during a poll, when no page can be requested.
  const [countAtEnd, setCountAtEnd] = useState(0);
  const needsNextPage = countAtEnd === items?.length;
  useEffect(() => {
    if (needsNextPage) loadNextPage(query);
  }, [query, needsNextPage]);

  return (
    <>
      {items && !isFetchNextPageError && <RefreshErrorBanner error={error} onRetry={refetch} />}
      <FlashList
        data={items ?? []}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        refreshControl={<PullToRefresh onRefresh={refetch} />}
        onEndReached={() => setCountAtEnd(items?.length ?? 0)}
        ListEmptyComponent={
          items ? ListEmptyComponent : <CompanionQueryFallback error={error} onRetry={refetch} />
        }
        ListFooterComponent={<PagingFooter query={query} />}
        {...listProps}
      />
    </>
  );
}
