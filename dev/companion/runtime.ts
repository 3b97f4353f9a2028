import { fstatSync, readFileSync } from "node:fs";
import { type Runtime, UnreadableFileError } from "@homebay/companion";
import { listSamplePictures } from "../fake-model/samplePictures.ts";

const JPEG_START = 0xffd8;
const JPEG_START_OF_SCAN = 0xffda;
const JPEG_FIRST_METADATA_MARKER = 0xffe1;

/** Drops the segments that hold EXIF, XMP and comments. It does not resize. */
function removeJpegMetadata(jpeg: Buffer): Buffer {
  if (jpeg.readUInt16BE(0) !== JPEG_START) throw new UnreadableFileError("Not a JPEG image");
  const segments = [jpeg.subarray(0, 2)];
  let offset = 2;
  while (offset + 4 <= jpeg.length && jpeg.readUInt16BE(offset) !== JPEG_START_OF_SCAN) {
    const end = offset + 2 + jpeg.readUInt16BE(offset + 2);
    const isMetadata = jpeg.readUInt16BE(offset) >= JPEG_FIRST_METADATA_MARKER;
    if (!isMetadata) segments.push(jpeg.subarray(offset, end));
    offset = end;
  }
  return Buffer.concat([...segments, jpeg.subarray(offset)]);
}

/** A sample video is recognized by its size. Any other video gets the first sample's poster. */
function readPoster(fileDescriptor: number): Buffer {
  const { size } = fstatSync(fileDescriptor);
  const videos = listSamplePictures().filter((sample) => sample.isVideo);
  const video = videos.find((sample) => sample.fileSize === size) ?? videos[0];
  if (!video) throw new UnreadableFileError("There are no sample videos");
  return readFileSync(video.picturePath);
}

/** Runs the companion from its sources, without ffmpeg or pdftotext. */
export const developmentRuntime: Runtime = {
  workerDirectory: __dirname,
  mediaTools: {
    encodeImage: (image) => Promise.resolve(Buffer.from(image)).then(removeJpegMetadata),
    extractFrame: (fileDescriptor) => Promise.resolve(fileDescriptor).then(readPoster),
    extractPdfText: () => Promise.reject(new UnreadableFileError("PDF text needs pdftotext")),
  },
};
