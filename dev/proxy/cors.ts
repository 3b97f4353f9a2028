import type { IncomingMessage, ServerResponse } from "node:http";

export function hasAllowedOrigin(request: IncomingMessage, allowedOrigins: string[]): boolean {
  return allowedOrigins.includes(request.headers.origin ?? "");
}

/** Lets the request's origin read the response. Returns true after answering a preflight request. */
export function applyCors(request: IncomingMessage, response: ServerResponse): boolean {
  response.setHeader("access-control-allow-origin", request.headers.origin ?? "");
  response.setHeader("access-control-expose-headers", "*");
  if (request.method !== "OPTIONS") return false;
  response.writeHead(204, {
    "access-control-allow-methods": "*",
    "access-control-allow-headers": request.headers["access-control-request-headers"] ?? "",
    "access-control-max-age": "600",
  });
  response.end();
  return true;
}
