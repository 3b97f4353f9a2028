import { z } from "zod";
import {
  countSchema,
  dateTimeSchema,
  idSchema,
  MAX_PAGE_SIZE,
  nasPathSchema,
  nextCursorSchema,
  pageQuerySchema,
} from "./common.ts";

export const MAX_PLAN_STEP_COUNT = 10_000;
/** A plan lists this many directories at most, and counts all of them. */
export const MAX_LISTED_DIRECTORY_COUNT = 50;

const stepErrorCodeSchema = z.enum([
  /** The file is not where the step expects it, or the account can no longer see it. */
  "source_missing",
  /** Its size or modification time differs from the preview. */
  "source_changed",
  /** The step gathers a duplicate, and the identical file that was to stay is gone or changed. */
  "retained_copy_changed",
  /** Another file occupies the target; during an undo, the original path. */
  "target_exists",
  "permission_denied",
  /** The volume or the account's quota is full. */
  "no_space",
  /** The name is illegal or too long, or the path is one that plans never touch. */
  "invalid_path",
  /** The file was found at both paths or at neither, and was left untouched. */
  "outcome_unknown",
  /** The step stopped between its move and its rename; see `intermediatePath`. */
  "interrupted",
  /** Any other refusal by the NAS. */
  "nas_error",
]);
export type StepErrorCode = z.infer<typeof stepErrorCodeSchema>;

const planStepSchema = z.object({
  /** Starts at 0. */
  index: countSchema,
  /** A `move` can change the name as well. */
  op: z.enum(["move", "rename"]),
  /** Both null when the account has lost access to one of them. */
  fromPath: z.string().nullable(),
  toPath: z.string().nullable(),
  /** Where the file is when its step stopped halfway. A run or an undo takes it from there. */
  intermediatePath: z.string().optional(),
  state: z.enum(["pending", "done", "failed", "undone"]),
  /** Set on a failed step, and on a done step that an undo skipped. */
  error: stepErrorCodeSchema.nullable(),
});
export type PlanStep = z.infer<typeof planStepSchema>;

export const planWarningCodeSchema = z.enum([
  /** The target directory's policy allows sending content that the source's does not. */
  "widens_policy",
  "crosses_share",
  /** The target directory has another owner or other permissions than the source. */
  "changes_permissions",
]);
export type PlanWarningCode = z.infer<typeof planWarningCodeSchema>;

const planWarningSchema = z.object({ code: planWarningCodeSchema, stepCount: countSchema });
export type PlanWarning = z.infer<typeof planWarningSchema>;

const planStopReasonSchema = z.enum([
  "step_failed",
  /** An undo reached the first step and skipped some on the way. */
  "steps_skipped",
  "cancelled",
  "session_expired",
  "nas_unreachable",
  /** The companion was stopped or restarted. */
  "interrupted",
]);
export type PlanStopReason = z.infer<typeof planStopReasonSchema>;

const planActivitySchema = z.enum(["run", "undo"]);
export type PlanActivity = z.infer<typeof planActivitySchema>;

export const planSummarySchema = z.object({
  id: idSchema,
  title: z.string(),
  /** `running` during a run and during an undo. */
  state: z.enum(["draft", "running", "done", "partially_done", "undone", "discarded"]),
  createdAt: dateTimeSchema,
  /** When the state last changed. */
  updatedAt: dateTimeSchema,
  /** Set on a draft. */
  expiresAt: dateTimeSchema.nullable(),
  /** Set while running. */
  activity: planActivitySchema.nullable(),
  /** The current activity, or the one that ended last. */
  lastActivity: planActivitySchema.nullable(),
  /** Set when partially done. */
  stopReason: planStopReasonSchema.nullable(),
  /** The four states add up to `total`. `skipped` counts the done steps that have an error. */
  stepCounts: z.object({
    total: countSchema,
    pending: countSchema,
    done: countSchema,
    failed: countSchema,
    undone: countSchema,
    skipped: countSchema,
  }),
  moveCount: countSchema,
  renameCount: countSchema,
  totalBytes: countSchema,
});
export type PlanSummary = z.infer<typeof planSummarySchema>;
export type PlanState = PlanSummary["state"];
export type StepCounts = PlanSummary["stepCounts"];

/** Newest first, without expired drafts. */
export const planListSchema = z.object({
  items: z.array(planSummarySchema),
  nextCursor: nextCursorSchema,
});
export type PlanList = z.infer<typeof planListSchema>;

/** Here `cursor` is the index of the first step to return, so any page can be requested. */
export const planQuerySchema = pageQuerySchema.extend({
  /** `errors` returns only failed and skipped steps. */
  steps: z.enum(["all", "errors"]).default("all"),
});
export type PlanQuery = z.input<typeof planQuerySchema>;

/** Its size depends on `limit`, never on the number of steps. */
export const planSchema = planSummarySchema.extend({
  steps: z.object({ items: z.array(planStepSchema), nextCursor: nextCursorSchema }),
  /** The step in progress while running, otherwise the failed step, otherwise null. */
  currentStepIndex: countSchema.nullable(),
  /** Directories that a run still has to create. */
  directoriesToCreate: z.array(z.string()),
  directoryToCreateCount: countSchema,
  /** Directories that the plan created. Listed once an undo has begun, which leaves them. */
  remainingDirectories: z.array(z.string()),
  remainingDirectoryCount: countSchema,
  warnings: z.array(planWarningSchema),
});
export type Plan = z.infer<typeof planSchema>;

/**
 * Starts a draft, or resumes a partially done plan with every step that is not done. Repeating it
 * on a plan that is running or done changes nothing.
 */
export const runPlanRequestSchema = z.object({
  /** Must hold every code in `Plan.warnings` to start a draft. */
  acknowledgedWarnings: z.array(planWarningCodeSchema).default([]),
});
export type RunPlanRequest = z.input<typeof runPlanRequestSchema>;

/** Asks how many steps would move the given files, or files below the given directories. */
export const planOverlapsRequestSchema = z.object({
  paths: z.array(nasPathSchema).max(MAX_PAGE_SIZE),
});

export const planOverlapsSchema = z.object({
  /** The requested paths with at least one step that is not done. */
  items: z.array(z.object({ path: z.string(), stepCount: countSchema })),
});
export type PlanOverlaps = z.infer<typeof planOverlapsSchema>;
