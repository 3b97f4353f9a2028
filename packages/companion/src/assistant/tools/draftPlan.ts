import { z } from "zod";
import { ToolError } from "../../errors.ts";
import type { AskContext } from "../../services/context.ts";
import { findRetainedFiles } from "../../services/duplicates.ts";
import { draftPlan, refuseOversizedPlan } from "../../services/plans/draftPlan.ts";
import type { PlanRule } from "../../services/plans/ruleExpansion.ts";
import { defineTool } from "./tool.ts";
import { createListSchema } from "./toolArguments.ts";
import { expandFileResult, requireFileResult, resultNumberSchema } from "./toolResults.ts";

const textSchema = z.string().max(500).optional();

const ruleSchema = z.strictObject({
  result_id: resultNumberSchema,
  directory_template: textSchema.describe(
    'Where the files go, such as "/video/素材/{yyyy}-{MM}". Without a leading "/" it is relative ' +
      "to each file's own directory. Omit it to rename in place.",
  ),
  name_template: textSchema.describe(
    'The new name without its extension, such as "{yyyy}{MM}{dd}_{seq}". Omit it to keep names.',
  ),
  find: textSchema.describe("Literal text to replace in each name. Not a regular expression."),
  replace: textSchema.describe("The replacement for find. Omit it to remove the text."),
  date_field: z.enum(["captured", "modified"]).default("captured"),
});

async function toPlanRule(
  context: AskContext,
  rule: z.infer<typeof ruleSchema>,
): Promise<PlanRule> {
  const { directory_template: directoryTemplate, name_template: nameTemplate, find } = rule;
  if (!directoryTemplate && !nameTemplate && !find) {
    throw new ToolError("A rule needs directory_template, name_template or find.");
  }
  const result = await requireFileResult(context, rule.result_id);
  const { files, isTruncated } = await expandFileResult(context, result);
  if (isTruncated) refuseOversizedPlan(context);
  const { replace, date_field: dateField } = rule;
  const { duplicatePairs } = result;
  const retainedFilesByCopy = duplicatePairs && (await findRetainedFiles(context, duplicatePairs));
  return { files, retainedFilesByCopy, directoryTemplate, nameTemplate, find, replace, dateField };
}

export const draftPlanTool = defineTool({
  description:
    "Drafts a plan that moves or renames all files of one or more results. Nothing changes until " +
    "the user previews the plan and runs it. Missing directories are created, a taken name gets " +
    '" (1)", extensions are kept, and subtitles, XMP files and Live Photo videos follow their ' +
    "file. Placeholders: {yyyy} {MM} {dd} (the file's date), {type} (图片, 视频, 文档...), {ext}, " +
    "{parent} (its directory's name), {stem} (its name without extension) and, in names only, " +
    "{seq} (001, 002...). A request has one plan: a second call replaces the first.",
  inputSchema: z.strictObject({
    title: z.string().trim().min(1).max(60).describe('Short and in Chinese: "素材按月整理".'),
    rules: createListSchema(z.array(ruleSchema).min(1).max(10)).describe(
      "A file follows the first rule that has it.",
    ),
  }),
  stage: "planning",
  async execute(context, input) {
    const rules = [];
    for (const rule of input.rules) rules.push(await toPlanRule(context, rule));
    const hasEarlierPlan = context.report.card?.summary.kind === "plan";
    const draft = await draftPlan(context, input.title, rules);
    return {
      ...(hasEarlierPlan && { note: "The earlier plan is discarded. Put all rules in one call." }),
      plan_id: draft.id,
      step_count: draft.summary.count,
      move_count: draft.summary.moveCount,
      rename_count: draft.summary.renameCount,
      new_directory_count: draft.newDirectoryCount,
      skipped_for_unsupported_name: draft.unsupportedCount,
      warnings: draft.warnings.map((warning) => warning.code),
    };
  },
});
