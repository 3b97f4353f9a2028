import { createMultibyteEncoder } from "@exodus/bytes/multi-byte.js";
import { windows1252fromString } from "@exodus/bytes/single-byte.js";
import { getCueText, parseCues } from "./cues.ts";

const SRT =
  "1\n00:00:01,000 --> 00:00:03,500\n吃饭了\n\n2\n00:01:00,000 --> 00:01:02,000\n来了\nComing\n";
const ASS_HEADER =
  "[Script Info]\nTitle: 示例\n\n[Events]\nFormat: Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text\n";
const EXPECTED_CUES = [
  { startSec: 1, endSec: 3.5, text: "吃饭了" },
  { startSec: 60, endSec: 62, text: "来了\nComing" },
];

const encodeGbk = createMultibyteEncoder("gbk");
const parseText = (text) => parseCues(Buffer.from(text));
const createDialogue = (text) => `Dialogue: 0,0:00:01.00,0:00:03.50,Default,,0,0,0,,${text}\n`;
const createSrtCue = (text) => `1\n00:00:01,000 --> 00:00:03,500\n${text}\n\n`;

describe("parseCues", () => {
  test.each([
    ["UTF-8", Buffer.from(SRT)],
    ["UTF-8 with a byte order mark", Buffer.from(`\uFEFF${SRT}`)],
    ["UTF-16LE", Buffer.from(`\uFEFF${SRT}`, "utf16le")],
    ["UTF-16BE", Buffer.from(`\uFEFF${SRT}`, "utf16le").swap16()],
    ["GBK", encodeGbk(SRT)],
  ])("reads %s", async (_, bytes) => {
    expect(await parseCues(bytes)).toEqual(EXPECTED_CUES);
  });

  test.each([
    ["CRLF", "\r\n"],
    ["CR", "\r"],
    ["doubled", "\r\r\n"],
    ["padded", " \n\t"],
  ])("reads %s line ends", async (_, lineEnd) => {
    expect(await parseText(SRT.replaceAll("\n", lineEnd))).toEqual(EXPECTED_CUES);
  });

  test("reads the few Chinese lines of a mostly English GBK file", async () => {
    const text =
      createSrtCue("What are you doing in the kitchen?").repeat(50) + createSrtCue("厨房");

    expect((await parseCues(encodeGbk(text))).at(-1).text).toBe("厨房");
  });

  test.each([
    ["big5", "我們今天晚上一起吃飯，他說不會下雨"],
    ["gbk", "我們今天晚上一起吃飯，他說不會下雨"],
    ["gbk", "字幕 by the team of the world"],
    ["gb18030", "♪ 我们今天晚上一起吃饭 ♪"],
    ["shift_jis", "台所で何をしているのですか"],
  ])("reads the %s text %s", async (encoding, text) => {
    const cues = await parseCues(createMultibyteEncoder(encoding)(createSrtCue(text).repeat(9)));

    expect(cues[0].text).toBe(text);
  });

  test.each(["It’s a café", "Café au lait", "“Don’t wait for me…”", "Não há informação"])(
    "reads the Windows-1252 text %s",
    async (text) => {
      const [cue] = await parseCues(windows1252fromString(createSrtCue(text)));

      expect(cue.text).toBe(text);
    },
  );

  test("reads every cue of a file that is decoded in several chunks", async () => {
    const text = "我们今天晚上一起吃饭".repeat(10);

    const cues = await parseCues(encodeGbk(createSrtCue(`-${text}`).repeat(300)));

    expect(cues.map((cue) => cue.text)).toEqual(Array(300).fill(`-${text}`));
  });

  test("keeps a UTF-8 file readable when its last character is cut off", async () => {
    const bytes = Buffer.from(createSrtCue("吃饭了").repeat(5).trim()).subarray(0, -1);

    expect((await parseCues(bytes))[0].text).toBe("吃饭了");
  });

  test("removes SRT markup and keeps other brackets", async () => {
    const [cue] = await parseText(
      createSrtCue('{\\an8}<font color="#fff"><i>1 < 2</i></font> <笑>'),
    );

    expect(cue.text).toBe("1 < 2 <笑>");
  });

  test("reads ASS dialogue as plain text", async () => {
    const cues = await parseText(
      ASS_HEADER + createDialogue("{\\b1}好,\\h走吧\\N{\\fs14}Let's go"),
    );

    expect(cues).toEqual([{ startSec: 1, endSec: 3.5, text: "好, 走吧\nLet's go" }]);
  });

  test("omits ASS drawings", async () => {
    expect(await parseText(ASS_HEADER + createDialogue("{\\p1}m 0 0 l 9 9{\\p0}"))).toEqual([]);
  });

  test("omits a truncated ASS line", async () => {
    const cues = await parseText(`${ASS_HEADER}${createDialogue("好")}Dialogue: 0,0:00:04.00`);

    expect(cues).toHaveLength(1);
  });

  test("reads every line of a long ASS file", async () => {
    expect(await parseText(ASS_HEADER + createDialogue("好").repeat(1_001))).toHaveLength(1_001);
  });

  test("finds no cue in other content", async () => {
    expect(await parseText("<html>404</html>")).toEqual([]);
  });
});

describe("getCueText", () => {
  test.each([
    [0.9, ""],
    [1, "吃饭了"],
    [3.5, ""],
  ])("at %d s returns %j", (positionSec, expectedText) => {
    expect(getCueText(EXPECTED_CUES, positionSec)).toBe(expectedText);
  });

  test("joins overlapping cues without repeating a line", () => {
    const cues = ["甲", "甲", "乙"].map((text) => ({ startSec: 0, endSec: 2, text }));

    expect(getCueText(cues, 1)).toBe("甲\n乙");
  });
});
