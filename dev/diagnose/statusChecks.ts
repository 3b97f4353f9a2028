import type { DsmClient } from "@homebay/dsm";
import { listDisks, listSmartAttributes } from "@homebay/dsm/manage";
import {
  classifyShares,
  getFanMode,
  getLastBackup,
  getStorageUsage,
  getSystemInfo,
  getUtilization,
  listShareReadings,
} from "@homebay/dsm/status";
import type { Disk, StatusSnapshot } from "@homebay/shared";
import type { CallLog } from "./callLog.ts";

export async function readSnapshot(
  client: DsmClient,
  log: CallLog,
  isAdmin: boolean,
): Promise<Omit<StatusSnapshot, "serverId">> {
  const systemInfo = await log.runCall("getSystemInfo", () => getSystemInfo(client));
  const storage = await log.runCall("getStorageUsage", () => getStorageUsage(client, isAdmin));
  const shareReadings = await log.runCall("listShareReadings", () =>
    listShareReadings(client, isAdmin),
  );
  const utilization = isAdmin
    ? await log.runCall("getUtilization", () => getUtilization(client))
    : null;

  return {
    online: true,
    uptimeSec: systemInfo?.uptimeSec ?? null,
    cpuPct: utilization?.cpuPct ?? null,
    memPct: utilization?.memPct ?? null,
    tempC: systemInfo?.tempC ?? null,
    fanMode: isAdmin ? await log.runCall("getFanMode", () => getFanMode(client)) : null,
    pools: storage?.pools ?? [],
    shares: classifyShares(shareReadings ?? [], storage?.btrfsVolumes ?? []).trackedShares,
    lastBackup: isAdmin ? await log.runCall("getLastBackup", () => getLastBackup(client)) : null,
    takenAt: new Date().toISOString(),
  };
}

export async function readDisks(client: DsmClient, log: CallLog): Promise<Disk[]> {
  const disks: Disk[] = [];
  for (const disk of (await log.runCall("listDisks", () => listDisks(client))) ?? []) {
    const smart = await log.runCall(`listSmartAttributes ${disk.id}`, () =>
      listSmartAttributes(client, disk.devicePath),
    );
    disks.push({ ...disk, smart: smart ?? [] });
  }
  return disks;
}
