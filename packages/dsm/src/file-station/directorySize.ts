import { noop } from "es-toolkit";
import { z } from "zod";
import type { DsmClient } from "../client.ts";
import { DsmError } from "../errors.ts";
import { numericSchema } from "../schemas.ts";
import { assertListable } from "./directoryListing.ts";
import { createFileError } from "./fileErrors.ts";
import { pollTask, sendTaskCommand, startTask } from "./task.ts";
import { assertValidPath } from "./validation.ts";

const DIR_SIZE_API = { api: "SYNO.FileStation.DirSize", version: 2 };

/** Covers what the account can read: DSM omits other subdirectories silently. */
export interface DirectorySize {
  sizeBytes: number;
  fileCount: number;
  directoryCount: number;
}

const statusSchema = z.object({
  finished: z.boolean(),
  total_size: numericSchema.optional(),
  num_file: numericSchema.default(0),
  num_dir: numericSchema.default(0),
  errors: z.array(z.object({ code: z.number() })).catch([]),
});

async function readFinishedSize(
  client: DsmClient,
  taskId: string,
  signal?: AbortSignal,
): Promise<DirectorySize | null> {
  const request = { ...DIR_SIZE_API, method: "status", parameters: { taskid: taskId }, signal };
  const status = await client.sendReadRequest(request, statusSchema);
  if (!status.finished) return null;
  const { total_size: sizeBytes, num_file: fileCount, num_dir: directoryCount, errors } = status;
  if (sizeBytes !== undefined) return { sizeBytes, fileCount, directoryCount };
  if (errors[0]) throw createFileError(DIR_SIZE_API.api, errors[0].code);
  throw new DsmError("invalid_response", `${DIR_SIZE_API.api} status field "total_size"`);
}

/** Walks the directory on the NAS, which can take minutes. */
export async function getDirectorySize(
  client: DsmClient,
  path: string,
  signal?: AbortSignal,
): Promise<DirectorySize> {
  assertValidPath(path);
  const taskId = await startTask(client, DIR_SIZE_API, { path: [path] });
  const size = await pollTask(() => readFinishedSize(client, taskId, signal), signal).catch(
    async (error: unknown) => {
      await sendTaskCommand(client, DIR_SIZE_API, "stop", taskId).catch(noop);
      throw error;
    },
  );
  // DSM also reports zeros for a missing or unreadable directory.
  if (size.sizeBytes === 0) await assertListable(client, path, signal);
  return size;
}
