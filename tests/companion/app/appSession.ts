import { FakeCompanionError, startFakeCompanion } from "@homebay/dev/fake-companion/index.ts";
import { addTestServer, signInAsAdmin } from "../../support/appSession.ts";
import { registerCleanup } from "../../support/cleanup.ts";
import { startTestSimulator } from "../../support/simulator.ts";

/** The app's session with a simulator and a fake companion, without screens. */
export async function startAppSession() {
  const simulator = await startTestSimulator();
  const companion = await startFakeCompanion(simulator.certificate);
  registerCleanup(() => companion.listener.stop());
  const { server } = await addTestServer(simulator, companion.url);
  return { simulator, companion, session: await signInAsAdmin(server) };
}

export function rejectRequests(companion, route, code) {
  companion.overrides.set(route, () => Promise.reject(new FakeCompanionError(code)));
}
