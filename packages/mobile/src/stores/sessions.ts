import type { DsmClient } from "@homebay/dsm";
import type { Session } from "@homebay/shared";
import { create } from "zustand";
import type { RouteHandle } from "../api/proxyRoutes.ts";
import type { RouteConfig } from "../api/routeConfig.ts";

/** The authenticated proxy routes to one NAS. */
export interface NasConnection {
  client: DsmClient;
  /** Forwards any path and adds the credentials. */
  route: RouteHandle;
  /** Opens another route with the credentials. `headers` are added to the route's own. */
  openRoute: (options: Partial<Omit<RouteConfig, "upstream" | "query">>) => Promise<RouteHandle>;
  /** Aborted by `close`, which also closes every route. */
  signal: AbortSignal;
  close: () => void;
}

export interface NasSession extends Session, NasConnection {
  account: string;
  isAdmin: boolean;
}

export type SessionEndReason = "signed_out" | "expired" | "rebooted" | "shut_down";

interface SessionState {
  /** By server ID. A session stays open while another server is the active one. */
  sessions: Partial<Record<string, NasSession>>;
  endReasons: Partial<Record<string, SessionEndReason>>;
}

/** In memory only. */
export const useSessionStore = create<SessionState>(() => ({ sessions: {}, endReasons: {} }));

export function findSession(serverId: string): NasSession | undefined {
  return useSessionStore.getState().sessions[serverId];
}

export function useOptionalSession(serverId = ""): NasSession | undefined {
  return useSessionStore(({ sessions }) => sessions[serverId]);
}

export function insertSession(session: NasSession): void {
  // An unlock and a password sign-in can overlap.
  findSession(session.serverId)?.close();
  useSessionStore.setState(({ sessions, endReasons }) => ({
    sessions: { ...sessions, [session.serverId]: session },
    endReasons: { ...endReasons, [session.serverId]: undefined },
  }));
}

export function deleteSession(serverId: string, reason: SessionEndReason): void {
  useSessionStore.setState(({ sessions, endReasons }) => ({
    sessions: { ...sessions, [serverId]: undefined },
    endReasons: { ...endReasons, [serverId]: reason },
  }));
}
