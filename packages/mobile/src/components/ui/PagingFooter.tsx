import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ErrorStrip } from "./ErrorStrip.tsx";
import { Spinner } from "./Spinner.tsx";

export type PagedQuery = Pick<
  UseInfiniteQueryResult,
  "error" | "hasNextPage" | "isFetching" | "isFetchingNextPage" | "isFetchNextPageError"
> & { fetchNextPage: () => Promise<unknown> };

/** For a list's `onEndReached`. After a failure, only the footer's button loads the page again. */
export function loadNextPage(query: PagedQuery): void {
  if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError)
    void query.fetchNextPage();
}

/** The end of a paged list: a spinner, or the next page's error with a retry. */
export function PagingFooter({ query }: { query: PagedQuery }): ReactNode {
  if (!query.isFetchingNextPage && !query.isFetchNextPageError) return null;
  return (
    <View className="p-4">
      {query.isFetchingNextPage ? (
        <Spinner />
      ) : (
        <ErrorStrip error={query.error} onRetry={query.fetchNextPage} />
      )}
    </View>
  );
}
