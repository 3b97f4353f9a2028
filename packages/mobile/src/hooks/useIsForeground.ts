import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

export function subscribeToFocus(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}

/** After a return from the background, this turns true only once the proxy listens again. */
export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
}
