import {
  type FileType,
  getBaseName,
  getFileExtension,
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
  return template.replace(/\{([^{}]*)\}/g, (placeholder, name: string) => {
    const value = values.get(name);
    if (value === undefined)
      throw new ToolError(`Unknown placeholder ${placeholder} in ${template}`);
    return value;
  });
}

/** Models often write the extension into the template, although it is always kept. */
export function expandStem(
  { nameTemplate }: NamingRule,
  values: TemplateValues,
  sequenceNumber: string,
): string {
  const extensionSuffix = [".{ext}", `.${values.get("ext") ?? ""}`].find((suffix) =>
    nameTemplate?.toLowerCase().endsWith(suffix),
  );
  const template = extensionSuffix ? nameTemplate?.slice(0, -extensionSuffix.length) : nameTemplate;
  return expandTemplate(template ?? "{stem}", new Map(values).set("seq", sequenceNumber));
}
