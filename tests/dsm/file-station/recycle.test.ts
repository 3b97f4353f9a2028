import { rmSync } from "node:fs";
import { ADMIN_ACCOUNT, MEMBER_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { createFailure, createSuccess } from "@homebay/dev/simulator/index.ts";
import {
  deleteEntries,
  groupByRecycleBinState,
  recycleEntries,
  restoreEntries,
} from "@homebay/dsm/file-station";
import { startSignedInNas } from "../../support/dsmClient.ts";
import { listNasDirectory, readNasFile, writeNasFiles } from "../../support/nasFiles.ts";
import { summarizeOutcomes } from "./outcomes.ts";

const FILE_PATH = "/photo/trip/a.jpg";
const BIN_FILE_PATH = "/photo/#recycle/trip/a.jpg";

async function startNasWithBin(shareSettings = {}, account = ADMIN_ACCOUNT) {
  const nas = await startSignedInNas({ shares: [{ name: "photo", ...shareSettings }] }, account);
  writeNasFiles(nas.simulator, { [FILE_PATH]: "live", "/photo/#recycle/": "" });
  return nas;
}

describe("groupByRecycleBinState", () => {
  test.each([
    ["enabled", { hasRecycleBin: true }, ADMIN_ACCOUNT],
    ["permanent", { hasRecycleBin: false }, ADMIN_ACCOUNT],
    ["listable", { hasRecycleBin: false }, MEMBER_ACCOUNT],
    ["unconfirmed", { isRecycleBinAdminOnly: true }, MEMBER_ACCOUNT],
  ])("gives %s for the share settings %j", async (state, shareSettings, account) => {
    const { client } = await startNasWithBin(shareSettings, account);

    const groups = await groupByRecycleBinState(client, [FILE_PATH], account.isAdmin);

    expect(groups[state]).toEqual([FILE_PATH]);
  });

  test("a path inside an enabled bin is permanent", async () => {
    const { client } = await startNasWithBin();

    const groups = await groupByRecycleBinState(client, [BIN_FILE_PATH], true);

    expect(groups.permanent).toEqual([BIN_FILE_PATH]);
  });

  test.each(["/photo/trip", FILE_PATH])(
    "%s is unconfirmed when /photo/trip is a remote mount",
    async (path) => {
      const { simulator, client } = await startNasWithBin();
      const additional = { mount_point_type: "remote" };
      simulator.overrideResponse({ api: "SYNO.FileStation.List", method: "getinfo" }, () =>
        createSuccess({ files: [{ path: "/photo/trip", name: "trip", isdir: true, additional }] }),
      );

      const groups = await groupByRecycleBinState(client, [path], true);

      expect(groups).toMatchObject({ enabled: [], unconfirmed: [path] });
    },
  );

  test("/home follows the home setting, not that of the homes share", async () => {
    const { simulator, client } = await startSignedInNas();
    simulator.overrideResponse({ api: "SYNO.Core.User.Home" }, () =>
      createSuccess({ enable_recycle_bin: false }),
    );

    const groups = await groupByRecycleBinState(client, ["/home/a"], true);

    expect(groups.permanent).toEqual(["/home/a"]);
  });

  test("an administrator whose setting is unreadable is treated like a member", async () => {
    const { simulator, client } = await startNasWithBin();
    simulator.overrideResponse({ api: "SYNO.Core.Share" }, () => createFailure(117));

    const groups = await groupByRecycleBinState(client, [FILE_PATH], true);

    expect(groups.listable).toEqual([FILE_PATH]);
  });
});

describe("recycleEntries", () => {
  test.each([
    ["an administrator with the bin enabled", { hasRecycleBin: true }, ADMIN_ACCOUNT],
    ["a member whose bin is present but disabled", { hasRecycleBin: false }, MEMBER_ACCOUNT],
  ])("puts the file into the bin for %s", async (_case, shareSettings, account) => {
    const { simulator, client } = await startNasWithBin(shareSettings, account);

    const { outcomes } = await recycleEntries(client, [FILE_PATH], account.isAdmin);

    expect(summarizeOutcomes(outcomes)).toEqual({ [FILE_PATH]: "done" });
    expect(listNasDirectory(simulator, "/photo/trip")).toEqual([]);
    expect(readNasFile(simulator, BIN_FILE_PATH)).toBe("live");
  });

  test("keeps the file when the bin was disabled after an earlier check", async () => {
    const { simulator, client } = await startNasWithBin();
    await groupByRecycleBinState(client, [FILE_PATH], true);
    simulator.updateShare("photo", { hasRecycleBin: false });

    const result = await recycleEntries(client, [FILE_PATH], true);

    expect(result).toEqual({ outcomes: [], unrecyclablePaths: [FILE_PATH] });
    expect(readNasFile(simulator, FILE_PATH)).toBe("live");
  });

  test("keeps a member's file when no bin exists", async () => {
    const { simulator, client } = await startNasWithBin({}, MEMBER_ACCOUNT);
    rmSync(simulator.getLocalPath("/photo/#recycle"), { recursive: true });

    const result = await recycleEntries(client, [FILE_PATH], false);

    expect(result).toEqual({ outcomes: [], unrecyclablePaths: [FILE_PATH] });
    expect(readNasFile(simulator, FILE_PATH)).toBe("live");
  });

  test("keeps a member's file when the bin refuses the move", async () => {
    const readOnlyPaths = { [MEMBER_ACCOUNT.name]: ["/photo/#recycle"] };
    const { simulator, client } = await startNasWithBin({ readOnlyPaths }, MEMBER_ACCOUNT);

    const result = await recycleEntries(client, [FILE_PATH], false);

    expect(result).toEqual({ outcomes: [], unrecyclablePaths: [FILE_PATH] });
    expect(readNasFile(simulator, FILE_PATH)).toBe("live");
  });

  test.each([ADMIN_ACCOUNT, MEMBER_ACCOUNT])(
    "keeps an earlier file of the same name in the bin for $name",
    async (account) => {
      const { simulator, client } = await startNasWithBin({}, account);
      writeNasFiles(simulator, { [BIN_FILE_PATH]: "earlier" });

      await recycleEntries(client, [FILE_PATH], account.isAdmin);

      expect(readNasFile(simulator, BIN_FILE_PATH)).toBe("live");
      expect(readNasFile(simulator, "/photo/#recycle/trip/a (1).jpg")).toBe("earlier");
    },
  );

  test("does not offer a permanent deletion when the NAS is busy", async () => {
    const { simulator, client } = await startNasWithBin({}, MEMBER_ACCOUNT);
    simulator.overrideResponse({ api: "SYNO.FileStation.CopyMove" }, () => createFailure(402));

    const result = await recycleEntries(client, [FILE_PATH], false);

    expect(result).toMatchObject({
      outcomes: [{ error: { code: "busy" } }],
      unrecyclablePaths: [],
    });
  });

  test("does not report a missing file as recycled", async () => {
    const { client } = await startNasWithBin();

    const { outcomes } = await recycleEntries(client, ["/photo/missing"], true);

    expect(summarizeOutcomes(outcomes)).toEqual({ "/photo/missing": "failed: not_found" });
  });
});

test("deleteEntries reports a refusal inside a successful status", async () => {
  const rights = { [MEMBER_ACCOUNT.name]: "RO" };
  const { client } = await startNasWithBin({ rights }, MEMBER_ACCOUNT);

  const outcomes = await deleteEntries(client, [FILE_PATH]);

  expect(summarizeOutcomes(outcomes)).toEqual({ [FILE_PATH]: "failed: permission_denied" });
});

describe("restoreEntries", () => {
  test("recreates the original parent directories", async () => {
    const { simulator, client } = await startNasWithBin();
    writeNasFiles(simulator, { "/photo/#recycle/2019/春节/b.jpg": "removed" });

    await restoreEntries(client, ["/photo/#recycle/2019/春节/b.jpg"]);

    expect(readNasFile(simulator, "/photo/2019/春节/b.jpg")).toBe("removed");
  });

  test("restores a directory into its existing original without overwriting", async () => {
    const { simulator, client } = await startNasWithBin();
    writeNasFiles(simulator, { [BIN_FILE_PATH]: "earlier", "/photo/#recycle/trip/b.jpg": "b" });

    const outcomes = await restoreEntries(client, ["/photo/#recycle/trip"]);

    expect(summarizeOutcomes(outcomes)).toEqual({
      [BIN_FILE_PATH]: "failed: already_exists",
      "/photo/#recycle/trip/b.jpg": "done",
    });
    expect(readNasFile(simulator, FILE_PATH)).toBe("live");
    expect(readNasFile(simulator, "/photo/trip/b.jpg")).toBe("b");
  });
});
