import type { DiskSummary, SmartAttribute } from "@homebay/shared";
import { sortBy, uniq } from "es-toolkit";
import { z } from "zod";
import type { DsmClient } from "../client.ts";
import { createListSchema, numericSchema, optionalNumericSchema } from "../schemas.ts";

export const STORAGE_INFO_REQUEST = {
  api: "SYNO.Storage.CGI.Storage",
  version: 1,
  method: "load_info",
};
const SMART_CALL = { api: "SYNO.Storage.CGI.Smart", version: 1, method: "get_health_info" };
const FAILING_STATUS_PATTERN = /crash|fail|critical/;

const paddedTextSchema = z.string().trim().catch("");
const statusSchema = z.string().min(1).catch("unknown");
/** DSM sends -1 for a reading that the disk does not report. */
const readingSchema = numericSchema.pipe(z.number().nonnegative()).nullable().catch(null);

export const diskSchema = z.object({
  id: z.string(),
  device: z.string().catch(""),
  name: paddedTextSchema,
  num_id: optionalNumericSchema,
  portType: z.string().catch("normal"),
  container: z.object({ type: z.string(), str: z.string() }).nullable().catch(null),
  vendor: paddedTextSchema,
  model: paddedTextSchema,
  serial: paddedTextSchema,
  size_total: readingSchema,
  temp: readingSchema,
  unc: readingSchema,
  remain_life: readingSchema,
  status: statusSchema,
  smart_status: statusSchema,
  overview_status: statusSchema,
  exceed_bad_sector_thr: z.boolean().catch(false),
  below_remain_life_thr: z.boolean().catch(false),
});
const diskListSchema = z.object({ disks: createListSchema(diskSchema) });

const smartAttributeSchema = z
  .object({
    id: numericSchema,
    name: z.string(),
    current: optionalNumericSchema,
    worst: optionalNumericSchema,
    threshold: optionalNumericSchema,
    raw: z.union([z.string(), z.number().transform(String)]).catch(""),
  })
  .transform(({ current, ...attribute }): SmartAttribute => ({ ...attribute, value: current }));
const healthInfoSchema = z.object({
  healthInfo: z.object({ smartInfo: createListSchema(smartAttributeSchema) }),
});

type RawDisk = z.infer<typeof diskSchema>;

function getStatuses(disk: RawDisk): string[] {
  return uniq([disk.status, disk.smart_status, disk.overview_status]);
}

export function getDiskHealth(disk: RawDisk): DiskSummary["health"] {
  if (getStatuses(disk).some((status) => FAILING_STATUS_PATTERN.test(status))) return "failing";
  // `status` also describes allocation, so a healthy spare disk has `not_use` there.
  const isReportedNormal = disk.smart_status === "normal" && disk.overview_status === "normal";
  const isPastThreshold = disk.exceed_bad_sector_thr || disk.below_remain_life_thr;
  return isReportedNormal && !isPastThreshold ? "normal" : "warning";
}

function toDiskSummary(disk: RawDisk): DiskSummary {
  const { container } = disk;
  return {
    id: disk.id,
    devicePath: disk.device,
    name: disk.name,
    bayNumber: disk.portType === "normal" ? disk.num_id : null,
    expansionUnit: container && container.type !== "internal" ? container.str : null,
    vendor: disk.vendor,
    model: disk.model,
    serialNumber: disk.serial,
    sizeBytes: disk.size_total,
    health: getDiskHealth(disk),
    abnormalStatuses: getStatuses(disk).filter((status) => status !== "normal"),
    tempC: disk.temp,
    badSectorCount: disk.unc,
    remainingLifePct: disk.remain_life,
  };
}

/** Returns the NAS's own disks by bay, then those of each expansion unit. */
export async function listDisks(client: DsmClient, signal?: AbortSignal): Promise<DiskSummary[]> {
  const request = { ...STORAGE_INFO_REQUEST, signal };
  const { disks } = await client.sendReadRequest(request, diskListSchema);
  return sortBy(disks.map(toDiskSummary), [
    ({ expansionUnit }) => expansionUnit ?? "",
    ({ bayNumber }) => bayNumber ?? Infinity,
  ]);
}

export async function listSmartAttributes(
  client: DsmClient,
  devicePath: string,
  signal?: AbortSignal,
): Promise<SmartAttribute[]> {
  const request = { ...SMART_CALL, parameters: { device: devicePath }, signal };
  const { healthInfo } = await client.sendReadRequest(request, healthInfoSchema);
  return healthInfo.smartInfo;
}
