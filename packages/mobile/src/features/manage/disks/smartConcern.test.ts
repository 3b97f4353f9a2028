import { getSmartConcern } from "./smartConcern.ts";

const HEALTHY_ATTRIBUTE = { id: 1, name: "", value: 100, worst: 100, threshold: 51, raw: "0" };

test.each([
  ["a value at the threshold", { value: 51 }, "danger"],
  ["a worst value below the threshold", { worst: 40 }, "warning"],
  ["reallocated sectors", { id: 5, raw: "8" }, "warning"],
  ["a vendor-encoded error rate", { raw: "184549376" }, null],
  ["a value and threshold of 0", { value: 0, worst: 0, threshold: 0 }, null],
  ["absent values", { value: null, worst: null }, null],
])("rates %s", (_, changes, expectedConcern) => {
  expect(getSmartConcern({ ...HEALTHY_ATTRIBUTE, ...changes })).toBe(expectedConcern);
});
