import { useSyncExternalStore } from "react";
import { subscribeToFocus } from "./useIsForeground.ts";

/**
 * Changes when the app returns on another day. Use it as the `key` of long-lived content that calls
 * `formatDate`, because React Compiler would keep its "today".
 */
export function useCurrentDate(): string {
  return useSyncExternalStore(subscribeToFocus, () => new Date().toDateString());
}
