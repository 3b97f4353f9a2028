import type { PlanState, PlanSummary } from "@homebay/shared/companion";

/** Separates the two directions that the contract's `running` and `partially_done` cover. */
export type DisplayState = PlanState | "undoing" | "partially_undone" | "expired";

export function getDisplayState({ state, lastActivity }: PlanSummary): DisplayState {
  if (lastActivity === "undo" && state === "running") return "undoing";
  if (lastActivity === "undo" && state === "partially_done") return "partially_undone";
  return state;
}

/** A plan that the user began to undo is only undone further. */
export function canRunPlan(plan: PlanSummary): boolean {
  const state = getDisplayState(plan);
  return state === "draft" || state === "partially_done";
}

export function canUndoPlan({ state }: PlanSummary): boolean {
  return state === "done" || state === "partially_done";
}

/** An undo counts only the steps that had been run. */
export function getPlanProgress({ lastActivity, stepCounts }: PlanSummary): {
  amount: number;
  total: number;
} {
  const { done, undone, total } = stepCounts;
  return lastActivity === "undo"
    ? { amount: undone, total: undone + done }
    : { amount: done, total };
}
