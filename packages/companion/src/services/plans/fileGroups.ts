import { sortBy } from "es-toolkit";
import type { IndexedFile } from "../../repositories/files.ts";
import type { RequestContext } from "../context.ts";
import { findSidecars } from "../sidecars.ts";

/** Numeric, so that `{seq}` counts "2.mp4" before "10.mp4". */
const PATH_COLLATOR = new Intl.Collator("zh", { numeric: true });

/** Files that go to the same directory and keep a common stem. */
export interface FileGroup<Rule> {
  rule: Rule;
  /** The rule's templates are expanded for this file. */
  primary: IndexedFile;
  sidecars: IndexedFile[];
}

/**
 * Returns the groups in path order. A file that several rules select follows the first of them,
 * except that a sidecar always follows its image or video.
 */
export async function groupFiles<Rule extends { files: IndexedFile[] }>(
  context: RequestContext,
  rules: Rule[],
): Promise<FileGroup<Rule>[]> {
  const selections = rules.flatMap((rule) => rule.files.map((file) => ({ rule, file })));
  const sidecarsByPath = await findSidecars(
    context,
    selections.map(({ file }) => file),
  );
  const mediaFirst = sortBy(selections, [
    ({ file }) => file.type !== "image",
    ({ file }) => file.type !== "video",
  ]);

  const groupedPaths = new Set<string>();
  const groups = [];
  for (const { rule, file } of mediaFirst) {
    if (groupedPaths.has(file.path)) continue;
    const allSidecars = sidecarsByPath.get(file.path) ?? [];
    const sidecars = allSidecars.filter(({ path }) => !groupedPaths.has(path));
    for (const { path } of [file, ...sidecars]) groupedPaths.add(path);
    groups.push({ rule, primary: file, sidecars });
  }
  return groups.sort((a, b) => PATH_COLLATOR.compare(a.primary.path, b.primary.path));
}
