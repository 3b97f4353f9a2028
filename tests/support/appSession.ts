import { ADMIN_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { reportRouteFailure } from "@homebay/mobile/src/api/proxyRoutes.ts";
import { queryClient } from "@homebay/mobile/src/api/queryClient.ts";
import { signIn } from "@homebay/mobile/src/features/auth/signIn.ts";
import { provideServices } from "@homebay/mobile/src/services/services.ts";
import { insertServer } from "@homebay/mobile/src/stores/servers.ts";
import { findSession } from "@homebay/mobile/src/stores/sessions.ts";
import { registerCleanup } from "./cleanup.ts";
import { resetAllStores } from "./mocks/zustand.ts";
import { createTestServices } from "./services/index.ts";

/** The app's data layer on plain Node, with the simulator as its only server. */
export async function addTestServer(simulator, companionUrl = null) {
  const services = createTestServices();
  registerCleanup(() => services.nasProxy.close());
  registerCleanup(() => queryClient.clear());
  resetAllStores();
  provideServices(services);
  services.nasProxy.addFailureListener(reportRouteFailure);

  const server = {
    id: "server",
    host: simulator.host,
    port: simulator.port,
    useHttps: true,
    pinnedCertSha256: simulator.certificateSha256,
    companionUrl,
    companionPinnedCertSha256: null,
  };
  await insertServer(server);
  return { services, server };
}

export async function signInAsAdmin(server) {
  await signIn(server, { account: ADMIN_ACCOUNT.name, password: ADMIN_ACCOUNT.password });
  const session = findSession(server.id);
  registerCleanup(session.close);
  return session;
}
