import { randomUUID } from "node:crypto";
import { getParentPath } from "@homebay/shared";
import {
  type Plan,
  type PlanActivity,
  planQuerySchema,
  type PlanStep,
  type PlanSummary,
  type PlanWarning,
  type StepErrorCode,
} from "@homebay/shared/companion";
import { range, uniq } from "es-toolkit";
import { slicePage } from "./paging.ts";

const FILE_SIZE_BYTES = 475_000_000;
const DRAFT_LIFETIME_MS = 24 * 3_600_000;

export interface FakePlanOptions {
  title?: string;
  stepCount?: number;
  /** Replace fields of the first steps. */
  stepOverrides?: Partial<PlanStep>[];
  warnings?: PlanWarning[];
  /** By step index. Each failure occurs once. */
  runErrors?: Record<number, StepErrorCode>;
  undoErrors?: Record<number, StepErrorCode>;
  /** A run stays at this step until `advanceTo` is called. */
  blockedStepIndex?: number;
}

function createStep(index: number): PlanStep {
  const name = `DJI_${String(index + 1).padStart(4, "0")}.mp4`;
  const paths = {
    fromPath: `/video/素材/${name}`,
    toPath: `/video/素材/2024-0${(index % 6) + 1}/${name}`,
  };
  return { index, op: "move", ...paths, state: "pending", error: null };
}

/** Goes through a plan's states without touching a file. */
export class FakePlan {
  readonly id = randomUUID();
  readonly steps: PlanStep[];
  readonly warnings: PlanWarning[];
  private readonly title: string;
  private readonly createdAt = new Date();
  private readonly errors: Record<PlanActivity, Partial<Record<number, StepErrorCode>>>;
  private blockedStepIndex: number | null;
  private isStopRequested = false;
  private status: Pick<PlanSummary, "state" | "lastActivity" | "stopReason"> = {
    state: "draft",
    lastActivity: null,
    stopReason: null,
  };

  constructor(options: FakePlanOptions) {
    const { title = "素材按月整理", stepCount = 3, stepOverrides = [], warnings = [] } = options;
    this.title = title;
    this.steps = range(stepCount).map((index) => ({
      ...createStep(index),
      ...stepOverrides[index],
    }));
    this.warnings = warnings;
    this.errors = { run: { ...options.runErrors }, undo: { ...options.undoErrors } };
    this.blockedStepIndex = options.blockedStepIndex ?? null;
  }

  run(): void {
    this.status = { state: "running", lastActivity: "run", stopReason: null };
    for (const step of this.steps.filter(({ state }) => state !== "done")) {
      if (step.index === this.blockedStepIndex) return;
      step.error = this.takeError("run", step);
      step.state = step.error ? "failed" : "done";
      if (step.error || this.isStopRequested) {
        const stopReason = step.error ? "step_failed" : "cancelled";
        this.status = { ...this.status, state: "partially_done", stopReason };
        this.isStopRequested = false;
        return;
      }
    }
    this.status.state = "done";
  }

  /** Lets a blocked run continue up to `stepIndex`, or to its end with null. */
  advanceTo(stepIndex: number | null): void {
    this.blockedStepIndex = stepIndex;
    this.run();
  }

  undo(): void {
    for (const step of this.steps.filter(({ state }) => state === "failed")) {
      step.state = "pending";
      step.error = null;
    }
    for (const step of this.steps.filter(({ state }) => state === "done")) {
      step.error = this.takeError("undo", step);
      if (!step.error) step.state = "undone";
    }
    this.status = this.steps.some(({ state }) => state === "done")
      ? { state: "partially_done", lastActivity: "undo", stopReason: "steps_skipped" }
      : { state: "undone", lastActivity: "undo", stopReason: null };
  }

  cancel(): void {
    this.isStopRequested = this.status.state === "running";
  }

  discard(): void {
    this.status.state = "discarded";
  }

  getSummary(): PlanSummary {
    const { id, title, steps, status } = this;
    const countSteps = (state: PlanStep["state"]): number =>
      steps.filter((step) => step.state === state).length;
    const moveCount = steps.filter(({ op }) => op === "move").length;
    const expiresAt = new Date(this.createdAt.getTime() + DRAFT_LIFETIME_MS).toISOString();
    return {
      id,
      title,
      ...status,
      activity: status.state === "running" ? status.lastActivity : null,
      createdAt: this.createdAt.toISOString(),
      updatedAt: this.createdAt.toISOString(),
      expiresAt: status.state === "draft" ? expiresAt : null,
      stepCounts: {
        total: steps.length,
        pending: countSteps("pending"),
        done: countSteps("done"),
        failed: countSteps("failed"),
        undone: countSteps("undone"),
        skipped: steps.filter(({ state, error }) => state === "done" && error).length,
      },
      moveCount,
      renameCount: steps.length - moveCount,
      totalBytes: steps.length * FILE_SIZE_BYTES,
    };
  }

  getPage(query: unknown): Plan {
    const { state, lastActivity } = this.status;
    const showsAll = planQuerySchema.parse(query).steps === "all";
    const directories = uniq(
      this.steps.flatMap(({ toPath }) => (toPath ? getParentPath(toPath) : [])),
    );
    const directoriesToCreate = state === "draft" ? directories : [];
    const remainingDirectories = lastActivity === "undo" ? directories : [];
    const failedStepIndex = this.steps.find((step) => step.state === "failed")?.index ?? null;
    return {
      ...this.getSummary(),
      steps: slicePage(
        this.steps.filter(({ error }) => showsAll || error),
        query,
      ),
      currentStepIndex: state === "running" ? this.blockedStepIndex : failedStepIndex,
      directoriesToCreate,
      directoryToCreateCount: directoriesToCreate.length,
      remainingDirectories,
      remainingDirectoryCount: remainingDirectories.length,
      warnings: this.warnings,
    };
  }

  private takeError(activity: PlanActivity, { index }: PlanStep): StepErrorCode | null {
    const error = this.errors[activity][index] ?? null;
    this.errors[activity][index] = undefined;
    return error;
  }
}
