import { isIPv6 } from "node:net";
import path from "node:path";
import { DEFAULT_ACCOUNTS } from "./accounts.ts";
import type { Simulator } from "./simulator.ts";

/** For a simulator that a person uses: sample files, and a certificate that stays trusted. */
export const INTERACTIVE_OPTIONS = {
  withSamples: true,
  cacheDirectory: path.resolve(__dirname, "../../.cache"),
};

export function printSimulatorSummary({
  host,
  port,
  certificateSha256,
  rootDirectory,
}: Simulator): void {
  console.log(`DSM 6.2 simulator  https://${isIPv6(host) ? `[${host}]` : host}:${port}`);
  console.log(`SHA-256            ${certificateSha256}`);
  console.log(`Sample files       ${rootDirectory} (removed on exit)`);
  for (const { name, password, otpCode, isAdmin } of DEFAULT_ACCOUNTS) {
    const label = isAdmin ? "Administrator" : "Household member";
    console.log(`${label.padEnd(19)}${name} / ${password}${otpCode ? `, code ${otpCode}` : ""}`);
  }
}
