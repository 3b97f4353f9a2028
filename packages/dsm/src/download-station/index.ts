export { isReplyLost } from "../lostReply.ts";
export { createLinkTasks, createTorrentTask, getDefaultDestination } from "./createTask.ts";
export { applyTaskAction, type TaskAction } from "./taskActions.ts";
export { listDownloadTasks } from "./taskList.ts";
