import { useState } from "react";
import type { CarouselPanGesture, CarouselProps } from "react-native-reanimated-carousel";
import { scheduleOnRN } from "react-native-worklets";
import { SWIPE_SLOP } from "./useZoomGestures.ts";

type SwipePhase = "idle" | "dragging" | "pastMidpoint" | "settling";

type SwipeProps<Item> = Pick<
  CarouselProps<Item>,
  | "data"
  | "snapMode"
  | "snapMomentum"
  | "onConfigurePanGesture"
  | "onScrollStart"
  | "onProgressChange"
  | "onSnapToItem"
>;

/** The carousel props that make it swipe like a system pager. */
export function useSwipeProps<Item>(
  items: readonly Item[],
  index: number,
  onIndexChange: (index: number) => void,
): SwipeProps<Item> {
  const [phase, setPhase] = useState<SwipePhase>("idle");
  // When its data grows during a movement, the carousel later wraps its index at the old length.
  const [pageCount, setPageCount] = useState(items.length);
  if (phase === "idle" && pageCount !== items.length) setPageCount(items.length);

  function handleRelease(): void {
    setPhase((current) => (current === "idle" ? current : "settling"));
  }

  /** Leaves a second finger to the pinch, and a vertical drag to the page. */
  function configureSwipe(gesture: CarouselPanGesture): void {
    gesture
      .maxPointers(1)
      .activeOffsetX(SWIPE_SLOP)
      .onFinalize(() => {
        "worklet";
        scheduleOnRN(handleRelease);
      });
  }

  function handleProgress(progress: number): void {
    if (Math.round(progress) === index) return;
    setPhase((current) => (current === "dragging" ? "pastMidpoint" : current));
    onIndexChange(Math.round(progress));
  }

  return {
    data: items.slice(0, pageCount),
    // `page` turns only on a flick, so it would undo a long drag that ends at rest.
    snapMode: phase === "pastMidpoint" ? "nearest" : "page",
    snapMomentum: 0,
    onConfigurePanGesture: configureSwipe,
    onScrollStart: () => setPhase("dragging"),
    onProgressChange: handleProgress,
    onSnapToItem: () => setPhase("idle"),
  };
}
