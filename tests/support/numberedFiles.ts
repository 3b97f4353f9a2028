import { createSuccess, type Simulator } from "@homebay/dev/simulator/index.ts";
import { range } from "es-toolkit";

export const LIST_CALL = { api: "SYNO.FileStation.List", method: "list" };

/** Makes every directory list `0.txt`, `1.txt` and so on, without writing them to disk. */
export function listNumberedFiles(simulator: Simulator, fileCount: number) {
  simulator.overrideResponse(LIST_CALL, ({ parameters }) => {
    const total = JSON.parse(parameters.filetype) === "file" ? fileCount : 0;
    const offset = Number(parameters.offset);
    const files = range(offset, Math.min(total, offset + Number(parameters.limit))).map(
      (index) => ({
        name: `${index}.txt`,
        path: `${JSON.parse(parameters.folder_path)}/${index}.txt`,
        isdir: false,
      }),
    );
    return createSuccess({ total, offset, files });
  });
}
