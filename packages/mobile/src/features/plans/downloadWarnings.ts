import { hasDsmErrorCode } from "@homebay/dsm";
import { listDownloadTasks } from "@homebay/dsm/download-station";
import { type DownloadTask, getBaseName, isWellFormedPath, joinPath } from "@homebay/shared";
import type { PlanOverlaps } from "@homebay/shared/companion";
import { sumBy, uniq } from "es-toolkit";
import { findPlanOverlaps } from "../../api/companion/plans.ts";
import { i18n } from "../../locales/i18n.ts";
import type { NasSession } from "../../stores/sessions.ts";

function isActiveTask({ state, phase }: DownloadTask): boolean {
  return phase === "seeding" || (state !== "finished" && state !== "error");
}

/** Download Station stores a task's file or directory under the task's title. */
function getTaskDataPaths(tasks: DownloadTask[]): string[] {
  const paths = tasks.map(({ destination, title }) => joinPath(destination, title));
  return uniq(paths).filter(isWellFormedPath);
}

function formatOverlaps(overlaps: PlanOverlaps["items"]): string[] {
  const [firstOverlap] = overlaps;
  if (!firstOverlap) return [];
  const key = overlaps.length === 1 ? "plans.warnings.download" : "plans.warnings.downloads";
  const title = getBaseName(firstOverlap.path);
  const stepCount = sumBy(overlaps, (overlap) => overlap.stepCount);
  return [i18n.t(key, { title, stepCount, taskCount: overlaps.length })];
}

/** The companion may not call Download Station. A check that fails is itself a warning. */
export async function findDownloadWarnings(
  session: NasSession,
  planId: string,
  signal: AbortSignal,
): Promise<string[]> {
  try {
    const tasks = await listDownloadTasks(session.client, session, signal);
    const paths = getTaskDataPaths(tasks.filter(isActiveTask));
    return formatOverlaps(await findPlanOverlaps(session, planId, paths, signal));
  } catch (error) {
    const hasNoTasks = hasDsmErrorCode(error, "permission_denied", "api_missing");
    return hasNoTasks ? [] : [i18n.t("plans.warnings.downloadsUnchecked")];
  }
}
