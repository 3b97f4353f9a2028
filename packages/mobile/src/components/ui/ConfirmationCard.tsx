import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { TINT_CLASSES, type TintTone } from "../../theme/colors.ts";
import { ActionButton, type ActionButtonProps } from "./ActionButton.tsx";
import { AppText } from "./AppText.tsx";
import { type IconComponent, ThemedIcon } from "./ThemedIcon.tsx";

export interface ConfirmationCardProps extends PropsWithChildren {
  icon: IconComponent;
  tone: TintTone;
  title: string;
  description?: string;
  actions: ActionButtonProps[];
}

/** Three ruled bands: the question, its details (the children) and the buttons. */
export function ConfirmationCard({
  icon,
  tone,
  title,
  description,
  actions,
  children,
}: ConfirmationCardProps): ReactNode {
  return (
    <View className="overflow-hidden rounded-card border border-divider bg-surface">
      <View className={`flex-row items-center gap-3 p-4 ${TINT_CLASSES[tone]}`}>
        <ThemedIcon icon={icon} color={tone} />
        <AppText role="heading" variant="heading" className="flex-1">
          {title}
        </AppText>
      </View>
      <View className="gap-3 border-y border-divider p-4">
        {description !== undefined && (
          <AppText variant="label" className="font-normal">
            {description}
          </AppText>
        )}
        {children}
      </View>
      <View className="flex-row gap-2 p-3">
        {actions.map((action) => (
          <ActionButton key={action.label} className="flex-1 px-2" {...action} />
        ))}
      </View>
    </View>
  );
}
