import { groupTasks } from "./taskGroups.ts";

test("a group starts with the task that was completed last, and ends with one without a time", () => {
  const tasks = [
    { id: "undated", createdAt: null, completedAt: null },
    { id: "older", createdAt: "2026-01-02T00:00:00Z", completedAt: "2026-01-03T00:00:00Z" },
    { id: "newer", createdAt: "2026-01-01T00:00:00Z", completedAt: "2026-01-04T00:00:00Z" },
  ];

  const { complete } = groupTasks(tasks.map((task) => ({ ...task, state: "finished" })));

  expect(complete.map(({ id }) => id)).toEqual(["newer", "older", "undated"]);
});
