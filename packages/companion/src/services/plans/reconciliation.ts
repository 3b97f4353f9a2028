import { readCopyMoveReport } from "@homebay/dsm/file-station";
import type { PlanActivity, PlanStopReason } from "@homebay/shared/companion";
import {
  commitAppliedOperation,
  listOpenOperations,
  type OpenOperation,
  updateOperation,
} from "../../repositories/planOperations.ts";
import { listRunningPlans, updatePlanState } from "../../repositories/plans.ts";
import {
  clearStepError,
  hasUnknownOutcome,
  listRemainingSteps,
  saveStepError,
} from "../../repositories/planSteps.ts";
import type { StateDatabase } from "../../repositories/stateDatabase.ts";
import type { RequestContext } from "../context.ts";
import { locateFile } from "./operations.ts";

/**
 * DSM may still be executing a call whose reply, and task ID, never arrived. So an operation that
 * does not look applied stays open, and is looked at again, until it is this old.
 */
const OPERATION_TIMEOUT_MS = 6 * 3_600_000;

/** Derives the state of a plan that is no longer running from where its files are. */
export async function finalizePlan(
  state: StateDatabase,
  planId: string,
  activity: PlanActivity,
  stopReason: PlanStopReason,
): Promise<void> {
  await state.transaction().execute(async (transaction) => {
    const remainingSteps = await listRemainingSteps(transaction, planId, activity);
    for (const step of remainingSteps) {
      const isHalfway = step.currentPath !== step.fromPath && step.currentPath !== step.toPath;
      if (isHalfway && !step.error) await saveStepError(transaction, step, activity, "interrupted");
    }
    const isComplete =
      remainingSteps.length === 0 && !(await hasUnknownOutcome(transaction, planId));
    const finalState = activity === "run" ? "done" : "undone";
    await updatePlanState(
      transaction,
      planId,
      isComplete ? { state: finalState } : { state: "partially_done", stopReason },
    );
  });
}

/** For the start of the process, when there is no sid to look at the files with. */
export async function finalizeInterruptedPlans(state: StateDatabase): Promise<void> {
  for (const { id, lastActivity } of await listRunningPlans(state)) {
    await finalizePlan(state, id, lastActivity ?? "run", "interrupted");
  }
}

async function reconcileOperation(
  context: RequestContext,
  operation: OpenOperation,
): Promise<void> {
  const { state, indexer } = context;
  const { planId, size, createdAt } = operation;
  const activity = operation.lastActivity ?? "run";
  const stopReason = operation.stopReason ?? "interrupted";
  const location = await locateFile(context, operation, size);

  if (location.at === "target") {
    await commitAppliedOperation(state, operation, location.mtime);
    await finalizePlan(state, planId, activity, stopReason);
    indexer.markStale();
    return;
  }
  const isUnknown = location.at === "unknown";
  const wasUnknown = operation.error === "outcome_unknown";
  if (isUnknown !== wasUnknown) {
    if (isUnknown) await saveStepError(state, operation, activity, "outcome_unknown");
    else await clearStepError(state, operation);
    await finalizePlan(state, planId, activity, stopReason);
  }
  if (Date.now() - createdAt > OPERATION_TIMEOUT_MS) {
    const outcome = location.at === "source" ? "not_applied" : "unknown";
    await updateOperation(state, operation, { outcome });
  }
}

/**
 * Finds out what became of the caller's open operations, without changing any file. Returns the
 * IDs of the plans for which DSM is still executing a task.
 */
export async function reconcileOperations(context: RequestContext): Promise<Set<string>> {
  const { state, account, client, shares } = context;
  const busyPlanIds = new Set<string>();
  for (const operation of await listOpenOperations(state, account)) {
    const { planId, taskId, sourcePath, targetPath } = operation;
    if (!shares.findShare(sourcePath) || !shares.findShare(targetPath)) continue;
    const isTaskRunning = taskId !== null && (await readCopyMoveReport(client, taskId)) === null;
    if (isTaskRunning) busyPlanIds.add(planId);
    else await reconcileOperation(context, operation);
  }
  return busyPlanIds;
}
