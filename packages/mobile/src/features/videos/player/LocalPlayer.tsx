import { useKeepAwake } from "expo-keep-awake";
import { type VideoPlayer, VideoView } from "expo-video";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AirplayLine from "react-native-remix-icon/src/icons/AirplayLine";
import { useStore } from "zustand";
import { AppText } from "../../../components/ui/AppText.tsx";
import { Spinner } from "../../../components/ui/Spinner.tsx";
import { ThemedIcon } from "../../../components/ui/ThemedIcon.tsx";
import type { PlayerVideo } from "../playerVideo.ts";
import { getCueText } from "../subtitles/cues.ts";
import { useSubtitles } from "../subtitles/useSubtitles.ts";
import { FailurePanel } from "./FailurePanel.tsx";
import { GestureSurface } from "./GestureSurface.tsx";
import { LocalOptionBar, LocalOptionSheet, type SheetName } from "./LocalOptions.tsx";
import { PlayerLayout } from "./PlayerLayout.tsx";
import { SeekBar } from "./SeekBar.tsx";
import { SubtitleOverlay } from "./SubtitleOverlay.tsx";
import type { Transport } from "./transport.ts";
import { TransportButtons } from "./TransportButtons.tsx";
import { useControlsVisibility } from "./useControlsVisibility.ts";
import { useLocalPlayback } from "./useLocalPlayback.ts";
import { useQualityLookup } from "./useQualityLookup.ts";

const VIDEO_STYLE = { width: "100%", height: "100%" } as const;

function VideoSurface({ player }: { player: VideoPlayer }): ReactNode {
  return (
    <VideoView
      player={player}
      style={VIDEO_STYLE}
      contentFit="contain"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
    />
  );
}

/** AVPlayer lets the screen sleep during AirPlay, which would suspend the relay. */
function AirPlayNotice(): ReactNode {
  const { t } = useTranslation();
  useKeepAwake();
  return (
    <View className="pointer-events-none absolute inset-x-4 top-1/5 items-center gap-2">
      <ThemedIcon icon={AirplayLine} color="accent-graphic" size={32} />
      <AppText variant="label" className="text-center">
        {t("videos.player.airPlaying")}
      </AppText>
    </View>
  );
}

export function LocalPlayer({ video }: { video: PlayerVideo }): ReactNode {
  const { path } = video;
  const playback = useLocalPlayback(video);
  const state = useStore(playback.store);
  const lookup = useQualityLookup(path);
  const subtitles = useSubtitles(path);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const [isDragging, setIsDragging] = useState(false);
  const controls = useControlsVisibility(
    !state.shouldPlay || state.isBuffering || isDragging || sheetName !== null,
  );
  const areControlsVisible = controls.isVisible || state.hasEnded || state.failure !== null;
  const transport: Transport = {
    ...state,
    setPlaying: (shouldPlay) => playback.setPlaying(shouldPlay),
    seek: (positionSec) => playback.seek(positionSec),
  };

  const bottomBar = (
    <>
      <SeekBar transport={transport} onDraggingChange={setIsDragging} />
      <LocalOptionBar
        quality={state.quality}
        rate={state.rate}
        hasSubtitles={subtitles.cues !== undefined}
        onOpenSheet={setSheetName}
      />
    </>
  );
  return (
    <>
      <VideoSurface player={playback.player} />
      {state.scope === "lan" && <AirPlayNotice />}
      <SubtitleOverlay
        text={getCueText(subtitles.cues ?? [], state.positionSec)}
        isAboveControls={areControlsVisible}
      />
      <GestureSurface
        transport={transport}
        rate={state.rate}
        areControlsVisible={areControlsVisible}
        onRateChange={(rate) => playback.setRate(rate)}
        onTap={controls.isVisible ? controls.hideControls : controls.showControls}
      />
      {!areControlsVisible && state.isBuffering && state.shouldPlay && (
        <View className="pointer-events-none absolute inset-0 justify-center">
          <Spinner size="large" />
        </View>
      )}
      {areControlsVisible && (
        <PlayerLayout
          path={path}
          bottomBar={bottomBar}
          onOpenCastSheet={() => setSheetName("cast")}
          onTouch={controls.showControls}
        >
          {state.failure ? (
            <FailurePanel playback={playback} path={path} failure={state.failure} lookup={lookup} />
          ) : (
            <TransportButtons transport={transport} />
          )}
        </PlayerLayout>
      )}
      {sheetName && (
        <LocalOptionSheet
          name={sheetName}
          playback={playback}
          lookup={lookup}
          subtitles={subtitles}
          onClose={() => setSheetName(null)}
        />
      )}
    </>
  );
}
