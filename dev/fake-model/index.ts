import { createServer, type IncomingHttpHeaders } from "node:http";
import { text } from "node:stream/consumers";
import { startListener } from "../proxy/listener.ts";
import { labelContent } from "./contentLabels.ts";
import {
  type ChatRequest,
  createErrorReply,
  type FakeReply,
  formatCompletion,
  hasUnmatchedToolCall,
  type Responder,
} from "./protocol.ts";
import { continueScript } from "./scripts.ts";

const API_KEY = "sk-fake-model-key";
const COMPLETIONS_PATH = "/v1/chat/completions";

interface RecordedRequest {
  url: string;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface FakeModel {
  /** Points a companion at this provider, for text and for vision. */
  readonly environment: Record<string, string>;
  /** Everything received, in order of arrival. */
  readonly requests: RecordedRequest[];
  /** Null restores the default scripts. */
  setResponder: (responder: Responder | null) => void;
  close: () => Promise<void>;
}

const respondByDefault: Responder = (request) =>
  request.tools ? continueScript(request) : labelContent(request);

async function createReply(recorded: RecordedRequest, respond: Responder): Promise<FakeReply> {
  if (recorded.url !== COMPLETIONS_PATH) return createErrorReply(404, "Unknown path");
  if (recorded.headers.authorization !== `Bearer ${API_KEY}`) {
    return createErrorReply(401, "Incorrect API key");
  }
  const request = JSON.parse(recorded.body) as ChatRequest;
  if (hasUnmatchedToolCall(request)) return createErrorReply(400, "A tool call needs one result");
  return respond(request);
}

/** A scripted provider that speaks the OpenAI-compatible wire format. */
export async function startFakeModel(): Promise<FakeModel> {
  const requests: RecordedRequest[] = [];
  let respond = respondByDefault;

  const server = createServer((request, response) => {
    void text(request)
      .then((body) => {
        const recorded = { url: request.url ?? "", headers: request.headers, body };
        requests.push(recorded);
        return createReply(recorded, respond);
      })
      .catch((error: unknown) => createErrorReply(500, String(error)))
      .then((reply) => {
        const { status, body } =
          "status" in reply ? reply : { status: 200, body: formatCompletion("fake-model", reply) };
        response.writeHead(status, { "content-type": "application/json" }).end(body);
      });
  });
  const listener = await startListener(server, "127.0.0.1");

  return {
    environment: {
      MODEL_PROVIDER: "openai-compatible",
      MODEL_BASE_URL: `${listener.url}/v1`,
      MODEL_API_KEY: API_KEY,
      MODEL_NAME: "fake-model",
      VISION_NAME: "fake-vision-model",
    },
    requests,
    setResponder: (responder) => {
      respond = responder ?? respondByDefault;
    },
    close: () => listener.close(),
  };
}
