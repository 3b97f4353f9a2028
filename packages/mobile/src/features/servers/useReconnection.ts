import { delay, noop } from "es-toolkit";
import { addNetworkStateListener } from "expo-network";
import { useEffect } from "react";
import { probeServer } from "../../api/reachability.ts";
import { useIsForeground } from "../../hooks/useIsForeground.ts";
import { getConnectionStatus, useConnectionStatus } from "../../stores/connectionStatus.ts";

const BACKOFF_DELAYS_MS = [5_000, 10_000, 30_000];
const STEADY_DELAY_MS = 60_000;

async function probeUntilAborted(serverId: string, signal: AbortSignal): Promise<never> {
  for (const delayMs of BACKOFF_DELAYS_MS) {
    await delay(delayMs, { signal });
    await probeServer(serverId);
  }
  for (;;) {
    await delay(STEADY_DELAY_MS, { signal });
    await probeServer(serverId);
  }
}

/** Probes an offline server with backoff, and at once on a network change or a return to the app. */
export function useReconnection(serverId: string | undefined): void {
  const isOffline = useConnectionStatus(serverId).state === "offline";
  const isForeground = useIsForeground();

  useEffect(() => {
    if (serverId && isForeground && getConnectionStatus(serverId).state === "offline") {
      void probeServer(serverId);
    }
  }, [serverId, isForeground]);

  useEffect(() => {
    if (!serverId || !isOffline || !isForeground) return;
    const controller = new AbortController();
    probeUntilAborted(serverId, controller.signal).catch(noop);
    const subscription = addNetworkStateListener(() => void probeServer(serverId));
    return () => {
      controller.abort();
      subscription.remove();
    };
  }, [serverId, isOffline, isForeground]);
}
