import { renameSync, rmSync } from "node:fs";
import { createSuccess } from "@homebay/dev/simulator/index.ts";
import { waitUntil } from "../support/waitUntil.ts";
import {
  dropResponse,
  dropRequest,
  MOVE_START,
  MOVE_STATUS,
  RENAME,
  setUpCompanion,
} from "./support/fixture.ts";
import { readFiles } from "./support/nasFiles.ts";

const fixture = setUpCompanion();

const getPlan = (id) => fixture.admin.get(`/plans/${id}`);

async function draftMoves(rule = {}) {
  fixture.writeFiles({ "/photo/a.jpg": "a", "/photo/b.jpg": "b" });
  return (await fixture.draftPlan({ directory_template: "x", ...rule })).id;
}

describe("invariant 13", () => {
  test("an expired sid leaves the plan partially done, and a new sid resumes it", async () => {
    const id = await draftMoves();
    fixture.overrideResponse(MOVE_START, (_, runRealHandler) =>
      Promise.resolve(runRealHandler()).finally(fixture.simulator.expireSessions),
    );
    await fixture.admin.startPlan(id);
    await waitUntil(() => fixture.getNasRequests(MOVE_STATUS).length > 0);
    fixture.removeOverrides();
    fixture.signIn();

    expect(await fixture.admin.waitForPlan(id)).toMatchObject({
      state: "partially_done",
      stopReason: "session_expired",
    });
    await waitUntil(async () => (await getPlan(id)).stepCounts.done === 1);
    expect((await fixture.admin.runPlan(id)).state).toBe("done");
  });

  test.each([
    ["the source only", "pending", dropRequest],
    ["the target only", "done", dropResponse],
  ])("a file found at %s makes its step %s", async (_, state, handler) => {
    const id = await draftMoves({ directory_template: undefined, name_template: "{seq}" });

    await fixture.runWithFault(id, RENAME, handler);

    expect(await getPlan(id)).toMatchObject({
      state: "partially_done",
      stopReason: "nas_unreachable",
      steps: { items: [{ state, error: null }, { state: "pending" }] },
    });
  });

  test("a file found at both paths fails its step, and an undo touches neither", async () => {
    const id = await draftMoves();
    await fixture.runWithFault(id, MOVE_START, () => {
      fixture.writeFiles({ "/photo/x/a.jpg": "a" });
      return dropRequest();
    });
    const files = readFiles(fixture.simulator);

    const plan = await fixture.admin.undoPlan(id);

    expect(plan.steps.items[0]).toMatchObject({ state: "failed", error: "outcome_unknown" });
    expect(readFiles(fixture.simulator)).toEqual(files);
  });

  test("an undo is not complete while a file is at neither path", async () => {
    const id = await draftMoves();
    const { getLocalPath } = fixture.simulator;
    await fixture.runWithFault(id, MOVE_START, () => {
      renameSync(getLocalPath("/photo/a.jpg"), getLocalPath("/video/a.jpg"));
      return dropRequest();
    });

    expect((await fixture.admin.undoPlan(id)).state).toBe("partially_done");
  });

  test("a step is pending again once DSM has removed its partial copy", async () => {
    const id = await draftMoves();
    await fixture.runWithFault(id, MOVE_START, () => {
      fixture.writeFiles({ "/photo/x/a.jpg": "" });
      return dropRequest();
    });

    rmSync(fixture.simulator.getLocalPath("/photo/x/a.jpg"));

    expect((await getPlan(id)).steps.items[0]).toMatchObject({ state: "pending", error: null });
  });

  test("an interrupted plan does not claim the move that a later plan made", async () => {
    const id = await draftMoves();
    await fixture.runWithFault(id, MOVE_START, dropRequest);

    await fixture.admin.runPlan((await fixture.draftPlan({ directory_template: "x" })).id);

    expect((await getPlan(id)).stepCounts.done).toBe(0);
  });

  test("a plan cannot start while its DSM task is still running", async () => {
    const id = await draftMoves();
    const responses = [dropRequest(), dropRequest()];
    fixture.overrideResponse(
      MOVE_STATUS,
      () => responses.pop() ?? createSuccess({ finished: false }),
    );
    await fixture.admin.runPlan(id);

    expect((await fixture.admin.http.post(`/plans/${id}/undo`)).status).toBe(429);
  });

  test("a move that DSM completes after the first reconciliation is still noticed", async () => {
    const id = await draftMoves();
    await fixture.runWithFault(id, MOVE_START, dropRequest);
    await fixture.admin.undoPlan(id);
    const { getLocalPath } = fixture.simulator;

    renameSync(getLocalPath("/photo/a.jpg"), getLocalPath("/photo/x/a.jpg"));

    expect(await getPlan(id)).toMatchObject({ state: "partially_done", stepCounts: { done: 1 } });
  });
});

test("a step that stops between its move and its rename says where the file is", async () => {
  const id = await draftMoves({ name_template: "{seq}" });

  await fixture.runWithFault(id, RENAME, dropRequest);

  expect((await getPlan(id)).steps.items[0]).toMatchObject({
    state: "failed",
    error: "interrupted",
    intermediatePath: "/photo/x/a.jpg",
  });
});
