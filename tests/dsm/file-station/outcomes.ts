import type { ItemOutcome } from "@homebay/dsm/file-station";

/** Returns `status` or `status: error code` by path. */
export function summarizeOutcomes(outcomes: ItemOutcome[]) {
  return Object.fromEntries(
    outcomes.map(({ path, status, error }) => [path, error ? `${status}: ${error.code}` : status]),
  );
}
