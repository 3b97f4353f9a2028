import fc from "fast-check";
import { parseDownloadLink } from "./downloadLink.ts";

const HASH = "c12fe1c06bba254a9dc9f519b335aa7c1367a88a";

test.each([
  [" https://example.com/a.iso\r\n", "https://example.com/a.iso"],
  ["\u200bhttps://example.com/a.iso\u200b\n", "https://example.com/a.iso"],
  ["http://example。com：８０８０/a.iso", "http://example.com:8080/a.iso"],
  ["HTTP://example.com/A.iso", "http://example.com/A.iso"],
  ["https：／／example.com/片名：续集.mkv", "https://example.com/片名：续集.mkv"],
  ["https://example.com/my file.zip", "https://example.com/my%20file.zip"],
  [`magnet:?xt=urn:btih:${HASH}&dn=Rain,Wind`, `magnet:?xt=urn:btih:${HASH}&dn=Rain,Wind`],
  [`magnet:?dn=demo&xt=urn:btih:${HASH}`, `magnet:?xt=urn:btih:${HASH}&dn=demo`],
  [`Magnet：？xt=urn：btih：${HASH}`, `magnet:?xt=urn:btih:${HASH}`],
])("parseDownloadLink accepts %j", (text, expected) => {
  expect(parseDownloadLink(text)).toBe(expected);
});

test.each([
  "ftp://x",
  "https://",
  "https:///a.iso",
  "https://example.com／a.iso",
  "example.com/a.iso",
  "magnet:?xt=urn:btih:",
  "magnet:?xt=urn:btih:c12fe1",
  "https://example.com/a.iso https://example.com/b.iso",
  "https://example.com/a\nb",
])("parseDownloadLink rejects %j", (text) => {
  expect(parseDownloadLink(text)).toBeNull();
});

test("parseDownloadLink returns null or a link that it accepts unchanged", () => {
  const prefix = fc.constantFrom("https://", "HTTP：//", "magnet:?", "ftp://", "");
  const fragment = fc.constantFrom(..."a/?#&=,： \n%".split(""), `xt=urn:btih:${HASH}`);
  const property = fc.property(prefix, fc.array(fragment), (start, fragments) => {
    const link = parseDownloadLink(start + fragments.join(""));

    expect(link && parseDownloadLink(link)).toBe(link);
  });

  fc.assert(property, { seed: 1, numRuns: 5_000 });
});
