/** The parts of OpenAI's chat completions format that the companion uses. */
import { randomUUID } from "node:crypto";

export type ContentPart =
  { type: "text"; text: string } | { type: "image_url"; image_url: { url: string } };

export interface ChatMessage {
  role: "system" | "user" | "assistant" | "tool";
  content: string | ContentPart[] | null;
  tool_calls?: { id: string }[];
  tool_call_id?: string;
}

export interface ChatRequest {
  model: string;
  messages: ChatMessage[];
  /** Absent from a request that carries file content. */
  tools?: unknown[];
}

export interface FakeToolCall {
  name: string;
  /** A string is sent as it is, so it can be invalid JSON. */
  arguments: object | string;
}

export type Completion = { text: string } | { toolCalls: FakeToolCall[] };
export type FakeReply = Completion | { status: number; body: string };
export type Responder = (request: ChatRequest) => FakeReply | Promise<FakeReply>;

export function createToolCall(name: string, toolArguments: object | string): Completion {
  return { toolCalls: [{ name, arguments: toolArguments }] };
}

export function createErrorReply(status: number, message: string): FakeReply {
  return { status, body: JSON.stringify({ error: { message, type: "invalid_request_error" } }) };
}

export function getMessageText(message: ChatMessage | undefined): string {
  return typeof message?.content === "string" ? message.content : "";
}

/** Real providers refuse a conversation in which a tool call has no result, or several. */
export function hasUnmatchedToolCall({ messages }: ChatRequest): boolean {
  return messages
    .flatMap((message) => message.tool_calls ?? [])
    .some(({ id }) => messages.filter((message) => message.tool_call_id === id).length !== 1);
}

function formatToolCall(call: FakeToolCall): object {
  const text = typeof call.arguments === "string" ? call.arguments : JSON.stringify(call.arguments);
  return {
    id: `call_${randomUUID()}`,
    type: "function",
    function: { name: call.name, arguments: text },
  };
}

export function formatCompletion(model: string, completion: Completion): string {
  const choice =
    "text" in completion
      ? { message: { role: "assistant", content: completion.text }, finish_reason: "stop" }
      : {
          message: {
            role: "assistant",
            content: null,
            tool_calls: completion.toolCalls.map(formatToolCall),
          },
          finish_reason: "tool_calls",
        };
  return JSON.stringify({
    id: `chatcmpl-${randomUUID()}`,
    object: "chat.completion",
    created: Math.floor(Date.now() / 1000),
    model,
    choices: [{ index: 0, ...choice }],
  });
}
