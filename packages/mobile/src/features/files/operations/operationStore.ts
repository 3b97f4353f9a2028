import type { ItemOutcome } from "@homebay/dsm/file-station";
import { create } from "zustand";
import type { AccountScope } from "../../../stores/storedRecord.ts";
import { getScopeKey } from "../filesStore.ts";

export type OperationKind = "move" | "copy" | "recycle" | "delete" | "restore";

export type QuestionKind = "conflicts" | "recycle" | "binDisabled" | "binUnconfirmed" | "insideBin";

export interface OperationResult {
  kind: OperationKind;
  outcomes: ItemOutcome[];
  /** Entries that the user chose to leave as they are. */
  skippedCount: number;
}

export interface Question {
  kind: QuestionKind;
  paths: string[];
  onAnswer: (isConfirmed: boolean) => void;
}

export type OperationStage =
  | { name: "preparing" }
  | { name: "asking"; question: Question }
  | { name: "running"; kind: OperationKind; itemCount: number; fraction: number }
  | { name: "reporting"; result: OperationResult };

export interface FileOperation {
  id: string;
  scopeKey: string;
  stage: OperationStage;
  isCancelling: boolean;
  cancel: () => void;
}

/** Operations outlive the screen: the user can browse on while the NAS works. */
const useOperationStore = create<{ operations: FileOperation[] }>(() => ({ operations: [] }));

function selectOperations(operations: FileOperation[], scope: AccountScope): FileOperation[] {
  return operations.filter(({ scopeKey }) => scopeKey === getScopeKey(scope));
}

export function getOperations(scope: AccountScope): FileOperation[] {
  return selectOperations(useOperationStore.getState().operations, scope);
}

export function useOperations(scope: AccountScope): FileOperation[] {
  const operations = useOperationStore((state) => state.operations);
  return selectOperations(operations, scope);
}

export function insertOperation(operation: FileOperation): void {
  useOperationStore.setState(({ operations }) => ({ operations: [...operations, operation] }));
}

export function updateOperation(id: string, changes: Partial<FileOperation>): void {
  useOperationStore.setState(({ operations }) => ({
    operations: operations.map((other) => (other.id === id ? { ...other, ...changes } : other)),
  }));
}

export function deleteOperation(id: string): void {
  useOperationStore.setState(({ operations }) => ({
    operations: operations.filter((other) => other.id !== id),
  }));
}
