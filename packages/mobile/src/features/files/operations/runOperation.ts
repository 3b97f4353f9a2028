import { hasDsmErrorCode } from "@homebay/dsm";
import type { TaskOptions } from "@homebay/dsm/file-station";
import type { FileEntry } from "@homebay/shared";
import { randomUUID } from "expo-crypto";
import { invalidateFileQueries } from "../../../api/fileQueries.ts";
import { playHaptic } from "../../../lib/haptics.ts";
import type { NasSession } from "../../../stores/sessions.ts";
import { showErrorToast, showToast } from "../../../stores/toast.ts";
import { getScopeKey } from "../filesStore.ts";
import { getTopLevelPaths } from "../pathChanges.ts";
import {
  deleteOperation,
  getOperations,
  insertOperation,
  type OperationKind,
  type OperationResult,
  type OperationStage,
  type QuestionKind,
  updateOperation,
} from "./operationStore.ts";
import { formatResultSummary, isProblem } from "./resultSummary.ts";

export interface OperationRequest {
  session: NasSession;
  entries: readonly FileEntry[];
  /** Called when the user has confirmed and the NAS starts to work. */
  onStart: () => void;
}

/** What the steps of an operation work with. */
export interface OperationContext {
  session: NasSession;
  paths: string[];
  signal: AbortSignal;
  askConfirmation: (kind: QuestionKind, paths: string[]) => Promise<boolean>;
  /** Shows the progress card, and returns the options that connect a task to it. */
  showProgress: (kind: OperationKind, itemCount: number) => TaskOptions;
}

/** Resolves to null when the user declined before anything changed. */
type OperationSteps = (context: OperationContext) => Promise<OperationResult | null>;

async function createContext(
  id: string,
  { session, entries, onStart }: OperationRequest,
  signal: AbortSignal,
): Promise<OperationContext> {
  const setStage = (stage: OperationStage): void => updateOperation(id, { stage });

  /** The end of the session declines, so that the question is not shown after the next sign-in. */
  function askConfirmation(kind: QuestionKind, paths: string[]): Promise<boolean> {
    if (signal.aborted || session.signal.aborted) return Promise.resolve(false);
    return new Promise((onAnswer) => {
      session.signal.addEventListener("abort", () => onAnswer(false));
      setStage({ name: "asking", question: { kind, paths, onAnswer } });
    });
  }

  return {
    session,
    paths: await getTopLevelPaths(entries),
    signal,
    askConfirmation,
    showProgress: (kind, itemCount) => {
      const onProgress = (fraction: number): void =>
        setStage({ name: "running", kind, itemCount, fraction });
      onProgress(0);
      onStart();
      return { signal, onProgress };
    },
  };
}

function showResult(id: string, result: OperationResult): void {
  if (result.outcomes.some(isProblem)) {
    playHaptic("error");
    updateOperation(id, { stage: { name: "reporting", result } });
    return;
  }
  const isComplete = result.outcomes.every(({ status }) => status === "done");
  if (isComplete) playHaptic("success");
  showToast(formatResultSummary(result), isComplete ? "success" : "info");
  deleteOperation(id);
}

/** Does nothing while an earlier operation awaits confirmation, so a double tap starts one. */
export async function runOperation(
  request: OperationRequest,
  runSteps: OperationSteps,
): Promise<void> {
  const { session } = request;
  const stageNames = getOperations(session).map(({ stage }) => stage.name);
  if (stageNames.includes("preparing") || stageNames.includes("asking")) return;

  const id = randomUUID();
  const controller = new AbortController();
  insertOperation({
    id,
    scopeKey: getScopeKey(session),
    stage: { name: "preparing" },
    isCancelling: false,
    cancel: () => {
      controller.abort();
      updateOperation(id, { isCancelling: true });
    },
  });

  try {
    const result = await runSteps(await createContext(id, request, controller.signal));
    if (result) showResult(id, result);
    else deleteOperation(id);
  } catch (error) {
    deleteOperation(id);
    if (!hasDsmErrorCode(error, "cancelled", "session_expired")) showErrorToast(error);
  }
  await invalidateFileQueries(session);
}
