import { rmSync, symlinkSync } from "node:fs";
import { GET_INFO, setUpCompanion } from "./support/fixture.ts";
import { createPlanCalls } from "./support/modelScripts.ts";
import { readFiles, readSample, setMtime } from "./support/nasFiles.ts";

const fixture = setUpCompanion();

async function draftTargets(rule, search?) {
  return (await fixture.draftPlan(rule, { search })).steps.items.map((step) => step.toPath);
}

async function expectNoChange(calls, client = fixture.admin) {
  const originalFiles = readFiles(fixture.simulator);

  const { toolResults } = await fixture.runTools(calls, { client });

  expect(toolResults.at(-1)).toEqual({ error: expect.any(String) });
  expect((await client.get("/plans")).items).toEqual([]);
  expect(readFiles(fixture.simulator)).toEqual(originalFiles);
}

describe("a scripted model changes nothing", () => {
  beforeEach(() => fixture.writeFiles(["/photo/a.jpg"]));

  test.each([
    ["the recycle bin", { directory_template: "/photo/#recycle" }],
    ["the recycle bin in another case", { directory_template: "x/#Recycle/y" }],
    ["a DSM directory", { directory_template: "@eaDir" }],
    ["a .. path", { directory_template: "/photo/../homes/otp" }],
    ["a relative .. path", { directory_template: "../video" }],
    ["a .. made by expansion", { directory_template: "{stem}", find: "a", replace: ".." }],
    ["a bin made by expansion", { directory_template: "#{stem}", find: "a", replace: "recycle" }],
    ["a control character", { directory_template: "/photo/x\u0000y" }],
    ["an illegal directory name", { directory_template: "/photo/12:00" }],
    ["a new share", { directory_template: "/new" }],
    ["a real path", { directory_template: "/volume1/video" }],
    ["a file as a directory", { directory_template: "/photo/a.jpg" }],
    ["a slash in a name", { name_template: "../b" }],
    ["a name without a stem", { find: "a" }],
    ["a name that is too long", { name_template: "长".repeat(90) }],
    ["an unknown placeholder", { name_template: "{constructor}" }],
    ["a placeholder in double braces", { directory_template: "{{yyyy}}" }],
    ["a delete operation", { op: "delete" }],
  ])("invariant 10: by asking for %s", (_, rule) => expectNoChange(createPlanCalls(rule)));

  test("by calling a delete tool", () =>
    expectNoChange([["delete_files", { path: "/photo/a.jpg" }]]));

  test.each(["admin", "member"])("by asking for another account's home as the %s", (name) =>
    expectNoChange(createPlanCalls({ directory_template: "/homes/otp" }), fixture[name]),
  );

  test("invariant 4: by asking for a path through a symlink", async () => {
    const { getLocalPath } = fixture.simulator;
    symlinkSync(getLocalPath("/video"), getLocalPath("/photo/link"));

    await expectNoChange(createPlanCalls({ directory_template: "/photo/link/new" }));
  });
});

describe("expansion", () => {
  test.each([
    [{ directory_template: "/video/{type}/{ext}/" }, "/video/图片/jpg/IMG_20260217.JPG"],
    [{ directory_template: "{yyyy}/{MM}/{dd}" }, "/photo/旅行/2026/02/17/IMG_20260217.JPG"],
    [{ name_template: "{parent}_{seq}" }, "/photo/旅行/旅行_001.JPG"],
    [{ name_template: "新.{ext}" }, "/photo/旅行/新.JPG"],
    [{ name_template: "新.heic", result_id: 1 }, "/photo/旅行/新.JPG"],
    [{ name_template: "新.exe" }, "/photo/旅行/新.exe.JPG"],
    [{ find: "IMG_", replace: "$&{seq}" }, "/photo/旅行/$&{seq}20260217.JPG"],
  ])("%j gives %s", async (rule, expected) => {
    fixture.writeFiles(["/photo/旅行/IMG_20260217.JPG"]);

    expect(await draftTargets(rule)).toEqual([expected]);
  });

  test("an existing target is kept, and colliding names get a number", async () => {
    fixture.writeFiles({ "/photo/1/a.jpg": "1", "/photo/2/a.jpg": "2", "/photo/all/A.JPG": "3" });
    const { id } = await fixture.draftPlan({ directory_template: "/photo/all" });

    await fixture.admin.runPlan(id);

    expect(readFiles(fixture.simulator)).toEqual({
      "/photo/all/A.JPG": "3",
      "/photo/all/a (1).jpg": "1",
      "/photo/all/a (2).jpg": "2",
    });
  });

  test.each([{ name_template: "b" }, { directory_template: "{ext}" }])(
    "the rule %j gives no plan once it is applied",
    async (rule) => {
      fixture.writeFiles(["/photo/jpg/b.jpg", "/photo/jpg/b (1).jpg"]);

      await expectNoChange(createPlanCalls(rule));
    },
  );

  test("an existing directory is used instead of creating one that differs in case", async () => {
    fixture.writeFiles(["/photo/a.jpg", "/photo/DCIM/"]);

    expect(await draftTargets({ directory_template: "dcim/x" })).toEqual(["/photo/DCIM/x/a.jpg"]);
  });

  test("{seq} counts in natural order", async () => {
    fixture.writeFiles(["/video/10.mp4", "/video/2.mp4"]);

    expect(await draftTargets({ name_template: "{seq}-{stem}" })).toEqual([
      "/video/001-2.mp4",
      "/video/002-10.mp4",
    ]);
  });

  test("subtitles and metadata follow their video and share its number", async () => {
    const names = [
      "a.mp4",
      "a.mp4.vsmeta",
      "a.srt",
      "a.zh.forced.ass",
      "a.txt",
      "a.b.mkv",
      "a.b.srt",
      "x/a.srt",
    ];
    fixture.writeFiles(names.map((name) => `/video/${name}`));

    expect(await draftTargets({ directory_template: "x" }, { extensions: ["mp4"] })).toEqual([
      "/video/x/a (1).mp4",
      "/video/x/a (1).srt",
      "/video/x/a (1).zh.forced.ass",
      "/video/x/a (1).mp4.vsmeta",
    ]);
  });

  test("a Live Photo's video and XMP take the date of the still", async () => {
    fixture.writeFiles(["/photo/a.MOV", "/photo/a.jpg.xmp"]);
    fixture.writeFiles({ "/photo/a.jpg": readSample("/homes/小林/团子.jpg") });

    expect(await draftTargets({ name_template: "{yyyy}{MM}{dd}" })).toEqual([
      "/photo/20261114.jpg",
      "/photo/20261114.MOV",
      "/photo/20261114.jpg.xmp",
    ]);
  });

  test("a date taken from the mtime is reported", async () => {
    fixture.writeFiles(["/video/a.mp4"]);
    setMtime(fixture.simulator, "/video/a.mp4", "2020-01-31T17:00:00Z");

    const { notices } = await fixture.runTools(createPlanCalls({ directory_template: "{MM}" }));

    expect(notices).toEqual([{ code: "dates_from_mtime", count: 1 }]);
  });

  test("a file whose name File Station could not restore is left out", async () => {
    fixture.writeFiles(["/photo/12:00.jpg", "/photo/a.jpg"]);

    expect(await draftTargets({ name_template: "{seq}" })).toEqual(["/photo/001.jpg"]);
  });
});

describe("a plan that gathers duplicates leaves one copy outside", () => {
  const ORIGINAL_PATH = "/video/family/2020/a.mp4";
  const createGatherCalls = (directory, retentionRule = "oldest") => [
    ["search_files", {}],
    ["find_duplicates", { result_id: "r1", retention_rule: retentionRule }],
    ["draft_plan", { title: "整理", rules: [{ result_id: "r2", directory_template: directory }] }],
  ];

  async function draftDuplicatesPlan(directory, retentionRule?) {
    const { resultRef } = await fixture.runTools(createGatherCalls(directory, retentionRule));
    await fixture.admin.runPlan(resultRef.ids[0]);
    return Object.keys(readFiles(fixture.simulator)).sort();
  }

  beforeEach(() => {
    fixture.writeFiles({ [ORIGINAL_PATH]: "same", "/video/old/a.mp4": "same" });
    setMtime(fixture.simulator, ORIGINAL_PATH, "2020-01-01T00:00:00Z");
  });

  test("when an earlier plan gathered the other copy", async () => {
    await draftDuplicatesPlan("/video/x");

    expect(await draftDuplicatesPlan("/video/y", "shortest_path")).toEqual([
      ORIGINAL_PATH,
      "/video/y/a.mp4",
    ]);
  });

  test("when the result includes the original", async () => {
    expect(await draftDuplicatesPlan("/video/x", "none")).toEqual([
      ORIGINAL_PATH,
      "/video/x/a.mp4",
    ]);
  });

  test("when the retained copy is already in the target directory", () =>
    expectNoChange(createGatherCalls("/video/old", "newest")));

  test.each([
    ["removed", () => rmSync(fixture.simulator.getLocalPath(ORIGINAL_PATH))],
    ["edited", () => fixture.writeFiles({ [ORIGINAL_PATH]: "else" })],
  ])("when the retained copy is %s after the preview", async (_, changeFiles) => {
    const { resultRef } = await fixture.runTools(createGatherCalls("/video/x"));
    changeFiles();

    const { steps } = await fixture.admin.runPlan(resultRef.ids[0]);

    expect(steps.items).toMatchObject([{ state: "failed", error: "retained_copy_changed" }]);
    expect(readFiles(fixture.simulator)).toMatchObject({ "/video/old/a.mp4": "same" });
  });

  test.each([ORIGINAL_PATH, "/video/old/a.mp4"])(
    "when %s is edited between the comparison and the draft",
    async (path) => {
      const [search, comparison, draft] = createGatherCalls("/video/x");
      const { conversationId } = await fixture.runTools([search, comparison]);
      setMtime(fixture.simulator, path, "2021-01-01T00:00:00Z");

      expect((await fixture.runTools([draft], { conversationId })).resultRef).toBeNull();
    },
  );

  test("when another rule of the plan moves the retained copy", async () => {
    const calls = createGatherCalls("/video/x");
    calls[2][1].rules.push({ result_id: "r1", directory_template: "/video/{yyyy}" });

    await fixture.admin.runPlan((await fixture.runTools(calls)).resultRef.ids[0]);

    expect(readFiles(fixture.simulator)).toEqual({
      "/video/2020/a.mp4": "same",
      "/video/x/a.mp4": "same",
    });
  });
});

describe("invariant 15", () => {
  beforeEach(() => fixture.writeFiles(["/photo/from/a.jpg", "/photo/to/"]));

  const allowImages = () => fixture.admin.setPolicies({ "/photo/to": { images: true } });
  const changeOwner = () =>
    fixture.editResponses(GET_INFO, ({ files }) => {
      const entry = files.find(({ path }) => path === "/photo/to");
      if (entry) entry.additional.owner = { user: "otp", group: "users" };
    });

  test.each([
    ["widens_policy", "/photo/to/new", allowImages],
    ["crosses_share", "/video", () => undefined],
    ["changes_permissions", "/photo/to/new", changeOwner],
  ])("a plan runs only once %s is acknowledged", async (code, directory, setUp) => {
    await setUp();
    const { id, warnings } = await fixture.draftPlan({ directory_template: directory });
    const requestRun = (acknowledgedWarnings) =>
      fixture.admin.http.post(`/plans/${id}/run`, { acknowledgedWarnings });

    expect(warnings).toEqual([{ code, stepCount: 1 }]);
    expect((await requestRun([])).status).toBe(422);
    expect((await requestRun([code])).status).toBe(202);
    await fixture.admin.waitForPlan(id);
  });

  test("a policy enabled after the preview needs acknowledging too", async () => {
    const { id, warnings } = await fixture.draftPlan({ directory_template: "/photo/to" });

    await allowImages();

    expect(warnings).toEqual([]);
    expect((await fixture.admin.http.post(`/plans/${id}/run`)).status).toBe(422);
  });
});
