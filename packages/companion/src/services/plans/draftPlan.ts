import { findFileNameProblem, getParentPath } from "@homebay/shared";
import {
  MAX_PLAN_STEP_COUNT,
  type PlanWarning,
  type ResultSummary,
} from "@homebay/shared/companion";
import { partition, sumBy } from "es-toolkit";
import { ToolError } from "../../errors.ts";
import { isPlannablePath } from "../../file-index/paths.ts";
import { discardDraft, insertPlan } from "../../repositories/plans.ts";
import type { AskContext } from "../context.ts";
import { findMentionedPaths } from "../mentionedPaths.ts";
import { type FileGroup, groupFiles } from "./fileGroups.ts";
import { computeWarnings } from "./planWarnings.ts";
import { expandRules, type PlanRule } from "./ruleExpansion.ts";
import { findMissingDirectories } from "./targetValidation.ts";

export interface Draft {
  id: string;
  summary: Extract<ResultSummary, { kind: "plan" }>;
  newDirectoryCount: number;
  /** Files left out because File Station refuses their present name. */
  unsupportedCount: number;
  warnings: PlanWarning[];
}

export function refuseOversizedPlan({ report }: AskContext): never {
  report.addNotice({ code: "plan_too_large", count: MAX_PLAN_STEP_COUNT });
  throw new ToolError(`A plan is limited to ${MAX_PLAN_STEP_COUNT} files. Select fewer.`);
}

/** SMB and NFS can create names that File Station refuses, so an undo could not restore them. */
function hasSupportedNames({ primary, sidecars }: FileGroup<PlanRule>): boolean {
  return [primary, ...sidecars].every(
    ({ path, name }) => isPlannablePath(path) && !findFileNameProblem(name),
  );
}

/** Stores a draft and makes it the ask's card. It changes nothing on the NAS. */
export async function draftPlan(
  context: AskContext,
  title: string,
  rules: PlanRule[],
): Promise<Draft> {
  const { state, account, report } = context;
  const [groups, unsupportedGroups] = partition(
    await groupFiles(context, rules),
    hasSupportedNames,
  );
  const steps = await expandRules(context, groups);
  if (steps.length === 0) throw new ToolError("These rules would not move or rename any file.");
  if (steps.length > MAX_PLAN_STEP_COUNT) refuseOversizedPlan(context);

  const targetDirectories = steps.map((step) => getParentPath(step.toPath));
  const directoriesToCreate = await findMissingDirectories(context, targetDirectories);
  const warnings = await computeWarnings(context, steps);
  context.signal.throwIfAborted();
  const id = await insertPlan(state, {
    account,
    title,
    titlePaths: findMentionedPaths(context, title),
    steps,
    directoriesToCreate,
    warnings,
  });

  const moveCount = steps.filter((step) => step.op === "move").length;
  const summary: Draft["summary"] = {
    kind: "plan",
    title,
    count: steps.length,
    moveCount,
    renameCount: steps.length - moveCount,
    totalBytes: sumBy(steps, (step) => step.size),
  };
  if (report.card?.summary.kind === "plan") await discardDraft(state, report.card.id);
  report.card = { id, summary };

  return {
    id,
    summary,
    newDirectoryCount: directoriesToCreate.length,
    unsupportedCount: unsupportedGroups.length,
    warnings,
  };
}
