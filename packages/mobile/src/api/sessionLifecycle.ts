import { hasDsmErrorCode } from "@homebay/dsm";
import { ConnectionError } from "@homebay/shared";
import { getConnectionStatus, setConnectionStatus } from "../stores/connectionStatus.ts";
import { findServer, updateServer } from "../stores/servers.ts";
import { deleteSession, findSession, type SessionEndReason } from "../stores/sessions.ts";
import { queryClient } from "./queryClient.ts";
import { deleteSavedSecrets } from "./savedSecrets.ts";

/** Closes the session's routes, and drops its cached responses and every keystore copy. */
export async function endSession(serverId: string, reason: SessionEndReason): Promise<void> {
  findSession(serverId)?.close();
  deleteSession(serverId, reason);
  queryClient.removeQueries({ queryKey: [serverId] });
  const server = findServer(serverId);
  if (server) await deleteSavedSecrets(server);
}

export function endSessionForPowerOff(
  serverId: string,
  reason: "rebooted" | "shut_down",
): Promise<void> {
  setConnectionStatus(serverId, {
    state: "offline",
    cause: "powering_off",
    requestedAtMs: Date.now(),
  });
  return endSession(serverId, reason);
}

export function markServerOnline(serverId: string): void {
  const { state } = getConnectionStatus(serverId);
  if (state === "online" || state === "blocked") return;
  setConnectionStatus(serverId, { state: "online" });
  void updateServer(serverId, { lastSeenAt: new Date().toISOString() });
  if (state === "offline") void queryClient.invalidateQueries({ queryKey: [serverId] });
}

function handleConnectionError(serverId: string, { code, presentedSha256 }: ConnectionError): void {
  if (getConnectionStatus(serverId).state === "blocked") return;
  if (presentedSha256) {
    setConnectionStatus(serverId, { state: "blocked", presentedSha256 });
    void endSession(serverId, "signed_out");
  } else if (code === "unreachable" || code === "timeout" || code === "tls_failed") {
    // A tunnel or VPN accepts the connection itself, and closes it when the NAS does not answer.
    setConnectionStatus(serverId, { state: "offline", cause: "no_response" });
  } else if (code === "local_network_denied") {
    setConnectionStatus(serverId, { state: "offline", cause: code });
  }
}

/** The one place that reacts to an expired session, an offline NAS and a changed certificate. */
export function handleServerError(serverId: string, error: unknown): void {
  if (error instanceof ConnectionError) handleConnectionError(serverId, error);
  if (hasDsmErrorCode(error, "session_expired")) void endSession(serverId, "expired");
}
