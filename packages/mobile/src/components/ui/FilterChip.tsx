import type { ReactNode } from "react";
import { View } from "react-native";
import { tv } from "tailwind-variants";
import { AppText } from "./AppText.tsx";
import { type ControlProps, TouchTarget } from "./TouchTarget.tsx";

const getChipClasses = tv({
  base: "min-h-8 min-w-11 items-center justify-center rounded-control border border-divider px-2.5",
  variants: { isSelected: { true: "border-accent bg-accent" } },
});

interface FilterChipProps extends ControlProps {
  label: string;
  isSelected: boolean;
}

export function FilterChip({ label, isSelected, ...controlProps }: FilterChipProps): ReactNode {
  return (
    <TouchTarget
      role="checkbox"
      aria-checked={isSelected}
      haptic="selection"
      className="min-h-11 justify-center"
      {...controlProps}
    >
      <View className={getChipClasses({ isSelected })}>
        <AppText
          variant="caption"
          tone={isSelected ? "on-accent" : "content"}
          className="font-medium"
        >
          {label}
        </AppText>
      </View>
    </TouchTarget>
  );
}
