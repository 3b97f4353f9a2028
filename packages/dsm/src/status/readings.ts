import type { FanMode, StatusReadings } from "@homebay/shared";
import { z } from "zod";
import { type DsmClient, SYSTEM_INFO_REQUEST } from "../client.ts";
import { getUtcOffsetMinutes } from "../nasTime.ts";
import { numericSchema, optionalNumericSchema } from "../schemas.ts";

export interface SystemInfo extends Pick<StatusReadings, "uptimeSec" | "tempC"> {
  model: string | null;
  /** Such as `DSM 6.2.4-25556 Update 7`. */
  version: string | null;
  /** This device's offset when the NAS's clock is unreadable. */
  utcOffsetMinutes: number;
}

export type Utilization = Pick<StatusReadings, "cpuPct" | "memPct">;

const FAN_MODES: Partial<Record<string, FanMode>> = {
  fullfan: "full",
  coolfan: "cool",
  quietfan: "quiet",
  quietstopfan: "lowPower",
};

const systemInfoSchema = z
  .object({
    uptime: optionalNumericSchema,
    temperature: optionalNumericSchema,
    model: z.string().nullable().catch(null),
    version_string: z.string().nullable().catch(null),
    time: z.string().catch(""),
  })
  .transform((info): SystemInfo => ({
    uptimeSec: info.uptime,
    tempC: info.temperature,
    model: info.model,
    version: info.version_string,
    utcOffsetMinutes: getUtcOffsetMinutes(info.time) ?? -new Date().getTimezoneOffset(),
  }));

const cpuPercentSchema = z
  .object({ user_load: numericSchema, system_load: numericSchema, other_load: numericSchema })
  .transform((cpu) => Math.min(100, cpu.user_load + cpu.system_load + cpu.other_load));
const memoryPercentSchema = z
  .object({ real_usage: numericSchema })
  .transform((memory) => memory.real_usage);
const utilizationSchema = z
  .object({
    cpu: cpuPercentSchema.nullable().catch(null),
    memory: memoryPercentSchema.nullable().catch(null),
  })
  .transform(({ cpu, memory }): Utilization => ({ cpuPct: cpu, memPct: memory }));

const fanModeSchema = z
  .object({ dual_fan_speed: z.string().catch("") })
  .transform((fan) => FAN_MODES[fan.dual_fan_speed] ?? null);

export function getSystemInfo(client: DsmClient, signal?: AbortSignal): Promise<SystemInfo> {
  return client.sendReadRequest({ ...SYSTEM_INFO_REQUEST, signal }, systemInfoSchema);
}

export function isSupportedVersion(version: string): boolean {
  return /^DSM 6\.2\b/.test(version);
}

/** Administrators only. */
export function getUtilization(client: DsmClient, signal?: AbortSignal): Promise<Utilization> {
  const request = { api: "SYNO.Core.System.Utilization", version: 1, method: "get", signal };
  return client.sendReadRequest(request, utilizationSchema);
}

/** Administrators only. DSM reports the configured mode, not a speed. */
export function getFanMode(client: DsmClient, signal?: AbortSignal): Promise<FanMode | null> {
  const request = { api: "SYNO.Core.Hardware.FanSpeed", version: 1, method: "get", signal };
  return client.sendReadRequest(request, fanModeSchema);
}
