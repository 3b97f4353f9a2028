import type { StartProxy } from "../../proxy/contract/proxyUnderTest.ts";
import { findProgram } from "../../support/host.ts";
import { type Command, compileCached, listSourceFiles, MODULE_DIRECTORY } from "./compilation.ts";
import { type NativeProxy, startHarnessProcess } from "./harnessProcess.ts";
import { startTlsTunnel } from "./tlsTunnel.ts";

// The language mode of NasProxy.podspec.
const COMPILER_OPTIONS = [
  "-swift-version",
  "5",
  "-warnings-as-errors",
  "-wmo",
  "-module-name",
  "Harness",
];

/** Wraps `command` to run in the Debian root SWIFT_ROOT, if that variable is set. */
export function createSwiftCommand(...command: Command): Command {
  if (process.env.SWIFT_ROOT) {
    return ["unshare", "--mount", "sh", "tests/native/harness/enterSwiftRoot.sh", ...command];
  }
  findProgram("swiftc");
  return command;
}

export const startSwiftProxy: StartProxy<NativeProxy> = async ({
  timeoutMs,
  trustedCertificate,
}) => {
  const sourcePaths = [
    ...listSourceFiles(`${MODULE_DIRECTORY}/ios/core`, ".swift"),
    ...listSourceFiles("tests/native/harness/swift", ".swift"),
  ];
  const executablePath = await compileCached("proxy-swift", sourcePaths, (outputPath) =>
    createSwiftCommand("swiftc", ...COMPILER_OPTIONS, ...sourcePaths, "-o", outputPath),
  );
  const tunnel = await startTlsTunnel(trustedCertificate);
  const proxy = startHarnessProcess(
    createSwiftCommand(executablePath, String(timeoutMs), String(tunnel.port)),
    (route) => [JSON.stringify(route)],
  );
  return {
    ...proxy,
    async close() {
      await proxy.close();
      await tunnel.close();
    },
  };
};
