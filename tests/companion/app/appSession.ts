import { FakeCompanionError, startFakeCompanion } from "@homebay/dev/fake-companion/index.ts";
import { createNodeProxy } from "@homebay/dev/proxy/index.ts";
import { ADMIN_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { queryClient } from "@homebay/mobile/src/api/queryClient.ts";
import { signIn } from "@homebay/mobile/src/features/auth/signIn.ts";
import { provideServices } from "@homebay/mobile/src/services/services.ts";
import { insertServer } from "@homebay/mobile/src/stores/servers.ts";
import { findSession } from "@homebay/mobile/src/stores/sessions.ts";
import { asyncNoop } from "es-toolkit";
import { registerCleanup } from "../../support/cleanup.ts";
import { resetAllStores } from "../../support/mocks/zustand.ts";
import { startTestSimulator } from "../../support/simulator.ts";

/** The app's session with a simulator and a fake companion, without screens. */
export async function startAppSession() {
  const simulator = await startTestSimulator();
  const companion = await startFakeCompanion(simulator.certificate);
  const nasProxy = createNodeProxy();
  registerCleanup(() => Promise.all([nasProxy.close(), companion.listener.stop()]));
  resetAllStores();
  provideServices({ nasProxy, keystore: { deleteSecret: asyncNoop } });

  const server = {
    id: "server",
    host: simulator.host,
    port: simulator.port,
    useHttps: true,
    pinnedCertSha256: simulator.certificateSha256,
    companionUrl: companion.url,
    companionPinnedCertSha256: null,
  };
  await insertServer(server);
  await signIn(server, { account: ADMIN_ACCOUNT.name, password: ADMIN_ACCOUNT.password });
  const session = findSession(server.id);
  registerCleanup(() => queryClient.clear());
  registerCleanup(session.close);
  return { simulator, companion, session };
}

export function rejectRequests(companion, route, code) {
  companion.overrides.set(route, () => Promise.reject(new FakeCompanionError(code)));
}
