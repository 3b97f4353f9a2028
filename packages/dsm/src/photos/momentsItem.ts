import { uniqBy } from "es-toolkit";
import { z } from "zod";
import type { DsmClient } from "../client.ts";
import { optionalNumericSchema } from "../schemas.ts";
import type { MomentsLibraryId, Photo, PhotoTargets, VideoTarget } from "./library.ts";

export const MOMENTS_API_PREFIXES = { personal: "SYNO.Photo", shared: "SYNO.PhotoTeam" };

const thumbnailSchema = z.object({
  unit_id: z.number(),
  cache_key: z.string(),
  sm: z.string().optional(),
  xl: z.string().optional(),
});
const conversionSchema = z.object({
  quality: z.string(),
  metadata: z.object({ duration: z.number() }).nullable().catch(null),
});
const additionalSchema = z.object({
  thumbnail: thumbnailSchema.nullable().catch(null),
  resolution: z.object({ width: z.number(), height: z.number() }).nullable().catch(null),
  video_convert: z.array(conversionSchema).catch([]),
});

export const momentsItemSchema = z.object({
  id: z.number(),
  filename: z.string(),
  filesize: optionalNumericSchema,
  type: z.string().catch(""),
  // The camera's local time in seconds, encoded as if it were UTC.
  time: z.number(),
  additional: additionalSchema.nullable().catch(null),
});
export type MomentsItem = z.infer<typeof momentsItemSchema>;

/** The two ids are equal in every recording, so it is unknown which one `Streaming` takes. */
function getStreamTargets(client: DsmClient, apiPrefix: string, item: MomentsItem): VideoTarget[] {
  const api = `${apiPrefix}.Streaming`;
  const quality = item.additional?.video_convert[0]?.quality;
  if (quality === undefined || !client.hasApi(api, 1)) return [];
  const references = [
    { id: item.id, type: "item" },
    { id: item.additional?.thumbnail?.unit_id ?? item.id, type: "unit" },
  ];
  return uniqBy(references, ({ id }) => id).map((reference) => ({
    target: client.getRequestTarget({
      api,
      version: 1,
      method: "streaming",
      parameters: { ...reference, quality, use_mov: true },
    }),
    fileName: "stream.mp4",
  }));
}

function getTargets(client: DsmClient, apiPrefix: string, item: MomentsItem): PhotoTargets {
  const thumbnail = item.additional?.thumbnail;

  function getThumbnailTarget(sizes: ("sm" | "xl")[]): string | null {
    const size = sizes.find((candidate) => thumbnail?.[candidate] === "ready");
    if (!thumbnail || !size) return null;
    return client.getRequestTarget({
      api: `${apiPrefix}.Thumbnail`,
      version: 1,
      method: "get",
      parameters: { id: thumbnail.unit_id, cache_key: thumbnail.cache_key, type: "unit", size },
    });
  }

  const original = client.getRequestTarget({
    api: `${apiPrefix}.Browse.Item`,
    version: 2,
    method: "download",
    parameters: { id: [item.id], force_download: true, is_folder: false },
  });

  return {
    thumbnail: getThumbnailTarget(["sm", "xl"]),
    preview: getThumbnailTarget(["xl"]),
    original,
    videos:
      item.type === "video"
        ? [
            ...getStreamTargets(client, apiPrefix, item),
            { target: original, fileName: item.filename },
          ]
        : [],
  };
}

/** Every type except `video`, such as a live photo or a burst, becomes a still image. */
export function convertMomentsItem(
  client: DsmClient,
  libraryId: MomentsLibraryId,
  item: MomentsItem,
): Photo {
  const takenAt = new Date(item.time * 1000).toISOString();
  const durationMs = item.additional?.video_convert[0]?.metadata?.duration;
  return {
    id: `${libraryId}/${item.id}`,
    name: item.filename,
    isVideo: item.type === "video",
    day: takenAt.slice(0, 10),
    time: takenAt.slice(11, 16),
    sizeBytes: item.filesize,
    resolution: item.additional?.resolution ?? null,
    durationSec: durationMs ? durationMs / 1000 : null,
    targets: getTargets(client, MOMENTS_API_PREFIXES[libraryId], item),
  };
}
