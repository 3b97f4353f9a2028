import { getParentPath, isWithinDirectory, joinPath, splitFileName } from "@homebay/shared";
import { memoize, partition, trimEnd } from "es-toolkit";
import { ToolError } from "../../errors.ts";
import { isPlannablePath } from "../../file-index/paths.ts";
import { type CaptureTime, formatEpochSeconds, toLocalDate } from "../../media/captureTime.ts";
import type { IndexedFile } from "../../repositories/files.ts";
import type { NewStep } from "../../repositories/planSteps.ts";
import { cacheEmbeddedTimes, getCaptureTimes } from "../captureTimes.ts";
import type { AskContext } from "../context.ts";
import { createSpellingResolver } from "../directorySpelling.ts";
import type { ShareMap } from "../shareMap.ts";
import type { FileGroup } from "./fileGroups.ts";
import { TargetDirectory } from "./targetDirectory.ts";
import { assertLegalRename, assertUsableTargets } from "./targetValidation.ts";
import {
  expandStem,
  expandTemplate,
  getTemplateValues,
  type NamingRule,
  type TemplateValues,
  usesDate,
} from "./templates.ts";

const MIN_SEQUENCE_DIGITS = 3;

export interface PlanRule extends NamingRule {
  /** Visible to the caller. */
  files: IndexedFile[];
  /** Set when `files` are duplicates: the identical file that stays, by the path of its copy. */
  retainedFilesByCopy?: Map<string, IndexedFile>;
  dateField: "captured" | "modified";
}

type Group = FileGroup<PlanRule>;

function needsCaptureTime({ rule }: Group): boolean {
  return rule.dateField === "captured" && usesDate(rule);
}

async function loadCaptureTimes(
  context: AskContext,
  groups: Group[],
): Promise<Map<number, CaptureTime>> {
  const { signal, workDeadline, report } = context;
  const files = groups.filter(needsCaptureTime).map((group) => group.primary);
  const shouldStop = (): boolean => signal.aborted || Date.now() > workDeadline;
  if (!(await cacheEmbeddedTimes(context, files, shouldStop))) {
    throw new ToolError("Not all capture dates are read yet. Ask the user to repeat the request.");
  }
  const captureTimes = await getCaptureTimes(context, files);
  report.addNotice({ code: "dates_from_mtime", count: files.length - captureTimes.size });
  return captureTimes;
}

function expandDirectory(
  shares: ShareMap,
  { rule, primary }: Group,
  values: TemplateValues,
): string {
  const sourceDirectory = getParentPath(primary.path);
  const template = rule.directoryTemplate;
  if (!template) return sourceDirectory;

  const expandedPath = trimEnd(expandTemplate(template.replace(/^\.\//, ""), values), "/");
  const isRelative = !template.startsWith("/");
  const sourceNasPath = shares.toNasPath(sourceDirectory);
  // A repeated rule must not move 2025-01/a.jpg to 2025-01/2025-01/a.jpg.
  if (isRelative && sourceNasPath.endsWith(`/${expandedPath}`)) return sourceDirectory;

  const nasPath = isRelative ? `${sourceNasPath}/${expandedPath}` : expandedPath;
  const path = shares.toRealPath(nasPath);
  if (!path || !isPlannablePath(path)) {
    throw new ToolError(
      `directory_template ${template} does not give a directory that can be used`,
    );
  }
  return path;
}

/** Users delete the directory in which duplicates are gathered, so one copy must stay outside. */
function movesLastCopy({ rule, primary, sidecars }: Group, directoryPath: string): boolean {
  const { retainedFilesByCopy, directoryTemplate } = rule;
  if (!retainedFilesByCopy) return false;
  return [primary, ...sidecars].some((file) => {
    const retained = retainedFilesByCopy.get(file.path);
    if (!retained) return true;
    return directoryTemplate !== undefined && isWithinDirectory(retained.path, directoryPath);
  });
}

function createSteps(
  { rule, primary, sidecars }: Group,
  values: TemplateValues,
  directoryPath: string,
  directory: TargetDirectory,
): NewStep[] {
  const files = [primary, ...sidecars];
  const oldStem = splitFileName(primary.name).stem;
  const getSuffix = (file: IndexedFile): string => file.name.slice(oldStem.length);
  const isInPlace = directoryPath === getParentPath(primary.path);

  const digitCount = Math.max(MIN_SEQUENCE_DIGITS, String(rule.files.length).length);
  const sequenceNumber = String(directory.getNextSequenceNumber()).padStart(digitCount, "0");
  const stem = directory.reserveStem(
    expandStem(rule, values, sequenceNumber),
    files.map(getSuffix),
    isInPlace ? oldStem : undefined,
  );
  if (isInPlace && stem === oldStem) return [];

  return files.map((file) => {
    assertLegalRename(file.name, stem + getSuffix(file));
    const retained = rule.retainedFilesByCopy?.get(file.path);
    return {
      op: isInPlace ? "rename" : "move",
      fromPath: file.path,
      toPath: joinPath(directoryPath, stem + getSuffix(file)),
      size: file.size,
      mtime: file.mtime,
      retainedPath: retained?.path ?? null,
      retainedMtime: retained?.mtime ?? null,
    };
  });
}

/** No step targets a name that is taken now, even by a file that another step moves away. */
export async function expandRules(context: AskContext, groups: Group[]): Promise<NewStep[]> {
  const { mounts, shares, visibility, timeZone } = context;
  const captureTimes = await loadCaptureTimes(context, groups);
  const resolveSpelling = createSpellingResolver(context);
  const targets = [];
  for (const group of groups) {
    const { rule, primary } = group;
    const time = captureTimes.get(primary.id) ?? formatEpochSeconds(primary.mtime);
    const values = getTemplateValues(primary, toLocalDate(time, timeZone), rule);
    const directoryPath = await resolveSpelling(expandDirectory(shares, group, values));
    targets.push({ group, values, sourcePath: primary.path, directoryPath });
  }
  await assertUsableTargets(context, targets);

  const loadDirectory = memoize(async (path: string) => {
    const isVisible = await visibility.isVisibleDirectory(path);
    return new TargetDirectory(isVisible ? await mounts.listNames(path) : []);
  });
  const steps = [];
  for (const { group, values, directoryPath } of targets) {
    if (movesLastCopy(group, directoryPath)) continue;
    steps.push(...createSteps(group, values, directoryPath, await loadDirectory(directoryPath)));
  }
  // Redundant copies go first, because another rule can move the file that their steps look for.
  return partition(steps, (step) => step.retainedPath !== null).flat();
}
