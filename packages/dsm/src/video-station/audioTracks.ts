import { z } from "zod";
import type { DsmClient } from "../client.ts";
import { createListSchema, numericSchema } from "../schemas.ts";
import type { VideoFileId } from "./item.ts";

export interface AudioTrack {
  id: number;
  /** ffmpeg's name, such as `dts`. */
  codec: string;
  isDefault: boolean;
}

/** The stock package refuses to convert these. */
const UNLICENSED_CODEC_PATTERN = /^(dts|eac3|truehd)/;

/** Video Station omits `data` when it has nothing to report. */
const audioTracksSchema = z
  .object({
    trackinfo: createListSchema(
      z
        .object({
          id: numericSchema,
          codec: z.string().catch(""),
          is_default: z.boolean().catch(false),
        })
        .transform(({ id, codec, is_default }): AudioTrack => ({
          id,
          codec,
          isDefault: is_default,
        })),
    ),
  })
  .default({ trackinfo: [] });

export async function listAudioTracks(
  client: DsmClient,
  fileId: VideoFileId,
  signal?: AbortSignal,
): Promise<AudioTrack[]> {
  const call = { api: "SYNO.VideoStation.AudioTrack", version: 1, method: "list" };
  const request = { ...call, parameters: { id: fileId }, signal };
  return (await client.sendReadRequest(request, audioTracksSchema)).trackinfo;
}

export function hasUnlicensedCodec(track: AudioTrack): boolean {
  return UNLICENSED_CODEC_PATTERN.test(track.codec);
}

/** An unlicensed track is still the last choice, because owners patch the restriction out. */
export function selectAudioTrack(tracks: AudioTrack[]): AudioTrack | undefined {
  const licensedTracks = tracks.filter((track) => !hasUnlicensedCodec(track));
  const candidates = licensedTracks.length > 0 ? licensedTracks : tracks;
  return candidates.find((track) => track.isDefault) ?? candidates[0];
}
