import { getParentPath } from "@homebay/shared";
import { sumBy } from "es-toolkit";
import type { ModelConfig } from "../../config.ts";
import { generateReply } from "../../model/generateReply.ts";
import type { IndexedFile } from "../../repositories/files.ts";
import { countTransfersSince, insertTransfers } from "../../repositories/transferLog.ts";
import type { AskContext } from "../context.ts";
import { loadContentPermission } from "../policies.ts";
import { CONTENT_SYSTEM_PROMPT, createContentMessage, parseContentReply } from "./contentPrompt.ts";
import type { FileContent } from "./loadContent.ts";

/** For all accounts together. */
const DAILY_TRANSFER_LIMIT = 500;
const DAY_MS = 24 * 3_600_000;

export interface ContentLabel {
  file: IndexedFile;
  isMatch: boolean;
  tags: string[];
}

/** One transaction checks the policies and the daily limit, and logs what passes both. */
function logPermittedTransfers(
  { state, account, report }: AskContext,
  contents: FileContent[],
): Promise<FileContent[]> {
  return state.transaction().execute(async (transaction) => {
    const isAllowed = await loadContentPermission(transaction);
    const allowed = contents.filter(({ file, kind }) => isAllowed(getParentPath(file.path), kind));
    const sentCount = await countTransfersSince(transaction, Date.now() - DAY_MS);
    const permitted = allowed.slice(0, Math.max(0, DAILY_TRANSFER_LIMIT - sentCount));
    if (permitted.length < allowed.length) {
      report.addNotice({ code: "daily_transfer_limit", count: DAILY_TRANSFER_LIMIT });
    }
    const transfers = permitted.map(({ file, kind, parts }) => ({
      account,
      path: file.path,
      kind,
      bytes: sumBy(parts, (part) => Buffer.byteLength(part)),
    }));
    await insertTransfers(transaction, transfers);
    return permitted;
  });
}

/**
 * The only function that sends file content to a provider. It checks visibility and policy again,
 * whatever its caller checked, and commits a log entry per file before the request leaves.
 */
export async function sendContent(
  context: AskContext,
  model: ModelConfig,
  question: string,
  candidates: FileContent[],
): Promise<ContentLabel[]> {
  const { visibility, report, signal } = context;
  const visiblePaths = await visibility.findVisiblePaths(candidates.map(({ file }) => file.path));
  signal.throwIfAborted();
  const visibleContents = candidates.filter(({ file }) => visiblePaths.has(file.path));
  const contents = await logPermittedTransfers(context, visibleContents);
  if (contents.length === 0) return [];

  for (const { kind } of contents) {
    report.sentCounts[kind] += 1;
    report.addNotice({ code: "content_sent", kind, count: report.sentCounts[kind] });
  }
  const reply = await generateReply(model, {
    system: CONTENT_SYSTEM_PROMPT,
    messages: [{ role: "user", content: createContentMessage(question, contents) }],
    signal,
  });

  const labels = parseContentReply(reply.text);
  return contents.flatMap(({ file }, index) => {
    const label = labels.find(({ number }) => number === index + 1);
    return label ? { file, isMatch: label.matches, tags: label.tags } : [];
  });
}
