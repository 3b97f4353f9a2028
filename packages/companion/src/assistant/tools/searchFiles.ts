import { FILE_TYPES } from "@homebay/shared";
import { z } from "zod";
import { toEpochSeconds } from "../../media/captureTime.ts";
import type { FileFilter } from "../../repositories/fileSearch.ts";
import type { FileQuery } from "../../repositories/results.ts";
import { getCaptureTimes } from "../../services/captureTimes.ts";
import type { AskContext } from "../../services/context.ts";
import { searchFiles } from "../../services/search.ts";
import { defineTool } from "./tool.ts";
import { createDateSchema, createListSchema } from "./toolArguments.ts";
import { resolveDirectory } from "./toolPaths.ts";
import { saveFileResult } from "./toolResults.ts";

const MAX_VERIFIED_COUNT = 1000;
const MAX_LIST_LENGTH = 20;
const MEGABYTE = 1024 * 1024;

const termSchema = z.coerce.string().trim().min(1).max(100);
const termsSchema = createListSchema(z.array(termSchema).max(MAX_LIST_LENGTH)).optional();

const inputSchema = z.strictObject({
  directories: createListSchema(z.array(z.string()).max(MAX_LIST_LENGTH))
    .optional()
    .describe("Searched with their subdirectories. Omit it to search all shares."),
  name_any: termsSchema.describe(
    "The file's name, its directory path or its content tags must contain one of these. " +
      'Literal, case-insensitive, no wildcards. Give short synonyms: ["海边","沙滩","beach"].',
  ),
  name_none: termsSchema.describe("Excludes files that contain any of these, matched likewise."),
  types: createListSchema(z.array(z.enum(FILE_TYPES)).max(FILE_TYPES.length)).optional(),
  extensions: termsSchema.describe('Such as ["pdf","docx"].'),
  min_size_mb: z.coerce.number().nonnegative().optional(),
  // Models fill in 0 for an argument that they mean to leave out.
  max_size_mb: z.coerce
    .number()
    .refine((size) => size > 0, "Omit it for no limit. For empty files, use 0.0000001.")
    .optional(),
  date_from: createDateSchema("first").optional().describe("First day, as YYYY-MM-DD."),
  date_to: createDateSchema("last").optional().describe("Last day, as YYYY-MM-DD."),
  date_field: z
    .enum(["captured", "modified"])
    .default("captured")
    .describe("captured: when a photo or video was taken. modified: for documents and downloads."),
  sort: z
    .enum(["newest", "oldest", "largest", "smallest", "path"])
    .optional()
    .describe(
      "Only when the user asks for an order. Without it, the files shown are newest first.",
    ),
  limit: z.coerce
    .number()
    .int()
    .min(1, "Omit it for all matches.")
    .max(MAX_VERIFIED_COUNT, "Omit it for all matches.")
    .optional()
    .describe("Only for a top-N request. It also limits any plan made from the result."),
});

async function toFileQuery(
  context: AskContext,
  input: z.infer<typeof inputSchema>,
): Promise<FileQuery> {
  const { directories = [], date_from: from, date_to: to } = input;
  const needsOrder = [input.limit, from, to].some((value) => value !== undefined);
  const order = input.sort ?? (needsOrder ? "newest" : undefined);
  const rootPaths = [];
  for (const directory of directories.length > 0 ? directories : ["/"]) {
    const path = await resolveDirectory(context, directory);
    rootPaths.push(...(path ? [path] : context.shares.listRootPaths()));
  }
  // Terms select few files, and the visibility filter drops those outside the caller's shares.
  const needsRoots = directories.length > 0 || !input.name_any?.length;
  const filter: FileFilter = {
    rootPaths: needsRoots ? rootPaths : undefined,
    anyTerms: input.name_any,
    excludedTerms: input.name_none,
    types: input.types,
    extensions: input.extensions?.map((text) =>
      text
        .normalize("NFKC")
        .replace(/^\*?\./, "")
        .toLowerCase(),
    ),
    minSize: input.min_size_mb && input.min_size_mb * MEGABYTE,
    maxSize: input.max_size_mb && input.max_size_mb * MEGABYTE,
  };
  if (!from && !to) return { filter, order };
  if (input.date_field === "captured") return { filter, order, captureRange: { from, to } };

  if (from) filter.minMtime = toEpochSeconds(`${from}T00:00:00`, context.timeZone);
  if (to) filter.maxMtime = toEpochSeconds(`${to}T23:59:59`, context.timeZone);
  return { filter, order };
}

export const searchFilesTool = defineTool({
  description:
    "Finds files that meet all given criteria. Returns a result_id, the count and up to 10 " +
    `samples. With has_more, over ${MAX_VERIFIED_COUNT} files match, and the result_id still ` +
    "stands for all of them.",
  inputSchema,
  stage: "searching",
  async execute(context, input) {
    const query = await toFileQuery(context, input);
    const selection = await searchFiles(context, query, input.limit ?? MAX_VERIFIED_COUNT);
    const { files } = selection;
    if (query.captureRange) {
      const undatedCount = files.length - (await getCaptureTimes(context, files)).size;
      context.report.addNotice({ code: "dates_from_mtime", count: undatedCount });
    }
    // A limit is the user's choice, and the result is complete as it is.
    const isLimited = selection.isTruncated && input.limit !== undefined;
    const isTruncated = selection.isTruncated && !isLimited;
    const origin = isTruncated ? { truncatedQuery: query } : {};
    return {
      ...(await saveFileResult(context, "search_files", { files, isTruncated }, origin)),
      ...(isLimited && { note: "More files match, but limit left them out of this result." }),
    };
  },
});
