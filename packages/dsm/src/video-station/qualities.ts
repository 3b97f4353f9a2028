import type { VideoCapabilities } from "./capabilities.ts";
import type { VideoFile } from "./item.ts";

const STREAM_QUALITIES = ["1080p", "720p"] as const;
export type StreamQuality = (typeof STREAM_QUALITIES)[number];

export interface StreamSource {
  file: VideoFile;
  capabilities: VideoCapabilities;
}

/** `remux` copies the video track. The others name transcoding profiles. */
export type StreamProfile = "remux" | "hd_high" | "hd_medium" | "sd_high";

/** H.264 pads 1080 rows to a multiple of 16. */
const MAX_REMUX_SHORT_SIDE = 1_088;

function isRemuxable({ videoCodec, width, height }: VideoFile): boolean {
  if (videoCodec !== "h264" || width === null || height === null) return false;
  return Math.min(width, height) <= MAX_REMUX_SHORT_SIDE;
}

/** Returns the profiles to try, in order. The resolution of a profile depends on the NAS model. */
export function getStreamProfiles(
  { file, capabilities }: StreamSource,
  quality: StreamQuality,
): StreamProfile[] {
  const { canRemux, canTranscode, canTranscodeFullHd } = capabilities;
  if (quality === "720p") return canTranscode ? ["hd_medium", "sd_high"] : [];
  if (canRemux && isRemuxable(file)) return canTranscode ? ["remux", "hd_high"] : ["remux"];
  return canTranscodeFullHd ? ["hd_high"] : [];
}

/** Returns the qualities that the NAS can serve for the file, highest first. */
export function getStreamQualities(source: StreamSource): StreamQuality[] {
  return STREAM_QUALITIES.filter((quality) => getStreamProfiles(source, quality).length > 0);
}
