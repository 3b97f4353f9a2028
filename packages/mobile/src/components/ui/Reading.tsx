import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./AppText.tsx";

interface ReadingProps {
  label: string;
  value: number | string;
  unit?: string;
}

/** A large mono number under its label. */
export function Reading({ label, value, unit }: ReadingProps): ReactNode {
  return (
    <View accessible className="min-w-20">
      <AppText variant="caption" tone="content-secondary">
        {label}
      </AppText>
      <View className="flex-row items-baseline gap-0.5">
        <AppText variant="reading">{value}</AppText>
        <AppText variant="caption" tone="content-secondary">
          {unit}
        </AppText>
      </View>
    </View>
  );
}
