import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import FolderShield2Line from "react-native-remix-icon/src/icons/FolderShield2Line";
import ShieldCheckLine from "react-native-remix-icon/src/icons/ShieldCheckLine";
import { BottomBar } from "../../components/layout/BottomBar.tsx";
import { AppText } from "../../components/ui/AppText.tsx";
import { EmptyPlaceholder } from "../../components/ui/EmptyPlaceholder.tsx";
import { PullToRefresh } from "../../components/ui/PullToRefresh.tsx";
import { ThemedIcon } from "../../components/ui/ThemedIcon.tsx";
import { CompanionQueryFallback, RefreshErrorBanner, useCompanion } from "../companion/index.ts";
import { AddPolicyButton } from "./AddPolicyButton.tsx";
import { findInheritedPolicy } from "./policyEdits.ts";
import { PolicyRow, PolicyTableHeader } from "./PolicyRow.tsx";
import { RemovePolicySheet } from "./RemovePolicySheet.tsx";
import { usePolicies } from "./usePolicies.ts";

function DefaultPolicyNote(): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="mx-4 mb-4 flex-row items-center gap-3 rounded-card border border-divider bg-surface px-4 py-3">
      <ThemedIcon icon={ShieldCheckLine} color="success" />
      <AppText variant="label" className="flex-1 font-normal">
        {t("privacy.rules.summary")}
      </AppText>
    </View>
  );
}

function PolicyExplanation(): ReactNode {
  const { t } = useTranslation();
  const { health } = useCompanion();
  const paragraphs = [
    t("privacy.rules.detail"),
    t("privacy.rules.inheritance"),
    ...(health ? [t("privacy.rules.provider", health.details.provider)] : []),
  ];

  return (
    <View className="gap-2 p-4">
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} variant="caption" tone="content-secondary">
          {paragraph}
        </AppText>
      ))}
    </View>
  );
}

export function PolicyTable(): ReactNode {
  const { t } = useTranslation();
  const { policies, isEditable, editPolicies, saveState, error, refetch } = usePolicies();
  const [pathToRemove, setPathToRemove] = useState<string | null>(null);
  if (!policies) return <CompanionQueryFallback error={error} onRetry={refetch} />;

  return (
    <>
      <DefaultPolicyNote />
      {policies.length > 0 && <PolicyTableHeader saveState={saveState} />}
      <RefreshErrorBanner error={error} onRetry={refetch} />
      <FlashList
        data={policies}
        keyExtractor={(policy) => policy.directoryPath}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<PullToRefresh onRefresh={refetch} />}
        renderItem={({ item }) => (
          <PolicyRow
            policy={item}
            ancestorPath={findInheritedPolicy(policies, item.directoryPath)?.directoryPath}
            disabled={!isEditable}
            onEdit={editPolicies}
            onRemove={setPathToRemove}
          />
        )}
        ListEmptyComponent={
          <EmptyPlaceholder
            icon={FolderShield2Line}
            title={t("privacy.rules.emptyTitle")}
            description={t("privacy.rules.emptyDescription")}
          />
        }
        ListFooterComponent={<PolicyExplanation />}
      />
      <BottomBar>
        <AddPolicyButton policies={policies} disabled={!isEditable} onEdit={editPolicies} />
      </BottomBar>
      {pathToRemove !== null && (
        <RemovePolicySheet
          directoryPath={pathToRemove}
          policies={policies}
          onEdit={editPolicies}
          onClose={() => setPathToRemove(null)}
        />
      )}
    </>
  );
}
