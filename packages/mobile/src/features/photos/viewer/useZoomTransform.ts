import type { ViewStyle } from "react-native";
import {
  type AnimatedStyle,
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { getMaxOffset, getZoomedOffset, type Size } from "./zoomGeometry.ts";

const MAX_SCALE = 5;
const MIN_DOUBLE_TAP_SCALE = 2.5;
/** The share of a drag or a pinch that takes effect past a limit. */
const OVERSHOOT_RESISTANCE = 0.4;
const SETTLE_TIMING = { duration: 220 };

interface Point {
  x: number;
  y: number;
}

/** The functions are worklets. Points are in the coordinates of the page. */
export interface ZoomTransform {
  scale: SharedValue<number>;
  offsetX: SharedValue<number>;
  offsetY: SharedValue<number>;
  zoomStyle: AnimatedStyle<ViewStyle>;
  applyPinch: (scaleChange: number, focalPoint: Point) => void;
  applyDrag: (change: Point) => void;
  applyFling: (velocity: Point) => void;
  toggleZoom: (focalPoint: Point) => void;
  /** Animates to the nearest scale and position within the limits. */
  clampTransform: () => void;
  /** How far the image was dragged past its left edge (positive) or its right edge. */
  getOvershootX: () => number;
}

export function useZoomTransform(
  { width, height }: Size,
  imageSize: Size,
  onZoomChange: (isZoomed: boolean) => void,
): ZoomTransform {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));
  const axes = [
    { name: "x", offset: offsetX, viewportLength: width, imageLength: imageSize.width },
    { name: "y", offset: offsetY, viewportLength: height, imageLength: imageSize.height },
  ] as const;
  // A panorama or a long screenshot needs more than the usual scales to fill the screen.
  const fillScale = Math.max(width / imageSize.width, height / imageSize.height);
  const maxScale = Math.max(MAX_SCALE, fillScale * 2);

  const animateToScale = (targetScale: number, focalPoint: Point): void => {
    "worklet";
    const scaleChange = targetScale / scale.get();
    for (const { name, offset, viewportLength, imageLength } of axes) {
      const maxOffset = getMaxOffset(imageLength * targetScale, viewportLength);
      const target = getZoomedOffset(
        offset.get(),
        focalPoint[name] - viewportLength / 2,
        scaleChange,
      );
      offset.set(withTiming(clamp(target, -maxOffset, maxOffset), SETTLE_TIMING));
    }
    scale.set(withTiming(targetScale, SETTLE_TIMING));
    scheduleOnRN(onZoomChange, targetScale > 1);
  };

  const applyPinch = (gestureChange: number, focalPoint: Point): void => {
    "worklet";
    const isPastLimit = scale.get() < 1 || scale.get() > maxScale;
    const scaleChange = isPastLimit ? gestureChange ** OVERSHOOT_RESISTANCE : gestureChange;
    for (const { name, offset, viewportLength } of axes) {
      offset.set(getZoomedOffset(offset.get(), focalPoint[name] - viewportLength / 2, scaleChange));
    }
    scale.set(scale.get() * scaleChange);
  };

  const applyDrag = (change: Point): void => {
    "worklet";
    for (const { name, offset, viewportLength, imageLength } of axes) {
      const maxOffset = getMaxOffset(imageLength * scale.get(), viewportLength);
      const resistance = Math.abs(offset.get()) >= maxOffset ? OVERSHOOT_RESISTANCE : 1;
      offset.set(offset.get() + change[name] * resistance);
    }
  };

  const applyFling = (velocity: Point): void => {
    "worklet";
    for (const { name, offset, viewportLength, imageLength } of axes) {
      const maxOffset = getMaxOffset(imageLength * scale.get(), viewportLength);
      offset.set(
        Math.abs(offset.get()) >= maxOffset
          ? withTiming(clamp(offset.get(), -maxOffset, maxOffset), SETTLE_TIMING)
          : withDecay({ velocity: velocity[name], clamp: [-maxOffset, maxOffset] }),
      );
    }
  };

  const toggleZoom = (focalPoint: Point): void => {
    "worklet";
    animateToScale(scale.get() > 1 ? 1 : Math.max(MIN_DOUBLE_TAP_SCALE, fillScale), focalPoint);
  };

  const clampTransform = (): void => {
    "worklet";
    animateToScale(clamp(scale.get(), 1, maxScale), { x: width / 2, y: height / 2 });
  };

  const getOvershootX = (): number => {
    "worklet";
    const maxOffset = getMaxOffset(imageSize.width * scale.get(), width);
    return offsetX.get() - clamp(offsetX.get(), -maxOffset, maxOffset);
  };

  return {
    scale,
    offsetX,
    offsetY,
    zoomStyle,
    applyPinch,
    applyDrag,
    applyFling,
    toggleZoom,
    clampTransform,
    getOvershootX,
  };
}
