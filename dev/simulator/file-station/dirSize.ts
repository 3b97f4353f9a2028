import { statSync } from "node:fs";
import { walkDirectory } from "../volume/directories.ts";
import type { NasFile } from "../volume/nasFile.ts";
import type { Volume } from "../volume/volume.ts";
import type { ApiCall } from "../webapi/api.ts";
import type { TaskOperation } from "./tasks.ts";

/** A missing or unreadable path counts as zero, without an error. */
export function createDirSizeOperation(volume: Volume, { account }: ApiCall): TaskOperation {
  const totals = { num_dir: 0, num_file: 0, total_size: 0 };

  function countFile(file: NasFile, isDirectory: boolean): void {
    if (isDirectory) {
      totals.num_dir += 1;
    } else {
      totals.num_file += 1;
      totals.total_size += statSync(file.localPath).size;
    }
  }

  return {
    processPath: async (nasPath) => {
      const file = volume.resolvePath(nasPath, account);
      if (!file.isReadable || !file.exists()) return;
      if (file.isDirectory()) await walkDirectory(file, countFile);
      else countFile(file, false);
    },
    describeStatus: () => totals,
  };
}
