import { DsmError } from "@homebay/dsm";
import { ConnectionError } from "@homebay/shared";
import { focusManager } from "@tanstack/react-query";
import { omit } from "es-toolkit";
import { getRandomValues } from "expo-crypto";
import { create } from "zustand";
import type { ProxyRoute, RouteFailure } from "../../modules/nas-proxy/src/types.ts";
import { getServices } from "../services/services.ts";
import type { RouteConfig } from "./routeConfig.ts";

/** A proxy route that survives a restart of the proxy's listeners. */
export interface RouteHandle {
  id: string;
  /** Waits for a restart in progress. Rejects with `cancelled` once the route is closed. */
  getBaseUrl: () => Promise<string>;
  update: (changes: Partial<RouteConfig>) => Promise<void>;
  close: () => Promise<void>;
}

interface RouteOptions {
  /** Also reports the requests of image views and players, which hide the response. */
  onFailure?: (error: ConnectionError) => void;
  /** Closes the route. */
  signal?: AbortSignal;
}

interface RouteEntry extends RouteOptions {
  route: ProxyRoute;
  baseUrl: string;
}

interface RouteState {
  entries: Record<string, RouteEntry>;
  lastRestart: Promise<unknown>;
}

const TOKEN_BYTES = 16;

const useRouteStore = create<RouteState>(() => ({ entries: {}, lastRestart: Promise.resolve() }));

function createToken(): string {
  const bytes = getRandomValues(new Uint8Array(TOKEN_BYTES));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
}

function storeEntry(id: string, entry: RouteEntry): void {
  useRouteStore.setState(({ entries }) => ({ entries: { ...entries, [id]: entry } }));
}

async function getOpenEntry(id: string): Promise<RouteEntry> {
  // After a suspension, iOS runs expired timers before it reports the app as active.
  if (!focusManager.isFocused()) await restartProxy();
  await useRouteStore.getState().lastRestart;
  const entry = useRouteStore.getState().entries[id];
  if (!entry) throw new DsmError("cancelled", "Proxy route is closed");
  return entry;
}

async function replaceRoute(id: string, route: ProxyRoute): Promise<void> {
  const { nasProxy } = getServices();
  const baseUrl = await nasProxy.setRoute(route);
  const entry = useRouteStore.getState().entries[id];
  // A route that was closed during the call must not come back.
  if (entry) storeEntry(id, { ...entry, route, baseUrl });
  else await nasProxy.removeRoute(route.token);
}

async function closeRoute(id: string): Promise<void> {
  const { entries } = useRouteStore.getState();
  const entry = entries[id];
  if (!entry) return;
  useRouteStore.setState({ entries: omit(entries, [id]) });
  await getServices().nasProxy.removeRoute(entry.route.token);
}

export async function openRoute(
  config: RouteConfig,
  options: RouteOptions = {},
): Promise<RouteHandle> {
  await useRouteStore.getState().lastRestart;
  const id = createToken();
  const route = { ...config, token: createToken() };
  storeEntry(id, { ...options, route, baseUrl: await getServices().nasProxy.setRoute(route) });

  const closeOnAbort = (): void => void closeRoute(id);
  options.signal?.addEventListener("abort", closeOnAbort);
  if (options.signal?.aborted) closeOnAbort();

  return {
    id,
    getBaseUrl: async () => (await getOpenEntry(id)).baseUrl,
    update: async (changes) => replaceRoute(id, { ...(await getOpenEntry(id)).route, ...changes }),
    close: () => {
      options.signal?.removeEventListener("abort", closeOnAbort);
      return closeRoute(id);
    },
  };
}

/** Changes when a restart loses the port. Undefined once the route is closed. */
export function useRouteBaseUrl(route: RouteHandle | undefined): string | undefined {
  return useRouteStore(({ entries }) => route && entries[route.id]?.baseUrl);
}

export function reportRouteFailure({ token, code, presentedSha256 }: RouteFailure): void {
  const entry = Object.values(useRouteStore.getState().entries).find(
    ({ route }) => route.token === token,
  );
  entry?.onFailure?.(new ConnectionError(code, presentedSha256));
}

async function restartListenersAndRoutes(): Promise<void> {
  const { isPortRetained } = await getServices().nasProxy.restartListeners();
  if (isPortRetained) return;
  // Whatever took the port may have received the old tokens. A LAN route fails without Wi-Fi,
  // which must not hold back the others.
  await Promise.allSettled(
    Object.entries(useRouteStore.getState().entries).map(([id, { route }]) =>
      replaceRoute(id, { ...route, token: createToken() }),
    ),
  );
}

/** Revives the listeners that iOS closes in a suspended app. Requests wait until it ends. */
export async function restartProxy(): Promise<void> {
  const restart = useRouteStore.getState().lastRestart.then(restartListenersAndRoutes);
  // After a failed restart each request reports its own error, and the next restart still runs.
  const lastRestart = Promise.allSettled([restart]);
  useRouteStore.setState({ lastRestart });
  await lastRestart;
}
