import type { ReactNode } from "react";
import { View } from "react-native";
import { tv, type VariantProps } from "tailwind-variants";

const getIndicatorClasses = tv({
  base: "size-2 rounded-full",
  variants: {
    tone: {
      success: "bg-success",
      warning: "bg-warning",
      danger: "bg-danger",
      accent: "bg-accent-graphic",
      off: "border border-content-secondary",
    },
  },
});

/** A status light. It is decorative: put the status in words beside it. */
export function StatusIndicator({
  tone,
}: Required<VariantProps<typeof getIndicatorClasses>>): ReactNode {
  return <View className={getIndicatorClasses({ tone })} />;
}
