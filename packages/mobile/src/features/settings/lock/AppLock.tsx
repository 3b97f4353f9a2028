import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent } from "react";
import { AppState, type AppStateStatus, View } from "react-native";
import { hasSavedSecret } from "../../../api/savedSecrets.ts";
import { BrandMark } from "../../../components/ui/BrandMark.tsx";
import { usePreferences } from "../../../stores/preferences.ts";
import { LockScreen } from "./LockScreen.tsx";
import { updateLockState, useLockStore } from "./lockState.ts";
import { getSignedInServers } from "./signedInServers.ts";

function useLockUpdates(): void {
  const { isBiometricUnlockEnabled } = usePreferences();
  const handleAppState = useEffectEvent((appState: AppStateStatus) => {
    // Signing in to a second server without biometrics must not expose the first.
    const isLockEnabled = getSignedInServers().some(
      (server) => isBiometricUnlockEnabled || hasSavedSecret(server, "session"),
    );
    updateLockState(appState, isLockEnabled);
  });

  useEffect(() => {
    handleAppState(AppState.currentState);
    const subscription = AppState.addEventListener("change", (state) => handleAppState(state));
    return () => subscription.remove();
  }, []);
}

/**
 * Covers the app as it leaves the foreground, so a return shows no content before the lock does.
 * The children stay mounted, and their transfers go on.
 */
export function AppLock({ children }: PropsWithChildren): ReactNode {
  const { leftAtMs, isLocked } = useLockStore();
  const isCovered = isLocked || leftAtMs !== null;
  useLockUpdates();

  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} className="flex-1">
        {children}
      </View>
      {isCovered && (
        <View aria-modal className="absolute inset-0 items-center justify-center bg-canvas">
          {isLocked ? <LockScreen /> : <BrandMark size={72} />}
        </View>
      )}
    </>
  );
}
