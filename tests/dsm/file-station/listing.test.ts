import { MEMBER_ACCOUNT } from "@homebay/dev/simulator/accounts.ts";
import { createFailure, createSuccess } from "@homebay/dev/simulator/index.ts";
import {
  getDirectorySize,
  getFileDetails,
  listDirectory,
  listDirectoryPage,
  listShares,
  lookUpEntries,
} from "@homebay/dsm/file-station";
import { range } from "es-toolkit";
import { startSignedInNas } from "../../support/dsmClient.ts";
import { writeNasFiles } from "../../support/nasFiles.ts";
import { findRequests } from "../../support/simulator.ts";

const GET_INFO = { api: "SYNO.FileStation.List", method: "getinfo" };

function getNames(entries) {
  return entries.map(({ name }) => name);
}

function createNumberedFiles(count, getPath) {
  return Object.fromEntries(range(count).map((index) => [getPath(1000 + index), ""]));
}

describe("listShares", () => {
  test("returns the real path, rights and volume of each visible share", async () => {
    const shares = [
      { name: "photo", rights: { [MEMBER_ACCOUNT.name]: "RO" } },
      { name: "private", rights: { [MEMBER_ACCOUNT.name]: "NA" } },
    ];
    const { client } = await startSignedInNas({ shares }, MEMBER_ACCOUNT);

    expect(await listShares(client)).toMatchObject([
      {
        path: "/photo",
        realPath: "/volume1/photo",
        isReadOnly: true,
        canList: true,
        volume: { totalBytes: expect.any(Number) },
      },
    ]);
  });

  test("grants nothing when DSM omits the permissions", async () => {
    const { simulator, client } = await startSignedInNas();
    simulator.overrideResponse({ method: "list_share" }, () =>
      createSuccess({ shares: [{ path: "/photo", name: "photo", isdir: true }] }),
    );

    expect(await listShares(client)).toMatchObject([
      { canList: false, canDownload: false, rights: null, volume: null },
    ]);
  });
});

describe("listDirectory", () => {
  test("keeps directories first in a descending order", async () => {
    const { simulator, client } = await startSignedInNas();
    writeNasFiles(simulator, { "/photo/a/": "", "/photo/c/": "", "/photo/b": "", "/photo/d": "" });

    const sortOrder = { key: "name", direction: "desc" } as const;
    const entries = await listDirectory(client, { path: "/photo", sortOrder });

    expect(getNames(entries).filter((name) => name !== "#recycle")).toEqual(["c", "a", "d", "b"]);
  });

  test("returns each entry once when directories and files both span pages", async () => {
    const { simulator, client } = await startSignedInNas();
    const directories = createNumberedFiles(70, (number) => `/photo/all/z${number}/`);
    const files = createNumberedFiles(70, (number) => `/photo/all/a${number}`);
    writeNasFiles(simulator, { ...directories, ...files });

    const entries = await listDirectory(client, { path: "/photo/all" });

    const paths = entries.map(({ path, isDir }) => (isDir ? `${path}/` : path));
    expect(paths).toEqual([...Object.keys(directories), ...Object.keys(files)]);
  });

  test.each([
    ["video", "z.MP4"],
    ["other", "z.bin"],
  ])("the first page of type %s has a file from beyond the first page", async (filter, name) => {
    const { simulator, client } = await startSignedInNas();
    writeNasFiles(simulator, {
      ...createNumberedFiles(100, (number) => `/photo/${number}.jpg`),
      "/photo/z.MP4": "",
      "/photo/z.bin": "",
    });

    const page = await listDirectoryPage(client, { path: "/photo", filter }, null);

    expect(getNames(page.entries)).toEqual([name]);
  });

  test.each(["/photo/../video", "/photo//a", "/photo/a\0b", "photo", "/"])(
    "refuses the path %j without a request",
    async (path) => {
      const { simulator, client } = await startSignedInNas();

      await expect(listDirectory(client, { path })).rejects.toMatchObject({ code: "illegal_name" });
      expect(findRequests(simulator, GET_INFO.api)).toEqual([]);
    },
  );
});

describe("lookUpEntries", () => {
  test("tells found, missing and denied paths apart", async () => {
    const shares = [{ name: "photo", deniedPaths: { [MEMBER_ACCOUNT.name]: ["/photo/denied"] } }];
    const { simulator, client } = await startSignedInNas({ shares }, MEMBER_ACCOUNT);
    writeNasFiles(simulator, { "/photo/found": "", "/photo/denied": "" });
    const paths = ["/photo/found", "/photo/missing", "/photo/denied"];

    const lookups = await lookUpEntries(client, paths);

    const statuses = paths.map((path) => lookups.get(path).status);
    expect(statuses).toEqual(["found", "missing", "unreadable"]);
  });

  test.each([
    [408, "missing"],
    [413, "unreadable"],
  ])(
    "finds the existing path when another fails the whole call with %i",
    async (errorNumber, status) => {
      const { simulator, client } = await startSignedInNas();
      writeNasFiles(simulator, { "/photo/found": "" });
      simulator.overrideResponse(GET_INFO, ({ parameters }, runRealHandler) =>
        parameters.path.includes("other") ? createFailure(errorNumber) : runRealHandler(),
      );
      const paths = ["/photo/found", "/photo/other"];

      const lookups = await lookUpEntries(client, paths);

      expect(paths.map((path) => lookups.get(path).status)).toEqual(["found", status]);
    },
  );

  test("does not report a path that the response omits as missing", async () => {
    const { simulator, client } = await startSignedInNas();
    simulator.overrideResponse(GET_INFO, () => createSuccess({ files: [] }));

    const lookups = await lookUpEntries(client, ["/photo/a"]);

    expect(lookups.get("/photo/a").status).toBe("unreadable");
  });

  test("asks about 250 paths in 3 requests", async () => {
    const { simulator, client } = await startSignedInNas();
    const paths = range(250).map((index) => `/photo/${index}`);

    await lookUpEntries(client, paths);

    expect(findRequests(simulator, GET_INFO.api, GET_INFO.method)).toHaveLength(3);
  });
});

test("getFileDetails resolves /home to the account's real directory", async () => {
  const { simulator, client } = await startSignedInNas();
  writeNasFiles(simulator, { "/homes/admin/a.txt": "12345" });

  expect(await getFileDetails(client, "/home/a.txt")).toMatchObject({
    sizeBytes: 5,
    realPath: "/volume1/homes/admin/a.txt",
    rights: { canRead: true },
  });
});

describe("getDirectorySize", () => {
  test("sums nested files", async () => {
    const { simulator, client } = await startSignedInNas();
    writeNasFiles(simulator, { "/photo/trip/a": "123", "/photo/trip/day/b": "45" });

    const size = await getDirectorySize(client, "/photo/trip");

    expect(size).toMatchObject({ sizeBytes: 5, fileCount: 2 });
  });

  test("rejects for a missing directory instead of returning zero", async () => {
    const { client } = await startSignedInNas();

    const size = getDirectorySize(client, "/photo/missing");

    await expect(size).rejects.toMatchObject({ code: "not_found" });
  });
});
