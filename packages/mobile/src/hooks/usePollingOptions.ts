import { useIsFocused } from "expo-router";
import { useIsOffline } from "./useIsOffline.ts";

export const LIVE_POLL_INTERVAL_MS = 5_000;

interface PollingOptions {
  enabled: boolean;
  refetchInterval: number;
  staleTime: number;
}

/** Query options that poll only while the screen is visible and the NAS is online. */
export function usePollingOptions(intervalMs: number): PollingOptions {
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  return { enabled: isFocused && !isOffline, refetchInterval: intervalMs, staleTime: intervalMs };
}
