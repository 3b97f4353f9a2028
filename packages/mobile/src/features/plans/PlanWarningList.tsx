import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AlertLine from "react-native-remix-icon/src/icons/AlertLine";
import { AppText } from "../../components/ui/AppText.tsx";
import { CheckMark } from "../../components/ui/CheckMark.tsx";
import { ThemedIcon } from "../../components/ui/ThemedIcon.tsx";
import { TouchTarget } from "../../components/ui/TouchTarget.tsx";

interface PlanWarningListProps {
  messages: string[];
  acknowledgedMessages: string[];
  onToggle: (message: string) => void;
}

export function PlanWarningList({
  messages,
  acknowledgedMessages,
  onToggle,
}: PlanWarningListProps): ReactNode {
  const { t } = useTranslation();
  if (messages.length === 0) return null;

  return (
    <View className="overflow-hidden rounded-card border border-divider bg-surface">
      <View className="flex-row items-center gap-3 bg-warning/12 px-4 py-3">
        <ThemedIcon icon={AlertLine} color="warning" size={22} />
        <AppText role="heading" variant="label" className="flex-1">
          {t("plans.warnings.title")}
        </AppText>
      </View>
      {messages.map((message) => (
        <TouchTarget
          key={message}
          role="checkbox"
          aria-checked={acknowledgedMessages.includes(message)}
          feedback="highlight"
          haptic="selection"
          className="min-h-12 flex-row items-center gap-3 border-t border-divider px-4 py-3"
          onPress={() => onToggle(message)}
        >
          <CheckMark isChecked={acknowledgedMessages.includes(message)} />
          <AppText variant="caption" className="flex-1">
            {message}
          </AppText>
        </TouchTarget>
      ))}
    </View>
  );
}
