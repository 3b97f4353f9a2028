import { ApiError, COMMON_ERROR } from "../webapi/errors.ts";
import type { DiskOptions } from "./storage.ts";

const POWER_ON_HOURS = 21_384;

function formatNormalizedValue(value: number): string {
  return String(value).padStart(3, "0");
}

/** Every value is a string, and normalized values are zero-padded. */
function describeAttributes({ temperatureC, badSectorCount = 0 }: DiskOptions): object[] {
  return [
    { id: 1, name: "Raw_Read_Error_Rate", value: 200, threshold: 51, raw: 0 },
    { id: 3, name: "Spin_Up_Time", value: 168, threshold: 21, raw: 6575 },
    { id: 4, name: "Start_Stop_Count", value: 98, threshold: 0, raw: 2416 },
    { id: 5, name: "Reallocated_Sector_Ct", value: 200, threshold: 140, raw: badSectorCount },
    { id: 7, name: "Seek_Error_Rate", value: 200, threshold: 0, raw: 0 },
    { id: 9, name: "Power_On_Hours", value: 71, threshold: 0, raw: POWER_ON_HOURS },
    { id: 10, name: "Spin_Retry_Count", value: 100, threshold: 0, raw: 0 },
    { id: 12, name: "Power_Cycle_Count", value: 100, threshold: 0, raw: 47 },
    { id: 194, name: "Temperature_Celsius", value: 113, threshold: 0, raw: temperatureC },
    { id: 197, name: "Current_Pending_Sector", value: 200, threshold: 0, raw: 0 },
    { id: 198, name: "Offline_Uncorrectable", value: 100, threshold: 0, raw: 0 },
    { id: 199, name: "UDMA_CRC_Error_Count", value: 200, threshold: 0, raw: 0 },
  ].map(({ id, name, value, threshold, raw }) => ({
    current: formatNormalizedValue(value),
    id: String(id),
    name,
    raw: String(raw),
    status: "OK",
    threshold: formatNormalizedValue(threshold),
    worst: formatNormalizedValue(value),
  }));
}

/** `device` is a path such as `/dev/sda`, not the disk's id. */
export function describeDiskHealth(disks: DiskOptions[], device: string): object {
  const disk = disks.find(({ id }) => `/dev/${id}` === device);
  if (!disk) throw new ApiError(COMMON_ERROR.internal);
  const { status = "normal", badSectorCount = 0 } = disk;
  return {
    healthInfo: {
      overview: {
        idnf: 0,
        poweron: String(POWER_ON_HOURS),
        retry: 0,
        smart: status,
        unc: badSectorCount,
      },
      smartInfo: describeAttributes(disk),
    },
  };
}
