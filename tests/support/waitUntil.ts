import { setTimeout as delay } from "node:timers/promises";

const POLL_INTERVAL_MS = 5;

/** Returns the first truthy result of `getValue`. It waits in real time, also under the app clock. */
export async function waitUntil(getValue, timeoutMs = 30_000) {
  const deadlineMs = performance.now() + timeoutMs;
  while (performance.now() < deadlineMs) {
    const value = await getValue();
    if (value) return value;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`No truthy value within ${timeoutMs} ms from ${getValue}`);
}
