import { range } from "es-toolkit";
import { linkFormSchema } from "./linkForm.ts";

const EXACT_TOPIC = `xt=urn:btih:${"a1".repeat(20)}`;
const FIRST_LINK = "https://a.example/1.zip";
const SECOND_LINK = "https://a.example/2.zip";

function parseLinks(links) {
  return linkFormSchema.parse({ links }).links;
}

function getProblem(links) {
  return linkFormSchema.safeParse({ links }).error.issues[0].message;
}

test.each(["\n", "\r\n", "\r", " \n\n\u3000", " "])("splits links at %j", (separator) => {
  expect(parseLinks(FIRST_LINK + separator + SECOND_LINK)).toEqual([FIRST_LINK, SECOND_LINK]);
});

test("keeps a magnet link with commas whole", () => {
  const link = `magnet:?${EXACT_TOPIC}&dn=Rain,Wind,Snow`;

  expect(parseLinks(link)).toEqual([link]);
});

test("accepts a magnet link whose hash is not first", () => {
  expect(parseLinks(`magnet:?dn=demo&${EXACT_TOPIC}`)).toEqual([`magnet:?${EXACT_TOPIC}&dn=demo`]);
});

test("sends a repeated link once", () => {
  expect(parseLinks(`${FIRST_LINK}\n${FIRST_LINK}`)).toEqual([FIRST_LINK]);
});

test.each(["", " \n", "ftp://x", "https://", "magnet:?xt=urn:btih:"])("rejects %j", (text) => {
  expect(getProblem(text)).toBe("请输入 HTTP、HTTPS 或磁力链接");
});

test("names the bad line among several, counting blank lines", () => {
  expect(getProblem(`${FIRST_LINK}\n\nftp://x\n${SECOND_LINK}`)).toContain("第 3 行“ftp://x”");
});

test("refuses more than 50 links", () => {
  const lines = range(51).map((index) => `https://a.example/${index}`);

  expect(getProblem(lines.join("\n"))).toBe("一次最多添加 50 个链接，现在有 51 个");
});
