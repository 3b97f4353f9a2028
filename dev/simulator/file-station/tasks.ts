import { randomBytes } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";
import { createSuccess } from "../http/response.ts";
import { FILE_ERROR, getFileErrorCode } from "../volume/fileErrors.ts";
import type { ApiCall, MethodHandlers } from "../webapi/api.ts";
import { ApiError } from "../webapi/errors.ts";

/** Work that continues after its `start` call has been answered. */
export class BackgroundTask {
  readonly errors: { code: number; path: string }[] = [];
  isFinished = false;
  /** The fraction of paths that have been processed. */
  progress = 0;
  currentPath = "";
  private isStopped = false;
  private readonly stepDelayMs: number;

  constructor(stepDelayMs: number) {
    this.stepDelayMs = stepDelayMs;
  }

  /** Never rejects: the failure of one path is recorded, and the next path is processed. */
  async run(nasPaths: string[], processPath: (nasPath: string) => Promise<void>): Promise<void> {
    for (const [index, nasPath] of nasPaths.entries()) {
      if (this.isStopped) break;
      this.currentPath = nasPath;
      try {
        await this.waitForNextStep();
        await processPath(nasPath);
      } catch (error) {
        this.recordError(error, nasPath);
      }
      this.progress = (index + 1) / nasPaths.length;
    }
    this.isFinished = true;
  }

  /** Rejects once the task has been stopped. */
  async waitForNextStep(): Promise<void> {
    if (this.stepDelayMs > 0) await delay(this.stepDelayMs, undefined, { ref: false });
    if (this.isStopped) throw new Error("The task was stopped");
  }

  stop(): void {
    this.isStopped = true;
  }

  private recordError(error: unknown, nasPath: string): void {
    if (!this.isStopped) this.errors.push({ code: getFileErrorCode(error), path: nasPath });
  }
}

/** What one CopyMove, Delete or DirSize task does with each element of its `path` parameter. */
export interface TaskOperation {
  processPath: (nasPath: string) => Promise<void>;
  describeStatus: (task: BackgroundTask) => object;
}

/** A task is visible only to the account that started it. */
export function getTaskKey(call: ApiCall, taskId?: string): string {
  return JSON.stringify([call.account.name, taskId ?? call.parameters.getJson("taskid")]);
}

export function createTaskMethods(
  stepDelayMs: number,
  createOperation: (call: ApiCall) => TaskOperation,
): MethodHandlers {
  const entries = new Map<string, { task: BackgroundTask; operation: TaskOperation }>();

  return {
    start: (call) => {
      const nasPaths = call.parameters.getStringList("path");
      const operation = createOperation(call);
      const task = new BackgroundTask(stepDelayMs);
      const taskId = `FileStation_${randomBytes(8).toString("hex").toUpperCase()}`;
      entries.set(getTaskKey(call, taskId), { task, operation });
      void task.run(nasPaths, operation.processPath);
      return createSuccess({ taskid: taskId });
    },
    status: (call) => {
      const entry = entries.get(getTaskKey(call));
      if (!entry) throw new ApiError(FILE_ERROR.unknownTask);
      const { task, operation } = entry;
      const status = { ...operation.describeStatus(task), finished: task.isFinished };
      if (!task.isFinished) return createSuccess(status);

      // A finished task can be read once, and reports its failures inside `success: true`.
      entries.delete(getTaskKey(call));
      if (task.errors.length === 0) return createSuccess(status);
      return createSuccess({ ...status, errors: task.errors, status: "FAIL" });
    },
    stop: (call) => {
      const task = entries.get(getTaskKey(call))?.task;
      entries.delete(getTaskKey(call));
      if (!task || task.isFinished) throw new ApiError(FILE_ERROR.unknown);
      task.stop();
      return createSuccess();
    },
  };
}
