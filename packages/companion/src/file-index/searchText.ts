/** The length of the tokens that SQLite's trigram tokenizer makes, one at each position. */
export const TOKEN_LENGTH = 3;

/** No search term contains it, because `normalizeSearchText` replaces it. */
const PADDING = "\n".repeat(TOKEN_LENGTH - 1);

/** NFKC folds full-width forms. Upper case avoids the two lower-case forms of the Greek sigma. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[\s\0]/g, " ");
}

/** With the padding, each character starts a token, so a shorter term is always the prefix of one. */
export function toIndexedText(text: string): string {
  return normalizeSearchText(text) + PADDING;
}
