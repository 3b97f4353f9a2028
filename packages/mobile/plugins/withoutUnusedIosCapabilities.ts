import {
  type ConfigPlugin,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} from "expo/config-plugins";

/** expo-widgets adds the entitlement even when its push notifications are disabled. */
const withoutPushNotifications: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });

/** expo-widgets declares Live Activities for every app. */
const withoutLiveActivities: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    modConfig.modResults.NSSupportsLiveActivities = false;
    return modConfig;
  });

/** expo-task-manager adds the `fetch` mode; expo-background-task uses only `processing`. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== "fetch");
    return modConfig;
  });

const withoutUnusedIosCapabilities: ConfigPlugin = (config) =>
  withPlugins(config, [withoutPushNotifications, withoutLiveActivities, withoutBackgroundFetch]);

export default withoutUnusedIosCapabilities;
