import { linkSync } from "node:fs";
import { setUpCompanion } from "./support/fixture.ts";
import { setMtime, writeFiles } from "./support/nasFiles.ts";

const fixture = setUpCompanion();

const findDuplicates = (rule) =>
  fixture.runTools([
    ["search_files", {}],
    ["find_duplicates", { result_id: "r1", retention_rule: rule }],
  ]);

test.each([
  ["oldest", ["/video/new.mp4"]],
  ["newest", ["/video/deep/old.mp4"]],
  ["shortest_path", ["/video/deep/old.mp4"]],
  ["none", ["/video/deep/old.mp4", "/video/new.mp4"]],
])("with the rule %s returns %j", async (rule, expected) => {
  fixture.writeFiles({
    "/video/deep/old.mp4": "same",
    "/video/new.mp4": "same",
    "/video/x.mp4": "else",
  });
  setMtime(fixture.simulator, "/video/deep/old.mp4", "2020-01-01T00:00:00Z");

  expect((await fixture.admin.getResultPaths(await findDuplicates(rule))).sort()).toEqual(expected);
});

test("a copy is not redundant while its Live Photo has a still that exists only once", async () => {
  fixture.writeFiles({ "/photo/a.mov": "same", "/photo/b.mov": "same", "/photo/c.mov": "same" });
  fixture.writeFiles(["/photo/b.heic", "/photo/c.heic"]);
  setMtime(fixture.simulator, "/photo/a.mov", "2020-01-01T00:00:00Z");

  expect(await fixture.admin.getResultPaths(await findDuplicates("oldest"))).toEqual([
    "/photo/a.mov",
  ]);
});

test("the copy in another system's trash is not the one retained", async () => {
  fixture.writeFiles({ "/video/.Trash-1000/a.mp4": "same", "/video/a.mp4": "same" });
  setMtime(fixture.simulator, "/video/.Trash-1000/a.mp4", "2020-01-01T00:00:00Z");

  expect(await fixture.admin.getResultPaths(await findDuplicates("oldest"))).toEqual([
    "/video/.Trash-1000/a.mp4",
  ]);
});

test("one file under two paths is not a duplicate", async () => {
  const { getLocalPath } = fixture.simulator;
  fixture.writeFiles(["/video/a.mp4"]);
  linkSync(getLocalPath("/video/a.mp4"), getLocalPath("/video/b.mp4"));

  expect(await findDuplicates("none")).toMatchObject({ state: "done", resultRef: null });
});

test("files that differ only in their last byte are not duplicates", async () => {
  const start = "a".repeat(2_000_000);
  fixture.writeFiles({ "/video/a.mp4": `${start}1`, "/video/b.mp4": `${start}2` });

  expect(await findDuplicates("none")).toMatchObject({ state: "done", resultRef: null });
});

test("a file edited since the last scan is hashed again", async () => {
  fixture.writeFiles({ "/video/a.mp4": "same", "/video/b.mp4": "same" });
  await findDuplicates("none");
  writeFiles(fixture.simulator, { "/video/b.mp4": "else" });
  setMtime(fixture.simulator, "/video/b.mp4", "2020-01-01T00:00:00Z");

  expect(await findDuplicates("none")).toMatchObject({ state: "done", resultRef: null });
});
