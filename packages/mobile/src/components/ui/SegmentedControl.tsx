import type { ReactNode } from "react";
import { View } from "react-native";
import { tv } from "tailwind-variants";
import { AppText } from "./AppText.tsx";
import { TouchTarget } from "./TouchTarget.tsx";

const getSegmentClasses = tv({
  base: "grow items-center justify-center rounded-md border border-transparent px-2",
  variants: { isSelected: { true: "border-divider bg-surface" } },
});

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="tablist" className="flex-row rounded-control bg-inset">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TouchTarget
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            haptic="selection"
            className="min-h-11 flex-1 p-1"
            onPress={() => onChange(option.value)}
          >
            <View className={getSegmentClasses({ isSelected })}>
              <AppText variant="label" tone={isSelected ? "content" : "content-secondary"}>
                {option.label}
              </AppText>
            </View>
          </TouchTarget>
        );
      })}
    </View>
  );
}
