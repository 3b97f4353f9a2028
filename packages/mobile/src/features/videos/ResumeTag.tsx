import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusTag } from "../../components/ui/StatusTag.tsx";
import { formatPlaybackTime } from "../../lib/formatPlaybackTime.ts";
import { useLatestPosition } from "./positionStore.ts";

/** How far the most recently watched of `paths` got. It renders nothing before the first play. */
export function ResumeTag({ paths }: { paths: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const position = useLatestPosition(paths);
  if (position?.isWatched) return <StatusTag label={t("videos.watched")} />;
  if (!position?.positionSec) return null;
  const time = formatPlaybackTime(position.positionSec);
  return <StatusTag tone="accent-content" label={t("videos.watchedUntil", { time })} />;
}
