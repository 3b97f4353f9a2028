import { readFileSync } from "node:fs";
import { replaceJpegExif } from "@homebay/mobile/src/services/native/jpegExif.ts";
import ExifReader from "exifreader";
import { mapValues } from "es-toolkit";

const JPEG = readFileSync(require.resolve("@homebay/dev/simulator/samples/posters/dji-0412.jpg"));
const QUANTIZATION_TABLE_MARKER = Buffer.from([0xff, 0xdb]);
const VALUES = {
  Make: "Apple",
  Model: "SE",
  DateTimeOriginal: "2026:02:17 09:30:00",
  OffsetTimeOriginal: "+08:00",
  LensModel: "iPhone SE back camera 3.99mm f/1.8",
};

function readTags(jpeg) {
  return mapValues(ExifReader.load(Buffer.from(jpeg)), ({ description }) => description);
}

function getImageData(jpeg) {
  const bytes = Buffer.from(jpeg);
  return bytes.subarray(bytes.indexOf(QUANTIZATION_TABLE_MARKER)).toString("base64");
}

test("an EXIF reader finds the written tags", () => {
  expect(readTags(replaceJpegExif(JPEG, VALUES))).toMatchObject(VALUES);
});

test("earlier tags are replaced", () => {
  const jpeg = replaceJpegExif(JPEG, VALUES);

  expect(replaceJpegExif(jpeg, { Make: "Apple" })).toEqual(
    replaceJpegExif(JPEG, { Make: "Apple" }),
  );
});

test("the image data is unchanged", () => {
  expect(getImageData(replaceJpegExif(JPEG, VALUES))).toBe(getImageData(JPEG));
});
