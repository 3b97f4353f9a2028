import type { PlanQuery, PlanSummary } from "@homebay/shared/companion";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/ui/AppText.tsx";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { useCompanion } from "../../companion/index.ts";
import { getPlanQueryOptions } from "../planQueries.ts";
import { StepProblem } from "./StepProblem.tsx";
import { getStepFileName } from "./stepStatus.ts";

const FIRST_PROBLEMS_QUERY: PlanQuery = { steps: "errors", limit: 3 };

/** The first failed or skipped steps of a plan that has stopped halfway. */
export function StepProblemSummary({ plan }: { plan: PlanSummary }): ReactNode {
  const { t } = useTranslation();
  const { canQuery } = useCompanion();
  const problemCount = plan.stepCounts.failed + plan.stepCounts.skipped;
  const hasProblems = plan.state === "partially_done" && problemCount > 0;
  const { data } = useQuery({
    ...getPlanQueryOptions(useNasSession(), plan.id, FIRST_PROBLEMS_QUERY),
    enabled: canQuery && hasProblems,
  });
  if (!hasProblems || !data) return null;

  const steps = data.steps.items;
  return (
    <View className="gap-2 border-l border-divider pl-3">
      {steps.map((step) => (
        <View key={step.index}>
          <AppText variant="data" numberOfLines={1} ellipsizeMode="middle">
            {getStepFileName(step)}
          </AppText>
          <StepProblem step={step} lastActivity={data.lastActivity} />
        </View>
      ))}
      {problemCount > steps.length && (
        <AppText variant="caption" tone="content-secondary">
          {t("plans.steps.moreProblems", { stepCount: problemCount - steps.length })}
        </AppText>
      )}
    </View>
  );
}
