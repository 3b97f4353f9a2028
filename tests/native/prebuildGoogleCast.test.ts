import { readdirSync, statSync } from "node:fs";
import { join } from "node:path";

import { listLinkedPackages } from "./prebuild/autolinking.ts";
import { createPrebuiltProject } from "./prebuild/nativeProject.ts";

const PLATFORMS = ["android", "ios"];
const CAST_SDK_PATTERN = /google-?cast|gms\.cast|cast-?framework/i;

function findCastReferences(project, platform) {
  return readdirSync(project.getPath(platform), { recursive: true, encoding: "utf8" })
    .map((path) => join(platform, path))
    .filter((path) => statSync(project.getPath(path)).isFile())
    .filter((path) => CAST_SDK_PATTERN.test(project.readText(path)));
}

describe("a default build", () => {
  const project = createPrebuiltProject();

  test.each(PLATFORMS)("does not link react-native-google-cast on %s", (platform) => {
    expect(listLinkedPackages(project, platform)).not.toContain("react-native-google-cast");
  });

  test.each(PLATFORMS)("generates no %s file that refers to the Cast SDK", (platform) => {
    expect(findCastReferences(project, platform)).toEqual([]);
  });

  test("tells the app that Google Cast is disabled", () => {
    expect(project.readPublicConfig().extra.isGoogleCastEnabled).toBe(false);
  });
});

describe("a build with GOOGLE_CAST=1", () => {
  const project = createPrebuiltProject({ GOOGLE_CAST: "1" });

  test.each(PLATFORMS)("links react-native-google-cast on %s", (platform) => {
    expect(listLinkedPackages(project, platform)).toContain("react-native-google-cast");
  });

  test.each([
    ["android", "android/app/src/main/AndroidManifest.xml"],
    ["ios", "ios/app/AppDelegate.swift"],
  ])("configures the Cast SDK on %s", (platform, path) => {
    expect(findCastReferences(project, platform)).toContain(path);
  });

  test("tells the app that Google Cast is enabled", () => {
    expect(project.readPublicConfig().extra.isGoogleCastEnabled).toBe(true);
  });

  test("pins the Android Cast SDK", () => {
    expect(project.readText("android/build.gradle")).toMatch(/castFrameworkVersion = "[\d.]+"/);
  });

  test("pins the iOS Cast SDK", () => {
    const properties = JSON.parse(project.readText("ios/Podfile.properties.json"));

    expect(JSON.parse(properties["apple.extraPods"])).toEqual([
      { name: "google-cast-sdk", version: expect.stringMatching(/^[\d.]+$/) },
    ]);
  });

  test("disables analytics logging before the iOS Cast SDK starts", () => {
    expect(project.readText("ios/app/AppDelegate.swift")).toMatch(
      /options\.disableAnalyticsLogging = true.+GCKCastContext\.setSharedInstanceWith/s,
    );
  });

  test("keeps the Chinese local network permission text", () => {
    expect(project.readPlist("ios/app/Info.plist").NSLocalNetworkUsageDescription).toMatch(/^家仓/);
  });
});
