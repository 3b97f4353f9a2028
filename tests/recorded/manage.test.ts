import { listDisks, listPackageUpdates } from "@homebay/dsm/manage";
import { createRecordedClient } from "./recordedClient.ts";

async function listRecordedDisks(deviceName) {
  const client = await createRecordedClient({
    "SYNO.Storage.CGI.Storage load_info": `recorded/storage.load_info.${deviceName}.json`,
  });
  return listDisks(client);
}

async function listRecordedUpdates(installedListRecording) {
  const client = await createRecordedClient({
    "SYNO.Core.Package list": installedListRecording,
    "SYNO.Core.Package.Server list": "recorded/core-package-server.list.json",
  });
  return listPackageUpdates(client);
}

test("parses a DS918+ disk", async () => {
  const [disk] = await listRecordedDisks("ds918plus-raid5");

  expect(disk).toEqual({
    id: "sda",
    devicePath: "/dev/sda",
    name: "Drive 1",
    bayNumber: 1,
    expansionUnit: null,
    vendor: "Seagate",
    model: "ST4000VN008-2DR166",
    serialNumber: "SERIAL000001",
    sizeBytes: 4_000_787_030_016,
    health: "normal",
    abnormalStatuses: [],
    tempC: 24,
    badSectorCount: 0,
    remainingLifePct: null,
  });
});

test("parses the eight disks of a DS1819+", async () => {
  const disks = await listRecordedDisks("ds1819plus-shr2");

  expect(disks).toMatchObject(
    [39, 40, 40, 41, 36, 36, 33, 31].map((tempC) => ({ tempC, health: "normal" })),
  );
});

test("finds the one package that has an update", async () => {
  expect(await listRecordedUpdates("recorded/core-package.list.json")).toEqual([
    {
      id: "SynoFinder",
      name: "Universal Search",
      installedVersion: "1.5.1-0316",
      availableVersion: "1.5.2-0323",
      isSecurityUpdate: false,
    },
  ]);
});

test("reports a rejected package list as an invalid parameter", async () => {
  await expect(
    listRecordedUpdates("recorded/core-package.list.error-120.json"),
  ).rejects.toMatchObject({ code: "invalid_parameter" });
});
