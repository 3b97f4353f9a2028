import { listLinkedPackages } from "./prebuild/autolinking.ts";
import { createPrebuiltProject } from "./prebuild/nativeProject.ts";

const PERMISSION_KEYS = [
  "NSCameraUsageDescription",
  "NSFaceIDUsageDescription",
  "NSLocalNetworkUsageDescription",
  "NSPhotoLibraryAddUsageDescription",
  "NSPhotoLibraryUsageDescription",
];
const APP_GROUP_ENTITLEMENT = {
  "com.apple.security.application-groups": ["group.app.homebay.mobile"],
};

const project = createPrebuiltProject();

const readInfoPlist = () => project.readPlist("ios/app/Info.plist");
const readXcodeProject = () => project.readText("ios/app.xcodeproj/project.pbxproj");

describe("permissions", () => {
  test("only those of a feature are described", () => {
    const keys = Object.keys(readInfoPlist()).filter((key) => key.endsWith("UsageDescription"));

    expect(keys).toEqual(PERMISSION_KEYS);
  });

  test.each(PERMISSION_KEYS)("%s is in Chinese", (key) => {
    expect(readInfoPlist()[key]).toMatch(/^家仓需要.+。$/);
  });

  test("App Transport Security exempts local networking only", () => {
    expect(readInfoPlist().NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});

describe("capabilities", () => {
  test("the app group is the only entitlement: no push and no multicast", () => {
    expect(project.readPlist("ios/app/app.entitlements")).toEqual(APP_GROUP_ENTITLEMENT);
  });

  test("processing is the only background mode", () => {
    expect(readInfoPlist().UIBackgroundModes).toEqual(["processing"]);
  });

  test("the background task's identifier is permitted", () => {
    expect(readInfoPlist().BGTaskSchedulerPermittedIdentifiers).toEqual([
      "com.expo.modules.backgroundtask.processing",
    ]);
  });

  test("Live Activities are disabled", () => {
    expect(readInfoPlist().NSSupportsLiveActivities).toBe(false);
  });

  test("downloads are visible in the Files app", () => {
    expect(readInfoPlist()).toMatchObject({
      UIFileSharingEnabled: true,
      LSSupportsOpeningDocumentsInPlace: true,
    });
  });
});

describe("application", () => {
  test("the scene life cycle is adopted", () => {
    const { UISceneConfigurations } = readInfoPlist().UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(1);
  });

  test("the homebay URL scheme is registered", () => {
    expect(readInfoPlist().CFBundleURLTypes[0].CFBundleURLSchemes).toContain("homebay");
  });

  test("the development region is Simplified Chinese", () => {
    expect(readInfoPlist().CFBundleDevelopmentRegion).toBe("$(DEVELOPMENT_LANGUAGE)");
    expect(readXcodeProject()).toContain('developmentRegion = "zh-Hans";');
  });

  test("the initial orientation is portrait", () => {
    expect(readInfoPlist().EXDefaultScreenOrientationMask).toBe(
      "UIInterfaceOrientationMaskPortrait",
    );
  });

  test.each(["LandscapeLeft", "LandscapeRight"])("the Player may rotate to %s", (orientation) => {
    expect(readInfoPlist().UISupportedInterfaceOrientations).toContain(
      `UIInterfaceOrientation${orientation}`,
    );
  });
});

describe("appearance", () => {
  test("follows the system's light or dark mode", () => {
    expect(readInfoPlist().UIUserInterfaceStyle).toBe("Automatic");
  });

  test("the splash background has a dark variant", () => {
    const path = "ios/app/Images.xcassets/SplashScreenBackground.colorset/Contents.json";

    const { colors } = JSON.parse(project.readText(path));

    expect(colors.map(({ appearances }) => appearances?.[0].value)).toEqual([undefined, "dark"]);
  });

  test("every font weight is embedded", () => {
    expect(readInfoPlist().UIAppFonts).toEqual([
      "IBMPlexSans-Regular.ttf",
      "IBMPlexSans-Medium.ttf",
      "IBMPlexSans-SemiBold.ttf",
      "IBMPlexMono-Regular.ttf",
      "IBMPlexMono-Medium.ttf",
    ]);
  });
});

describe("widget extension", () => {
  test("is a target of the Xcode project", () => {
    expect(readXcodeProject()).toContain(
      'PRODUCT_BUNDLE_IDENTIFIER = "app.homebay.mobile.widgets";',
    );
  });

  test("shares the app group and no keychain group", () => {
    const path = "ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements";

    expect(project.readPlist(path)).toEqual(APP_GROUP_ENTITLEMENT);
  });

  test("offers four slots", () => {
    const source = project.readText("ios/ExpoWidgetsTarget/StatusWidget.swift");

    expect(source.match(/(?<=case )slot\d/g)).toEqual(["slot1", "slot2", "slot3", "slot4"]);
  });
});

describe("autolinking", () => {
  test.each(["nas-proxy", "expo-widgets"])("links %s", (name) => {
    expect(listLinkedPackages(project, "ios")).toContain(name);
  });

  test("links no over-the-air update client", () => {
    expect(listLinkedPackages(project, "ios")).not.toContain("expo-updates");
  });
});
