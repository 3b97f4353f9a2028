import type { IncomingHttpHeaders, OutgoingHttpHeaders } from "node:http";

import type { HeaderMap, ProxyRoute } from "@homebay/mobile/modules/nas-proxy/src/types.ts";

const HOP_BY_HOP_HEADERS = [
  "connection",
  "keep-alive",
  "proxy-authorization",
  "proxy-connection",
  "te",
  "trailer",
  "transfer-encoding",
  "upgrade",
];
const DROPPED_REQUEST_HEADERS = [...HOP_BY_HOP_HEADERS, "content-length", "cookie", "expect"];
const DROPPED_RESPONSE_HEADERS = [...HOP_BY_HOP_HEADERS, "cache-control", "set-cookie"];
const LAN_REQUEST_HEADERS = ["range"];
const LAN_RESPONSE_HEADERS = ["accept-ranges", "content-length", "content-range", "content-type"];

function filterHeaders(
  headers: IncomingHttpHeaders,
  isKept: (name: string) => boolean,
): OutgoingHttpHeaders {
  return Object.fromEntries(Object.entries(headers).filter(([name]) => isKept(name)));
}

export function lowerCaseNames(headers: HeaderMap = {}): HeaderMap {
  return Object.fromEntries(
    Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]),
  );
}

export function appendQuery(target: string, query: string | undefined): string {
  if (!query) return target;
  return `${target}${target.includes("?") ? "&" : "?"}${query}`;
}

export function rewriteRequestHeaders(
  headers: IncomingHttpHeaders,
  route: ProxyRoute,
): OutgoingHttpHeaders {
  const { host, port } = route.upstream;
  return {
    ...filterHeaders(headers, (name) =>
      route.scope === "lan"
        ? LAN_REQUEST_HEADERS.includes(name)
        : !DROPPED_REQUEST_HEADERS.includes(name),
    ),
    host: `${host.includes(":") ? `[${host}]` : host}:${port}`,
    // Byte ranges and sizes of a resource refer to the uncompressed file.
    ...(route.resources && { "accept-encoding": "identity" }),
    ...lowerCaseNames(route.headers),
  };
}

export function rewriteResponseHeaders(
  headers: IncomingHttpHeaders,
  route: ProxyRoute,
): OutgoingHttpHeaders {
  return filterHeaders(headers, (name) =>
    route.scope === "lan"
      ? LAN_RESPONSE_HEADERS.includes(name)
      : !DROPPED_RESPONSE_HEADERS.includes(name) && !name.startsWith("x-proxy-"),
  );
}
