import type { StreamQuality } from "@homebay/dsm/video-station";
import { ConnectionError } from "@homebay/shared";
import { debounce, noop } from "es-toolkit";
import type { VideoPlayer } from "expo-video";
import { createStore, type StoreApi } from "zustand";
import type { MediaSource, SourceScope } from "./mediaSource.ts";
import { type SourceFailure, SourcePlayback, type TransportState } from "./sourcePlayback.ts";
import { TrackSelection } from "./trackSelection.ts";

/** A source that fails again within this distance is not reopened again. */
const RETRY_DISTANCE_SEC = 5;
/** iOS also reports the end of AirPlay for a moment while it swaps sources. */
const AIRPLAY_END_DELAY_MS = 2_000;

export type Quality = "original" | StreamQuality;

export type PlaybackFailure =
  | { cause: "unplayable" | "interrupted" | "timeout" }
  /** The source could not be opened. */
  | { cause: "error"; error: unknown };

export interface PlaybackState extends TransportState {
  path: string;
  quality: Quality;
  scope: SourceScope;
  rate: number;
  hasEnded: boolean;
  failure: PlaybackFailure | null;
}

interface LocalPlaybackOptions {
  openSource: (state: PlaybackState) => Promise<MediaSource>;
  /** `quality` failed, and Original continues at the same position. */
  onQualityFallback: (quality: StreamQuality, failure: PlaybackFailure) => void;
  onEnd: (path: string) => void;
}

/** Playback on the phone: the choice of source, and recovery when one fails. */
export class LocalPlayback {
  readonly player: VideoPlayer;
  readonly tracks: TrackSelection;
  readonly store: StoreApi<PlaybackState> = createStore<PlaybackState>(() => ({
    path: "",
    quality: "original",
    scope: "loopback",
    rate: 1,
    positionSec: 0,
    durationSec: 0,
    shouldPlay: true,
    isBuffering: true,
    hasEnded: false,
    failure: null,
  }));
  private readonly options: LocalPlaybackOptions;
  private source: MediaSource | null = null;
  private sourcePlayback: SourcePlayback | null = null;
  /** Sources close and open in turn, because the NAS runs one transcode at a time. */
  private lastSourceChange = Promise.resolve();
  private sourceVersion = 0;
  private retryPositionSec: number | null = null;

  constructor(player: VideoPlayer, options: LocalPlaybackOptions) {
    this.player = player;
    this.tracks = new TrackSelection(player);
    this.options = options;
  }

  /** Keeps the quality and rate of the previous video. */
  openVideo(video: Pick<PlaybackState, "path" | "positionSec" | "shouldPlay">): void {
    this.retryPositionSec = null;
    this.reloadSource({ ...video, durationSec: 0, hasEnded: false });
  }

  setQuality(quality: Quality): void {
    this.retryPositionSec = null;
    this.reloadSource({ quality });
  }

  setPlaying(shouldPlay: boolean): void {
    if (shouldPlay && this.store.getState().hasEnded) this.seek(0);
    this.store.setState({ shouldPlay });
    this.sourcePlayback?.applyPlayIntent();
  }

  seek(positionSec: number): void {
    this.store.setState({ positionSec, hasEnded: false });
    this.sourcePlayback?.applyPosition();
  }

  setRate(rate: number): void {
    this.store.setState({ rate });
    if (!this.sourcePlayback?.isReady) return;
    this.player.playbackRate = rate;
    // Setting the rate also starts a paused AVPlayer.
    this.sourcePlayback.applyPlayIntent();
  }

  /** An AirPlay receiver fetches the URL itself, so it cannot use loopback. */
  handleAirPlayChange(isActive: boolean): void {
    if (!isActive) this.leaveLanAfterAirPlay();
    else if (this.store.getState().scope !== "lan") this.reloadSource({ scope: "lan" });
  }

  /** Closes the source and opens a new one at the current position. */
  reloadSource(changes: Partial<PlaybackState> = {}): void {
    this.closeSource();
    this.player.pause();
    this.store.setState({ isBuffering: true, failure: null, ...changes });
    const version = this.sourceVersion;
    this.lastSourceChange = this.lastSourceChange
      .then(() => this.openSource(version))
      .catch((error: unknown) => {
        if (version === this.sourceVersion) this.handleFailure({ cause: "error", error });
      });
  }

  closeSource(): void {
    this.sourceVersion += 1;
    this.leaveLanAfterAirPlay.cancel();
    this.sourcePlayback?.release();
    this.sourcePlayback = null;
    this.lastSourceChange = this.lastSourceChange.then(async () => {
      await this.source?.close().catch(noop);
      this.source = null;
    });
  }

  private readonly leaveLanAfterAirPlay = debounce(() => {
    const isOnLan = this.store.getState().scope === "lan";
    if (isOnLan && this.sourcePlayback?.isReady && !this.player.isExternalPlaybackActive) {
      this.reloadSource({ scope: "loopback" });
    }
  }, AIRPLAY_END_DELAY_MS);

  private async openSource(version: number): Promise<void> {
    if (version !== this.sourceVersion) return;
    this.source = await this.options.openSource(this.store.getState());
    // A superseded source is closed by the next change in the queue.
    if (version !== this.sourceVersion) return;
    this.sourcePlayback = new SourcePlayback(this.player, this.source, {
      getState: this.store.getState,
      onChange: this.store.setState,
      onReady: () => this.handleReady(),
      onEnd: () => this.handleEnd(),
      onFailure: (failure) => this.handleSourceFailure(failure),
    });
  }

  private handleReady(): void {
    const { rate, scope } = this.store.getState();
    this.setRate(rate);
    if (scope === "lan") this.leaveLanAfterAirPlay();
  }

  private handleEnd(): void {
    const { path, durationSec, hasEnded } = this.store.getState();
    if (hasEnded) return;
    this.setPlaying(false);
    this.store.setState({ positionSec: durationSec, hasEnded: true });
    this.options.onEnd(path);
  }

  /** A source that had been playing is reopened once: its connection or stream may have expired. */
  private handleSourceFailure({ isTimeout, wasReady }: SourceFailure): void {
    const { positionSec } = this.store.getState();
    const isRepeated =
      Math.abs(positionSec - (this.retryPositionSec ?? Infinity)) < RETRY_DISTANCE_SEC;
    if (wasReady && !isRepeated) {
      this.retryPositionSec = positionSec;
      this.reloadSource();
    } else if (isTimeout) {
      this.handleFailure({ cause: "timeout" });
    } else {
      this.handleFailure({ cause: isRepeated ? "interrupted" : "unplayable" });
    }
  }

  private handleFailure(failure: PlaybackFailure): void {
    const { quality } = this.store.getState();
    const isOffline = failure.cause === "error" && failure.error instanceof ConnectionError;
    if (quality === "original" || isOffline) {
      this.closeSource();
      this.player.pause();
      const scope = this.player.isExternalPlaybackActive ? "lan" : "loopback";
      this.store.setState({ failure, scope, isBuffering: false });
    } else {
      this.options.onQualityFallback(quality, failure);
      this.setQuality("original");
    }
  }
}
