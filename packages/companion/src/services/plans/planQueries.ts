import { setImmediate } from "node:timers/promises";
import type { Plan, PlanList, PlanOverlaps, PlanSummary } from "@homebay/shared/companion";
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
  type StepTotals,
} from "../../repositories/planSteps.ts";
import type { StateDatabase } from "../../repositories/stateDatabase.ts";
import type { RequestContext } from "../context.ts";
import { getMaxSequence, type PageRequest, toPage } from "../paging.ts";
import { getRetentionCutoff, RETENTION_MS } from "../retention.ts";
import { createPlanPathFilter, summarizeDirectories, toPlanSteps } from "./planPaths.ts";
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
  const { state, account, visibility } = context;
  const rows = await listPlans(state, account, {
    maxSequence: getMaxSequence(pageRequest),
    limit: pageRequest.limit + 1,
    cutoff: getRetentionCutoff(),
  });
  const page = toPage(rows, pageRequest.limit, (plan) => plan.sequence);
  // One check for the page saves a DSM call for each title.
  await visibility.findAccessiblePaths(page.items.flatMap(parseTitlePaths));
  const items = [];
  for (const plan of page.items) {
    items.push(await toPlanSummary(context, plan, await getStepTotals(state, plan.id)));
    // Counting the steps of a whole page at once would block other requests.
    await setImmediate();
  }
  return { ...page, items };
}

export async function getPlan(
  context: RequestContext,
  id: string,
  { cursor, limit, steps: stepFilter }: PageRequest & { steps: "all" | "errors" },
  runningStepIndex: number | null,
): Promise<Plan> {
  const { state, account, shares, visibility } = context;
  const plan = await requirePlan(state, account, id);
  const totals = await getStepTotals(state, id);
  const rows = await listSteps(state, id, {
    firstIndex: Number(cursor ?? 0),
    limit: limit + 1,
    hasError: stepFilter === "errors",
  });
  const page = toPage(rows, limit, (row) => row.stepIndex);
  const directoriesToCreate = await listPlanDirectories(state, id, "to_create");
  const filterPaths = createPlanPathFilter(context, directoriesToCreate);

  const items = await toPlanSteps(shares, page.items, filterPaths);
  const toCreate = await summarizeDirectories(shares, directoriesToCreate, filterPaths);
  const remaining = await summarizeDirectories(
    shares,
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
