import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { CompanionError, isTransientFailure } from "../../api/companion/errors.ts";
import { type CompanionHealth, getCompanionHealth } from "../../api/companion/health.ts";
import { getCompanionQueryKey } from "../../api/companion/queryKeys.ts";
import { useNasSession, useSignedInServer } from "../../hooks/useNasSession.ts";
import { LIVE_POLL_INTERVAL_MS } from "../../hooks/usePollingOptions.ts";
import type { NasSession } from "../../stores/sessions.ts";

/** A failure is part of the data: a query's own error is cleared while the query is retried. */
interface CompanionStatus {
  health: CompanionHealth | null;
  failure: CompanionError | null;
}

async function readStatus(
  session: NasSession,
  previousStatus: CompanionStatus | undefined,
  signal: AbortSignal,
): Promise<CompanionStatus> {
  try {
    return { health: await getCompanionHealth(session, signal), failure: null };
  } catch (error) {
    if (!(error instanceof CompanionError)) throw error;
    return { health: previousStatus?.health ?? null, failure: error };
  }
}

/** A rejected sid is not polled: DSM can end a session that is replayed from another address. */
function shouldPoll({ health, failure }: CompanionStatus): boolean {
  return failure ? isTransientFailure(failure) : health?.state === "indexing";
}

export function useCompanionStatus(isEnabled: boolean): UseQueryResult<CompanionStatus> {
  const session = useNasSession();
  const { companionUrl, companionPinnedCertSha256 } = useSignedInServer();

  return useQuery<CompanionStatus>({
    queryKey: getCompanionQueryKey(session, "status", companionUrl, companionPinnedCertSha256),
    queryFn: ({ client, queryKey, signal }) =>
      readStatus(session, client.getQueryData(queryKey), signal),
    enabled: isEnabled && companionUrl !== null,
    // Each visit to the companion's screens starts with a new check.
    gcTime: 0,
    refetchInterval: ({ state: { data } }) =>
      data && shouldPoll(data) ? LIVE_POLL_INTERVAL_MS : false,
  });
}
