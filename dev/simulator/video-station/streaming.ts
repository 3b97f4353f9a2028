import { createHash, randomBytes } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { stringify } from "node:querystring";
import { isPlainObject } from "es-toolkit";
import type { SimulatorRequest } from "../http/request.ts";
import {
  createErrorPage,
  createSuccess,
  type Envelope,
  type SimulatorResponse,
} from "../http/response.ts";
import type { ApiCall } from "../webapi/api.ts";
import { ApiError } from "../webapi/errors.ts";
import type { ParameterReader } from "../webapi/parameters.ts";
import type { Video, VideoLibrary } from "./library.ts";

export interface StreamingSupport {
  canRemux: boolean;
  canTranscode: boolean;
}

const STREAM_ERROR = {
  unknownFile: 1101,
  // DSM's code for this case is unknown, so a client must not depend on it.
  cannotConvert: 1299,
  unsupportedAudioCodec: 1204,
  cannotRemuxHevc: 1211,
} as const;

const FORMATS = ["raw", "hls_remux", "hls"] as const;
const PROFILES = ["hd_high", "hd_medium", "hd_low", "sd_high", "sd_medium"];
const UNSUPPORTED_AUDIO_CODECS = ["dts", "eac3", "truehd"];
const SEGMENT_LINE = /^[^#\s].*$/gm;

type Format = (typeof FORMATS)[number];

function getObjectParameter(parameters: ParameterReader, name: string): Record<string, unknown> {
  const value = parameters.getJson(name);
  if (!isPlainObject(value)) throw parameters.createError(name);
  return value;
}

function assertConvertible(
  video: Video,
  format: Format,
  support: StreamingSupport,
  parameters: ParameterReader,
): void {
  const { profile, audio_track: trackId } = getObjectParameter(parameters, format);
  const track = video.audioTracks.find((_, index) => index + 1 === (trackId ?? 1));
  const isProfileValid = format === "hls_remux" || PROFILES.some((name) => name === profile);
  if (!isProfileValid || (trackId !== undefined && !track)) throw parameters.createError(format);

  if (track && UNSUPPORTED_AUDIO_CODECS.includes(track.codec)) {
    throw new ApiError(STREAM_ERROR.unsupportedAudioCodec);
  }
  if (format === "hls_remux" && video.videoCodec === "hevc")
    throw new ApiError(STREAM_ERROR.cannotRemuxHevc);
  const isSupported = format === "hls" ? support.canTranscode : support.canRemux;
  if (!isSupported || !video.hlsDirectory) throw new ApiError(STREAM_ERROR.cannotConvert);
}

/** An absolute URL from the `Host` header. It repeats the playlist's parameters, `_sid` included. */
function getSegmentUrl(
  { protocol, headers, pathname, parameters }: SimulatorRequest,
  index: number,
): string {
  return `${protocol}//${headers.host ?? ""}${pathname}?${stringify({ ...parameters, fragment_id: index })}`;
}

/** Every profile serves the same segments: the simulator does not transcode. */
function getHlsResource(hlsDirectory: string, { request, parameters }: ApiCall): SimulatorResponse {
  const playlistName = readdirSync(hlsDirectory).find((name) => name.endsWith(".m3u8"));
  if (!playlistName) throw new Error(`hlsDirectory ${hlsDirectory} contains no .m3u8 file`);
  const playlist = readFileSync(path.join(hlsDirectory, playlistName), "utf8");
  const segmentNames: string[] = playlist.match(SEGMENT_LINE) ?? [];

  if (parameters.has("fragment_id")) {
    const segmentName = segmentNames[parameters.getNumber("fragment_id")];
    if (!segmentName) return createErrorPage(404);
    return {
      filePath: path.join(hlsDirectory, segmentName),
      headers: { "Content-Type": "video/mp2t" },
    };
  }
  return {
    status: 200,
    headers: { "Content-Type": "application/vnd.apple.mpegurl" },
    body: playlist.replace(SEGMENT_LINE, (name) =>
      getSegmentUrl(request, segmentNames.indexOf(name)),
    ),
  };
}

export class StreamStore {
  private readonly streams = new Map<string, { video: Video; format: Format }>();
  private readonly library: VideoLibrary;
  private readonly support: StreamingSupport;

  constructor(library: VideoLibrary, support: StreamingSupport) {
    this.library = library;
    this.support = support;
  }

  openStream({ parameters }: ApiCall): Envelope {
    const [format, ...otherFormats] = FORMATS.filter((name) => parameters.has(name));
    if (!format || otherFormats.length > 0) throw parameters.createError(format ?? "raw");
    const video = this.library.findVideo(getObjectParameter(parameters, "file").id);
    if (!video) throw new ApiError(STREAM_ERROR.unknownFile);
    if (format !== "raw") assertConvertible(video, format, this.support, parameters);

    const pathDigest = createHash("md5").update(video.file.realPath).digest("hex");
    const streamId = `${pathDigest}_${randomBytes(4).toString("hex")}`;
    this.streams.set(streamId, { video, format });
    return createSuccess({ format, stream_id: streamId });
  }

  readStream(call: ApiCall): SimulatorResponse {
    const stream = this.streams.get(call.parameters.getString("id"));
    if (stream?.format !== call.parameters.getEnum("format", FORMATS)) return createErrorPage(404);
    const { hlsDirectory, file } = stream.video;
    return hlsDirectory && stream.format !== "raw"
      ? getHlsResource(hlsDirectory, call)
      : { filePath: file.localPath };
  }

  closeStream({ parameters }: ApiCall): Envelope {
    parameters.getEnum("format", FORMATS);
    this.streams.delete(parameters.getString("id"));
    return createSuccess({});
  }
}

/** `id` is a file id. Track ids are strings here, although `open` takes a number. */
export function listAudioTracks(library: VideoLibrary, parameters: ParameterReader): Envelope {
  const video = library.findVideo(parameters.getNumber("id"));
  if (!video) throw new ApiError(STREAM_ERROR.unknownFile);
  const trackinfo = video.audioTracks.map(({ codec, language }, index) => ({
    bitrate: 128_000,
    channel: 2,
    channel_layout: "stereo",
    codec,
    codec_raw: codec,
    frequency: 48_000,
    id: String(index + 1),
    is_default: index === 0,
    language,
    profile: "",
    sample_rate: 48_000,
    track: String(index + 1),
  }));
  return createSuccess({ trackinfo });
}
