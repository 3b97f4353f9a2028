import {
  getParentPath,
  isProtectedRoot,
  isWellFormedPath,
  isWithinDirectory,
  joinPath,
} from "./nasPath.ts";

test("joinPath adds no second slash after the root", () => {
  expect(joinPath("/", "photo", "a.jpg")).toBe("/photo/a.jpg");
});

test("getParentPath returns the root for a share", () => {
  expect(getParentPath("/photo")).toBe("/");
});

test.each([
  ["/photo", true],
  ["/photo/a.jpg", true],
  ["/photos/a.jpg", false],
])("isWithinDirectory(%j, '/photo') is %s", (path, expected) => {
  expect(isWithinDirectory(path, "/photo")).toBe(expected);
});

test.each(["photo/a", "/photo//a", "/photo/../a", "/photo/./a", "/photo/a\0b", "/photo/"])(
  "isWellFormedPath rejects %j",
  (path) => {
    expect(isWellFormedPath(path)).toBe(false);
  },
);

test.each([
  ["/", true],
  ["/photo", true],
  ["/Homes/小林", true],
  ["/photo/#recycle", true],
  ["/home/notes", false],
  ["/photo/#recycle/a.jpg", false],
])("isProtectedRoot(%j) is %s", (path, expected) => {
  expect(isProtectedRoot(path)).toBe(expected);
});
