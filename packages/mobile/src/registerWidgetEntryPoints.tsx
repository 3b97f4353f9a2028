import { QueryClientProvider } from "@tanstack/react-query";
import { BackgroundTaskResult } from "expo-background-task";
import { StatusBar } from "expo-status-bar";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";
import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
} from "react-native-android-widget";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { initializeApp } from "./api/initializeApp.ts";
import { queryClient } from "./api/queryClient.ts";
import { AppLoader } from "./AppLoader.tsx";
import {
  deleteWidgetConfig,
  LauncherSetupScreen,
  refreshWidgets,
} from "./features/widgets/index.ts";
import { toWidgetTarget } from "./services/native/home-widgets/androidWidgetHost.tsx";
import { WIDGET_TASK_NAME } from "./services/native/widgets.ts";
import type { Services } from "./services/services.ts";

function registerLauncherEntryPoints(services: Services): void {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo }) => {
    await initializeApp(services);
    const { widgetId } = toWidgetTarget(widgetInfo);
    if (widgetAction === "WIDGET_DELETED") await deleteWidgetConfig(widgetId);
    await refreshWidgets();
  });

  registerWidgetConfigurationScreen(({ widgetInfo, setResult }) => (
    <AppLoader services={services}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar />
          <LauncherSetupScreen target={toWidgetTarget(widgetInfo)} onFinish={setResult} />
        </QueryClientProvider>
      </SafeAreaProvider>
    </AppLoader>
  ));
}

/** The system starts these without the app's screens, so the entry file must register them. */
export function registerWidgetEntryPoints(services: Services): void {
  defineTask(WIDGET_TASK_NAME, async () => {
    await initializeApp(services);
    await refreshWidgets();
    return BackgroundTaskResult.Success;
  });
  if (Platform.OS === "android") registerLauncherEntryPoints(services);
}
