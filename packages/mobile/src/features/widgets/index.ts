export { refreshWidgets } from "./refreshWidgets.ts";
export { LauncherSetupScreen } from "./setup/LauncherSetupScreen.tsx";
export { WidgetSetupScreen } from "./setup/WidgetSetupScreen.tsx";
export { useWidgetSync } from "./useWidgetSync.ts";
export { deleteWidgetConfig } from "./widgetConfigs.ts";
export { WidgetLinkScreen } from "./WidgetLinkScreen.tsx";
