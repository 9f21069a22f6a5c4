/** Lists of spans, sorted by `start`. */
import type { Span } from './tokens';

/** Inserts in place, which costs an interpreter far less than `Array.prototype.sort`. */
export function insertSpan(sortedSpans: Span[], span: Span): void {
  let index = sortedSpans.length;
  for (; index > 0; index--) {
    const previous = sortedSpans[index - 1];
    if (!previous || previous.start <= span.start) break;
    sortedSpans[index] = previous;
  }
  sortedSpans[index] = span;
}

export function isCovered(textIndex: number, sortedSpans: Span[]): boolean {
  for (
    let index = 0, span = sortedSpans[0];
    span && span.start <= textIndex;
    span = sortedSpans[++index]
  ) {
    if (textIndex < span.end) return true;
  }
  return false;
}
