import { CodeGenerator, type ConfigPlugin, withAppDelegate } from "expo/config-plugins";

/** The iOS Cast SDK reports usage by default, and react-native-google-cast has no option for it. */
const withoutCastAnalytics: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    // mergeContents throws if the anchor is missing, so a library update cannot undo this silently.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: "without-cast-analytics",
      src: modConfig.modResults.contents,
      newSrc: "    options.disableAnalyticsLogging = true",
      anchor: /GCKCastContext\.setSharedInstanceWith\(options\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return modConfig;
  });

export default withoutCastAnalytics;
