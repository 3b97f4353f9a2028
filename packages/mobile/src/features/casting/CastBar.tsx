import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import CastFill from "react-native-remix-icon/src/icons/CastFill";
import StopCircleLine from "react-native-remix-icon/src/icons/StopCircleLine";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../../components/ui/AppText.tsx";
import { IconAction } from "../../components/ui/IconAction.tsx";
import { ThemedIcon } from "../../components/ui/ThemedIcon.tsx";
import { TouchTarget } from "../../components/ui/TouchTarget.tsx";
import { useNasSession } from "../../hooks/useNasSession.ts";
import { useActiveCast } from "./activeCast.ts";

/** The way back to a cast that continues outside the Player. It renders nothing without one. */
export function CastBar({ onOpen }: { onOpen: (path: string) => void }): ReactNode {
  const { t } = useTranslation();
  const cast = useActiveCast(useNasSession());
  const insets = useSafeAreaInsets();
  if (!cast) return null;

  return (
    <View
      className="flex-row items-center border-t border-divider bg-surface pr-1"
      style={{ paddingBottom: insets.bottom }}
    >
      <TouchTarget
        className="min-h-14 flex-1 flex-row items-center gap-3 py-2 pl-4"
        onPress={() => onOpen(cast.file.path)}
      >
        <ThemedIcon icon={CastFill} color="accent-graphic" />
        <View className="flex-1">
          <AppText variant="label" numberOfLines={1}>
            {cast.file.name}
          </AppText>
          <AppText variant="caption" tone="content-secondary" numberOfLines={1}>
            {t("casting.castingTo", { name: cast.receiver.name })}
          </AppText>
        </View>
      </TouchTarget>
      <IconAction
        icon={StopCircleLine}
        label={t("casting.stop")}
        onPress={() => void cast.castSession.stop()}
      />
    </View>
  );
}
