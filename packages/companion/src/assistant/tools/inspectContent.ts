import { z } from "zod";
import { ToolError } from "../../errors.ts";
import type { IndexedFile } from "../../repositories/files.ts";
import type { Inspection } from "../../repositories/results.ts";
import { inspectContent } from "../../services/content/inspectContent.ts";
import type { AskContext } from "../../services/context.ts";
import { defineTool } from "./tool.ts";
import {
  expandFileResult,
  requireFileResult,
  resultNumberSchema,
  saveFileResult,
} from "./toolResults.ts";

/** Returns a new inspection for `question`, or without one, the inspection behind the result. */
async function loadInspection(
  context: AskContext,
  resultNumber: number,
  question: string | undefined,
): Promise<{ inspection: Inspection; matches: IndexedFile[] }> {
  if (question) {
    return {
      inspection: { sourceNumber: resultNumber, question, checkedPaths: [], unreadablePaths: [] },
      matches: [],
    };
  }
  const result = await requireFileResult(context, resultNumber);
  if (!result.inspection) throw new ToolError("question is required for this result_id");
  const { files } = await expandFileResult(context, result);
  return { inspection: result.inspection, matches: files };
}

export const inspectContentTool = defineTool({
  description:
    "Checks what a sample of a result's files shows or says, as far as the privacy rules allow: " +
    "at most 48 images, 10 documents and 6 videos per request. Returns a new result with the " +
    "matching files. Use it only when names and dates cannot answer, and narrow the result first.",
  inputSchema: z.strictObject({
    result_id: resultNumberSchema,
    question: z
      .string()
      .max(200)
      .optional()
      .describe(
        'A yes/no question about one file, such as "画面里有海滩吗？". To continue with more ' +
          "files, omit it and pass the result_id that inspect_content returned.",
      ),
  }),
  stage: "inspecting",
  async execute(context, input) {
    const { report } = context;
    const { inspection, matches } = await loadInspection(context, input.result_id, input.question);
    const source = await requireFileResult(context, inspection.sourceNumber);
    const { files, isTruncated } = await expandFileResult(context, source);
    if (isTruncated) report.addNotice({ code: "result_truncated", count: files.length });

    const handledPaths = new Set([...inspection.checkedPaths, ...inspection.unreadablePaths]);
    const candidates = files.filter((file) => !handledPaths.has(file.path));
    const outcome = await inspectContent(context, candidates, inspection.question);
    inspection.unreadablePaths.push(...outcome.unreadablePaths);
    for (const { file, isMatch } of outcome.labels) {
      inspection.checkedPaths.push(file.path);
      if (isMatch) matches.push(file);
    }

    const checkedCount = inspection.checkedPaths.length;
    report.coverage = { checkedCount, totalCount: files.length };
    // Once content was checked, the candidates are no longer the best answer.
    if (checkedCount > 0) report.setResultCard(null);
    const selection = { files: matches, isTruncated: false };
    const origin = { inspection, duplicatePairs: source.duplicatePairs };
    return {
      ...(await saveFileResult(context, "inspect_content", selection, origin)),
      candidate_count: files.length,
      checked_count: checkedCount,
      blocked_by_privacy_rules: outcome.blockedCount,
      unreadable_count: outcome.unreadablePaths.length,
      skipped_without_vision_model: outcome.withoutModelCount,
    };
  },
});
