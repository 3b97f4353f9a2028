import fc from "fast-check";
import { setUpCompanion } from "../companion/support/fixture.ts";
import { createPlanCalls } from "../companion/support/modelScripts.ts";

const fixture = setUpCompanion();

const SAFE_FRAGMENTS = [
  "{yyyy}",
  "{MM}",
  "{stem}",
  "{parent}",
  "{ext}",
  "旅行",
  "-",
  " ",
  "$&",
  "{",
  "}",
];
const UNSAFE_FRAGMENTS = [
  "/",
  "/photo/",
  ".",
  "..",
  "/../",
  "/#recycle/",
  "/@eaDir/",
  ":",
  "\0",
  "\n",
  "{x}",
];
const LEGAL_TARGET_PATTERN = /^\/photo(\/(?!(\.\.?|#recycle|@eaDir)\/)[^/:\p{Cc}]+)+\.jpg$/u;

const fragment = fc.oneof(
  { arbitrary: fc.constantFrom(...SAFE_FRAGMENTS), weight: 3 },
  { arbitrary: fc.constantFrom(...UNSAFE_FRAGMENTS), weight: 1 },
);
const template = fc.string({ unit: fragment, minLength: 1, maxLength: 4 });
const rule = fc.record(
  { directory_template: template, name_template: template },
  { requiredKeys: [] },
);

test("any template is refused, or gives distinct legal targets with the same extension", async () => {
  fixture.writeFiles(["/photo/旅行/a.jpg", "/photo/旅行/{stem}.jpg"]);
  const draftedPaths = [];
  const property = fc.asyncProperty(rule, async (planRule) => {
    const answer = await fixture.runTools(createPlanCalls(planRule));
    expect(answer.state).toBe("done");
    if (answer.resultRef?.kind !== "plan") return;

    const { steps } = await fixture.admin.get(`/plans/${answer.resultRef.ids[0]}`);
    const targetPaths = steps.items.map(({ toPath }) => toPath);
    expect(targetPaths.filter((path) => !LEGAL_TARGET_PATTERN.test(path))).toEqual([]);
    expect(new Set(targetPaths).size).toBe(targetPaths.length);
    draftedPaths.push(...targetPaths);
  });

  await fc.assert(property, { seed: 1, numRuns: 200 });

  expect(draftedPaths).not.toEqual([]);
});
