import { splitFileName } from "./fileName.ts";

const CHINESE_DIGITS = "零一二三四五六七八九";
const CHINESE_UNITS: Partial<Record<string, number>> = { 十: 10, 百: 100, 千: 1_000 };
const CHINESE_PART_MARKERS = "上中下";
const SORT_KEY_NUMBER_WIDTH = 24;

function parseChineseNumber(text: string): number {
  let total = 0;
  let digits = 0;
  for (const character of text.replaceAll("〇", "零").replaceAll("两", "二")) {
    const unit = CHINESE_UNITS[character];
    if (unit === undefined) {
      digits = digits * 10 + CHINESE_DIGITS.indexOf(character);
    } else {
      total += (digits || 1) * unit;
      digits = 0;
    }
  }
  return total + digits;
}

/** Returns text whose code unit order is the natural order of the names. */
export function getFileNameSortKey(name: string): string {
  const { stem, extension } = splitFileName(name.normalize("NFKC").toLowerCase());
  const numberedStem = stem
    .replace(/第\s*([零〇一二两三四五六七八九十百千]+)/g, (_, numeral: string) => {
      return `第${parseChineseNumber(numeral)}`;
    })
    .replace(/[上中下](?=[集部篇)\]】]|$)/g, (marker) => {
      return `#${CHINESE_PART_MARKERS.indexOf(marker)}`;
    });
  const paddedName = `${numberedStem}\0${extension}`
    .replace(/\d+/g, (digits) => digits.padStart(SORT_KEY_NUMBER_WIDTH, "0"))
    .replace(/\s/g, "");
  return `${paddedName}\0${name}`;
}

function compareSortKeys(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/**
 * Orders names as a viewer expects episodes: `第2集` before `第10集`, `第二集` before `第十集`,
 * `上集` before `下集`. It avoids `Intl.Collator`, whose order depends on the operating system.
 */
export function compareFileNames(first: string, second: string): number {
  return compareSortKeys(getFileNameSortKey(first), getFileNameSortKey(second));
}

/** Returns a copy of `items` in `compareFileNames` order, computing each sort key once. */
export function sortByFileName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, sortKey: getFileNameSortKey(item.name) }))
    .sort((first, second) => compareSortKeys(first.sortKey, second.sortKey))
    .map(({ item }) => item);
}
