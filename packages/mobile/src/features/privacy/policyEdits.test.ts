import { appliesToSubdirectories, applyPolicyEdit } from "./policyEdits.ts";

function createPolicy(directoryPath: string, flags = {}) {
  return { directoryPath, images: false, documents: false, videos: false, ...flags };
}

test("a new policy without an ancestor allows nothing", () => {
  const policies = applyPolicyEdit([], { action: "add", directoryPath: "/photo" });

  expect(policies).toEqual([createPolicy("/photo")]);
});

test("a new policy starts with the flags that its directory inherited", () => {
  const parent = createPolicy("/photo", { images: true });

  const policies = applyPolicyEdit([parent], { action: "add", directoryPath: "/photo/证件" });

  expect(policies).toEqual([parent, createPolicy("/photo/证件", { images: true })]);
});

test("a new policy on a home directory takes nothing from homes", () => {
  const homes = createPolicy("/homes", { images: true });

  const policies = applyPolicyEdit([homes], { action: "add", directoryPath: "/homes/小林" });

  expect(policies).toEqual([homes, createPolicy("/homes/小林")]);
});

test("adding a directory again keeps its policy", () => {
  const policy = createPolicy("/photo", { videos: true });

  expect(applyPolicyEdit([policy], { action: "add", directoryPath: "/photo" })).toEqual([policy]);
});

test.each([
  ["/photo", true],
  ["/homes", false],
])("appliesToSubdirectories of %s is %s", (directoryPath, expected) => {
  expect(appliesToSubdirectories(createPolicy(directoryPath))).toBe(expected);
});
