import { createHash, X509Certificate } from "node:crypto";

import { generate } from "selfsigned";

export interface Certificate {
  key: string;
  cert: string;
  sha256: string;
}

async function createCertificate(
  commonName: string,
  options: Parameters<typeof generate>[1],
): Promise<Certificate> {
  const pems = await generate([{ name: "commonName", value: commonName }], {
    keyType: "ec",
    algorithm: "sha256",
    ...options,
  });
  const sha256 = createHash("sha256").update(new X509Certificate(pems.cert).raw).digest("hex");
  return { key: pems.private, cert: pems.cert, sha256 };
}

/** Like the factory certificate of an old NAS: self-signed, expired and for another name. */
export function createFactoryCertificate() {
  return createCertificate("synology.com", {
    notBeforeDate: new Date("2015-01-01"),
    notAfterDate: new Date("2016-01-01"),
  });
}

export function createRootCertificate() {
  return createCertificate("Homebay Test Root", {
    extensions: [
      { name: "basicConstraints", cA: true, critical: true },
      { name: "keyUsage", keyCertSign: true, critical: true },
    ],
  });
}

export function issueCertificate(root: Certificate, dnsName: string) {
  return createCertificate(dnsName, {
    ca: root,
    extensions: [{ name: "subjectAltName", altNames: [{ type: 2, value: dnsName }] }],
  });
}
