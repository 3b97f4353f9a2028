import type { SecureVersion } from "node:tls";

import { createFactoryCertificate, issueCertificate } from "./certificates.ts";
import { type ProxyFixture, waitForAssertion } from "./fixture.ts";
import { sendRequest } from "./httpClient.ts";

const WRONG_PIN = { mode: "pinned", sha256: "0".repeat(64) } as const;
const SYSTEM_TRUST = { mode: "system" } as const;

export function defineTrustTests(fixture: ProxyFixture, maxVersion: SecureVersion) {
  const startNas = (certificate = fixture.nasCertificate) =>
    fixture.startNas(undefined, { ...certificate, maxVersion });

  async function startCaIssuedNas(dnsName = "localhost") {
    const certificate = await issueCertificate(fixture.rootCertificate, dnsName);
    const nas = await startNas(certificate);
    return {
      ...nas,
      certificate,
      upstream: { host: "localhost", port: nas.port, trust: SYSTEM_TRUST },
    };
  }

  test("accepts an expired, name-mismatched, self-signed certificate with the right pin", async () => {
    const url = await fixture.addRoute((await startNas()).upstream);

    expect(await sendRequest(url)).toMatchObject({ status: 200, body: "ok" });
  });

  test("sends no application byte when the pin is wrong", async () => {
    const nas = await startNas();
    const url = await fixture.addRoute({ ...nas.upstream, trust: WRONG_PIN });

    const response = await sendRequest(url, { body: "passwd=secret" });

    expect(response.status).toBe(502);
    await waitForAssertion(() => expect(nas.countOpenSockets()).toBe(0));
    expect(nas.countApplicationBytes()).toBe(0);
  });

  test("reports the presented fingerprint in headers and in an event", async () => {
    const nas = await startNas();
    const token = "a".repeat(32);
    const url = await fixture.addRoute({ ...nas.upstream, trust: WRONG_PIN }, { token });
    const presentedSha256 = fixture.nasCertificate.sha256;

    const { headers } = await sendRequest(url);

    expect(headers).toMatchObject({
      "x-proxy-error": "certificate_changed",
      "x-proxy-sha256": presentedSha256,
    });
    await waitForAssertion(() =>
      expect(fixture.failures).toEqual([{ token, code: "certificate_changed", presentedSha256 }]),
    );
  });

  test("sends no application byte to a certificate that replaced the pinned one", async () => {
    const nas = await startNas();
    const url = await fixture.addRoute(nas.upstream);
    await sendRequest(url);
    const previousByteCount = nas.countApplicationBytes();
    nas.replaceCertificate(await createFactoryCertificate());

    const { headers } = await sendRequest(url);

    expect(headers["x-proxy-error"]).toBe("certificate_changed");
    await waitForAssertion(() => expect(nas.countOpenSockets()).toBe(0));
    expect(previousByteCount).toBeGreaterThan(0);
    expect(nas.countApplicationBytes()).toBe(previousByteCount);
  });

  test("shares no connection or TLS session between trust policies", async () => {
    const nas = await startNas();
    await sendRequest(await fixture.addRoute(nas.upstream));

    const { headers } = await sendRequest(
      await fixture.addRoute({ ...nas.upstream, trust: WRONG_PIN }),
    );

    expect(headers["x-proxy-error"]).toBe("certificate_changed");
  });

  test("rejects a CA-issued certificate that is not the pinned one", async () => {
    const nas = await startCaIssuedNas();

    const { headers } = await sendRequest(
      await fixture.addRoute({ ...nas.upstream, trust: WRONG_PIN }),
    );

    expect(headers["x-proxy-error"]).toBe("certificate_changed");
  });

  test("system trust accepts a renewed CA-issued certificate silently", async () => {
    const nas = await startCaIssuedNas();
    const url = await fixture.addRoute(nas.upstream);
    await sendRequest(url);
    nas.replaceCertificate(await issueCertificate(fixture.rootCertificate, "localhost"));

    expect((await sendRequest(url)).status).toBe(200);
    expect(fixture.failures).toEqual([]);
  });

  test("system trust rejects a CA-issued certificate for another name", async () => {
    const nas = await startCaIssuedNas("nas.example.com");

    const { headers } = await sendRequest(await fixture.addRoute(nas.upstream));

    expect(headers).toMatchObject({
      "x-proxy-error": "certificate_untrusted",
      "x-proxy-sha256": nas.certificate.sha256,
    });
    expect(nas.countApplicationBytes()).toBe(0);
  });

  test("system trust rejects a self-signed certificate", async () => {
    const nas = await startNas();

    const { headers } = await sendRequest(
      await fixture.addRoute({ ...nas.upstream, trust: SYSTEM_TRUST }),
    );

    expect(headers["x-proxy-error"]).toBe("certificate_untrusted");
  });

  test.each([
    ["localhost", "localhost"],
    ["127.0.0.1", false],
  ])("the SNI name for host %s is %s", async (host, expectedName) => {
    const nas = await startNas();

    await sendRequest(await fixture.addRoute({ ...nas.upstream, host }));

    expect(nas.tlsSockets.map((socket) => socket.servername)).toEqual([expectedName]);
  });

  test("probeCertificate returns a self-signed fingerprint and sends no application byte", async () => {
    const nas = await startNas();

    const certificate = await fixture.proxy.probeCertificate("127.0.0.1", nas.port);

    expect(certificate).toEqual({ sha256: fixture.nasCertificate.sha256, isSystemTrusted: false });
    await waitForAssertion(() => expect(nas.countOpenSockets()).toBe(0));
    expect(nas.countApplicationBytes()).toBe(0);
  });

  test.each([
    ["localhost", true],
    ["127.0.0.1", false],
  ])(
    "probeCertificate of a CA-issued certificate at %s has isSystemTrusted %s",
    async (host, isSystemTrusted) => {
      const nas = await startCaIssuedNas();

      const certificate = await fixture.proxy.probeCertificate(host, nas.port);

      expect(certificate).toEqual({ sha256: nas.certificate.sha256, isSystemTrusted });
    },
  );
}
