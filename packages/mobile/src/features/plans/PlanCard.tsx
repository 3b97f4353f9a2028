import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import FolderTransferLine from "react-native-remix-icon/src/icons/FolderTransferLine";
import { isExpiryError } from "../../api/companion/errors.ts";
import { ActionButton } from "../../components/ui/ActionButton.tsx";
import { AppText } from "../../components/ui/AppText.tsx";
import { ThemedIcon } from "../../components/ui/ThemedIcon.tsx";
import { useNasSession } from "../../hooks/useNasSession.ts";
import { useCompanion } from "../companion/index.ts";
import { PlanFigures, type PlanTotals } from "./PlanFigures.tsx";
import { PlanProgress } from "./PlanProgress.tsx";
import { getPlanPollInterval, getPlanQueryOptions } from "./planQueries.ts";
import { getDisplayState } from "./planState.ts";
import { PlanStateTag } from "./PlanStateTag.tsx";

interface PlanCardProps {
  planId: string;
  summary: PlanTotals & { title: string };
  /** Replaces the button once the draft has expired. */
  expiryNotice: ReactNode;
}

/** A plan in the conversation, with its current state. */
export function PlanCard({ planId, summary, expiryNotice }: PlanCardProps): ReactNode {
  const { t } = useTranslation();
  const { canQuery } = useCompanion();
  const { data: plan, error } = useQuery({
    ...getPlanQueryOptions(useNasSession(), planId, { limit: 0 }),
    enabled: canQuery,
    refetchInterval: (query) => getPlanPollInterval([query.state.data]),
  });
  const state = isExpiryError(error) ? "expired" : plan && getDisplayState(plan);
  const isDraft = state === undefined || state === "draft";

  return (
    <View className="rounded-card border border-divider bg-surface">
      <View className="flex-row items-center gap-2 border-b border-divider px-4 py-3">
        <ThemedIcon icon={FolderTransferLine} color="accent-graphic" />
        <AppText variant="heading" className="flex-1">
          {summary.title}
        </AppText>
        {state && <PlanStateTag state={state} />}
      </View>
      <View className="gap-3 p-4">
        <PlanFigures totals={summary} />
        {plan && <PlanProgress plan={plan} size="row" />}
        {state === "expired" ? (
          expiryNotice
        ) : (
          <ActionButton
            label={isDraft ? t("plans.actions.preview") : t("plans.actions.open")}
            variant={state === "draft" ? "accent" : "outline"}
            onPress={() => router.navigate(`/plans/${planId}`)}
          />
        )}
      </View>
    </View>
  );
}
