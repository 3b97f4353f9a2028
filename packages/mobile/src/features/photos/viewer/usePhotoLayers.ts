import type { Photo } from "@homebay/dsm/photos";
import { getFileExtension } from "@homebay/shared";
import type { ImageLoadEventData, ImageProps } from "expo-image";
import { useState } from "react";
import type { RouteHandle } from "../../../api/proxyRoutes.ts";
import { useRemoteImage } from "../../../hooks/useRemoteImage.ts";

/** Some Android phones cannot decode HEIC; the preview then stays. */
const DISPLAYABLE_EXTENSIONS = ["jpg", "jpeg", "png", "gif", "webp", "bmp", "avif", "heic", "heif"];
const MAX_ORIGINAL_BYTES = 40 * 1024 * 1024;

type LayerName = "thumbnail" | "preview" | "original";

interface PhotoLayers {
  /** From bottom to top. Empty when no image of the photo can be loaded. */
  layers: { key: string; isOriginal: boolean; imageProps: ImageProps }[];
  /** Width divided by height, as decoded. Null until an image has loaded. */
  aspectRatio: number | null;
  retryLoad: () => void;
}

function canDisplayOriginal({ name, isVideo, sizeBytes }: Photo): boolean {
  const isDisplayable = !isVideo && DISPLAYABLE_EXTENSIONS.includes(getFileExtension(name));
  return isDisplayable && (sizeBytes ?? 0) <= MAX_ORIGINAL_BYTES;
}

/**
 * Stacks the grid's thumbnail, the large preview and the original, each shown until the next has
 * loaded. The original loads only for zooming, for an animation, or for lack of a preview.
 */
export function usePhotoLayers(photo: Photo, route: RouteHandle, isZoomed: boolean): PhotoLayers {
  const { targets, revision } = photo;
  const [aspectRatios, setAspectRatios] = useState<Partial<Record<LayerName, number>>>({});
  const preview = useRemoteImage(route, targets.preview, revision);
  // The thumbnail would show through a preview that has transparent areas.
  const hasPreview = preview.imageProps !== null && aspectRatios.preview !== undefined;
  const thumbnail = useRemoteImage(route, hasPreview ? null : targets.thumbnail, revision);
  const needsOriginal = isZoomed || !preview.imageProps || getFileExtension(photo.name) === "gif";
  const originalTarget = needsOriginal && canDisplayOriginal(photo) ? targets.original : null;
  const original = useRemoteImage(route, originalTarget, revision);
  const images = Object.entries({ thumbnail, preview, original });

  return {
    layers: images.flatMap(([name, { imageProps, attemptIndex }]) => {
      if (!imageProps) return [];
      const onLoad = ({ source: { width, height } }: ImageLoadEventData): void =>
        setAspectRatios((ratios) => ({ ...ratios, [name]: width / height }));
      const key = `${name}/${attemptIndex}`;
      return { key, isOriginal: name === "original", imageProps: { ...imageProps, onLoad } };
    }),
    aspectRatio: aspectRatios.preview ?? aspectRatios.original ?? aspectRatios.thumbnail ?? null,
    retryLoad: () => images.forEach(([, image]) => image.retryLoad()),
  };
}
