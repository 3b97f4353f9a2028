import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState, type AppStateStatus } from "react-native";
import { reportRouteFailure, restartProxy } from "../api/proxyRoutes.ts";
import { getServices } from "../services/services.ts";

async function handleAppStateChange(state: AppStateStatus): Promise<void> {
  if (state === "background") focusManager.setFocused(false);
  if (state !== "active") return;
  await restartProxy();
  focusManager.setFocused(AppState.currentState !== "background");
}

/** Pauses queries in the background, and resumes them once the proxy listens again. */
export function useProxyLifecycle(): void {
  useEffect(() => {
    const subscriptions = [
      getServices().nasProxy.addFailureListener(reportRouteFailure),
      AppState.addEventListener("change", (state) => void handleAppStateChange(state)),
    ];
    // Android can keep the JavaScript runtime while it destroys and recreates the activity.
    focusManager.setFocused(AppState.currentState !== "background");
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
}
