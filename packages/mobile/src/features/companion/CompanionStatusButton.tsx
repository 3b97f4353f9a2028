import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import ArrowRightSLine from "react-native-remix-icon/src/icons/ArrowRightSLine";
import { AppText } from "../../components/ui/AppText.tsx";
import { StatusIndicator } from "../../components/ui/StatusIndicator.tsx";
import { ThemedIcon } from "../../components/ui/ThemedIcon.tsx";
import { TouchTarget } from "../../components/ui/TouchTarget.tsx";
import { useCompanion } from "./companionContext.ts";
import { CompanionDetailsSheet } from "./CompanionDetailsSheet.tsx";

const INDICATOR_TONES = {
  connecting: "off",
  connected: "success",
  indexing: "accent",
  disconnected: "off",
} as const;

/** The container's status light. It opens the index and model details. */
export function CompanionStatusButton(): ReactNode {
  const { t } = useTranslation();
  const { state, health } = useCompanion();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const status = state === "connected" && health?.state === "indexing" ? "indexing" : state;
  const { indexedShareCount = 0, shareCount = 0 } = health?.details.index ?? {};

  return (
    <>
      <TouchTarget
        className="min-h-11 shrink flex-row items-center"
        onPress={() => setIsSheetOpen(true)}
      >
        <StatusIndicator tone={INDICATOR_TONES[status]} />
        <AppText variant="caption" tone="content-secondary" className="ml-2 shrink">
          {t(`ask.companion.status.${status}`, { indexedShareCount, shareCount })}
        </AppText>
        <ThemedIcon icon={ArrowRightSLine} size={16} />
      </TouchTarget>
      {isSheetOpen && (
        <CompanionDetailsSheet health={health} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
