import type { PlanSummary } from "@homebay/shared/companion";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import HistoryLine from "react-native-remix-icon/src/icons/HistoryLine";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { listPlans } from "../../api/companion/plans.ts";
import { getCompanionQueryKey } from "../../api/companion/queryKeys.ts";
import { StackScreen } from "../../components/layout/StackScreen.tsx";
import { EmptyPlaceholder } from "../../components/ui/EmptyPlaceholder.tsx";
import { useNasSession } from "../../hooks/useNasSession.ts";
import { CompanionGate, PagedList, usePagedItems } from "../companion/index.ts";
import { openAsk } from "./openAsk.ts";
import { PlanHistoryRow } from "./PlanHistoryRow.tsx";
import { getPlanPollInterval, trackPlan } from "./planQueries.ts";
import { UndoPlanSheet } from "./UndoPlanSheet.tsx";

function PlanHistory(): ReactNode {
  const { t } = useTranslation();
  const session = useNasSession();
  const insets = useSafeAreaInsets();
  const [planToUndo, setPlanToUndo] = useState<PlanSummary | null>(null);
  const query = usePagedItems<PlanSummary>({
    queryKey: getCompanionQueryKey(session, "plans", "history"),
    fetchPage: async (pageQuery, signal) => {
      const page = await listPlans(session, pageQuery, signal);
      for (const plan of page.items) trackPlan(session, plan);
      return page;
    },
    getPollInterval: getPlanPollInterval,
  });

  return (
    <>
      <PagedList
        query={query}
        keyExtractor={(plan) => plan.id}
        renderItem={({ item }) => <PlanHistoryRow plan={item} onUndo={setPlanToUndo} />}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        ListEmptyComponent={
          <EmptyPlaceholder
            icon={HistoryLine}
            title={t("plans.history.emptyTitle")}
            description={t("plans.history.emptyDescription")}
            action={{ label: t("plans.history.openAsk"), onPress: openAsk }}
          />
        }
      />
      {planToUndo && <UndoPlanSheet plan={planToUndo} onClose={() => setPlanToUndo(null)} />}
    </>
  );
}

export function PlanHistoryScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <StackScreen title={t("navigation.more.plans")}>
      <CompanionGate>
        <PlanHistory />
      </CompanionGate>
    </StackScreen>
  );
}
