import type { Plan } from "@homebay/shared/companion";
import { difference, xor } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import TimeLine from "react-native-remix-icon/src/icons/TimeLine";
import { isExpiryError } from "../../api/companion/errors.ts";
import { StackScreen } from "../../components/layout/StackScreen.tsx";
import { EmptyPlaceholder } from "../../components/ui/EmptyPlaceholder.tsx";
import { CompanionGate, CompanionQueryFallback, RefreshErrorBanner } from "../companion/index.ts";
import { openAsk } from "./openAsk.ts";
import { PlanActionBar } from "./PlanActionBar.tsx";
import { PlanDirectories } from "./PlanDirectories.tsx";
import { PlanHeader } from "./PlanHeader.tsx";
import { PlanWarningList } from "./PlanWarningList.tsx";
import { StepList } from "./steps/StepList.tsx";
import { usePlan } from "./usePlan.ts";
import { usePlanWarnings } from "./usePlanWarnings.ts";

function PlanDetails({ plan }: { plan: Plan }): ReactNode {
  const { messages, isChecking } = usePlanWarnings(plan);
  // Kept by text, so that a warning whose count has changed must be acknowledged again.
  const [acknowledgedMessages, setAcknowledgedMessages] = useState<string[]>([]);

  return (
    <>
      <StepList
        plan={plan}
        header={
          <View className="gap-4 px-4 pt-4">
            <PlanHeader plan={plan} />
            <PlanWarningList
              messages={messages}
              acknowledgedMessages={acknowledgedMessages}
              onToggle={(message) => setAcknowledgedMessages((current) => xor(current, [message]))}
            />
            <PlanDirectories plan={plan} />
          </View>
        }
      />
      <PlanActionBar
        plan={plan}
        unacknowledgedCount={difference(messages, acknowledgedMessages).length}
        isCheckingWarnings={isChecking}
      />
    </>
  );
}

function PlanLoader({ planId }: { planId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: plan, error, refetch } = usePlan(planId);

  if (isExpiryError(error)) {
    return (
      <EmptyPlaceholder
        icon={TimeLine}
        title={t("plans.expired.title")}
        description={t("plans.expired.description")}
        action={{ label: t("plans.history.openAsk"), onPress: openAsk }}
      />
    );
  }
  if (!plan) return <CompanionQueryFallback error={error} onRetry={refetch} />;
  return (
    <>
      <RefreshErrorBanner error={error} onRetry={refetch} />
      <PlanDetails key={plan.id} plan={plan} />
    </>
  );
}

export function PlanScreen({ planId }: { planId: string }): ReactNode {
  const { t } = useTranslation();

  return (
    <StackScreen title={t("plans.title")}>
      <CompanionGate>
        <PlanLoader planId={planId} />
      </CompanionGate>
    </StackScreen>
  );
}
