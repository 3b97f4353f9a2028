import { ProxyFixture } from "../proxy/contract/fixture.ts";
import { sendRequest } from "../proxy/contract/httpClient.ts";
import { defineProxyContract } from "../proxy/contract/index.ts";
import { startSwiftProxy } from "./harness/swiftProxy.ts";
import { defineListenerRestartTests } from "./listenerRestart.ts";

const CONNECT_TIMEOUT_MS = 400;

describe("contract", () => defineProxyContract(startSwiftProxy));
describe("listener restart", () => defineListenerRestartTests(startSwiftProxy));

describe("without the local network permission", () => {
  const fixture = new ProxyFixture(startSwiftProxy, CONNECT_TIMEOUT_MS);
  beforeAll(() => fixture.proxy.callMethod("denyLocalNetwork"));

  test("a request fails with local_network_denied, not timeout", async () => {
    const { url } = await fixture.startRoute();

    const { headers } = await sendRequest(url);

    expect(headers["x-proxy-error"]).toBe("local_network_denied");
  });

  test("probeCertificate rejects with local_network_denied, not timeout", async () => {
    const nas = await fixture.startNas();

    await expect(fixture.proxy.probeCertificate("127.0.0.1", nas.port)).rejects.toMatchObject({
      code: "local_network_denied",
    });
  });
});
