import { listPackageUpdates } from "@homebay/dsm/manage";
import type { PackageUpdate } from "@homebay/shared";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { useConnectionStatus } from "../../../stores/connectionStatus.ts";

const STALE_TIME_MS = 60 * 60_000;

export function usePackageUpdates(): UseQueryResult<PackageUpdate[]> {
  const { serverId, account, isAdmin, client } = useNasSession();
  const { state } = useConnectionStatus(serverId);
  return useQuery({
    queryKey: [serverId, account, "packageUpdates"],
    queryFn: ({ signal }) => listPackageUpdates(client, signal),
    // The catalog is large, so it waits until the first screen has had a response.
    enabled: isAdmin && state === "online",
    staleTime: STALE_TIME_MS,
  });
}

/** 0 for a member, and until a check has succeeded. */
export function usePackageUpdateCount(): number {
  return usePackageUpdates().data?.length ?? 0;
}
