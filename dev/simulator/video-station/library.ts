import path from "node:path";
import { uniq } from "es-toolkit";
import { ADMIN_ACCOUNT } from "../accounts.ts";
import type { NasFile } from "../volume/nasFile.ts";
import type { Volume } from "../volume/volume.ts";

export const LIBRARY_TYPES = ["movie", "tvshow", "home_video", "tv_record"] as const;
export type LibraryType = (typeof LIBRARY_TYPES)[number];

interface AudioTrackOptions {
  /** `dts`, `eac3` and `truehd` cannot be streamed as HLS. */
  codec: string;
  /** Three letters, such as `chi`. */
  language: string;
}

export interface VideoOptions {
  /** The video is listed while a file exists at this path. */
  nasPath: string;
  /** Default: `movie`. */
  libraryType?: LibraryType;
  /** For an episode, the show's title. Default: the file name, or an episode's directory name. */
  title?: string;
  season?: number;
  /** Default: the last number in the file name. */
  episode?: number;
  durationSec?: number;
  width?: number;
  height?: number;
  /** `hevc` cannot be remuxed. Default: `h264`. */
  videoCodec?: string;
  audioTracks?: AudioTrackOptions[];
  /** A local JPEG file. */
  posterPath?: string;
  /** A local directory with one playlist and its segments. Without it, only `raw` opens. */
  hlsDirectory?: string;
}

export interface Video extends VideoOptions {
  libraryType: LibraryType;
  title: string;
  audioTracks: AudioTrackOptions[];
  file: NasFile;
  itemId: number;
  fileId: number;
  /** Equal for the episodes of one show. */
  showId: number;
}

const DEFAULT_AUDIO_TRACKS: AudioTrackOptions[] = [{ codec: "aac_lc", language: "chi" }];

function getTitle({ title, nasPath, libraryType }: VideoOptions): string {
  const { dir, name } = path.posix.parse(nasPath);
  return title ?? (libraryType === "tvshow" ? path.posix.basename(dir) : name);
}

/** The four built-in libraries. They are public, so share rights do not apply. */
export class VideoLibrary {
  private readonly videos: Video[];

  constructor(volume: Volume, videos: VideoOptions[]) {
    const titles = uniq(videos.map(getTitle));
    this.videos = videos.map((video, index) => ({
      ...video,
      libraryType: video.libraryType ?? "movie",
      title: getTitle(video),
      audioTracks: video.audioTracks ?? DEFAULT_AUDIO_TRACKS,
      file: volume.resolvePath(video.nasPath, ADMIN_ACCOUNT),
      // A file id is the next video's item id, so confusing the two plays the wrong video.
      itemId: index + 1,
      fileId: index + 2,
      showId: titles.indexOf(getTitle(video)) + 1,
    }));
  }

  listVideos(libraryType: LibraryType): Video[] {
    return this.videos.filter((video) => video.libraryType === libraryType && video.file.exists());
  }

  findVideo(fileId: unknown): Video | undefined {
    return this.videos.find((video) => video.fileId === fileId && video.file.exists());
  }
}
