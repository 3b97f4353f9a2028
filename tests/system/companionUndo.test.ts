import { createFailure } from "@homebay/dev/simulator/index.ts";
import fc from "fast-check";
import { dropResponse, dropRequest, setUpCompanion } from "../companion/support/fixture.ts";
import { createPlanCalls } from "../companion/support/modelScripts.ts";
import { hashFiles, readFiles } from "../companion/support/nasFiles.ts";
import { expectTruthfulPlan } from "../companion/support/planAssertions.ts";

const fixture = setUpCompanion();

test("any plan that fails at any call and is then undone restores every path and hash", async () => {
  const pathArbitrary = fc
    .tuple(
      fc.constantFrom("/photo", "/photo/x", "/video/素材"),
      fc.constantFrom("a.jpg", "b.jpg", "a.mov", "a.srt", "a (1).jpg", "猫,#%.jpg"),
    )
    .map((names) => names.join("/"));
  const scenarioArbitrary = fc.record({
    paths: fc.uniqueArray(pathArbitrary, { minLength: 3, maxLength: 7 }),
    rule: fc.record({
      directory_template: fc.constantFrom(undefined, "/photo/x", "/video/{type}", "{ext}/y"),
      name_template: fc.constantFrom(undefined, "a", "b", "{parent} {seq}"),
    }),
    faultIndex: fc.nat(6),
    fault: fc.constantFrom(
      () => createFailure(416),
      () => createFailure(401),
      dropRequest,
      dropResponse,
    ),
  });

  const property = fc.asyncProperty(
    scenarioArbitrary,
    async ({ paths, rule, faultIndex, fault }) => {
      fixture.reset();
      fixture.writeFiles(paths);
      const [originalFiles, originalHashes] = [readFiles, hashFiles].map((read) =>
        read(fixture.simulator),
      );
      const { resultRef } = await fixture.runTools(createPlanCalls(rule));
      fc.pre(resultRef.kind === "plan");
      const [id] = resultRef.ids;
      let callIndex = -1;

      await fixture.runWithFault(id, {}, (request, runRealHandler) => {
        const isWrite = ["create", "start", "rename"].includes(request.method);
        if (isWrite) callIndex += 1;
        return isWrite && callIndex === faultIndex
          ? fault(request, runRealHandler)
          : runRealHandler();
      });

      expectTruthfulPlan(fixture.simulator, await fixture.admin.get(`/plans/${id}`), originalFiles);
      expect((await fixture.admin.undoPlan(id)).state).toBe("undone");
      expect(hashFiles(fixture.simulator)).toEqual(originalHashes);
    },
  );
  await fc.assert(property, { seed: 8, numRuns: 20 });
});
