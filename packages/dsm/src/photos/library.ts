/** A calendar day without a time zone, such as `2025-01-28`. Days sort as text. */
export type Day = string;

export interface VideoTarget {
  target: string;
  /** Its extension names the container. */
  fileName: string;
}

/** Paths and queries on the library's origin. They contain no credentials. */
export interface PhotoTargets {
  /** Null when the NAS has no intact image of this size. */
  thumbnail: string | null;
  preview: string | null;
  original: string;
  /** In order of preference. Empty for a still image. */
  videos: VideoTarget[];
}

/** A still image or a video. */
export interface Photo {
  /** Unique across libraries. */
  id: string;
  name: string;
  isVideo: boolean;
  /** By the camera's clock, never converted to the phone's time zone. Null when unknown. */
  day: Day | null;
  /** `23:40`, by the same clock. */
  time: string | null;
  sizeBytes: number | null;
  resolution: { width: number; height: number } | null;
  durationSec: number | null;
  /** Present for a File Station file, whose day and time are those of its last modification. */
  directoryPath?: string;
  /** Changes with the content, where the targets themselves do not. */
  revision?: string;
  targets: PhotoTargets;
}

export interface DayCount {
  day: Day;
  /** An estimate: the listed photos can differ. */
  photoCount: number;
}

export interface PhotoCursor {
  /** The listing starts at the end of this day, or at the newest photo when null. */
  newestDay: Day | null;
  /** The listing ends with this day. Without it, a Moments listing does not cross 1970-01-01. */
  oldestDay?: Day;
  offset: number;
}

export interface PhotoPage {
  /** Newest first. */
  photos: Photo[];
  nextCursor: PhotoCursor | null;
  /** The size of the library, from a package that has no day counts. */
  totalCount?: number;
}

export type MomentsLibraryId = "personal" | "shared";

/** What the app needs from either photo package of DSM 6.2. */
export interface PhotoLibrary {
  id: MomentsLibraryId | "photoStation";
  /** Newest first. Empty when the package has no day counts; a cursor then cannot name a day. */
  listDays: (signal?: AbortSignal) => Promise<DayCount[]>;
  listPhotos: (cursor: PhotoCursor, limit: number, signal?: AbortSignal) => Promise<PhotoPage>;
}
