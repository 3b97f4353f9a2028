import { uniqBy } from "es-toolkit";
import type { SsdpReply, SsdpSearch } from "../../../../modules/nas-proxy/src/ssdp.ts";
import { type HttpLocation, parseHttpLocation } from "./httpLocation.ts";

export const SSDP_MULTICAST_ADDRESS = "239.255.255.250";

const SSDP_PORT = 1900;
const SEARCH_TARGETS = [
  "urn:schemas-upnp-org:device:MediaRenderer:1",
  "urn:schemas-upnp-org:service:AVTransport:1",
];
/** UDP over Wi-Fi loses datagrams. */
const SEND_COUNT = 3;
const MAX_RENDERER_COUNT = 32;

/** A device waits up to `maxDelaySec` before it answers. */
export function createSsdpSearch(host: string, maxDelaySec: number): SsdpSearch {
  const datagrams = SEARCH_TARGETS.map((target) =>
    [
      "M-SEARCH * HTTP/1.1",
      // Renderers ignore a unicast search that names their own address here.
      `HOST: ${SSDP_MULTICAST_ADDRESS}:${SSDP_PORT}`,
      'MAN: "ssdp:discover"',
      `MX: ${maxDelaySec}`,
      `ST: ${target}`,
      "\r\n",
    ].join("\r\n"),
  );
  return {
    host,
    port: SSDP_PORT,
    datagrams: Array.from({ length: SEND_COUNT }, () => datagrams).flat(),
    timeoutMs: (maxDelaySec + 0.5) * 1_000,
  };
}

function parseLocation({ address, text }: SsdpReply): HttpLocation | null {
  if (!/^HTTP\/1\.[01] 200\b/.test(text)) return null;
  const location = parseHttpLocation(/^location[ \t]*:(.*)$/im.exec(text)?.[1]?.trim() ?? "");
  // A reply must not direct the phone at another host.
  return location?.host === address ? location : null;
}

/** Returns the distinct description locations. One TV can run several renderers. */
export function parseSsdpReplies(replies: readonly SsdpReply[]): HttpLocation[] {
  const locations = replies.flatMap((reply) => parseLocation(reply) ?? []);
  return uniqBy(locations, (location) => JSON.stringify(location)).slice(0, MAX_RENDERER_COUNT);
}
