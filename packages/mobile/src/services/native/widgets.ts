import { registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { Platform } from "react-native";
import { REFRESH_INTERVAL_MINUTES, type WidgetServices } from "../widgets.ts";
import { androidWidgetHost } from "./home-widgets/androidWidgetHost.tsx";
import { iosWidgetHost } from "./home-widgets/iosWidgetHost.ts";

export const WIDGET_TASK_NAME = "refresh-widgets";

/** Each widget library is safe to import on the other platform, where it loads no native module. */
export const nativeWidgetServices: WidgetServices = {
  widgetHost: Platform.OS === "ios" ? iosWidgetHost : androidWidgetHost,
  setWidgetTaskScheduled: (isScheduled) =>
    isScheduled
      ? registerTaskAsync(WIDGET_TASK_NAME, { minimumInterval: REFRESH_INTERVAL_MINUTES })
      : unregisterTaskAsync(WIDGET_TASK_NAME),
};
