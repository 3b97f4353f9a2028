import type { Plan } from "@homebay/shared/companion";
import { matchQuery, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { queryClient } from "../../api/queryClient.ts";
import { useNasSession } from "../../hooks/useNasSession.ts";
import type { NasSession } from "../../stores/sessions.ts";
import { useCompanion } from "../companion/index.ts";
import {
  getPlanPollInterval,
  getPlanQueryKey,
  getPlanQueryOptions,
  getStepPageQuery,
  STEP_PAGE_SIZE,
} from "./planQueries.ts";

const FIRST_PAGE_QUERY = getStepPageQuery(0);

/** Only the pages with a row on screen are requested again, so a poll's size is bounded. */
function invalidateLaterPages(session: NasSession, planId: string): void {
  const firstPageKey = getPlanQueryKey(session, planId, FIRST_PAGE_QUERY);
  void queryClient.invalidateQueries({
    queryKey: getPlanQueryKey(session, planId, { limit: STEP_PAGE_SIZE }),
    predicate: (query) => !matchQuery({ queryKey: firstPageKey }, query),
  });
}

/** The plan and its first page of steps, polled while it runs. Each row loads its own page. */
export function usePlan(planId: string): UseQueryResult<Plan> {
  const session = useNasSession();
  const { canQuery } = useCompanion();
  const query = useQuery({
    ...getPlanQueryOptions(session, planId, FIRST_PAGE_QUERY),
    enabled: canQuery,
    staleTime: 0,
    refetchInterval: ({ state }) => getPlanPollInterval([state.data]),
  });

  // `data` keeps its identity until a response differs.
  useEffect(() => invalidateLaterPages(session, planId), [session, planId, query.data]);
  return query;
}
