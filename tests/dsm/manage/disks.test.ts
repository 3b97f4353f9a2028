import { MEMBER_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { listDisks, listSmartAttributes } from "@homebay/dsm/manage";
import { startSignedInNas } from "../../support/dsmClient.ts";

/** `changes` replace fields of the disk in bay 1. */
async function listDisksWith(changes) {
  const { client, simulator } = await startSignedInNas();
  simulator.overrideResponse({ method: "load_info" }, async (_, runRealHandler) => {
    const response = await runRealHandler();
    const firstDisk = response.data.disks.find(({ id }) => id === "sda");
    Object.assign(firstDisk, changes);
    return response;
  });
  return listDisks(client);
}

describe("listDisks", () => {
  test("sorts the disks by bay", async () => {
    const disks = await listDisksWith({ num_id: 10 });

    expect(disks.map(({ bayNumber }) => bayNumber)).toEqual([2, 3, 10]);
  });

  test("lists an expansion unit's disk after the internal ones", async () => {
    const disks = await listDisksWith({ container: { type: "ebox", str: "DX517-1" } });

    expect(disks.map(({ expansionUnit }) => expansionUnit)).toEqual([null, null, "DX517-1"]);
  });

  test.each([
    [{ status: "not_use" }, "normal"],
    [{ status: "system_crashed" }, "failing"],
    [{ smart_status: "failing" }, "failing"],
    [{ overview_status: "abnormal" }, "warning"],
    [{ smart_status: undefined }, "warning"],
    [{ exceed_bad_sector_thr: true }, "warning"],
    [{ below_remain_life_thr: true }, "warning"],
  ])("rates a disk with %j as %s", async (changes, expectedHealth) => {
    const [disk] = await listDisksWith(changes);

    expect(disk.health).toBe(expectedHealth);
  });

  test("reads -1 as an absent reading", async () => {
    const [disk] = await listDisksWith({ temp: -1, unc: -1 });

    expect(disk).toMatchObject({ tempC: null, badSectorCount: null, remainingLifePct: null });
  });

  test("is refused for a member", async () => {
    const { client } = await startSignedInNas({}, MEMBER_ACCOUNT);

    await expect(listDisks(client)).rejects.toMatchObject({ code: "permission_denied" });
  });
});

test("listSmartAttributes parses zero-padded values", async () => {
  const { client } = await startSignedInNas();

  expect(await listSmartAttributes(client, "/dev/sdb")).toContainEqual({
    id: 9,
    name: "Power_On_Hours",
    value: 71,
    worst: 71,
    threshold: 0,
    raw: "21384",
  });
});
