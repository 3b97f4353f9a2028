import path from "node:path";
import { unescape } from "node:querystring";
import { buffer } from "node:stream/consumers";
import { URL } from "node:url";
import { createSuccess, type Envelope } from "../http/response.ts";
import type { NasFile } from "../volume/nasFile.ts";
import type { Volume } from "../volume/volume.ts";
import type { ApiCall } from "../webapi/api.ts";
import { ApiError, COMMON_ERROR } from "../webapi/errors.ts";
import { TASK_ERROR } from "./errors.ts";
import type { DownloadTaskOptions, TaskQueue } from "./taskQueue.ts";

interface CreationContext {
  queue: TaskQueue;
  volume: Volume;
  defaultDestination: string | null;
  newTask: Partial<DownloadTaskOptions>;
}

/** A bad link is accepted too, and shows up as a failed task. */
function parseLink(uri: string): DownloadTaskOptions {
  if (!/^(magnet|https?|ftp):/i.test(uri) || !URL.canParse(uri)) {
    return {
      title: uri,
      uri,
      type: "http",
      status: "error",
      errorDetail: "broken_link",
      sizeBytes: 0,
    };
  }
  const { protocol, hostname, pathname, searchParams } = new URL(uri);
  if (protocol === "magnet:") {
    const infoHash = searchParams.get("xt")?.replace("urn:btih:", "");
    return { title: searchParams.get("dn") ?? infoHash ?? uri, uri, type: "bt" };
  }
  return {
    title: unescape(path.posix.basename(pathname)) || hostname,
    uri,
    type: protocol.slice(0, -1),
  };
}

/** Reads only the bencoded `name`, which is the task's title. */
async function parseTorrent({
  request: { file },
  parameters,
}: ApiCall): Promise<DownloadTaskOptions> {
  if (!file || !parameters.getStringList("file").includes(file.fieldName)) {
    throw parameters.createError("file");
  }
  const content = await buffer(file.stream);
  const match = /^d.*?4:name(\d+):/s.exec(content.toString("latin1"));
  if (!match) throw new ApiError(TASK_ERROR.uploadFailed);
  const nameOffset = match[0].length;
  const title = content.toString("utf8", nameOffset, nameOffset + Number(match[1]));
  return { title, uri: file.fileName ?? "", type: "bt" };
}

function getDestination(context: CreationContext, { account, parameters }: ApiCall): string {
  const destination = parameters.getString("destination", context.defaultDestination ?? "");
  if (!destination) throw new ApiError(TASK_ERROR.noDefaultDestination);

  let directory: NasFile;
  try {
    // A leading slash in `destination` makes this path malformed.
    directory = context.volume.resolvePath(`/${destination}`, account);
  } catch {
    throw new ApiError(TASK_ERROR.destinationMissing);
  }
  if (!directory.isDirectory()) throw new ApiError(TASK_ERROR.destinationMissing);
  if (!directory.isWritable) throw new ApiError(TASK_ERROR.destinationDenied);
  return destination;
}

/** Returns the new task ids. */
function addTasks(
  context: CreationContext,
  call: ApiCall,
  sources: DownloadTaskOptions[],
): string[] {
  const destination = getDestination(context, call);
  return sources.map((source) => {
    const isDuplicate =
      source.type === "bt" &&
      context.queue
        .listTasks(call.account)
        .some((task) => task.uri === source.uri && task.title === source.title);
    return context.queue.addTask({
      ...context.newTask,
      ...source,
      ...(isDuplicate && { status: "error", errorDetail: "torrent_duplicate" }),
      destination,
      username: call.account.name,
    }).id;
  });
}

/** `SYNO.DownloadStation.Task`. Since package 3.8.16 it rejects the documented torrent upload. */
export function createLegacyTasks(context: CreationContext, call: ApiCall): Envelope {
  if (call.request.file) throw new ApiError(COMMON_ERROR.invalidRequest);
  addTasks(context, call, call.parameters.getString("uri").split(",").map(parseLink));
  return createSuccess();
}

/** `SYNO.DownloadStation2.Task`. */
export async function createTasks(context: CreationContext, call: ApiCall): Promise<Envelope> {
  const { parameters } = call;
  const type = parameters.getEnum("type", ["url", "file"]);
  // The file selection step that `create_list=true` starts is not simulated.
  if (parameters.getBoolean("create_list")) throw parameters.createError("create_list");
  const sources =
    type === "url" ? parameters.getStringList("url").map(parseLink) : [await parseTorrent(call)];
  return createSuccess({ list_id: [], task_id: addTasks(context, call, sources) });
}
