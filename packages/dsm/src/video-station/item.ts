import { z } from "zod";
import { createListSchema, numericSchema, optionalNumericSchema } from "../schemas.ts";

/**
 * Item ids and file ids overlap, and DSM streams a different video for the wrong kind without an
 * error. The brand makes that mistake a type error.
 */
export const fileIdSchema = numericSchema.brand<"VideoFileId">();
export type VideoFileId = z.infer<typeof fileIdSchema>;

export interface VideoFile {
  /** Changes when Video Station indexes the file again, so it is never persisted. */
  id: VideoFileId;
  /** Path on the NAS, such as `/volume1/video/a.mkv`. */
  realPath: string;
  /** File Station path. A directory listing omits it. */
  path: string | null;
  durationSec: number | null;
  /** ffmpeg's name, such as `h264`. */
  videoCodec: string | null;
  width: number | null;
  height: number | null;
}

/** Opaque. The three fields together identify one image. */
export interface Poster {
  itemId: number;
  itemType: string;
  revision: string;
}

export interface LibraryItem {
  id: number;
  title: string;
  year: number | null;
  poster: Poster | null;
  /** Empty for a show; several for a movie in parts or versions. */
  files: VideoFile[];
}

/** `title` is the episode's own, and empty when Video Station found none. */
export interface Episode extends LibraryItem {
  seasonNumber: number;
  episodeNumber: number;
}

/** The `additional` keys that a `LibraryItem` needs. */
export const ITEM_FIELDS = ["file", "poster_mtime"];

export const EPISODE_ITEM_TYPE = "tvshow_episode";

const durationSchema = z
  .string()
  .regex(/^\d+:\d+:\d+$/)
  .transform((text) => text.split(":").reduce((total, part) => total * 60 + Number(part), 0));

const videoFileSchema = z
  .object({
    id: fileIdSchema,
    path: z.string(),
    sharepath: z.string().nullable().catch(null),
    duration: durationSchema.nullable().catch(null),
    video_codec: z.string().min(1).nullable().catch(null),
    resolutionx: optionalNumericSchema,
    resolutiony: optionalNumericSchema,
  })
  .transform((file): VideoFile => ({
    id: file.id,
    realPath: file.path,
    path: file.sharepath,
    durationSec: file.duration,
    videoCodec: file.video_codec,
    width: file.resolutionx,
    height: file.resolutiony,
  }));

export const rawItemSchema = z.object({
  id: z.number(),
  title: z.string().catch(""),
  tagline: z.string().catch(""),
  original_available: z.string().catch(""),
  season: z.number().catch(0),
  episode: z.number().catch(0),
  additional: z
    .object({ file: createListSchema(videoFileSchema), poster_mtime: z.string().catch("") })
    .nullish(),
});
export type RawItem = z.infer<typeof rawItemSchema>;

export function toLibraryItem(rawItem: RawItem, itemType: string): LibraryItem {
  const { id, title, additional } = rawItem;
  const revision = additional?.poster_mtime;
  return {
    id,
    title,
    year: Number(rawItem.original_available.slice(0, 4)) || null,
    poster: revision ? { itemId: id, itemType, revision } : null,
    files: additional?.file ?? [],
  };
}

export function toEpisode(rawItem: RawItem): Episode {
  return {
    ...toLibraryItem(rawItem, EPISODE_ITEM_TYPE),
    title: rawItem.tagline,
    seasonNumber: rawItem.season,
    episodeNumber: rawItem.episode,
  };
}
