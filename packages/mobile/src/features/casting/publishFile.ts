import { getDownloadTarget } from "@homebay/dsm/file-station";
import { type FileEntry, splitFileName } from "@homebay/shared";
import { getVideoResource } from "../../lib/videoResource.ts";
import type { NasConnection } from "../../stores/sessions.ts";
import type { PublishedMedia } from "./castSession.ts";
import { getMediaHeaders } from "./dlna/metadata.ts";

/** Relays one file through the phone. Any LAN host can read a TV's URL, so it holds no sid. */
export async function publishFile(
  nas: Pick<NasConnection, "client" | "openRoute">,
  file: FileEntry,
): Promise<PublishedMedia> {
  const { name, mimeType } = getVideoResource(file.name);
  const resource = {
    target: getDownloadTarget(nas.client, file.path, "download"),
    sizeBytes: file.sizeBytes,
    headers: getMediaHeaders(mimeType),
  };
  const route = await nas.openRoute({ scope: "lan", resources: { [name]: resource } });
  return {
    url: `${await route.getBaseUrl()}/${name}`,
    title: splitFileName(file.name).stem,
    mimeType,
    sizeBytes: file.sizeBytes,
    revoke: route.close,
  };
}
