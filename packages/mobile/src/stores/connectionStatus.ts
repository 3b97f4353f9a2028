import { create } from "zustand";

export type ConnectionStatus =
  /** No request has ended since the app started. */
  | { state: "unknown" }
  | { state: "online" }
  | { state: "offline"; cause: "no_response" | "local_network_denied" }
  /** The NAS accepted a reboot or shutdown and can still answer. */
  | { state: "offline"; cause: "powering_off"; requestedAtMs: number }
  /** The NAS presented a certificate that the user has not trusted. */
  | { state: "blocked"; presentedSha256: string };

const UNKNOWN_STATUS: ConnectionStatus = { state: "unknown" };

const useStatusStore = create<Partial<Record<string, ConnectionStatus>>>(() => ({}));

export function getConnectionStatus(serverId: string): ConnectionStatus {
  return useStatusStore.getState()[serverId] ?? UNKNOWN_STATUS;
}

export function useConnectionStatus(serverId = ""): ConnectionStatus {
  return useStatusStore((statuses) => statuses[serverId] ?? UNKNOWN_STATUS);
}

export function setConnectionStatus(serverId: string, status: ConnectionStatus): void {
  useStatusStore.setState({ [serverId]: status });
}
