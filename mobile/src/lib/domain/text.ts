/** Text rules shared by input limits and search. */

/** Counts composed code points, so decomposed Hangul and emoji count as they are seen. */
export function countCharacters(text: string): number {
  return Array.from(text.normalize('NFC')).length;
}

/** The form stored in `search_text` columns, because SQLite folds case for ASCII only. */
export function toSearchText(text: string): string {
  return text.normalize('NFC').toLowerCase();
}
