import type { PageQuery } from "@homebay/shared/companion";
import {
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useCompanion } from "./companionContext.ts";

const PAGE_SIZE = 50;

interface PagedItemsOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (
    query: PageQuery,
    signal: AbortSignal,
  ) => Promise<{ items: Item[]; nextCursor: string | null }>;
  getPollInterval?: (items: Item[]) => number | false;
}

/** The loaded items of one of the companion's paged lists. */
export function usePagedItems<Item>({
  queryKey,
  fetchPage,
  getPollInterval,
}: PagedItemsOptions<Item>): UseInfiniteQueryResult<Item[]> {
  const { canQuery } = useCompanion();

  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam, limit: PAGE_SIZE }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    enabled: canQuery,
    staleTime: 0,
    // A list that is opened again starts with one page, and does not refetch all earlier ones.
    gcTime: 0,
    refetchInterval: ({ state }) =>
      getPollInterval?.(state.data?.pages.flatMap((page) => page.items) ?? []),
  });
}
