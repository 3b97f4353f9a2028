import { DsmClient, type DsmCredentials, hasDsmErrorCode } from "@homebay/dsm";
import type { Server } from "@homebay/shared";
import type { AxiosInstance } from "axios";
import { getApiCatalogRecord } from "../stores/servers.ts";
import type { NasConnection } from "../stores/sessions.ts";
import { readRecord } from "../stores/storedRecord.ts";
import { getApiCatalogQueryKey } from "./apiCatalog.ts";
import { createProxyHttp } from "./proxyHttp.ts";
import { openRoute } from "./proxyRoutes.ts";
import { queryClient } from "./queryClient.ts";
import { createRouteConfig, createSessionRouteConfig, type TrustedOrigin } from "./routeConfig.ts";
import { handleServerError, markServerOnline } from "./sessionLifecycle.ts";

/** Runs `sendRequests` on a temporary route that has no credentials. */
export async function runWithAnonymousRoute<Result>(
  origin: TrustedOrigin,
  sendRequests: (http: AxiosInstance) => Promise<Result>,
): Promise<Result> {
  const route = await openRoute(createRouteConfig(origin));
  try {
    return await sendRequests(createProxyHttp(route));
  } finally {
    await route.close();
  }
}

/** Sends no request. Its responses and failures update the server's connection status. */
export async function openNasConnection(
  server: Server,
  credentials: DsmCredentials,
): Promise<NasConnection> {
  const controller = new AbortController();
  const { signal } = controller;
  const config = createSessionRouteConfig(server, credentials);

  function handleError(error: unknown): void {
    // A late failure of a closed connection must not end the session that replaced it.
    if (signal.aborted) return;
    handleServerError(server.id, error);
    if (hasDsmErrorCode(error, "api_missing", "invalid_response")) {
      // A package may have been stopped or removed.
      const queryKey = getApiCatalogQueryKey(server.id);
      void queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
    }
  }

  const openSessionRoute: NasConnection["openRoute"] = (options) =>
    openRoute(
      { ...config, ...options, headers: { ...config.headers, ...options.headers } },
      { onFailure: handleError, signal },
    );

  const route = await openSessionRoute({});
  const http = createProxyHttp(route);
  http.interceptors.response.use((response) => {
    if (!signal.aborted) markServerOnline(server.id);
    return response;
  });

  return {
    client: new DsmClient({
      http,
      credentials,
      getApiCatalog: () => readRecord(getApiCatalogRecord(server.id)),
      onError: handleError,
    }),
    route,
    openRoute: openSessionRoute,
    signal,
    close: () => controller.abort(),
  };
}
