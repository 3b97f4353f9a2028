import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { ChoiceSheet, type PlaybackSheetProps } from "./ChoiceSheet.tsx";

const RATES = [0.5, 0.75, 1, 1.25, 1.5, 2];

export function SpeedSheet({ playback, onClose }: PlaybackSheetProps): ReactNode {
  const { t } = useTranslation();
  const currentRate = useStore(playback.store, (state) => state.rate);
  const choices = RATES.map((rate) => ({
    label: rate === 1 ? t("videos.player.normalRate") : t("videos.player.rate", { rate }),
    isSelected: rate === currentRate,
    onSelect: () => playback.setRate(rate),
  }));
  return <ChoiceSheet title={t("videos.player.speed")} choices={choices} onClose={onClose} />;
}
