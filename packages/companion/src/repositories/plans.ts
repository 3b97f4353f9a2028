import { randomUUID } from "node:crypto";
import type { PlanState, PlanWarning } from "@homebay/shared/companion";
import { chunk } from "es-toolkit";
import type { Selectable } from "kysely";
import { toSqlList } from "./database.ts";
import type { NewStep } from "./planSteps.ts";
import type { StateDatabase, StateTables } from "./stateDatabase.ts";

/** Keeps a statement below SQLite's limit on parameters. */
const ROWS_PER_INSERT = 500;

/** Plans in these states have never touched a file, so they can expire. */
export const UNUSED_PLAN_STATES: PlanState[] = ["draft", "discarded"];

export type PlanRow = Selectable<StateTables["plans"]>;
type DirectoryState = StateTables["planDirectories"]["state"];

export interface NewPlan {
  account: string;
  title: string;
  titlePaths: string[];
  steps: NewStep[];
  directoriesToCreate: string[];
  warnings: PlanWarning[];
}

/** Returns the draft's ID. */
export function insertPlan(state: StateDatabase, plan: NewPlan): Promise<string> {
  const planId = randomUUID();
  const now = Date.now();
  const stepRows = plan.steps.map((step, stepIndex) => ({
    ...step,
    planId,
    stepIndex,
    currentPath: step.fromPath,
    state: "pending" as const,
  }));
  const directoryRows = plan.directoriesToCreate.map((path) => ({
    planId,
    path,
    state: "to_create" as const,
  }));

  return state.transaction().execute(async (transaction) => {
    await transaction
      .insertInto("plans")
      .values({
        id: planId,
        account: plan.account,
        title: plan.title,
        titlePaths: JSON.stringify(plan.titlePaths),
        state: "draft",
        warnings: JSON.stringify(plan.warnings),
        createdAt: now,
        updatedAt: now,
      })
      .execute();
    for (const rows of chunk(stepRows, ROWS_PER_INSERT)) {
      await transaction.insertInto("planSteps").values(rows).execute();
    }
    for (const rows of chunk(directoryRows, ROWS_PER_INSERT)) {
      await transaction.insertInto("planDirectories").values(rows).execute();
    }
    return planId;
  });
}

export function findPlan(state: StateDatabase, id: string): Promise<PlanRow | undefined> {
  return state.selectFrom("plans").selectAll().where("id", "=", id).executeTakeFirst();
}

/** Newest first, from `maxSequence` down, without unused plans created before `cutoff`. */
export function listPlans(
  state: StateDatabase,
  account: string,
  { maxSequence, limit, cutoff }: { maxSequence: number; limit: number; cutoff: number },
): Promise<PlanRow[]> {
  return state
    .selectFrom("plans")
    .selectAll()
    .where("account", "=", account)
    .where("sequence", "<=", maxSequence)
    .where((where) => where("state", "not in", UNUSED_PLAN_STATES).or("createdAt", ">=", cutoff))
    .orderBy("sequence", "desc")
    .limit(limit)
    .execute();
}

export function listRunningPlans(state: StateDatabase): Promise<PlanRow[]> {
  return state.selectFrom("plans").selectAll().where("state", "=", "running").execute();
}

export async function updatePlanState(
  state: StateDatabase,
  id: string,
  changes: Pick<PlanRow, "state"> & Partial<Pick<PlanRow, "lastActivity" | "stopReason">>,
): Promise<void> {
  await state
    .updateTable("plans")
    .set({ stopReason: null, ...changes, updatedAt: Date.now() })
    .where("id", "=", id)
    .execute();
}

/** Changes nothing unless the plan is still a draft. */
export async function discardDraft(state: StateDatabase, id: string): Promise<void> {
  await state
    .updateTable("plans")
    .set({ state: "discarded", updatedAt: Date.now() })
    .where((where) => where.and({ id, state: "draft" }))
    .execute();
}

export function parseTitlePaths(plan: PlanRow): string[] {
  return JSON.parse(plan.titlePaths) as string[];
}

/** Returns the paths to which any account's plans have moved redundant copies. */
export async function listMovedDuplicatePaths(state: StateDatabase): Promise<string[]> {
  const rows = await state
    .selectFrom("planSteps")
    .select("currentPath")
    .where("retainedPath", "is not", null)
    .whereRef("currentPath", "!=", "fromPath")
    .execute();
  return rows.map((row) => row.currentPath);
}

export function parseWarnings(plan: PlanRow): PlanWarning[] {
  return JSON.parse(plan.warnings) as PlanWarning[];
}

export async function saveWarnings(
  state: StateDatabase,
  id: string,
  warnings: PlanWarning[],
): Promise<void> {
  await state
    .updateTable("plans")
    .set({ warnings: JSON.stringify(warnings) })
    .where("id", "=", id)
    .execute();
}

export async function listPlanDirectories(
  state: StateDatabase,
  planId: string,
  directoryState: DirectoryState,
): Promise<string[]> {
  const rows = await state
    .selectFrom("planDirectories")
    .select("path")
    .where((where) => where.and({ planId, state: directoryState }))
    .orderBy("path")
    .execute();
  return rows.map((row) => row.path);
}

export async function markDirectoriesCreated(
  state: StateDatabase,
  planId: string,
  paths: string[],
): Promise<void> {
  await state
    .updateTable("planDirectories")
    .set({ state: "created" })
    .where((where) => where.and({ planId, state: "to_create" }))
    .where("path", "in", toSqlList(paths))
    .execute();
}

/** The plan rows stay, so that an expired ID can be told from an unknown one. */
export async function clearUnusedPlansBefore(state: StateDatabase, time: number): Promise<void> {
  const planIds = state
    .selectFrom("plans")
    .select("id")
    .where("state", "in", UNUSED_PLAN_STATES)
    .where("createdAt", "<", time);
  await state.deleteFrom("planSteps").where("planId", "in", planIds).execute();
  await state.deleteFrom("planDirectories").where("planId", "in", planIds).execute();
}
