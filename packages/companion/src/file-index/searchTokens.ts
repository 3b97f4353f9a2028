/** Every character but a space is a token character. */
export const FTS_TOKENIZER = "unicode61 remove_diacritics 0 categories 'L* M* N* P* S* C*'";

const TOKEN_LENGTH = 3;

/** Each character starts a token, so the last two tokens are shorter. NFKC folds full-width forms. */
function listTokens(text: string): string[] {
  return Array.from(text.normalize("NFKC").replace(/[\s\0]/g, "␣")).map(
    (character, index, all) => character + (all[index + 1] ?? "") + (all[index + 2] ?? ""),
  );
}

/**
 * Any substring is a phrase of these tokens or, if it is shorter, the prefix of one. SQLite's own
 * trigram tokenizer misses Chinese terms of one or two characters.
 */
export function toSearchTokens(text: string): string {
  return listTokens(text).join(" ");
}

function toPhrase(tokens: string[]): string {
  return `"${tokens.join(" ").replaceAll('"', '""')}"`;
}

/** Returns an FTS5 query that matches text containing any of `terms` literally. */
export function toMatchQuery(terms: readonly string[]): string {
  return terms
    .map(listTokens)
    .map((tokens) =>
      tokens.length < TOKEN_LENGTH
        ? `${toPhrase(tokens.slice(0, 1))}*`
        : toPhrase(tokens.slice(0, tokens.length - TOKEN_LENGTH + 1)),
    )
    .join(" OR ");
}
