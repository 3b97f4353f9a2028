import { setTimeout as delay } from "node:timers/promises";
import { act } from "react";
import { registerCleanup } from "./cleanup.ts";

/** Real time for the requests that a timer started to cross loopback. */
const LOOPBACK_DELAY_MS = 50;

/**
 * Lets the current test move timers and `Date` ahead. Call it before launching the app. The clock
 * also runs in real time, and queries wait in real time, because responses come from sockets.
 */
export function installAppClock() {
  process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = "true";
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: [
      "hrtime",
      "nextTick",
      "performance",
      "queueMicrotask",
      "setImmediate",
      "clearImmediate",
    ],
  });
  registerCleanup(() => jest.useRealTimers());
}

export async function advanceAppClock(durationMs: number) {
  await act(async () => {
    jest.advanceTimersByTime(durationMs);
    await delay(LOOPBACK_DELAY_MS);
  });
}
