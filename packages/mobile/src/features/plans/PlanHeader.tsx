import type { Plan } from "@homebay/shared/companion";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/ui/AppText.tsx";
import { MessageStrip } from "../../components/ui/MessageStrip.tsx";
import { formatDateTime } from "../../lib/format.ts";
import { PlanFigures } from "./PlanFigures.tsx";
import { getDisplayState } from "./planState.ts";
import { PlanStateTag } from "./PlanStateTag.tsx";
import { StepProblemSummary } from "./steps/StepProblemSummary.tsx";

const STATE_TONES = {
  draft: "info",
  running: "info",
  done: "success",
  undone: "success",
  discarded: "info",
} as const;

function StateMessage({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation();
  const { state, stopReason, lastActivity } = plan;

  if (state !== "partially_done") {
    return <MessageStrip tone={STATE_TONES[state]} message={t(`plans.stateMessages.${state}`)} />;
  }
  const reason = t(`plans.stopReasons.${stopReason ?? "interrupted"}`);
  return (
    <MessageStrip
      tone="warning"
      message={t(`plans.stopped.${lastActivity ?? "run"}`, { reason })}
    />
  );
}

export function PlanHeader({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation();
  const { title, expiresAt, updatedAt, stepCounts } = plan;
  const time = expiresAt
    ? t("plans.expiresAt", { time: formatDateTime(expiresAt) })
    : formatDateTime(updatedAt);

  return (
    <>
      <View className="gap-1">
        <View className="flex-row items-center gap-3">
          <AppText role="heading" variant="title" className="flex-1">
            {title}
          </AppText>
          <PlanStateTag state={getDisplayState(plan)} />
        </View>
        <AppText variant="caption" tone="content-secondary">
          {t("plans.subtitle", { total: stepCounts.total, time })}
        </AppText>
      </View>
      <PlanFigures totals={plan} />
      <StateMessage plan={plan} />
      {stepCounts.skipped === 0 && <StepProblemSummary plan={plan} />}
    </>
  );
}
