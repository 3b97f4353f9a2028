import { MEMBER_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { createSuccess } from "@homebay/dev/simulator/index.ts";
import {
  classifyShares,
  getFanMode,
  getLastBackup,
  getStorageUsage,
  getSystemInfo,
  listShareReadings,
} from "@homebay/dsm/status";
import { startSignedInNas } from "../support/dsmClient.ts";

async function startNasWithResponse(call, data) {
  const { client, simulator } = await startSignedInNas();
  simulator.overrideResponse(call, () => createSuccess(data));
  return client;
}

function createVolume(number, poolId, used, total) {
  return { id: `volume_${number}`, num_id: number, pool_path: poolId, size: { used, total } };
}

test("getSystemInfo returns null for a missing temperature", async () => {
  const client = await startNasWithResponse({ api: "SYNO.DSM.Info" }, { uptime: 60 });

  expect(await getSystemInfo(client)).toMatchObject({ uptimeSec: 60, tempC: null });
});

test("getFanMode returns null for an unlisted mode", async () => {
  const client = await startNasWithResponse(
    { api: "SYNO.Core.Hardware.FanSpeed" },
    { dual_fan_speed: "turbo" },
  );

  expect(await getFanMode(client)).toBeNull();
});

describe("getStorageUsage", () => {
  test("sums a pool's volumes and lists a volume without a pool on its own", async () => {
    const client = await startNasWithResponse(
      { method: "load_info" },
      {
        storagePools: [{ id: "reuse_1", num_id: 1 }],
        volumes: [
          createVolume(3, "", "5", "50"),
          createVolume(1, "reuse_1", "10", "100"),
          createVolume(2, "reuse_1", "20", "200"),
        ],
      },
    );

    expect((await getStorageUsage(client, true)).pools).toMatchObject([
      { kind: "pool", number: 1, usedBytes: 30, totalBytes: 300 },
      { kind: "volume", number: 3, usedBytes: 5, totalBytes: 50 },
    ]);
  });

  test.each([
    ["degrade", "degrade", { condition: "degraded", pool: { kind: "pool", number: 1 } }],
    ["degrade", "crashed", { condition: "crashed", pool: { kind: "volume", number: 2 } }],
    ["background_scrubbing", "normal", null],
  ])(
    "pool status %s with volume status %s gives the alert %j",
    async (poolStatus, volumeStatus, storageAlert) => {
      const client = await startNasWithResponse(
        { method: "load_info" },
        {
          storagePools: [{ id: "reuse_1", num_id: 1, status: poolStatus }],
          volumes: [{ ...createVolume(2, "reuse_1", "", ""), status: volumeStatus }],
        },
      );

      expect(await getStorageUsage(client, true)).toMatchObject({ storageAlert });
    },
  );

  test("counts a volume once for a household member with several shares on it", async () => {
    const { client } = await startSignedInNas({}, MEMBER_ACCOUNT);

    const { pools } = await getStorageUsage(client, false);

    expect(pools).toMatchObject([{ kind: "volume", number: 1 }]);
    expect(pools[0].totalBytes / 1024 ** 4).toBeCloseTo(7.2);
  });
});

test.each([
  ["on an ext4 volume", "ext4", 4096],
  ["with a Btrfs size of exactly 0", "btrfs", 0],
])("a share %s is untracked", async (_, fileSystemType, usedMib) => {
  const { client, simulator } = await startSignedInNas({ core: { fileSystemType } });
  simulator.overrideResponse({ api: "SYNO.Core.Share" }, () =>
    createSuccess({ shares: [{ name: "photo", vol_path: "/volume1", share_quota_used: usedMib }] }),
  );

  const { btrfsVolumes } = await getStorageUsage(client, true);

  expect(classifyShares(await listShareReadings(client, true), btrfsVolumes)).toEqual({
    trackedShares: [],
    untrackedShareNames: ["photo"],
  });
});

describe("getLastBackup", () => {
  const STATUS_CALL = { api: "SYNO.Backup.Task", method: "status" };

  test("returns null without Hyper Backup", async () => {
    const { client } = await startSignedInNas({ packages: [] });

    expect(await getLastBackup(client)).toBeNull();
  });

  test("converts the time from the NAS's zone, UTC+8", async () => {
    const client = await startNasWithResponse(STATUS_CALL, {
      last_bkp_result: "done",
      last_bkp_time: "2026/03/01 03:00",
    });

    expect((await getLastBackup(client)).at).toBe("2026-02-28T19:00:00.000Z");
  });

  test.each([
    ["done", "none", "ok"],
    ["none", "none", undefined],
    ["backingup", "backup", "running"],
    ["backingup", "none", "warning"],
    ["dest_missing", "none", "failed"],
    ["partial", "none", "warning"],
  ])("maps result %s with status %s to %s", async (result, status, expected) => {
    const client = await startNasWithResponse(STATUS_CALL, { last_bkp_result: result, status });

    expect((await getLastBackup(client))?.result).toBe(expected);
  });
});
