import { getBaseName } from "@homebay/shared";
import type { PlanStep } from "@homebay/shared/companion";
import { i18n } from "../../../locales/i18n.ts";

export type StepStatus = PlanStep["state"] | "active" | "skipped";

export function getStepStatus({ state, error }: PlanStep): StepStatus {
  return state === "done" && error ? "skipped" : state;
}

export function getStepFileName({ fromPath }: PlanStep): string {
  return fromPath === null ? i18n.t("plans.steps.hidden") : getBaseName(fromPath);
}
