import { discoverApis } from "@homebay/dsm";
import { getConnectionStatus, setConnectionStatus } from "../stores/connectionStatus.ts";
import { findServer } from "../stores/servers.ts";
import { runWithAnonymousRoute } from "./nasConnection.ts";
import { handleServerError, markServerOnline } from "./sessionLifecycle.ts";

/** A NAS that answers this long after a reboot or shutdown request is back, or never stopped. */
const POWER_OFF_TIMEOUT_MS = 90_000;

function isPoweringOff(serverId: string): boolean {
  const status = getConnectionStatus(serverId);
  if (status.state !== "offline" || status.cause !== "powering_off") return false;
  return Date.now() - status.requestedAtMs < POWER_OFF_TIMEOUT_MS;
}

/** Sends one request that needs no session, and updates the server's connection status. */
export async function probeServer(serverId: string): Promise<void> {
  const server = findServer(serverId);
  if (!server) return;
  try {
    await runWithAnonymousRoute(server, discoverApis);
    if (!isPoweringOff(serverId)) markServerOnline(serverId);
  } catch (error) {
    if (isPoweringOff(serverId)) {
      // The NAS has stopped, so its next answer means that it is back.
      setConnectionStatus(serverId, { state: "offline", cause: "no_response" });
    }
    handleServerError(serverId, error);
  }
}
