import type { PlanSummary } from "@homebay/shared/companion";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/ui/AppText.tsx";
import { SegmentMeter } from "../../components/ui/SegmentMeter.tsx";
import { formatPercent, getFraction } from "../../lib/format.ts";
import { getPlanProgress } from "./planState.ts";

/** Renders nothing unless the plan is running or has stopped halfway. */
export function PlanProgress({
  plan,
  size,
}: {
  plan: PlanSummary;
  size: "card" | "row";
}): ReactNode {
  const { t } = useTranslation();
  if (plan.state !== "running" && plan.state !== "partially_done") return null;

  const progress = getPlanProgress(plan);
  const fraction = getFraction(progress.amount, progress.total);
  const label = t(`plans.progress.${plan.lastActivity ?? "run"}`, progress);
  return (
    <View className="gap-1">
      <SegmentMeter fraction={fraction} label={label} size={size} />
      <View className="flex-row items-center justify-between gap-2">
        <AppText variant="caption" tone="content-secondary" className="shrink">
          {label}
        </AppText>
        <AppText variant="data" tone="content-secondary">
          {formatPercent(fraction)}
        </AppText>
      </View>
    </View>
  );
}
