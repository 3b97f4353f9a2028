import type { Photo } from "@homebay/dsm/photos";
import { range } from "es-toolkit";
import { Image } from "expo-image";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import FilmLine from "react-native-remix-icon/src/icons/FilmLine";
import ImageLine from "react-native-remix-icon/src/icons/ImageLine";
import PlayFill from "react-native-remix-icon/src/icons/PlayFill";
import type { RouteHandle } from "../../api/proxyRoutes.ts";
import { AppText } from "../../components/ui/AppText.tsx";
import { ThemedIcon } from "../../components/ui/ThemedIcon.tsx";
import { TouchTarget } from "../../components/ui/TouchTarget.tsx";
import { useRemoteImage } from "../../hooks/useRemoteImage.ts";
import { formatPlaybackTime } from "../../lib/formatPlaybackTime.ts";
import { getPhotoLabel } from "./photoFormat.ts";
import { COLUMN_COUNT } from "./timeline/timelineModel.ts";

const FADE_DURATION_MS = 100;

interface PhotoTileProps {
  photo: Photo;
  route: RouteHandle;
  onOpen: (photo: Photo) => void;
}

function VideoBadge({ durationSec }: Pick<Photo, "durationSec">): ReactNode {
  return (
    <View className="absolute right-1 bottom-1 min-h-5 flex-row items-center gap-0.5 rounded-tag bg-black/60 px-1">
      <PlayFill width={14} height={14} fill="white" />
      {durationSec !== null && (
        <AppText variant="data" className="text-white" maxFontSizeMultiplier={1.3}>
          {formatPlaybackTime(durationSec)}
        </AppText>
      )}
    </View>
  );
}

const PhotoTile = memo(function PhotoTile({ photo, route, onOpen }: PhotoTileProps): ReactNode {
  const thumbnail = useRemoteImage(route, photo.targets.thumbnail, photo.revision);

  return (
    <TouchTarget
      aria-label={getPhotoLabel(photo)}
      className="aspect-square flex-1 items-center justify-center gap-1 overflow-hidden bg-inset"
      onPress={() => onOpen(photo)}
    >
      {thumbnail.imageProps ? (
        <Image
          key={thumbnail.attemptIndex}
          {...thumbnail.imageProps}
          style={StyleSheet.absoluteFill}
          transition={FADE_DURATION_MS}
        />
      ) : (
        <>
          <ThemedIcon icon={photo.isVideo ? FilmLine : ImageLine} />
          <AppText variant="caption" tone="content-secondary" numberOfLines={1} className="px-2">
            {photo.name}
          </AppText>
        </>
      )}
      {photo.isVideo && <VideoBadge durationSec={photo.durationSec} />}
    </TouchTarget>
  );
});

interface PhotoRowProps extends Omit<PhotoTileProps, "photo"> {
  photos: Photo[];
}

/** Tiles are keyed by column, so that a recycled row keeps its image views. */
export function PhotoRow({ photos, ...tileProps }: PhotoRowProps): ReactNode {
  return (
    <View className="flex-row gap-0.5 pb-0.5">
      {range(COLUMN_COUNT).map((column) => {
        const photo = photos[column];
        return photo ? (
          <PhotoTile key={column} photo={photo} {...tileProps} />
        ) : (
          <View key={column} className="flex-1" />
        );
      })}
    </View>
  );
}
