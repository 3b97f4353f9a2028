import { isomorphicDecode, isomorphicEncode, TextDecoder } from "@exodus/bytes/encoding.js";
import { analyse } from "chardet";
import { maxBy, range } from "es-toolkit";
import { mapInTimeSlices } from "../../../lib/timeSlices.ts";

/** By chardet's names. The earlier wins a tie, which ten or fewer Chinese characters produce. */
const SUPPORTED_ENCODINGS = [
  "windows-1252",
  "UTF-8",
  "UTF-16LE",
  "UTF-16BE",
  "GB18030",
  "Big5",
  "Shift_JIS",
  "EUC-KR",
] as const;
const NON_ASCII_WORD_PATTERN = /[A-Za-z]{0,8}[\x80-\xff][!-\xff]*\s?/g;
const SAMPLE_BYTES = 1_024;
const CHUNK_BYTES = 16 * 1_024;

/** chardet is slow on a whole file, and ASCII words read the same in every encoding. */
function getSample(bytes: Uint8Array): Uint8Array {
  let sample = "";
  for (const [word] of isomorphicDecode(bytes).matchAll(NON_ASCII_WORD_PATTERN)) {
    sample += word;
    if (sample.length >= SAMPLE_BYTES) break;
  }
  return isomorphicEncode(sample.slice(0, SAMPLE_BYTES));
}

function detectEncoding(bytes: Uint8Array): string {
  const matches = analyse(getSample(bytes));
  return maxBy(
    SUPPORTED_ENCODINGS,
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
