import { hideAsync } from "expo-splash-screen";
import { type PropsWithChildren, type ReactNode, useEffect, useState } from "react";
import { initializeApp } from "./api/initializeApp.ts";
import { CrashScreen } from "./components/layout/CrashScreen.tsx";
import type { Services } from "./services/services.ts";

/** Keeps the splash screen until the stored records are in memory. */
export function AppLoader({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  const [state, setState] = useState<"loading" | "ready" | "failed">("loading");

  useEffect(() => {
    if (state !== "loading") {
      void hideAsync();
      return;
    }
    initializeApp(services).then(
      () => setState("ready"),
      () => setState("failed"),
    );
  }, [services, state]);

  if (state === "failed") return <CrashScreen retry={() => setState("loading")} />;
  return state === "ready" ? children : null;
}
