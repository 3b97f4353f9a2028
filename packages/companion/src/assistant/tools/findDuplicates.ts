import { orderBy } from "es-toolkit";
import { z } from "zod";
import { getFilesByPaths } from "../../repositories/files.ts";
import {
  findDuplicateGroups,
  RETENTION_RULES,
  selectDuplicatePairs,
} from "../../services/duplicates.ts";
import { findCandidateIds } from "../../services/search.ts";
import { defineTool } from "./tool.ts";
import {
  MAX_RESULT_FILE_COUNT,
  requireFileResult,
  resultNumberSchema,
  saveFileResult,
} from "./toolResults.ts";

export const findDuplicatesTool = defineTool({
  description:
    "Finds byte-identical files within a result. Returns a new result that holds the redundant " +
    "copies, leaving out one retained copy of each group, which a plan never moves. It does not " +
    "find similar photos.",
  inputSchema: z.strictObject({
    result_id: resultNumberSchema,
    retention_rule: z
      .enum(RETENTION_RULES)
      .default("oldest")
      .describe("Which copy to leave out of the result. none shows the originals too."),
  }),
  stage: "comparing",
  async execute(context, { result_id: resultNumber, retention_rule: rule }) {
    const { index, report } = context;
    const { paths, truncatedQuery } = await requireFileResult(context, resultNumber);
    const candidateIds = truncatedQuery
      ? await findCandidateIds(context, truncatedQuery)
      : (await getFilesByPaths(index, paths)).map((file) => file.id);

    const groups = await findDuplicateGroups(context, candidateIds);
    const pairs = await selectDuplicatePairs(context, groups, rule);
    const copies = rule === "none" ? groups.flat() : pairs.map((pair) => pair.copy);
    const files = orderBy(copies, ["size"], ["desc"]).slice(0, MAX_RESULT_FILE_COUNT);
    const isTruncated = files.length < copies.length;
    if (isTruncated) report.addNotice({ code: "result_truncated", count: files.length });

    // Without duplicates, the searched files are not the answer.
    report.setResultCard(null);
    const filePaths = new Set(files.map((file) => file.path));
    const origin = { duplicatePairs: pairs.filter(({ copy }) => filePaths.has(copy.path)) };
    const output = await saveFileResult(context, "find_duplicates", { files, isTruncated }, origin);
    return { ...output, group_count: groups.length };
  },
});
