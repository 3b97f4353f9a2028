import { findNearestPolicy } from "./privacy.ts";

const policies = ["/photo", "/photo/private", "/homes", "/volume1/homes"].map((directoryPath) => ({
  directoryPath,
}));

test.each([
  ["/photo", "/photo"],
  ["/photo/2026/trip", "/photo"],
  ["/photo/private/scans", "/photo/private"],
  ["/photography", undefined],
  ["/homes", "/homes"],
  ["/homes/mei", undefined],
  ["/volume1/homes/mei", undefined],
])("the policy that applies to %s is the one on %s", (directoryPath, expected) => {
  expect(findNearestPolicy(policies, directoryPath)?.directoryPath).toBe(expected);
});
