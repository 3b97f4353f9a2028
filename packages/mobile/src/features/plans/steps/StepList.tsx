import type { Plan } from "@homebay/shared/companion";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { range } from "es-toolkit";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionButton } from "../../../components/ui/ActionButton.tsx";
import { AppText } from "../../../components/ui/AppText.tsx";
import { SegmentedControl } from "../../../components/ui/SegmentedControl.tsx";
import { LazyStepRow } from "./LazyStepRow.tsx";
import { SkippedStepList } from "./SkippedStepList.tsx";

type StepFilter = "skipped" | "all";

interface StepListHeadingProps {
  currentStepIndex: number | null;
  onShowStep: (stepIndex: number) => void;
}

function StepListHeading({ currentStepIndex, onShowStep }: StepListHeadingProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="mx-4 mt-3 min-h-12 flex-row items-center justify-between border-t border-divider">
      <AppText role="heading" variant="caption" tone="content-secondary">
        {t("plans.steps.all")}
      </AppText>
      {currentStepIndex !== null && (
        <ActionButton
          variant="plain"
          className="px-0"
          label={t("plans.steps.showCurrent", { number: currentStepIndex + 1 })}
          onPress={() => onShowStep(currentStepIndex)}
        />
      )}
    </View>
  );
}

/** All steps below `header`. After an undo that skipped steps, it starts with those alone. */
export function StepList({ plan, header }: { plan: Plan; header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<number>>(null);
  const [filter, setFilter] = useState<StepFilter>("skipped");
  const { id: planId, state, stepCounts, currentStepIndex } = plan;
  const [stepIndexes] = useState(() => range(stepCounts.total));
  const hasSkippedSteps = state === "partially_done" && stepCounts.skipped > 0;
  const activeStepIndex = state === "running" ? currentStepIndex : null;
  const filterOptions = [
    { value: "skipped", label: t("plans.steps.skipped", stepCounts) },
    { value: "all", label: t("plans.steps.all") },
  ] as const;

  function showStep(index: number): void {
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.3 });
  }

  const listHeader = (
    <>
      {header}
      {hasSkippedSteps ? (
        <View className="p-4">
          <SegmentedControl options={filterOptions} value={filter} onChange={setFilter} />
        </View>
      ) : (
        <StepListHeading currentStepIndex={currentStepIndex} onShowStep={showStep} />
      )}
    </>
  );

  if (hasSkippedSteps && filter === "skipped")
    return <SkippedStepList planId={planId} header={listHeader} />;
  return (
    <FlashList
      ref={listRef}
      data={stepIndexes}
      keyExtractor={String}
      ListHeaderComponent={listHeader}
      renderItem={({ item }) => (
        <LazyStepRow
          planId={planId}
          stepIndex={item}
          isActive={item === activeStepIndex}
          isLast={item === stepIndexes.length - 1}
        />
      )}
    />
  );
}
