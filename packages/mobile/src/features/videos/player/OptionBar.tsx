import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type AccessibilityProps, View } from "react-native";
import PlayList2Line from "react-native-remix-icon/src/icons/PlayList2Line";
import ToggleFill from "react-native-remix-icon/src/icons/ToggleFill";
import ToggleLine from "react-native-remix-icon/src/icons/ToggleLine";
import { AppText } from "../../../components/ui/AppText.tsx";
import { type IconComponent, ThemedIcon } from "../../../components/ui/ThemedIcon.tsx";
import { type ControlProps, TouchTarget } from "../../../components/ui/TouchTarget.tsx";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { updateVideoSettings, useVideoSettings } from "../videoSettings.ts";

/** Six labels have to share the width of a small phone. */
const MAX_FONT_SCALE = 1.2;

interface OptionButtonProps extends ControlProps, AccessibilityProps {
  icon: IconComponent;
  label: string;
  isActive?: boolean;
}

export function OptionButton({
  icon,
  label,
  isActive,
  ...targetProps
}: OptionButtonProps): ReactNode {
  const tone = isActive ? "accent-content" : "content";
  return (
    <TouchTarget
      className="min-h-13 min-w-11 items-center justify-center gap-0.5 landscape:min-h-11 landscape:flex-row landscape:gap-1.5"
      {...targetProps}
    >
      <ThemedIcon icon={icon} color={tone} />
      <AppText variant="caption" tone={tone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </AppText>
    </TouchTarget>
  );
}

/** The children precede the options that also apply while casting. */
export function OptionBar({
  onOpenPlaylist,
  children,
}: PropsWithChildren<{ onOpenPlaylist: () => void }>): ReactNode {
  const { t } = useTranslation();
  const session = useNasSession();
  const { isAutoNextEnabled } = useVideoSettings(session);

  return (
    <View className="flex-row justify-around px-2 pb-2 landscape:justify-end landscape:gap-7 landscape:px-4 landscape:pb-0">
      {children}
      <OptionButton
        icon={PlayList2Line}
        label={t("videos.player.playlist")}
        onPress={onOpenPlaylist}
      />
      <OptionButton
        role="switch"
        aria-checked={isAutoNextEnabled}
        icon={isAutoNextEnabled ? ToggleFill : ToggleLine}
        label={t("videos.player.autoNext")}
        isActive={isAutoNextEnabled}
        onPress={() => updateVideoSettings(session, { isAutoNextEnabled: !isAutoNextEnabled })}
      />
    </View>
  );
}
