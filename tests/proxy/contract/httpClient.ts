import { once } from "node:events";
import http from "node:http";
import net from "node:net";
import { buffer } from "node:stream/consumers";

/** Starts a request that the test writes, ends or destroys by itself. */
export function startRequest(url: string, options: http.RequestOptions = {}) {
  return http.request(url, { agent: false, ...options }).on("error", () => {});
}

export async function waitForResponse(request: http.ClientRequest) {
  const [response] = await once(request, "response");
  return response as http.IncomingMessage;
}

/** Uses `node:http`, because Node's `fetch` accepts a truncated chunked body. */
export async function sendRequest(
  url: string,
  { body, ...options }: http.RequestOptions & { body?: string | Buffer } = {},
) {
  const method = body === undefined ? "GET" : "POST";
  const response = await waitForResponse(startRequest(url, { method, ...options }).end(body));
  const bytes = await buffer(response);
  return { status: response.statusCode, headers: response.headers, bytes, body: bytes.toString() };
}

/** Writes `text` to the port of `url`, and returns what arrives until the proxy closes. */
export function sendRawText(url: string, text: string) {
  return new Promise<string>((resolve) => {
    let reply = "";
    net
      .connect(Number(new URL(url).port), "127.0.0.1")
      .on("data", (bytes) => (reply += bytes.toString()))
      .on("error", () => {})
      .on("close", () => resolve(reply))
      .write(text);
  });
}
