import type {
  AskState,
  ContentKind,
  PlanActivity,
  PlanState,
  PlanStep,
  PlanStopReason,
  StepErrorCode,
} from "@homebay/shared/companion";
import type { Generated, Kysely } from "kysely";
import { connectToState } from "./connections.ts";
import { migrateDatabase } from "./database.ts";
import { STATE_MIGRATIONS } from "./stateMigrations.ts";

/** Paths are real paths. `createdAt` and `updatedAt` are epoch milliseconds. */
export interface StateTables {
  asks: {
    sequence: Generated<number>;
    account: string;
    id: string;
    conversationId: string;
    requestText: string;
    createdAt: number;
    state: AskState;
    /** JSON of `AskOutcome`; null until the ask ends. */
    outcome: string | null;
  };
  results: {
    id: string;
    account: string;
    conversationId: string;
    /** Counts up within a conversation. The model refers to a result by it. */
    number: number;
    createdAt: number;
    /** JSON of `ResultContent`; null once expired. */
    content: string | null;
  };
  plans: {
    sequence: Generated<number>;
    id: string;
    account: string;
    title: string;
    /** JSON of the paths whose names occur in the title. */
    titlePaths: string;
    state: PlanState;
    lastActivity: PlanActivity | null;
    stopReason: PlanStopReason | null;
    /** JSON of `PlanWarning[]`. */
    warnings: string;
    createdAt: number;
    updatedAt: number;
  };
  planSteps: {
    planId: string;
    stepIndex: number;
    op: PlanStep["op"];
    fromPath: string;
    toPath: string;
    size: number;
    /** Epoch seconds, as seen after the last operation: a move between volumes may change it. */
    mtime: number;
    /** Set for a redundant copy: the identical file that stays, as it was when compared. */
    retainedPath: string | null;
    retainedMtime: number | null;
    /** Where the last committed operation left the file. */
    currentPath: string;
    state: PlanStep["state"];
    error: StepErrorCode | null;
  };
  /** The journal. A row is committed before its DSM call, with a null outcome. */
  planOperations: {
    id: Generated<number>;
    planId: string;
    stepIndex: number;
    sourcePath: string;
    targetPath: string;
    taskId: string | null;
    createdAt: number;
    outcome: "applied" | "not_applied" | "unknown" | null;
  };
  planDirectories: { planId: string; path: string; state: "to_create" | "created" };
  /** One row. */
  policyList: {
    revision: number;
    /** JSON of `DirectorySharePolicy[]`. */
    policies: string;
  };
  transferLog: {
    sequence: Generated<number>;
    id: string;
    account: string;
    path: string;
    kind: ContentKind;
    bytes: number;
    createdAt: number;
  };
}

export type StateDatabase = Kysely<StateTables>;

export function openStateDatabase(dataDirectory: string): Promise<StateDatabase> {
  return migrateDatabase(connectToState(dataDirectory), STATE_MIGRATIONS);
}
