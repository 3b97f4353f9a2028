import { useQueries, useQuery } from "@tanstack/react-query";
import { uniq, uniqBy } from "es-toolkit";
import { createProxyHttp } from "../../api/proxyHttp.ts";
import { openRoute } from "../../api/proxyRoutes.ts";
import { queryClient } from "../../api/queryClient.ts";
import { createRouteConfig } from "../../api/routeConfig.ts";
import { getServices } from "../../services/services.ts";
import type { NasSession } from "../../stores/sessions.ts";
import { defineServerRecord, updateRecord, useRecord } from "../../stores/storedRecord.ts";
import { resolveDlnaReceivers } from "./dlna/discovery.ts";
import type { OpenRendererRoute } from "./dlna/rendererRoute.ts";
import { createSsdpSearch, SSDP_MULTICAST_ADDRESS } from "./dlna/ssdp.ts";
import { isGoogleCastEnabled } from "./google-cast/GoogleCastDiscovery.tsx";
import type { Receiver } from "./receiver.ts";

const MAX_REPLY_DELAY_SEC = 2;
const MAX_SAVED_ADDRESS_COUNT = 5;
const SEARCH_STALE_TIME_MS = 5_000;
const GOOGLE_CAST_POLL_INTERVAL_MS = 2_000;

/** The addresses of the TVs that the user added by hand, newest first. */
const getTvAddressesRecord = defineServerRecord<string[]>({
  key: "tvAddresses",
  version: 1,
  defaultValue: [],
});

interface ReceiverSearch {
  receivers: Receiver[];
  isSearching: boolean;
  multicastError: Error | null;
  searchAgain: () => void;
}

const openRendererRoute: OpenRendererRoute = async ({ host, port }) => {
  const route = await openRoute(
    createRouteConfig({ host, port, useHttps: false, pinnedCertSha256: null }),
  );
  return { http: createProxyHttp(route), close: route.close };
};

async function searchDlnaReceivers(host: string): Promise<Receiver[]> {
  const replies = await getServices().searchSsdp(createSsdpSearch(host, MAX_REPLY_DELAY_SEC));
  return resolveDlnaReceivers(replies, openRendererRoute);
}

/** The library reads its native modules on import, and only a `GOOGLE_CAST=1` build has them. */
async function searchGoogleCastReceivers(): Promise<Receiver[]> {
  const { listGoogleCastReceivers } = await import("./google-cast/googleCastReceivers.ts");
  return listGoogleCastReceivers();
}

function getSearchKey({ serverId, account }: NasSession, target: string): string[] {
  return [serverId, account, "receivers", target];
}

/** Returns false when no renderer answers at `address`. Otherwise later searches include it. */
export async function addTvAddress(session: NasSession, address: string): Promise<boolean> {
  const receivers = await searchDlnaReceivers(address);
  if (receivers.length === 0) return false;
  queryClient.setQueryData(getSearchKey(session, address), receivers);
  await updateRecord(getTvAddressesRecord(session.serverId), (addresses) =>
    uniq([address, ...addresses]).slice(0, MAX_SAVED_ADDRESS_COUNT),
  );
  return true;
}

export function useReceivers(session: NasSession): ReceiverSearch {
  const savedAddresses = useRecord(getTvAddressesRecord(session.serverId));
  const dlnaSearches = useQueries({
    queries: uniq([SSDP_MULTICAST_ADDRESS, ...savedAddresses]).map((host) => ({
      queryKey: getSearchKey(session, host),
      queryFn: () => searchDlnaReceivers(host),
      staleTime: SEARCH_STALE_TIME_MS,
    })),
  });
  const googleCastSearch = useQuery({
    queryKey: getSearchKey(session, "googleCast"),
    queryFn: searchGoogleCastReceivers,
    refetchInterval: GOOGLE_CAST_POLL_INTERVAL_MS,
    enabled: isGoogleCastEnabled(),
  });
  const receivers = [...dlnaSearches, googleCastSearch].flatMap((search) => search.data ?? []);

  return {
    receivers: uniqBy(receivers, (receiver) => receiver.id),
    isSearching: dlnaSearches.some((search) => search.isFetching),
    multicastError: dlnaSearches[0]?.error ?? null,
    searchAgain: () => dlnaSearches.forEach((search) => void search.refetch()),
  };
}
