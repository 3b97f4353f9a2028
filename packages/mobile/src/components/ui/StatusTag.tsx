import type { ReactNode } from "react";
import { View } from "react-native";
import { TINT_CLASSES, type TintTone } from "../../theme/colors.ts";
import { AppText } from "./AppText.tsx";

interface StatusTagProps {
  label: string;
  tone?: TintTone;
}

export function StatusTag({ label, tone = "content-secondary" }: StatusTagProps): ReactNode {
  return (
    <View className={`rounded-tag px-1.5 py-0.5 ${TINT_CLASSES[tone]}`}>
      <AppText variant="caption" tone={tone} numberOfLines={1} className="font-medium">
        {label}
      </AppText>
    </View>
  );
}
