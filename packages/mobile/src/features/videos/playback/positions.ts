import type { Poster } from "@homebay/dsm/video-station";
import type { IsoDateTime } from "@homebay/shared";
import { isEqual } from "es-toolkit";
import { isWatched, type WatchProgress } from "../../../lib/watchProgress.ts";

const MAX_POSITION_COUNT = 500;
const SAVE_INTERVAL_MS = 10_000;
/** A video that was closed earlier than this counts as not started. */
const MIN_RESUME_POSITION_SEC = 3;

export interface VideoProgress extends WatchProgress {
  path: string;
}

export interface PlaybackPosition extends VideoProgress {
  /** True after 95%, where `positionSec` resets to 0. */
  isWatched: boolean;
  poster: Poster | null;
  updatedAt: IsoDateTime;
}

/** Returns `positions` with the video first. The least recently watched ones drop off the end. */
export function insertPosition(
  positions: readonly PlaybackPosition[],
  progress: VideoProgress,
  poster?: Poster | null,
): PlaybackPosition[] {
  const { path, positionSec, durationSec } = progress;
  const previous = positions.find((other) => other.path === path);
  const hasStarted = positionSec >= MIN_RESUME_POSITION_SEC || isWatched(progress);
  const position = {
    path,
    positionSec: hasStarted && !isWatched(progress) ? positionSec : 0,
    durationSec,
    isWatched: hasStarted ? isWatched(progress) : previous?.isWatched === true,
    poster: poster ?? previous?.poster ?? null,
    updatedAt: new Date().toISOString(),
  };
  return [position, ...positions.filter((other) => other.path !== path)].slice(
    0,
    MAX_POSITION_COUNT,
  );
}

/** Saves every 10 seconds while a video plays, and at once when it pauses or changes. */
export class PositionRecorder {
  private readonly saveProgress: (progress: VideoProgress) => void;
  private latest: VideoProgress | null = null;
  private saved: VideoProgress | null = null;
  private savedAtMs = Date.now();

  constructor(saveProgress: (progress: VideoProgress) => void) {
    this.saveProgress = saveProgress;
  }

  recordProgress({ path, positionSec, durationSec }: VideoProgress, isPlaying: boolean): void {
    if (this.latest?.path !== path) this.flush();
    // Without a duration the video has not loaded, and its position says nothing.
    if (durationSec <= 0) return;
    this.latest = { path, positionSec, durationSec };
    if (!isPlaying || Date.now() - this.savedAtMs >= SAVE_INTERVAL_MS) this.flush();
  }

  flush(): void {
    this.savedAtMs = Date.now();
    if (this.latest === null || isEqual(this.latest, this.saved)) return;
    this.saved = this.latest;
    this.saveProgress(this.latest);
  }
}
