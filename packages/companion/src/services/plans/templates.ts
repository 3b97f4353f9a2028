import {
  type FileType,
  getBaseName,
  getFileExtension,
  getFileType,
  getParentPath,
  splitFileName,
} from "@homebay/shared";
import { ToolError } from "../../errors.ts";
import type { IndexedFile } from "../../repositories/files.ts";

/** These become directory names, so they are in the users' language. */
const TYPE_NAMES: Record<FileType, string> = {
  image: "图片",
  video: "视频",
  audio: "音频",
  document: "文档",
  archive: "压缩包",
  other: "其他",
};

export interface NamingRule {
  /** A File Station path, or a path relative to the file's directory. */
  directoryTemplate?: string;
  /** The new name without its extension. */
  nameTemplate?: string;
  /** Literal text to replace in the stem. */
  find?: string;
  replace?: string;
}

export type TemplateValues = Map<string, string>;

export function usesDate({ directoryTemplate = "", nameTemplate = "" }: NamingRule): boolean {
  return /\{(yyyy|MM|dd)\}/.test(directoryTemplate + nameTemplate);
}

/** `date` is `YYYY-MM-DD`. */
export function getTemplateValues(
  { path, name, type }: IndexedFile,
  date: string,
  { find, replace = "" }: NamingRule,
): TemplateValues {
  const [yyyy = "", MM = "", dd = ""] = date.split("-");
  const { stem } = splitFileName(name);
  return new Map(
    Object.entries({
      yyyy,
      MM,
      dd,
      type: TYPE_NAMES[type],
      ext: getFileExtension(name) || TYPE_NAMES.other,
      parent: getBaseName(getParentPath(path)),
      stem: find ? stem.split(find).join(replace) : stem,
    }),
  );
}

/** One pass, so that braces inside a substituted name stay text. */
export function expandTemplate(template: string, values: TemplateValues): string {
  // `{{yyyy}}` and `${yyyy}` match as a whole, so they are refused instead of giving odd names.
  return template.replace(/\$?\{+[^{}]*\}+/g, (placeholder) => {
    const value = values.get(placeholder.slice(1, -1));
    if (value !== undefined) return value;
    const placeholders = Array.from(values.keys(), (name) => `{${name}}`).join(" ");
    throw new ToolError(`Unknown placeholder ${placeholder} in ${template}. Use ${placeholders}.`);
  });
}

/** Models often write the extension into the template, although it is always kept. */
export function expandStem(
  { nameTemplate = "{stem}" }: NamingRule,
  values: TemplateValues,
  sequenceNumber: string,
): string {
  const extension = getFileExtension(nameTemplate);
  const hasExtension =
    ["{ext}", values.get("ext")].includes(extension) || getFileType(nameTemplate) !== "other";
  const template = hasExtension ? splitFileName(nameTemplate).stem : nameTemplate;
  return expandTemplate(template, new Map(values).set("seq", sequenceNumber));
}
