import { isomorphicDecode, isomorphicEncode, TextDecoder } from "@exodus/bytes/encoding.js";
import { analyse } from "chardet";
import { maxBy, range } from "es-toolkit";
import { mapInTimeSlices } from "../../../lib/timeSlices.ts";

/** By chardet's names. The first wins a tie, which ten or fewer Chinese characters produce. */
const MULTIBYTE_ENCODINGS = [
  "UTF-8",
  "UTF-16LE",
  "UTF-16BE",
  "GB18030",
  "Big5",
  "Shift_JIS",
  "EUC-KR",
] as const;
/** The second byte of a GBK or Big5 character can be in the ASCII range. */
const MULTIBYTE_RUN_PATTERN = /[\x80-\xff]{2}(?:.?[\x80-\xff])*.?/g;
const SAMPLE_BYTES = 1_024;
const CHUNK_BYTES = 16 * 1_024;

/** chardet is slow on a whole file, where timestamps and English also outweigh the Chinese. */
function getMultibyteSample(bytes: Uint8Array): Uint8Array {
  let sample = "";
  for (const [run] of isomorphicDecode(bytes).matchAll(MULTIBYTE_RUN_PATTERN)) {
    sample += `${run}\n`;
    if (sample.length >= SAMPLE_BYTES) break;
  }
  return isomorphicEncode(sample.slice(0, SAMPLE_BYTES));
}

function detectEncoding(bytes: Uint8Array): string {
  const sample = getMultibyteSample(bytes);
  if (sample.length === 0) return "windows-1252";
  const matches = analyse(sample);
  return maxBy(
    MULTIBYTE_ENCODINGS,
    (encoding) => matches.find(({ name }) => name === encoding)?.confidence ?? 0,
  );
}

/** Every carriage return becomes a line feed. */
export async function decodeSubtitleText(bytes: Uint8Array): Promise<string> {
  const decoder = new TextDecoder(detectEncoding(bytes));
  const parts = await mapInTimeSlices(range(0, bytes.length, CHUNK_BYTES), (offset) =>
    decoder
      .decode(bytes.subarray(offset, offset + CHUNK_BYTES), { stream: true })
      .replaceAll("\r", "\n"),
  );
  return parts.join("");
}
