import type { DsmRequest } from "../client.ts";
import { createMultipartEnvelope } from "../multipart.ts";

/** DSM takes the task's title from the content, so the file name is a fixed ASCII one. */
export function createTorrentForm(
  fields: Record<string, string | number>,
  fileFieldName: string,
  content: Uint8Array,
): DsmRequest["multipart"] {
  const { contentType, bodyPrefix, bodySuffix } = createMultipartEnvelope({
    boundaryToken: Math.random().toString(36).slice(2),
    fields,
    file: {
      fieldName: fileFieldName,
      name: "upload.torrent",
      contentType: "application/x-bittorrent",
    },
  });

  const encoder = new TextEncoder();
  const prefix = encoder.encode(bodyPrefix);
  const suffix = encoder.encode(bodySuffix);
  const body = new Uint8Array(prefix.length + content.length + suffix.length);
  body.set(prefix);
  body.set(content, prefix.length);
  body.set(suffix, prefix.length + content.length);
  return { contentType, body: body.buffer };
}
