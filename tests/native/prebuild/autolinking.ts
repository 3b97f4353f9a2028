import { existsSync } from "node:fs";
import { join } from "node:path";

import { AndroidConfig } from "expo/config-plugins";

import type { NativeProject } from "./nativeProject.ts";

/** Runs the two commands through which Gradle and CocoaPods discover native libraries. */
export function resolveAutolinking(project: NativeProject, platform: string) {
  const runAutolinking = (command: string, platformName: string) =>
    JSON.parse(
      project.runCommand("expo-modules-autolinking", [
        command,
        "--platform",
        platformName,
        "--json",
      ]),
    );

  return {
    expoModules: runAutolinking("resolve", platform === "ios" ? "apple" : platform).modules,
    reactNativeLibraries: Object.values(
      runAutolinking("react-native-config", platform).dependencies,
    ),
  };
}

export function listLinkedPackages(project: NativeProject, platform: string) {
  const { expoModules, reactNativeLibraries } = resolveAutolinking(project, platform);
  return [
    ...expoModules.map((expoModule) => expoModule.packageName),
    ...reactNativeLibraries.map((library) => library.name),
  ];
}

/**
 * The permissions of a release build after merging the linked libraries' manifests.
 * Maven dependencies of those libraries are not included: only Gradle resolves them.
 */
export async function listMergedPermissions(project: NativeProject) {
  const { expoModules, reactNativeLibraries } = resolveAutolinking(project, "android");
  const manifestPaths = [
    project.getPath("android/app"),
    ...expoModules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...reactNativeLibraries.map(({ platforms }) => platforms.android.sourceDir),
  ]
    .map((directory) => join(directory, "src/main/AndroidManifest.xml"))
    .filter(existsSync);
  const manifests = await Promise.all(
    manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );

  const permissions = manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []);
  const names = new Set(permissions.map(({ $ }) => $["android:name"]));
  for (const { $ } of permissions) {
    if ($["tools:node"] === "remove") names.delete($["android:name"]);
  }
  return [...names].map((name) => name.replace("android.permission.", "")).sort();
}
