import { useEffect } from "react";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { navigateBack } from "../../../lib/navigation.ts";
import { useZoomTransform, type ZoomTransform } from "./useZoomTransform.ts";
import { getFittedSize, type Size } from "./zoomGeometry.ts";

/** A drag belongs to the axis on which it first leaves this range. */
export const SWIPE_SLOP: [number, number] = [-16, 16];
const TAP_SLOP = 12;
const DOUBLE_TAP_DELAY_MS = 250;
const PAGE_TURN_OVERSHOOT = 56;
const DISMISS_DISTANCE = 140;
/** A release counts as having moved on at its velocity for this long. */
const PROJECTION_SEC = 0.15;

export interface ZoomOptions {
  viewport: Size;
  aspectRatio: number | null;
  /** False for a page that has a button in place of an image to zoom. */
  isZoomable: boolean;
  isCurrent: boolean;
  /** While true, the pager's own swipe must be disabled. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onTap: () => void;
  /** A zoomed image was dragged past its edge: 1 asks for the next page, -1 for the previous. */
  onTurnPage: (step: number) => void;
}

/**
 * The gestures of one page. None shares a touch with the pager's swipe: that takes one finger
 * moving sideways on an unzoomed image, and these take everything else.
 */
export function useZoomGestures({
  viewport,
  aspectRatio,
  isZoomable,
  isCurrent,
  isZoomed,
  onZoomChange,
  onTap,
  onTurnPage,
}: ZoomOptions): { gesture: ComposedGesture } & Pick<ZoomTransform, "zoomStyle"> {
  const { scale, offsetX, offsetY, zoomStyle, ...transform } = useZoomTransform(
    viewport,
    getFittedSize(viewport, aspectRatio),
    onZoomChange,
  );
  const hasPinched = useSharedValue(false);

  useEffect(() => {
    if (isCurrent) return;
    scale.set(1);
    offsetX.set(0);
    offsetY.set(0);
  }, [isCurrent, offsetX, offsetY, scale]);

  const pinch = Gesture.Pinch()
    .enabled(isZoomable && isCurrent)
    .onChange(({ scaleChange, focalX, focalY }) => {
      "worklet";
      hasPinched.set(true);
      transform.applyPinch(scaleChange, { x: focalX, y: focalY });
    })
    .onEnd(() => {
      "worklet";
      transform.clampTransform();
    });

  // Also moves the image during a pinch, whose own focal point jumps when a finger lifts.
  const drag = Gesture.Pan()
    .enabled(isZoomable && isCurrent)
    .minPointers(isZoomed ? 1 : 2)
    .averageTouches(true)
    .onBegin(() => {
      "worklet";
      hasPinched.set(false);
    })
    .onChange(({ changeX, changeY }) => {
      "worklet";
      transform.applyDrag({ x: changeX, y: changeY });
    })
    .onEnd(({ velocityX, velocityY }) => {
      "worklet";
      if (hasPinched.get()) {
        transform.clampTransform();
        return;
      }
      const overshoot = transform.getOvershootX();
      if (Math.abs(overshoot) > PAGE_TURN_OVERSHOOT)
        scheduleOnRN(onTurnPage, -Math.sign(overshoot));
      transform.applyFling({ x: velocityX, y: velocityY });
    });

  const dismiss = Gesture.Pan()
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetY(SWIPE_SLOP[1])
    .failOffsetX(SWIPE_SLOP)
    .onUpdate(({ translationX, translationY }) => {
      "worklet";
      offsetX.set(translationX);
      offsetY.set(translationY);
      scale.set(1 - Math.max(0, translationY) / viewport.height / 2);
    })
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      "worklet";
      const isDismissed =
        isCompleted && translationY + velocityY * PROJECTION_SEC > DISMISS_DISTANCE;
      if (isDismissed) scheduleOnRN(navigateBack);
      else transform.clampTransform();
    });

  const doubleTap = Gesture.Tap()
    .enabled(isZoomable && isCurrent)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .onStart(({ x, y }) => {
      "worklet";
      transform.toggleZoom({ x, y });
    });

  const singleTap = Gesture.Tap()
    .enabled(isZoomable)
    .maxDistance(TAP_SLOP)
    .onStart(() => {
      "worklet";
      scheduleOnRN(onTap);
    });

  const gesture = Gesture.Race(
    Gesture.Simultaneous(pinch, drag),
    dismiss,
    Gesture.Exclusive(doubleTap, singleTap),
  );
  return { gesture, zoomStyle };
}
