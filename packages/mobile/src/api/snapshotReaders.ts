import type { DsmClient } from "@homebay/dsm";
import {
  getFanMode,
  getLastBackup,
  getStorageUsage,
  getSystemInfo,
  getUtilization,
  listShareReadings,
} from "@homebay/dsm/status";
import { omit } from "es-toolkit";
import type { OverviewSnapshot } from "../stores/overviewSnapshot.ts";

export type SnapshotPart = "systemInfo" | "utilization" | "fan" | "storage" | "shares" | "backup";

interface SnapshotReader {
  isAdminOnly: boolean;
  /** Live parts refresh every 5 seconds, the others every minute. */
  isLive: boolean;
  readPart: (
    session: { client: DsmClient; isAdmin: boolean },
    signal?: AbortSignal,
  ) => Promise<OverviewSnapshot>;
}

/** One reader per independent part of the snapshot, so that a slow call holds back no other. */
export const SNAPSHOT_READERS: Record<SnapshotPart, SnapshotReader> = {
  systemInfo: {
    isAdminOnly: false,
    isLive: true,
    readPart: async ({ client }, signal) =>
      omit(await getSystemInfo(client, signal), ["utcOffsetMinutes"]),
  },
  utilization: {
    isAdminOnly: true,
    isLive: true,
    readPart: ({ client }, signal) => getUtilization(client, signal),
  },
  fan: {
    isAdminOnly: true,
    isLive: true,
    readPart: async ({ client }, signal) => ({ fanMode: await getFanMode(client, signal) }),
  },
  storage: {
    isAdminOnly: false,
    isLive: false,
    readPart: ({ client, isAdmin }, signal) => getStorageUsage(client, isAdmin, signal),
  },
  shares: {
    isAdminOnly: false,
    isLive: false,
    readPart: async ({ client, isAdmin }, signal) => ({
      shareReadings: await listShareReadings(client, isAdmin, signal),
    }),
  },
  backup: {
    isAdminOnly: true,
    isLive: false,
    readPart: async ({ client }, signal) => ({ lastBackup: await getLastBackup(client, signal) }),
  },
};
