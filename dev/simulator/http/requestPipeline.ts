import type { IncomingMessage, RequestListener, ServerResponse } from "node:http";
import { finished } from "node:stream/promises";
import { inspect } from "node:util";
import { readRequest, type SimulatorRequest } from "./request.ts";
import { createErrorPage, type SimulatorResponse, writeResponse } from "./response.ts";

const MAX_URL_LENGTH = 8192;

/** An omitted key matches every request. */
export interface RequestFilter {
  api?: string;
  method?: string;
}

export type OverrideHandler = (
  request: SimulatorRequest,
  /** Runs what would have answered without this override. */
  runRealHandler: () => Promise<SimulatorResponse>,
) => SimulatorResponse | Promise<SimulatorResponse>;

/** What answers on one port: DSM, or Photo Station. */
export interface WebApplication {
  getAccountName: (request: SimulatorRequest) => string | undefined;
  handleRequest: (request: SimulatorRequest) => Promise<SimulatorResponse>;
}

interface Override {
  filter: RequestFilter;
  handler: OverrideHandler;
}

function matchesFilter(request: SimulatorRequest, filter: RequestFilter): boolean {
  const { api = request.api, method = request.method } = filter;
  return api === request.api && method === request.method;
}

/** Parses and logs each request, then passes it through the overrides. */
export class RequestPipeline {
  readonly requests: SimulatorRequest[] = [];
  private overrides: Override[] = [];

  /** The newest override runs first. Returns a function that removes the override. */
  addOverride(filter: RequestFilter, handler: OverrideHandler): () => void {
    const override = { filter, handler };
    this.overrides.unshift(override);
    return () => {
      this.overrides = this.overrides.filter((other) => other !== override);
    };
  }

  createRequestListener(application: WebApplication): RequestListener {
    return (message, output) => {
      // It rejects when the client sends a malformed body or disconnects.
      this.serveRequest(application, message, output).catch(() => output.destroy());
    };
  }

  private async serveRequest(
    application: WebApplication,
    message: IncomingMessage,
    output: ServerResponse,
  ): Promise<void> {
    const request = await readRequest(message);
    request.account = application.getAccountName(request);
    this.requests.push(request);

    const response = await this.getResponse(application, request).catch(
      (error: unknown): SimulatorResponse => ({ status: 500, body: inspect(error) }),
    );
    if (request.file && !("dropConnection" in response)) {
      // A refused upload is still received in full, so the client can read the response.
      request.file.stream.resume();
      if (!message.complete) await finished(message);
    }
    await writeResponse(output, response);
  }

  private async getResponse(
    application: WebApplication,
    request: SimulatorRequest,
  ): Promise<SimulatorResponse> {
    if (request.url.length > MAX_URL_LENGTH) return createErrorPage(414);

    const overrides = this.overrides.filter(({ filter }) => matchesFilter(request, filter));
    const runHandler = async (index: number): Promise<SimulatorResponse> => {
      const override = overrides[index];
      if (!override) return application.handleRequest(request);
      return override.handler(request, () => runHandler(index + 1));
    };
    return runHandler(0);
  }
}
