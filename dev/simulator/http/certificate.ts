import { createHash, X509Certificate } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";

export interface Certificate {
  /** The private key followed by the certificate. */
  pem: string;
  /** SHA-256 of the DER certificate, in lower-case hexadecimal. */
  sha256: string;
}

function parseCertificate(pem: string): Certificate {
  return { pem, sha256: createHash("sha256").update(new X509Certificate(pem).raw).digest("hex") };
}

/** Like DSM's factory certificate, it is self-signed and does not name the NAS's address. */
export async function generateCertificate(): Promise<Certificate> {
  // It has about 200 modules, which a start with a cached certificate does not need.
  const { generate } = await import("selfsigned");
  const generated = await generate([{ name: "commonName", value: "diskstation.invalid" }], {
    keyType: "ec",
    algorithm: "sha256",
  });
  return parseCertificate(`${generated.private}\n${generated.cert}\n`);
}

/** Reads the certificate in `cacheDirectory`, generating it on first use. */
export async function loadCachedCertificate(cacheDirectory: string): Promise<Certificate> {
  const pemPath = path.join(cacheDirectory, "simulator-certificate.pem");
  if (existsSync(pemPath)) return parseCertificate(await readFile(pemPath, "utf8"));

  const certificate = await generateCertificate();
  await mkdir(cacheDirectory, { recursive: true });
  await writeFile(pemPath, certificate.pem, { mode: 0o600 });
  return certificate;
}
