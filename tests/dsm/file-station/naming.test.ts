import { rmSync } from "node:fs";
import {
  copyOrMoveEntries,
  createDirectory,
  deleteEntries,
  fetchFileContent,
  fetchThumbnail,
  recycleEntries,
  renameEntry,
} from "@homebay/dsm/file-station";
import { findFileNameProblem } from "@homebay/shared";
import fc from "fast-check";
import { startSignedInNas } from "../../support/dsmClient.ts";
import { listNasDirectory, readNasFile, writeNasFiles } from "../../support/nasFiles.ts";

const LIMIT = { maxBytes: 1_000 };

const syntaxCharacter = fc.constantFrom(..." ,\\\"'#+%&=?*[]{};~$");
const legalImageName = fc
  .string({
    unit: fc.oneof(syntaxCharacter, fc.string({ unit: "grapheme", maxLength: 1 })),
    minLength: 1,
  })
  .map((text) => `a${text}.jpg`)
  .filter((name) => findFileNameProblem(name) === null);

test("any legal name is previewed, downloaded, moved and recycled without touching /home/a", async () => {
  const { simulator, client } = await startSignedInNas();

  const property = fc.asyncProperty(legalImageName, async (name) => {
    rmSync(simulator.getLocalPath("/homes/admin"), { recursive: true });
    writeNasFiles(simulator, {
      "/homes/admin/a": "sibling",
      "/homes/admin/moved/": "",
      [`/homes/admin/${name}`]: "image",
    });
    const path = `/home/${name}`;

    const preview = await fetchThumbnail(client, path, "large", LIMIT);
    const content = await fetchFileContent(client, path, LIMIT);
    const destinationPath = "/home/moved";
    await copyOrMoveEntries(client, { operation: "move", paths: [path], destinationPath });
    await recycleEntries(client, [`${destinationPath}/${name}`], true);

    expect(Buffer.from(preview).toString()).toBe("image");
    expect(Buffer.from(content).toString()).toBe("image");
    expect(readNasFile(simulator, `/homes/admin/#recycle/moved/${name}`)).toBe("image");
    expect(listNasDirectory(simulator, "/homes/admin")).toEqual(["#recycle", "a", "moved"]);
    expect(readNasFile(simulator, "/homes/admin/a")).toBe("sibling");
  });

  await fc.assert(property, { seed: 62, numRuns: 25, examples: [["a,b #1+50%.jpg"]] });
}, 30_000);

describe("createDirectory", () => {
  test("keeps names that look like JSON", async () => {
    const { simulator, client } = await startSignedInNas();
    writeNasFiles(simulator, { "/photo/new/": "" });
    const names = ["007", "2026", "[合集]", "true"];

    for (const name of names) await createDirectory(client, "/photo/new", name);

    expect(listNasDirectory(simulator, "/photo/new")).toEqual(names);
  });

  test.each([
    ["a:b", "illegal_name"],
    ["a/b", "illegal_name"],
    ["..", "illegal_name"],
    ["长".repeat(86), "name_too_long"],
    ["existing", "already_exists"],
  ])("refuses %j with %s", async (name, code) => {
    const { simulator, client } = await startSignedInNas();
    writeNasFiles(simulator, { "/photo/existing/": "" });

    await expect(createDirectory(client, "/photo", name)).rejects.toMatchObject({ code });
  });
});

describe("renameEntry", () => {
  test("changes the name on disk", async () => {
    const { simulator, client } = await startSignedInNas();
    writeNasFiles(simulator, { "/photo/trip/a": "" });

    await renameEntry(client, "/photo/trip/a", "2026");

    expect(listNasDirectory(simulator, "/photo/trip")).toEqual(["2026"]);
  });

  test("never replaces another file", async () => {
    const { simulator, client } = await startSignedInNas();
    writeNasFiles(simulator, { "/photo/a": "a", "/photo/b": "b" });

    const rename = renameEntry(client, "/photo/a", "b");

    await expect(rename).rejects.toMatchObject({ code: "already_exists" });
    expect(readNasFile(simulator, "/photo/b")).toBe("b");
  });
});

test.each(["/photo", "/homes/admin", "/photo/#recycle"])(
  "%s cannot be moved, renamed, recycled or deleted",
  async (path) => {
    const { simulator, client } = await startSignedInNas();
    simulator.requests.length = 0;

    const results = await Promise.allSettled([
      copyOrMoveEntries(client, { operation: "move", paths: [path], destinationPath: "/video" }),
      renameEntry(client, path, "renamed"),
      recycleEntries(client, [path], true),
      deleteEntries(client, [path]),
    ]);

    expect(results.map(({ reason }) => reason?.code)).toEqual(Array(4).fill("protected_path"));
    expect(simulator.requests).toEqual([]);
  },
);
