import { z } from "zod";
import type { DsmClient } from "../client.ts";
import type { DsmParameters } from "../encoding.ts";
import { isRefusal } from "../refusal.ts";
import { ignoredDataSchema } from "../schemas.ts";
import { sendHttpRequest } from "../transport.ts";
import {
  type AudioTrack,
  hasUnlicensedCodec,
  listAudioTracks,
  selectAudioTrack,
} from "./audioTracks.ts";
import { findVideoFile } from "./fileLookup.ts";
import {
  getStreamProfiles,
  type StreamProfile,
  type StreamQuality,
  type StreamSource,
} from "./qualities.ts";

// The vendor's client opens with the new API family, and streams and closes with the legacy one.
const OPEN_CALL = { api: "SYNO.VideoStation2.Streaming", version: 1, method: "open" };
const STREAM_CALL = { api: "SYNO.VideoStation.Streaming", version: 1, method: "stream" };
const CLOSE_CALL = { ...STREAM_CALL, method: "close" };

const UNKNOWN_FILE_ERROR = 1101;
const UNSUPPORTED_CODEC_ERROR = 1204;
const UNSUPPORTED_HEVC_ERROR = 1211;

/** Longer than for an API call: the NAS can start its transcoder before it answers. */
const PLAYLIST_TIMEOUT_MS = 30_000;

export interface VideoStream {
  id: string;
  format: string;
}

type StreamRefusal =
  | { reason: "audio_codec"; codec: string }
  | { reason: "video_codec" }
  | { reason: "other"; errorNumber: number | null };

/** The NAS refused every profile of a quality. */
export class StreamRefusedError extends Error {
  override readonly name = "StreamRefusedError";
  readonly refusal: StreamRefusal;

  constructor(refusal: StreamRefusal) {
    super(`${OPEN_CALL.api} refused to open a stream: ${JSON.stringify(refusal)}`);
    this.refusal = refusal;
  }
}

const streamSchema = z
  .object({ stream_id: z.string(), format: z.string() })
  .transform(({ stream_id, format }): VideoStream => ({ id: stream_id, format }));

function getFormatParameter(profile: StreamProfile, track: AudioTrack | undefined): DsmParameters {
  const audio = track && { audio_track: track.id };
  if (profile === "remux") return { hls_remux: { ...audio } };
  // `force_open_vte: true` may end another user's transcode.
  return { hls: { force_open_vte: false, profile, ...audio } };
}

function getRefusal(errorNumbers: number[], track: AudioTrack | undefined): StreamRefusal {
  const isCodecRefused = errorNumbers.includes(UNSUPPORTED_CODEC_ERROR);
  if (isCodecRefused && track && hasUnlicensedCodec(track)) {
    return { reason: "audio_codec", codec: track.codec };
  }
  if (isCodecRefused || errorNumbers.includes(UNSUPPORTED_HEVC_ERROR)) {
    return { reason: "video_codec" };
  }
  return { reason: "other", errorNumber: errorNumbers[0] ?? null };
}

function isUnknownFile(error: unknown): boolean {
  return isRefusal(error) && error.errorNumber === UNKNOWN_FILE_ERROR;
}

async function openFirstAcceptedProfile(
  client: DsmClient,
  source: StreamSource,
  quality: StreamQuality,
): Promise<VideoStream> {
  const track = selectAudioTrack(await listAudioTracks(client, source.file.id));
  const errorNumbers: number[] = [];
  for (const profile of getStreamProfiles(source, quality)) {
    const parameters = {
      file: { id: source.file.id, path: "" },
      ...getFormatParameter(profile, track),
    };
    try {
      return await client.sendWriteRequest({ ...OPEN_CALL, parameters }, streamSchema);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      // No other profile would be accepted.
      if (error.code === "permission_denied" || isUnknownFile(error)) throw error;
      errorNumbers.push(error.errorNumber);
    }
  }
  throw new StreamRefusedError(getRefusal(errorNumbers, track));
}

/**
 * Opens an HLS stream, or throws `StreamRefusedError`. It takes no signal: an aborted call would
 * leave a stream open that the caller cannot close.
 */
export async function openStream(
  client: DsmClient,
  source: StreamSource,
  quality: StreamQuality,
): Promise<VideoStream> {
  try {
    return await openFirstAcceptedProfile(client, source, quality);
  } catch (error) {
    // The file has a new id when Video Station has indexed it again since the lookup.
    const { path } = source.file;
    const file = path !== null && isUnknownFile(error) ? await findVideoFile(client, path) : null;
    if (!file) throw error;
    return openFirstAcceptedProfile(client, { ...source, file }, quality);
  }
}

/** Frees the transcoder. Most models run one transcode at a time. */
export function closeStream(client: DsmClient, { id, format }: VideoStream): Promise<void> {
  return client.sendWriteRequest({ ...CLOSE_CALL, parameters: { id, format } }, ignoredDataSchema);
}

export function getPlaylistTarget(client: DsmClient, { id, format }: VideoStream): string {
  return client.getRequestTarget({ ...STREAM_CALL, parameters: { id, format } });
}

/** Returns M3U8 text, whose URIs can contain the sid. `client.http` must add the credentials. */
export async function fetchPlaylist(
  client: DsmClient,
  target: string,
  signal?: AbortSignal,
): Promise<string> {
  const { data } = await sendHttpRequest<string>(
    client.http,
    { url: target, responseType: "text", timeout: PLAYLIST_TIMEOUT_MS, signal },
    "Playlist request",
  );
  // Anything else is an error document, which `parseResponse` throws as a typed error.
  return data.trimStart().startsWith("#EXTM3U")
    ? data
    : client.parseResponse(STREAM_CALL, data, z.never());
}
