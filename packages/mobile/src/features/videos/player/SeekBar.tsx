import Slider from "@react-native-community/slider";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import FullscreenExitLine from "react-native-remix-icon/src/icons/FullscreenExitLine";
import FullscreenLine from "react-native-remix-icon/src/icons/FullscreenLine";
import { AppText } from "../../../components/ui/AppText.tsx";
import { IconAction } from "../../../components/ui/IconAction.tsx";
import { useThemeColor } from "../../../theme/colors.ts";
import { formatPlaybackTime } from "../../../lib/formatPlaybackTime.ts";
import { setLandscape, useIsLandscape } from "../../../hooks/useFreeRotation.ts";
import type { Transport } from "./transport.ts";

const SLIDER_STYLE = { flex: 1, height: 44 };

interface SeekBarProps {
  transport: Transport;
  onDraggingChange?: (isDragging: boolean) => void;
}

/** Seeks on release, since each seek is a request to the NAS or the TV. */
export function SeekBar({ transport, onDraggingChange }: SeekBarProps): ReactNode {
  const { t } = useTranslation();
  const { positionSec, durationSec, seek } = transport;
  const [drag, setDrag] = useState<{ startSec: number; currentSec: number } | null>(null);
  // The first move can arrive before the render that follows the start of a drag.
  const isDragging = useRef(false);
  const isLandscape = useIsLandscape();
  const accentColor = useThemeColor("accent");
  const trackColor = useThemeColor("field-border");

  function startDrag(valueSec: number): void {
    isDragging.current = true;
    setDrag({ startSec: positionSec, currentSec: valueSec });
    onDraggingChange?.(true);
  }

  function changeValue(valueSec: number): void {
    // A screen reader changes the value without a drag.
    if (isDragging.current) setDrag((current) => current && { ...current, currentSec: valueSec });
    else if (Math.abs(valueSec - positionSec) > 1) seek(valueSec);
  }

  function endDrag(valueSec: number): void {
    isDragging.current = false;
    seek(valueSec);
    setDrag(null);
    onDraggingChange?.(false);
  }

  return (
    <View className="flex-row items-center gap-2 pr-1 pl-4">
      <AppText variant="data">{formatPlaybackTime(drag?.currentSec ?? positionSec)}</AppText>
      <Slider
        accessibilityLabel={t("videos.player.position")}
        style={SLIDER_STYLE}
        value={durationSec > 0 ? Math.floor(drag?.startSec ?? positionSec) : 0}
        maximumValue={Math.max(durationSec, 1)}
        disabled={durationSec === 0}
        tapToSeek
        minimumTrackTintColor={accentColor}
        maximumTrackTintColor={trackColor}
        thumbTintColor={accentColor}
        onSlidingStart={startDrag}
        onValueChange={changeValue}
        onSlidingComplete={endDrag}
      />
      <AppText variant="data" tone="content-secondary">
        {durationSec > 0 ? formatPlaybackTime(durationSec) : "--:--"}
      </AppText>
      <IconAction
        icon={isLandscape ? FullscreenExitLine : FullscreenLine}
        label={t(isLandscape ? "videos.player.portrait" : "videos.player.landscape")}
        onPress={() => setLandscape(!isLandscape)}
      />
    </View>
  );
}
