import type { IncomingMessage, ServerResponse } from "node:http";
import { pipeline } from "node:stream/promises";
import { isUint8Array } from "node:util/types";
import send from "send";

type ResponseHeaders = Record<string, string>;

export type Envelope =
  { success: true; data?: unknown } | { success: false; error: { code: number; errors?: unknown } };

interface RawResponse {
  status: number;
  headers?: ResponseHeaders;
  body?: string | Uint8Array | NodeJS.ReadableStream;
}

/** A local file, with a Content-Type from its extension. A GET may ask for a range. */
interface FileResponse {
  filePath: string;
  headers?: ResponseHeaders;
}

export type SimulatorResponse =
  | (Envelope & { headers?: ResponseHeaders })
  | RawResponse
  | FileResponse
  | { dropConnection: true };

export function createSuccess(data?: unknown): Envelope {
  return { data, success: true };
}

export function createFailure(code: number, errors?: unknown): Envelope {
  return { error: { code, errors }, success: false };
}

/** The HTML page that DSM's web server sends with an HTTP error status. */
export function createErrorPage(status: number): SimulatorResponse {
  return {
    status,
    headers: { "Content-Type": "text/html" },
    body: `<!DOCTYPE html><html><body><h1>${status}</h1></body></html>`,
  };
}

/** Only `entry.cgi` labels its JSON as JSON. */
function getEnvelopeContentType(message: IncomingMessage): string {
  const isEntryCgi = message.url?.startsWith("/webapi/entry.cgi");
  return `${isEntryCgi ? "application/json" : "text/plain"}; charset="UTF-8"`;
}

export async function writeResponse(
  output: ServerResponse,
  response: SimulatorResponse,
): Promise<void> {
  if ("dropConnection" in response) {
    output.destroy();
    return;
  }
  const { headers = {}, ...content } = response;
  for (const [name, value] of Object.entries(headers)) output.setHeader(name, value);

  if ("success" in content) {
    output.setHeader("Content-Type", getEnvelopeContentType(output.req));
    output.end(JSON.stringify(content));
  } else if ("filePath" in content) {
    send(output.req, encodeURIComponent(content.filePath), {
      acceptRanges: output.req.method !== "POST",
      cacheControl: false,
      dotfiles: "allow",
    }).pipe(output);
  } else {
    const { status, body = "" } = content;
    output.statusCode = status;
    if (typeof body === "string" || isUint8Array(body)) output.end(body);
    else await pipeline(body, output);
  }
}
