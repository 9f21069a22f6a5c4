/** Chooses the date of a line among its date tokens. */
import { getWeekday } from '@/lib/domain/days';
import { isAdjacent, skipLeadingWords, skipTrailingWords } from './context';
import { ENGLISH_CONTEXT } from './en/context';
import { KOREAN_CONTEXT } from './ko/context';
import { anyOf, createBackwardTest, createForwardSkip, createForwardTest, regex } from './patterns';
import { isCovered } from './spans';
import type { DateToken, ScannedLine, Span } from './tokens';

/** Adjacent tokens that name one day, such as `Fri, Mar 5`. `token` is the one that counts. */
export interface DatePhrase extends Span {
  token: DateToken;
}

const FORM_SCORES = { numeric: 1, relative: 1, dayOfMonth: 0, weekday: 0, weekdayLabel: -3 };
const BESIDE_TIME_SCORE = 4;
/** With a preposition or a particle: `by friday`, `내일까지`. */
const ATTACHED_SCORE = 2;
/** Joined to other letters, so that any date that stands alone wins. */
const JOINED_SCORE = -10;

const RANGE_DASH = ' ?[~-] ?';

const isSyllableAt = createForwardTest('[가-힣]');
const hasDatePrefixBefore = createBackwardTest(ENGLISH_CONTEXT.datePrefix);
const hasDateSuffixOrDashAfter = createForwardTest(anyOf(KOREAN_CONTEXT.dateSuffix, RANGE_DASH));
const hasLastDayAfter = createForwardTest(regex`[~-]\d`);
const skipRangeDash = createForwardSkip(RANGE_DASH);
const skipRangeJoiner = createForwardSkip(' ?(?:[~-]|부터|에서|to|until|till|through|thru) ?');

function isWeekday({ form }: DateToken): boolean {
  return form === 'weekday' || form === 'weekdayLabel';
}

/** True when `other` adds nothing to `token`. A numeric date overrules a weekday. */
function absorbs(token: DateToken, other: DateToken): boolean {
  if (other.form === 'weekdayLabel') return true;
  if (isWeekday(token)) return false;
  if (!isWeekday(other)) return token.date === other.date && other.dayPart === undefined;
  return token.form !== 'relative' || getWeekday(token.date) === getWeekday(other.date);
}

function listDatePhrases(text: string, dateTokens: DateToken[], timeSpans: Span[]): DatePhrase[] {
  const phrases: DatePhrase[] = [];
  let last: DatePhrase | undefined;
  for (const token of dateTokens) {
    if (isCovered(token.start, timeSpans)) continue;
    if (
      last &&
      isAdjacent(text, last, token) &&
      (absorbs(last.token, token) || absorbs(token, last.token))
    ) {
      if (!absorbs(last.token, token)) last.token = token;
      const isBracketed = text[token.start - 1] === '(' && text[token.end] === ')';
      last.end = isBracketed ? token.end + 1 : token.end;
    } else {
      last = { token, start: token.start, end: token.end };
      phrases.push(last);
    }
  }
  return phrases;
}

function isBesideTime(text: string, phrase: DatePhrase, timeSpans: Span[]): boolean {
  return timeSpans.some((span) =>
    span.start < phrase.start ? isAdjacent(text, span, phrase) : isAdjacent(text, phrase, span),
  );
}

function scorePhrase(text: string, phrase: DatePhrase, timeSpans: Span[]): number {
  const formScore = FORM_SCORES[phrase.token.form];
  const start = skipLeadingWords(text, phrase.start);
  const end = skipTrailingWords(text, phrase.end);
  if (isSyllableAt(text, end) && !isCovered(end, timeSpans)) return formScore + JOINED_SCORE;
  if (isBesideTime(text, phrase, timeSpans)) return formScore + BESIDE_TIME_SCORE;
  const hasAttachingWord = start < phrase.start || end > phrase.end;
  return formScore + (hasAttachingWord ? ATTACHED_SCORE : 0);
}

/** The best-scoring date, the first among equals. The last day of a range of days never counts. */
function chooseDatePhrase(
  text: string,
  dateTokens: DateToken[],
  timeSpans: Span[],
): DatePhrase | undefined {
  const candidates = listDatePhrases(text, dateTokens, timeSpans).filter(
    (phrase, index, phrases) => {
      if (phrase.token.form === 'weekdayLabel') return isBesideTime(text, phrase, timeSpans);
      const previousEnd = phrases[index - 1]?.end ?? phrase.start;
      return previousEnd === phrase.start || skipRangeJoiner(text, previousEnd) !== phrase.start;
    },
  );
  if (candidates.length <= 1) return candidates[0];
  const scores = candidates.map((phrase) => scorePhrase(text, phrase, timeSpans));
  return candidates[scores.indexOf(Math.max(...scores))];
}

export function findDatePhrase(
  { text, dateTokens }: ScannedLine,
  timeSpans: Span[],
): DatePhrase | undefined {
  const token = dateTokens[0];
  if (!token) return undefined;
  const isOnlyCandidate =
    dateTokens.length === 1 && token.form !== 'weekdayLabel' && !isCovered(token.start, timeSpans);
  return isOnlyCandidate
    ? { token, start: token.start, end: token.end }
    : chooseDatePhrase(text, dateTokens, timeSpans);
}

/** True when removing the date would lose what the entry cannot hold: `3/5~3/7`, `월요일마다`. */
export function staysInTitle(
  { text, dateTokens }: ScannedLine,
  { token, start, end }: DatePhrase,
  timeSpans: Span[],
): boolean {
  if (token.staysInTitle) return token.staysInTitle === 'always' || timeSpans.length === 0;
  if (start > 0 && hasDatePrefixBefore(text, start)) return true;
  if (!hasDateSuffixOrDashAfter(text, end)) return false;
  const lastDayStart = skipRangeDash(text, end);
  const hasDateSuffix = lastDayStart === end;
  if (hasDateSuffix) return true;
  if (isCovered(lastDayStart, timeSpans)) return false;
  if (hasLastDayAfter(text, end)) return true;
  return dateTokens.some((other) => other.start === lastDayStart);
}
