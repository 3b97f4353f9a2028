import type { Photo } from "@homebay/dsm/photos";
import { Image } from "expo-image";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { type ImageStyle, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import ImageLine from "react-native-remix-icon/src/icons/ImageLine";
import PlayFill from "react-native-remix-icon/src/icons/PlayFill";
import type { RouteHandle } from "../../../api/proxyRoutes.ts";
import { EmptyPlaceholder } from "../../../components/ui/EmptyPlaceholder.tsx";
import { Spinner } from "../../../components/ui/Spinner.tsx";
import { ThemedIcon } from "../../../components/ui/ThemedIcon.tsx";
import { TouchTarget } from "../../../components/ui/TouchTarget.tsx";
import { useIsOffline } from "../../../hooks/useIsOffline.ts";
import { getPhotoLabel } from "../photoFormat.ts";
import { usePhotoLayers } from "./usePhotoLayers.ts";
import { useZoomGestures, type ZoomOptions } from "./useZoomGestures.ts";

/**
 * expo-image decodes at the size of its view. This view is twice the page and scaled back, so the
 * original stays sharp when zoomed while its bitmap stays bounded.
 */
const DETAIL_STYLE: ImageStyle = {
  position: "absolute",
  left: "-50%",
  top: "-50%",
  width: "200%",
  height: "200%",
  transform: [{ scale: 0.5 }],
};

interface PhotoPageProps extends Omit<ZoomOptions, "aspectRatio" | "isZoomable"> {
  photo: Photo;
  route: RouteHandle;
  onPlay: () => void;
  onShowBars: () => void;
}

export function PhotoPage({
  photo,
  route,
  onPlay,
  onShowBars,
  ...zoomOptions
}: PhotoPageProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { viewport, isCurrent, isZoomed } = zoomOptions;
  const { layers, aspectRatio, retryLoad } = usePhotoLayers(photo, route, isZoomed);
  const hasFailed = !photo.isVideo && layers.length === 0;
  const isZoomable = !photo.isVideo && !hasFailed;
  const { gesture, zoomStyle } = useZoomGestures({ ...zoomOptions, aspectRatio, isZoomable });

  // A page with a button has no tap gesture that could bring hidden bars back.
  useEffect(() => {
    if (isCurrent && !isZoomable) onShowBars();
  }, [isCurrent, isZoomable, onShowBars]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        className="items-center justify-center overflow-hidden"
        style={viewport}
      >
        <Animated.View
          accessible
          role="img"
          aria-label={getPhotoLabel(photo)}
          style={[StyleSheet.absoluteFill, zoomStyle]}
        >
          {layers.map(({ key, isOriginal, imageProps }) => (
            <Image
              key={key}
              {...imageProps}
              contentFit="contain"
              priority={isCurrent ? "high" : "low"}
              style={isOriginal ? DETAIL_STYLE : StyleSheet.absoluteFill}
            />
          ))}
        </Animated.View>
        {isZoomable && aspectRatio === null && <Spinner size="large" color="content" />}
        {photo.isVideo && (
          <TouchTarget
            aria-label={t("photos.viewer.play")}
            className="size-18 items-center justify-center rounded-full bg-black/60"
            requiresConnection
            onPress={onPlay}
          >
            <ThemedIcon icon={PlayFill} color="content" size={40} />
          </TouchTarget>
        )}
        {hasFailed && (
          <EmptyPlaceholder
            icon={ImageLine}
            title={t("photos.viewer.imageFailed")}
            description={t(
              isOffline
                ? "common.connection.loadsWhenOnline"
                : "photos.viewer.imageFailedDescription",
            )}
            action={{ label: t("common.retry"), onPress: retryLoad }}
          />
        )}
      </View>
    </GestureDetector>
  );
}
