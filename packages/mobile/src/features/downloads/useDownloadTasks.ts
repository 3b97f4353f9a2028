import { hasDsmErrorCode } from "@homebay/dsm";
import { listDownloadTasks } from "@homebay/dsm/download-station";
import type { DownloadTask } from "@homebay/shared";
import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";
import { queryClient } from "../../api/queryClient.ts";
import { useNasSession, useSignedInServer } from "../../hooks/useNasSession.ts";
import { LIVE_POLL_INTERVAL_MS, usePollingOptions } from "../../hooks/usePollingOptions.ts";
import { summarizeDownloads, updateSnapshot } from "../../stores/overviewSnapshot.ts";
import type { NasSession } from "../../stores/sessions.ts";

function getTasksQuery(
  session: NasSession,
): Pick<UseQueryOptions<DownloadTask[]>, "queryKey" | "queryFn"> {
  return {
    queryKey: [session.serverId, session.account, "downloadTasks"],
    queryFn: async ({ signal }) => {
      const tasks = await listDownloadTasks(session.client, session, signal);
      void updateSnapshot(session, { downloads: summarizeDownloads(tasks) });
      return tasks;
    },
  };
}

/** Polls now and returns the latest known tasks. A failure shows as the query's error. */
export async function refreshDownloadTasks(session: NasSession): Promise<DownloadTask[]> {
  const { queryKey } = getTasksQuery(session);
  await queryClient.invalidateQueries({ queryKey });
  return queryClient.getQueryData<DownloadTask[]>(queryKey) ?? [];
}

export function useDownloadTasks(): UseQueryResult<DownloadTask[]> {
  const session = useNasSession();
  const { packages } = useSignedInServer();
  const polling = usePollingOptions(LIVE_POLL_INTERVAL_MS);
  return useQuery({
    ...getTasksQuery(session),
    ...polling,
    enabled: polling.enabled && packages.download,
    refetchInterval: ({ state }) =>
      hasDsmErrorCode(state.error, "permission_denied") ? false : polling.refetchInterval,
  });
}

/** Reads the last poll and sends no request of its own. */
export function useHasRunningDownloads(): boolean {
  const { data = false } = useQuery({
    ...getTasksQuery(useNasSession()),
    enabled: false,
    select: (tasks) => tasks.some(({ state }) => state === "downloading"),
  });
  return data;
}
