import { mkdir, readdir, rename, rm } from "node:fs/promises";
import { FILE_ERROR } from "../volume/fileErrors.ts";
import type { NasFile } from "../volume/nasFile.ts";
import type { Volume } from "../volume/volume.ts";
import type { ApiCall } from "../webapi/api.ts";
import { ApiError } from "../webapi/errors.ts";
import type { TaskOperation } from "./tasks.ts";

/**
 * Moves files one by one, so the bin keeps no empty directory. Whether DSM 6.2 renames or
 * replaces an earlier file of the same path is unknown; this takes the case that loses data.
 */
async function recycleFiles(file: NasFile): Promise<void> {
  if (file.isDirectory()) {
    for (const name of await readdir(file.localPath)) await recycleFiles(file.getChild(name));
    return;
  }
  file.recycleTarget.parent.assertRegularPath();
  await mkdir(file.recycleTarget.parent.localPath, { recursive: true });
  await rename(file.localPath, file.recycleTarget.localPath);
}

async function deleteFile(file: NasFile, isRecursive: boolean): Promise<void> {
  file.assertRemovable();
  if (!file.exists()) return;
  if (!isRecursive && file.isDirectory() && (await readdir(file.localPath)).length > 0) {
    throw new ApiError(FILE_ERROR.unknown);
  }
  const { hasRecycleBin = true } = file.share;
  if (hasRecycleBin && !file.isInRecycleBin && !file.isShareRoot) await recycleFiles(file);
  await rm(file.localPath, { recursive: true, force: true });
}

export function createDeleteOperation(
  volume: Volume,
  { account, parameters }: ApiCall,
): TaskOperation {
  const isRecursive = parameters.getBoolean("recursive", true);
  let processedCount = 0;

  return {
    processPath: async (nasPath) => {
      await deleteFile(volume.resolvePath(nasPath, account), isRecursive);
      processedCount += 1;
    },
    describeStatus: (task) => ({
      path: task.currentPath,
      processed_num: processedCount,
      processing_path: task.currentPath,
      progress: task.progress,
      total: task.isFinished ? processedCount : -1,
    }),
  };
}
