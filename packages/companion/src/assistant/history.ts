import type { ModelMessage } from "ai";
import { listAnsweredAsks } from "../repositories/asks.ts";
import type { AskContext } from "../services/context.ts";

const MAX_HISTORY_LENGTH = 6;
const OMITTED_ANSWER = "(This answer is no longer available.)";

export interface History {
  messages: ModelMessage[];
  resultLines: string[];
}

/** An earlier answer goes to the model again only while every path that it names is visible. */
export async function loadHistory(context: AskContext): Promise<History> {
  const { state, visibility, report } = context;
  const asks = await listAnsweredAsks(state, context, MAX_HISTORY_LENGTH);
  const visiblePaths = await visibility.findVisiblePaths(
    asks.flatMap((ask) => ask.outcome?.mentionedPaths ?? []),
  );
  for (const path of visiblePaths) report.disclosedPaths.add(path);

  const history: History = { messages: [], resultLines: [] };
  for (const [index, { requestText, outcome }] of asks.entries()) {
    if (!outcome) continue;
    const isStillVisible = outcome.mentionedPaths.every((path) => visiblePaths.has(path));
    const { text } = outcome.response;
    history.messages.push(
      { role: "user", content: requestText },
      { role: "assistant", content: isStillVisible && text !== "" ? text : OMITTED_ANSWER },
    );
    if (outcome.resultNotes.length > 0) {
      history.resultLines.push(`- Request ${index + 1}: ${outcome.resultNotes.join(", ")}`);
    }
  }
  return history;
}
