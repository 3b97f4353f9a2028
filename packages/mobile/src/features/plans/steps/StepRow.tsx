import { getBaseName, getParentPath } from "@homebay/shared";
import type { PlanActivity, PlanStep } from "@homebay/shared/companion";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import CornerDownRightLine from "react-native-remix-icon/src/icons/CornerDownRightLine";
import { AppText } from "../../../components/ui/AppText.tsx";
import { ThemedIcon } from "../../../components/ui/ThemedIcon.tsx";
import { markPathChanges } from "./pathChanges.ts";
import { StepMarker } from "./StepMarker.tsx";
import { StepProblem } from "./StepProblem.tsx";
import { getStepFileName, getStepStatus } from "./stepStatus.ts";

/** Paths wrap and are never shortened: the user approves exactly what is shown. */
function StepPaths({ fromPath, toPath }: { fromPath: string; toPath: string }): ReactNode {
  const { t } = useTranslation();
  const keepsName = getBaseName(fromPath) === getBaseName(toPath);
  const source = `${getParentPath(fromPath)}/`;
  const target = keepsName ? `${getParentPath(toPath)}/` : toPath;
  const targetParts = markPathChanges(keepsName ? source : fromPath, target);

  return (
    <>
      <AppText
        variant="data"
        tone="content-secondary"
        aria-label={t("plans.steps.source", { path: source })}
      >
        {source}
      </AppText>
      <View className="flex-row gap-1">
        <ThemedIcon icon={CornerDownRightLine} size={16} />
        <AppText
          variant="data"
          className="flex-1"
          aria-label={t("plans.steps.target", { path: target })}
        >
          {targetParts.map(({ text, isChanged }, index) =>
            isChanged ? (
              <AppText
                key={index}
                variant="data"
                tone="success"
                className="bg-success/12 font-medium"
              >
                {text}
              </AppText>
            ) : (
              text
            ),
          )}
        </AppText>
      </View>
    </>
  );
}

interface StepRowProps {
  step: PlanStep;
  lastActivity: PlanActivity | null;
  isActive?: boolean;
  isLast: boolean;
}

export const StepRow = memo(function StepRow({
  step,
  lastActivity,
  isActive = false,
  isLast,
}: StepRowProps): ReactNode {
  const { t } = useTranslation();
  const { index, op, fromPath, toPath } = step;

  return (
    <View className="flex-row gap-3 px-4">
      <View className="items-center gap-1 pb-1">
        <StepMarker number={index + 1} status={isActive ? "active" : getStepStatus(step)} />
        {!isLast && <View className="w-px flex-1 bg-divider" />}
      </View>
      <View className="flex-1 gap-0.5 pt-0.5 pb-4">
        <View className="flex-row items-baseline gap-2">
          <AppText variant="label" className="flex-1">
            {getStepFileName(step)}
          </AppText>
          <AppText variant="caption" tone="content-secondary">
            {t(`plans.figures.${op}`)}
          </AppText>
        </View>
        {fromPath !== null && toPath !== null && <StepPaths fromPath={fromPath} toPath={toPath} />}
        {!isActive && <StepProblem step={step} lastActivity={lastActivity} />}
      </View>
    </View>
  );
});
