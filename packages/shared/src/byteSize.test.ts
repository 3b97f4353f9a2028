import { formatBytes } from "./byteSize.ts";

test.each([
  [0, "0 B"],
  [999, "999 B"],
  [1023, "1.0 KB"],
  [3.2 * 1024 ** 2, "3.2 MB"],
  [250 * 1024 ** 3, "250 GB"],
  [1023.9 * 1024 ** 3, "1.0 TB"],
])("formatBytes(%d) is %j", (bytes, expected) => {
  expect(formatBytes(bytes)).toBe(expected);
});
