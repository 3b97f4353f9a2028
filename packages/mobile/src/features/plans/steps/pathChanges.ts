import {
  getBaseName,
  getParentPath,
  isWithinDirectory,
  ROOT_PATH,
  splitPath,
} from "@homebay/shared";
import { takeWhile } from "es-toolkit";

interface PathPart {
  text: string;
  isChanged: boolean;
}

/** A number or a Latin word changes as a whole; any other character changes alone. */
const NAME_TOKEN_PATTERN = /\d+|[a-z]+|[^\da-z]/giu;

function getDirectoryTokens(path: string): string[] {
  return splitPath(getParentPath(path)).map((name) => `${name}/`);
}

function getNameTokens(path: string): string[] {
  return getBaseName(path).match(NAME_TOKEN_PATTERN) ?? [];
}

function countCommonTokens(source: string[], target: string[]): number {
  return takeWhile(target, (token, index) => token === source[index]).length;
}

/** Marks what lies between the common start and end. A pure removal marks the token before it. */
function markChangedTokens(source: string[], target: string[]): PathPart[] {
  const prefixLength = countCommonTokens(source, target);
  const suffixLength = countCommonTokens(
    source.slice(prefixLength).reverse(),
    target.slice(prefixLength).reverse(),
  );
  const isPureRemoval =
    prefixLength + suffixLength === target.length && source.length > target.length;
  const start = isPureRemoval ? Math.max(0, prefixLength - 1) : prefixLength;
  const end = isPureRemoval ? start + 1 : target.length - suffixLength;
  return [
    { text: target.slice(0, start).join(""), isChanged: false },
    { text: target.slice(start, end).join(""), isChanged: true },
    { text: target.slice(end).join(""), isChanged: false },
  ];
}

/** Splits `toPath` into the parts that it shares with `fromPath` and those that differ. */
export function markPathChanges(fromPath: string, toPath: string): PathPart[] {
  return [
    { text: ROOT_PATH, isChanged: false },
    ...markChangedTokens(getDirectoryTokens(fromPath), getDirectoryTokens(toPath)),
    ...markChangedTokens(getNameTokens(fromPath), getNameTokens(toPath)),
  ].filter(({ text }) => text !== "");
}

/** Returns the deepest directory that holds all of `filePaths`. */
export function findCommonDirectory(filePaths: string[]): string {
  const containsAll = (directoryPath: string): boolean =>
    filePaths.every((path) => isWithinDirectory(path, directoryPath));
  let directoryPath = getParentPath(filePaths[0] ?? ROOT_PATH);
  while (!containsAll(directoryPath)) directoryPath = getParentPath(directoryPath);
  return directoryPath;
}
