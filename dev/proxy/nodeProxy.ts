import http from "node:http";

import type {
  NasProxy,
  ProxyRoute,
  RouteFailure,
} from "@homebay/mobile/modules/nas-proxy/src/types.ts";

import { createConnectionPool } from "./connectionPool.ts";
import { applyCors, hasAllowedOrigin } from "./cors.ts";
import { runExchange, sendLocalResponse } from "./exchange.ts";
import { type Listener, startListener } from "./listener.ts";
import { splitTarget, validateRoute } from "./routing.ts";
import { createUpstreamConnector } from "./upstreamConnector.ts";

const LOOPBACK_ADDRESS = "127.0.0.1";
const MAX_HEAD_BYTES = 32 * 1024;
const DEFAULT_TIMEOUT_MS = 10_000;

type Scope = ProxyRoute["scope"];

interface NodeProxyOptions {
  /** PEM certificates that `system` trust accepts in addition to Node's root certificates. */
  trustedCertificates?: string[];
  /** The IPv4 address that `lan` routes bind. Default: 127.0.0.1. */
  lanAddress?: string;
  /** Browser origins that may read proxied responses. */
  allowedOrigins?: string[];
  /** Limit for a request head, an upstream handshake and an idle upstream connection. */
  timeoutMs?: number;
}

export interface NodeProxy extends NasProxy {
  close(): Promise<void>;
}

/** The `NasProxy` of tests, command-line tools and the browser preview. */
export function createNodeProxy({
  trustedCertificates = [],
  lanAddress = LOOPBACK_ADDRESS,
  allowedOrigins = [],
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: NodeProxyOptions = {}): NodeProxy {
  const connector = createUpstreamConnector(trustedCertificates, timeoutMs);
  const pool = createConnectionPool(connector, timeoutMs);
  const routes = new Map<string, ProxyRoute>();
  const listeners = new Map<Scope, Promise<Listener>>();
  const tokensByResponse = new Map<http.ServerResponse, string>();
  const failureListeners = new Set<(failure: RouteFailure) => void>();

  function handleRequest(
    scope: Scope,
    request: http.IncomingMessage,
    response: http.ServerResponse,
  ): void {
    response.setHeader("connection", "close");
    response.setHeader("cache-control", "no-store");
    if (hasAllowedOrigin(request, allowedOrigins) && applyCors(request, response)) return;

    const { token } = splitTarget(request.url ?? "");
    const route = routes.get(token);
    if (route?.scope !== scope) {
      sendLocalResponse(response, { status: 404 });
      return;
    }
    tokensByResponse.set(response, token);
    response.once("close", () => tokensByResponse.delete(response));
    runExchange({
      request,
      response,
      route,
      agent: pool.getAgent(route.upstream),
      onFailure({ code, presentedSha256 }) {
        for (const listener of failureListeners) listener({ token, code, presentedSha256 });
      },
    });
  }

  function createListener(scope: Scope): Promise<Listener> {
    const server = http.createServer(
      {
        maxHeaderSize: MAX_HEAD_BYTES,
        headersTimeout: timeoutMs,
        connectionsCheckingInterval: Math.ceil(timeoutMs / 10),
        requestTimeout: 0,
        requireHostHeader: false,
      },
      (request, response) => handleRequest(scope, request, response),
    );
    return startListener(server, scope === "lan" ? lanAddress : LOOPBACK_ADDRESS);
  }

  async function closeListener(scope: Scope): Promise<void> {
    const listener = listeners.get(scope);
    listeners.delete(scope);
    await (await listener)?.close();
  }

  return {
    probeCertificate: (host, port) => connector.probeCertificate(host, port),

    async setRoute(route) {
      validateRoute(route);
      routes.set(route.token, route);
      const listener = listeners.get(route.scope) ?? createListener(route.scope);
      listeners.set(route.scope, listener);
      return `${(await listener).url}/${route.token}`;
    },

    async removeRoute(token) {
      routes.delete(token);
      for (const [response, responseToken] of tokensByResponse) {
        if (responseToken === token) response.destroy();
      }
      if (![...routes.values()].some((route) => route.scope === "lan")) await closeListener("lan");
    },

    // Only a phone suspends a process and invalidates its listeners.
    restartListeners: () => Promise.resolve({ isPortRetained: true }),

    addFailureListener(listener) {
      failureListeners.add(listener);
      return { remove: () => void failureListeners.delete(listener) };
    },

    async close() {
      routes.clear();
      await Promise.all([closeListener("loopback"), closeListener("lan")]);
      pool.close();
    },
  };
}
