import { Buffer } from "node:buffer";
import http from "node:http";
import { finished } from "node:stream/promises";

import type { ProxyRoute } from "@homebay/mobile/modules/nas-proxy/src/types.ts";
import { ConnectionError } from "@homebay/shared";

import { rewriteRequestHeaders, rewriteResponseHeaders } from "./rewriting.ts";
import { type Forwarding, isReadMethod, type LocalResponse, routeRequest } from "./routing.ts";

const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const ERROR_DOCUMENT_TYPE_PATTERN = /^(application\/json|text\/)/i;

/** One client request and its response. */
interface Exchange {
  request: http.IncomingMessage;
  response: http.ServerResponse;
  route: ProxyRoute;
  agent: http.Agent;
  onFailure: (failure: ConnectionError) => void;
}

export function sendLocalResponse(response: http.ServerResponse, local: LocalResponse): void {
  response.writeHead(local.status, { "content-length": 0, ...local.headers }).end(local.body);
}

function sendRequestBody({ request, route }: Exchange, upstreamRequest: http.ClientRequest): void {
  if (isReadMethod(request.method)) {
    upstreamRequest.end();
    return;
  }
  const prefix = Buffer.from(route.bodyPrefix ?? "");
  const suffix = Buffer.from(route.bodySuffix ?? "");
  const bodyLength = Number(request.headers["content-length"] ?? 0);
  upstreamRequest.setHeader("content-length", prefix.length + bodyLength + suffix.length);
  if (prefix.length > 0) upstreamRequest.write(prefix);
  // "end" is not emitted for a truncated body, so the upstream never sees a complete upload.
  request.once("end", () => upstreamRequest.end(suffix));
  request.pipe(upstreamRequest, { end: false });
}

function requestUpstream(exchange: Exchange, target: string): Promise<http.IncomingMessage> {
  const { request, response, route, agent } = exchange;
  return new Promise((resolve, reject) => {
    const headers = rewriteRequestHeaders(request.headers, route);
    const upstreamRequest = http.request({ agent, method: request.method, path: target, headers });
    let isAnswered = false;
    response.once("close", () => upstreamRequest.destroy());
    upstreamRequest.once("response", (upstreamResponse) => {
      isAnswered = true;
      resolve(upstreamResponse);
    });
    upstreamRequest.on("error", (error) => {
      // The upstream may close an idle connection just as it is reused.
      const isReplayable = upstreamRequest.reusedSocket && isReadMethod(request.method);
      if (isReplayable && !isAnswered && !response.destroyed) {
        resolve(requestUpstream(exchange, target));
      } else {
        reject(error);
      }
    });
    sendRequestBody(exchange, upstreamRequest);
  });
}

async function forwardRequest(exchange: Exchange, forwarding: Forwarding): Promise<void> {
  const { response, route } = exchange;
  const upstreamResponse = await requestUpstream(exchange, forwarding.target);
  const { statusCode = 0, headers } = upstreamResponse;
  if (REDIRECT_STATUSES.includes(statusCode)) throw new ConnectionError("redirected");

  // DSM reports a failed download as a JSON or text document with status 200.
  const isDocument = ERROR_DOCUMENT_TYPE_PATTERN.test(headers["content-type"] ?? "");
  if (route.resources && statusCode < 300 && isDocument) {
    sendLocalResponse(response, { status: 502, headers: { "x-proxy-error": "upstream_error" } });
    return;
  }
  response.writeHead(statusCode, {
    ...rewriteResponseHeaders(headers, route),
    ...forwarding.responseHeaders,
  });
  response.flushHeaders();
  upstreamResponse.pipe(response);
  await finished(upstreamResponse);
}

function reportFailure({ response, onFailure }: Exchange, failure: ConnectionError): void {
  onFailure(failure);
  if (response.headersSent) {
    response.socket?.resetAndDestroy();
    return;
  }
  const headers = {
    "x-proxy-error": failure.code,
    ...(failure.presentedSha256 && { "x-proxy-sha256": failure.presentedSha256 }),
  };
  sendLocalResponse(response, { status: 502, headers });
}

export function runExchange(exchange: Exchange): void {
  const decision = routeRequest(exchange.request, exchange.route);
  if ("status" in decision) {
    sendLocalResponse(exchange.response, decision);
    return;
  }
  forwardRequest(exchange, decision).catch((error: unknown) => {
    const isCancelled = exchange.request.socket.destroyed;
    if (isCancelled) return;
    reportFailure(
      exchange,
      error instanceof ConnectionError ? error : new ConnectionError("connection_lost"),
    );
  });
}
