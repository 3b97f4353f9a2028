import { once } from "node:events";
import http from "node:http";
import type { AddressInfo } from "node:net";
import { text as readText } from "node:stream/consumers";
import { setTimeout } from "node:timers/promises";
import { QUIRKS_BY_BRAND, type RendererBrand } from "./brands.ts";
import {
  buildActionResponse,
  buildDescription,
  buildFault,
  parseActionArguments,
  SERVICE_TYPE,
  UpnpFault,
} from "./documents.ts";
import { FakeTransport, type TransportOptions } from "./transport.ts";

const ADDRESS = "127.0.0.1";
const DESCRIPTION_PATH = "/description.xml";
/** Long enough for two requests that were sent together to overlap. */
const ACTION_LATENCY_MS = 3;
const DEFAULT_TRANSPORT_OPTIONS = {
  durationSec: 190,
  speed: 1,
  canSeek: true,
  reportsPosition: true,
};

interface FakeRendererOptions extends Partial<TransportOptions> {
  brand?: RendererBrand;
  name?: string;
}

export interface FakeRenderer {
  name: string;
  /** What the renderer would answer to an SSDP search. It opens no UDP socket. */
  ssdpReply: { address: string; text: string };
  transport: FakeTransport;
  close(): Promise<void>;
}

/** Starts a DLNA renderer on loopback that fetches the media's first bytes and runs a clock. */
export async function startFakeRenderer({
  brand = "generic",
  name = "客厅电视",
  ...transportOptions
}: FakeRendererOptions = {}): Promise<FakeRenderer> {
  const quirks = QUIRKS_BY_BRAND[brand];
  const transport = new FakeTransport(quirks, {
    ...DEFAULT_TRANSPORT_OPTIONS,
    ...transportOptions,
  });
  const server = http.createServer().listen(0, ADDRESS);
  await once(server, "listening");
  const origin = `http://${ADDRESS}:${(server.address() as AddressInfo).port}`;
  let descriptionRequestCount = 0;
  let runningActionCount = 0;

  function getDescription(): string {
    descriptionRequestCount += 1;
    const isEmpty = quirks.isFirstDescriptionEmpty && descriptionRequestCount === 1;
    return isEmpty ? "" : buildDescription(name, origin, quirks);
  }

  async function runAction(request: http.IncomingMessage): Promise<string> {
    const [, serviceType, action = ""] =
      /^"(.+)#(\w+)"$/.exec(String(request.headers.soapaction)) ?? [];
    const controlPath = quirks.controlUrl.replace(/^\/?/, "/");
    if (request.url !== controlPath || serviceType !== SERVICE_TYPE) throw new UpnpFault(401);
    if (quirks.rejectsConcurrentRequests && runningActionCount > 0) throw new UpnpFault(501);
    runningActionCount += 1;
    try {
      const actionArguments = parseActionArguments(await readText(request), action);
      await setTimeout(ACTION_LATENCY_MS);
      return buildActionResponse(action, await transport.runAction(action, actionArguments));
    } finally {
      runningActionCount -= 1;
    }
  }

  server.on("request", (request, response) => {
    response.setHeader("content-type", 'text/xml; charset="utf-8"');
    if (request.url === DESCRIPTION_PATH) {
      response.end(getDescription());
      return;
    }
    runAction(request).then(
      (body) => response.end(body),
      (error: unknown) =>
        response
          .writeHead(500)
          .end(buildFault(error instanceof UpnpFault ? error : new UpnpFault(501))),
    );
  });

  const replyLines = [
    "HTTP/1.1 200 OK",
    `LOCATION: ${origin}${DESCRIPTION_PATH}`,
    `ST: ${SERVICE_TYPE}`,
  ];
  return {
    name,
    ssdpReply: { address: ADDRESS, text: `${replyLines.join("\r\n")}\r\n\r\n` },
    transport,
    async close() {
      if (!server.listening) return;
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
