import type { DownloadTask, IsoDateTime } from "@homebay/shared";
import { chunk, delay } from "es-toolkit";
import { z } from "zod";
import type { DsmClient } from "../client.ts";
import { parseWithSchema } from "../envelope.ts";
import { createListSchema, epochSecondsSchema } from "../schemas.ts";
import { parseTaskStatus } from "./taskStatus.ts";

export const TASK_API = { api: "SYNO.DownloadStation.Task", version: 1 };
/** Parsing 1,000 tasks in one step would block the phone's JavaScript thread at every poll. */
const TASKS_PER_CHUNK = 250;

/** Any of these numbers can be a string or absent. */
const amountSchema = z.coerce.number().catch(0);
const detailSchema = z.object({
  destination: z.string().catch(""),
  uri: z.string().catch(""),
  create_time: epochSecondsSchema,
  completed_time: epochSecondsSchema,
  connected_seeders: amountSchema,
  connected_leechers: amountSchema,
});
const transferSchema = z.object({
  size_downloaded: amountSchema,
  size_uploaded: amountSchema,
  speed_download: amountSchema,
  speed_upload: amountSchema,
});
const additionalSchema = z.object({
  detail: detailSchema.catch(() => detailSchema.parse({})),
  transfer: transferSchema.catch(() => transferSchema.parse({})),
});
const taskSchema = z.object({
  id: z.string(),
  title: z.string().catch(""),
  username: z.string().catch(""),
  type: z.string().catch(""),
  size: amountSchema,
  status: z.string(),
  status_extra: z.object({ error_detail: z.string().optional() }).nullish().catch(null),
  additional: additionalSchema.catch(() => additionalSchema.parse({})),
});
const taskChunkSchema = z.array(taskSchema);
const taskListSchema = z.object({ tasks: createListSchema(z.unknown()) });

type RawTask = z.infer<typeof taskSchema>;

function getSource({ type, additional }: RawTask): DownloadTask["source"] {
  if (additional.detail.uri.startsWith("magnet:")) return "magnet";
  return type.toLowerCase() === "bt" ? "torrent" : "url";
}

/** 0 means that the event has not happened. */
function parseEventTime(epochSeconds: number): IsoDateTime | null {
  return epochSeconds > 0 ? new Date(epochSeconds * 1000).toISOString() : null;
}

function toDownloadTask(task: RawTask): DownloadTask {
  const { detail, transfer } = task.additional;
  return {
    id: task.id,
    title: task.title,
    owner: task.username,
    source: getSource(task),
    destination: `/${detail.destination}`,
    sizeBytes: task.size,
    downloadedBytes: transfer.size_downloaded,
    uploadedBytes: transfer.size_uploaded,
    speedBps: transfer.speed_download,
    uploadSpeedBps: transfer.speed_upload,
    peerCount: detail.connected_seeders + detail.connected_leechers,
    createdAt: parseEventTime(detail.create_time),
    completedAt: parseEventTime(detail.completed_time),
    ...parseTaskStatus(task.status, task.status_extra?.error_detail),
  };
}

/** An administrator gets everyone's tasks; any other account gets its own. */
export async function listDownloadTasks(
  client: DsmClient,
  { account, isAdmin }: { account: string; isAdmin: boolean },
  signal?: AbortSignal,
): Promise<DownloadTask[]> {
  const parameters = { offset: 0, limit: -1, additional: ["detail", "transfer"] };
  const request = { ...TASK_API, method: "list", parameters, signal };
  const { tasks: rawTasks } = await client.sendReadRequest(request, taskListSchema);

  const tasks: DownloadTask[] = [];
  for (const rawChunk of chunk(rawTasks, TASKS_PER_CHUNK)) {
    tasks.push(...parseWithSchema(request, rawChunk, taskChunkSchema).map(toDownloadTask));
    if (rawTasks.length > TASKS_PER_CHUNK) await delay(0);
  }
  return tasks.filter(({ owner }) => isAdmin || owner.toLowerCase() === account.toLowerCase());
}
