import { clamp } from "es-toolkit";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { AppText } from "../../../components/ui/AppText.tsx";
import { playHaptic } from "../../../lib/haptics.ts";
import { formatPlaybackTime } from "../../../lib/formatPlaybackTime.ts";
import { seekBy, type Transport } from "./transport.ts";

const DOUBLE_TAP_INTERVAL_MS = 300;
const SWIPE_ACTIVATION_DISTANCE = 16;
/** Leaves the screen's edges to the system's own gestures. */
const SWIPE_EDGE_INSET = 32;
const SECONDS_PER_SCREEN_WIDTH = 120;
const HELD_RATE = 2;

interface GestureSurfaceProps {
  transport: Transport;
  rate: number;
  areControlsVisible: boolean;
  onRateChange: (rate: number) => void;
  onTap: () => void;
}

/** Tap for the controls, double-tap to pause, swipe to seek and hold to play faster. */
export function GestureSurface({
  transport,
  rate,
  areControlsVisible,
  onRateChange,
  onTap,
}: GestureSurfaceProps): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { positionSec, durationSec } = transport;
  const [swipeOffsetSec, setSwipeOffsetSec] = useState<number | null>(null);
  const [rateBeforeHold, setRateBeforeHold] = useState<number | null>(null);
  const lastTapTimeMs = useRef(0);
  const secondsPerPoint = Math.min(durationSec, SECONDS_PER_SCREEN_WIDTH) / width;

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .enabled(durationSec > 0 && rateBeforeHold === null)
    .hitSlop(-SWIPE_EDGE_INSET)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => setSwipeOffsetSec(translationX * secondsPerPoint))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted) seekBy(transport, translationX * secondsPerPoint);
    })
    .onFinalize(() => setSwipeOffsetSec(null));

  function handleTap(): void {
    const isDoubleTap = Date.now() - lastTapTimeMs.current < DOUBLE_TAP_INTERVAL_MS;
    lastTapTimeMs.current = isDoubleTap ? 0 : Date.now();
    if (isDoubleTap) transport.setPlaying(!transport.shouldPlay);
    else onTap();
  }

  function startHold(): void {
    if (!transport.shouldPlay) return;
    playHaptic("medium");
    setRateBeforeHold(rate);
    onRateChange(HELD_RATE);
  }

  function endHold(): void {
    if (rateBeforeHold !== null) onRateChange(rateBeforeHold);
    setRateBeforeHold(null);
  }

  return (
    <GestureDetector gesture={swipe}>
      <Pressable
        role="button"
        aria-label={t(
          areControlsVisible ? "videos.player.hideControls" : "videos.player.showControls",
        )}
        className="absolute inset-0 items-center"
        onPress={handleTap}
        onLongPress={startHold}
        onPressOut={endHold}
      >
        {(swipeOffsetSec !== null || rateBeforeHold !== null) && (
          <View className="absolute top-1/5 rounded-control bg-canvas/80 px-4 py-2">
            {swipeOffsetSec === null ? (
              <AppText variant="label">
                {t("videos.player.fastForwarding", { rate: HELD_RATE })}
              </AppText>
            ) : (
              <AppText variant="reading">
                {formatPlaybackTime(clamp(positionSec + swipeOffsetSec, 0, durationSec))} /{" "}
                {formatPlaybackTime(durationSec)}
              </AppText>
            )}
          </View>
        )}
      </Pressable>
    </GestureDetector>
  );
}
