/** Makes a name or a title safe to draw inside a sentence. */

// Bidirectional overrides would reorder the text around the name; the others draw as nothing.
const INVISIBLE_PATTERN = /[\u200B\u202A-\u202E\u2060\u2066-\u2069\u3164]/g;
const WHITESPACE_PATTERN = /[\s\p{Cc}]+/gu;

/** One composed, trimmed line without control characters. */
export function toDisplayText(text: string): string {
  return text
    .replace(INVISIBLE_PATTERN, '')
    .replace(WHITESPACE_PATTERN, ' ')
    .normalize('NFC')
    .trim();
}
