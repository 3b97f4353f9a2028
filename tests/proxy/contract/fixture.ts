import { randomBytes } from "node:crypto";
import type { RequestListener } from "node:http";
import { setTimeout } from "node:timers/promises";
import type { TlsOptions } from "node:tls";

import type {
  ProxyRoute,
  RouteFailure,
  Upstream,
} from "@homebay/mobile/modules/nas-proxy/src/types.ts";

import {
  type Certificate,
  createFactoryCertificate,
  createRootCertificate,
} from "./certificates.ts";
import type { ProxyUnderTest, StartProxy } from "./proxyUnderTest.ts";
import { startUpstreamServer } from "./upstreamServer.ts";

const WAIT_TIMEOUT_MS = 8_000;
/** Longer than any wait, so that a timeout cannot do the cleanup that a test expects at once. */
const PROXY_TIMEOUT_MS = 60_000;

/** Repeats `assert` until it stops throwing. */
export async function waitForAssertion(assert: () => unknown) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  for (;;) {
    try {
      return await assert();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await setTimeout(5);
    }
  }
}

/** One proxy for the enclosing `describe`. Removes routes and servers after each test. */
export class ProxyFixture<Proxy extends ProxyUnderTest = ProxyUnderTest> {
  proxy!: Proxy;
  /** Trusted by the proxy's `system` policy. */
  rootCertificate!: Certificate;
  /** What `startNas` presents and pins by default. */
  nasCertificate!: Certificate;
  /** The failure events of the current test's routes. */
  failures: RouteFailure[] = [];
  private tokens: string[] = [];
  private servers: { close(): Promise<void> }[] = [];

  constructor(startProxy: StartProxy<Proxy>, timeoutMs = PROXY_TIMEOUT_MS) {
    beforeAll(async () => {
      this.rootCertificate = await createRootCertificate();
      this.nasCertificate = await createFactoryCertificate();
      this.proxy = await startProxy({ timeoutMs, trustedCertificate: this.rootCertificate.cert });
      this.proxy.addFailureListener((failure) => {
        if (this.tokens.includes(failure.token)) this.failures.push(failure);
      });
    });
    afterEach(async () => {
      for (const token of this.tokens.splice(0)) await this.proxy.removeRoute(token);
      for (const server of this.servers.splice(0)) await server.close();
      this.failures = [];
    });
    afterAll(() => this.proxy?.close());
  }

  closeAfterTest<Server extends { close(): Promise<void> }>(server: Server) {
    this.servers.push(server);
    return server;
  }

  async startNas(handleRequest?: RequestListener, tlsOptions: TlsOptions = {}) {
    const server = await startUpstreamServer(handleRequest, {
      ...this.nasCertificate,
      ...tlsOptions,
    });
    return { ...this.closeAfterTest(server), upstream: this.createPinnedUpstream(server.port) };
  }

  createPinnedUpstream(port: number): Upstream {
    return {
      host: "127.0.0.1",
      port,
      trust: { mode: "pinned", sha256: this.nasCertificate.sha256 },
    };
  }

  /** Returns the route's base URL. */
  addRoute(upstream: Upstream, overrides: Partial<ProxyRoute> = {}) {
    const token = overrides.token ?? randomBytes(16).toString("hex");
    this.tokens.push(token);
    return this.proxy.setRoute({ token, scope: "loopback", upstream, headers: {}, ...overrides });
  }

  /** Starts a NAS and adds a pinned route to it. */
  async startRoute(handleRequest?: RequestListener, overrides?: Partial<ProxyRoute>) {
    const nas = await this.startNas(handleRequest);
    const url = await this.addRoute(nas.upstream, overrides);
    return { nas, url, token: new URL(url).pathname.slice(1) };
  }
}
