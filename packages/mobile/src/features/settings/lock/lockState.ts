import type { AppStateStatus } from "react-native";
import { create } from "zustand";

export const LOCK_TIMEOUT_MINUTES = 5;
const LOCK_TIMEOUT_MS = LOCK_TIMEOUT_MINUTES * 60_000;

interface LockState {
  /** When the app left the foreground, until its return has been checked. */
  leftAtMs: number | null;
  isLocked: boolean;
}

/** Not component state: Android can recreate the activity while the sessions stay in memory. */
export const useLockStore = create<LockState>(() => ({ leftAtMs: null, isLocked: false }));

export function updateLockState(appState: AppStateStatus, isLockEnabled: boolean): void {
  const { leftAtMs, isLocked } = useLockStore.getState();
  if (appState !== "active") {
    if (isLockEnabled) useLockStore.setState({ leftAtMs: leftAtMs ?? Date.now() });
  } else if (leftAtMs !== null) {
    // The absolute value also locks after the device's clock was set back.
    const hasTimedOut = Math.abs(Date.now() - leftAtMs) >= LOCK_TIMEOUT_MS;
    useLockStore.setState({ leftAtMs: null, isLocked: isLocked || hasTimedOut });
  }
}

export function releaseLock(): void {
  useLockStore.setState({ isLocked: false });
}
