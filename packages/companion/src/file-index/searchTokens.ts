/** Every character but a space is a token character. */
export const FTS_TOKENIZER = "unicode61 remove_diacritics 0 categories 'L* M* N* P* S* C*'";

/**
 * Makes each character a token, so that a phrase query finds any substring. Word and trigram
 * tokenizers miss Chinese terms of one or two characters. NFKC folds full-width forms.
 */
export function toSearchTokens(text: string): string {
  return Array.from(text.normalize("NFKC").replace(/[\s\0]/g, "␣")).join(" ");
}

/** Returns an FTS5 query that matches text containing any of `terms` literally. */
export function toMatchQuery(terms: readonly string[]): string {
  return terms.map((term) => `"${toSearchTokens(term).replaceAll('"', '""')}"`).join(" OR ");
}
