import { getBaseName } from "@homebay/shared";
import { isEqual } from "es-toolkit";
import { useEvent } from "expo";
import type { SubtitleTrack } from "expo-video";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ErrorStrip } from "../../../../components/ui/ErrorStrip.tsx";
import type { SubtitleFile } from "../../subtitles/subtitleFiles.ts";
import type { Subtitles } from "../../subtitles/useSubtitles.ts";
import { ChoiceSheet, type PlaybackSheetProps } from "./ChoiceSheet.tsx";
import { getTrackName } from "./trackName.ts";

/** Lists the files beside the video, then the tracks inside it, which the player draws itself. */
export function SubtitleSheet({
  playback,
  subtitles,
  onClose,
}: PlaybackSheetProps & { subtitles: Subtitles }): ReactNode {
  const { t } = useTranslation();
  const { player } = playback;
  const { availableSubtitleTracks } = useEvent(player, "availableSubtitleTracksChange", {
    availableSubtitleTracks: player.availableSubtitleTracks,
  });

  function selectSubtitles(file: SubtitleFile | null, track: SubtitleTrack | null): void {
    subtitles.selectFile(file);
    playback.tracks.selectSubtitleTrack(track);
  }

  const choices = [
    {
      label: t("videos.subtitles.off"),
      isSelected: !subtitles.selectedFile && !player.subtitleTrack,
      onSelect: () => selectSubtitles(null, null),
    },
    ...subtitles.files.map((file) => ({
      label: t(`videos.subtitles.languages.${file.language}`),
      description: getBaseName(file.path),
      isSelected: file.path === subtitles.selectedFile?.path,
      onSelect: () => selectSubtitles(file, null),
    })),
    ...availableSubtitleTracks.map((track, index) => ({
      label: t("videos.subtitles.embedded", { number: index + 1 }),
      description: getTrackName(track),
      isSelected: isEqual(track, player.subtitleTrack),
      onSelect: () => selectSubtitles(null, track),
    })),
  ];
  return (
    <ChoiceSheet
      title={t("videos.subtitles.title")}
      choices={choices}
      caption={t("videos.subtitles.hint")}
      onClose={onClose}
    >
      <ErrorStrip error={subtitles.error} onRetry={subtitles.retryLoad} isBanner />
    </ChoiceSheet>
  );
}
