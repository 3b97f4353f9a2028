import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { SNAPSHOT_READERS, type SnapshotPart } from "../../api/snapshotReaders.ts";
import { useNasSession } from "../../hooks/useNasSession.ts";
import { LIVE_POLL_INTERVAL_MS, usePollingOptions } from "../../hooks/usePollingOptions.ts";
import {
  getSnapshotRecord,
  type OverviewSnapshot,
  updateSnapshot,
} from "../../stores/overviewSnapshot.ts";
import { useRecord } from "../../stores/storedRecord.ts";

const SLOW_POLL_INTERVAL_MS = 60_000;

/** The stored snapshot. Cards render from it, so they have data before any response. */
export function useSnapshot(): OverviewSnapshot {
  return useRecord(getSnapshotRecord(useNasSession()));
}

/** Polls one part into the stored snapshot. It makes no call that the account may not make. */
export function useSnapshotPolling(part: SnapshotPart): UseQueryResult {
  const session = useNasSession();
  const { isAdminOnly, isLive, readPart } = SNAPSHOT_READERS[part];
  const polling = usePollingOptions(isLive ? LIVE_POLL_INTERVAL_MS : SLOW_POLL_INTERVAL_MS);

  return useQuery({
    ...polling,
    enabled: polling.enabled && (session.isAdmin || !isAdminOnly),
    queryKey: [session.serverId, session.account, "snapshot", part],
    queryFn: async ({ signal }) => {
      const changes = await readPart(session, signal);
      void updateSnapshot(session, changes);
      return changes;
    },
  });
}
