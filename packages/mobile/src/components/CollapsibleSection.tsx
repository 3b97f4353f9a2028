import { type PropsWithChildren, type ReactNode, useState } from "react";
import { View } from "react-native";
import ArrowDownSLine from "react-native-remix-icon/src/icons/ArrowDownSLine";
import ArrowRightSLine from "react-native-remix-icon/src/icons/ArrowRightSLine";
import { AppText } from "./ui/AppText.tsx";
import { type IconComponent, ThemedIcon } from "./ui/ThemedIcon.tsx";
import { TouchTarget } from "./ui/TouchTarget.tsx";

interface CollapsibleSectionProps extends PropsWithChildren {
  icon: IconComponent;
  title: string;
  /** A figure at the end of the summary line. */
  reading?: string;
  isInitiallyExpanded?: boolean;
}

/** A summary line, and details behind a left rule that are mounted only while it is expanded. */
export function CollapsibleSection({
  icon,
  title,
  reading,
  isInitiallyExpanded = false,
  children,
}: CollapsibleSectionProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);

  return (
    <View>
      <TouchTarget
        aria-expanded={isExpanded}
        haptic="selection"
        className="min-h-11 flex-row items-center gap-2"
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <ThemedIcon icon={icon} color="accent-graphic" />
        <AppText variant="label" className="flex-1">
          {title}
        </AppText>
        {reading !== undefined && (
          <AppText variant="data" tone="content-secondary">
            {reading}
          </AppText>
        )}
        <ThemedIcon icon={isExpanded ? ArrowDownSLine : ArrowRightSLine} />
      </TouchTarget>
      {isExpanded && <View className="ml-2.5 border-l border-divider pl-4">{children}</View>}
    </View>
  );
}
