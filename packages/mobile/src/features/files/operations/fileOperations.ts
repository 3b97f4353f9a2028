import {
  type CopyMoveRequest,
  copyOrMoveEntries,
  deleteEntries,
  findConflicts,
  groupByRecycleBinState,
  type ItemOutcome,
  recycleEntries,
  type RecycleResult,
  restoreEntries,
} from "@homebay/dsm/file-station";
import { getBaseName, isInRecycleBin, joinPath } from "@homebay/shared";
import { difference } from "es-toolkit";
import { removeFromListings } from "../../../api/fileQueries.ts";
import { mapInTimeSlices } from "../../../lib/timeSlices.ts";
import { updateEntrySets } from "../entrySetQueries.ts";
import type { OperationResult, QuestionKind } from "./operationStore.ts";
import { type OperationContext, type OperationRequest, runOperation } from "./runOperation.ts";

async function recordPathChanges(
  { session }: OperationContext,
  outcomes: ItemOutcome[],
  getNewPath: (path: string) => string | null,
): Promise<void> {
  const donePaths = outcomes.filter(({ status }) => status === "done").map(({ path }) => path);
  removeFromListings(session, new Set(donePaths));
  const changes = new Map<string, string | null>();
  await mapInTimeSlices(donePaths, (path) => changes.set(path, getNewPath(path)));
  updateEntrySets(session, changes);
}

async function copyOrMovePaths(
  context: OperationContext,
  { operation, destinationPath }: Omit<CopyMoveRequest, "paths">,
): Promise<OperationResult | null> {
  const { client } = context.session;
  const conflicts = await findConflicts(client, context.paths, destinationPath, context.signal);
  if (conflicts.length > 0 && !(await context.askConfirmation("conflicts", conflicts))) return null;

  const paths = difference(context.paths, conflicts);
  const options = context.showProgress(operation, paths.length);
  const outcomes = await copyOrMoveEntries(client, { operation, paths, destinationPath }, options);
  if (operation === "move") {
    await recordPathChanges(context, outcomes, (path) =>
      joinPath(destinationPath, getBaseName(path)),
    );
  }
  return { kind: operation, outcomes, skippedCount: conflicts.length };
}

/** The app's only call of `deleteEntries`. It returns no outcome when the user declines. */
async function deleteAfterWarning(
  context: OperationContext,
  warning: QuestionKind,
  paths: string[],
): Promise<ItemOutcome[]> {
  if (paths.length === 0 || !(await context.askConfirmation(warning, paths))) return [];
  return deleteEntries(context.session.client, paths, context.showProgress("delete", paths.length));
}

async function removePaths(context: OperationContext): Promise<OperationResult | null> {
  const { client, isAdmin } = context.session;
  const groups = await groupByRecycleBinState(client, context.paths, isAdmin);
  const recyclablePaths = [...groups.enabled, ...groups.listable];
  let recycling: RecycleResult = { outcomes: [], unrecyclablePaths: [] };
  if (recyclablePaths.length > 0) {
    if (!(await context.askConfirmation("recycle", recyclablePaths))) return null;
    const options = context.showProgress("recycle", recyclablePaths.length);
    recycling = await recycleEntries(client, recyclablePaths, isAdmin, options);
  }

  const permanentWarning = groups.permanent.some(isInRecycleBin) ? "insideBin" : "binDisabled";
  const unconfirmedPaths = [...groups.unconfirmed, ...recycling.unrecyclablePaths];
  const deleteOutcomes = [
    ...(await deleteAfterWarning(context, permanentWarning, groups.permanent)),
    ...(await deleteAfterWarning(context, "binUnconfirmed", unconfirmedPaths)),
  ];

  const outcomes = [...recycling.outcomes, ...deleteOutcomes];
  if (outcomes.length === 0) return null;
  await recordPathChanges(context, outcomes, () => null);
  const kind = deleteOutcomes.length > 0 ? "delete" : "recycle";
  return { kind, outcomes, skippedCount: context.paths.length - outcomes.length };
}

async function restorePaths(context: OperationContext): Promise<OperationResult> {
  const options = context.showProgress("restore", context.paths.length);
  const outcomes = await restoreEntries(context.session.client, context.paths, options);
  return { kind: "restore", outcomes, skippedCount: 0 };
}

export function startCopyOrMove(
  request: OperationRequest,
  target: Omit<CopyMoveRequest, "paths">,
): void {
  void runOperation(request, (context) => copyOrMovePaths(context, target));
}

/** Recycles what can be recycled, and warns before each removal that is or may be permanent. */
export function startRemoval(request: OperationRequest): void {
  void runOperation(request, removePaths);
}

export function startRestore(request: OperationRequest): void {
  void runOperation(request, restorePaths);
}
