import type { ComponentType, ReactNode } from "react";
import { View } from "react-native";
import type { SvgProps } from "react-native-svg";
import { type ColorToken, useThemeColor } from "../../theme/colors.ts";

/** An icon imported from `react-native-remix-icon/src/icons/<Name>`. */
export type IconComponent = ComponentType<SvgProps>;

interface ThemedIconProps {
  icon: IconComponent;
  color?: ColorToken;
  size?: number;
}

export function ThemedIcon({
  icon: Icon,
  color = "content-secondary",
  size = 20,
}: ThemedIconProps): ReactNode {
  const fill = useThemeColor(color);
  return (
    <View aria-hidden className="pointer-events-none">
      <Icon width={size} height={size} fill={fill} />
    </View>
  );
}
