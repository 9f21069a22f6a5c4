/** Short, single-line passages of diary text, with the matches of a search marked. */
import { toSearchText } from '@/lib/domain/text';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

const ELLIPSIS = '…';
/** More than any row displays. */
const EXCERPT_LENGTH = 160;
/** Short enough that the match is within the first two lines of a narrow row. */
const LEADING_CONTEXT_LENGTH = 16;
/** A narrow row shows this much in full, so a match near the end gets more leading context. */
const VISIBLE_LENGTH = 28;

/** The form in which a typed query is compared. Empty when there is nothing to search for. */
export function toSearchTerm(query: string): string {
  return toSearchText(toSingleLine(query));
}

function toSingleLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Moves `index` back if it would split a surrogate pair. */
function alignToCodePoint(text: string, index: number): number {
  return /[\uDC00-\uDFFF]/.test(text.charAt(index)) ? index - 1 : index;
}

export function truncateText(text: string): string {
  const line = toSingleLine(text);
  if (line.length <= EXCERPT_LENGTH) return line;
  return line.slice(0, alignToCodePoint(line, EXCERPT_LENGTH)) + ELLIPSIS;
}

/** The first word boundary in the leading context, or its start when it has none. */
function findExcerptStart(searchText: string, matchIndex: number): number {
  const contextStart = Math.min(
    matchIndex - LEADING_CONTEXT_LENGTH,
    searchText.length - VISIBLE_LENGTH,
  );
  if (contextStart <= 0) return 0;
  const spaceIndex = searchText.indexOf(' ', contextStart - 1);
  const hasBoundary = spaceIndex !== -1 && spaceIndex < matchIndex;
  return hasBoundary ? spaceIndex + 1 : alignToCodePoint(searchText, contextStart);
}

/** The passage around the first match of `term`, which is a non-empty result of `toSearchTerm`. */
export function buildExcerpt(text: string, term: string): TextSegment[] {
  const composedText = toSingleLine(text).normalize('NFC');
  const searchText = toSearchText(composedText);
  const start = findExcerptStart(searchText, searchText.indexOf(term));
  const end = alignToCodePoint(searchText, start + EXCERPT_LENGTH);

  const segments: TextSegment[] = start > 0 ? [{ text: ELLIPSIS, isMatch: false }] : [];
  let offset = start;
  function appendSegment(length: number, isMatch: boolean): void {
    if (length > 0) segments.push({ text: composedText.slice(offset, offset + length), isMatch });
    offset += length;
  }

  for (const [index, gap] of searchText.slice(start, end).split(term).entries()) {
    if (index > 0) appendSegment(term.length, true);
    appendSegment(gap.length, false);
  }
  if (end < composedText.length) segments.push({ text: ELLIPSIS, isMatch: false });
  return segments;
}
