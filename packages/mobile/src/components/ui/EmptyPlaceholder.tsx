import type { ReactNode } from "react";
import { View } from "react-native";
import { ActionButton, type ActionButtonProps } from "./ActionButton.tsx";
import { AppText } from "./AppText.tsx";
import { type IconComponent, ThemedIcon } from "./ThemedIcon.tsx";

interface EmptyPlaceholderProps {
  icon: IconComponent;
  title: string;
  /** One sentence that says what to do next. */
  description: string;
  action?: ActionButtonProps;
}

export function EmptyPlaceholder({
  icon,
  title,
  description,
  action,
}: EmptyPlaceholderProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-8 py-16">
      <ThemedIcon icon={icon} color="field-border" size={40} />
      <AppText role="heading" variant="heading" className="mt-2 text-center">
        {title}
      </AppText>
      <AppText variant="label" tone="content-secondary" className="text-center font-normal">
        {description}
      </AppText>
      {action && <ActionButton variant="outline" className="mt-4 min-w-32" {...action} />}
    </View>
  );
}
