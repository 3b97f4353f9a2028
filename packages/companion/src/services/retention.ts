import { deleteAsksBefore } from "../repositories/asks.ts";
import { clearUnusedPlansBefore } from "../repositories/plans.ts";
import { clearResultsBefore } from "../repositories/results.ts";
import type { StateDatabase } from "../repositories/stateDatabase.ts";

/** How long asks, results and plans that never ran are kept. */
export const RETENTION_MS = 24 * 3_600_000;

/** Records created before this time have expired. */
export function getRetentionCutoff(): number {
  return Date.now() - RETENTION_MS;
}

/** Runs with each ask rather than on a timer, which would wake the disks. */
export async function clearExpiredRecords(state: StateDatabase): Promise<void> {
  const cutoff = getRetentionCutoff();
  await deleteAsksBefore(state, cutoff);
  await clearResultsBefore(state, cutoff);
  await clearUnusedPlansBefore(state, cutoff);
}
