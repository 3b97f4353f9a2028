import { getThumbnailTarget } from "@homebay/dsm/file-station";
import { getPosterTarget, type Poster } from "@homebay/dsm/video-station";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import FilmLine from "react-native-remix-icon/src/icons/FilmLine";
import { ThemedIcon } from "../../../components/ui/ThemedIcon.tsx";
import { useNasSession, useSignedInServer } from "../../../hooks/useNasSession.ts";
import { useRemoteImage } from "../../../hooks/useRemoteImage.ts";

/** File Station makes thumbnails of videos only in these shares. */
const THUMBNAIL_SHARE_PATTERN = /^\/(?:photo|homes?)\//;
const FADE_DURATION_MS = 150;

export interface Artwork {
  poster?: Poster | null;
  path?: string;
  /** Changes with the content of the file at `path`. */
  revision?: string;
}

/** An icon stays visible wherever the NAS has no picture. `className` sets the size. */
export function VideoArtwork({
  poster,
  path = "",
  revision,
  className,
}: Artwork & { className: string }): ReactNode {
  const { client, route } = useNasSession();
  const { packages } = useSignedInServer();

  function getTarget(): string | null {
    // A stored poster can outlive the package.
    if (poster && packages.video) return getPosterTarget(client, poster);
    return THUMBNAIL_SHARE_PATTERN.test(path) ? getThumbnailTarget(client, path, "small") : null;
  }

  const { imageProps, attemptIndex } = useRemoteImage(route, getTarget(), revision);
  return (
    <View
      className={`items-center justify-center overflow-hidden rounded-control bg-inset ${className}`}
    >
      <ThemedIcon icon={FilmLine} color="field-border" size={24} />
      {imageProps && (
        <Image
          key={attemptIndex}
          {...imageProps}
          contentFit="cover"
          transition={FADE_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
