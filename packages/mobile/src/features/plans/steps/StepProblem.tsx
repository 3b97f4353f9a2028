import type { PlanStep } from "@homebay/shared/companion";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/ui/AppText.tsx";
import { getStepStatus } from "./stepStatus.ts";

/** Why the step failed or was skipped. Source and target swap in an undo, so its texts differ. */
export function StepProblem({ step }: { step: PlanStep }): ReactNode {
  const { t } = useTranslation();
  const { error, intermediatePath } = step;
  if (!error) return null;

  const isSkipped = getStepStatus(step) === "skipped";
  const tone = isSkipped ? "warning" : "danger";
  return (
    <>
      <AppText variant="caption" tone={tone}>
        {isSkipped ? t(`plans.undoErrors.${error}`) : t(`plans.runErrors.${error}`)}
      </AppText>
      {intermediatePath !== undefined && (
        <AppText variant="caption" tone={tone}>
          {t("plans.steps.intermediatePath", { path: intermediatePath })}
        </AppText>
      )}
    </>
  );
}
