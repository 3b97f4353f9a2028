import { strFromU8, type UnzipFileInfo, unzipSync } from "fflate";
import { UnreadableFileError } from "../errors.ts";

const TEXT_PART_PATTERN = /^(word\/document|xl\/sharedStrings|ppt\/slides\/slide\d+)\.xml$/;
/** A small archive can expand to gigabytes. */
const MAX_XML_BYTES = 8 * 1024 * 1024;

/** Returns the text of a docx, xlsx or pptx file, a line per paragraph or cell. */
export function extractOfficeText(archive: Uint8Array): string {
  let xmlBytes = 0;
  const selectPart = ({ name, originalSize }: UnzipFileInfo): boolean => {
    if (!TEXT_PART_PATTERN.test(name)) return false;
    xmlBytes += originalSize;
    return xmlBytes <= MAX_XML_BYTES;
  };
  try {
    return Object.values(unzipSync(archive, { filter: selectPart }))
      .map((part) => strFromU8(part))
      .join("\n")
      .replace(/<\/(w:p|a:p|si)>/g, "\n")
      .replace(/<[^<>]*>/g, "");
  } catch (cause) {
    throw new UnreadableFileError("Invalid ZIP archive", { cause });
  }
}
