import { createHash } from "node:crypto";
import { getParentPath } from "@homebay/shared";
import { groupBy, sortBy } from "es-toolkit";
import type { IndexedFile } from "../../repositories/files.ts";

const DAY_SECONDS = 24 * 3600;

/**
 * Orders files so that any prefix is spread across directories and days: one file of each comes
 * before the second of any. Tagged files come last, because a search already covers them.
 */
export function orderForSampling(files: IndexedFile[], taggedIds: Set<number>): IndexedFile[] {
  const groups = groupBy(
    files,
    ({ path, mtime }) => `${getParentPath(path)}/${Math.floor(mtime / DAY_SECONDS)}`,
  );
  const entries = Object.values(groups).flatMap((group) =>
    group.map((file, indexInGroup) => ({
      file,
      isTagged: taggedIds.has(file.id),
      indexInGroup,
      pathHash: createHash("sha256").update(file.path).digest("hex"),
    })),
  );
  return sortBy(entries, ["isTagged", "indexInGroup", "pathHash"]).map(({ file }) => file);
}
