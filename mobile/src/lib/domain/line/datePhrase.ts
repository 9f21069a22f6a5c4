/** Chooses the date of a line among its date tokens. */
import { getWeekday } from '@/lib/domain/days';
import { includeAttachingWords, isAdjacent, isHangulAt } from './context';
import { KOREAN_CONTEXT } from './ko/context';
import { compileForward, matchesAt, regex, skipForward } from './patterns';
import type { DateToken, ScannedLine, Span } from './tokens';

/** Adjacent tokens that name one day, such as `Fri, Mar 5`. `token` is the one that counts. */
export interface DatePhrase extends Span {
  token: DateToken;
}

const FORM_SCORES = { numeric: 1, relative: 1, dayOfMonth: 0, weekday: 0, weekdayLabel: -3 };
const ATTACHED_SCORE = 2;
const JOINED_SCORE = -10;

const RECURRENCE = compileForward(KOREAN_CONTEXT.recurrence);
const RANGE_DASH = compileForward(' ?[~-] ?');
const RANGE_JOINER = compileForward(' ?(?:[~-]|부터|에서|to|until|till|through|thru) ?');
const LAST_DAY = compileForward(regex`[~-]\d`);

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

function isCovered(index: number, spans: Span[]): boolean {
  return spans.some(({ start, end }) => start <= index && index < end);
}

function listDatePhrases({ text, tokens }: ScannedLine, timeSpans: Span[]): DatePhrase[] {
  const phrases: DatePhrase[] = [];
  let last: DatePhrase | undefined;
  for (const token of tokens) {
    if (token.kind !== 'date' || isCovered(token.start, timeSpans)) continue;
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
  const { start, end } = includeAttachingWords(text, phrase);
  if (isHangulAt(text, end) && !isCovered(end, timeSpans)) return formScore + JOINED_SCORE;
  const hasAttachingWord = start < phrase.start || end > phrase.end;
  return (
    formScore +
    (hasAttachingWord ? ATTACHED_SCORE : 0) +
    (isBesideTime(text, phrase, timeSpans) ? 2 * ATTACHED_SCORE : 0)
  );
}

function isJoinedBy(joiner: RegExp, text: string, first: Span, second: Span): boolean {
  return second.start > first.end && skipForward(joiner, text, first.end) === second.start;
}

/** The best-scoring date, the first among equals. The last day of a range of days never counts. */
export function findDatePhrase(line: ScannedLine, timeSpans: Span[]): DatePhrase | undefined {
  const { text } = line;
  const candidates = listDatePhrases(line, timeSpans).filter((phrase, index, phrases) => {
    if (phrase.token.form === 'weekdayLabel') return isBesideTime(text, phrase, timeSpans);
    const previous = index > 0 && phrases[index - 1];
    return !previous || !isJoinedBy(RANGE_JOINER, text, previous, phrase);
  });
  if (candidates.length <= 1) return candidates[0];
  const scores = candidates.map((phrase) => scorePhrase(text, phrase, timeSpans));
  return candidates[scores.indexOf(Math.max(...scores))];
}

/** True when removing the date would lose what the entry cannot hold: `3/5~3/7`, `월요일마다`. */
export function staysInTitle(line: ScannedLine, phrase: DatePhrase, timeSpans: Span[]): boolean {
  const { text, tokens } = line;
  if (phrase.token.staysInTitle)
    return phrase.token.staysInTitle === 'always' || timeSpans.length === 0;
  if (!matchesAt(RANGE_DASH, text, phrase.end)) return matchesAt(RECURRENCE, text, phrase.end);
  if (matchesAt(LAST_DAY, text, phrase.end)) return !isCovered(phrase.end + 1, timeSpans);
  return tokens.some(
    (token) => token.kind === 'date' && isJoinedBy(RANGE_DASH, text, phrase, token),
  );
}
