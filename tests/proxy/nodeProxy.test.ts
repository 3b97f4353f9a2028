import { readdir } from "node:fs/promises";

import { createNodeProxy, searchSsdp } from "@homebay/dev/proxy/index.ts";

import { defineProxyContract } from "./contract/index.ts";

defineProxyContract(async ({ timeoutMs, trustedCertificate }) => ({
  ...createNodeProxy({ timeoutMs, trustedCertificates: [trustedCertificate] }),
  searchSsdp,
  countResources: async () => (await readdir("/dev/fd")).length,
}));
