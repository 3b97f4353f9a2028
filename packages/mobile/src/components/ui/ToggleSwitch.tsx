import type { ReactNode } from "react";
import { Switch } from "react-native";
import { useIsControlDisabled, type ControlState } from "../../hooks/useIsOffline.ts";
import { playHaptic } from "../../lib/haptics.ts";
import { useThemeColor } from "../../theme/colors.ts";

interface ToggleSwitchProps extends ControlState {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function ToggleSwitch({
  label,
  value,
  onChange,
  ...controlState
}: ToggleSwitchProps): ReactNode {
  const isDisabled = useIsControlDisabled(controlState);
  const onColor = useThemeColor("accent-graphic");
  const offColor = useThemeColor("field-border");

  function handleChange(nextValue: boolean): void {
    playHaptic("selection");
    onChange(nextValue);
  }

  return (
    <Switch
      aria-label={label}
      disabled={isDisabled}
      value={value}
      onValueChange={handleChange}
      thumbColor="white"
      trackColor={{ true: onColor, false: offColor }}
      ios_backgroundColor={offColor}
    />
  );
}
