import { hasDsmErrorCode, logOut } from "@homebay/dsm";
import type { NasProxy } from "@homebay/mobile/modules/nas-proxy/src/types.ts";
import { parsePort, parseServerAddress, type ServerAddress } from "@homebay/shared";
import promptPassword from "@inquirer/password";
import { InvalidArgumentError, program } from "commander";
import { createSignedInClient, logInThroughProxy } from "../nasClient.ts";
import { createNodeProxy } from "../proxy/index.ts";
import { createReport, printReport } from "./report.ts";

interface CliOptions {
  url: ServerAddress;
  account: string;
  sha256?: string;
  otpCode?: string;
  photoStationPort?: number;
  json?: true;
}

function parseUrlOption(text: string): ServerAddress {
  const address = parseServerAddress(text);
  if (!address)
    throw new InvalidArgumentError("Expected an address such as https://nas.local:5001.");
  return address;
}

function parsePortOption(text: string): number {
  const port = parsePort(text);
  if (port === null) throw new InvalidArgumentError("Expected a port from 1 to 65535.");
  return port;
}

/** Browsers and openssl print a fingerprint in upper case, with spaces or colons. */
function parseFingerprintOption(text: string): string {
  const sha256 = text.normalize("NFKC").replace(/[\s:]/g, "").toLowerCase();
  if (!/^[\da-f]{64}$/.test(sha256))
    throw new InvalidArgumentError("Expected 64 hexadecimal digits.");
  return sha256;
}

async function assertTrustedCertificate(
  proxy: NasProxy,
  { url, sha256 }: CliOptions,
): Promise<void> {
  if (!url.useHttps) {
    if (sha256) throw new Error("--sha256 needs an https:// URL");
    return;
  }
  const certificate = await proxy.probeCertificate(url.host, url.port);
  if (sha256 && sha256 !== certificate.sha256) {
    throw new Error(`The certificate's SHA-256 is ${certificate.sha256}, expected ${sha256}`);
  }
  if (!sha256 && !certificate.isSystemTrusted) {
    throw new Error(
      `The certificate is not trusted. Verify it, then pass --sha256 ${certificate.sha256}`,
    );
  }
}

async function readPassword(): Promise<string> {
  const password = process.env.NAS_PASSWORD;
  if (password) return password;
  if (!process.stdin.isTTY)
    throw new Error("Set NAS_PASSWORD, or run in a terminal to be prompted");
  return promptPassword({ message: "Password" }, { output: process.stderr });
}

async function diagnoseNas(options: CliOptions): Promise<void> {
  const { url, account, sha256 = null, otpCode, photoStationPort } = options;
  const proxy = createNodeProxy();
  try {
    await assertTrustedCertificate(proxy, options);
    const input = { account, otpCode, password: await readPassword() };
    const origin = { ...url, pinnedCertSha256: sha256 };
    const login = await logInThroughProxy(proxy, origin, input);
    const client = createSignedInClient(proxy, login);
    const photoStation = photoStationPort
      ? { proxy, origin: { ...origin, port: photoStationPort }, input }
      : null;

    const report = await createReport(client, login, account, photoStation);
    if (options.json) console.log(JSON.stringify(report, null, 2));
    else printReport(report);
    await logOut(client).catch((error: unknown) =>
      console.error(`Logout failed: ${String(error)}`),
    );
  } finally {
    await proxy.close();
  }
}

program
  .name("npm run diagnose --")
  .description("Makes the app's read-only calls against a NAS and reports which responses parse.")
  .requiredOption("--url <url>", "DSM's address", parseUrlOption)
  .requiredOption("--account <name>", "its password comes from a prompt or NAS_PASSWORD")
  .option("--sha256 <pin>", "fingerprint of a self-signed certificate", parseFingerprintOption)
  .option("--otp-code <code>", "one-time code, for two-step verification")
  .option(
    "--photo-station-port <port>",
    "also signs in to Photo Station, usually on 443",
    parsePortOption,
  )
  .option("--json", "print the report as JSON")
  .action(diagnoseNas)
  .parseAsync()
  .catch((error: unknown) => {
    program.error(
      hasDsmErrorCode(error, "otp_required") ? "The account needs --otp-code" : String(error),
    );
  });
