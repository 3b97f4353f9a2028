import { type PlanCommand, sendPlanCommand } from "../../api/companion/plans.ts";
import { getCompanionQueryKey } from "../../api/companion/queryKeys.ts";
import { queryClient } from "../../api/queryClient.ts";
import { useNasSession } from "../../hooks/useNasSession.ts";
import { type SingleMutation, useSingleMutation } from "../../hooks/useSingleMutation.ts";
import { invalidateMovedFiles, trackPlan } from "./planQueries.ts";

/** Stays pending until the screen has the plan's new state. */
export function usePlanCommand(
  planId: string,
  onAccepted?: () => void,
): SingleMutation<PlanCommand> {
  const session = useNasSession();

  return useSingleMutation({
    mutationFn: (command: PlanCommand) => sendPlanCommand(session, planId, command),
    onSuccess: (plan) => {
      trackPlan(session, plan);
      onAccepted?.();
    },
    // A command whose response was lost can still have taken effect.
    onSettled: () => {
      invalidateMovedFiles(session);
      return queryClient.invalidateQueries({ queryKey: getCompanionQueryKey(session, "plans") });
    },
  });
}
