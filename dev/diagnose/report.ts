import {
  type DsmClient,
  getAccountName,
  getInstalledPackages,
  isAdministrator,
} from "@homebay/dsm";
import { getDefaultDestination, listDownloadTasks } from "@homebay/dsm/download-station";
import { listLogPage, listPackageUpdates } from "@homebay/dsm/manage";
import {
  type Disk,
  type DownloadTask,
  formatOrigin,
  type InstalledPackages,
  type StatusSnapshot,
} from "@homebay/shared";
import type { NasLogin } from "../nasClient.ts";
import { CallLog, type CallResult } from "./callLog.ts";
import { checkFileStation } from "./fileChecks.ts";
import { checkMoments, checkPhotoStation, type PhotoStationAccess } from "./photoChecks.ts";
import { readDisks, readSnapshot } from "./statusChecks.ts";
import { checkVideoStation } from "./videoChecks.ts";

interface DiagnosticReport {
  packages: InstalledPackages;
  snapshot: StatusSnapshot;
  disks: Disk[];
  downloadTasks: DownloadTask[];
  calls: CallResult[];
}

async function readDownloadTasks(
  client: DsmClient,
  log: CallLog,
  identity: { account: string; isAdmin: boolean },
): Promise<DownloadTask[]> {
  await log.runCall("getDefaultDestination", () => getDefaultDestination(client));
  return (await log.runCall("listDownloadTasks", () => listDownloadTasks(client, identity))) ?? [];
}

/** Makes the read-only calls that the app would make for `account`, one at a time. */
export async function createReport(
  client: DsmClient,
  login: NasLogin,
  account: string,
  photoStation: PhotoStationAccess | null,
): Promise<DiagnosticReport> {
  const log = new CallLog();
  const packages = getInstalledPackages(login.apiCatalog);
  await log.runCall("getAccountName", () => getAccountName(client));
  // With an unknown role, trying every call reveals the most.
  const isAdmin = (await log.runCall("isAdministrator", () => isAdministrator(client))) ?? true;

  const snapshot = {
    serverId: formatOrigin(login.origin),
    ...(await readSnapshot(client, log, isAdmin)),
  };
  const disks = isAdmin ? await readDisks(client, log) : [];
  if (isAdmin) {
    await log.runCall("listLogPage", () => listLogPage(client, null, null));
    await log.runCall("listPackageUpdates", () => listPackageUpdates(client));
  }
  const downloadTasks = packages.download
    ? await readDownloadTasks(client, log, { account, isAdmin })
    : [];
  await checkFileStation(client, log, isAdmin);
  if (packages.video) await checkVideoStation(client, log);
  await checkMoments(client, log);
  if (photoStation) await checkPhotoStation(photoStation, log);

  return { packages, snapshot, disks, downloadTasks, calls: log.results };
}

export function printReport({
  packages,
  snapshot,
  disks,
  downloadTasks,
  calls,
}: DiagnosticReport): void {
  console.log("Packages:", packages);
  console.log("Snapshot:", snapshot);
  if (disks.length > 0) console.table(disks, ["id", "model", "health", "tempC"]);
  if (downloadTasks.length > 0)
    console.table(downloadTasks, ["id", "state", "sizeBytes", "speedBps"]);
  for (const { name, ok, durationMs, error } of calls) {
    console.log(ok ? `ok      ${name} (${durationMs} ms)` : `FAILED  ${name}: ${String(error)}`);
  }
  console.log(`${calls.filter(({ ok }) => ok).length} of ${calls.length} calls parsed`);
}
