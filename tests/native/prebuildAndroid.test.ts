import { AndroidConfig, XML } from "expo/config-plugins";

import {
  listLinkedPackages,
  listMergedPermissions,
  resolveAutolinking,
} from "./prebuild/autolinking.ts";
import { createPrebuiltProject } from "./prebuild/nativeProject.ts";

const PERMISSIONS_BY_FEATURE = {
  network: ["INTERNET", "ACCESS_NETWORK_STATE", "ACCESS_WIFI_STATE"],
  biometricUnlock: ["USE_BIOMETRIC", "USE_FINGERPRINT"],
  cameraUpload: ["CAMERA"],
  uploadWithGpsTags: ["ACCESS_MEDIA_LOCATION"],
  // Android grants the read permission with the write permission, declared or not.
  saveToGallery: ["WRITE_EXTERNAL_STORAGE", "READ_EXTERNAL_STORAGE"],
  haptics: ["VIBRATE"],
  receiverDiscovery: ["CHANGE_WIFI_MULTICAST_STATE"],
  backgroundCastingAndTransfers: [
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_CONNECTED_DEVICE",
    "FOREGROUND_SERVICE_DATA_SYNC",
    "WAKE_LOCK",
  ],
};

const project = createPrebuiltProject();

const readResource = (path) => project.readText(`android/app/src/main/res/${path}`);

async function readApplication() {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(await project.readAndroidManifest());
}

async function readNetworkPolicy(sourceSet) {
  const path = `android/app/src/${sourceSet}/res/xml/network_security_config.xml`;
  const document = await XML.parseXMLAsync(project.readText(path));
  return document["network-security-config"];
}

describe("cleartext traffic", () => {
  test("the application uses the network security policy", async () => {
    const application = await readApplication();

    expect(application.$["android:networkSecurityConfig"]).toBe("@xml/network_security_config");
  });

  test("a release build permits it to 127.0.0.1 only", async () => {
    expect(await readNetworkPolicy("main")).toEqual({
      "base-config": [{ $: { cleartextTrafficPermitted: "false" } }],
      "domain-config": [
        {
          $: { cleartextTrafficPermitted: "true" },
          domain: [{ $: { includeSubdomains: "false" }, _: "127.0.0.1" }],
        },
      ],
    });
  });

  test.each(["debug", "debugOptimized"])(
    "a %s build permits it to any Metro host",
    async (sourceSet) => {
      expect(await readNetworkPolicy(sourceSet)).toEqual({
        "base-config": [{ $: { cleartextTrafficPermitted: "true" } }],
      });
    },
  );
});

describe("permissions", () => {
  test("each one belongs to a feature", async () => {
    const expected = Object.values(PERMISSIONS_BY_FEATURE).flat().sort();

    expect(await listMergedPermissions(project)).toEqual(expected);
  });

  test("ACCESS_LOCAL_NETWORK is absent, which keeps the implicit grant at target SDK 36", async () => {
    expect(await listMergedPermissions(project)).not.toContain("ACCESS_LOCAL_NETWORK");
  });

  test("the target SDK is 36, the last that needs no ACCESS_LOCAL_NETWORK request", () => {
    const versionCatalog = project.readText(
      "../node_modules/react-native/gradle/libs.versions.toml",
    );

    expect(versionCatalog).toContain('targetSdk = "36"');
  });

  test.each(PERMISSIONS_BY_FEATURE.saveToGallery)("%s ends at API level 32", async (name) => {
    const { manifest } = await project.readAndroidManifest();

    const permission = manifest["uses-permission"].find(({ $ }) =>
      $["android:name"].endsWith(name),
    );

    expect(permission.$["android:maxSdkVersion"]).toBe("32");
  });
});

describe("application", () => {
  test("backup is disabled", async () => {
    const application = await readApplication();

    expect(application.$["android:allowBackup"]).toBe("false");
  });

  test("device-to-device transfer uses the rules that exclude the keystore", async () => {
    const application = await readApplication();

    expect(application.$["android:dataExtractionRules"]).toBe(
      "@xml/secure_store_data_extraction_rules",
    );
  });

  test("homebay is the only URL scheme", async () => {
    const manifest = await project.readAndroidManifest();

    expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toEqual(["homebay"]);
  });

  test("the main activity starts in portrait", async () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(
      await project.readAndroidManifest(),
    );

    expect(activity.$["android:screenOrientation"]).toBe("portrait");
  });

  test("the main activity leaves no screenshot in the app switcher", () => {
    expect(
      project.readText("android/app/src/main/java/app/homebay/mobile/MainActivity.kt"),
    ).toMatch(
      /super\.onCreate\(null\)\n +if \(.+ >= 33\) setRecentsScreenshotEnabled\(false\)\n +}/,
    );
  });
});

describe("appearance", () => {
  test.each(["background", "foreground", "monochrome"])("the icon has a %s layer", (layer) => {
    expect(readResource("mipmap-anydpi-v26/ic_launcher.xml")).toContain(`<${layer} `);
  });

  test.each([
    ["values", "#F8F7F3"],
    ["values-night", "#151313"],
  ])("the splash background in %s is %s", (directory, color) => {
    expect(readResource(`${directory}/colors.xml`)).toContain(
      `"splashscreen_background">${color}<`,
    );
  });

  describe.each([
    { family: "IBM Plex Sans", resource: "xml_ibm_plex_sans", weights: ["400", "500", "600"] },
    { family: "IBM Plex Mono", resource: "xml_ibm_plex_mono", weights: ["400", "500"] },
  ])("$family", ({ family, resource, weights }) => {
    test("is registered under its family name", () => {
      const source = project.readText(
        "android/app/src/main/java/app/homebay/mobile/MainApplication.kt",
      );

      expect(source).toContain(`addCustomFont(this, "${family}", R.font.${resource})`);
    });

    test("has a font for each weight", () => {
      expect(readResource(`font/${resource}.xml`).match(/(?<=app:fontWeight=")\d+/g)).toEqual(
        weights,
      );
    });
  });
});

describe.each(["SmallStatusWidget", "LargeStatusWidget"])("widget provider %s", (name) => {
  test("is declared as a receiver", async () => {
    const application = await readApplication();

    expect(application.receiver.map(({ $ }) => $["android:name"])).toContain(`.widget.${name}`);
  });

  test("is reconfigurable", () => {
    const providerInfo = readResource(`xml/widgetprovider_${name.toLowerCase()}.xml`);

    expect(providerInfo).toContain('android:widgetFeatures="reconfigurable"');
  });

  test("has a preview image", () => {
    const imageName = `${name.toLowerCase()}_preview`;
    const providerInfo = readResource(`xml/widgetprovider_${name.toLowerCase()}.xml`);

    expect(providerInfo).toContain(`android:previewImage="@drawable/${imageName}"`);
    expect(readResource(`drawable/${imageName}.png`).slice(1, 4)).toBe("PNG");
  });

  test("names a configuration activity that the manifest declares", async () => {
    const providerInfo = readResource(`xml/widgetprovider_${name.toLowerCase()}.xml`);
    const [, activityName] = providerInfo.match(/android:configure="app\.homebay\.mobile(.+)"/);

    const application = await readApplication();

    expect(application.activity.map(({ $ }) => $["android:name"])).toContain(activityName);
  });
});

describe("autolinking", () => {
  test("links nas-proxy", () => {
    expect(listLinkedPackages(project, "android")).toContain("nas-proxy");
  });

  test("registers the package that exempts loopback from an HTTP proxy", () => {
    const { expoModules } = resolveAutolinking(project, "android");

    const { projects } = expoModules.find(({ packageName }) => packageName === "nas-proxy");

    expect(projects).toMatchObject([{ packages: ["app.homebay.nasproxy.NasProxyPackage"] }]);
  });

  test("excludes expo-widgets, whose Glance dependency duplicates WorkManager classes", () => {
    expect(listLinkedPackages(project, "android")).not.toContain("expo-widgets");
  });

  test("links no over-the-air update client", () => {
    expect(listLinkedPackages(project, "android")).not.toContain("expo-updates");
  });
});
