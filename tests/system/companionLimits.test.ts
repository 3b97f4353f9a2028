import { range } from "es-toolkit";
import { setUpCompanion } from "../companion/support/fixture.ts";
import { createPlanCalls } from "../companion/support/modelScripts.ts";

const fixture = setUpCompanion();

function writePhotos(count) {
  fixture.config.askResponseWaitMs = fixture.config.askTimeoutMs;
  fixture.writeFiles(range(count).map((index) => `/photo/${index}.jpg`));
}

test("a plan of 10,000 steps and new directories is polled in under 2 KB", async () => {
  writePhotos(10_000);
  const { id } = await fixture.draftPlan({ directory_template: "{stem}" });

  const { data, headers } = await fixture.admin.http.get(`/plans/${id}?limit=0`);

  expect(data).toMatchObject({ stepCounts: { total: 10_000 }, directoryToCreateCount: 10_000 });
  expect(Number(headers["content-length"])).toBeLessThan(2048);
});

test("a plan of 10,001 steps is refused rather than cut short", async () => {
  writePhotos(10_001);

  const { notices } = await fixture.runTools(createPlanCalls({ directory_template: "new" }));

  expect(notices).toEqual([{ code: "plan_too_large", count: 10_000 }]);
  expect((await fixture.admin.get("/plans")).items).toEqual([]);
});
