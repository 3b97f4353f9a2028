import { parseDownloadLink } from "@homebay/shared";
import { uniq } from "es-toolkit";
import { z } from "zod";
import { i18n } from "../../../locales/i18n.ts";

export const MAX_LINK_COUNT = 50;
const QUOTED_TEXT_LENGTH = 24;
const LINE_END_PATTERN = /\r\n|[\n\r\u2028\u2029]/;
/** A chat app can join pasted lines with spaces. */
const LINK_SEPARATOR_PATTERN = /\s(?=(?:https?|magnet)[:：])/i;

interface Candidate {
  text: string;
  lineNumber: number;
}

function splitCandidates(input: string): Candidate[] {
  return input.split(LINE_END_PATTERN).flatMap((line, index) =>
    line
      .split(LINK_SEPARATOR_PATTERN)
      .map((text) => ({ text: text.trim(), lineNumber: index + 1 }))
      .filter(({ text }) => text !== ""),
  );
}

function describeInvalidLine({ text, lineNumber }: Candidate): string {
  const isLong = text.length > QUOTED_TEXT_LENGTH;
  const quotedText = isLong ? `${text.slice(0, QUOTED_TEXT_LENGTH)}…` : text;
  return i18n.t("downloads.add.lineInvalid", { lineNumber, text: quotedText });
}

function findProblem(candidates: Candidate[]): string | null {
  const linkCount = candidates.length;
  if (linkCount > MAX_LINK_COUNT) {
    return i18n.t("downloads.add.tooManyLinks", { limit: MAX_LINK_COUNT, linkCount });
  }
  const invalidCandidate = candidates.find(({ text }) => parseDownloadLink(text) === null);
  if (invalidCandidate && linkCount > 1) return describeInvalidLine(invalidCandidate);
  return invalidCandidate || linkCount === 0 ? i18n.t("downloads.add.linkInvalid") : null;
}

/** Turns the typed text into the distinct links to send. One bad line rejects the whole text. */
export const linkFormSchema = z.object({
  links: z
    .string()
    .transform(splitCandidates)
    .superRefine((candidates, context) => {
      const problem = findProblem(candidates);
      if (problem) context.addIssue(problem);
    })
    .transform((candidates) =>
      uniq(candidates.flatMap(({ text }) => parseDownloadLink(text) ?? [])),
    ),
});
