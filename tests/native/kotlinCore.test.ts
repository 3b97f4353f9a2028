import { ProxyFixture } from "../proxy/contract/fixture.ts";
import { defineProxyContract } from "../proxy/contract/index.ts";
import { startKotlinProxy } from "./harness/kotlinProxy.ts";
import { defineListenerRestartTests } from "./listenerRestart.ts";

describe("contract", () => defineProxyContract(startKotlinProxy));
describe("listener restart", () => defineListenerRestartTests(startKotlinProxy));

describe("with a Wi-Fi HTTP proxy", () => {
  const fixture = new ProxyFixture(startKotlinProxy);
  const selectProxyType = (url: string) => fixture.proxy.callMethod("selectProxyType", url);

  test("the exemption makes loopback requests direct, and no others", async () => {
    expect(await selectProxyType("http://127.0.0.1:4000/")).toBe("HTTP");

    await fixture.proxy.callMethod("exemptLoopbackFromHttpProxy");

    expect(await selectProxyType("http://127.0.0.1:4000/")).toBe("DIRECT");
    expect(await selectProxyType("http://nas.invalid/")).toBe("HTTP");
  });
});
