import type { VideoPlayer, VideoPlayerStatus, VideoSource } from "expo-video";
import type { WatchProgress } from "../../../lib/watchProgress.ts";
import type { MediaSource } from "./mediaSource.ts";

/** A slow NAS can accept a transcode and then fail to keep up. */
const BUFFERING_TIMEOUT_MS = 30_000;
const START_TOLERANCE_SEC = 2;

export interface TransportState extends WatchProgress {
  /** The requested state, which stays true while buffering. */
  shouldPlay: boolean;
  isBuffering: boolean;
}

export interface SourceFailure {
  isTimeout: boolean;
  wasReady: boolean;
}

interface SourcePlaybackOptions {
  getState: () => TransportState;
  onChange: (changes: Partial<TransportState>) => void;
  onReady: () => void;
  onEnd: () => void;
  onFailure: (failure: SourceFailure) => void;
}

/**
 * Loads one source into the player and turns its events into state. `replaceAsync` resolves before
 * iOS swaps the item, so an event before `sourceChange` can still belong to the previous source.
 */
export class SourcePlayback {
  private readonly player: VideoPlayer;
  private readonly source: MediaSource;
  private readonly options: SourcePlaybackOptions;
  private readonly subscriptions: { remove(): void }[];
  private phase: "replacing" | "preparing" | "ready" | "released" = "replacing";
  private statusBeforeSourceChange: VideoPlayerStatus | null = null;
  private bufferingTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(player: VideoPlayer, source: MediaSource, options: SourcePlaybackOptions) {
    this.player = player;
    this.source = source;
    this.options = options;
    this.subscriptions = [
      player.addListener("sourceChange", ({ source }) => this.handleSourceChange(source)),
      player.addListener("statusChange", ({ status }) => this.handleStatus(status)),
      player.addListener("playingChange", ({ isPlaying }) => this.handlePlayingChange(isPlaying)),
      player.addListener("timeUpdate", () => this.handleTimeUpdate()),
      player.addListener("playToEnd", () => this.handleEnd()),
    ];
    this.restartBufferingTimer();
    player.replaceAsync({ uri: source.uri }).catch(() => this.reportFailure(false));
  }

  get isReady(): boolean {
    return this.phase === "ready";
  }

  /** Makes the player follow `shouldPlay`. */
  applyPlayIntent(): void {
    this.restartBufferingTimer();
    if (this.phase === "replacing") return;
    if (this.options.getState().shouldPlay) this.player.play();
    else this.player.pause();
  }

  /** Makes the player follow `positionSec`. */
  applyPosition(): void {
    if (this.phase !== "replacing") this.player.currentTime = this.getTargetTimeSec();
  }

  /** Does not touch the player, which may be released already. */
  release(): void {
    this.phase = "released";
    clearTimeout(this.bufferingTimer);
    this.subscriptions.forEach((subscription) => subscription.remove());
  }

  private getTargetTimeSec(): number {
    return Math.max(0, this.options.getState().positionSec - this.source.offsetSec);
  }

  /** Empty while the duration is unknown, which the platforms report as 0, NaN or negative. */
  private readProgress(): Partial<WatchProgress> {
    const { currentTime, duration } = this.player;
    const { offsetSec } = this.source;
    const hasDuration = Number.isFinite(duration) && duration > 0;
    const durationSec = this.source.durationSec ?? (hasDuration ? duration + offsetSec : null);
    return durationSec ? { positionSec: currentTime + offsetSec, durationSec } : {};
  }

  private handleSourceChange(playerSource: VideoSource): void {
    // iOS can still install the previous source, which was loading or which it reloaded by itself.
    const uri = typeof playerSource === "object" ? playerSource?.uri : undefined;
    if (uri && uri !== this.source.uri) {
      this.statusBeforeSourceChange = null;
      return;
    }
    this.phase = "preparing";
    // iOS reports an item that has already failed just before it reports the item itself.
    if (this.statusBeforeSourceChange === "error") {
      this.reportFailure(false);
      return;
    }
    this.options.onChange({ isBuffering: true });
    // Seeking now avoids loading the beginning of a video that resumes elsewhere.
    this.applyPosition();
    this.applyPlayIntent();
  }

  private handleStatus(status: VideoPlayerStatus): void {
    if (this.phase === "replacing") {
      this.statusBeforeSourceChange = status;
    } else if (status === "error") {
      this.reportFailure(false);
    } else if (this.phase === "ready") {
      this.options.onChange({ isBuffering: status === "loading" });
      this.restartBufferingTimer();
    } else if (status === "readyToPlay") {
      this.handleReady();
    }
  }

  private handleReady(): void {
    this.phase = "ready";
    // AVPlayer can drop a seek that precedes loading.
    const distanceSec = Math.abs(this.player.currentTime - this.getTargetTimeSec());
    if (distanceSec > START_TOLERANCE_SEC) this.applyPosition();
    const { positionSec } = this.options.getState();
    this.options.onChange({ ...this.readProgress(), positionSec, isBuffering: false });
    this.options.onReady();
    this.applyPlayIntent();
  }

  /** The system pauses by itself, such as for a call or unplugged headphones. */
  private handlePlayingChange(isPlaying: boolean): void {
    if (!this.isReady || this.options.getState().isBuffering) return;
    this.options.onChange({ ...(!isPlaying && this.readProgress()), shouldPlay: isPlaying });
  }

  private handleTimeUpdate(): void {
    if (this.player.status !== "readyToPlay") return;
    if (this.isReady) this.options.onChange(this.readProgress());
    // No `statusChange` arrives when a paused player goes from one ready source to another.
    else if (this.phase === "preparing" && this.player.duration > 0) this.handleReady();
  }

  private handleEnd(): void {
    if (this.isReady) this.options.onEnd();
  }

  private restartBufferingTimer(): void {
    clearTimeout(this.bufferingTimer);
    const { isBuffering, shouldPlay } = this.options.getState();
    if (!isBuffering || !shouldPlay) return;
    this.bufferingTimer = setTimeout(() => this.reportFailure(true), BUFFERING_TIMEOUT_MS);
  }

  private reportFailure(isTimeout: boolean): void {
    if (this.phase !== "released") this.options.onFailure({ isTimeout, wasReady: this.isReady });
  }
}
