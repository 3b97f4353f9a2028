import { defineBodyTests } from "./bodies.ts";
import { defineCancellationTests } from "./cancellation.ts";
import { defineFailureTests } from "./failures.ts";
import { ProxyFixture } from "./fixture.ts";
import { defineKeepAliveTests } from "./keepAlive.ts";
import type { StartProxy } from "./proxyUnderTest.ts";
import { defineLanTests, defineResourceTests } from "./resources.ts";
import { defineRewritingTests } from "./rewriting.ts";
import { defineRoutingTests } from "./routing.ts";
import { defineSsdpTests } from "./ssdp.ts";
import { defineTimeoutTests } from "./timeouts.ts";
import { defineTrustTests } from "./trust.ts";

/** The behaviour that every implementation of the module must have. */
export function defineProxyContract(startProxy: StartProxy) {
  const fixture = new ProxyFixture(startProxy);

  describe("trust with TLS 1.2", () => defineTrustTests(fixture, "TLSv1.2"));
  describe("trust with TLS 1.3", () => defineTrustTests(fixture, "TLSv1.3"));
  describe("routing", () => defineRoutingTests(fixture));
  describe("rewriting", () => defineRewritingTests(fixture));
  describe("bodies", () => defineBodyTests(fixture));
  describe("failures", () => defineFailureTests(fixture));
  describe("keep-alive", () => defineKeepAliveTests(fixture));
  describe("cancellation", () => defineCancellationTests(fixture));
  describe("resources", () => defineResourceTests(fixture));
  describe("lan routes", () => defineLanTests(fixture));
  describe("timeouts", () => defineTimeoutTests(startProxy));
  describe("searchSsdp", () => defineSsdpTests(fixture));
}
