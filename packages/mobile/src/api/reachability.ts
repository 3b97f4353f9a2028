import { discoverApis } from "@homebay/dsm";
import { getConnectionStatus, setConnectionStatus } from "../stores/connectionStatus.ts";
import { findServer } from "../stores/servers.ts";
import { runWithAnonymousRoute } from "./nasConnection.ts";
import { handleServerError, markServerOnline } from "./sessionLifecycle.ts";

function isPoweringOff(serverId: string): boolean {
  const status = getConnectionStatus(serverId);
  return status.state === "offline" && status.cause === "powering_off";
}

/** From here on, an answer means that the NAS is back, not that it has yet to stop. */
export function endPowerOffWait(serverId: string): void {
  if (isPoweringOff(serverId))
    setConnectionStatus(serverId, { state: "offline", cause: "no_response" });
}

/** Sends one request that needs no session, and updates the server's connection status. */
export async function probeServer(serverId: string): Promise<void> {
  const server = findServer(serverId);
  if (!server) return;
  try {
    await runWithAnonymousRoute(server, discoverApis);
    if (!isPoweringOff(serverId)) markServerOnline(serverId);
  } catch (error) {
    endPowerOffWait(serverId);
    handleServerError(serverId, error);
  }
}
