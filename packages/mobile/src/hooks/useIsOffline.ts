import { createContext, use } from "react";

export const IsOfflineContext = createContext(false);

/** True on signed-in screens while the NAS does not answer. Internet access is irrelevant. */
export function useIsOffline(): boolean {
  return use(IsOfflineContext);
}

export interface ControlState {
  disabled?: boolean;
  /** Marks a control that changes something on the NAS: it is disabled while offline. */
  requiresConnection?: boolean;
}

export function useIsControlDisabled({
  disabled = false,
  requiresConnection = false,
}: ControlState): boolean {
  const isOffline = useIsOffline();
  return disabled || (requiresConnection && isOffline);
}
