import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionButton } from "../../../components/ui/ActionButton.tsx";
import { AppText } from "../../../components/ui/AppText.tsx";
import { SegmentMeter } from "../../../components/ui/SegmentMeter.tsx";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { formatPercent } from "../../../lib/format.ts";
import { type FileOperation, useOperations } from "./operationStore.ts";

function ProgressCard({ operation }: { operation: FileOperation }): ReactNode {
  const { t } = useTranslation();
  const { stage, isCancelling, cancel } = operation;
  const isRunning = stage.name === "running";
  const fraction = isRunning ? stage.fraction : 0;
  const title = isRunning
    ? t(`files.operations.${stage.kind}.running`, { amount: stage.itemCount })
    : t("files.operations.preparing");

  return (
    <View className="min-h-14 flex-row items-center gap-2 rounded-card border border-divider bg-surface pr-1 pl-3 shadow-lg">
      <View className="flex-1 gap-1.5 py-2">
        <View className="flex-row items-center gap-2">
          <AppText variant="caption" className="flex-1 font-medium">
            {isCancelling ? t("files.operations.cancelling") : title}
          </AppText>
          <AppText variant="data" tone="content-secondary">
            {formatPercent(fraction)}
          </AppText>
        </View>
        <SegmentMeter fraction={fraction} label={title} />
      </View>
      <ActionButton
        label={t("common.cancel")}
        variant="plain"
        disabled={isCancelling}
        onPress={cancel}
      />
    </View>
  );
}

/** A floating card for each operation that the NAS is working on. */
export function OperationProgress(): ReactNode {
  const operations = useOperations(useNasSession()).filter(
    ({ stage }) => stage.name === "preparing" || stage.name === "running",
  );
  if (operations.length === 0) return null;

  return (
    <View className="flex-1 gap-2">
      {operations.map((operation) => (
        <ProgressCard key={operation.id} operation={operation} />
      ))}
    </View>
  );
}
