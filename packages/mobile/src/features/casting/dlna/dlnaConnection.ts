import { Mutex } from "es-toolkit";
import {
  CastError,
  type ReceiverConnection,
  type ReceiverMedia,
  type ReceiverStatus,
} from "../receiver.ts";
import type { RendererDescription } from "./description.ts";
import { buildMetadata } from "./metadata.ts";
import type { RendererRoute } from "./rendererRoute.ts";
import { sendSoapAction, type SoapArguments } from "./soap.ts";

const PLAIN_TITLE = "Video";

const STATES: Partial<Record<string, ReceiverStatus["state"]>> = {
  PLAYING: "playing",
  PAUSED_PLAYBACK: "paused",
  STOPPED: "stopped",
  NO_MEDIA_PRESENT: "stopped",
};

/** Returns null for `NOT_IMPLEMENTED`. */
function parseTime(text = ""): number | null {
  const [, hours, minutes, seconds] = /^(\d+):(\d+):(\d+)/.exec(text) ?? [];
  return seconds ? Number(hours) * 3_600 + Number(minutes) * 60 + Number(seconds) : null;
}

function formatTime(totalSec: number): string {
  return [totalSec / 3_600, (totalSec / 60) % 60, totalSec % 60]
    .map((part) => String(Math.floor(part)).padStart(2, "0"))
    .join(":");
}

/** Discards an error that the renderer itself answered with. */
function rethrowUnlessFault(error: unknown): void {
  if (!(error instanceof CastError) || error.code === "unreachable") throw error;
}

export class DlnaConnection implements ReceiverConnection {
  private readonly renderer: RendererDescription;
  private readonly route: RendererRoute;
  /** Samsung TVs serve one request at a time. */
  private readonly requestMutex = new Mutex();

  constructor(renderer: RendererDescription, route: RendererRoute) {
    this.renderer = renderer;
    this.route = route;
  }

  async load(media: ReceiverMedia): Promise<void> {
    // LG TVs refuse a new URI while playing; others refuse `Stop` while idle.
    await this.stop().catch(rethrowUnlessFault);
    try {
      await this.setMedia(media);
    } catch (error) {
      rethrowUnlessFault(error);
      // Samsung TVs refuse some correctly escaped titles.
      await this.setMedia({ ...media, title: PLAIN_TITLE });
    }
    try {
      await this.play();
    } catch (error) {
      // A renderer that starts by itself can refuse the redundant `Play`.
      if ((await this.getStatus()).state === "stopped") throw error;
    }
  }

  async play(): Promise<void> {
    await this.sendAction("Play", { Speed: "1" });
  }

  async pause(): Promise<void> {
    await this.sendAction("Pause");
  }

  async seek(positionSec: number): Promise<void> {
    await this.sendAction("Seek", { Unit: "REL_TIME", Target: formatTime(positionSec) });
  }

  async stop(): Promise<void> {
    await this.sendAction("Stop");
  }

  async getStatus(): Promise<ReceiverStatus> {
    // In this order, a file that ends between the two calls is not reported as playing at 0.
    const { RelTime, TrackDuration, TrackURI = "" } = await this.sendAction("GetPositionInfo");
    const { CurrentTransportState = "" } = await this.sendAction("GetTransportInfo");
    return {
      state: STATES[CurrentTransportState] ?? "buffering",
      positionSec: parseTime(RelTime),
      durationSec: parseTime(TrackDuration),
      mediaUrl: TrackURI.includes("://") ? TrackURI : null,
    };
  }

  close(): Promise<void> {
    return this.route.close();
  }

  private async setMedia(media: ReceiverMedia): Promise<void> {
    await this.sendAction("SetAVTransportURI", {
      CurrentURI: media.url,
      CurrentURIMetaData: buildMetadata(media),
    });
  }

  private async sendAction(
    action: string,
    actionArguments: SoapArguments = {},
  ): Promise<SoapArguments> {
    await this.requestMutex.acquire();
    try {
      return await sendSoapAction(this.route.http, this.renderer, action, actionArguments);
    } finally {
      this.requestMutex.release();
    }
  }
}
