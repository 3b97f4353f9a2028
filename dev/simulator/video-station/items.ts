import { statSync } from "node:fs";
import path from "node:path";
import { toEpochSeconds } from "../nasTime.ts";
import type { Video } from "./library.ts";

const POSTER_MTIME = "2026-03-14 09:26:53.589793";
const MAPPER_ID_OFFSET = 2;

/** `1:11:05`: the hours are not padded. */
function formatDuration(durationSec: number): string {
  return new Date(durationSec * 1000).toISOString().slice(11, 19).replace(/^0/, "");
}

function describeVideoFile(video: Video): object {
  const { file, durationSec = 60, width = 1920, height = 1080, videoCodec = "h264" } = video;
  const { size } = statSync(file.localPath);
  return {
    audio_bitrate: 0,
    audio_codec: video.audioTracks[0]?.codec ?? "",
    channel: 2,
    container_type: /\.(mkv|webm)$/i.test(file.name) ? "matroska,webm" : "mp4",
    display_x: width,
    display_y: height,
    duration: formatDuration(durationSec),
    filesize: size,
    frame_bitrate: Math.round((size * 8) / durationSec),
    frequency: 48_000,
    id: video.fileId,
    path: file.realPath,
    position: 0,
    resolutionx: width,
    resolutiony: height,
    rotation: 0,
    video_bitrate: 0,
    video_codec: videoCodec,
  };
}

function getCommonFields(video: Video, additionalKeys: string[], extraFields: object): object {
  const hasPoster = additionalKeys.includes("poster_mtime") && video.posterPath !== undefined;
  return {
    additional: {
      ...(hasPoster && { poster_mtime: POSTER_MTIME }),
      ...(additionalKeys.includes("watched_ratio") && { watched_ratio: 0 }),
      ...extraFields,
    },
    create_time: toEpochSeconds(statSync(video.file.localPath).mtimeMs),
    library_id: 0,
    mapper_id: video.itemId + MAPPER_ID_OFFSET,
    sort_title: video.title,
    title: video.title,
  };
}

function getItemFields(video: Video): object {
  const fields = { id: video.itemId, last_watched: 0, tagline: "" };
  if (video.libraryType !== "tvshow") return fields;
  const lastNumber = /(\d+)\D*$/.exec(path.parse(video.file.name).name)?.[1];
  const episode = video.episode ?? Number(lastNumber ?? 0);
  return { ...fields, episode, season: video.season ?? 1, tvshow_id: video.showId };
}

export function describeItem(video: Video, additionalKeys: string[]): object {
  const extraFields = additionalKeys.includes("file")
    ? { file: [{ ...describeVideoFile(video), sharepath: video.file.nasPath }] }
    : {};
  return { ...getCommonFields(video, additionalKeys, extraFields), ...getItemFields(video) };
}

/** A show has no files. It takes its poster from `firstEpisode`. */
export function describeShow(firstEpisode: Video, additionalKeys: string[]): object {
  return { ...getCommonFields(firstEpisode, additionalKeys, {}), id: firstEpisode.showId };
}

/** In a Folder listing the file id is a string, and the nested file has no `sharepath`. */
export function describeFileEntry(video: Video, additionalKeys: string[]): object {
  const metadata = {
    ...getCommonFields(video, additionalKeys, { file: [describeVideoFile(video)] }),
    ...getItemFields(video),
  };
  return {
    additional: { metadata },
    id: String(video.fileId),
    path: video.file.realPath,
    sharepath: video.file.nasPath,
    title: video.file.name,
    type: "file",
  };
}
