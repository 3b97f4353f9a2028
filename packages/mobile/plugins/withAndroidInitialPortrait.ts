import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

/**
 * The Android counterpart of expo-screen-orientation's iOS-only `initialOrientation`.
 * `lockAsync` overrides the manifest value at run time.
 */
const withAndroidInitialPortrait: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    activity.$["android:screenOrientation"] = "portrait";
    return modConfig;
  });

export default withAndroidInitialPortrait;
