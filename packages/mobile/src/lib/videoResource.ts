import { getFileExtension } from "@homebay/shared";

const MIME_TYPES: Partial<Record<string, string>> = {
  "3gp": "video/3gpp",
  avi: "video/x-msvideo",
  flv: "video/x-flv",
  m2ts: "video/mp2t",
  m4v: "video/mp4",
  mkv: "video/x-matroska",
  mov: "video/quicktime",
  mp4: "video/mp4",
  mpeg: "video/mpeg",
  mpg: "video/mpeg",
  mts: "video/mp2t",
  rm: "application/vnd.rn-realmedia",
  rmvb: "application/vnd.rn-realmedia-vbr",
  ts: "video/mp2t",
  vob: "video/mpeg",
  webm: "video/webm",
  wmv: "video/x-ms-wmv",
};

/**
 * Returns how a video appears on a proxy route. Players and TVs choose a demuxer by extension and
 * MIME type, and some TVs reject a URL that is not ASCII.
 */
export function getVideoResource(fileName: string): { name: string; mimeType: string } {
  const extension = getFileExtension(fileName);
  const mimeType = Object.hasOwn(MIME_TYPES, extension) ? MIME_TYPES[extension] : undefined;
  return mimeType
    ? { name: `media.${extension}`, mimeType }
    : { name: "media", mimeType: "application/octet-stream" };
}
