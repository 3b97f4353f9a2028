import { CodeGenerator, type ConfigPlugin, withAppDelegate } from "expo/config-plugins";

/**
 * A user's launch has connected its scene by the time the block runs. A later scene reuses the
 * host. In a debug build, expo-dev-client chooses the bundle and starts the host.
 */
const START_HOST = `#if !DEBUG
    DispatchQueue.main.async {
      guard application.connectedScenes.isEmpty else { return }
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default())
    }
#endif`;

/**
 * React Native learns of light or dark mode from its root view. A host that started at night,
 * without one, would stay dark in the morning.
 */
const REPORT_APPEARANCE = `  public override func applicationDidBecomeActive(_ application: UIApplication) {
    super.applicationDidBecomeActive(application)
    guard let traits = window?.traitCollection else { return }
    NotificationCenter.default.post(
      name: .RCTUserInterfaceStyleDidChange,
      object: nil,
      userInfo: [RCTUserInterfaceStyleDidChangeNotificationTraitCollectionKey: traits])
  }`;

const INSERTIONS = [
  { tag: "start-host", newSrc: START_HOST, anchor: /return super.*didFinishLaunchingWithOptions/ },
  { tag: "report-appearance", newSrc: REPORT_APPEARANCE, anchor: /\/\/ Linking API/ },
];

/**
 * Expo starts JavaScript when a scene connects. iOS connects none when it launches the app for a
 * background task, so the widget refresh would wait in expo-task-manager's queue until it expires.
 */
const withIosBackgroundLaunch: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    const { modResults: appDelegate } = modConfig;
    for (const insertion of INSERTIONS) {
      appDelegate.contents = CodeGenerator.mergeContents({
        ...insertion,
        src: appDelegate.contents,
        offset: 0,
        comment: "//",
      }).contents;
    }
    return modConfig;
  });

export default withIosBackgroundLaunch;
