import type { ReactNode } from "react";
import { View } from "react-native";
import ArrowRightSLine from "react-native-remix-icon/src/icons/ArrowRightSLine";
import CheckLine from "react-native-remix-icon/src/icons/CheckLine";
import { AppText } from "./AppText.tsx";
import { type IconComponent, ThemedIcon } from "./ThemedIcon.tsx";
import { type ControlProps, TouchTarget } from "./TouchTarget.tsx";

interface ListRowProps extends Partial<ControlProps> {
  label: string;
  description?: string;
  /** Secondary text at the end of the row. */
  value?: string;
  icon?: IconComponent;
  /** Replaces the icon, such as a status light. */
  leading?: ReactNode;
  /** A switch, tag or reading at the end of the row. */
  trailing?: ReactNode;
  /** Colors the label of a row that acts at once. Such a row has no chevron. */
  tone?: "accent-content" | "danger";
  /** Makes the row one choice of several, with a check mark when true. */
  isSelected?: boolean;
}

export function ListRow({
  label,
  description,
  value,
  icon,
  leading,
  trailing,
  tone,
  isSelected,
  onPress,
  ...controlProps
}: ListRowProps): ReactNode {
  const isChoice = isSelected !== undefined;
  const hasChevron = onPress !== undefined && !isChoice && !tone;

  const content = (
    <View className="mx-4 min-h-12 flex-row items-center gap-3 border-b border-divider py-2">
      {leading ?? (icon && <ThemedIcon icon={icon} color={tone} />)}
      <View className="flex-1">
        <AppText variant="label" tone={tone}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" tone="content-secondary">
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <View className="max-w-[60%]">
          <AppText
            variant="caption"
            tone="content-secondary"
            numberOfLines={2}
            className="text-right"
          >
            {value}
          </AppText>
        </View>
      )}
      {trailing}
      {isSelected && <ThemedIcon icon={CheckLine} color="accent-graphic" />}
      {hasChevron && <ThemedIcon icon={ArrowRightSLine} />}
    </View>
  );
  if (!onPress) return content;

  return (
    <TouchTarget
      role={isChoice ? "radio" : "button"}
      aria-checked={isSelected}
      feedback="highlight"
      haptic={isChoice ? "selection" : "light"}
      onPress={onPress}
      {...controlProps}
    >
      {content}
    </TouchTarget>
  );
}
