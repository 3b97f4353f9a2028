import { parse as parseAss } from "ass-compiler";
import { chunk, compact, range, uniq } from "es-toolkit";
import SrtParser from "srt-parser-2";
import { mapInTimeSlices } from "../../../lib/timeSlices.ts";
import { decodeSubtitleText } from "./subtitleText.ts";

const ASS_EVENT_FORMAT_PATTERN = /^Format\s*:.*,\s*Text$/i;
const ASS_DIALOGUE_PATTERN = /^Dialogue\s*:/i;
const ASS_LINES_PER_CALL = 20;
const SRT_MARKUP_PATTERN = /<\/?(?:[bius]|font)(?:\s[^<>]*)?>|\{\\[^{}]*\}/gi;

export interface Cue {
  startSec: number;
  endSec: number;
  text: string;
}

/** SRT files converted from ASS often keep the ASS escapes too. */
function createCue(startSec: number, endSec: number, escapedText: string): Cue {
  const lines = escapedText.replaceAll("\\h", " ").split(/\n|\\n/i);
  return { startSec, endSec, text: compact(lines.map((line) => line.trim())).join("\n") };
}

function parseSrtLines(lines: string[]): Promise<Cue[][]> {
  const parser = new SrtParser();
  // A cue starts with its number, on the line before its timestamps.
  const startIndices = range(lines.length).filter((index) => lines[index + 1]?.includes("-->"));
  return mapInTimeSlices(range(startIndices.length), (cueIndex) =>
    parser
      .fromSrt(lines.slice(startIndices[cueIndex], startIndices[cueIndex + 1]).join("\n"))
      .map(({ startSeconds, endSeconds, text }) =>
        createCue(startSeconds, endSeconds, text.replace(SRT_MARKUP_PATTERN, "")),
      ),
  );
}

function parseAssLines(lines: string[], formatLine: string): Promise<Cue[][]> {
  const fieldCount = formatLine.split(",").length;
  const isCompleteDialogue = (line: string): boolean =>
    ASS_DIALOGUE_PATTERN.test(line) && line.split(",").length >= fieldCount;
  return mapInTimeSlices(chunk(lines, ASS_LINES_PER_CALL), (batch) => {
    const section = ["[Events]", formatLine, ...batch.filter(isCompleteDialogue)].join("\n");
    return parseAss(section).events.dialogue.map(({ Start, End, Text }) =>
      createCue(Start, End, Text.combined),
    );
  });
}

/** Returns the cues of an SRT, ASS or SSA file as plain text. Any other content has none. */
export async function parseCues(bytes: Uint8Array): Promise<Cue[]> {
  const text = await decodeSubtitleText(bytes);
  const lines = compact(await mapInTimeSlices(text.split("\n"), (line) => line.trim()));
  const formatLine = lines.find((line) => ASS_EVENT_FORMAT_PATTERN.test(line));
  const cues = await (formatLine ? parseAssLines(lines, formatLine) : parseSrtLines(lines));
  return cues.flat().filter((cue) => cue.text !== "" && cue.startSec < cue.endSec);
}

/** Joins the cues that are active at a position. ASS repeats a line to draw its outline. */
export function getCueText(cues: readonly Cue[], positionSec: number): string {
  const activeCues = cues.filter((cue) => cue.startSec <= positionSec && positionSec < cue.endSec);
  return uniq(activeCues.map((cue) => cue.text)).join("\n");
}
