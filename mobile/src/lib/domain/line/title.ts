/** Builds the title: the line without its date and time, and without the punctuation they leave. */
import { skipLeadingWords, skipTrailingWords } from './context';
import {
  createBackwardSkip,
  createBackwardTest,
  createForwardSkip,
  createForwardTest,
  regex,
} from './patterns';
import type { ScannedLine, Span } from './tokens';

const SEPARATOR = '[ ,.;:~/|·•…、。-]';
const OPENING_BRACKETS = '([{<"\'“【「';
const CLOSING_BRACKETS = ')]}>"\'”】」';

const skipSeparators = createForwardSkip(`${SEPARATOR}+`);
// Punctuation that starts a word, as in `.NET` or `-5도`, belongs to that word.
const skipLeadingPunctuation = createForwardSkip(
  `(?:${SEPARATOR}|[!?])*(?: |$)|(?!^)(?:(?! )${SEPARATOR}|[!?])+`,
);
// So does the end of `D.C.` or of a web address.
const skipSeparatorsBackward = createBackwardSkip(regex`(?!(?<=\.[a-z])\.|(?<=\w)/)${SEPARATOR}+`);
const skipFinalPunctuation = createForwardSkip(`(?:${SEPARATOR}|[!?])+$`);
const hasPunctuationBefore = createBackwardTest(regex`[,;:/|·(\[-] ?`);
const hasClosingBracketAfter = createForwardTest(regex` ?[)\]]`);
const hasOpeningBracketBefore = createBackwardTest(regex`[(\[（［]`);
const STARTS_WITH_CLOSING_PUNCTUATION = /^(?:[,.;:!?，．；：！？] |[)\]）］])/;
const PUNCTUATION = /[^\w 가-힣]/;

function includeAttachingWords(text: string, { start, end }: Span): Span {
  return { start: skipLeadingWords(text, start), end: skipTrailingWords(text, end) };
}

/** Merges the spans that overlap or that only separators divide. */
function mergeSpans(text: string, sortedSpans: Span[]): Span[] {
  const mergedSpans: Span[] = [];
  let last: Span | undefined;
  for (const { start, end } of sortedSpans) {
    if (last && skipSeparators(text, last.end) >= start) {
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
  const followsPunctuation = span.start === 0 || hasPunctuationBefore(text, span.start);
  const skipPunctuation = followsPunctuation ? skipLeadingPunctuation : skipFinalPunctuation;
  const end = skipPunctuation(text, span.end);
  const endsClause = end === text.length || hasClosingBracketAfter(text, end);
  return {
    start: endsClause ? skipSeparatorsBackward(text, span.start) : span.start,
    end,
  };
}

/** Widens the spans over the punctuation that their removal would leave dangling. */
function includeDanglingPunctuation(text: string, sortedSpans: Span[]): Span[] {
  const phraseSpans = sortedSpans.map((span) => includeAttachingWords(text, span));
  // The empty spans at both edges take the punctuation there with them.
  const spans = [
    { start: 0, end: 0 },
    ...mergeSpans(text, phraseSpans).map((span) => includeBrackets(text, span)),
    { start: text.length, end: text.length },
  ];
  return mergeSpans(text, spans).map((span) => includePunctuation(text, span));
}

function appendWords(title: string, words: string): string {
  const needsSpace =
    !STARTS_WITH_CLOSING_PUNCTUATION.test(words) && !hasOpeningBracketBefore(title, title.length);
  return needsSpace ? `${title} ${words}` : title + words;
}

type GapReader = (line: ScannedLine, start: number, end: number) => string;

function readGap({ typedText }: ScannedLine, start: number, end: number): string {
  return typedText.slice(start, end);
}

function readGapWithoutAttachingWords(
  { text, typedText }: ScannedLine,
  start: number,
  end: number,
): string {
  return typedText.slice(
    start > 0 ? skipTrailingWords(text, start) : start,
    end < text.length ? skipLeadingWords(text, end) : end,
  );
}

/** Joins the gaps: the text before, between and after `sortedSpans`. */
function joinGaps(line: ScannedLine, sortedSpans: Span[], read: GapReader): string {
  const { text } = line;
  let title = '';
  let start = 0;
  for (let index = 0; start < text.length; index++) {
    const span = sortedSpans[index];
    const end = span ? span.start : text.length;
    const isBlank = end <= start || (end === start + 1 && text[start] === ' ');
    const words = isBlank ? '' : read(line, start, end).trim();
    if (words) title = title ? appendWords(title, words) : words;
    if (!span) break;
    if (span.end > start) start = span.end;
  }
  return title;
}

/** If nothing was read, or nothing is left, the line itself is the title. */
export function buildTitle(line: ScannedLine, sortedSpans: Span[]): string {
  if (sortedSpans.length === 0) return line.typedText;
  const words = joinGaps(line, sortedSpans, readGapWithoutAttachingWords);
  const title = PUNCTUATION.test(words)
    ? joinGaps(line, includeDanglingPunctuation(line.text, sortedSpans), readGap)
    : words;
  return title || line.typedText;
}
