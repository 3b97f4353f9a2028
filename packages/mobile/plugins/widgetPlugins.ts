import { type ConfigPlugin, withPlugins } from "expo/config-plugins";
import createIosWidgetsPlugin from "expo-widgets/plugin";
import type { Widget, WithAndroidWidgetsParams } from "react-native-android-widget";

/** Android's minimum. Unlike the background task, it also fires on a network without internet. */
const ANDROID_UPDATE_PERIOD_MS = 30 * 60 * 1000;

const ANDROID_PROVIDER_OPTIONS = {
  minHeight: "110dp",
  targetCellHeight: 2,
  // Two cells of a dense launcher grid can be too small for two readings.
  resizeMode: "horizontal|vertical",
  widgetFeatures: "reconfigurable",
  updatePeriodMillis: ANDROID_UPDATE_PERIOD_MS,
} satisfies Partial<Widget>;

const ANDROID_OPTIONS: WithAndroidWidgetsParams = {
  fonts: ["./assets/fonts/IBMPlexMono-Medium.ttf"],
  widgets: [
    {
      ...ANDROID_PROVIDER_OPTIONS,
      name: "SmallStatusWidget",
      label: "NAS 状态（小）",
      description: "显示 NAS 的两项状态",
      minWidth: "110dp",
      previewImage: "./assets/widget-preview-small.png",
      targetCellWidth: 2,
    },
    {
      ...ANDROID_PROVIDER_OPTIONS,
      name: "LargeStatusWidget",
      label: "NAS 状态（大）",
      description: "显示 NAS 的三项状态",
      minWidth: "250dp",
      previewImage: "./assets/widget-preview-large.png",
      targetCellWidth: 4,
    },
  ],
};

/** An iOS widget's choices are fixed at build time, so it selects a slot that the app fills. */
const IOS_SLOTS = [1, 2, 3, 4].map((number) => ({
  name: `小组件 ${number}`,
  value: `slot${number}`,
}));

const withWidgets: ConfigPlugin = (config) => {
  const bundleIdentifier = config.ios?.bundleIdentifier;
  if (!bundleIdentifier) throw new Error("The widget extension requires ios.bundleIdentifier.");

  return withPlugins(config, [
    ["react-native-android-widget", ANDROID_OPTIONS],
    createIosWidgetsPlugin({
      bundleIdentifier: `${bundleIdentifier}.widgets`,
      groupIdentifier: `group.${bundleIdentifier}`,
      widgets: [
        {
          name: "StatusWidget",
          displayName: "NAS 状态",
          description: "在主屏幕查看 NAS 的状态",
          supportedFamilies: ["systemSmall", "systemMedium"],
          contentMarginsDisabled: false,
          configuration: {
            title: "NAS 状态",
            description: "在家仓的“更多 > 小组件”中设置显示内容",
            parameters: {
              slot: { title: "显示内容", type: "enum", values: IOS_SLOTS, default: "slot1" },
            },
          },
        },
      ],
    }),
  ]);
};

export default withWidgets;
