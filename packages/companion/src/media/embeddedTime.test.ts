import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { Mounts } from "../file-index/mounts.ts";
import { readEmbeddedTime } from "./embeddedTime.ts";

const EXIF_OFFSET = 0x80000;

const mountRoot = mkdtempSync(path.join(tmpdir(), "homebay-media-"));

afterAll(() => rmSync(mountRoot, { recursive: true }));

const parseHex = (text) => Buffer.from(text.replaceAll(" ", ""), "hex");

function createBox(type, ...parts) {
  const box = Buffer.concat([Buffer.alloc(4), Buffer.from(type), ...parts]);
  box.writeUInt32BE(box.length);
  return box;
}

/** A HEIC container whose only item is an EXIF block with DateTimeOriginal, at `EXIF_OFFSET`. */
function createHeic(exifTime) {
  const exif = Buffer.concat([
    parseHex("00000006 457869660000 4d4d002a 00000008"),
    parseHex("0001 8769 0004 00000001 0000001a 00000000"),
    parseHex("0001 9003 0002 00000014 0000002c 00000000"),
    Buffer.from(`${exifTime}\0`),
  ]);
  const item = createBox("infe", parseHex("02000000 0001 0000"), Buffer.from("Exif\0"));
  const header = Buffer.concat([
    createBox("ftyp", Buffer.from("heic\0\0\0\0mif1heic")),
    createBox(
      "meta",
      parseHex("00000000"),
      createBox("iinf", parseHex("00000000 0001"), item),
      createBox("iloc", parseHex("00000000 4400 0001 0001 0000 0001 00080000 0000004a")),
    ),
  ]);
  const padding = Buffer.alloc(EXIF_OFFSET - header.length - createBox("mdat").length);
  return Buffer.concat([header, createBox("mdat", padding, exif)]);
}

function readTime(name, type, content) {
  mkdirSync(path.join(mountRoot, "volume1/photo"), { recursive: true });
  writeFileSync(path.join(mountRoot, "volume1/photo", name), content);
  const mounts = new Mounts({ mountRoot, dataDirectory: mountRoot });
  return readEmbeddedTime(mounts, { path: `/volume1/photo/${name}`, type });
}

test("a HEIC photo is dated by EXIF that lies at its end", async () => {
  expect(await readTime("a.HEIC", "image", createHeic("2026:02:17 20:15:00"))).toBe(
    "2026-02-17T20:15:00",
  );
});

test.each([
  ["empty.jpg", "image", ""],
  ["cut.heic", "image", createHeic("2026:02:17 20:15:00").subarray(0, 60)],
  ["cut.mp4", "video", createBox("ftyp", Buffer.from("isom\0\0\0\0"))],
])("the damaged file %s has no capture time", async (name, type, content) => {
  expect(await readTime(name, type, content)).toBeNull();
});
