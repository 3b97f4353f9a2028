import { PortalProvider } from "@gorhom/portal";
import { QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { type ReactNode, useLayoutEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Uniwind } from "uniwind";
import { queryClient } from "../../api/queryClient.ts";
import { ToastHost } from "../../components/layout/ToastHost.tsx";
import { useProxyLifecycle } from "../../hooks/useProxyLifecycle.ts";
import { usePreferences } from "../../stores/preferences.ts";
import { useActiveServer } from "../../stores/servers.ts";
import { NavigationTheme } from "../../theme/NavigationTheme.tsx";
import { useReconnection } from "../servers/index.ts";
import { AppLock } from "../settings/index.ts";
import { useWidgetSync } from "../widgets/index.ts";
import { useEntryPath } from "./useEntryPath.ts";
import { useStackOptions } from "./useStackOptions.ts";

function RootStack(): ReactNode {
  const entryPath = useEntryPath();
  const screenOptions = useStackOptions();

  return (
    <Stack screenOptions={screenOptions}>
      <Stack.Protected guard={entryPath === "/welcome"}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected guard={entryPath === "/certificate-changed"}>
        <Stack.Screen name="certificate-changed" />
      </Stack.Protected>
      <Stack.Protected guard={entryPath === "/sign-in"}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={entryPath === "/overview"}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout(): ReactNode {
  const { appearance } = usePreferences();
  useLayoutEffect(() => Uniwind.setTheme(appearance), [appearance]);
  useProxyLifecycle();
  useReconnection(useActiveServer()?.id);
  useWidgetSync();

  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <NavigationTheme>
          <AppLock>
            <PortalProvider>
              <RootStack />
            </PortalProvider>
            <ToastHost />
          </AppLock>
        </NavigationTheme>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
