import type { ModelMessage } from "ai";
import { AskError } from "../errors.ts";
import { toLocalDate } from "../media/captureTime.ts";
import { generateReply } from "../model/generateReply.ts";
import type { AskContext } from "../services/context.ts";
import { findMentionedPaths } from "../services/mentionedPaths.ts";
import { waitWithTimeout } from "../services/timeouts.ts";
import { truncateText } from "../services/truncateText.ts";
import { loadHistory } from "./history.ts";
import { createSystemPrompt } from "./systemPrompt.ts";
import { executeToolCall, TOOL_DECLARATIONS } from "./toolCalls.ts";
import { disclosePath, listSearchableShares } from "./tools/toolPaths.ts";

const MAX_TURN_COUNT = 8;
const MAX_CALLS_PER_TURN = 16;
/** The model may correct itself this often. */
const MAX_MALFORMED_TURN_COUNT = 2;
const MAX_ANSWER_LENGTH = 4000;

export interface Answer {
  text: string;
  mentionedPaths: string[];
}

/** A slow scan goes on in the background, while the ask uses what is indexed and says so. */
async function refreshIndex(context: AskContext): Promise<void> {
  const { config, indexer, shares, report, signal } = context;
  const isScanning =
    (await waitWithTimeout(indexer.refresh(), config.indexWaitMs, signal)) === null;
  const { getPathState } = await indexer.getStatus();
  const unscannedPaths = shares
    .listRootPaths()
    .filter((path) => getPathState(path) !== "unmounted")
    .filter((path) => isScanning || getPathState(path) === "indexing");
  report.addNotice({ code: "index_incomplete", count: unscannedPaths.length });
}

async function runToolLoop(
  context: AskContext,
  system: string,
  messages: ModelMessage[],
): Promise<string> {
  const { config, report, signal } = context;
  let malformedTurnCount = 0;
  for (let turn = 1; ; turn += 1) {
    report.setProgress("thinking");
    const request = { system, messages, tools: TOOL_DECLARATIONS, signal };
    const reply = await generateReply(config.model, request);
    if (reply.toolCalls.length === 0) return reply.text;
    if (turn === MAX_TURN_COUNT || reply.toolCalls.length > MAX_CALLS_PER_TURN) {
      throw new AskError("tool_loop_limit");
    }

    const outcomes = [];
    for (const call of reply.toolCalls) outcomes.push(await executeToolCall(context, call));
    if (outcomes.some((outcome) => outcome.isMalformed)) malformedTurnCount += 1;
    if (malformedTurnCount > MAX_MALFORMED_TURN_COUNT) throw new AskError("malformed_tool_call");
    const results = outcomes.map((outcome) => outcome.result);
    messages.push(...reply.messages, { role: "tool", content: results });
  }
}

export async function answerRequest(context: AskContext, requestText: string): Promise<Answer> {
  const [{ messages, resultLines }, sharePaths] = await Promise.all([
    loadHistory(context),
    listSearchableShares(context),
    refreshIndex(context),
  ]);
  const system = createSystemPrompt({
    today: toLocalDate(new Date().toISOString(), context.timeZone),
    shareNasPaths: sharePaths.map((path) => disclosePath(context, path)),
    resultLines,
  });
  messages.push({ role: "user", content: requestText });

  const reply = await runToolLoop(context, system, messages);
  const text = truncateText(reply.trim(), MAX_ANSWER_LENGTH);
  if (text === "" && !context.report.card) {
    throw new AskError("model_invalid_response", "The reply is empty");
  }
  return { text, mentionedPaths: findMentionedPaths(context, text) };
}
