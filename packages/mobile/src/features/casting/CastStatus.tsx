import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import Tv2Line from "react-native-remix-icon/src/icons/Tv2Line";
import { ActionButton } from "../../components/ui/ActionButton.tsx";
import { AppText } from "../../components/ui/AppText.tsx";
import { ThemedIcon } from "../../components/ui/ThemedIcon.tsx";
import type { ActiveCast } from "./activeCast.ts";

/** Takes the place of the picture while a TV shows it. */
export function CastStatus({ cast }: { cast: ActiveCast }): ReactNode {
  const { t } = useTranslation();
  const statusKey = cast.progress.state === "starting" ? "connectingTo" : "castingTo";

  return (
    <View className="items-center gap-3 px-6 landscape:flex-row landscape:gap-4">
      <ThemedIcon icon={Tv2Line} color="accent-graphic" size={40} />
      <View className="shrink gap-1">
        <AppText variant="heading" numberOfLines={2} className="portrait:text-center">
          {t(`casting.${statusKey}`, { name: cast.receiver.name })}
        </AppText>
        <AppText variant="caption" tone="content-secondary" className="portrait:text-center">
          {t(Platform.OS === "ios" ? "casting.keepAppOpen" : "casting.keepWifi")}
        </AppText>
      </View>
      <ActionButton
        variant="outline"
        label={t("casting.stop")}
        onPress={() => void cast.castSession.stop()}
      />
    </View>
  );
}
