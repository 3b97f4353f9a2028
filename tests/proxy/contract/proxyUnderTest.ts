import type { SearchSsdp } from "@homebay/mobile/modules/nas-proxy/src/ssdp.ts";
import type { NasProxy } from "@homebay/mobile/modules/nas-proxy/src/types.ts";

/** An implementation whose Wi-Fi address is 127.0.0.1. */
export interface ProxyUnderTest extends NasProxy {
  searchSsdp: SearchSsdp;
  /** Open file descriptors and busy threads of the proxy's process. */
  countResources(): Promise<number>;
  close(): Promise<void>;
}

export type StartProxy<Proxy extends ProxyUnderTest = ProxyUnderTest> = (options: {
  timeoutMs: number;
  /** A PEM root certificate for `system` trust. */
  trustedCertificate: string;
}) => Promise<Proxy>;
