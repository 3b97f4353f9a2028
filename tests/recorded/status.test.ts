import {
  discoverApis,
  DsmError,
  getInstalledPackages,
  isAdministrator,
  logIn,
  logOut,
} from "@homebay/dsm";
import {
  classifyShares,
  getFanMode,
  getStorageUsage,
  getSystemInfo,
  getUtilization,
  listShareReadings,
} from "@homebay/dsm/status";
import { createRecordedClient, createRecordedHttp } from "./recordedClient.ts";

async function readRecordedStorage(device) {
  const client = await createRecordedClient({
    "SYNO.Storage.CGI.Storage load_info": `recorded/storage.load_info.${device}.json`,
    "SYNO.Core.Share list": "recorded/core-share.list.json",
  });
  const { pools, btrfsVolumes } = await getStorageUsage(client, true);
  return { pools, ...classifyShares(await listShareReadings(client, true), btrfsVolumes) };
}

afterEach(() => jest.useRealTimers());

test.each([
  ["dsm-6.2.4", { video: true, download: true }],
  ["download-station-only", { video: false, download: true }],
])("discovery finds the packages of %s", async (device, expected) => {
  const http = createRecordedHttp({
    "SYNO.API.Info query": `recorded/api-info.query.${device}.json`,
  });

  expect(getInstalledPackages(await discoverApis(http))).toMatchObject(expected);
});

test("logIn returns the sid and the CSRF token", async () => {
  const client = await createRecordedClient({
    "SYNO.API.Auth login": "recorded/api-auth.login.json",
  });

  expect(await logIn(client, { account: "a", password: "b" })).toEqual({
    sid: "example-sid",
    synoToken: "example-synotoken",
  });
});

test("logOut accepts a success without data", async () => {
  const client = await createRecordedClient({
    "SYNO.API.Auth logout": "recorded/api-auth.logout.json",
  });

  await expect(logOut(client)).resolves.toBeUndefined();
});

test("isAdministrator accepts the network list when File Station is denied", async () => {
  const client = await createRecordedClient({
    "SYNO.DSM.Network list": "recorded/dsm-network.list.json",
  });
  client.http.interceptors.request.use((config) => {
    if (config.data.includes("SYNO.FileStation")) throw new DsmError("permission_denied", "Info");
    return config;
  });

  expect(await isAdministrator(client)).toBe(true);
});

test("getSystemInfo reads a DS918+", async () => {
  jest.useFakeTimers({ now: new Date("2020-03-29T17:35:00Z") });
  const client = await createRecordedClient({
    "SYNO.DSM.Info getinfo": "recorded/dsm-info.getinfo.ds918plus.json",
  });

  expect(await getSystemInfo(client)).toEqual({
    model: "DS918+",
    version: "DSM 6.2.2-24922 Update 4",
    uptimeSec: 155_084,
    tempC: 40,
    utcOffsetMinutes: 120,
  });
});

test("getUtilization sums the CPU loads and reads the memory percentage", async () => {
  const client = await createRecordedClient({
    "SYNO.Core.System.Utilization get": "recorded/core-system-utilization.get.json",
  });

  expect(await getUtilization(client)).toEqual({ cpuPct: 9, memPct: 24 });
});

test("getFanMode reads the configured mode", async () => {
  const client = await createRecordedClient({
    "SYNO.Core.Hardware.FanSpeed get": "recorded/core-hardware-fanspeed.get.json",
  });

  expect(await getFanMode(client)).toBe("cool");
});

test.each([
  ["ds918plus-raid5", 4_377_452_806_144, 7_672_030_584_832],
  ["ds1819plus-shr2", 26_724_878_606_336, 38_378_964_738_048],
])(
  "the pool of %s shows its volume's usage, not its allocation",
  async (device, usedBytes, totalBytes) => {
    const { pools } = await readRecordedStorage(device);

    expect(pools).toEqual([{ name: "reuse_1", kind: "pool", number: 1, usedBytes, totalBytes }]);
  },
);

test("share sizes are converted from fractional MiB", async () => {
  const { trackedShares } = await readRecordedStorage("ds918plus-raid5");

  expect(trackedShares).toContainEqual({ name: "homes", bytes: 16_384 });
});

test("a share with an impossible size or on an unlisted volume is untracked", async () => {
  const { untrackedShareNames } = await readRecordedStorage("ds918plus-raid5");

  expect(untrackedShareNames).toEqual(["docker", "test_share", "logs", "Virtual_Machines"]);
});
