import { toEpochSeconds, toNasLocalDate } from "../nasTime.ts";

export const HOSTNAME = "HomeNAS";
export const MODEL = "DS918+";

const MEMORY_MIB = 4096;

/** C's `asctime` format in NAS-local time: `Sun Mar  1 19:33:41 2020`. */
function formatAsctime(epochMs: number): string {
  const [weekday, day, month, year, time] = toNasLocalDate(epochMs).toUTCString().split(/,? /);
  return [weekday, month, String(Number(day)).padStart(2), time, year].join(" ");
}

export function describeSystem(bootedAtMs: number): object {
  return {
    codepage: "chs",
    model: MODEL,
    ram: MEMORY_MIB,
    serial: "SIM0000000001",
    temperature: 43,
    temperature_warn: false,
    time: formatAsctime(Date.now()),
    uptime: toEpochSeconds(Date.now()) - toEpochSeconds(bootedAtMs),
    version: "25556",
    version_string: "DSM 6.2.4-25556 Update 7",
  };
}

/** CPU use is 12% (the sum of three loads) and memory use is 41%. */
export function describeUtilization(): object {
  const traffic = { rx: 13_204_800, tx: 486_400 };
  return {
    cpu: {
      "15min_load": 58,
      "1min_load": 71,
      "5min_load": 64,
      device: "System",
      other_load: 1,
      system_load: 3,
      user_load: 8,
    },
    memory: {
      avail_real: 212_480,
      avail_swap: 4_300_800,
      buffer: 20_480,
      cached: 2_048_000,
      device: "Memory",
      memory_size: MEMORY_MIB * 1024,
      real_usage: 41,
      swap_usage: 2,
      total_real: 3_866_624,
      total_swap: 4_403_200,
    },
    network: [
      { device: "total", ...traffic },
      { device: "eth0", ...traffic },
    ],
    time: toEpochSeconds(Date.now()),
  };
}

/** The addresses are from ranges reserved for documentation. */
export function describeNetwork(): object {
  return {
    dns: ["192.0.2.1"],
    gateway: "192.0.2.1",
    hostname: HOSTNAME,
    interfaces: [
      {
        id: "eth0",
        ip: [{ address: "192.0.2.20", netmask: "255.255.255.0" }],
        mac: "00-00-5E-00-53-01",
        type: "lan",
      },
    ],
    workgroup: "WORKGROUP",
  };
}
