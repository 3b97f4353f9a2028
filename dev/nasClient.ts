import { randomBytes } from "node:crypto";
import {
  type ApiCatalog,
  discoverApis,
  DsmClient,
  type DsmCredentials,
  logIn,
  type LoginInput,
} from "@homebay/dsm";
import type { NasProxy } from "@homebay/mobile/modules/nas-proxy/src/types.ts";
import { createProxyHttp } from "@homebay/mobile/src/api/proxyHttp.ts";
import {
  createRouteConfig,
  createSessionRouteConfig,
  type RouteConfig,
  type TrustedOrigin,
} from "@homebay/mobile/src/api/routeConfig.ts";
import type { AxiosInstance } from "axios";

/** What the app keeps between a sign-in and an unlock. */
export interface NasLogin {
  origin: TrustedOrigin;
  apiCatalog: ApiCatalog;
  credentials: DsmCredentials;
}

/** Returns the new route's base URL. */
export function addProxyRoute(proxy: NasProxy, config: RouteConfig): Promise<string> {
  return proxy.setRoute({ ...config, token: randomBytes(16).toString("hex") });
}

export function createRouteHttp(proxy: NasProxy, config: RouteConfig): AxiosInstance {
  const baseUrl = addProxyRoute(proxy, config);
  return createProxyHttp({ getBaseUrl: () => baseUrl });
}

export async function logInThroughProxy(
  proxy: NasProxy,
  origin: TrustedOrigin,
  input: LoginInput,
): Promise<NasLogin> {
  const http = createRouteHttp(proxy, createRouteConfig(origin));
  const apiCatalog = await discoverApis(http);
  const credentials = await logIn(new DsmClient({ http, getApiCatalog: () => apiCatalog }), input);
  return { origin, apiCatalog, credentials };
}

/** The app's data layer for a Node program: DSM client, axios and an authenticated proxy route. */
export function createSignedInClient(
  proxy: NasProxy,
  { origin, apiCatalog, credentials }: NasLogin,
): DsmClient {
  const http = createRouteHttp(proxy, createSessionRouteConfig(origin, credentials));
  return new DsmClient({ http, credentials, getApiCatalog: () => apiCatalog });
}
