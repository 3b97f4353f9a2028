import { setTimeout } from "node:timers/promises";
import { startDevelopmentCompanion } from "@homebay/dev/companion/index.ts";
import { startFakeModel } from "@homebay/dev/fake-model/index.ts";
import { startSimulator } from "@homebay/dev/simulator/index.ts";
import { range } from "es-toolkit";
import { createClient } from "../companion/support/client.ts";
import { createResponder } from "../companion/support/modelScripts.ts";
import { readFiles, writeFiles } from "../companion/support/nasFiles.ts";
import { expectTruthfulPlan } from "../companion/support/planAssertions.ts";

/** A move, then a move and rename whose two intermediate paths are taken. */
const OPERATION_COUNT = 1 + 3;
const ORIGINAL_FILES = {
  "/photo/a.jpg": "a",
  "/photo/b.jpg": "b",
  "/photo/new.jpg": "first obstacle",
  "/photo/x/b.jpg": "second obstacle",
};
const RULES = [
  { result_id: "r1", directory_template: "/video/new" },
  { result_id: "r2", directory_template: "x", name_template: "new" },
];
const CALLS = [
  ["search_files", { name_any: ["a.jpg"] }],
  ["search_files", { name_any: ["b.jpg"], name_none: ["/x"] }],
  ["draft_plan", { title: "整理", rules: RULES }],
];
/** Long enough for the process to handle a signal. */
const SIGNAL_DELAY_MS = 200;

let simulator, model, companion, client;

async function startProcess() {
  companion = await startDevelopmentCompanion({ simulator, modelEnvironment: model.environment });
  client = createClient(companion.url, simulator.createSession("admin"));
}

/** Starts the activity, lets `interrupt` handle one of its DSM operations, and restarts. */
async function interruptOperation(planId, activity, operationIndex, interrupt) {
  let index = -1;
  let removeOverride;
  const interruption = new Promise((resolve) => {
    removeOverride = simulator.overrideResponse({}, (request, runRealHandler) => {
      if (!["start", "rename"].includes(request.method)) return runRealHandler();
      index += 1;
      if (index !== operationIndex) return runRealHandler();
      const response = interrupt(runRealHandler);
      resolve(response);
      return response;
    });
  });
  // The process can end before it has answered this request.
  await Promise.allSettled([client.startPlan(planId, activity), interruption]);
  removeOverride();
  await companion.close();
  await startProcess();
  return client.get(`/plans/${planId}`);
}

const KILL_HANDLERS = {
  before: () => companion.close("SIGKILL").then(() => ({ dropConnection: true })),
  after: (runRealHandler) => companion.close("SIGKILL").then(runRealHandler),
};

async function terminateProcess(runRealHandler) {
  void companion.close("SIGTERM");
  await setTimeout(SIGNAL_DELAY_MS);
  return runRealHandler();
}

async function draftPlan() {
  return (await client.sendAsk()).resultRef.ids[0];
}

beforeAll(async () => {
  simulator = await startSimulator();
  writeFiles(simulator, ORIGINAL_FILES);
  model = await startFakeModel();
  model.setResponder(createResponder(CALLS));
  await startProcess();
});

afterAll(async () => {
  await companion?.close();
  await Promise.all([model.close(), simulator.close()]);
});

describe.each(["run", "undo"])("SIGKILL during %s", (activity) => {
  test.each(
    range(OPERATION_COUNT).flatMap((index) => [
      ["before", index],
      ["after", index],
    ]),
  )(
    "%s DSM executes operation %i leaves a truthful plan that can be undone",
    async (timing, operationIndex) => {
      const planId = await draftPlan();
      if (activity === "undo") await client.runPlan(planId);

      const plan = await interruptOperation(
        planId,
        activity,
        operationIndex,
        KILL_HANDLERS[timing],
      );

      expectTruthfulPlan(simulator, plan, ORIGINAL_FILES);
      expect((await client.undoPlan(planId)).state).toBe("undone");
      expect(readFiles(simulator)).toEqual(ORIGINAL_FILES);
    },
  );
});

test("SIGTERM finishes the current step and starts no other", async () => {
  const plan = await interruptOperation(await draftPlan(), "run", 0, terminateProcess);

  expect(plan).toMatchObject({ stopReason: "interrupted", stepCounts: { done: 1, pending: 1 } });
  await client.undoPlan(plan.id);
});

test("SIGTERM in the first of a step's three operations lets all three finish", async () => {
  const plan = await interruptOperation(await draftPlan(), "run", 1, terminateProcess);

  expect(plan.state).toBe("done");
  await client.undoPlan(plan.id);
});
