import { readFiles } from "./nasFiles.ts";

/** Checks that no file is lost or changed, and that each is where `plan` says it is. */
export function expectTruthfulPlan(simulator, plan, originalFiles) {
  const getReportedPath = (originalPath) => {
    const step = plan.steps.items.find(({ fromPath }) => fromPath === originalPath);
    return step?.intermediatePath ?? (step?.state === "done" ? step.toPath : originalPath);
  };
  const expectedEntries = Object.entries(originalFiles).map(([path, content]) => [
    getReportedPath(path),
    content,
  ]);
  expect(Object.entries(readFiles(simulator)).sort()).toEqual(expectedEntries.sort());
}
