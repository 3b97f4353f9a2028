import { type DsmCredentials, encodeCredentials } from "@homebay/dsm";
import { formatAuthority, type Server } from "@homebay/shared";
import type { ProxyRoute, TrustPolicy } from "../../modules/nas-proxy/src/types.ts";

/** An origin and the user's trust decision for it. */
export type TrustedOrigin = Pick<Server, "host" | "port" | "useHttps" | "pinnedCertSha256">;

export type RouteConfig = Omit<ProxyRoute, "token">;

function getTrustPolicy({ useHttps, pinnedCertSha256 }: TrustedOrigin): TrustPolicy {
  if (!useHttps) return { mode: "cleartext" };
  return pinnedCertSha256 ? { mode: "pinned", sha256: pinnedCertSha256 } : { mode: "system" };
}

/** A loopback route that forwards any path to `origin`, without credentials. */
export function createRouteConfig(origin: TrustedOrigin): RouteConfig {
  return {
    scope: "loopback",
    upstream: { host: origin.host, port: origin.port, trust: getTrustPolicy(origin) },
    headers: { Host: formatAuthority(origin) },
  };
}

/** The proxy adds the credentials, so that no URL, cookie jar or cache in the app holds them. */
export function createSessionRouteConfig(
  origin: TrustedOrigin,
  credentials: DsmCredentials,
): RouteConfig {
  const config = createRouteConfig(origin);
  return {
    ...config,
    headers: { ...config.headers, Cookie: `id=${credentials.sid}` },
    query: encodeCredentials(credentials),
  };
}
