import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} from "expo/config-plugins";

const RESOURCE_NAME = "network_security_config";

const RELEASE_POLICY = `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="false" />
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">127.0.0.1</domain>
  </domain-config>
</network-security-config>
`;

/** A debug build loads its bundle over HTTP from Metro, whose address is unknown at build time. */
const DEBUG_POLICY = `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="true" />
</network-security-config>
`;

const POLICY_BY_SOURCE_SET = {
  main: RELEASE_POLICY,
  debug: DEBUG_POLICY,
  debugOptimized: DEBUG_POLICY,
};

const withPolicyFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      for (const [sourceSet, policy] of Object.entries(POLICY_BY_SOURCE_SET)) {
        const directory = join(platformProjectRoot, "app/src", sourceSet, "res/xml");
        await mkdir(directory, { recursive: true });
        await writeFile(join(directory, `${RESOURCE_NAME}.xml`), policy);
      }
      return modConfig;
    },
  ]);

const withPolicyReference: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:networkSecurityConfig"] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

/** Lets Android release builds reach nas-proxy at http://127.0.0.1, and no other cleartext host. */
const withLoopbackCleartext: ConfigPlugin = (config) =>
  withPlugins(config, [withPolicyFiles, withPolicyReference]);

export default withLoopbackCleartext;
