import { delay } from "es-toolkit";
import { isWatched, type WatchProgress } from "../../lib/watchProgress.ts";
import {
  CastError,
  type ReceiverConnection,
  type ReceiverMedia,
  type ReceiverStatus,
} from "./receiver.ts";

/** Until playback starts, polls are this many times as frequent, so that one sees a short clip. */
const START_POLL_RATE = 4;
/** Outlasts a 25 s disk spin-up. */
const START_POLL_LIMIT = 35 * START_POLL_RATE;
/** Without a moving position, a state counts only after this many polls in a row. */
const STABLE_STATE_POLL_COUNT = 2 * START_POLL_RATE;
/** A clip up to this long can end before the receiver's position advances. */
const MAX_SHORT_CLIP_SEC = 2;
/** That length of 4K video from a phone. */
const MAX_SHORT_CLIP_BYTES = 12 * 1024 * 1024;
const SEEK_POLL_LIMIT = 8;
const FAILED_POLL_LIMIT = 3;
/** The last poll of a short clip can be below 95%. */
const END_TOLERANCE_SEC = 2;

export interface CastProgress extends WatchProgress {
  state: "starting" | "playing" | "paused" | "buffering";
}

/** `interrupted`: the receiver was stopped with its own remote, or plays something else. */
export type CastOutcome = "finished" | "interrupted";

export interface CastPlaybackOptions {
  connection: ReceiverConnection;
  media: ReceiverMedia;
  startSec: number;
  pollIntervalMs: number;
  signal: AbortSignal;
  onProgress: (progress: CastProgress) => void;
  onSeekFailure: () => void;
}

/** Plays one file on a receiver and follows it by polling. */
export class CastPlayback {
  private readonly options: CastPlaybackOptions;
  private progress: CastProgress;
  private pendingSeek: { originSec: number; targetSec: number; remainingPollCount: number } | null =
    null;
  private reportedPositionSec = 0;
  private commandCount = 0;

  constructor(options: CastPlaybackOptions) {
    this.options = options;
    this.progress = { state: "starting", positionSec: options.startSec, durationSec: 0 };
  }

  /** Resolves when the receiver stops playing the file. Rejects when `signal` aborts. */
  async run(): Promise<CastOutcome> {
    const { connection, media, startSec, pollIntervalMs } = this.options;
    await connection.load(media);
    let status = await this.waitForStart();
    if (status.state === "stopped") return "finished";
    this.updateProgress({ ...this.getTimes(status), positionSec: startSec });
    // A receiver acknowledges an earlier seek and ignores it.
    if (startSec > 0) await this.seek(startSec);

    while (!this.isOtherMedia(status)) {
      if (this.isSeekPending(status)) {
        this.updateProgress({ state: status.state === "paused" ? "paused" : "buffering" });
      } else if (status.state === "stopped") {
        if (!this.hasReachedEnd(status)) break;
        this.updateProgress({ state: "buffering", positionSec: this.progress.durationSec });
        return "finished";
      } else {
        this.updateProgress({ state: status.state, ...this.getTimes(status) });
      }
      status = await this.pollStatus(pollIntervalMs);
    }
    return "interrupted";
  }

  async setPlaying(isPlaying: boolean): Promise<void> {
    // A pause before the position has advanced would look like a failed start.
    if (this.progress.state === "starting") return;
    const { connection } = this.options;
    this.commandCount += 1;
    await (isPlaying ? connection.play() : connection.pause());
    this.updateProgress({ state: isPlaying ? "playing" : "paused" });
  }

  /** A failure is reported and playback continues, since some TVs never seek. */
  async seek(targetSec: number): Promise<void> {
    this.commandCount += 1;
    this.pendingSeek = {
      originSec: this.reportedPositionSec,
      targetSec,
      remainingPollCount: SEEK_POLL_LIMIT,
    };
    this.updateProgress({ positionSec: targetSec });
    try {
      await this.options.connection.seek(targetSec);
    } catch {
      this.pendingSeek = null;
      this.options.onSeekFailure();
    }
  }

  private updateProgress(changes: Partial<CastProgress>): void {
    this.progress = { ...this.progress, ...changes };
    if (!this.options.signal.aborted) this.options.onProgress(this.progress);
  }

  /** A buffering receiver can report position 0, which must not replace the resume position. */
  private getTimes({ state, positionSec, durationSec }: ReceiverStatus): Partial<CastProgress> {
    if (state === "buffering" || positionSec === null) return {};
    return { positionSec, durationSec: durationSec ?? 0 };
  }

  private isOtherMedia({ mediaUrl }: ReceiverStatus): boolean {
    return mediaUrl !== null && mediaUrl !== this.options.media.url;
  }

  private hasReachedEnd(status: ReceiverStatus): boolean {
    const { durationSec } = this.progress;
    const positionSec = Math.max(this.progress.positionSec, status.positionSec ?? 0);
    return isWatched({ positionSec: positionSec + END_TOLERANCE_SEC, durationSec });
  }

  /** Counts one poll against the pending seek. Until it is applied, the receiver's position is stale. */
  private isSeekPending({ state, positionSec }: ReceiverStatus): boolean {
    if (!this.pendingSeek) return false;
    const { originSec, targetSec, remainingPollCount } = this.pendingSeek;
    const currentSec = positionSec ?? targetSec;
    // A receiver seeks to a key frame, which can be many seconds from the target.
    const isApplied = Math.abs(currentSec - targetSec) <= Math.abs(currentSec - originSec) + 1;
    if (!isApplied && remainingPollCount > 0) {
      this.pendingSeek.remainingPollCount -= 1;
      return true;
    }
    this.pendingSeek = null;
    if (!isApplied && state !== "stopped") this.options.onSeekFailure();
    return false;
  }

  /** A stopped receiver can report no duration, so the size tells a clip from a refused film. */
  private isShortClip({ durationSec }: ReceiverStatus): boolean {
    const isSmall = this.options.media.sizeBytes <= MAX_SHORT_CLIP_BYTES;
    return isSmall && (durationSec ?? 0) <= MAX_SHORT_CLIP_SEC;
  }

  /**
   * After a failed load, a receiver reports `playing` with the previous file's duration, so only a
   * moving position counts. Returns a `stopped` status for a short clip that has ended already.
   */
  private async waitForStart(): Promise<ReceiverStatus> {
    let lastPlayingStatus: ReceiverStatus | undefined;
    let previousState: ReceiverStatus["state"] | undefined;
    let sameStateCount = 0;
    for (let pollCount = 0; pollCount < START_POLL_LIMIT; pollCount += 1) {
      const status = await this.pollStatus(this.options.pollIntervalMs / START_POLL_RATE);
      if (this.isOtherMedia(status)) continue;
      const { state, positionSec } = status;
      sameStateCount = state === previousState ? sameStateCount + 1 : 1;
      previousState = state;
      const isStable = sameStateCount >= STABLE_STATE_POLL_COUNT;

      if (state === "playing") {
        const previousPositionSec = lastPlayingStatus?.positionSec ?? Infinity;
        if (positionSec === null ? isStable : positionSec > previousPositionSec) return status;
        lastPlayingStatus = status;
      } else if (state === "stopped" && isStable && lastPlayingStatus && this.isShortClip(status)) {
        return status;
      }
    }
    throw new CastError("start_timeout", "The receiver's position did not advance");
  }

  private async pollStatus(delayMs: number): Promise<ReceiverStatus> {
    const { connection, pollIntervalMs, signal } = this.options;
    let failedPollCount = 0;
    for (;;) {
      await delay(failedPollCount > 0 ? pollIntervalMs : delayMs, { signal });
      const { commandCount } = this;
      try {
        const status = await connection.getStatus();
        // A status that was requested before a command describes the past.
        if (commandCount !== this.commandCount) continue;
        this.reportedPositionSec = status.positionSec ?? 0;
        return status;
      } catch (error) {
        failedPollCount += 1;
        if (failedPollCount >= FAILED_POLL_LIMIT) throw error;
      }
    }
  }
}
