import { request as sendRequest, type RequestListener } from "node:http";
import { pipeline } from "node:stream";

/** Forwards like DSM's nginx: it appends the client's address, and answers 502 with HTML. */
export function createReverseProxy(upstreamUrl: string): RequestListener {
  return (request, response) => {
    const addresses = [request.headers["x-forwarded-for"] ?? [], request.socket.remoteAddress];
    const upstreamRequest = sendRequest(upstreamUrl, {
      method: request.method,
      path: request.url,
      headers: { ...request.headers, "x-forwarded-for": addresses.flat().join(", ") },
      agent: false,
    });
    upstreamRequest.on("response", (upstreamResponse) => {
      response.writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.headers);
      pipeline(upstreamResponse, response, () => upstreamRequest.destroy());
    });
    upstreamRequest.on("error", () => {
      if (response.headersSent) response.destroy();
      else response.writeHead(502, { "content-type": "text/html" }).end("<h1>Bad Gateway</h1>");
    });
    request.pipe(upstreamRequest);
  };
}
