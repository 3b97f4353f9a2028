import { readdir, rmdir, stat } from "node:fs/promises";
import { copyLocalPath, moveLocalPath } from "../volume/directories.ts";
import { FILE_ERROR, getFileErrorCode } from "../volume/fileErrors.ts";
import { isSameOrDescendant, type NasFile } from "../volume/nasFile.ts";
import type { Volume } from "../volume/volume.ts";
import type { ApiCall } from "../webapi/api.ts";
import { ApiError } from "../webapi/errors.ts";
import type { TaskOperation } from "./tasks.ts";

interface Transfer {
  isMove: boolean;
  /** Undefined makes a conflict an error; false skips it. */
  overwrite: boolean | undefined;
  processedBytes: number;
  hasSkippedFile: boolean;
}

async function mergeDirectory(source: NasFile, target: NasFile, transfer: Transfer): Promise<void> {
  for (const name of await readdir(source.localPath)) {
    await transferFile(source.getChild(name), target.getChild(name), transfer);
  }
  const isEmpty = (await readdir(source.localPath)).length === 0;
  if (transfer.isMove && isEmpty) await rmdir(source.localPath);
}

async function transferFile(source: NasFile, target: NasFile, transfer: Transfer): Promise<void> {
  target.assertWritable();
  if (target.exists()) {
    if (transfer.overwrite === undefined) throw new ApiError(FILE_ERROR.copyMoveConflict);
    if (source.isDirectory() !== target.isDirectory()) throw new ApiError(FILE_ERROR.typeConflict);
    if (source.localPath === target.localPath) return;
    if (source.isDirectory()) return mergeDirectory(source, target, transfer);
    if (!transfer.overwrite) {
      transfer.hasSkippedFile = true;
      return;
    }
  }
  if (transfer.isMove) await moveLocalPath(source.localPath, target.localPath);
  else await copyLocalPath(source.localPath, target.localPath);
  transfer.processedBytes += (await stat(target.localPath)).size;
}

function resolveDestination(volume: Volume, { account, parameters }: ApiCall): NasFile {
  const nasPath = parameters.getString("dest_folder_path");
  try {
    const destination = volume.resolvePath(nasPath, account);
    destination.assertWritable();
    if (!destination.isDirectory()) throw new ApiError(FILE_ERROR.notFound);
    return destination;
  } catch (error) {
    throw new ApiError(FILE_ERROR.invalidDestination, [
      { code: getFileErrorCode(error), path: nasPath },
    ]);
  }
}

export function createCopyMoveOperation(volume: Volume, call: ApiCall): TaskOperation {
  const { account, parameters } = call;
  const destination = resolveDestination(volume, call);
  const transfer: Transfer = {
    isMove: parameters.getBoolean("remove_src", false),
    overwrite: parameters.has("overwrite") ? parameters.getBoolean("overwrite") : undefined,
    processedBytes: 0,
    hasSkippedFile: false,
  };

  return {
    processPath: async (nasPath) => {
      const source = volume.resolvePath(nasPath, account);
      source.assertReadable();
      if (transfer.isMove) source.assertRemovable();
      if (isSameOrDescendant(destination.realPath, source.realPath)) {
        throw new ApiError(FILE_ERROR.invalidDestination);
      }
      await transferFile(source, destination.getChild(source.name), transfer);
    },
    describeStatus: (task) => ({
      dest_folder_path: destination.nasPath,
      path: task.currentPath,
      processed_size: transfer.processedBytes,
      progress: task.progress,
      skipstatus: transfer.hasSkippedFile ? { status: "all" } : undefined,
      total: task.isFinished ? transfer.processedBytes : -1,
    }),
  };
}
