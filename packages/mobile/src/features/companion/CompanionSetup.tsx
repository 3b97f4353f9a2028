import { DEFAULT_COMPANION_PORT, formatAuthority } from "@homebay/shared";
import { router } from "expo-router";
import { type ReactNode, useTransition } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Box3Line from "react-native-remix-icon/src/icons/Box3Line";
import { type CompanionError, isSessionRejection } from "../../api/companion/errors.ts";
import { ScrollContent } from "../../components/layout/ScrollContent.tsx";
import { ActionButton } from "../../components/ui/ActionButton.tsx";
import { AppText } from "../../components/ui/AppText.tsx";
import { ErrorStrip } from "../../components/ui/ErrorStrip.tsx";
import { ThemedIcon } from "../../components/ui/ThemedIcon.tsx";
import { useSignedInServer } from "../../hooks/useNasSession.ts";

const INSTALLATION_STEPS = ["container", "reverseProxy", "address"] as const;
const SESSION_STEPS = ["trustedProxy", "ipCheck", "nasUrl"] as const;

interface ConnectionProblem {
  failure: CompanionError;
  onRetry: () => Promise<unknown>;
}

function SetupSteps({
  steps,
}: {
  steps: typeof INSTALLATION_STEPS | typeof SESSION_STEPS;
}): ReactNode {
  const { t } = useTranslation();
  const { host } = useSignedInServer();
  const address = formatAuthority({ host, port: DEFAULT_COMPANION_PORT });

  return (
    <View className="gap-4 rounded-card border border-divider bg-surface p-4">
      {steps.map((step, index) => (
        <View key={step} className="flex-row items-start gap-3">
          <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-accent/12">
            <AppText variant="data" tone="accent-content" className="font-medium">
              {index + 1}
            </AppText>
          </View>
          <View className="flex-1 gap-1">
            <AppText variant="label">{t(`ask.companion.setup.steps.${step}.title`)}</AppText>
            <AppText selectable variant="caption" tone="content-secondary">
              {t(`ask.companion.setup.steps.${step}.detail`, { address })}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

function RetryButton({ onRetry }: Pick<ConnectionProblem, "onRetry">): ReactNode {
  const { t } = useTranslation();
  const [isPending, startTransition] = useTransition();

  function retryConnection(): void {
    startTransition(async () => {
      await onRetry();
    });
  }

  return <ActionButton label={t("common.retry")} isPending={isPending} onPress={retryConnection} />;
}

/** How to install the companion or, with a `problem`, what to check. */
export function CompanionSetup({ problem }: { problem?: ConnectionProblem }): ReactNode {
  const { t } = useTranslation();
  const server = useSignedInServer();
  const isRejected = isSessionRejection(problem?.failure);
  const problemTitle = isRejected
    ? t("ask.companion.setup.rejectedTitle")
    : t("ask.companion.setup.failedTitle");

  return (
    <ScrollContent className="gap-4 px-4">
      <View className="items-center gap-2 px-4 pt-4 pb-2">
        <ThemedIcon icon={Box3Line} color={problem ? "field-border" : "accent-graphic"} size={40} />
        <AppText role="heading" variant="title" className="text-center">
          {problem ? problemTitle : t("ask.companion.setup.title")}
        </AppText>
        <AppText variant="label" tone="content-secondary" className="text-center font-normal">
          {problem
            ? t("ask.companion.setup.failedDescription")
            : t("ask.companion.setup.description")}
        </AppText>
      </View>
      <ErrorStrip error={problem?.failure} />
      <SetupSteps steps={isRejected ? SESSION_STEPS : INSTALLATION_STEPS} />
      <View className="mt-auto gap-3">
        {problem && <RetryButton onRetry={problem.onRetry} />}
        <ActionButton
          label={
            problem ? t("ask.companion.setup.editAddress") : t("ask.companion.setup.enterAddress")
          }
          variant={problem ? "outline" : "accent"}
          onPress={() => router.navigate(`/servers/${server.id}`)}
        />
      </View>
    </ScrollContent>
  );
}
