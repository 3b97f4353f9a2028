import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ArrowLeftLine from "react-native-remix-icon/src/icons/ArrowLeftLine";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { navigateBack } from "../../lib/navigation.ts";
import { AppText } from "../ui/AppText.tsx";
import { IconAction } from "../ui/IconAction.tsx";

export interface TitleBarProps {
  title: string;
  /** Up to two `IconAction`s, or one plain `ActionButton`. */
  actions?: ReactNode;
}

export function BackButton(): ReactNode {
  const { t } = useTranslation();
  return <IconAction icon={ArrowLeftLine} label={t("common.back")} onPress={navigateBack} />;
}

export function TitleBar({ title, actions }: TitleBarProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View className="border-b border-divider" style={{ paddingTop: insets.top }}>
      <View className="min-h-13 flex-row items-center px-1">
        <View className="min-w-22">
          <BackButton />
        </View>
        <AppText role="heading" variant="heading" numberOfLines={1} className="flex-1 text-center">
          {title}
        </AppText>
        <View className="min-w-22 flex-row justify-end">{actions}</View>
      </View>
    </View>
  );
}
