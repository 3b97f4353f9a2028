import type { DsmCredentials } from "@homebay/dsm";
import { parseServerAddress, type Server } from "@homebay/shared";
import { SYNO_TOKEN_HEADER } from "@homebay/shared/companion";
import { createRouteConfig, type RouteConfig } from "../routeConfig.ts";
import { CompanionError } from "./errors.ts";

/** Matches no certificate, so the proxy sends nothing and reports the one that it was shown. */
const UNMATCHED_SHA256 = "0".repeat(64);

/** Without a pin of its own, the companion must present a certificate that the NAS could. */
function getCompanionPin(server: Server, companionHost: string): string | null {
  const pin = server.companionPinnedCertSha256 ?? server.pinnedCertSha256;
  return pin ?? (companionHost === server.host ? null : UNMATCHED_SHA256);
}

function createCredentialHeaders({ sid, synoToken }: DsmCredentials): Record<string, string> {
  return { Authorization: `Bearer ${sid}`, ...(synoToken && { [SYNO_TOKEN_HEADER]: synoToken }) };
}

export function createCompanionRouteConfig(
  server: Server | undefined,
  credentials: DsmCredentials | null,
): RouteConfig {
  const address = parseServerAddress(server?.companionUrl ?? "");
  if (!server || !address) throw new CompanionError("not_configured");
  if (server.useHttps && !address.useHttps) throw new CompanionError("https_required");

  const pinnedCertSha256 = getCompanionPin(server, address.host);
  const config = createRouteConfig({ ...address, pinnedCertSha256 });
  if (!credentials) return config;
  return { ...config, headers: { ...config.headers, ...createCredentialHeaders(credentials) } };
}
