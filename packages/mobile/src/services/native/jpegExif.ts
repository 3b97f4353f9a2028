/** Tag numbers by the names that iOS uses, in the ascending order that TIFF requires. */
const IMAGE_TAGS = { Make: 0x010f, Model: 0x0110, DateTime: 0x0132 };
const CAPTURE_TAGS = {
  DateTimeOriginal: 0x9003,
  DateTimeDigitized: 0x9004,
  OffsetTimeOriginal: 0x9011,
  LensModel: 0xa434,
};
const CAPTURE_DIRECTORY_TAG = 0x8769;
const FIELD_TYPES = { ascii: 2, long: 4 };
const FIELD_BYTES = 12;
const INLINE_VALUE_BYTES = 4;
/** Big-endian, with the first directory right after these bytes. */
const TIFF_HEADER = [0x4d, 0x4d, 0, 42, 0, 0, 0, 8];
const MARKERS = { startOfImage: 0xffd8, jfif: 0xffe0, exif: 0xffe1 };
const MARKER_BYTES = 2;

type ExifValues = Record<string, unknown>;

interface TiffField {
  tag: number;
  type: number;
  count: number;
  value: number[];
}

function encodeUint16(value: number): number[] {
  return [(value >> 8) & 0xff, value & 0xff];
}

function encodeUint32(value: number): number[] {
  return [...encodeUint16(value >> 16), ...encodeUint16(value)];
}

function encodeText(text: string): number[] {
  return [...new TextEncoder().encode(text), 0];
}

function createTextFields(tags: Record<string, number>, values: ExifValues): TiffField[] {
  return Object.entries(tags).flatMap(([name, tag]) => {
    const text = values[name];
    if (typeof text !== "string") return [];
    const value = encodeText(text);
    return { tag, type: FIELD_TYPES.ascii, count: value.length, value };
  });
}

/** Returns a directory, followed by its long values. `offset` counts from the TIFF header. */
function encodeDirectory(fields: TiffField[], offset: number): number[] {
  const table = encodeUint16(fields.length);
  const nextDirectoryOffset = encodeUint32(0);
  const valuesOffset =
    offset + table.length + fields.length * FIELD_BYTES + nextDirectoryOffset.length;
  const longValues: number[] = [];
  for (const { tag, type, count, value } of fields) {
    table.push(...encodeUint16(tag), ...encodeUint16(type), ...encodeUint32(count));
    if (value.length <= INLINE_VALUE_BYTES) {
      table.push(...value, ...new Uint8Array(INLINE_VALUE_BYTES - value.length));
    } else {
      table.push(...encodeUint32(valuesOffset + longValues.length));
      // Each value starts at an even offset.
      longValues.push(...value, ...new Uint8Array(value.length % 2));
    }
  }
  return [...table, ...nextDirectoryOffset, ...longValues];
}

function encodeImageDirectory(values: ExifValues, captureOffset: number): number[] {
  const value = encodeUint32(captureOffset);
  const pointer = { tag: CAPTURE_DIRECTORY_TAG, type: FIELD_TYPES.long, count: 1, value };
  return encodeDirectory([...createTextFields(IMAGE_TAGS, values), pointer], TIFF_HEADER.length);
}

function encodeExifSegment(values: ExifValues): number[] {
  const captureOffset = TIFF_HEADER.length + encodeImageDirectory(values, 0).length;
  const payload = [
    ...encodeText("Exif\0"),
    ...TIFF_HEADER,
    ...encodeImageDirectory(values, captureOffset),
    ...encodeDirectory(createTextFields(CAPTURE_TAGS, values), captureOffset),
  ];
  // A segment's length includes its own two bytes.
  return [...encodeUint16(MARKERS.exif), ...encodeUint16(payload.length + 2), ...payload];
}

/**
 * Returns `jpeg` with the capture time and the camera of `values` in place of its leading JFIF and
 * EXIF segments. The image data is copied unchanged, and must be upright: no orientation is written.
 */
export function replaceJpegExif(jpeg: Uint8Array, values: ExifValues): Uint8Array {
  const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.byteLength);
  if (view.getUint16(0) !== MARKERS.startOfImage) throw new Error("jpeg has no start marker");
  let offset = MARKER_BYTES;
  while ([MARKERS.jfif, MARKERS.exif].includes(view.getUint16(offset))) {
    offset += MARKER_BYTES + view.getUint16(offset + MARKER_BYTES);
  }

  const header = [...encodeUint16(MARKERS.startOfImage), ...encodeExifSegment(values)];
  const result = new Uint8Array(header.length + jpeg.length - offset);
  result.set(header);
  result.set(jpeg.subarray(offset), header.length);
  return result;
}
