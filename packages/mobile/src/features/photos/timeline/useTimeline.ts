import type { Day, DayCount, PhotoPage } from "@homebay/dsm/photos";
import {
  type InfiniteData,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { sumBy } from "es-toolkit";
import { dropLaterPages } from "../../../api/queryClient.ts";
import { loadNextPage, type PagedQuery } from "../../../components/ui/PagingFooter.tsx";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import type { PhotoSource } from "../photoSource.ts";
import { buildTimelineModel, type TimelineModel } from "./timelineModel.ts";
import {
  fetchTimelinePage,
  getFirstPageRequest,
  getNewerDays,
  getNewerPageRequest,
  getOlderPageRequest,
  type PageRequest,
} from "./timelinePaging.ts";

const STALE_TIME_MS = 60_000;
/** A refetch reads every loaded page in turn, so a longer timeline reloads only on request. */
const MAX_AUTO_REFETCH_PAGE_COUNT = 3;

type TimelineData = InfiniteData<PhotoPage, PageRequest>;

/** Where a timeline starts. */
export interface TimelineJump {
  /** Null for the newest photo. */
  day: Day | null;
  /** Keeps a second jump to a day from starting at the newer pages that the first one loaded. */
  id: number;
}

export interface Timeline {
  /** Undefined until the first page has arrived. */
  model: TimelineModel | undefined;
  days: DayCount[];
  /** The number of photos above the loaded ones. */
  leadingCount: number;
  totalCount: number;
  /** Any failure except that of the next older page, which `pagedQuery` reports. */
  error: Error | null;
  pagedQuery: PagedQuery;
  loadOlderPage: () => void;
  loadNewerPage: () => void;
  retryLoad: () => Promise<unknown>;
  reloadTimeline: () => Promise<unknown>;
}

/** Each login has a route of its own, so its ID keeps two Photo Station accounts apart. */
function useSourceKey({ library, origin }: PhotoSource): string[] {
  const { serverId, account } = useNasSession();
  return [serverId, account, "photos", origin.route.id, library.id];
}

export function useDayCounts(source: PhotoSource, enabled = true): UseQueryResult<DayCount[]> {
  return useQuery({
    queryKey: [...useSourceKey(source), "days"],
    queryFn: ({ signal }) => source.library.listDays(signal),
    staleTime: STALE_TIME_MS,
    structuralSharing: false,
    enabled,
  });
}

function selectTimeline(data: TimelineData): TimelineData & { model: TimelineModel } {
  return { ...data, model: buildTimelineModel(data.pages) };
}

/**
 * The photos around `jump`, paged in both directions. Without `isAutoFetchEnabled`, pages load on
 * request only, so that no refetch replaces the photo that is open in the viewer.
 */
export function useTimeline(
  source: PhotoSource,
  jump: TimelineJump,
  { isAutoFetchEnabled }: { isAutoFetchEnabled: boolean },
): Timeline {
  const queryKey = [...useSourceKey(source), "pages", jump.day === null ? "newest" : jump];
  const daysQuery = useDayCounts(source, isAutoFetchEnabled);
  const days = daysQuery.data ?? [];
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchTimelinePage(source.library, pageParam, signal),
    initialPageParam: getFirstPageRequest(jump.day),
    getNextPageParam: (page, _pages, request) => getOlderPageRequest(page, request, days),
    getPreviousPageParam: (_page, _pages, topRequest) => getNewerPageRequest(topRequest, days),
    select: selectTimeline,
    enabled: isAutoFetchEnabled,
    staleTime: ({ state }) =>
      (state.data?.pages.length ?? 0) > MAX_AUTO_REFETCH_PAGE_COUNT ? Infinity : STALE_TIME_MS,
    structuralSharing: false,
    ...(jump.day !== null && { gcTime: 0 }),
  });

  const { data, hasNextPage, isFetching, isFetchNextPageError, isFetchPreviousPageError } = query;
  const countPhotos = (dayCounts: DayCount[]): number => sumBy(dayCounts, (day) => day.photoCount);
  const leadingCount = countPhotos(
    getNewerDays(days, data?.pageParams[0]?.cursor.newestDay ?? null),
  );
  const listedCount = leadingCount + (data?.model.photos.length ?? 0);
  const reportedCount = data?.pages[0]?.totalCount ?? countPhotos(days);

  function refetchQueries(): Promise<unknown> {
    return Promise.all([daysQuery.refetch(), query.refetch()]);
  }

  function reloadTimeline(): Promise<unknown> {
    dropLaterPages(queryKey);
    return refetchQueries();
  }

  return {
    model: data?.model,
    days,
    leadingCount,
    totalCount: hasNextPage ? Math.max(listedCount, reportedCount) : listedCount,
    error: (isFetchNextPageError ? null : query.error) ?? (data ? daysQuery.error : null),
    pagedQuery: query,
    loadOlderPage: () => loadNextPage(query),
    loadNewerPage: () => {
      const canLoad = query.hasPreviousPage && !isFetching && !isFetchPreviousPageError;
      if (canLoad) void query.fetchPreviousPage({ cancelRefetch: false });
    },
    retryLoad: isFetchPreviousPageError ? query.fetchPreviousPage : refetchQueries,
    reloadTimeline,
  };
}
