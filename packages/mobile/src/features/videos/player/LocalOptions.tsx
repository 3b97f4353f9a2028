import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import ClosedCaptioningLine from "react-native-remix-icon/src/icons/ClosedCaptioningLine";
import HdLine from "react-native-remix-icon/src/icons/HdLine";
import SpeedUpLine from "react-native-remix-icon/src/icons/SpeedUpLine";
import VolumeUpLine from "react-native-remix-icon/src/icons/VolumeUpLine";
import { useStore } from "zustand";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { CastSheet } from "../../casting/index.ts";
import { castVideo } from "../castVideo.ts";
import type { LocalPlayback, Quality } from "../playback/localPlayback.ts";
import type { Subtitles } from "../subtitles/useSubtitles.ts";
import { OptionBar, OptionButton } from "./OptionBar.tsx";
import { AudioSheet } from "./sheets/AudioSheet.tsx";
import { PlaylistSheet } from "./sheets/PlaylistSheet.tsx";
import { QualitySheet } from "./sheets/QualitySheet.tsx";
import { SpeedSheet } from "./sheets/SpeedSheet.tsx";
import { SubtitleSheet } from "./sheets/SubtitleSheet.tsx";
import type { QualityLookup } from "./useQualityLookup.ts";

export type SheetName = "quality" | "speed" | "subtitles" | "audio" | "playlist" | "cast";

interface LocalOptionBarProps {
  quality: Quality;
  rate: number;
  hasSubtitles: boolean;
  onOpenSheet: (name: SheetName) => void;
}

export function LocalOptionBar({
  quality,
  rate,
  hasSubtitles,
  onOpenSheet,
}: LocalOptionBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <OptionBar onOpenPlaylist={() => onOpenSheet("playlist")}>
      <OptionButton
        icon={HdLine}
        aria-label={t("videos.quality.title")}
        label={quality === "original" ? t("videos.quality.title") : quality}
        isActive={quality !== "original"}
        onPress={() => onOpenSheet("quality")}
      />
      <OptionButton
        icon={SpeedUpLine}
        aria-label={t("videos.player.speed")}
        label={rate === 1 ? t("videos.player.speed") : t("videos.player.rate", { rate })}
        isActive={rate !== 1}
        onPress={() => onOpenSheet("speed")}
      />
      <OptionButton
        icon={ClosedCaptioningLine}
        label={t("videos.subtitles.title")}
        isActive={hasSubtitles}
        onPress={() => onOpenSheet("subtitles")}
      />
      <OptionButton
        icon={VolumeUpLine}
        label={t("videos.audio.title")}
        onPress={() => onOpenSheet("audio")}
      />
    </OptionBar>
  );
}

interface LocalOptionSheetProps {
  name: SheetName;
  playback: LocalPlayback;
  lookup: QualityLookup;
  subtitles: Subtitles;
  onClose: () => void;
}

export function LocalOptionSheet({
  name,
  playback,
  lookup,
  subtitles,
  onClose,
}: LocalOptionSheetProps): ReactNode {
  const session = useNasSession();
  const path = useStore(playback.store, (state) => state.path);

  function getPositionSec(): number {
    const { positionSec, hasEnded } = playback.store.getState();
    return hasEnded ? 0 : positionSec;
  }

  switch (name) {
    case "quality":
      return <QualitySheet playback={playback} lookup={lookup} onClose={onClose} />;
    case "speed":
      return <SpeedSheet playback={playback} onClose={onClose} />;
    case "subtitles":
      return <SubtitleSheet playback={playback} subtitles={subtitles} onClose={onClose} />;
    case "audio":
      return <AudioSheet playback={playback} onClose={onClose} />;
    case "playlist":
      return <PlaylistSheet path={path} onClose={onClose} />;
    case "cast":
      return (
        <CastSheet
          onSelect={(receiver) => castVideo(session, { receiver, path, getPositionSec })}
          onClose={onClose}
        />
      );
  }
}
