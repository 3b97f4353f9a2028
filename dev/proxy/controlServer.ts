import http from "node:http";
import { json } from "node:stream/consumers";

import type { NasProxy } from "@homebay/mobile/modules/nas-proxy/src/types.ts";

import {
  CALL_PATH,
  type ControlCall,
  type ControlReply,
  FAILURES_PATH,
} from "./controlProtocol.ts";
import { applyCors, hasAllowedOrigin } from "./cors.ts";
import { type Listener, startListener } from "./listener.ts";
import { createNodeProxy } from "./nodeProxy.ts";

interface ControlServerOptions {
  /** 0 selects a free port. */
  port: number;
  /** The preview's origins, such as `http://localhost:8081`. */
  allowedOrigins: string[];
}

function dispatchCall(proxy: NasProxy, call: ControlCall): Promise<unknown> {
  switch (call.method) {
    case "probeCertificate":
      return proxy.probeCertificate(call.host, call.port);
    case "setRoute":
      return proxy.setRoute(call.route);
    case "removeRoute":
      return proxy.removeRoute(call.token);
    case "restartListeners":
      return proxy.restartListeners();
  }
}

async function runCall(proxy: NasProxy, request: http.IncomingMessage): Promise<ControlReply> {
  try {
    return { result: await dispatchCall(proxy, (await json(request)) as ControlCall) };
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    return { error: { message, code } };
  }
}

function streamFailures(proxy: NasProxy, response: http.ServerResponse): void {
  response.writeHead(200, { "content-type": "text/event-stream" }).flushHeaders();
  const subscription = proxy.addFailureListener((failure) => {
    response.write(`data: ${JSON.stringify(failure)}\n\n`);
  });
  response.once("close", () => subscription.remove());
}

/** Runs a Node proxy for the browser preview, which calls it through `createBrowserProxy`. */
export async function startProxyControlServer({
  port,
  allowedOrigins,
}: ControlServerOptions): Promise<Listener> {
  const proxy = createNodeProxy({ allowedOrigins });
  const server = http.createServer((request, response) => {
    // CORS alone would hide the reply from another site, but still run its call.
    if (!hasAllowedOrigin(request, allowedOrigins)) {
      response.writeHead(403).end();
      return;
    }
    if (applyCors(request, response)) return;

    if (request.url === FAILURES_PATH) {
      streamFailures(proxy, response);
    } else if (request.url === CALL_PATH) {
      void runCall(proxy, request).then((reply) => {
        response.writeHead(200, { "content-type": "application/json" }).end(JSON.stringify(reply));
      });
    } else {
      response.writeHead(404).end();
    }
  });
  const listener = await startListener(server, "127.0.0.1", port);
  return {
    url: listener.url,
    async close() {
      await Promise.all([listener.close(), proxy.close()]);
    },
  };
}
