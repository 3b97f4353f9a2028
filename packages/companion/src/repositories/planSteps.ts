import type { PlanActivity, StepCounts, StepErrorCode } from "@homebay/shared/companion";
import { sql } from "kysely";
import type { StateDatabase, StateTables } from "./stateDatabase.ts";

export type StepRow = StateTables["planSteps"];
export type NewStep = Pick<
  StepRow,
  "op" | "fromPath" | "toPath" | "size" | "mtime" | "retainedPath" | "retainedMtime"
>;
export type StepKey = Pick<StepRow, "planId" | "stepIndex">;

export interface StepTotals extends StepCounts {
  moveCount: number;
  totalBytes: number;
  failedStepIndex: number | null;
}

/** The column that holds where an activity takes a step's file. */
export const DESTINATION_COLUMNS = { run: "toPath", undo: "fromPath" } as const;

const CLEARED_ERROR = {
  state: sql<StepRow["state"]>`iif(state = 'done', state, 'pending')`,
  error: null,
};

export function getStepTotals(state: StateDatabase, planId: string): Promise<StepTotals> {
  return state
    .selectFrom("planSteps")
    .select([
      sql<number>`count(*)`.as("total"),
      sql<number>`total(state = 'pending')`.as("pending"),
      sql<number>`total(state = 'done')`.as("done"),
      sql<number>`total(state = 'failed')`.as("failed"),
      sql<number>`total(state = 'undone')`.as("undone"),
      sql<number>`total(state = 'done' AND error IS NOT NULL)`.as("skipped"),
      sql<number>`total(op = 'move')`.as("moveCount"),
      sql<number>`total(size)`.as("totalBytes"),
      sql<number | null>`min(stepIndex) FILTER (WHERE state = 'failed')`.as("failedStepIndex"),
    ])
    .where("planId", "=", planId)
    .executeTakeFirstOrThrow();
}

export function listSteps(
  state: StateDatabase,
  planId: string,
  { firstIndex, limit, hasError }: { firstIndex: number; limit: number; hasError: boolean },
): Promise<StepRow[]> {
  return state
    .selectFrom("planSteps")
    .selectAll()
    .where("planId", "=", planId)
    .where("stepIndex", ">=", firstIndex)
    .$if(hasError, (query) => query.where("error", "is not", null))
    .orderBy("stepIndex")
    .limit(limit)
    .execute();
}

/** The steps whose file is not yet where `activity` takes it, in the order of execution. */
export function listRemainingSteps(
  state: StateDatabase,
  planId: string,
  activity: PlanActivity,
): Promise<StepRow[]> {
  return state
    .selectFrom("planSteps")
    .selectAll()
    .where("planId", "=", planId)
    .whereRef("currentPath", "!=", DESTINATION_COLUMNS[activity])
    .orderBy("stepIndex", activity === "run" ? "asc" : "desc")
    .execute();
}

/** Fails the step, except that an undo skips a done step, which stays done. */
export async function saveStepError(
  state: StateDatabase,
  { planId, stepIndex }: StepKey,
  activity: PlanActivity,
  error: StepErrorCode,
): Promise<void> {
  await state
    .updateTable("planSteps")
    .set({
      state: activity === "run" ? "failed" : sql`iif(state = 'done', state, 'failed')`,
      error,
    })
    .where((where) => where.and({ planId, stepIndex }))
    .execute();
}

/** Reverts `saveStepError`. */
export async function clearStepError(
  state: StateDatabase,
  { planId, stepIndex }: StepKey,
): Promise<void> {
  await state
    .updateTable("planSteps")
    .set(CLEARED_ERROR)
    .where((where) => where.and({ planId, stepIndex }))
    .execute();
}

export async function hasUnknownOutcome(state: StateDatabase, planId: string): Promise<boolean> {
  const step = await state
    .selectFrom("planSteps")
    .select("stepIndex")
    .where((where) => where.and({ planId, error: "outcome_unknown" }))
    .executeTakeFirst();
  return step !== undefined;
}

/**
 * Clears the errors of the steps that `activity` has nothing to do for: for a run those that an
 * undo skipped, and for an undo the one that failed without moving its file.
 */
export async function clearObsoleteErrors(
  state: StateDatabase,
  planId: string,
  activity: PlanActivity,
): Promise<void> {
  await state
    .updateTable("planSteps")
    .set(CLEARED_ERROR)
    .where("planId", "=", planId)
    .where("error", "!=", "outcome_unknown")
    .whereRef("currentPath", "=", DESTINATION_COLUMNS[activity])
    .execute();
}
