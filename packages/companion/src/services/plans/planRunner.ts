import type {
  PlanActivity,
  PlanState,
  PlanStopReason,
  PlanWarningCode,
} from "@homebay/shared/companion";
import { limitAsync } from "es-toolkit/promise";
import { RequestError } from "../../errors.ts";
import { getSessionFailure } from "../../nas/failures.ts";
import { listOpenOperations } from "../../repositories/planOperations.ts";
import {
  discardDraft,
  type PlanRow,
  saveWarnings,
  updatePlanState,
} from "../../repositories/plans.ts";
import {
  clearObsoleteErrors,
  DESTINATION_COLUMNS,
  listRemainingSteps,
  saveStepError,
} from "../../repositories/planSteps.ts";
import {
  type AppContext,
  type Caller,
  createRequestContext,
  type RequestContext,
} from "../context.ts";
import { toStepErrorCode } from "./operations.ts";
import { requirePlan } from "./planQueries.ts";
import { getCurrentWarnings } from "./planWarnings.ts";
import { reconcileOperations, finalizePlan } from "./reconciliation.ts";
import { executeStep } from "./stepExecution.ts";

const TRANSITIONS: Record<PlanActivity, { startStates: PlanState[]; finalState: PlanState }> = {
  run: { startStates: ["draft", "partially_done"], finalState: "done" },
  undo: { startStates: ["done", "partially_done"], finalState: "undone" },
};

interface Execution {
  planId: string;
  activity: PlanActivity;
  stepIndex: number | null;
  /** Ends the execution after the current step. */
  stopRequest: "cancelled" | "interrupted" | null;
}

/** Executes one plan at a time, in the background. */
export class PlanRunner {
  private readonly app: AppContext;
  private execution: Execution | null = null;
  private completion = Promise.resolve();
  /** Commands take turns, so that two requests cannot both find a plan ready to start. */
  private readonly runExclusively = limitAsync((command: () => Promise<unknown>) => command(), 1);

  constructor(app: AppContext) {
    this.app = app;
  }

  getCurrentStepIndex(planId: string): number | null {
    return this.execution?.planId === planId ? this.execution.stepIndex : null;
  }

  /** Brings the caller's interrupted plans up to date. Without any, it makes no DSM call. */
  async reconcile(caller: Caller): Promise<void> {
    if ((await listOpenOperations(this.app.state, caller.account)).length === 0) return;
    const context = await createRequestContext(this.app, caller);
    await this.runExclusively(() => reconcileOperations(context));
  }

  /** Resolves once the execution has started. Repeating a command changes nothing. */
  async start(
    context: RequestContext,
    planId: string,
    activity: PlanActivity,
    acknowledgedWarnings: PlanWarningCode[] = [],
  ): Promise<void> {
    await this.runExclusively(async () => {
      const busyPlanIds = await reconcileOperations(context);
      const plan = await requirePlan(this.app.state, context.account, planId);
      const { startStates, finalState } = TRANSITIONS[activity];
      if (plan.state === finalState) return;
      if (plan.state === "running" && plan.lastActivity === activity) return;
      if (!startStates.includes(plan.state)) {
        throw new RequestError("invalid_state", `Cannot ${activity} a plan in state ${plan.state}`);
      }
      if (this.execution) throw new RequestError("busy", "Another plan is running");
      if (busyPlanIds.has(planId)) throw new RequestError("busy", "The NAS is still moving a file");
      if (plan.state === "draft") await this.acceptWarnings(plan, acknowledgedWarnings);

      await updatePlanState(this.app.state, planId, { state: "running", lastActivity: activity });
      this.execution = { planId, activity, stepIndex: null, stopRequest: null };
      this.completion = this.execute(context, this.execution);
    });
  }

  async cancel(account: string, planId: string): Promise<void> {
    await this.runExclusively(async () => {
      await requirePlan(this.app.state, account, planId);
      if (this.execution?.planId === planId) this.execution.stopRequest = "cancelled";
    });
  }

  async discard(account: string, planId: string): Promise<void> {
    await this.runExclusively(async () => {
      const plan = await requirePlan(this.app.state, account, planId);
      if (plan.state !== "draft" && plan.state !== "discarded") {
        throw new RequestError("invalid_state", `Cannot discard a plan in state ${plan.state}`);
      }
      await discardDraft(this.app.state, planId);
    });
  }

  /** Resolves when the current step has finished. */
  async close(): Promise<void> {
    if (this.execution) this.execution.stopRequest = "interrupted";
    await this.completion;
  }

  private async acceptWarnings(plan: PlanRow, acknowledgedCodes: PlanWarningCode[]): Promise<void> {
    const warnings = await getCurrentWarnings(this.app.state, plan);
    const warning = warnings.find(({ code }) => !acknowledgedCodes.includes(code));
    if (warning) {
      throw new RequestError("operation_not_allowed", `acknowledgedWarnings lacks ${warning.code}`);
    }
    await saveWarnings(this.app.state, plan.id, warnings);
  }

  /** A database failure while settling ends the process, whose next start settles the plan. */
  private async execute(context: RequestContext, execution: Execution): Promise<void> {
    const { state, indexer, logger } = this.app;
    const { planId, activity } = execution;
    const stopReason = await this.executeSteps(context, execution).catch((error: unknown) => {
      logger.warn({ err: error, planId }, "Plan execution stopped");
      return getSessionFailure(error) ?? "interrupted";
    });
    indexer.markStale();
    await this.runExclusively(async () => {
      await finalizePlan(state, planId, activity, stopReason);
      this.execution = null;
    });
  }

  /** Returns the reason to report if steps remain. */
  private async executeSteps(
    context: RequestContext,
    execution: Execution,
  ): Promise<PlanStopReason> {
    const { state } = this.app;
    const { planId, activity } = execution;
    await clearObsoleteErrors(state, planId, activity);
    for (const step of await listRemainingSteps(state, planId, activity)) {
      if (execution.stopRequest) return execution.stopRequest;
      execution.stepIndex = step.stepIndex;
      try {
        await executeStep(context, step, step[DESTINATION_COLUMNS[activity]]);
      } catch (error) {
        await saveStepError(state, step, activity, toStepErrorCode(error));
        if (activity === "run") return "step_failed";
      }
    }
    return "steps_skipped";
  }
}
