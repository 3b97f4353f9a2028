import { createContext, use } from "react";
import type { CompanionHealth } from "../../api/companion/health.ts";

interface CompanionConnection {
  state: "connecting" | "connected" | "disconnected";
  /** The last successful reading. */
  health: CompanionHealth | null;
  /** Queries wait for this, so that the sid goes only to a companion that has accepted it. */
  canQuery: boolean;
}

export const CompanionContext = createContext<CompanionConnection | null>(null);

/** Not available inside a sheet, which renders in a portal. */
export function useCompanion(): CompanionConnection {
  const connection = use(CompanionContext);
  if (!connection) throw new Error("useCompanion was called outside CompanionGate");
  return connection;
}
