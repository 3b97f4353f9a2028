import "./global.css";
import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import { AppLoader } from "./AppLoader.tsx";
import type { Services } from "./services/services.ts";

const routeContext = require.context("../app");

/** The whole app. The entry point decides which implementations of the services it gets. */
export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <AppLoader services={services}>
      <ExpoRoot context={routeContext} />
    </AppLoader>
  );
}
