import { isWithinDirectory } from "@homebay/shared";
import { chunk, sumBy } from "es-toolkit";
import { DsmError } from "../errors.ts";
import { hasErrorNumber } from "../refusal.ts";
import type { TaskOptions, TaskReport } from "./writeTask.ts";

const PATHS_PER_TASK = 500;

type ItemStatus =
  | { status: "done" | "cancelled" }
  /** `unknown`: the NAS could not be asked, or may still be working on the path. */
  | { status: "failed" | "unknown"; error: unknown };

/** What happened to one path, as verified on the NAS. */
export type ItemOutcome = ItemStatus & {
  path: string;
  /** A copy or move is not done, yet its destination has an entry under the final name. */
  hasPartialTarget?: boolean;
};

/** Explains why the task did not complete `path`. */
export function getIncompleteOutcome(path: string, report: TaskReport): ItemOutcome {
  switch (report.status) {
    case "cancelled":
      return { path, status: "cancelled" };
    case "unknown":
      return { path, status: "unknown", error: report.error };
    case "failed": {
      const pathError = report.pathErrors.find((other) => isWithinDirectory(other.path, path));
      return { path, status: "failed", error: pathError?.error ?? report.error };
    }
    case "vanished":
      return { path, status: "failed", error: new DsmError("task_missing", "Task verification") };
    case "finished":
      return { path, status: "failed", error: new DsmError("unknown", "Task verification") };
  }
}

/**
 * Runs `processBatch` on bounded batches of each group, one at a time, with overall progress.
 * `processBatch` may reject only before it has changed one of its paths.
 */
export async function processInBatches(
  pathGroups: readonly (readonly string[])[],
  { signal, onProgress }: TaskOptions,
  processBatch: (paths: string[], options: TaskOptions) => Promise<ItemOutcome[]>,
): Promise<ItemOutcome[]> {
  const totalCount = sumBy(pathGroups, (paths) => paths.length);
  const batches = pathGroups.flatMap((paths) => chunk(paths, PATHS_PER_TASK));
  const outcomes: ItemOutcome[] = [];
  for (const [index, paths] of batches.entries()) {
    const getRemainingPaths = (): string[] => batches.slice(index).flat();
    if (signal?.aborted) {
      return outcomes.concat(getRemainingPaths().map((path) => ({ path, status: "cancelled" })));
    }
    const reportProgress = (fraction: number): void =>
      onProgress?.((outcomes.length + fraction * paths.length) / totalCount);
    try {
      outcomes.push(...(await processBatch(paths, { signal, onProgress: reportProgress })));
    } catch (error) {
      const toFailure = (path: string): ItemOutcome => ({ path, status: "failed", error });
      // Without an answer from the NAS, each further batch would wait for its own timeout.
      if (!hasErrorNumber(error)) return outcomes.concat(getRemainingPaths().map(toFailure));
      outcomes.push(...paths.map(toFailure));
    }
  }
  return outcomes;
}
