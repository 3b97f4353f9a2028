import { setTimeout } from "node:timers/promises";
import { clamp } from "es-toolkit";
import type { AskContext } from "./context.ts";

const DISK_WORK_TIMEOUT_MS = 45_000;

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

export interface DiskWorkTimer {
  getRemainingMs: () => number;
  /** Tells the user that the answer is incomplete. */
  reportTimeout: () => void;
}

/** Limits work that reads many files. What it has read is cached, so a repeat gets further. */
export function startDiskWorkTimer({ workDeadline, report }: AskContext): DiskWorkTimer {
  const startTime = Date.now();
  const timeoutMs = clamp(workDeadline - startTime, 0, DISK_WORK_TIMEOUT_MS);
  return {
    getRemainingMs: () => Math.max(0, startTime + timeoutMs - Date.now()),
    reportTimeout: () =>
      report.addNotice({ code: "search_incomplete", count: Math.ceil(timeoutMs / 1000) || 1 }),
  };
}
