import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, relative, resolve } from "node:path";

import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";

const REPOSITORY_DIRECTORY = resolve(__dirname, "../../..");
const MOBILE_DIRECTORY = join(REPOSITORY_DIRECTORY, "packages/mobile");
/** A developer's own build output and settings, which must not affect the result. */
const EXCLUDED_PATHS = ["android", "ios", "dist", ".expo", ".env"];

interface BuildOptions {
  APP_VARIANT?: string;
  GOOGLE_CAST?: string;
  IOS_MULTICAST?: string;
}

export type NativeProject = ReturnType<typeof createNativeProject>;

/** A temporary copy of the app, which exists while the tests of the calling scope run. */
export function createNativeProject(options: BuildOptions = {}) {
  let temporaryDirectory: string;
  const getPath = (path: string) => join(temporaryDirectory, "mobile", path);
  const readText = (path: string) => readFileSync(getPath(path), "utf8");

  beforeAll(() => {
    temporaryDirectory = mkdtempSync(join(tmpdir(), "homebay-prebuild-"));
    symlinkSync(
      join(REPOSITORY_DIRECTORY, "node_modules"),
      join(temporaryDirectory, "node_modules"),
    );
    cpSync(MOBILE_DIRECTORY, getPath("."), {
      recursive: true,
      filter: (path) => !EXCLUDED_PATHS.includes(relative(MOBILE_DIRECTORY, path)),
    });
  });
  afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

  function runCommand(command: string, commandArguments: string[]) {
    return execFileSync(
      join(REPOSITORY_DIRECTORY, "node_modules/.bin", command),
      commandArguments,
      {
        cwd: getPath("."),
        encoding: "utf8",
        stdio: "pipe",
        env: {
          ...process.env,
          CI: "1",
          EXPO_NO_TELEMETRY: "1",
          EXPO_OFFLINE: "1",
          APP_VARIANT: options.APP_VARIANT,
          GOOGLE_CAST: options.GOOGLE_CAST,
          IOS_MULTICAST: options.IOS_MULTICAST,
        },
      },
    );
  }

  return {
    getPath,
    readText,
    runCommand,
    readPlist: (path: string) => plist.parse(readText(path)),
    readAndroidManifest: () =>
      AndroidConfig.Manifest.readAndroidManifestAsync(
        getPath("android/app/src/main/AndroidManifest.xml"),
      ),
    /** The configuration that expo-constants exposes to the app. */
    readPublicConfig: () =>
      JSON.parse(runCommand("expo", ["config", "--type", "public", "--json"])),
  };
}

/** Also generates the copy's android/ and ios/ directories before the tests run. */
export function createPrebuiltProject(options?: BuildOptions) {
  const project = createNativeProject(options);
  beforeAll(() => {
    project.runCommand("expo", ["prebuild", "--no-install"]);
  });
  return project;
}
