import type { Photo } from "@homebay/dsm/photos";
import { type PropsWithChildren, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import Download2Line from "react-native-remix-icon/src/icons/Download2Line";
import InformationLine from "react-native-remix-icon/src/icons/InformationLine";
import Share2Line from "react-native-remix-icon/src/icons/Share2Line";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BackButton } from "../../../components/layout/TitleBar.tsx";
import { AppText } from "../../../components/ui/AppText.tsx";
import { type IconComponent, ThemedIcon } from "../../../components/ui/ThemedIcon.tsx";
import { type ControlProps, TouchTarget } from "../../../components/ui/TouchTarget.tsx";
import { exportRemoteFile } from "../../transfers/index.ts";
import { formatDay } from "../photoFormat.ts";
import type { PhotoOrigin } from "../photoSource.ts";
import { PhotoInfoSheet } from "./PhotoInfoSheet.tsx";

const FADE_DURATION_MS = 150;
const BAR_ANIMATIONS = {
  entering: FadeIn.duration(FADE_DURATION_MS),
  exiting: FadeOut.duration(FADE_DURATION_MS),
};
const PAGING_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

const styles = StyleSheet.create({
  topBar: { position: "absolute", top: 0, left: 0, right: 0 },
  bottomBar: { position: "absolute", bottom: 0, left: 0, right: 0 },
});

interface BarActionProps extends ControlProps {
  icon: IconComponent;
  label: string;
}

function BarAction({ icon, label, ...controlProps }: BarActionProps): ReactNode {
  return (
    <TouchTarget className="min-h-15 flex-1 items-center justify-center gap-1" {...controlProps}>
      <ThemedIcon icon={icon} color="content" />
      <AppText variant="caption" className="text-center">
        {label}
      </AppText>
    </TouchTarget>
  );
}

interface ViewerBarsProps extends PropsWithChildren {
  photo: Photo;
  origin: PhotoOrigin;
  /** Counts from 1. */
  position: number;
  total: string;
  onTurnPage: (step: number) => void;
}

export function ViewerBars({
  photo,
  origin,
  position,
  total,
  onTurnPage,
  children,
}: ViewerBarsProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const [isInfoOpen, setIsInfoOpen] = useState(false);
  const { name, sizeBytes, targets } = photo;
  const originalFile = { name, sizeBytes, target: targets.original, openRoute: origin.openRoute };

  function handlePagingAction({ nativeEvent }: AccessibilityActionEvent): void {
    onTurnPage(nativeEvent.actionName === "increment" ? 1 : -1);
  }

  return (
    <>
      <Animated.View {...BAR_ANIMATIONS} style={styles.topBar}>
        <View
          className="flex-row items-center bg-black/70"
          style={{ ...sideInsets, paddingTop: insets.top }}
        >
          <View className="pl-1">
            <BackButton />
          </View>
          <View className="flex-1 py-2 pl-1">
            <AppText role="heading" variant="heading" numberOfLines={1}>
              {formatDay(photo.day)} {photo.time}
            </AppText>
            <AppText
              variant="caption"
              tone="content-secondary"
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {name}
            </AppText>
          </View>
          <View
            accessible
            accessibilityRole="adjustable"
            aria-label={t("photos.viewer.position", { position, total })}
            accessibilityActions={PAGING_ACTIONS}
            onAccessibilityAction={handlePagingAction}
            className="min-h-11 justify-center pr-4 pl-2"
          >
            <AppText variant="data">{`${position} / ${total}`}</AppText>
          </View>
        </View>
      </Animated.View>
      <Animated.View {...BAR_ANIMATIONS} style={styles.bottomBar}>
        {children}
        <View
          className="flex-row bg-black/70"
          style={{ ...sideInsets, paddingBottom: insets.bottom }}
        >
          <BarAction
            icon={Share2Line}
            label={t("photos.viewer.share")}
            requiresConnection
            onPress={() => exportRemoteFile(originalFile, "share")}
          />
          <BarAction
            icon={Download2Line}
            label={t("photos.viewer.save")}
            requiresConnection
            onPress={() => exportRemoteFile(originalFile, "gallery")}
          />
          <BarAction
            icon={InformationLine}
            label={t("photos.viewer.info")}
            onPress={() => setIsInfoOpen(true)}
          />
        </View>
      </Animated.View>
      {isInfoOpen && <PhotoInfoSheet photo={photo} onClose={() => setIsInfoOpen(false)} />}
    </>
  );
}
