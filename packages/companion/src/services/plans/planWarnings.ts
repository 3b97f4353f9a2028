import { getParentPath } from "@homebay/shared";
import {
  contentKindSchema,
  type PlanWarning,
  type PlanWarningCode,
} from "@homebay/shared/companion";
import { parseWarnings, type PlanRow } from "../../repositories/plans.ts";
import { listRemainingSteps, type NewStep } from "../../repositories/planSteps.ts";
import type { StateDatabase } from "../../repositories/stateDatabase.ts";
import type { RequestContext } from "../context.ts";
import { loadContentPermission } from "../policies.ts";

function findWarning(
  code: PlanWarningCode,
  steps: NewStep[],
  appliesTo: (sourceDirectory: string, targetDirectory: string) => boolean,
): PlanWarning[] {
  const stepCount = steps.filter(({ fromPath, toPath }) =>
    appliesTo(getParentPath(fromPath), getParentPath(toPath)),
  ).length;
  return stepCount > 0 ? [{ code, stepCount }] : [];
}

async function findPolicyWarning(state: StateDatabase, steps: NewStep[]): Promise<PlanWarning[]> {
  const isAllowed = await loadContentPermission(state);
  return findWarning("widens_policy", steps, (source, target) =>
    contentKindSchema.options.some((kind) => isAllowed(target, kind) && !isAllowed(source, kind)),
  );
}

/** For steps whose directories `visibility` has already checked. */
export async function computeWarnings(
  { state, shares, visibility }: RequestContext,
  steps: NewStep[],
): Promise<PlanWarning[]> {
  return [
    ...(await findPolicyWarning(state, steps)),
    ...findWarning(
      "crosses_share",
      steps,
      (source, target) => shares.findShare(source) !== shares.findShare(target),
    ),
    ...findWarning(
      "changes_permissions",
      steps,
      (source, target) => visibility.getPermissions(source) !== visibility.getPermissions(target),
    ),
  ];
}

/** Policies can change while a plan is a draft, so that warning is computed anew. */
export async function getCurrentWarnings(
  state: StateDatabase,
  plan: PlanRow,
): Promise<PlanWarning[]> {
  const storedWarnings = parseWarnings(plan);
  if (plan.state !== "draft") return storedWarnings;
  return [
    ...(await findPolicyWarning(state, await listRemainingSteps(state, plan.id, "run"))),
    ...storedWarnings.filter((warning) => warning.code !== "widens_policy"),
  ];
}
