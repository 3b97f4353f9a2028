import { getBaseName, getFileType } from "@homebay/shared";
import { applyPathChanges, getTopLevelPaths } from "./pathChanges.ts";

function createEntries(...paths) {
  return paths.map((path) => ({
    path,
    name: getBaseName(path),
    isDir: !path.includes("."),
    type: getFileType(path),
  }));
}

test("getTopLevelPaths drops the content of a listed directory, but not its namesake", async () => {
  const entries = createEntries("/photo/trip/day/a.jpg", "/photo/trip", "/photo/trip 2/a.jpg");

  expect(await getTopLevelPaths(entries)).toEqual(["/photo/trip", "/photo/trip 2/a.jpg"]);
});

describe("applyPathChanges", () => {
  test("moves the entries below a moved directory", () => {
    const entries = createEntries("/photo/trip/a.jpg", "/photo/trips.jpg");

    const changed = applyPathChanges(entries, new Map([["/photo/trip", "/home/trip"]]));

    expect(changed).toEqual(createEntries("/home/trip/a.jpg", "/photo/trips.jpg"));
  });

  test("gives a renamed file its new name and type", () => {
    const changes = new Map([["/photo/a.bin", "/photo/b.jpg"]]);

    const changed = applyPathChanges(createEntries("/photo/a.bin"), changes);

    expect(changed).toMatchObject([{ name: "b.jpg", type: "image" }]);
  });

  test("drops the entries below a removed directory", () => {
    const entries = createEntries("/photo/trip", "/photo/trip/a.jpg");

    expect(applyPathChanges(entries, new Map([["/photo/trip", null]]))).toEqual([]);
  });
});
