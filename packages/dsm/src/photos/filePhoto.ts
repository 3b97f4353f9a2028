import { type FileEntry, getParentPath } from "@homebay/shared";
import dayjs from "dayjs";
import type { DsmClient } from "../client.ts";
import { getDownloadTarget, getThumbnailTarget } from "../file-station/index.ts";
import type { Photo } from "./library.ts";

/** Needs no photo package. File Station knows no capture time, so the date is that of the file. */
export function convertFileToPhoto(client: DsmClient, entry: FileEntry): Photo {
  const { path, name, sizeBytes, mtime } = entry;
  const isVideo = entry.type === "video";
  const original = getDownloadTarget(client, path, "open");
  return {
    id: path,
    name,
    isVideo,
    day: dayjs(mtime).format("YYYY-MM-DD"),
    time: dayjs(mtime).format("HH:mm"),
    sizeBytes,
    resolution: null,
    durationSec: null,
    directoryPath: getParentPath(path),
    revision: `${mtime}:${sizeBytes}`,
    targets: {
      thumbnail: getThumbnailTarget(client, path, "small"),
      preview: getThumbnailTarget(client, path, "large"),
      original,
      videos: isVideo ? [{ target: original, fileName: name }] : [],
    },
  };
}
