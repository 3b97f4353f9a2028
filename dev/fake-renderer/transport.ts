import { type AxiosResponse, create } from "axios";
import type { RendererQuirks } from "./brands.ts";
import { parseMetadata, type SoapArguments, UpnpFault } from "./documents.ts";

/** A seek before this position is acknowledged and ignored, as gmediarender does. */
const FIRST_SEEKABLE_POSITION_SEC = 1;
const DROPPED_PLAY_WINDOW_SEC = 0.9;

// The global `fetch` is a stub in screen tests.
const http = create({ proxy: false, validateStatus: null, responseType: "arraybuffer" });

export interface TransportOptions {
  /** The length of every video: the fake renderer decodes nothing. */
  durationSec: number;
  /** Seconds of video per second of real time. */
  speed: number;
  /** False answers `Seek` with error 710. */
  canSeek: boolean;
  /** False reports `NOT_IMPLEMENTED`. */
  reportsPosition: boolean;
}

function formatTime(seconds: number): string {
  return new Date(seconds * 1_000).toISOString().slice(12, 19);
}

/** The AVTransport state machine of a TV. Tests call `runAction` as the TV's own remote. */
export class FakeTransport {
  mediaUrl = "";
  title: string | undefined;
  private readonly quirks: RendererQuirks;
  private readonly options: TransportOptions;
  private requestedState = "NO_MEDIA_PRESENT";
  private mediaHeaders: AxiosResponse["headers"] | null = null;
  private clock = { positionSec: 0, timeMs: 0 };
  private playAcceptedFromMs = 0;

  constructor(quirks: RendererQuirks, options: TransportOptions) {
    this.quirks = quirks;
    this.options = options;
  }

  get state(): string {
    return this.getElapsedSec() >= this.options.durationSec ? "STOPPED" : this.requestedState;
  }

  get positionSec(): number {
    return this.state === "STOPPED" ? 0 : this.getElapsedSec();
  }

  async runAction(action: string, actionArguments: SoapArguments = {}): Promise<SoapArguments> {
    switch (action) {
      case "GetTransportInfo":
        return { CurrentTransportState: this.state, CurrentTransportStatus: "OK" };
      case "GetPositionInfo":
        return {
          RelTime: this.options.reportsPosition ? formatTime(this.positionSec) : "NOT_IMPLEMENTED",
          TrackDuration: formatTime(this.options.durationSec),
          TrackURI: this.mediaUrl,
        };
      case "SetAVTransportURI":
        await this.setMedia(actionArguments);
        return {};
      case "Play":
        if (performance.now() >= this.playAcceptedFromMs)
          this.setState("PLAYING", this.positionSec);
        return {};
      case "Pause":
        if (this.state !== "PLAYING") throw new UpnpFault(701);
        this.setState("PAUSED_PLAYBACK", this.positionSec);
        return {};
      case "Stop":
        this.stop();
        return {};
      case "Seek":
        this.seek(actionArguments);
        return {};
      default:
        throw new UpnpFault(401);
    }
  }

  /** Keeps counting after the end. Media that failed to load stays at 0 while `PLAYING`. */
  private getElapsedSec(): number {
    const { positionSec, timeMs } = this.clock;
    if (this.requestedState !== "PLAYING" || !this.mediaHeaders) return positionSec;
    return positionSec + ((performance.now() - timeMs) / 1_000) * this.options.speed;
  }

  private setState(state: string, positionSec: number): void {
    this.requestedState = state;
    this.clock = { positionSec, timeMs: performance.now() };
  }

  private stop(): void {
    if (this.state === "NO_MEDIA_PRESENT") throw new UpnpFault(701);
    const secondsSinceEnd = this.getElapsedSec() - this.options.durationSec;
    if (this.quirks.dropsPlayAfterEnd && secondsSinceEnd >= 0) {
      const remainingMs =
        ((DROPPED_PLAY_WINDOW_SEC - secondsSinceEnd) / this.options.speed) * 1_000;
      this.playAcceptedFromMs = performance.now() + remainingMs;
    }
    this.setState("STOPPED", 0);
  }

  private async setMedia({
    CurrentURI = "",
    CurrentURIMetaData = "",
  }: SoapArguments): Promise<void> {
    const { quirks } = this;
    if (quirks.requiresStopBeforeUri && this.state === "PLAYING") throw new UpnpFault(705);
    if (quirks.rejectsEntitiesInMetadata && CurrentURIMetaData.includes("&"))
      throw new UpnpFault(402);
    for (let index = 0; index < (quirks.headRequestCount ?? 0); index += 1) {
      const { headers } = await http.head(CurrentURI);
      if (!Number(headers["content-length"])) throw new UpnpFault(716);
    }
    const { title, mimeType } = parseMetadata(CurrentURIMetaData);
    const response = await http.get(CurrentURI, { headers: { range: "bytes=0-1023" } });
    if (quirks.requiresMatchingMimeType && response.headers["content-type"] !== mimeType) {
      throw new UpnpFault(714);
    }
    this.mediaUrl = CurrentURI;
    this.title = title;
    this.mediaHeaders = response.status < 300 ? response.headers : null;
    this.setState("STOPPED", 0);
  }

  private seek({ Unit, Target = "" }: SoapArguments): void {
    const contentFeatures = String(this.mediaHeaders?.["contentfeatures.dlna.org"]);
    const hasDlnaHeaders = contentFeatures.includes("DLNA.ORG_OP=01");
    const isRefused = this.quirks.requiresDlnaHeadersToSeek && !hasDlnaHeaders;
    if (!this.options.canSeek || Unit !== "REL_TIME" || isRefused) throw new UpnpFault(710);
    const targetSec = Date.parse(`1970-01-01T${Target}Z`) / 1_000;
    if (Number.isNaN(targetSec)) throw new UpnpFault(711);
    if (this.positionSec >= FIRST_SEEKABLE_POSITION_SEC) this.setState(this.state, targetSec);
  }
}
