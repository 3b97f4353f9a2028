import { setImmediate } from "node:timers/promises";
import {
  MAX_LISTED_DIRECTORY_COUNT,
  type Plan,
  type PlanList,
  type PlanOverlaps,
  type PlanStep,
  type PlanSummary,
} from "@homebay/shared/companion";
import { countBy, pick } from "es-toolkit";
import { RequestError } from "../../errors.ts";
import { listPathChain } from "../../file-index/paths.ts";
import {
  findPlan,
  listPlanDirectories,
  listPlans,
  parseTitlePaths,
  type PlanRow,
  UNUSED_PLAN_STATES,
} from "../../repositories/plans.ts";
import {
  getStepTotals,
  listRemainingSteps,
  listSteps,
  type StepRow,
  type StepTotals,
} from "../../repositories/planSteps.ts";
import type { StateDatabase } from "../../repositories/stateDatabase.ts";
import type { RequestContext } from "../context.ts";
import { getMaxSequence, type PageRequest, toPage } from "../paging.ts";
import { getRetentionCutoff, RETENTION_MS } from "../retention.ts";
import { getCurrentWarnings } from "./planWarnings.ts";

/** Replaces a title that names a hidden path. Users read it, so it is in their language. */
const REDACTED_TITLE = "整理方案";

/** Another account's plan answers like an unknown one. */
export async function requirePlan(
  state: StateDatabase,
  account: string,
  id: string,
): Promise<PlanRow> {
  const plan = await findPlan(state, id);
  if (plan?.account !== account) throw new RequestError("not_found", `No plan with id ${id}`);
  if (UNUSED_PLAN_STATES.includes(plan.state) && plan.createdAt < getRetentionCutoff()) {
    throw new RequestError("expired", `Plan ${id} has expired`);
  }
  return plan;
}

async function toPlanSummary(
  { visibility }: RequestContext,
  plan: PlanRow,
  totals: StepTotals,
): Promise<PlanSummary> {
  const { id, title, state, createdAt, updatedAt, lastActivity, stopReason } = plan;
  return {
    id,
    title: (await visibility.hasHiddenPath(parseTitlePaths(plan))) ? REDACTED_TITLE : title,
    state,
    createdAt: new Date(createdAt).toISOString(),
    updatedAt: new Date(updatedAt).toISOString(),
    expiresAt: state === "draft" ? new Date(createdAt + RETENTION_MS).toISOString() : null,
    activity: state === "running" ? lastActivity : null,
    lastActivity,
    stopReason,
    stepCounts: pick(totals, ["total", "pending", "done", "failed", "undone", "skipped"]),
    moveCount: totals.moveCount,
    renameCount: totals.total - totals.moveCount,
    totalBytes: totals.totalBytes,
  };
}

export async function getPlanSummary(context: RequestContext, id: string): Promise<PlanSummary> {
  const { state, account } = context;
  const plan = await requirePlan(state, account, id);
  return toPlanSummary(context, plan, await getStepTotals(state, id));
}

export async function getPlanList(
  context: RequestContext,
  pageRequest: PageRequest,
): Promise<PlanList> {
  const { state, account } = context;
  const rows = await listPlans(state, account, {
    maxSequence: getMaxSequence(pageRequest),
    limit: pageRequest.limit + 1,
    cutoff: getRetentionCutoff(),
  });
  const page = toPage(rows, pageRequest.limit, (plan) => plan.sequence);
  const items = [];
  for (const plan of page.items) {
    items.push(await toPlanSummary(context, plan, await getStepTotals(state, plan.id)));
    // Counting the steps of a whole page at once would block other requests.
    await setImmediate();
  }
  return { ...page, items };
}

async function toPlanSteps(
  { shares, visibility }: RequestContext,
  rows: StepRow[],
): Promise<PlanStep[]> {
  const getPaths = (row: StepRow): string[] => [row.fromPath, row.toPath, row.currentPath];
  const accessiblePaths = await visibility.findAccessiblePaths(rows.flatMap(getPaths));
  return rows.map((row) => {
    const { stepIndex: index, op, state, error, fromPath, toPath, currentPath } = row;
    if (!getPaths(row).every((path) => accessiblePaths.has(path))) {
      return { index, op, state, error, fromPath: null, toPath: null };
    }
    const isHalfway = currentPath !== fromPath && currentPath !== toPath;
    return {
      index,
      op,
      state,
      error,
      fromPath: shares.toNasPath(fromPath),
      toPath: shares.toNasPath(toPath),
      ...(isHalfway && error && { intermediatePath: shares.toNasPath(currentPath) }),
    };
  });
}

/** Lists the first directories that pass `filterPaths`, and counts the rest unchecked. */
async function summarizeDirectories(
  { shares }: RequestContext,
  paths: string[],
  filterPaths: (paths: string[]) => Promise<Set<string>>,
): Promise<{ nasPaths: string[]; count: number }> {
  const firstPaths = paths.slice(0, MAX_LISTED_DIRECTORY_COUNT);
  const nasPaths = Array.from(await filterPaths(firstPaths), (path) => shares.toNasPath(path));
  return { nasPaths, count: nasPaths.length + paths.length - firstPaths.length };
}

export async function getPlan(
  context: RequestContext,
  id: string,
  { cursor, limit, steps: stepFilter }: PageRequest & { steps: "all" | "errors" },
  runningStepIndex: number | null,
): Promise<Plan> {
  const { state, account, visibility } = context;
  const plan = await requirePlan(state, account, id);
  const totals = await getStepTotals(state, id);
  const rows = await listSteps(state, id, {
    firstIndex: Number(cursor ?? 0),
    limit: limit + 1,
    hasError: stepFilter === "errors",
  });
  const page = toPage(rows, limit, (row) => row.stepIndex);
  const items = await toPlanSteps(context, page.items);

  const toCreate = await summarizeDirectories(
    context,
    await listPlanDirectories(state, id, "to_create"),
    (paths) => visibility.findAccessiblePaths(paths),
  );
  const remaining = await summarizeDirectories(
    context,
    plan.lastActivity === "undo" ? await listPlanDirectories(state, id, "created") : [],
    (paths) => visibility.findVisiblePaths(paths),
  );
  return {
    ...(await toPlanSummary(context, plan, totals)),
    steps: { ...page, items },
    currentStepIndex: plan.state === "running" ? runningStepIndex : totals.failedStepIndex,
    directoriesToCreate: toCreate.nasPaths,
    directoryToCreateCount: toCreate.count,
    remainingDirectories: remaining.nasPaths,
    remainingDirectoryCount: remaining.count,
    warnings: await getCurrentWarnings(state, plan),
  };
}

export async function getPlanOverlaps(
  { state, account, shares }: RequestContext,
  id: string,
  nasPaths: string[],
): Promise<PlanOverlaps> {
  await requirePlan(state, account, id);
  const steps = await listRemainingSteps(state, id, "run");
  const stepCountsByPath = countBy(
    steps.flatMap((step) => listPathChain("/", step.currentPath)),
    (path) => path,
  );
  const items = nasPaths.flatMap((nasPath) => {
    const path = shares.toRealPath(nasPath);
    const stepCount = path && stepCountsByPath[path];
    return stepCount ? { path: nasPath, stepCount } : [];
  });
  return { items };
}
