const MAX_FILE_NAME_BYTES = 255;

export type FileNameProblem = "empty" | "illegal_character" | "reserved" | "too_long";

/** Splits at the last dot. `extension` includes the dot; a leading dot belongs to the stem. */
export function splitFileName(name: string): { stem: string; extension: string } {
  const dotIndex = name.lastIndexOf(".");
  if (dotIndex <= 0) return { stem: name, extension: "" };
  return { stem: name.slice(0, dotIndex), extension: name.slice(dotIndex) };
}

/** Returns the lower-case extension without its dot, or an empty string. */
export function getFileExtension(name: string): string {
  return splitFileName(name).extension.slice(1).toLowerCase();
}

function isNameTooLong(name: string): boolean {
  return new TextEncoder().encode(name).length > MAX_FILE_NAME_BYTES;
}

/** Returns `name` with ` (copyNumber)` before its extension, shortening the stem to fit. */
export function getNumberedFileName(name: string, copyNumber: number): string {
  const { stem, extension } = splitFileName(name);
  const suffix = ` (${copyNumber})${extension}`;
  const characters = Array.from(stem).slice(0, MAX_FILE_NAME_BYTES);
  while (characters.length > 1 && isNameTooLong(characters.join("") + suffix)) characters.pop();
  return characters.join("") + suffix;
}

/**
 * Returns a function that works like `getAvailableFileName` and never returns a name twice. Each
 * name continues from its last number, so numbering many equal names takes linear time.
 */
export function createFileNameAllocator(existingNames: Iterable<string>): (name: string) => string {
  const usedNames = new Set(existingNames);
  const lastNumberByName = new Map<string, number>();

  return (name) => {
    let copyNumber = lastNumberByName.get(name) ?? 0;
    let candidate = name;
    while (usedNames.has(candidate)) {
      copyNumber += 1;
      candidate = getNumberedFileName(name, copyNumber);
    }
    lastNumberByName.set(name, copyNumber);
    usedNames.add(candidate);
    return candidate;
  };
}

/** Returns `name`, or the first `name (n).ext` that is not in `existingNames`. */
export function getAvailableFileName(name: string, existingNames: Iterable<string>): string {
  return createFileNameAllocator(existingNames)(name);
}

/** Returns why DSM refuses `name` for a new file or directory, or null when it is legal. */
export function findFileNameProblem(name: string): FileNameProblem | null {
  if (name.trim() === "") return "empty";
  if (/[:/\p{Cc}]/u.test(name)) return "illegal_character";
  if (name === "." || name === ".." || name.startsWith("._")) return "reserved";
  if (isNameTooLong(name)) return "too_long";
  return null;
}
