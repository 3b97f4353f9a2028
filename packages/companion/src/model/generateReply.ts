import type { AskErrorCode } from "@homebay/shared/companion";
import { APICallError, generateText, type ModelMessage, type ToolSet } from "ai";
import type { ModelConfig } from "../config.ts";
import { AskError } from "../errors.ts";
import { createLanguageModel } from "./providers.ts";

const MAX_LOGGED_MESSAGE_LENGTH = 300;

const ERROR_CODES_BY_STATUS: Partial<Record<number, AskErrorCode>> = {
  200: "model_invalid_response",
  401: "model_unauthorized",
  402: "model_payment_required",
  403: "model_unauthorized",
  408: "model_timeout",
  429: "model_rate_limited",
  504: "model_timeout",
};

export interface ModelRequest {
  system: string;
  messages: ModelMessage[];
  tools?: ToolSet;
  signal: AbortSignal;
}

export interface ToolCall {
  toolCallId: string;
  toolName: string;
  /** The raw text, where the arguments are not JSON. */
  input: unknown;
}

export interface ModelReply {
  text: string;
  toolCalls: ToolCall[];
  /** The reply as it must be sent back in the next turn. */
  messages: ModelMessage[];
}

/** The SDK's error is not kept as a cause: it holds the request, with names and content. */
function toAskError(error: unknown, apiKey: string | undefined): AskError {
  if (!APICallError.isInstance(error)) {
    return new AskError("model_invalid_response", error instanceof Error ? error.name : undefined);
  }
  const { statusCode } = error;
  if (statusCode === undefined) return new AskError("model_unreachable", error.message);
  const code =
    ERROR_CODES_BY_STATUS[statusCode] ??
    (statusCode >= 500 ? "model_unreachable" : "model_request_rejected");
  if (code !== "model_request_rejected" && code !== "model_rate_limited") {
    return new AskError(code, `HTTP ${statusCode}`);
  }
  // These have several causes, such as an empty balance. The provider's text can quote the key.
  const message = apiKey ? error.message.replaceAll(apiKey, "[API key]") : error.message;
  return new AskError(code, `HTTP ${statusCode}: ${message.slice(0, MAX_LOGGED_MESSAGE_LENGTH)}`);
}

/** Sends exactly one request. A retry by the SDK would send content without a log entry. */
export async function generateReply(
  model: ModelConfig,
  { signal, ...request }: ModelRequest,
): Promise<ModelReply> {
  try {
    const { text, toolCalls, response } = await generateText({
      ...request,
      model: createLanguageModel(model),
      maxRetries: 0,
      abortSignal: signal,
    });
    const messages = response.messages.filter((message) => message.role === "assistant");
    return { text, toolCalls, messages };
  } catch (error) {
    signal.throwIfAborted();
    throw toAskError(error, model.apiKey);
  }
}
