import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";
import { tv, type VariantProps } from "tailwind-variants";
import { type ControlState, useIsControlDisabled } from "../../hooks/useIsOffline.ts";
import { type HapticEffect, playHaptic } from "../../lib/haptics.ts";

const getTargetClasses = tv({
  variants: {
    feedback: { fade: "active:opacity-70", highlight: "active:bg-inset" },
    isDisabled: { true: "opacity-50" },
  },
  defaultVariants: { feedback: "fade" },
});

export interface ControlProps extends ControlState {
  onPress: () => void;
}

interface TouchTargetProps
  extends
    ControlProps,
    Omit<PressableProps, "onPress" | "onLongPress" | "disabled">,
    Pick<VariantProps<typeof getTargetClasses>, "feedback"> {
  onLongPress?: () => void;
  haptic?: HapticEffect;
}

/** The base of every control: a button role, pressed and disabled states, and haptics. */
export function TouchTarget({
  onPress,
  onLongPress,
  disabled,
  requiresConnection,
  haptic = "light",
  feedback,
  className,
  ...pressableProps
}: TouchTargetProps): ReactNode {
  const isDisabled = useIsControlDisabled({ disabled, requiresConnection });

  function handlePress(): void {
    playHaptic(haptic);
    onPress();
  }

  function handleLongPress(): void {
    playHaptic("medium");
    onLongPress?.();
  }

  return (
    <Pressable
      role="button"
      className={getTargetClasses({ feedback, isDisabled, className })}
      disabled={isDisabled}
      onPress={handlePress}
      onLongPress={onLongPress && handleLongPress}
      {...pressableProps}
    />
  );
}
