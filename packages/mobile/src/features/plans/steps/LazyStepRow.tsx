import { useQuery } from "@tanstack/react-query";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { ErrorStrip } from "../../../components/ui/ErrorStrip.tsx";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { useCompanion } from "../../companion/index.ts";
import { getPlanQueryOptions, getStepPageQuery } from "../planQueries.ts";
import { StepRow } from "./StepRow.tsx";

interface LazyStepRowProps {
  planId: string;
  stepIndex: number;
  isActive: boolean;
  isLast: boolean;
}

/** Rows of one page share a query, so a page is requested when its first row nears the screen. */
export const LazyStepRow = memo(function LazyStepRow({
  planId,
  stepIndex,
  ...rowProps
}: LazyStepRowProps): ReactNode {
  const { canQuery } = useCompanion();
  const { data, error, refetch } = useQuery({
    ...getPlanQueryOptions(useNasSession(), planId, getStepPageQuery(stepIndex)),
    enabled: canQuery,
    // `usePlan` invalidates the pages whenever the plan changes.
    staleTime: Infinity,
  });
  const step = data?.steps.items.find(({ index }) => index === stepIndex);
  if (data && step) return <StepRow step={step} lastActivity={data.lastActivity} {...rowProps} />;

  return (
    <View className="min-h-21 flex-row gap-3 px-4 pb-4">
      <View className="size-7 rounded-full bg-inset" />
      <View className="flex-1 gap-2 pt-1.5">
        <View className="h-3.5 w-2/5 rounded-tag bg-inset" />
        {error ? (
          <ErrorStrip error={error} onRetry={refetch} />
        ) : (
          <View className="h-3 w-4/5 rounded-tag bg-inset" />
        )}
      </View>
    </View>
  );
});
