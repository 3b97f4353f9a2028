import { getBaseName, getParentPath } from "@homebay/shared";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import CastLine from "react-native-remix-icon/src/icons/CastLine";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BackButton } from "../../../components/layout/TitleBar.tsx";
import { AppText } from "../../../components/ui/AppText.tsx";
import { IconAction } from "../../../components/ui/IconAction.tsx";

// Touches between the controls reach the picture below.
const styles = StyleSheet.create({ overlay: { pointerEvents: "box-none" } });

interface PlayerLayoutProps extends PropsWithChildren {
  path: string;
  bottomBar: ReactNode;
  onOpenCastSheet: () => void;
  onTouch?: () => void;
}

/** The Player's bars, with the children centred on the screen. */
export function PlayerLayout({
  path,
  bottomBar,
  onOpenCastSheet,
  onTouch,
  children,
}: PlayerLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const sidePadding = { paddingLeft: left, paddingRight: right };

  return (
    <View
      className="absolute inset-0 justify-between"
      style={styles.overlay}
      onTouchStart={onTouch}
    >
      <View className="bg-black/70" style={{ ...sidePadding, paddingTop: top }}>
        <View className="min-h-13 flex-row items-center gap-1 px-1">
          <BackButton />
          <View className="flex-1">
            <AppText role="heading" variant="heading" numberOfLines={1} ellipsizeMode="middle">
              {getBaseName(path)}
            </AppText>
            <AppText variant="caption" tone="content-secondary" numberOfLines={1}>
              {getBaseName(getParentPath(path))}
            </AppText>
          </View>
          <IconAction icon={CastLine} label={t("casting.title")} onPress={onOpenCastSheet} />
        </View>
      </View>
      <View className="absolute inset-0 items-center justify-center" style={styles.overlay}>
        {children}
      </View>
      <View className="bg-black/70" style={{ ...sidePadding, paddingBottom: bottom }}>
        {bottomBar}
      </View>
    </View>
  );
}
