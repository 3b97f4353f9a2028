import { createNodeProxy } from "@homebay/dev/proxy/index.ts";
import { createProxyHttp } from "@homebay/mobile/src/api/proxyHttp.ts";
import { openRoute, restartProxy } from "@homebay/mobile/src/api/proxyRoutes.ts";
import { provideServices } from "@homebay/mobile/src/services/services.ts";
import { focusManager } from "@tanstack/react-query";

import { startUpstreamServer } from "./contract/upstreamServer.ts";

jest.mock("expo-crypto", () => ({ getRandomValues: (bytes) => crypto.getRandomValues(bytes) }));

const getToken = (baseUrl) => new URL(baseUrl).pathname;

describe("after a suspension in which the loopback port was lost", () => {
  let proxy, server, route, previousBaseUrl;

  beforeEach(async () => {
    proxy = createNodeProxy();
    provideServices({ nasProxy: proxy });
    server = await startUpstreamServer();
    const upstream = { host: "127.0.0.1", port: server.port, trust: { mode: "cleartext" } };
    route = await openRoute({ scope: "loopback", upstream, headers: {} });
    previousBaseUrl = await route.getBaseUrl();

    await proxy.close();
    jest.spyOn(proxy, "restartListeners").mockResolvedValueOnce({ isPortRetained: false });
  });

  afterEach(async () => {
    focusManager.setFocused(undefined);
    await route.close();
    await proxy.close();
    await server.close();
  });

  test("a request sent during the restart succeeds", async () => {
    const [, response] = await Promise.all([restartProxy(), createProxyHttp(route).get("/")]);

    expect(response.data).toBe("ok");
  });

  test("a request sent before the app becomes active succeeds", async () => {
    focusManager.setFocused(false);

    const response = await createProxyHttp(route).get("/");

    expect(response.data).toBe("ok");
  });

  test("the restart replaces the route's token", async () => {
    await restartProxy();

    expect(getToken(await route.getBaseUrl())).not.toBe(getToken(previousBaseUrl));
  });
});
