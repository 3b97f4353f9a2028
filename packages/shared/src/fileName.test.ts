import { createFileNameAllocator, findFileNameProblem, getAvailableFileName } from "./fileName.ts";

test.each([
  ["IMG.jpg", [], "IMG.jpg"],
  ["IMG.jpg", ["IMG.jpg"], "IMG (1).jpg"],
  ["IMG.jpg", ["IMG.jpg", "IMG (1).jpg", "IMG (3).jpg"], "IMG (2).jpg"],
  ["IMG.jpg", ["img.jpg"], "IMG.jpg"],
  ["README", ["README"], "README (1)"],
  [".profile", [".profile"], ".profile (1)"],
])("getAvailableFileName(%j, %j) is %j", (name, existingNames, expected) => {
  expect(getAvailableFileName(name, existingNames)).toBe(expected);
});

test("getAvailableFileName shortens a name that the number would make too long", () => {
  const name = `${"字".repeat(83)}.jpg`;

  expect(getAvailableFileName(name, [name])).toBe(`${"字".repeat(82)} (1).jpg`);
});

test("createFileNameAllocator never returns a name twice", () => {
  const allocateName = createFileNameAllocator(["a (2).jpg"]);

  const names = ["a.jpg", "a.jpg", "a (1).jpg", "a.jpg"].map(allocateName);

  expect(names).toEqual(["a.jpg", "a (1).jpg", "a (1) (1).jpg", "a (3).jpg"]);
});

test.each([
  ["春节 账单🧧.pdf", null],
  ["a,b #1+50%.jpg", null],
  ["字".repeat(85), null],
  ["字".repeat(86), "too_long"],
  ["  ", "empty"],
  ["12:30", "illegal_character"],
  ["a/b", "illegal_character"],
  ["a\nb", "illegal_character"],
  ["..", "reserved"],
  ["._photo", "reserved"],
])("findFileNameProblem(%j) is %j", (name, expected) => {
  expect(findFileNameProblem(name)).toBe(expected);
});
