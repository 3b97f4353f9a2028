import { listDisks, listSmartAttributes } from "@homebay/dsm/manage";
import type { DiskSummary, SmartAttribute } from "@homebay/shared";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { queryClient } from "../../../api/queryClient.ts";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import type { AccountScope } from "../../../stores/storedRecord.ts";

function getDisksQueryKey({ serverId, account }: AccountScope): string[] {
  return [serverId, account, "disks"];
}

export function useDisks(): UseQueryResult<DiskSummary[]> {
  const session = useNasSession();
  return useQuery({
    queryKey: getDisksQueryKey(session),
    queryFn: ({ signal }) => listDisks(session.client, signal),
  });
}

export function useSmartAttributes(devicePath: string): UseQueryResult<SmartAttribute[]> {
  const session = useNasSession();
  return useQuery({
    queryKey: [...getDisksQueryKey(session), devicePath],
    queryFn: ({ signal }) => listSmartAttributes(session.client, devicePath, signal),
  });
}

/** Reloads the disk list and any S.M.A.R.T. table on screen. */
export function refreshDisks(scope: AccountScope): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getDisksQueryKey(scope) });
}
