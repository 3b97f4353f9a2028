import { range } from "es-toolkit";
import { mapInTimeSlices, sortInTimeSlices } from "./timeSlices.ts";

test("a timer runs between the items of a long conversion", async () => {
  let hasTimerRun = false;

  const results = await mapInTimeSlices([25, 0], (durationMs) => {
    setTimeout(() => (hasTimerRun = true));
    const endTimeMs = Date.now() + durationMs;
    while (Date.now() < endTimeMs);
    return hasTimerRun;
  });

  expect(results).toEqual([false, true]);
});

test("a long list with repeated keys sorts as Array.prototype.sort does", async () => {
  const keys = range(9_001).map((index) => String((index * 7_919) % 5_000));

  expect(await sortInTimeSlices(keys)).toEqual([...keys].sort());
});
