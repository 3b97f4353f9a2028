import { createSignedInClient, logInThroughProxy } from "@homebay/dev/nasClient.ts";
import { createNodeProxy } from "@homebay/dev/proxy/index.ts";
import { ADMIN_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import type { Simulator } from "@homebay/dev/simulator/index.ts";
import { registerCleanup } from "./cleanup.ts";
import { startTestSimulator } from "./simulator.ts";

/** Signs in through a Node proxy that stops after the current test. */
export async function signInToSimulator(
  simulator: Simulator,
  { name, password, otpCode } = ADMIN_ACCOUNT,
) {
  const proxy = createNodeProxy();
  registerCleanup(() => proxy.close());
  const { host, port, certificateSha256: pinnedCertSha256 } = simulator;
  const origin = { host, port, useHttps: true, pinnedCertSha256 };
  const login = await logInThroughProxy(proxy, origin, { account: name, password, otpCode });
  return { client: createSignedInClient(proxy, login), proxy, login };
}

/** A simulator and a client that is signed in to it, for the current test. */
export async function startSignedInNas(simulatorOptions = {}, account = ADMIN_ACCOUNT) {
  const simulator = await startTestSimulator(simulatorOptions);
  return { simulator, ...(await signInToSimulator(simulator, account)) };
}
