import { formatBytes } from "@homebay/shared";
import { sumBy } from "es-toolkit";
import { z } from "zod";
import { summarizeSizes } from "../../services/sizes.ts";
import { defineTool } from "./tool.ts";
import { disclosePath, resolveDirectory } from "./toolPaths.ts";
import { saveResult } from "./toolResults.ts";

const MAX_GROUP_COUNT = 20;

export const summarizeSizesTool = defineTool({
  description:
    "Shows what takes up space in a directory, as a chart for the user. Returns the " +
    `${MAX_GROUP_COUNT} largest groups. A group with the directory's own path is the files that ` +
    "lie directly in it.",
  inputSchema: z.strictObject({
    directory: z.string().default("/").describe('"/" compares the shares.'),
    group_by: z
      .enum(["directory", "type", "year"])
      .default("directory")
      .describe("By immediate subdirectory, by file type, or by year of modification."),
  }),
  stage: "sizing",
  async execute(context, { directory, group_by: groupBy }) {
    const directoryPath = await resolveDirectory(context, directory);
    const groups = await summarizeSizes(context, directoryPath, groupBy);
    const totalBytes = sumBy(groups, (group) => group.bytes);
    const kind = "sizes";
    const { id, resultId } = await saveResult(context, {
      kind,
      directoryPath,
      groupBy,
      groups,
      totalBytes,
    });
    if (groups.length > 0) {
      context.report.setResultCard({ id, summary: { kind, count: groups.length, totalBytes } });
    }
    return {
      result_id: resultId,
      total_size: formatBytes(totalBytes),
      group_count: groups.length,
      groups: groups.slice(0, MAX_GROUP_COUNT).map(({ name, path, bytes }) => ({
        name: path ? disclosePath(context, path) : name,
        size: formatBytes(bytes),
      })),
    };
  },
});
