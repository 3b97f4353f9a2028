import { splitPath, type StoragePool } from "@homebay/shared";
import { groupBy, maxBy, sortBy, sumBy } from "es-toolkit";
import { z } from "zod";
import type { DsmClient } from "../client.ts";
import { listShares, type Share } from "../file-station/shares.ts";
import { createListSchema, numericSchema, optionalNumericSchema } from "../schemas.ts";

export interface BtrfsVolume {
  /** Such as `/volume1`. */
  path: string;
  totalBytes: number;
}

interface StorageUsage {
  pools: StoragePool[];
  /** Empty for an account that is not an administrator, which cannot read the file system type. */
  btrfsVolumes: BtrfsVolume[];
}

export const STORAGE_INFO_REQUEST = {
  api: "SYNO.Storage.CGI.Storage",
  version: 1,
  method: "load_info",
};

const volumeSchema = z.object({
  id: z.string(),
  num_id: optionalNumericSchema,
  vol_path: z.string().default(""),
  pool_path: z.string().optional(),
  fs_type: z.string().optional(),
  // A crashed volume must not hide the others.
  size: z.object({ total: numericSchema, used: numericSchema }).catch({ total: 0, used: 0 }),
});
const storageInfoSchema = z.object({
  storagePools: createListSchema(z.object({ id: z.string(), num_id: optionalNumericSchema })),
  volumes: createListSchema(volumeSchema),
});

type Volume = z.infer<typeof volumeSchema>;

/** DSM's own pool figure is the space allocated to volumes, so it is always full. */
function sumVolumeUsage(volumes: Volume[]): Pick<StoragePool, "usedBytes" | "totalBytes"> {
  return {
    usedBytes: sumBy(volumes, ({ size }) => size.used),
    totalBytes: sumBy(volumes, ({ size }) => size.total),
  };
}

function getPools({ storagePools, volumes }: z.infer<typeof storageInfoSchema>): StoragePool[] {
  const pools = storagePools.map(({ id, num_id }): StoragePool => {
    const poolVolumes = volumes.filter((volume) => volume.pool_path === id);
    return { name: id, kind: "pool", number: num_id, ...sumVolumeUsage(poolVolumes) };
  });
  const standaloneVolumes = volumes
    .filter((volume) => !storagePools.some(({ id }) => id === volume.pool_path))
    .map((volume): StoragePool => {
      return {
        name: volume.id,
        kind: "volume",
        number: volume.num_id,
        ...sumVolumeUsage([volume]),
      };
    });
  return [...pools, ...standaloneVolumes];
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
  return { pools: getPools(storageInfo), btrfsVolumes };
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
  return { pools: getVolumesOfShares(await listShares(client, signal)), btrfsVolumes: [] };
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
