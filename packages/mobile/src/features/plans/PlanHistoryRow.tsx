import type { PlanSummary } from "@homebay/shared/companion";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionButton } from "../../components/ui/ActionButton.tsx";
import { AppText } from "../../components/ui/AppText.tsx";
import { TouchTarget } from "../../components/ui/TouchTarget.tsx";
import { formatDateTime } from "../../lib/format.ts";
import { PlanProgress } from "./PlanProgress.tsx";
import { canUndoPlan, getDisplayState } from "./planState.ts";
import { PlanStateTag } from "./PlanStateTag.tsx";
import { StepProblemSummary } from "./steps/StepProblemSummary.tsx";

interface PlanHistoryRowProps {
  plan: PlanSummary;
  onUndo: (plan: PlanSummary) => void;
}

export const PlanHistoryRow = memo(function PlanHistoryRow({
  plan,
  onUndo,
}: PlanHistoryRowProps): ReactNode {
  const { t } = useTranslation();
  const { id, title, updatedAt, stepCounts } = plan;

  return (
    <View className="mx-4 flex-row items-start gap-3 border-b border-divider">
      <TouchTarget className="flex-1 gap-2 py-3" onPress={() => router.navigate(`/plans/${id}`)}>
        <View className="gap-1">
          <AppText variant="label" numberOfLines={2}>
            {title}
          </AppText>
          <View className="flex-row items-center gap-2">
            <PlanStateTag state={getDisplayState(plan)} />
            <AppText variant="caption" tone="content-secondary" className="flex-1">
              {t("plans.subtitle", { total: stepCounts.total, time: formatDateTime(updatedAt) })}
            </AppText>
          </View>
        </View>
        <PlanProgress plan={plan} size="row" />
        <StepProblemSummary plan={plan} />
      </TouchTarget>
      {canUndoPlan(plan) && (
        <ActionButton
          label={t("plans.actions.undo")}
          variant="outline"
          className="mt-3.5 min-h-11"
          requiresConnection
          onPress={() => onUndo(plan)}
        />
      )}
    </View>
  );
});
