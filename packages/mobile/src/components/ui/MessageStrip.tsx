import type { ReactNode } from "react";
import { View } from "react-native";
import AlertLine from "react-native-remix-icon/src/icons/AlertLine";
import CheckboxCircleLine from "react-native-remix-icon/src/icons/CheckboxCircleLine";
import ErrorWarningLine from "react-native-remix-icon/src/icons/ErrorWarningLine";
import InformationLine from "react-native-remix-icon/src/icons/InformationLine";
import { tv } from "tailwind-variants";
import { type StatusTone, TINT_CLASSES } from "../../theme/colors.ts";
import { AppText } from "./AppText.tsx";
import { type IconComponent, ThemedIcon } from "./ThemedIcon.tsx";
import { TouchTarget } from "./TouchTarget.tsx";

const ICONS: Record<StatusTone, IconComponent> = {
  success: CheckboxCircleLine,
  warning: AlertLine,
  danger: ErrorWarningLine,
  info: InformationLine,
};

const getStripClasses = tv({
  base: "flex-row items-center gap-2",
  variants: {
    tone: TINT_CLASSES,
    isBanner: { true: "px-4", false: "rounded-control px-3" },
  },
});

interface MessageStripProps {
  tone: StatusTone;
  message: string;
  action?: { label: string; onPress: () => void };
  /** Spans the screen, without rounded corners. */
  isBanner?: boolean;
}

export function MessageStrip({
  tone,
  message,
  action,
  isBanner = false,
}: MessageStripProps): ReactNode {
  return (
    <View className={getStripClasses({ tone, isBanner })}>
      <ThemedIcon icon={ICONS[tone]} color={tone} size={16} />
      <AppText
        role="alert"
        aria-live="polite"
        variant="caption"
        tone={tone}
        className="flex-1 py-2.5"
      >
        {message}
      </AppText>
      {action && (
        <TouchTarget
          className="min-h-11 min-w-11 items-end justify-center"
          onPress={action.onPress}
        >
          <AppText variant="caption" tone={tone} className="font-semibold">
            {action.label}
          </AppText>
        </TouchTarget>
      )}
    </View>
  );
}
