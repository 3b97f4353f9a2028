import { createAnthropic } from "@ai-sdk/anthropic";
import { createOpenAICompatible } from "@ai-sdk/openai-compatible";
import { extractReasoningMiddleware, type LanguageModel, wrapLanguageModel } from "ai";
import type { ModelConfig } from "../config.ts";

type RequestBody = Record<string, unknown>;

/**
 * A thinking model rejects an assistant message without `reasoning_content`. The SDK omits an empty
 * one, and earlier answers are stored without theirs.
 */
function addReasoningContent(body: RequestBody): RequestBody {
  const messages = (body.messages as RequestBody[]).map((message) =>
    message.role === "assistant" ? { reasoning_content: "", ...message } : message,
  );
  return { ...body, messages };
}

/** DashScope accepts thinking only in streamed requests. */
function disableThinking(body: RequestBody): RequestBody {
  return { ...body, enable_thinking: false };
}

const REQUEST_TRANSFORMS: Partial<Record<ModelConfig["provider"], typeof disableThinking>> = {
  deepseek: addReasoningContent,
  moonshot: addReasoningContent,
  qwen: disableThinking,
};

/** Returns an instance: given a model name alone, the SDK would call Vercel's gateway. */
export function createLanguageModel(config: ModelConfig): LanguageModel {
  const { provider, baseUrl: baseURL, apiKey, name } = config;
  if (provider === "anthropic") return createAnthropic({ baseURL, apiKey })(name);
  const transformRequestBody = REQUEST_TRANSFORMS[provider];
  return wrapLanguageModel({
    model: createOpenAICompatible({ name: provider, baseURL, apiKey, transformRequestBody })(name),
    // Self-hosted reasoning models put their reasoning into the text of the reply.
    middleware: extractReasoningMiddleware({ tagName: "think" }),
  });
}
