import { GIBIBYTE } from "../units.ts";
import { VOLUME_PATH, VOLUME_TOTAL_BYTES, VOLUME_USED_BYTES } from "../volume/volume.ts";
import { MODEL } from "./system.ts";

export type FileSystemType = "btrfs" | "ext4";

export interface DiskOptions {
  /** The kernel's name, such as `sda`. */
  id: string;
  temperatureC: number;
  /** DSM's `smart_status` and `overview_status`. Default: `normal`. */
  status?: string;
  badSectorCount?: number;
}

export const DEFAULT_DISKS: DiskOptions[] = [
  { id: "sda", temperatureC: 36 },
  { id: "sdb", temperatureC: 37 },
  { id: "sdc", temperatureC: 39 },
];

const POOL_ID = "reuse_1";
const POOL_BYTES = VOLUME_TOTAL_BYTES + 70 * GIBIBYTE;
const RAID_TYPE = "raid_5";

function describeDisk(disk: DiskOptions, index: number): object {
  const { id, temperatureC, status = "normal", badSectorCount = 0 } = disk;
  return {
    below_remain_life_thr: false,
    container: { order: 0, str: MODEL, type: "internal" },
    device: `/dev/${id}`,
    diskType: "SATA",
    exceed_bad_sector_thr: false,
    id,
    model: "WD40EFRX-68N32N0".padEnd(24),
    name: `Drive ${index + 1}`,
    num_id: index + 1,
    order: index + 1,
    overview_status: status,
    remain_life: -1,
    serial: `SIM-DISK-000${index + 1}`,
    size_total: "4000787030016",
    smart_status: status,
    status: "normal",
    temp: temperatureC,
    unc: badSectorCount,
    used_by: POOL_ID,
    vendor: "WDC".padEnd(8),
  };
}

/** Byte counts are strings, disks are unsorted, and the pool's `used` is its allocation. */
export function describeStorage(disks: DiskOptions[], fileSystemType: FileSystemType): object {
  const commonFields = {
    desc: "",
    device_type: RAID_TYPE,
    num_id: 1,
    pool_path: POOL_ID,
    status: "normal",
  };
  return {
    disks: disks.map(describeDisk).reverse(),
    storagePools: [
      {
        ...commonFields,
        disks: disks.map((disk) => disk.id),
        id: POOL_ID,
        size: { total: String(POOL_BYTES), used: String(POOL_BYTES) },
      },
    ],
    volumes: [
      {
        ...commonFields,
        disks: [],
        fs_type: fileSystemType,
        id: "volume_1",
        size: { total: String(VOLUME_TOTAL_BYTES), used: String(VOLUME_USED_BYTES) },
        vol_path: VOLUME_PATH,
      },
    ],
  };
}
