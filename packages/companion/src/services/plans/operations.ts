import type { DsmErrorCode } from "@homebay/dsm";
import {
  lookUpEntries,
  pollTask,
  readCopyMoveReport,
  renameEntry,
  startCopyMove,
} from "@homebay/dsm/file-station";
import { getBaseName, getParentPath } from "@homebay/shared";
import type { StepErrorCode } from "@homebay/shared/companion";
import { StepError } from "../../errors.ts";
import { isCallFailure } from "../../nas/failures.ts";
import {
  commitAppliedOperation,
  insertOperation,
  type OperationRow,
  updateOperation,
} from "../../repositories/planOperations.ts";
import type { StepRow } from "../../repositories/planSteps.ts";
import type { RequestContext } from "../context.ts";

const STEP_ERROR_CODES: Partial<Record<DsmErrorCode, StepErrorCode>> = {
  already_exists: "target_exists",
  disk_full: "no_space",
  illegal_name: "invalid_path",
  name_too_long: "invalid_path",
  not_found: "source_missing",
  permission_denied: "permission_denied",
  protected_path: "invalid_path",
  quota_exceeded: "no_space",
  read_only: "permission_denied",
};

export type FileLocation = { at: "source" | "unknown" } | { at: "target"; mtime: number };

/** Rethrows an error that concerns more than this step, such as an expired sid. */
export function toStepErrorCode(error: unknown): StepErrorCode {
  if (error instanceof StepError) return error.code;
  if (!isCallFailure(error)) throw error;
  return STEP_ERROR_CODES[error.code] ?? "nas_error";
}

/** Only the file's location proves an outcome: DSM can report success for a skipped file. */
export async function locateFile(
  { client, shares }: RequestContext,
  operation: OperationRow,
  size: number,
): Promise<FileLocation> {
  const sourceNasPath = shares.toNasPath(operation.sourcePath);
  const targetNasPath = shares.toNasPath(operation.targetPath);
  const lookups = await lookUpEntries(client, [sourceNasPath, targetNasPath]).catch(
    (error: unknown) => {
      if (!isCallFailure(error)) throw error;
    },
  );
  if (!lookups) return { at: "unknown" };
  const source = lookups.get(sourceNasPath);
  const target = lookups.get(targetNasPath);

  if (source.status === "found" && target.status === "missing") return { at: "source" };
  if (source.status !== "missing" || target.status !== "found") return { at: "unknown" };
  const { isDir, sizeBytes, mtime } = target.entry;
  return !isDir && sizeBytes === size
    ? { at: "target", mtime: Date.parse(mtime) / 1000 }
    : { at: "unknown" };
}

async function sendOperation(context: RequestContext, operation: OperationRow): Promise<void> {
  const { state, client, shares } = context;
  const sourceNasPath = shares.toNasPath(operation.sourcePath);
  const targetNasPath = shares.toNasPath(operation.targetPath);
  const destinationPath = getParentPath(targetNasPath);
  if (destinationPath === getParentPath(sourceNasPath)) {
    await renameEntry(client, sourceNasPath, getBaseName(targetNasPath));
    return;
  }

  const paths = [sourceNasPath];
  const taskId = await startCopyMove(client, { operation: "move", paths, destinationPath });
  await updateOperation(state, operation, { taskId });
  const report = await pollTask(() => readCopyMoveReport(client, taskId));
  if ("error" in report) throw report.error;
}

/**
 * Moves or renames the step's file: commits the intent, calls DSM, verifies, and commits the
 * outcome. Returns the updated step. An intent that it leaves open is reconciled later.
 */
export async function executeOperation(
  context: RequestContext,
  step: StepRow,
  targetPath: string,
): Promise<StepRow> {
  const { state } = context;
  const operation = await insertOperation(state, step, targetPath);
  const errorCode = await sendOperation(context, operation).then(() => null, toStepErrorCode);
  const location = await locateFile(context, operation, step.size);
  if (location.at === "target") return commitAppliedOperation(state, operation, location.mtime);

  // After an unspecific error, such as "busy" from a status call, the task may still be running.
  const isRefused =
    errorCode === "target_exists" ||
    (location.at === "source" && errorCode !== null && errorCode !== "nas_error");
  if (isRefused) {
    await updateOperation(state, operation, { outcome: "not_applied" });
    throw new StepError(errorCode);
  }
  throw new StepError(location.at === "source" ? "nas_error" : "outcome_unknown");
}
