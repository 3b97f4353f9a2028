import { formatBytes } from "@homebay/shared";
import { MAX_PLAN_STEP_COUNT } from "@homebay/shared/companion";
import { sumBy } from "es-toolkit";
import { z } from "zod";
import { ToolError } from "../../errors.ts";
import { formatEpochSeconds, toLocalDate } from "../../media/captureTime.ts";
import { getFilesByPaths } from "../../repositories/files.ts";
import {
  type FileResultContent,
  findResult,
  insertResult,
  type SizeResultContent,
} from "../../repositories/results.ts";
import type { AskContext } from "../../services/context.ts";
import { type FileSelection, searchFiles } from "../../services/search.ts";
import type { ToolOutput } from "./tool.ts";
import { disclosePath } from "./toolPaths.ts";

/** The most files that a tool takes from a result, or puts into one. */
export const MAX_RESULT_FILE_COUNT = MAX_PLAN_STEP_COUNT;
const SAMPLE_COUNT = 10;

/** The model uses short IDs such as "r2", which it copies more reliably than UUIDs. */
export const resultNumberSchema = z.coerce
  .string()
  .describe("The result_id that an earlier tool call returned. Never guess it.")
  .transform((resultId) => Number(/^r?(\d{1,9})$/i.exec(resultId)?.[1] ?? 0));

/** Returns the ID for the app and the ID for the model. */
export async function saveResult(
  context: AskContext,
  content: FileResultContent | SizeResultContent,
): Promise<{ id: string; resultId: string }> {
  const { indexedAt } = await context.indexer.getStatus();
  const { id, number } = await insertResult(context.state, context, { ...content, indexedAt });
  return { id, resultId: `r${number}` };
}

/** Stores verified files, shows them as the card, and describes them in a bounded size. */
export async function saveFileResult(
  context: AskContext,
  toolName: string,
  { files, isTruncated }: FileSelection,
  origin: Pick<FileResultContent, "truncatedQuery" | "inspection" | "duplicatePairs"> = {},
): Promise<ToolOutput> {
  const { timeZone, report } = context;
  const kind = files.every((file) => file.type === "image") ? "photos" : "files";
  const totals = { totalBytes: sumBy(files, (file) => file.size), isCountExact: !isTruncated };
  const paths = files.map((file) => file.path);
  const { id, resultId } = await saveResult(context, {
    kind,
    paths,
    timeZone,
    ...totals,
    ...origin,
  });

  const count = files.length;
  if (count > 0) report.setResultCard({ id, summary: { kind, count, ...totals } });
  report.resultNotes.push(`${resultId} (${toolName}, ${count}${isTruncated ? "+" : ""} files)`);
  return {
    result_id: resultId,
    count,
    has_more: isTruncated,
    // Models convert units unreliably, so they get sizes that they can quote.
    total_size: formatBytes(totals.totalBytes),
    samples: files.slice(0, SAMPLE_COUNT).map(({ path, size, mtime }) => ({
      path: disclosePath(context, path),
      size: formatBytes(size),
      modified: toLocalDate(formatEpochSeconds(mtime), timeZone),
    })),
  };
}

export async function requireFileResult(
  { state, account, conversationId }: AskContext,
  number: number,
): Promise<FileResultContent> {
  const content = (await findResult(state, account, { conversationId, number }))?.content;
  if (!content || content.kind === "sizes") {
    throw new ToolError("result_id does not refer to a list of files. Call search_files first.");
  }
  return content;
}

/** Returns the files that are visible now, including those beyond the first matches of a search. */
export async function expandFileResult(
  context: AskContext,
  { paths, truncatedQuery }: FileResultContent,
): Promise<FileSelection> {
  if (truncatedQuery) return searchFiles(context, truncatedQuery, MAX_RESULT_FILE_COUNT);
  const files = await context.visibility.filterFiles(await getFilesByPaths(context.index, paths));
  return { files, isTruncated: false };
}
