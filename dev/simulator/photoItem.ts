import { statSync } from "node:fs";
import { ADMIN_ACCOUNT } from "./accounts.ts";
import { toEpochSeconds } from "./nasTime.ts";
import type { Volume } from "./volume/volume.ts";

/** A photo or video that Moments or Photo Station has indexed. */
export interface PhotoItemOptions {
  /** Under `/photo` for Photo Station. Moments reveals only the file name. */
  nasPath: string;
  /** Local time without a zone: `2025-01-28T23:40:00`. */
  capturedAt: string;
  /** The content, which many items can share. Default: the file at `nasPath`. */
  localPath?: string;
  /** A local image, or null for a broken thumbnail. Default: the content; null for a video. */
  thumbnailPath?: string | null;
  /** `photo` (the default), `video`, or any other word that the package should report. */
  type?: string;
  width?: number;
  height?: number;
  durationSec?: number;
}

export class PhotoItem {
  readonly options: PhotoItemOptions;
  /** The local capture time, in seconds, encoded as if it were UTC. */
  readonly capturedAtSec: number;
  private readonly volume: Volume;

  constructor(volume: Volume, options: PhotoItemOptions) {
    this.volume = volume;
    this.options = options;
    this.capturedAtSec = toEpochSeconds(Date.parse(`${options.capturedAt}Z`));
    if (Number.isNaN(this.capturedAtSec)) {
      throw new Error(`capturedAt must be an ISO time without a zone, got "${options.capturedAt}"`);
    }
  }

  get type(): string {
    return this.options.type ?? "photo";
  }

  get resolution(): { width: number; height: number } {
    return { height: this.options.height ?? 3024, width: this.options.width ?? 4032 };
  }

  get localPath(): string {
    return (
      this.options.localPath ??
      this.volume.resolvePath(this.options.nasPath, ADMIN_ACCOUNT).localPath
    );
  }

  get thumbnailPath(): string | null {
    if (this.options.thumbnailPath !== undefined) return this.options.thumbnailPath;
    return this.type === "video" ? null : this.localPath;
  }

  readSizeBytes(): number {
    return statSync(this.localPath, { throwIfNoEntry: false })?.size ?? 0;
  }
}

/** Returns the items newest first. */
export function createPhotoItems(volume: Volume, items: PhotoItemOptions[] = []): PhotoItem[] {
  return items
    .map((item) => new PhotoItem(volume, item))
    .sort((left, right) => right.capturedAtSec - left.capturedAtSec);
}
