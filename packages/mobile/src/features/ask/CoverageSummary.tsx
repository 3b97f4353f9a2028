import type { AskNotice, Coverage } from "@homebay/shared/companion";
import { sumBy } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionButton } from "../../components/ui/ActionButton.tsx";
import { AppText } from "../../components/ui/AppText.tsx";
import { SegmentMeter } from "../../components/ui/SegmentMeter.tsx";
import { getFraction } from "../../lib/format.ts";
import { usePromptSender } from "./usePromptSender.ts";

/** These count files that another request could not check either. */
const EXCLUSION_CODES: AskNotice["code"][] = [
  "content_blocked",
  "content_unreadable",
  "vision_unavailable",
];

function hasCheckableFiles({ checkedCount, totalCount }: Coverage, notices: AskNotice[]): boolean {
  if (notices.some(({ code }) => code === "daily_transfer_limit")) return false;
  const exclusions = notices.filter(({ code }) => EXCLUSION_CODES.includes(code));
  return checkedCount + sumBy(exclusions, ({ count }) => count) < totalCount;
}

interface CoverageSummaryProps {
  coverage: Coverage;
  notices: AskNotice[];
  isLatest: boolean;
}

/** How many candidates had their content examined, and a way to go on with the rest. */
export function CoverageSummary({ coverage, notices, isLatest }: CoverageSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { canSend, sendPrompt } = usePromptSender();
  const label = t("ask.coverage.summary", coverage);
  if (coverage.totalCount === 0) return null;

  return (
    <View className="flex-row items-center gap-4">
      <View className="flex-1 gap-1">
        <SegmentMeter
          fraction={getFraction(coverage.checkedCount, coverage.totalCount)}
          label={label}
        />
        <AppText variant="caption" tone="content-secondary">
          {label}
        </AppText>
      </View>
      {isLatest && hasCheckableFiles(coverage, notices) && (
        <ActionButton
          variant="outline"
          className="min-h-11"
          label={t("ask.coverage.continue")}
          disabled={!canSend}
          onPress={() => sendPrompt(t("ask.coverage.continuePrompt"))}
        />
      )}
    </View>
  );
}
