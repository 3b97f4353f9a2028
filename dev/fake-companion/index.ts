import type { IncomingMessage, ServerResponse } from "node:http";
import { text } from "node:stream/consumers";
import type { Certificate } from "../simulator/http/certificate.ts";
import { Listener } from "../simulator/http/listener.ts";
import { FakeCompanionError } from "./errors.ts";
import { type FakeRequest, ROUTES } from "./routes.ts";
import { FakeCompanionState } from "./state.ts";

export { FakeCompanionError };

const HOST = "127.0.0.1";
const ID_PATTERN = /[\da-f-]{36}/;

/**
 * Returns the JSON body or a raw `Response`, or throws a `FakeCompanionError`. Null drops the
 * connection.
 */
type Override = (runRealHandler: () => object) => object | null | Promise<object | null>;

async function readRequest(message: IncomingMessage): Promise<FakeRequest> {
  const { pathname, searchParams } = new URL(message.url ?? "", `https://${HOST}`);
  const body = await text(message);
  return {
    route: `${message.method ?? ""} ${pathname.replace(ID_PATTERN, "{id}")}`,
    id: ID_PATTERN.exec(pathname)?.[0] ?? "",
    query: Object.fromEntries(searchParams),
    body: body === "" ? undefined : JSON.parse(body),
    authorization: message.headers.authorization,
  };
}

/** Serves the companion's contract from canned data. It needs no NAS and accepts any sid. */
class FakeCompanion {
  readonly state = new FakeCompanionState();
  /** In order of arrival. `responseBytes` is 0 until the request is answered. */
  readonly requests: (FakeRequest & { responseBytes: number })[] = [];
  /** By route, such as `POST /ask`. */
  readonly overrides = new Map<string, Override>();
  readonly listener: Listener;

  constructor(certificate: Certificate) {
    this.listener = new Listener({ host: HOST, port: 0 }, certificate, (request, response) => {
      this.handleRequest(request, response).catch(() => response.destroy());
    });
  }

  get url(): string {
    return `https://${HOST}:${this.listener.port}`;
  }

  private async createResponse(
    request: FakeRequest,
  ): Promise<{ status: number; body: object | null }> {
    const runRealHandler = (): object => {
      const handler = ROUTES[request.route];
      if (!handler) throw new FakeCompanionError("not_found");
      return handler(this.state, request);
    };
    try {
      const override = this.overrides.get(request.route);
      return { status: 200, body: override ? await override(runRealHandler) : runRealHandler() };
    } catch (error) {
      return error instanceof FakeCompanionError
        ? error
        : new FakeCompanionError("invalid_request", String(error));
    }
  }

  private async handleRequest(message: IncomingMessage, response: ServerResponse): Promise<void> {
    const request = { ...(await readRequest(message)), responseBytes: 0 };
    this.requests.push(request);
    const { status, body } = await this.createResponse(request);
    if (body === null) {
      response.destroy();
      return;
    }
    if (body instanceof Response) {
      response.writeHead(body.status).end(await body.text());
      return;
    }
    const json = JSON.stringify(body);
    request.responseBytes = Buffer.byteLength(json);
    response.writeHead(status, { "content-type": "application/json" }).end(json);
  }
}

export async function startFakeCompanion(certificate: Certificate): Promise<FakeCompanion> {
  const companion = new FakeCompanion(certificate);
  await companion.listener.start();
  return companion;
}
