import { flattenObject } from "es-toolkit";

import type { StartProxy } from "../../proxy/contract/proxyUnderTest.ts";
import { findProgram } from "../../support/host.ts";
import { compileCached, listSourceFiles, MODULE_DIRECTORY } from "./compilation.ts";
import { type NativeProxy, startHarnessProcess } from "./harnessProcess.ts";

const SOURCE_DIRECTORY = `${MODULE_DIRECTORY}/android/src/main/java/app/homebay/nasproxy`;
// The Java 8 class library is the closest one to that of minSdk 24.
const COMPILER_OPTIONS = ["-Xjdk-release=8", "-Werror", "-include-runtime"];

/** The heap is limited to 64 MiB, so a core that buffers a large body fails. */
export const startKotlinProxy: StartProxy<NativeProxy> = async ({
  timeoutMs,
  trustedCertificate,
}) => {
  const sourcePaths = [
    ...listSourceFiles(`${SOURCE_DIRECTORY}/core`, ".kt"),
    `${SOURCE_DIRECTORY}/HttpProxyExemption.kt`,
    ...listSourceFiles("tests/native/harness/kotlin", ".kt"),
  ];
  const jarPath = await compileCached("proxy.jar", sourcePaths, (outputPath) => [
    findProgram("kotlinc"),
    ...COMPILER_OPTIONS,
    ...sourcePaths,
    "-d",
    outputPath,
  ]);
  return startHarnessProcess(
    [findProgram("java"), "-Xmx64m", "-jar", jarPath, String(timeoutMs), trustedCertificate],
    (route) => Object.entries(flattenObject(route, { delimiter: "/" })).flat(),
  );
};
