import type { Photo } from "@homebay/dsm/photos";
import { StatusBar } from "expo-status-bar";
import { type PropsWithChildren, type ReactNode, useRef, useState } from "react";
import { View } from "react-native";
import { Easing } from "react-native-reanimated";
import {
  Carousel,
  type CarouselAnimation,
  type CarouselRef,
} from "react-native-reanimated-carousel";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import type { PhotoOrigin } from "../photoSource.ts";
import { PhotoPage } from "./PhotoPage.tsx";
import { useSwipeProps } from "./useSwipeProps.ts";
import { VideoOverlay } from "./VideoOverlay.tsx";
import { ViewerBars } from "./ViewerBars.tsx";

const PAGE_GAP = 16;
/** The carousel mounts one page fewer than this on each side, which preloads their images. */
const RENDER_WINDOW_SIZE = 3;
const PAGE_ANIMATION: CarouselAnimation = {
  type: "timing",
  duration: 280,
  easing: Easing.out(Easing.cubic),
};

interface PhotoPagerProps<Item> extends PropsWithChildren {
  items: readonly Item[];
  /** Called for the mounted pages only. */
  getPhoto: (item: Item) => Photo;
  origin: PhotoOrigin;
  index: number;
  onIndexChange: (index: number) => void;
  /** Shown as `3 / 128`. Both also count the photos that are not loaded. */
  position: number;
  total: string;
}

/** The children appear above the bottom bar. */
export function PhotoPager<Item>({
  items,
  getPhoto,
  origin,
  index,
  onIndexChange,
  position,
  total,
  children,
}: PhotoPagerProps<Item>): ReactNode {
  const [{ width, height }, setViewport] = useState(useSafeAreaFrame());
  const carouselRef = useRef<CarouselRef>(null);
  const [areBarsVisible, setAreBarsVisible] = useState(true);
  const [isZoomed, setIsZoomed] = useState(false);
  const [playingVideo, setPlayingVideo] = useState<Photo | null>(null);
  const currentItem = items[index];

  // A resized carousel briefly reports a wrong page, so a rotation mounts a new, unzoomed one.
  const [carouselWidth, setCarouselWidth] = useState(width);
  if (carouselWidth !== width) {
    setCarouselWidth(width);
    setIsZoomed(false);
  }

  const swipeProps = useSwipeProps(items, index, (nextIndex) => {
    setIsZoomed(false);
    onIndexChange(nextIndex);
  });

  function handleZoomChange(isNowZoomed: boolean): void {
    if (isNowZoomed !== isZoomed) setAreBarsVisible(!isNowZoomed);
    setIsZoomed(isNowZoomed);
  }

  function turnPage(step: number): void {
    if (step > 0) carouselRef.current?.next();
    else carouselRef.current?.prev();
  }

  return (
    <>
      <StatusBar style="light" hidden={!areBarsVisible} animated />
      <View
        aria-hidden={playingVideo !== null}
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
      >
        <Carousel
          key={width}
          ref={carouselRef}
          {...swipeProps}
          defaultIndex={index}
          style={{ width: Math.ceil(width) + PAGE_GAP, height }}
          animation={PAGE_ANIMATION}
          renderWindowSize={RENDER_WINDOW_SIZE}
          scrollEnabled={!isZoomed}
          renderItem={({ item, index: pageIndex }) => {
            const photo = getPhoto(item);
            return (
              <PhotoPage
                key={photo.id}
                photo={photo}
                route={origin.route}
                viewport={{ width, height }}
                isCurrent={pageIndex === index}
                isZoomed={pageIndex === index && isZoomed}
                onZoomChange={handleZoomChange}
                onTap={() => setAreBarsVisible((isVisible) => !isVisible)}
                onShowBars={() => setAreBarsVisible(true)}
                onTurnPage={turnPage}
                onPlay={() => setPlayingVideo(photo)}
              />
            );
          }}
        />
        {areBarsVisible && currentItem !== undefined && (
          <ViewerBars
            photo={getPhoto(currentItem)}
            origin={origin}
            position={position}
            total={total}
            onTurnPage={turnPage}
          >
            {children}
          </ViewerBars>
        )}
      </View>
      {playingVideo && (
        <VideoOverlay video={playingVideo} origin={origin} onClose={() => setPlayingVideo(null)} />
      )}
    </>
  );
}
