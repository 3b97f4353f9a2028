import { z } from "zod";
import { countSchema, dateTimeSchema, idSchema } from "./common.ts";
import { contentKindSchema } from "./privacy.ts";

export const MAX_ASK_TEXT_LENGTH = 2000;

export const askRequestSchema = z.object({
  /** Idempotency key: a repeat returns the first request's state. A retry needs a new ID. */
  id: idSchema,
  text: z.string().trim().min(1).max(MAX_ASK_TEXT_LENGTH),
  /** Requests with the same value can refer to each other's results. Defaults to `id`. */
  conversationId: idSchema.optional(),
  /** IANA name, such as `Asia/Shanghai`. */
  timeZone: z.string().min(1).max(64),
});
export type AskRequest = z.infer<typeof askRequestSchema>;

const askErrorCodeSchema = z.enum([
  /** The provider rejected the API key. */
  "model_unauthorized",
  /** The provider account has no balance left. */
  "model_payment_required",
  "model_rate_limited",
  /** No answer within 180 seconds. */
  "model_timeout",
  /** No connection to the provider, or a server error there. */
  "model_unreachable",
  /** The provider refused the request, typically for a wrong model name or base URL. */
  "model_request_rejected",
  /** The provider's reply was empty or not in its documented format. */
  "model_invalid_response",
  /** The model kept sending tool calls that are unknown or do not parse. */
  "malformed_tool_call",
  /** The model still called tools in its eighth turn. */
  "tool_loop_limit",
  "session_expired",
  "nas_unreachable",
  /** The companion stopped while the request was pending. */
  "interrupted",
  "internal_error",
]);
export type AskErrorCode = z.infer<typeof askErrorCodeSchema>;

const askNoticeSchema = z.discriminatedUnion("code", [
  /** The content of `count` files went to the model provider. */
  z.object({ code: z.literal("content_sent"), kind: contentKindSchema, count: countSchema }),
  /** No policy allows sending `count` files, so only their metadata was used. */
  z.object({ code: z.literal("content_blocked"), kind: contentKindSchema, count: countSchema }),
  /** `count` files are damaged, unsupported, barred from download or refused by the provider. */
  z.object({ code: z.literal("content_unreadable"), count: countSchema }),
  /** `count` images or videos were not checked, because no vision model is configured. */
  z.object({ code: z.literal("vision_unavailable"), count: countSchema }),
  /** `count` files were sent in the last 24 hours, which is the limit. */
  z.object({ code: z.literal("daily_transfer_limit"), count: countSchema }),
  /** `count` files have no capture date, so their modification time was used. */
  z.object({ code: z.literal("dates_from_mtime"), count: countSchema }),
  /** More files matched, but only the first `count` were considered. */
  z.object({ code: z.literal("result_truncated"), count: countSchema }),
  /** No plan was drafted, because it would have more than `count` steps. */
  z.object({ code: z.literal("plan_too_large"), count: countSchema }),
  /** `count` of the caller's shares are still being scanned, so files can be missing. */
  z.object({ code: z.literal("index_incomplete"), count: countSchema }),
  /** Reading capture dates or comparing files took over `count` seconds, and goes on unattended. */
  z.object({ code: z.literal("search_incomplete"), count: countSchema }),
]);
export type AskNotice = z.infer<typeof askNoticeSchema>;

const askProgressSchema = z.object({
  stage: z.enum([
    "indexing",
    "thinking",
    "searching",
    "sizing",
    "comparing",
    "inspecting",
    "planning",
  ]),
  /** Both null for a stage that does not count files. */
  completedCount: countSchema.nullable(),
  totalCount: countSchema.nullable(),
});
export type AskProgress = z.infer<typeof askProgressSchema>;

const resultRefSchema = z.object({
  kind: z.enum(["files", "photos", "sizes", "plan"]),
  /** One ID: of a plan for the kind `plan`, otherwise of a result. */
  ids: z.tuple([idSchema]),
});

/** What a card shows without a further request, also after its result has expired. */
const resultSummarySchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.enum(["files", "photos"]),
    count: countSchema,
    isCountExact: z.boolean(),
    totalBytes: countSchema,
  }),
  z.object({ kind: z.literal("sizes"), count: countSchema, totalBytes: countSchema }),
  z.object({
    kind: z.literal("plan"),
    title: z.string(),
    /** Steps. */
    count: countSchema,
    moveCount: countSchema,
    renameCount: countSchema,
    totalBytes: countSchema,
  }),
]);
export type ResultSummary = z.infer<typeof resultSummarySchema>;

/** The content of `checkedCount` out of `totalCount` candidate files was examined. */
const coverageSchema = z.object({ checkedCount: countSchema, totalCount: countSchema });
export type Coverage = z.infer<typeof coverageSchema>;

const askMessageSchema = z.object({
  id: idSchema,
  role: z.enum(["user", "assistant"]),
  /** Untrusted: render it as plain text. */
  text: z.string(),
  resultRef: resultRefSchema.nullable(),
  createdAt: dateTimeSchema,
});

/** The assistant's message. Its `id` is the request's; `text` is empty unless it is done. */
export const askResponseSchema = askMessageSchema.extend({
  conversationId: idSchema,
  state: z.enum(["pending", "done", "failed", "cancelled"]),
  /** Set while pending. */
  progress: askProgressSchema.nullable(),
  /** Set when failed. */
  errorCode: askErrorCodeSchema.nullable(),
  /** Set together with `resultRef`, and of the same kind. */
  summary: resultSummarySchema.nullable(),
  /** Set when the answer needed file content. A follow-up request continues with the rest. */
  coverage: coverageSchema.nullable(),
  notices: z.array(askNoticeSchema),
});
export type AskResponse = z.infer<typeof askResponseSchema>;
export type AskState = AskResponse["state"];
