import { rmSync, symlinkSync } from "node:fs";
import { createFailure, createSuccess } from "@homebay/dev/simulator/index.ts";
import { range } from "es-toolkit";
import { advanceClock, GET_INFO, MOVE_START, RENAME, setUpCompanion } from "./support/fixture.ts";
import { readFiles, setMtime } from "./support/nasFiles.ts";

const ORIGINAL_FILES = { "/photo/a.jpg": "a", "/photo/b.jpg": "b", "/photo/c.jpg": "c" };
const MOVED_FILES = { "/photo/x/y/a.jpg": "a", "/photo/x/y/b.jpg": "b", "/photo/x/y/c.jpg": "c" };

const fixture = setUpCompanion();

const getStepOutcomes = (plan) => plan.steps.items.map(({ state, error }) => error ?? state);
const readJournal = () =>
  fixture.queryState((state) =>
    state.prepare("SELECT targetPath, outcome FROM planOperations").all(),
  );

async function draftMoves() {
  fixture.writeFiles(ORIGINAL_FILES);
  return (await fixture.draftPlan({ directory_template: "x/y" })).id;
}

test("a draft lists its steps and new directories, and moves nothing", async () => {
  const plan = await fixture.admin.get(`/plans/${await draftMoves()}?cursor=1&limit=1`);

  expect(plan).toMatchObject({
    state: "draft",
    stepCounts: { total: 3, pending: 3 },
    steps: {
      items: [{ op: "move", fromPath: "/photo/b.jpg", toPath: "/photo/x/y/b.jpg" }],
      nextCursor: "2",
    },
    directoriesToCreate: ["/photo/x", "/photo/x/y"],
  });
  expect(readFiles(fixture.simulator)).toEqual(ORIGINAL_FILES);
});

test("a plan lists 50 of its new directories and counts all", async () => {
  fixture.writeFiles(range(60).map((index) => `/photo/${index}.jpg`));

  const plan = await fixture.draftPlan({ directory_template: "{stem}" });

  expect([plan.directoriesToCreate.length, plan.directoryToCreateCount]).toEqual([50, 60]);
});

test("overlaps count the steps at or below each path", async () => {
  const paths = ["/Photo", "/photo/a.jpg", "/photo/a", "/video", "/unknown"];

  const { items } = await fixture.admin.post(`/plans/${await draftMoves()}/overlaps`, { paths });

  expect(items).toEqual([
    { path: "/Photo", stepCount: 3 },
    { path: "/photo/a.jpg", stepCount: 1 },
  ]);
});

test("two simultaneous run requests execute each step once", async () => {
  const id = await draftMoves();

  await Promise.all([fixture.admin.runPlan(id), fixture.admin.runPlan(id)]);

  expect(readFiles(fixture.simulator)).toEqual(MOVED_FILES);
  expect(fixture.getNasRequests(MOVE_START)).toHaveLength(3);
});

test.each([
  ["source_changed", "its size changed", () => fixture.writeFiles({ "/photo/b.jpg": "bb" })],
  [
    "source_changed",
    "its mtime changed",
    () => setMtime(fixture.simulator, "/photo/b.jpg", "2020"),
  ],
  ["source_missing", "it is gone", () => rmSync(fixture.simulator.getLocalPath("/photo/b.jpg"))],
  ["target_exists", "its target appeared", () => fixture.writeFiles(["/photo/x/y/b.jpg"])],
])(
  "invariant 11: a step fails with %s and stops the run when %s",
  async (error, _, changeFiles) => {
    const id = await draftMoves();
    changeFiles();

    const plan = await fixture.admin.runPlan(id);

    expect(plan).toMatchObject({ state: "partially_done", stopReason: "step_failed" });
    expect(getStepOutcomes(plan)).toEqual(["done", error, "pending"]);
    expect(fixture.getNasRequests(MOVE_START)).toHaveLength(1);
  },
);

test("invariant 11: the intent is committed before DSM is called", async () => {
  let journalAtCall;
  fixture.overrideResponse(MOVE_START, (_, runRealHandler) => {
    journalAtCall ??= readJournal();
    return runRealHandler();
  });

  await fixture.admin.runPlan(await draftMoves());

  expect(journalAtCall).toEqual([{ targetPath: "/volume1/photo/x/y/a.jpg", outcome: null }]);
});

test("invariant 11: a success that did not move the file fails the step", async () => {
  fixture.overrideResponse(MOVE_START, () => createSuccess({ taskid: "FileStation_1" }));

  const plan = await fixture.admin.runPlan(await draftMoves());

  expect(getStepOutcomes(plan)).toEqual(["nas_error", "pending", "pending"]);
});

test("invariant 10: a target that became a symlink after the preview fails its step", async () => {
  const id = await draftMoves();
  fixture.writeFiles(["/photo/#recycle/"]);
  symlinkSync("#recycle", fixture.simulator.getLocalPath("/photo/x"));
  // The simulator denies a symlink, but DSM may report it as missing.
  fixture.editResponses(GET_INFO, ({ files }) => {
    for (const entry of files) entry.code &&= 408;
  });

  expect(getStepOutcomes(await fixture.admin.runPlan(id))[0]).toBe("invalid_path");
  expect(readFiles(fixture.simulator)).toEqual(ORIGINAL_FILES);
});

test("invariant 10: a stored step cannot be changed", async () => {
  await draftMoves();

  expect(() =>
    fixture.queryState((state) => state.exec("UPDATE planSteps SET toPath = '/x'")),
  ).toThrow("immutable");
});

test.each([
  [[], 2],
  [["/photo/x/a.jpg"], 2],
  [["/photo/x/a.jpg", "/photo/new.jpg"], 3],
])("invariant 12: with %j taken, a move and rename is %i operations", async (takenPaths, count) => {
  fixture.writeFiles({ "/photo/a.jpg": "a" });
  const { id } = await fixture.draftPlan({ directory_template: "x", name_template: "new" });
  fixture.writeFiles(takenPaths);

  const plan = await fixture.admin.runPlan(id);

  const otherFiles = Object.fromEntries(takenPaths.map((path) => [path, path]));
  expect(readFiles(fixture.simulator)).toEqual({ ...otherFiles, "/photo/x/new.jpg": "a" });
  expect(plan.steps.items).toMatchObject([{ op: "move", state: "done" }]);
  expect(readJournal()).toMatchObject(Array(count).fill({ outcome: "applied" }));
});

test("invariant 14: an undo runs in reverse and reports the directories that remain", async () => {
  const id = await draftMoves();
  await fixture.admin.runPlan(id);

  const plan = await fixture.admin.undoPlan(id);

  const undoTargets = readJournal()
    .slice(3)
    .map(({ targetPath }) => targetPath);
  expect(undoTargets).toEqual(["c", "b", "a"].map((stem) => `/volume1/photo/${stem}.jpg`));
  expect(readFiles(fixture.simulator)).toEqual(ORIGINAL_FILES);
  expect(plan).toMatchObject({ state: "undone", remainingDirectories: ["/photo/x", "/photo/x/y"] });
});

test("invariant 14: an undo skips a step whose original path is occupied", async () => {
  const id = await draftMoves();
  await fixture.admin.runPlan(id);
  fixture.writeFiles({ "/photo/b.jpg": "new" });

  await fixture.admin.undoPlan(id);

  const skippedFiles = { "/photo/b.jpg": "new", "/photo/x/y/b.jpg": "b" };
  expect(readFiles(fixture.simulator)).toEqual({ ...ORIGINAL_FILES, ...skippedFiles });
  expect(await fixture.admin.get(`/plans/${id}?steps=errors`)).toMatchObject({
    state: "partially_done",
    stepCounts: { undone: 2, skipped: 1 },
    steps: { items: [{ index: 1, state: "done", error: "target_exists" }] },
  });
});

test("a run resumes at the failed step", async () => {
  const id = await draftMoves();
  fixture.overrideResponse(MOVE_START, () => createFailure(416));
  expect(getStepOutcomes(await fixture.admin.runPlan(id))[0]).toBe("no_space");
  fixture.removeOverrides();

  expect(getStepOutcomes(await fixture.admin.runPlan(id))).toEqual(["done", "done", "done"]);
});

test("an undo clears the failure of a step that never moved its file", async () => {
  const id = await draftMoves();
  fixture.writeFiles(["/photo/x/y/b.jpg"]);
  await fixture.admin.runPlan(id);

  const plan = await fixture.admin.undoPlan(id);

  expect(getStepOutcomes(plan)).toEqual(["undone", "pending", "pending"]);
});

test("a cancel stops the run after the current step", async () => {
  const id = await draftMoves();
  fixture.overrideResponse(MOVE_START, (_, runRealHandler) =>
    fixture.admin.post(`/plans/${id}/cancel`).then(runRealHandler),
  );

  const plan = await fixture.admin.runPlan(id);

  expect([plan.stopReason, ...getStepOutcomes(plan)]).toEqual([
    "cancelled",
    "done",
    "pending",
    "pending",
  ]);
});

test("a second plan is refused as busy while one runs", async () => {
  const secondId = await draftMoves();
  const { id } = await fixture.draftPlan({ find: "a", replace: "z" });
  let response;
  fixture.overrideResponse(RENAME, async (_, runRealHandler) => {
    response = await fixture.admin.http.post(`/plans/${secondId}/run`);
    return runRealHandler();
  });

  await fixture.admin.runPlan(id);

  expect(response.status).toBe(429);
});

test.each([
  [["undo"], 409],
  [["discard", "run"], 409],
  [["discard", "discard"], 200],
  [["run", "discard"], 409],
  [["run", "run"], 202],
  [["run", "undo", "run"], 409],
  [["delete"], 422],
])("the last of the commands %j gets %i", async (commands, expectedStatus) => {
  const id = await draftMoves();
  let response;

  for (const command of commands) {
    response = await fixture.admin.http.post(`/plans/${id}/${command}`);
    await fixture.admin.waitForPlan(id);
  }

  expect(response.status).toBe(expectedStatus);
});

test("after 24 hours a draft has expired, and a plan that ran can still be undone", async () => {
  const [draftId, doneId] = [await draftMoves(), await draftMoves()];
  await fixture.admin.runPlan(doneId);

  advanceClock(24 * 3_600_000 + 1);
  await fixture.runTools([]);

  expect((await fixture.admin.http.post(`/plans/${draftId}/run`)).status).toBe(410);
  expect((await fixture.admin.undoPlan(doneId)).stepCounts.undone).toBe(3);
});
