import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/ui/AppText.tsx";
import { ErrorStrip } from "../../components/ui/ErrorStrip.tsx";
import { MessageStrip } from "../../components/ui/MessageStrip.tsx";
import { SegmentMeter } from "../../components/ui/SegmentMeter.tsx";
import { Spinner } from "../../components/ui/Spinner.tsx";
import { getFraction } from "../../lib/format.ts";
import { useCompanion } from "../companion/index.ts";
import type { AskTurn } from "./conversation.ts";
import { useTurnProgress } from "./useTurnProgress.ts";

export function PendingReply({ turn }: { turn: AskTurn }): ReactNode {
  const { t } = useTranslation();
  const { state } = useCompanion();
  const { progress, error } = useTurnProgress(turn);
  if (state === "disconnected")
    return <MessageStrip tone="info" message={t("ask.reply.disconnected")} />;

  const stageLabel = progress ? t(`ask.stages.${progress.stage}`) : t("ask.reply.pending");
  const label = turn.status.state === "cancelling" ? t("ask.reply.cancelling") : stageLabel;
  const completedCount = progress?.completedCount ?? 0;
  const totalCount = progress?.totalCount ?? 0;
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <Spinner />
        <AppText aria-live="polite" tone="content-secondary" className="flex-1">
          {label}
        </AppText>
        {totalCount > 0 && (
          <AppText variant="data" tone="content-secondary">
            {completedCount} / {totalCount}
          </AppText>
        )}
      </View>
      {totalCount > 0 && (
        <SegmentMeter fraction={getFraction(completedCount, totalCount)} label={label} />
      )}
      <ErrorStrip error={error} />
    </View>
  );
}
