import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { tv } from "tailwind-variants";
import { SegmentedControl } from "../../components/ui/SegmentedControl.tsx";
import { setMediaSection, useMediaSection } from "../../stores/mediaSection.ts";
import { PhotosSection } from "../photos/index.ts";
import { VideosSection } from "../videos/index.ts";

const SECTIONS = ["videos", "photos"] as const;

const getPhotosClasses = tv({
  base: "absolute inset-0",
  variants: { isHidden: { true: "pointer-events-none opacity-0" } },
});

export function MediaScreen(): ReactNode {
  const { t } = useTranslation();
  const section = useMediaSection();
  const isPhotos = section === "photos";
  // Once shown, the timeline stays mounted, so that it keeps its scroll position.
  const [hasShownPhotos, setHasShownPhotos] = useState(isPhotos);
  if (isPhotos && !hasShownPhotos) setHasShownPhotos(true);

  return (
    <View className="flex-1 bg-canvas">
      <View className="px-4 pt-3">
        <SegmentedControl
          options={SECTIONS.map((value) => ({ value, label: t(`photos.sections.${value}`) }))}
          value={section}
          onChange={setMediaSection}
        />
      </View>
      <View className="flex-1">
        {hasShownPhotos && (
          <View
            aria-hidden={!isPhotos}
            collapsable={false}
            className={getPhotosClasses({ isHidden: !isPhotos })}
          >
            <PhotosSection />
          </View>
        )}
        {!isPhotos && <VideosSection />}
      </View>
    </View>
  );
}
