import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { type ColorToken, useThemeColor } from "../../theme/colors.ts";

interface SpinnerProps {
  color?: ColorToken;
  size?: "small" | "large";
}

export function Spinner({ color = "accent-graphic", size = "small" }: SpinnerProps): ReactNode {
  const { t } = useTranslation();
  const themeColor = useThemeColor(color);
  return <ActivityIndicator aria-label={t("common.loading")} color={themeColor} size={size} />;
}
