import type { PlanActivity, PlanStep } from "@homebay/shared/companion";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/ui/AppText.tsx";
import { getStepStatus } from "./stepStatus.ts";

interface StepProblemProps {
  step: PlanStep;
  lastActivity: PlanActivity | null;
}

/** Why the step failed or was skipped. Source and target swap in an undo, so its texts differ. */
export function StepProblem({ step, lastActivity }: StepProblemProps): ReactNode {
  const { t } = useTranslation();
  const { error, intermediatePath } = step;
  if (!error) return null;

  const tone = getStepStatus(step) === "skipped" ? "warning" : "danger";
  return (
    <>
      <AppText variant="caption" tone={tone}>
        {t(`plans.stepErrors.${lastActivity ?? "run"}.${error}`)}
      </AppText>
      {intermediatePath !== undefined && (
        <AppText variant="caption" tone={tone}>
          {t("plans.steps.intermediatePath", { path: intermediatePath })}
        </AppText>
      )}
    </>
  );
}
