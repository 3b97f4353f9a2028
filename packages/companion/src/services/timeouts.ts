import { setTimeout } from "node:timers/promises";

/** Returns null after `timeoutMs`. The work behind `promise` continues. */
export async function waitWithTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  signal?: AbortSignal,
): Promise<Result | null> {
  const timerController = new AbortController();
  const timerSignal = signal
    ? AbortSignal.any([signal, timerController.signal])
    : timerController.signal;
  try {
    return await Promise.race([promise, setTimeout(timeoutMs, null, { signal: timerSignal })]);
  } finally {
    timerController.abort();
  }
}
