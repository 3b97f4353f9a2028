import { z } from "zod";
import { optionalNumericSchema } from "../schemas.ts";
import type { Photo, PhotoTargets } from "./library.ts";
import { getPhotoStationTarget } from "./photoStationRequest.ts";

/** The EXIF time, which has no zone. A camera without a clock writes zeros. */
const TAKEN_DATE_PATTERN = /^[12]\d{3}-\d\d-\d\d \d\d:\d\d/;

const thumbnailSchema = z.object({ mtime: z.number() }).optional().catch(undefined);
const additionalSchema = z.object({
  thumb_size: z
    .object({ small: thumbnailSchema, large: thumbnailSchema, sig: z.string().optional() })
    .nullable()
    .catch(null),
  video_quality: z.array(z.object({ id: z.string(), container: z.string() })).catch([]),
});
const itemSchema = z.object({
  id: z.string(),
  type: z.string(),
  info: z.object({
    name: z.string(),
    takendate: z.string().regex(TAKEN_DATE_PATTERN).nullable().catch(null),
    size: optionalNumericSchema,
    resolutionx: optionalNumericSchema,
    resolutiony: optionalNumericSchema,
  }),
  thumbnail_status: z.string().catch(""),
  additional: additionalSchema.nullable().catch(null),
});
type Item = z.infer<typeof itemSchema>;

function getThumbnailTarget(item: Item, sizes: ("small" | "large")[]): string | null {
  const availableSizes = item.thumbnail_status.split(",");
  const size = sizes.find((candidate) => availableSizes.includes(candidate));
  if (!size) return null;
  const thumbnails = item.additional?.thumb_size;
  return getPhotoStationTarget({
    api: "SYNO.PhotoStation.Thumb",
    method: "get",
    parameters: { id: item.id, size, mtime: thumbnails?.[size]?.mtime, thumb_sig: thumbnails?.sig },
  });
}

function getTargets(item: Item): PhotoTargets {
  const { id, info, additional } = item;
  const isVideo = item.type === "video";
  const api = "SYNO.PhotoStation.Download";
  const method = isVideo ? "getvideo" : "getphoto";
  const original = getPhotoStationTarget({ api, method, parameters: { id, download: true } });
  // Photo Station also converts to Flash video, which an iPhone cannot play.
  const quality = additional?.video_quality.find(({ container }) => container !== "flv");
  const stream =
    quality && getPhotoStationTarget({ api, method, parameters: { id, quality_id: quality.id } });
  const streams = stream ? [{ target: stream, fileName: "stream.mp4" }] : [];

  return {
    thumbnail: getThumbnailTarget(item, ["small", "large"]),
    preview: getThumbnailTarget(item, ["large"]),
    original,
    videos: isVideo ? [...streams, { target: original, fileName: info.name }] : [],
  };
}

export const photoStationItemSchema = itemSchema.transform((item): Photo => {
  const { name, takendate, size, resolutionx: width, resolutiony: height } = item.info;
  return {
    id: `photoStation/${item.id}`,
    name,
    isVideo: item.type === "video",
    day: takendate?.slice(0, 10) ?? null,
    time: takendate?.slice(11, 16) ?? null,
    sizeBytes: size,
    resolution: width && height ? { width, height } : null,
    durationSec: null,
    targets: getTargets(item),
  };
});
