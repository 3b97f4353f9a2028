import { createSuccess } from "@homebay/dev/simulator/index.ts";
import { listPackageUpdates } from "@homebay/dsm/manage";
import { startSignedInNas } from "../../support/dsmClient.ts";

async function listUpdatesWithCatalog(packages) {
  const { client, simulator } = await startSignedInNas();
  simulator.overrideResponse({ api: "SYNO.Core.Package.Server" }, () =>
    createSuccess({ packages }),
  );
  return listPackageUpdates(client);
}

test("lists the installed packages that have a newer version", async () => {
  const { client } = await startSignedInNas({ packages: ["DownloadStation", "HyperBackup"] });

  expect(await listPackageUpdates(client)).toEqual([
    {
      id: "HyperBackup",
      name: "Hyper Backup",
      installedVersion: "2.2.9-1520",
      availableVersion: "2.2.10-1530",
      isSecurityUpdate: false,
    },
  ]);
});

test.each([
  ["2.2.9-1521", 1],
  ["2.3-0001", 1],
  ["2.2.9.1-0001", 1],
  ["2.2.9-1520", 0],
  ["2.2-9999", 0],
])("catalog version %s makes %i update of 2.2.9-1520", async (version, expectedCount) => {
  const updates = await listUpdatesWithCatalog([{ id: "HyperBackup", version }]);

  expect(updates).toHaveLength(expectedCount);
});

test("rejects when the NAS has no internet access", async () => {
  const { client } = await startSignedInNas({ core: { hasInternetAccess: false } });

  await expect(listPackageUpdates(client)).rejects.toMatchObject({ errorNumber: 117 });
});

test("rejects an empty catalog", async () => {
  await expect(listUpdatesWithCatalog([])).rejects.toMatchObject({ code: "invalid_response" });
});

test("reads a catalog whose array is named data", async () => {
  const { client, simulator } = await startSignedInNas();
  simulator.overrideResponse({ api: "SYNO.Core.Package.Server" }, () =>
    createSuccess({ data: [{ id: "HyperBackup", version: "3.0-0001" }] }),
  );

  expect(await listPackageUpdates(client)).toMatchObject([{ availableVersion: "3.0-0001" }]);
});
