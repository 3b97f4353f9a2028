import { type Selectable, sql } from "kysely";
import type { PlanRow } from "./plans.ts";
import type { StepRow } from "./planSteps.ts";
import type { StateDatabase, StateTables } from "./stateDatabase.ts";

export type OperationRow = Selectable<StateTables["planOperations"]>;
export type OpenOperation = OperationRow &
  Pick<StepRow, "size" | "error"> &
  Pick<PlanRow, "lastActivity" | "stopReason">;

/**
 * Commits the intent to take the step's file to `targetPath`. The caller has just seen the file at
 * its current path, which settles the file's open operations in all plans. Otherwise another plan
 * could take this operation's result for its own.
 */
export function insertOperation(
  state: StateDatabase,
  { planId, stepIndex, currentPath }: StepRow,
  targetPath: string,
): Promise<OperationRow> {
  return state.transaction().execute(async (transaction) => {
    await transaction
      .updateTable("planOperations")
      .set({ outcome: "not_applied" })
      .where("sourcePath", "=", currentPath)
      .where("outcome", "is", null)
      .execute();
    return transaction
      .insertInto("planOperations")
      .values({ planId, stepIndex, sourcePath: currentPath, targetPath, createdAt: Date.now() })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

export async function updateOperation(
  state: StateDatabase,
  { id }: OperationRow,
  changes: { taskId: string } | { outcome: "not_applied" | "unknown" },
): Promise<void> {
  await state.updateTable("planOperations").set(changes).where("id", "=", id).execute();
}

/** Closes the operation and moves its step along, atomically. Returns the updated step. */
export function commitAppliedOperation(
  state: StateDatabase,
  { id, planId, stepIndex, targetPath }: OperationRow,
  mtime: number,
): Promise<StepRow> {
  return state.transaction().execute(async (transaction) => {
    await transaction
      .updateTable("planOperations")
      .set({ outcome: "applied" })
      .where("id", "=", id)
      .execute();
    return transaction
      .updateTable("planSteps")
      .set({
        currentPath: targetPath,
        mtime,
        state: sql`CASE ${targetPath} WHEN toPath THEN 'done' WHEN fromPath THEN 'undone' ELSE state END`,
        error: null,
      })
      .where((where) => where.and({ planId, stepIndex }))
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

/** The operations without an outcome in those of the account's plans that are not running. */
export function listOpenOperations(
  state: StateDatabase,
  account: string,
): Promise<OpenOperation[]> {
  return state
    .selectFrom("planOperations")
    .innerJoin("plans", "plans.id", "planOperations.planId")
    .innerJoin("planSteps", (join) =>
      join
        .onRef("planSteps.planId", "=", "planOperations.planId")
        .onRef("planSteps.stepIndex", "=", "planOperations.stepIndex"),
    )
    .selectAll("planOperations")
    .select(["size", "error", "lastActivity", "stopReason"])
    .where("outcome", "is", null)
    .where("account", "=", account)
    .where("plans.state", "!=", "running")
    .execute();
}
