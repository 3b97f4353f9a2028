import { createSuccess, type Envelope } from "../http/response.ts";
import type { ApiCall, MethodHandlers } from "../webapi/api.ts";
import { TASK_ERROR } from "./errors.ts";
import { type DownloadTask, isComplete, type TaskQueue } from "./taskQueue.ts";

/** Returns the task's error code. */
type TaskAction = (task: DownloadTask) => number;

function pauseTask(task: DownloadTask): number {
  if (["paused", "finished", "error"].includes(task.status)) return TASK_ERROR.invalidAction;
  task.status = "paused";
  return TASK_ERROR.none;
}

function resumeTask(task: DownloadTask): number {
  if (task.status !== "paused" && task.status !== "error") return TASK_ERROR.invalidAction;
  task.status = task.completedAtMs > 0 ? "seeding" : "downloading";
  task.errorDetail = "";
  return TASK_ERROR.none;
}

/** Each task's result is an array element inside `success: true`. */
function applyAction(
  queue: TaskQueue,
  { account, parameters }: ApiCall,
  action: TaskAction,
): Envelope {
  const tasksById = new Map(queue.listTasks(account).map((task) => [task.id, task]));
  const results = parameters.getStringList("id").map((id) => {
    const task = tasksById.get(id);
    return { error: task ? action(task) : TASK_ERROR.unknownTask, id };
  });
  return createSuccess(results);
}

export function createActionMethods(queue: TaskQueue): MethodHandlers {
  return {
    pause: (call) => applyAction(queue, call, pauseTask),
    resume: (call) => applyAction(queue, call, resumeTask),
    delete: (call) =>
      applyAction(queue, call, (task) => {
        const isForced = call.parameters.getBoolean("force_complete", false);
        if (isForced && isComplete(task)) return TASK_ERROR.invalidAction;
        queue.removeTask(task);
        return TASK_ERROR.none;
      }),
  };
}
