import { chunk } from "es-toolkit";
import { z } from "zod";
import { listSubdirectoryPaths } from "../../repositories/directories.ts";
import type { AskContext } from "../../services/context.ts";
import { defineTool } from "./tool.ts";
import { disclosePath, listSearchableShares, resolveDirectory } from "./toolPaths.ts";

const MAX_DIRECTORY_COUNT = 30;
const VERIFICATION_BATCH_SIZE = 100;

/** Stops once it has more than can be listed. */
async function listVisibleSubdirectories(context: AskContext, path: string): Promise<string[]> {
  const allPaths = await listSubdirectoryPaths(context.index, path);
  const visiblePaths = [];
  for (const batch of chunk(allPaths, VERIFICATION_BATCH_SIZE)) {
    if (visiblePaths.length > MAX_DIRECTORY_COUNT) break;
    visiblePaths.push(...(await context.visibility.findVisiblePaths(batch)));
  }
  return visiblePaths;
}

export const listDirectoryTool = defineTool({
  description:
    `Lists up to ${MAX_DIRECTORY_COUNT} subdirectories of a directory, without files. ` +
    "Use it to learn how a share is organized. To find a directory by its name, use search_files.",
  inputSchema: z.strictObject({
    path: z.string().default("/").describe('Such as "/photo/2025". "/" lists the shares.'),
  }),
  stage: "searching",
  async execute(context, input) {
    const path = await resolveDirectory(context, input.path);
    const paths = path
      ? await listVisibleSubdirectories(context, path)
      : await listSearchableShares(context);
    return {
      directories: paths.slice(0, MAX_DIRECTORY_COUNT).map((child) => disclosePath(context, child)),
      has_more: paths.length > MAX_DIRECTORY_COUNT,
    };
  },
});
