import type { Readable } from "node:stream";
import { sendHttpRequest } from "@homebay/dsm";
import type { AxiosInstance } from "axios";

/** DSM sends some errors with HTTP 200, as JSON or as an HTML page. */
const ERROR_CONTENT_TYPE = /json|^text\//i;

/** Reads only the response head, so a NAS that ignores `range` does not send the whole file. */
export async function assertContentResponse(
  http: AxiosInstance,
  target: string,
  range?: string,
): Promise<void> {
  const { status, headers, data } = await sendHttpRequest<Readable>(
    http,
    { url: target, headers: { Range: range }, responseType: "stream" },
    "Content request",
  );
  data.destroy();
  const contentType = String(headers["content-type"]);
  const expectedStatus = range ? 206 : 200;
  if (status !== expectedStatus || ERROR_CONTENT_TYPE.test(contentType)) {
    throw new Error(`HTTP ${status} with ${contentType}, expected ${expectedStatus} with content`);
  }
}
