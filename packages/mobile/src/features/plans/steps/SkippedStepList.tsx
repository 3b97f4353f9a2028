import type { ReactElement, ReactNode } from "react";
import { getPlan } from "../../../api/companion/plans.ts";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { PagedList, usePagedItems } from "../../companion/index.ts";
import { getPlanQueryKey } from "../planQueries.ts";
import { StepRow } from "./StepRow.tsx";

export function SkippedStepList({
  planId,
  header,
}: {
  planId: string;
  header: ReactElement;
}): ReactNode {
  const session = useNasSession();
  const query = usePagedItems({
    queryKey: getPlanQueryKey(session, planId, { steps: "errors" }),
    fetchPage: async (pageQuery, signal) =>
      (await getPlan(session, planId, { ...pageQuery, steps: "errors" }, signal)).steps,
  });

  return (
    <PagedList
      query={query}
      keyExtractor={(step) => String(step.index)}
      renderItem={({ item }) => (
        <StepRow step={item} lastActivity="undo" isLast={item === query.data?.at(-1)} />
      )}
      ListHeaderComponent={header}
    />
  );
}
