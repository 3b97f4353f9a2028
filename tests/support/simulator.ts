import { type Simulator, startSimulator } from "@homebay/dev/simulator/index.ts";
import { registerCleanup } from "./cleanup.ts";

/** Starts a simulator that stops after the current test. */
export async function startTestSimulator(options: Parameters<typeof startSimulator>[0] = {}) {
  const simulator = await startSimulator(options);
  registerCleanup(() => simulator.close());
  return simulator;
}

export function findRequests(simulator: Simulator, api: string, method?: string) {
  return simulator.requests.filter(
    (request) => request.api === api && (!method || request.method === method),
  );
}
