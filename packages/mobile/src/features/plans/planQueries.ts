import type { Plan, PlanQuery, PlanSummary } from "@homebay/shared/companion";
import { type QueryKey, QueryObserver, type UseQueryOptions } from "@tanstack/react-query";
import { noop } from "es-toolkit";
import { createStore } from "zustand";
import { CompanionError, isTransientFailure } from "../../api/companion/errors.ts";
import { getPlan } from "../../api/companion/plans.ts";
import { getCompanionQueryKey } from "../../api/companion/queryKeys.ts";
import { invalidateFileQueries } from "../../api/fileQueries.ts";
import { queryClient } from "../../api/queryClient.ts";
import { getConnectionStatus } from "../../stores/connectionStatus.ts";
import type { NasSession } from "../../stores/sessions.ts";

export const STEP_PAGE_SIZE = 50;
const SCREEN_POLL_INTERVAL_MS = 1_000;
const TRACKING_POLL_INTERVAL_MS = 3_000;

/** For each running plan, the function that ends its tracking. */
const trackingStore = createStore<Partial<Record<string, () => void>>>(() => ({}));

export function getPlanPollInterval(plans: (PlanSummary | undefined)[]): number | false {
  return plans.some((plan) => plan?.state === "running") ? SCREEN_POLL_INTERVAL_MS : false;
}

/** With a partial `query`, the key matches every query that includes it. */
export function getPlanQueryKey(session: NasSession, planId: string, query: PlanQuery): QueryKey {
  return getCompanionQueryKey(session, "plans", planId, query);
}

export function getPlanQueryOptions(
  session: NasSession,
  planId: string,
  query: PlanQuery,
): UseQueryOptions<Plan> {
  return {
    queryKey: getPlanQueryKey(session, planId, query),
    queryFn: async ({ signal }) => {
      const plan = await getPlan(session, planId, query, signal);
      trackPlan(session, plan);
      return plan;
    },
  };
}

/** The page that holds the step at `stepIndex`. */
export function getStepPageQuery(stepIndex: number): PlanQuery {
  return { cursor: String(stepIndex - (stepIndex % STEP_PAGE_SIZE)), limit: STEP_PAGE_SIZE };
}

export function invalidateMovedFiles(session: NasSession): void {
  void invalidateFileQueries(session);
  void queryClient.invalidateQueries({ queryKey: getCompanionQueryKey(session, "results") });
}

/** Once it has stopped, a reconnection or a return to the foreground resumes the polling. */
function shouldPoll({ serverId }: NasSession, error: Error | null): boolean {
  if (error instanceof CompanionError) return isTransientFailure(error);
  return getConnectionStatus(serverId).state !== "offline";
}

function startTracking(session: NasSession, planId: string): void {
  const observer = new QueryObserver(queryClient, {
    ...getPlanQueryOptions(session, planId, { limit: 0 }),
    refetchInterval: ({ state }) => shouldPoll(session, state.error) && TRACKING_POLL_INTERVAL_MS,
  });
  const unsubscribe = observer.subscribe(noop);

  function stopTracking(): void {
    unsubscribe();
    session.signal.removeEventListener("abort", stopTracking);
    trackingStore.setState({ [planId]: undefined });
  }

  session.signal.addEventListener("abort", stopTracking);
  trackingStore.setState({ [planId]: stopTracking });
}

/**
 * Call it with every plan that the companion reports. A running plan is polled until it ends,
 * also after its screen has closed, so that Files shows the outcome wherever the user is.
 */
export function trackPlan(session: NasSession, { id, state }: PlanSummary): void {
  if (session.signal.aborted) return;
  const stopTracking = trackingStore.getState()[id];
  if (state === "running" && !stopTracking) startTracking(session, id);
  if (state === "running" || !stopTracking) return;

  stopTracking();
  invalidateMovedFiles(session);
  const queryKey = getCompanionQueryKey(session, "plans");
  void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}
