/** Builds the title: the line without its date and time, and without the punctuation they leave. */
import { includeAttachingWords } from './context';
import {
  compileBackward,
  compileForward,
  matchesAt,
  regex,
  skipBackward,
  skipForward,
} from './patterns';
import type { ScannedLine, Span } from './tokens';

const SEPARATOR = '[ ,.;:~/|·•…、。-]';
const OPENING_BRACKETS = '([{<"\'“【「';
const CLOSING_BRACKETS = ')]}>"\'”】」';

const SEPARATORS = compileForward(`${SEPARATOR}+`);
// Punctuation that starts a word, as in `.NET` or `-5도`, belongs to that word.
const LEADING_PUNCTUATION = compileForward(
  `(?:${SEPARATOR}|[!?])*(?: |$)|(?!^)(?:(?! )${SEPARATOR}|[!?])+`,
);
// So does the end of `D.C.` or of a web address.
const TRAILING_SEPARATORS = compileBackward(regex`(?!(?<=\.[a-z])\.|(?<=\w)/)${SEPARATOR}+`);
const FINAL_PUNCTUATION = compileForward(`(?:${SEPARATOR}|[!?])+$`);
const AFTER_PUNCTUATION = compileBackward(regex`[,;:/|·(\[-] ?`);
const BEFORE_CLOSING_BRACKET = compileForward(regex` ?[)\]]`);
const TAKES_NO_SPACE_BEFORE = compileForward(regex`[,.;:!?] | ?[)\]]`);
const TAKES_NO_SPACE_AFTER = compileBackward(regex`[(\[] ?`);

/** Merges the spans that overlap or that only separators divide. */
function mergeSpans(text: string, sortedSpans: Span[]): Span[] {
  const mergedSpans: Span[] = [];
  let last: Span | undefined;
  for (const { start, end } of sortedSpans) {
    if (last && skipForward(SEPARATORS, text, last.end) >= start) {
      last.end = Math.max(last.end, end);
    } else {
      last = { start, end };
      mergedSpans.push(last);
    }
  }
  return mergedSpans;
}

function includeBrackets(text: string, span: Span): Span {
  const bracketIndex = span.start > 0 ? OPENING_BRACKETS.indexOf(text.charAt(span.start - 1)) : -1;
  return bracketIndex >= 0 && text[span.end] === CLOSING_BRACKETS[bracketIndex]
    ? includeAttachingWords(text, { start: span.start - 1, end: span.end + 1 })
    : span;
}

function includePunctuation(text: string, span: Span): Span {
  const followsPunctuation = span.start === 0 || matchesAt(AFTER_PUNCTUATION, text, span.start);
  const end = skipForward(
    followsPunctuation ? LEADING_PUNCTUATION : FINAL_PUNCTUATION,
    text,
    span.end,
  );
  const endsClause = end === text.length || matchesAt(BEFORE_CLOSING_BRACKET, text, end);
  return {
    start: endsClause ? skipBackward(TRAILING_SEPARATORS, text, span.start) : span.start,
    end,
  };
}

function listRemovedSpans(text: string, readSpans: Span[]): Span[] {
  const phrases = readSpans
    .map((span) => includeAttachingWords(text, span))
    .sort((first, second) => first.start - second.start);
  // The empty spans at both edges take the punctuation there with them.
  const spans = [
    { start: 0, end: 0 },
    ...mergeSpans(text, phrases).map((span) => includeBrackets(text, span)),
    { start: text.length, end: text.length },
  ];
  return mergeSpans(text, spans).map((span) => includePunctuation(text, span));
}

/** If nothing was read, or nothing is left, the line itself is the title. */
export function buildTitle({ text, typedText }: ScannedLine, readSpans: Span[]): string {
  if (readSpans.length === 0) return typedText;
  let title = '';
  let previous: Span = { start: 0, end: 0 };
  for (const span of listRemovedSpans(text, readSpans)) {
    const words = typedText.slice(previous.end, span.start).trim();
    const needsSpace =
      title !== '' &&
      words !== '' &&
      !matchesAt(TAKES_NO_SPACE_AFTER, text, previous.start) &&
      !matchesAt(TAKES_NO_SPACE_BEFORE, text, previous.end);
    title += needsSpace ? ` ${words}` : words;
    previous = span;
  }
  return title || typedText;
}
