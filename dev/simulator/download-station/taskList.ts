import { pickBy } from "es-toolkit";
import { createSuccess, type Envelope } from "../http/response.ts";
import { toEpochSeconds } from "../nasTime.ts";
import type { ApiCall } from "../webapi/api.ts";
import { getPage } from "../webapi/parameters.ts";
import type { DownloadTask, TaskQueue } from "./taskQueue.ts";

const SEEDING_BYTES_PER_SECOND = 320 * 1024;

function getDownloadSpeed(task: DownloadTask): number {
  return task.status === "downloading" ? Math.round(task.bytesPerSecond) : 0;
}

function getUploadSpeed(task: DownloadTask): number {
  return task.status === "seeding" ? SEEDING_BYTES_PER_SECOND : 0;
}

function getAdditionalFields(task: DownloadTask): Record<string, object> {
  const hasPeers = task.type === "bt" && task.status === "downloading";
  return {
    detail: {
      completed_time: toEpochSeconds(task.completedAtMs),
      connected_leechers: hasPeers ? 4 : 0,
      connected_seeders: hasPeers ? 17 : 0,
      create_time: toEpochSeconds(task.createdAtMs),
      destination: task.destination,
      started_time: task.status === "waiting" ? 0 : toEpochSeconds(task.createdAtMs),
      total_peers: hasPeers ? 63 : 0,
      unzip_password: "",
      uri: task.uri,
    },
    // The vendor's guide types these sizes as strings and the speeds as numbers.
    transfer: {
      size_downloaded: task.downloadedBytes.toFixed(0),
      size_uploaded: task.uploadedBytes.toFixed(0),
      speed_download: getDownloadSpeed(task),
      speed_upload: getUploadSpeed(task),
    },
  };
}

function describeTask(task: DownloadTask, additionalKeys: string[]): object {
  const additional = pickBy(getAdditionalFields(task), (_, key) => additionalKeys.includes(key));
  return {
    additional: additionalKeys.length > 0 ? additional : undefined,
    id: task.id,
    size: Math.round(task.sizeBytes),
    status: task.status,
    status_extra: task.errorDetail ? { error_detail: task.errorDetail } : undefined,
    title: task.title,
    type: task.type,
    username: task.username,
  };
}

/** `total` counts only the returned tasks. */
export function listTasks(queue: TaskQueue, { account, parameters }: ApiCall): Envelope {
  const additionalKeys = parameters.getStringList("additional", []);
  const { items, offset } = getPage(queue.listTasks(account), parameters);
  const tasks = items.map((task) => describeTask(task, additionalKeys));
  return createSuccess({ offset, tasks, total: tasks.length });
}
