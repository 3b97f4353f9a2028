import { createContext, use } from "react";
import type { StoredServer } from "../stores/servers.ts";
import type { NasSession } from "../stores/sessions.ts";

export const NasSessionContext = createContext<NasSession | null>(null);
export const SignedInServerContext = createContext<StoredServer | null>(null);

/** The session of the signed-in screens. They unmount when it ends or the server changes. */
export function useNasSession(): NasSession {
  const session = use(NasSessionContext);
  if (!session) throw new Error("useNasSession was called outside SignedInLayout");
  return session;
}

export function useSignedInServer(): StoredServer {
  const server = use(SignedInServerContext);
  if (!server) throw new Error("useSignedInServer was called outside SignedInLayout");
  return server;
}
