import { splitPath, type StoragePool } from "@homebay/shared";
import { groupBy, maxBy, sortBy, sumBy } from "es-toolkit";
import { z } from "zod";
import type { DsmClient } from "../client.ts";
import { listShares, type Share } from "../file-station/shares.ts";
import { diskSchema, getDiskHealth, STORAGE_INFO_REQUEST } from "../manage/disks.ts";
import { createListSchema, numericSchema, optionalNumericSchema } from "../schemas.ts";

export interface BtrfsVolume {
  /** Such as `/volume1`. */
  path: string;
  totalBytes: number;
}

type PoolIdentity = Pick<StoragePool, "name" | "kind" | "number">;

/** The most severe threat to the stored data. */
export type StorageAlert =
  | { condition: "crashed" | "degraded"; pool: PoolIdentity }
  | { condition: "diskFailing"; diskCount: number };

/** An account that is not an administrator can read only `pools`. */
interface StorageUsage {
  pools: StoragePool[];
  btrfsVolumes: BtrfsVolume[];
  storageAlert: StorageAlert | null;
}

const poolSchema = z.object({
  id: z.string(),
  num_id: optionalNumericSchema,
  status: z.string().catch(""),
});
const volumeSchema = poolSchema.extend({
  vol_path: z.string().default(""),
  pool_path: z.string().optional(),
  fs_type: z.string().optional(),
  // A crashed volume must not hide the others.
  size: z.object({ total: numericSchema, used: numericSchema }).catch({ total: 0, used: 0 }),
});
const storageInfoSchema = z.object({
  storagePools: createListSchema(poolSchema),
  volumes: createListSchema(volumeSchema),
  disks: z.array(diskSchema).catch([]),
});

type Volume = z.infer<typeof volumeSchema>;
type StorageInfo = z.infer<typeof storageInfoSchema>;

function getIdentity(
  kind: StoragePool["kind"],
  { id, num_id }: z.infer<typeof poolSchema>,
): PoolIdentity {
  return { name: id, kind, number: num_id };
}

/** DSM's own pool figure is the space allocated to volumes, so it is always full. */
function sumVolumeUsage(volumes: Volume[]): Pick<StoragePool, "usedBytes" | "totalBytes"> {
  return {
    usedBytes: sumBy(volumes, ({ size }) => size.used),
    totalBytes: sumBy(volumes, ({ size }) => size.total),
  };
}

function getPools({ storagePools, volumes }: StorageInfo): StoragePool[] {
  const pools = storagePools.map((pool) => {
    const poolVolumes = volumes.filter((volume) => volume.pool_path === pool.id);
    return { ...getIdentity("pool", pool), ...sumVolumeUsage(poolVolumes) };
  });
  const standaloneVolumes = volumes
    .filter((volume) => !storagePools.some(({ id }) => id === volume.pool_path))
    .map((volume) => ({ ...getIdentity("volume", volume), ...sumVolumeUsage([volume]) }));
  return [...pools, ...standaloneVolumes];
}

/** Other statuses, such as `background_scrubbing`, also occur on healthy storage. */
function findAlert({ storagePools, volumes, disks }: StorageInfo): StorageAlert | null {
  const statuses = [
    ...storagePools.map((pool) => ({ pool: getIdentity("pool", pool), status: pool.status })),
    ...volumes.map((volume) => ({ pool: getIdentity("volume", volume), status: volume.status })),
  ];
  const crashed = statuses.find(({ status }) => status.includes("crash"));
  if (crashed) return { condition: "crashed", pool: crashed.pool };
  const degraded = statuses.find(({ status }) => status.includes("degrade"));
  if (degraded) return { condition: "degraded", pool: degraded.pool };
  const diskCount = disks.filter((disk) => getDiskHealth(disk) === "failing").length;
  return diskCount > 0 ? { condition: "diskFailing", diskCount } : null;
}

async function getAdminStorageUsage(
  client: DsmClient,
  signal?: AbortSignal,
): Promise<StorageUsage> {
  const request = { ...STORAGE_INFO_REQUEST, signal };
  const storageInfo = await client.sendReadRequest(request, storageInfoSchema);
  const btrfsVolumes = storageInfo.volumes
    .filter(({ fs_type }) => fs_type === "btrfs")
    .map(({ vol_path, size }) => ({ path: vol_path, totalBytes: size.total }));
  return { pools: getPools(storageInfo), btrfsVolumes, storageAlert: findAlert(storageInfo) };
}

function getVolumesOfShares(shares: Share[]): StoragePool[] {
  const readings = shares.flatMap(({ realPath, volume }) =>
    realPath && volume ? { ...volume, name: splitPath(realPath)[0] ?? "" } : [],
  );
  return Object.values(groupBy(readings, ({ name }) => name)).flatMap((volumeReadings) => {
    // A share with a quota can report the quota as the volume's size.
    const reading = maxBy(volumeReadings, ({ totalBytes }) => totalBytes);
    if (!reading) return [];
    const { name, totalBytes, freeBytes } = reading;
    const number = optionalNumericSchema.parse(/^volume(\d+)$/.exec(name)?.[1]);
    return { name, kind: "volume", number, usedBytes: totalBytes - freeBytes, totalBytes };
  });
}

async function getMemberStorageUsage(
  client: DsmClient,
  signal?: AbortSignal,
): Promise<StorageUsage> {
  return {
    pools: getVolumesOfShares(await listShares(client, signal)),
    btrfsVolumes: [],
    storageAlert: null,
  };
}

/** Without `isAdmin`, it makes only the calls that every account may make. */
export async function getStorageUsage(
  client: DsmClient,
  isAdmin: boolean,
  signal?: AbortSignal,
): Promise<StorageUsage> {
  const getUsage = isAdmin ? getAdminStorageUsage : getMemberStorageUsage;
  const usage = await getUsage(client, signal);
  const usablePools = usage.pools.filter(({ totalBytes }) => totalBytes > 0);
  return { ...usage, pools: sortBy(usablePools, ["kind", ({ number }) => number ?? Infinity]) };
}
