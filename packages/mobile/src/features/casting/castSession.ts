import type { FileEntry } from "@homebay/shared";
import { delay, noop } from "es-toolkit";
import { type CastOutcome, CastPlayback, type CastProgress } from "./castPlayback.ts";
import type { ReceiverConnection, ReceiverMedia } from "./receiver.ts";

const POLL_INTERVAL_MS = 1_000;

export interface CastVideo {
  file: FileEntry;
  startSec: number;
}

export interface PublishedMedia extends ReceiverMedia {
  revoke: () => Promise<void>;
}

export type CastEnd = { reason: CastOutcome | "stopped" } | { reason: "failed"; error: unknown };

export interface CastSessionOptions {
  connection: ReceiverConnection;
  /** Makes one file readable on the LAN until it is revoked. */
  publishFile: (file: FileEntry) => Promise<PublishedMedia>;
  /** Returns what follows a finished video, or null to end the cast. */
  getNextVideo: (file: FileEntry) => Promise<CastVideo | null>;
  onProgress: (file: FileEntry, progress: CastProgress) => void;
  onSeekFailure: () => void;
  /** Called once. */
  onEnd: (end: CastEnd) => void;
  pollIntervalMs?: number;
}

/** Plays videos on one receiver, one after another. Only the current file is ever published. */
export class CastSession {
  private readonly options: Required<CastSessionOptions>;
  private videoController = new AbortController();
  private playback: CastPlayback | null = null;
  private lastRun = Promise.resolve();
  private ending: Promise<void> | null = null;

  constructor(options: CastSessionOptions) {
    this.options = { pollIntervalMs: POLL_INTERVAL_MS, ...options };
  }

  /** Replaces the current video. */
  playVideo(video: CastVideo): void {
    if (this.ending) return;
    this.videoController.abort();
    this.videoController = new AbortController();
    const { signal } = this.videoController;
    this.playback = null;
    this.options.onProgress(video.file, {
      state: "starting",
      positionSec: video.startSec,
      durationSec: 0,
    });
    this.lastRun = this.lastRun
      .then(() => this.runVideo(video, signal))
      .catch((error: unknown) => {
        if (!signal.aborted) void this.end({ reason: "failed", error });
      });
  }

  async setPlaying(isPlaying: boolean): Promise<void> {
    await this.playback?.setPlaying(isPlaying);
  }

  async seek(positionSec: number): Promise<void> {
    await this.playback?.seek(positionSec);
  }

  /** Revokes the file at once. Resolves when the receiver was told, or did not answer. */
  stop(): Promise<void> {
    return this.end({ reason: "stopped" });
  }

  private async runVideo(video: CastVideo, signal: AbortSignal): Promise<void> {
    const { getNextVideo, pollIntervalMs } = this.options;
    const outcome = await this.playFile(video, signal);
    const nextVideo = outcome === "finished" ? await getNextVideo(video.file) : null;
    // A Samsung TV acknowledges and drops a `Play` that directly follows the end of a file.
    if (nextVideo) await delay(pollIntervalMs, { signal });
    if (signal.aborted) return;
    if (nextVideo) this.playVideo(nextVideo);
    else void this.end({ reason: outcome });
  }

  private async playFile({ file, startSec }: CastVideo, signal: AbortSignal): Promise<CastOutcome> {
    const { publishFile, onProgress } = this.options;
    const media = await publishFile(file);
    const revokeMedia = (): void => void media.revoke();
    signal.addEventListener("abort", revokeMedia);
    try {
      if (signal.aborted) return "interrupted";
      this.playback = new CastPlayback({
        ...this.options,
        media,
        startSec,
        signal,
        onProgress: (progress) => onProgress(file, progress),
      });
      return await this.playback.run();
    } finally {
      signal.removeEventListener("abort", revokeMedia);
      await media.revoke();
    }
  }

  private end(end: CastEnd): Promise<void> {
    this.ending ??= this.releaseReceiver(end);
    return this.ending;
  }

  private async releaseReceiver(end: CastEnd): Promise<void> {
    this.videoController.abort();
    const { connection, onEnd } = this.options;
    onEnd(end);
    await this.lastRun;
    // After an interruption the receiver may be playing for someone else.
    if (end.reason !== "interrupted") await connection.stop().catch(noop);
    await connection.close().catch(noop);
  }
}
