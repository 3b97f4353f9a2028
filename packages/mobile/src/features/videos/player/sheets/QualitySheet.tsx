import { useEvent } from "expo";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { ErrorStrip } from "../../../../components/ui/ErrorStrip.tsx";
import { useSignedInServer } from "../../../../hooks/useNasSession.ts";
import type { QualityLookup } from "../useQualityLookup.ts";
import { ChoiceSheet, type PlaybackSheetProps } from "./ChoiceSheet.tsx";

export function QualitySheet({
  playback,
  lookup,
  onClose,
}: PlaybackSheetProps & { lookup: QualityLookup }): ReactNode {
  const { t } = useTranslation();
  const { packages } = useSignedInServer();
  const { player } = playback;
  const currentQuality = useStore(playback.store, (state) => state.quality);
  // The resolution behind a quality depends on the NAS model, so the decoded one is shown.
  const size = useEvent(player, "videoTrackChange", { videoTrack: player.videoTrack }).videoTrack
    ?.size;
  const resolution = size && size.height > 0 ? `${size.width}×${size.height}` : undefined;

  function getCaption(): string | undefined {
    if (!packages.video) return t("videos.quality.noPackage");
    if (lookup.qualities.length > 0 || lookup.error) return undefined;
    if (lookup.video === undefined) return t("videos.quality.checking");
    return t(lookup.video ? "videos.quality.notSupported" : "videos.quality.notIndexed");
  }

  const choices = (["original", ...lookup.qualities] as const).map((quality) => ({
    label: t(`videos.quality.names.${quality}`),
    description: t(`videos.quality.descriptions.${quality}`),
    value: quality === currentQuality ? resolution : undefined,
    isSelected: quality === currentQuality,
    onSelect: () => playback.setQuality(quality),
  }));
  return (
    <ChoiceSheet
      title={t("videos.quality.title")}
      choices={choices}
      caption={getCaption()}
      onClose={onClose}
    >
      <ErrorStrip error={lookup.error} onRetry={lookup.refetch} isBanner />
    </ChoiceSheet>
  );
}
