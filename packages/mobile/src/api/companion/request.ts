import { hasDsmErrorCode, sendHttpRequest } from "@homebay/dsm";
import { getSystemInfo } from "@homebay/dsm/status";
import { CONNECTION_ERROR_CODES, ConnectionError, type Server } from "@homebay/shared";
import { COMPANION_API_VERSION, healthSchema } from "@homebay/shared/companion";
import type { AxiosResponse } from "axios";
import type { z } from "zod";
import { createStore } from "zustand";
import { findServer } from "../../stores/servers.ts";
import type { NasSession } from "../../stores/sessions.ts";
import { createProxyHttp } from "../proxyHttp.ts";
import { openRoute } from "../proxyRoutes.ts";
import { queryClient } from "../queryClient.ts";
import type { RouteConfig } from "../routeConfig.ts";
import { CompanionError, hasCompanionErrorCode, isSessionRejection } from "./errors.ts";
import { getCompanionQueryKey } from "./queryKeys.ts";
import { parseCompanionResponse } from "./response.ts";
import { createCompanionRouteConfig } from "./routeConfig.ts";

interface CompanionRequest {
  /** Defaults to GET. */
  method?: "POST" | "PUT";
  url: string;
  params?: object;
  data?: object;
  signal?: AbortSignal;
}

const versionSchema = healthSchema.pick({ apiVersion: true });

/** By server ID: the address that last passed `verifyCompanion`. */
const verifiedUrlStore = createStore<Partial<Record<string, Server["companionUrl"]>>>(() => ({}));

/** Each request has its own route, so that a changed address or pin applies at once. */
async function sendThroughProxy(
  session: NasSession,
  config: RouteConfig,
  request: CompanionRequest,
): Promise<AxiosResponse<unknown>> {
  const route = await openRoute(config, { signal: session.signal });
  try {
    return await sendHttpRequest(createProxyHttp(route), request, `Companion ${request.url}`);
  } catch (error) {
    if (hasDsmErrorCode(error, "timeout")) throw new CompanionError("response_timeout");
    if (!(error instanceof ConnectionError)) throw error;
    throw new CompanionError(error.code, error.presentedSha256);
  } finally {
    await route.close();
  }
}

function isConnectionFailure(error: unknown): boolean {
  return (
    isSessionRejection(error) ||
    hasCompanionErrorCode(error, "not_running", "nas_unreachable", ...CONNECTION_ERROR_CODES)
  );
}

/**
 * Only the NAS decides whether the session has ended or the NAS is offline. After a connection
 * failure it is asked, and if it fails too, its error replaces the companion's.
 */
async function sendRequest<Data>(
  session: NasSession,
  config: RouteConfig,
  request: CompanionRequest,
  schema: z.ZodType<Data>,
): Promise<Data> {
  try {
    return parseCompanionResponse(await sendThroughProxy(session, config, request), schema);
  } catch (error) {
    if (isConnectionFailure(error)) {
      await getSystemInfo(session.client, request.signal);
      const queryKey = getCompanionQueryKey(session, "status");
      void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }
    throw error;
  }
}

/** Sends no sid. Rejects unless the address answers as a companion of this API version. */
async function verifyCompanion(
  session: NasSession,
  server: Server | undefined,
  signal?: AbortSignal,
): Promise<void> {
  const config = createCompanionRouteConfig(server, null);
  try {
    const health = await sendRequest(session, config, { url: "/health", signal }, versionSchema);
    if (health.apiVersion !== COMPANION_API_VERSION) throw new CompanionError("version_mismatch");
    verifiedUrlStore.setState({ [session.serverId]: server?.companionUrl });
  } catch (error) {
    const isOtherService = hasCompanionErrorCode(error, "not_found", "forbidden");
    throw isOtherService ? new CompanionError("invalid_response") : error;
  }
}

/** The next request verifies the companion's address again. */
export function resetCompanionVerification({ serverId }: NasSession): void {
  verifiedUrlStore.setState({ [serverId]: undefined });
}

/** Sends the sid only to an address that has been verified. */
export async function sendCompanionRequest<Data>(
  session: NasSession,
  request: CompanionRequest,
  schema: z.ZodType<Data>,
): Promise<Data> {
  const server = findServer(session.serverId);
  const config = createCompanionRouteConfig(server, session);
  if (verifiedUrlStore.getState()[session.serverId] !== server?.companionUrl) {
    await verifyCompanion(session, server, request.signal);
  }
  return sendRequest(session, config, request, schema);
}
