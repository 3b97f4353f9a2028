import { type FileEntry, getFileExtension, sortByFileName, splitFileName } from "@homebay/shared";
import { sortBy } from "es-toolkit";

const SUBTITLE_EXTENSIONS = ["srt", "ass", "ssa"];

/** In order of preference. A file without a language tag is usually in the viewer's language. */
const LANGUAGES = ["simplified", "unknown", "traditional", "english"] as const;
type SubtitleLanguage = (typeof LANGUAGES)[number];

/** `traditional` is first because `zh-TW` also matches `zh`. */
const LANGUAGE_PATTERNS: [SubtitleLanguage, RegExp][] = [
  ["traditional", /繁|\b(?:cht|tc|big5|zh[-_](?:tw|hk|hant))\b/],
  ["simplified", /[简中]|\b(?:chs|sc|gbk?|chi|zho?|zh_cn|cn)\b/],
  ["english", /英|\b(?:en|eng|english)\b/],
];

export interface SubtitleFile {
  path: string;
  /** What follows the video's name, such as `chs.ass`. */
  suffix: string;
  language: SubtitleLanguage;
}

function getLowerCaseStem(name: string): string {
  return splitFileName(name).stem.toLowerCase();
}

function getLanguage(suffix: string): SubtitleLanguage {
  return LANGUAGE_PATTERNS.find(([, pattern]) => pattern.test(suffix))?.[0] ?? "unknown";
}

/** Returns the subtitle files that are named after the video, the preferred one first. */
export function findSubtitleFiles(
  videoName: string,
  siblings: readonly FileEntry[],
): SubtitleFile[] {
  const prefix = `${getLowerCaseStem(videoName)}.`;
  const prefixedEntries = siblings.filter((entry) => entry.name.toLowerCase().startsWith(prefix));
  // `Movie.2.srt` belongs to `Movie.2.mp4`, not to `Movie.mp4`.
  const otherPrefixes = prefixedEntries
    .filter((entry) => entry.type === "video")
    .map((entry) => `${getLowerCaseStem(entry.name)}.`)
    .filter((otherPrefix) => otherPrefix !== prefix);

  const files = sortByFileName(prefixedEntries)
    .filter(({ name }) => SUBTITLE_EXTENSIONS.includes(getFileExtension(name)))
    .filter(({ name }) => !otherPrefixes.some((other) => name.toLowerCase().startsWith(other)))
    .map(({ path, name }) => {
      const suffix = name.slice(prefix.length);
      return { path, suffix, language: getLanguage(suffix.toLowerCase()) };
    });
  return sortBy(files, [(file) => LANGUAGES.indexOf(file.language)]);
}
