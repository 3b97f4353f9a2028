import { randomBytes } from "node:crypto";
import type { NasProxy } from "@homebay/mobile/modules/nas-proxy/src/types.ts";
import { createSessionRouteConfig } from "@homebay/mobile/src/api/routeConfig.ts";
import type { TransferConnection } from "@homebay/mobile/src/features/transfers/queue/context.ts";
import { createSignedInClient, type NasLogin } from "../nasClient.ts";

/** A session for the transfer queue in a Node program. */
export function createTransferConnection(proxy: NasProxy, login: NasLogin): TransferConnection {
  const config = createSessionRouteConfig(login.origin, login.credentials);
  return {
    client: createSignedInClient(proxy, login),
    async openRoute(options) {
      const token = randomBytes(16).toString("hex");
      const headers = { ...config.headers, ...options.headers };
      const baseUrl = await proxy.setRoute({ ...config, ...options, headers, token });
      return { getBaseUrl: () => Promise.resolve(baseUrl), close: () => proxy.removeRoute(token) };
    },
  };
}
