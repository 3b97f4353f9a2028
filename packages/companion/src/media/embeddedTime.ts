import type { FileHandle } from "node:fs/promises";
import { getFileExtension } from "@homebay/shared";
import ExifReader from "exifreader";
import type { Mounts } from "../file-index/mounts.ts";
import type { IndexedFile } from "../repositories/files.ts";
import { type CaptureTime, parseMetadataTime } from "./captureTime.ts";
import { readBytes } from "./readBytes.ts";
import { hasMediaSignature } from "./signature.ts";
import { readVideoMetadata } from "./videoMetadata.ts";

const IMAGE_HEADER_BYTES = 128 * 1024;
/** These formats can store EXIF anywhere in the file, so the library has to do the reading. */
const CONTAINER_EXTENSIONS = ["heic", "heif", "avif", "webp"];

/** A new buffer for each of many files would pile up tens of megabytes between collections. */
const idleBuffers: Buffer[] = [];

async function readImageTime(file: FileHandle, localPath: string): Promise<CaptureTime | null> {
  const buffer = idleBuffers.pop() ?? Buffer.alloc(IMAGE_HEADER_BYTES);
  const header = await readBytes(file, buffer);
  const options = {
    expanded: true as const,
    includeTags: { exif: ["DateTimeOriginal", "DateTimeDigitized"] },
  };
  try {
    const tags = CONTAINER_EXTENSIONS.includes(getFileExtension(localPath))
      ? await ExifReader.load(localPath, { ...options, length: "auto", includeOffsets: true })
      : ExifReader.load(header, options);
    const tag = tags.exif?.DateTimeOriginal ?? tags.exif?.DateTimeDigitized;
    return parseMetadataTime(tag?.description ?? "");
  } catch {
    // The library throws for an unknown format and for an image without metadata.
    return null;
  } finally {
    idleBuffers.push(buffer);
  }
}

async function readVideoTime(file: FileHandle): Promise<CaptureTime | null> {
  // MediaInfo would read far into an unfinished download, looking for a header.
  if (!(await hasMediaSignature(file, "video"))) return null;
  const track = await readVideoMetadata(file);
  const localTime = track?.extra?.com_apple_quicktime_creationdate ?? track?.Recorded_Date;
  // In other containers the encoding date is that of the last remux.
  const isMp4 = track?.Format === "MPEG-4" || track?.Format === "QuickTime";
  return (
    (typeof localTime === "string" ? parseMetadataTime(localTime) : null) ??
    (isMp4 ? parseMetadataTime(track.Encoded_Date ?? "") : null)
  );
}

/** Reads the capture time from the metadata of an image or a video. */
export function readEmbeddedTime(
  mounts: Mounts,
  { path, type }: IndexedFile,
): Promise<CaptureTime | null> {
  return mounts.readFile(path, (file) =>
    type === "image" ? readImageTime(file, mounts.getLocalPath(path)) : readVideoTime(file),
  );
}
