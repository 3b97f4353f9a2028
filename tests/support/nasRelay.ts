import { randomBytes } from "node:crypto";
import { createSignedInClient, logInThroughProxy } from "@homebay/dev/nasClient.ts";
import { createNodeProxy } from "@homebay/dev/proxy/index.ts";
import { ADMIN_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { startSimulator } from "@homebay/dev/simulator/index.ts";
import { createProxyHttp } from "@homebay/mobile/src/api/proxyHttp.ts";
import {
  createRouteConfig,
  createSessionRouteConfig,
} from "@homebay/mobile/src/api/routeConfig.ts";

/**
 * A simulator behind a Node proxy, with the `client` and `openRoute` of the app's session. It uses
 * neither Expo nor Jest, so that it also runs in a process of its own.
 */
export async function startNasRelay(simulatorOptions = {}, proxyOptions = {}) {
  const simulator = await startSimulator(simulatorOptions);
  const proxy = createNodeProxy(proxyOptions);
  const { host, port, certificateSha256: pinnedCertSha256 } = simulator;
  const origin = { host, port, useHttps: true, pinnedCertSha256 };
  const login = await logInThroughProxy(proxy, origin, {
    account: ADMIN_ACCOUNT.name,
    password: ADMIN_ACCOUNT.password,
  });

  async function openProxyRoute(config) {
    const route = { ...config, token: randomBytes(16).toString("hex") };
    const baseUrl = await proxy.setRoute(route);
    return {
      getBaseUrl: async () => baseUrl,
      update: (changes) => proxy.setRoute({ ...route, ...changes }),
      close: () => proxy.removeRoute(route.token),
    };
  }

  return {
    simulator,
    sid: login.credentials.sid,
    client: createSignedInClient(proxy, login),
    openRoute: (options) =>
      openProxyRoute({ ...createSessionRouteConfig(origin, login.credentials), ...options }),
    async openRendererRoute(address) {
      const route = await openProxyRoute(createRouteConfig({ ...address, useHttps: false }));
      return { http: createProxyHttp(route), close: route.close };
    },
    async close() {
      await proxy.close();
      await simulator.close();
    },
  };
}
