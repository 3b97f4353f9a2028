export { AppLock } from "./lock/AppLock.tsx";
export { SettingsScreen } from "./SettingsScreen.tsx";
