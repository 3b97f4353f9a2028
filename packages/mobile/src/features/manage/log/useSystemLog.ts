import { listLogPage, type LogCursor, type LogPage } from "@homebay/dsm/manage";
import type { LogEntry } from "@homebay/shared";
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { dropLaterPages } from "../../../api/queryClient.ts";
import { useNasSession } from "../../../hooks/useNasSession.ts";

interface SystemLog {
  query: UseInfiniteQueryResult<InfiniteData<LogPage>>;
  /** Loads the newest page only, where `refetch` would repeat every loaded page. */
  reloadLog: () => Promise<unknown>;
}

export function useSystemLog(level: LogEntry["level"] | null): SystemLog {
  const { serverId, account, client } = useNasSession();
  const queryKey = [serverId, account, "systemLog", level];
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => listLogPage(client, level, pageParam, signal),
    initialPageParam: null as LogCursor | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    // A filtered page can take ten requests, so old pages are dropped instead of refreshed.
    gcTime: 0,
    refetchOnWindowFocus: false,
  });

  function reloadLog(): Promise<unknown> {
    dropLaterPages(queryKey);
    return query.refetch();
  }

  return { query, reloadLog };
}
