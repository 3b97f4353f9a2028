import { isEqual } from "es-toolkit";
import { useEvent } from "expo";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { ChoiceSheet, type PlaybackSheetProps } from "./ChoiceSheet.tsx";
import { getTrackName } from "./trackName.ts";

export function AudioSheet({ playback, onClose }: PlaybackSheetProps): ReactNode {
  const { t } = useTranslation();
  const { player } = playback;
  const isOriginal = useStore(playback.store, (state) => state.quality === "original");
  const { availableAudioTracks } = useEvent(player, "availableAudioTracksChange", {
    availableAudioTracks: player.availableAudioTracks,
  });
  const tracks = isOriginal ? availableAudioTracks : [];
  // Android reports no current track until one is chosen.
  const currentTrack = player.audioTrack ?? tracks.find((track) => track.isDefault) ?? tracks[0];

  const choices = tracks.map((track, index) => ({
    label: t("videos.audio.track", { number: index + 1 }),
    description: getTrackName(track),
    isSelected: isEqual(track, currentTrack),
    onSelect: () => playback.tracks.selectAudioTrack(track),
  }));
  const captionKey = tracks.length > 0 ? "hint" : "none";
  const caption = t(`videos.audio.${isOriginal ? captionKey : "originalOnly"}`);
  return (
    <ChoiceSheet
      title={t("videos.audio.title")}
      choices={choices}
      caption={caption}
      onClose={onClose}
    />
  );
}
