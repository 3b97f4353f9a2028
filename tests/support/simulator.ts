import path from "node:path";
import { type Simulator, startSimulator } from "@homebay/dev/simulator/index.ts";
import { registerCleanup } from "./cleanup.ts";

const CERTIFICATE_DIRECTORY = path.resolve(
  __dirname,
  `../../.cache/jest-worker-${process.env.JEST_WORKER_ID}`,
);

let runningCount = 0;

/** Starts a simulator that stops after the current test. Only a test's first reuses a certificate. */
export async function startTestSimulator(options: Parameters<typeof startSimulator>[0] = {}) {
  const cacheDirectory = runningCount === 0 ? CERTIFICATE_DIRECTORY : undefined;
  runningCount += 1;
  registerCleanup(() => (runningCount -= 1));
  const simulator = await startSimulator({ cacheDirectory, ...options });
  registerCleanup(() => simulator.close());
  return simulator;
}

export function findRequests(simulator: Simulator, api?: string, method?: string) {
  return simulator.requests.filter(
    (request) => (!api || request.api === api) && (!method || request.method === method),
  );
}
