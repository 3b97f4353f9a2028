import type { HeaderMap } from "../../../../modules/nas-proxy/src/types.ts";
import type { ReceiverMedia } from "../receiver.ts";
import { buildXml } from "./xml.ts";

/** `DLNA.ORG_OP=01` declares seeking by byte range. */
const CONTENT_FEATURES =
  "DLNA.ORG_OP=01;DLNA.ORG_CI=0;DLNA.ORG_FLAGS=01700000000000000000000000000000";

/** The media response's headers. LG TVs require the same MIME type as in the metadata. */
export function getMediaHeaders(mimeType: string): HeaderMap {
  return {
    "Content-Type": mimeType,
    "Accept-Ranges": "bytes",
    "transferMode.dlna.org": "Streaming",
    "contentFeatures.dlna.org": CONTENT_FEATURES,
  };
}

/** Returns the DIDL-Lite document for `CurrentURIMetaData`. */
export function buildMetadata({ url, title, mimeType }: ReceiverMedia): string {
  return buildXml({
    "DIDL-Lite": {
      "@xmlns": "urn:schemas-upnp-org:metadata-1-0/DIDL-Lite/",
      "@xmlns:dc": "http://purl.org/dc/elements/1.1/",
      "@xmlns:upnp": "urn:schemas-upnp-org:metadata-1-0/upnp/",
      item: {
        "@id": "0",
        "@parentID": "-1",
        "@restricted": "1",
        "dc:title": title,
        "upnp:class": "object.item.videoItem",
        res: { "@protocolInfo": `http-get:*:${mimeType}:${CONTENT_FEATURES}`, "#text": url },
      },
    },
  });
}
