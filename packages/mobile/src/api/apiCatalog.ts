import { type ApiCatalog, discoverApis, getInstalledPackages } from "@homebay/dsm";
import type { AxiosInstance } from "axios";
import { getApiCatalogRecord, updateServer } from "../stores/servers.ts";
import { writeRecord } from "../stores/storedRecord.ts";

export function getApiCatalogQueryKey(serverId: string): string[] {
  return [serverId, "apiCatalog"];
}

/** Asks the NAS which APIs and packages it has, and stores the answer. */
export async function refreshApiCatalog(
  serverId: string,
  http: AxiosInstance,
  signal?: AbortSignal,
): Promise<ApiCatalog> {
  const apiCatalog = await discoverApis(http, signal);
  void writeRecord(getApiCatalogRecord(serverId), apiCatalog);
  void updateServer(serverId, { packages: getInstalledPackages(apiCatalog) });
  return apiCatalog;
}
