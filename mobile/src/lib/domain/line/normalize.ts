/** The two forms of a line: cleaned, for the title, and folded, for the rules. */
import type { ScannedLine } from './tokens';

// ASCII and composed Hangul need no replacements, and without capitals no folding either.
const SPECIAL_CHARACTER = /[^ -~가-힣]/;
const SPECIAL_CHARACTER_OR_CAPITAL = /[^ -@[-~가-힣]/;

const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
// Joiners are kept outside Latin and Hangul text, where they shape emoji and Arabic script.
const REDUNDANT_JOINERS =
  /[\u200c-\u200d](?<=(?:^|[\s!-~\u1100-\u11ff가-힣！-～]).)[\u200c-\u200d]*/g;
const SPACES = /[\s\u0085\u3164]+/g;

const FULL_WIDTH_OFFSET = 0xfee0;
const ASCII_VARIANTS = { '-': '‐‑‒–—―−﹣ㅡ', '~': '〜∼˜⁓〰', "'": '‘’ʼ', ':': '∶' };
const ASCII_BY_VARIANT = new Map(
  Object.entries(ASCII_VARIANTS).flatMap(([ascii, variants]) =>
    Array.from(variants, (variant) => [variant, ascii] as const),
  ),
);
const VARIANTS = new RegExp(`[！-～${Object.values(ASCII_VARIANTS).join('')}]`, 'g');
const UPPER_CASE_LETTERS = /[A-Z]+/g;

/** Composes `line` (NFC), drops invisible characters and leaves single spaces between words. */
function cleanLine(line: string): string {
  return line
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(REDUNDANT_JOINERS, '')
    .normalize('NFC')
    .replace(SPACES, ' ')
    .trim();
}

function toAscii(variant: string): string {
  return (
    ASCII_BY_VARIANT.get(variant) ?? String.fromCharCode(variant.charCodeAt(0) - FULL_WIDTH_OFFSET)
  );
}

/** Maps variants to lower-case ASCII. The length is unchanged, so indexes hold in both forms. */
export function foldLine(text: string): string {
  return text
    .replace(VARIANTS, toAscii)
    .replace(UPPER_CASE_LETTERS, (letters) => letters.toLowerCase());
}

export function normalizeLine(line: string): Pick<ScannedLine, 'typedText' | 'text'> {
  if (!line.includes('  ')) {
    const typedText = line.trim();
    if (!SPECIAL_CHARACTER_OR_CAPITAL.test(line)) return { typedText, text: typedText };
    if (!SPECIAL_CHARACTER.test(line)) return { typedText, text: typedText.toLowerCase() };
  }
  const typedText = cleanLine(line);
  return { typedText, text: foldLine(typedText) };
}
