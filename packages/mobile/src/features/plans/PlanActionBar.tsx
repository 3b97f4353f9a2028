import type { Plan } from "@homebay/shared/companion";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BottomBar } from "../../components/layout/BottomBar.tsx";
import { ActionButton } from "../../components/ui/ActionButton.tsx";
import { AppText } from "../../components/ui/AppText.tsx";
import { navigateBack } from "../../lib/navigation.ts";
import {
  DiscardButton,
  RunButton,
  ShowInFilesButton,
  StopButton,
  UndoButton,
} from "./PlanButtons.tsx";
import { PlanProgress } from "./PlanProgress.tsx";
import { canUndoPlan, canRunPlan } from "./planState.ts";

interface PlanActionBarProps {
  plan: Plan;
  unacknowledgedCount: number;
  isCheckingWarnings: boolean;
}

/** While the plan runs, its meter takes the place of Run, so that a second tap hits no button. */
function MainAction({
  plan,
  unacknowledgedCount,
  isCheckingWarnings,
}: PlanActionBarProps): ReactNode {
  const { t } = useTranslation();

  if (canRunPlan(plan)) {
    return <RunButton plan={plan} disabled={unacknowledgedCount > 0 || isCheckingWarnings} />;
  }
  if (plan.state === "running") {
    return (
      <View className="flex-2 justify-center">
        <PlanProgress plan={plan} size="card" />
      </View>
    );
  }
  if (plan.state === "discarded") {
    return (
      <ActionButton
        label={t("common.close")}
        variant="outline"
        className="flex-1"
        onPress={navigateBack}
      />
    );
  }
  return <ShowInFilesButton plan={plan} />;
}

export function PlanActionBar(props: PlanActionBarProps): ReactNode {
  const { t } = useTranslation();
  const { plan, unacknowledgedCount } = props;

  return (
    <BottomBar className="flex-col gap-2">
      {plan.state === "partially_done" && <PlanProgress plan={plan} size="row" />}
      {unacknowledgedCount > 0 && (
        <AppText variant="caption" tone="warning" className="text-center">
          {t("plans.warnings.remaining", { warningCount: unacknowledgedCount })}
        </AppText>
      )}
      <View className="flex-row gap-3">
        {plan.state === "draft" && <DiscardButton plan={plan} />}
        {plan.state === "running" && <StopButton plan={plan} />}
        {canUndoPlan(plan) && <UndoButton plan={plan} />}
        <MainAction {...props} />
      </View>
    </BottomBar>
  );
}
