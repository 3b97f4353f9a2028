import { z } from "zod";
import type { DsmClient } from "../client.ts";

export interface VideoCapabilities {
  canRemux: boolean;
  canTranscode: boolean;
  canTranscodeFullHd: boolean;
}

const flagSchema = z.boolean().catch(false);
const capabilitiesSchema = z
  .object({
    support_remux: flagSchema,
    support_transcode: flagSchema,
    support_fhd_hardware_transcode: flagSchema,
  })
  .transform((flags): VideoCapabilities => ({
    canRemux: flags.support_remux,
    canTranscode: flags.support_transcode,
    canTranscodeFullHd: flags.support_fhd_hardware_transcode,
  }));

/** An installed package does not imply transcoding: it depends on the NAS model. */
export function getVideoCapabilities(
  client: DsmClient,
  signal?: AbortSignal,
): Promise<VideoCapabilities> {
  const request = { api: "SYNO.VideoStation.Info", version: 1, method: "getinfo", signal };
  return client.sendReadRequest(request, capabilitiesSchema);
}
