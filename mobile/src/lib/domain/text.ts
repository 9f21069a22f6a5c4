/** Text rules shared by input limits and search. */

/** Counts composed code points, so decomposed Hangul and emoji count as they are seen. */
export function countCharacters(text: string): number {
  return Array.from(text.normalize('NFC')).length;
}

/**
 * The form stored in `search_text` columns, because SQLite folds case for ASCII only.
 * For composed (NFC) text with single spaces, every offset is preserved.
 */
export function toSearchText(text: string): string {
  return (
    text
      .normalize('NFC')
      // The only letter whose lower case is longer.
      .replace(/İ/g, 'i')
      .toLowerCase()
      .replace(/ς/g, 'σ')
      .replace(/[‘’]/g, "'")
      .replace(/[“”]/g, '"')
      .replace(/\s+/g, ' ')
  );
}
