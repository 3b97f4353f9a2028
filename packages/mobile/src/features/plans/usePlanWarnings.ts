import type { Plan } from "@homebay/shared/companion";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { getCompanionQueryKey } from "../../api/companion/queryKeys.ts";
import { useNasSession, useSignedInServer } from "../../hooks/useNasSession.ts";
import { useCompanion } from "../companion/index.ts";
import { findDownloadWarnings } from "./downloadWarnings.ts";
import { canRunPlan } from "./planState.ts";

interface PlanWarnings {
  /** Each must be acknowledged before the plan runs. */
  messages: string[];
  isChecking: boolean;
}

export function usePlanWarnings(plan: Plan): PlanWarnings {
  const { t } = useTranslation();
  const session = useNasSession();
  const { packages } = useSignedInServer();
  const { canQuery } = useCompanion();
  const { data: downloadWarnings = [], isFetching } = useQuery({
    queryKey: getCompanionQueryKey(session, "downloadWarnings", plan.id),
    queryFn: ({ signal }) => findDownloadWarnings(session, plan.id, signal),
    enabled: canQuery && packages.download && canRunPlan(plan),
    staleTime: 0,
  });
  if (!canRunPlan(plan)) return { messages: [], isChecking: false };

  // A plan that has run before had its own warnings acknowledged then.
  const planWarnings = (plan.state === "draft" ? plan.warnings : []).map(({ code, stepCount }) =>
    t(`plans.warnings.${code}`, { stepCount }),
  );
  return { messages: [...planWarnings, ...downloadWarnings], isChecking: isFetching };
}
