/** Chooses the time of a line: a start, with its day part, and an end or a duration. */
import { MINUTES_PER_DAY } from '@/lib/domain/days';
import { NOON_HOUR } from './clockValues';
import { hasTimeMarkerBefore, isAdjacent, hasStreetNameAfter } from './context';
import { createForwardTest } from './patterns';
import { findRangeEnd, type RangeEnd } from './rangeEnd';
import { insertSpan } from './spans';
import type { WrittenTime } from './timeRange';
import {
  DAY_PART,
  type ClockToken,
  type DurationToken,
  type ScannedLine,
  type Span,
  type Token,
} from './tokens';

export interface TimePhrase extends WrittenTime {
  /** The text that leaves the title, sorted by `start`. */
  spans: Span[];
}

type DayPartToken = Extract<Token, { kind: 'dayPart' | 'date' }>;

const BEFORE = -1;
const AFTER = 1;
type Direction = typeof BEFORE | typeof AFTER;

const isLineEnd = createForwardTest('[ .!)]*$');
const hasPunctuationAfter = createForwardTest(' ?[,.(-]');

/** True when no word of the title separates the token at `index` from the one before it. */
function followsPreviousToken({ text, tokens }: ScannedLine, index: number): boolean {
  const previous = index > 0 ? tokens[index - 1] : undefined;
  const token = tokens[index];
  return previous !== undefined && token !== undefined && isAdjacent(text, previous, token);
}

function followsDate(line: ScannedLine, index: number): boolean {
  return followsPreviousToken(line, index) && line.tokens[index - 1]?.kind === 'date';
}

/** The day part on one side of a clock time. A date may stand between: `at 5 tomorrow morning`. */
function findDayPart(
  line: ScannedLine,
  fromIndex: number,
  direction: Direction,
  isPastDate = false,
): DayPartToken | null {
  const index = fromIndex + direction;
  const token = index >= 0 ? line.tokens[index] : undefined;
  if (!token) return null;

  let found: DayPartToken | null = null;
  if (token.kind === 'date' && !isPastDate) {
    found = token.dayPart === undefined ? findDayPart(line, index, direction, true) : token;
  } else if (token.kind === 'dayPart') {
    const isJustBefore =
      direction === BEFORE && !isPastDate && !hasPunctuationAfter(line.text, token.end);
    const isInPosition =
      token.position === 'besideTime' ||
      (token.position === 'beforeTime' && isJustBefore) ||
      (token.position === 'afterDate' && (token.start === 0 || followsDate(line, index)));
    if (isInPosition) found = token;
  }
  return found && followsPreviousToken(line, Math.max(index, fromIndex)) ? found : null;
}

/** A duration after the start, or just before it as in `for 2 hours from 3pm`. */
function findDuration(
  { text, durationTokens }: ScannedLine,
  start: ClockToken,
): DurationToken | undefined {
  return durationTokens.find((token) => {
    if (token.minutes < 1 || token.minutes > MINUTES_PER_DAY) return false;
    if (token.start < start.start) return text.slice(token.end, start.start) === ' from ';
    return token.isMarked || isAdjacent(text, start, token) || isLineEnd(text, token.end);
  });
}

/** A date that holds a day part, such as `tonight`, leaves the title with the date phrase. */
function addDayPartSpan(spans: Span[], token: DayPartToken | null): void {
  if (token?.kind === 'dayPart') insertSpan(spans, token);
}

function readSingleTime(line: ScannedLine, start: ClockToken, index: number): TimePhrase {
  const dayPart = findDayPart(line, index, BEFORE) ?? findDayPart(line, index, AFTER);
  const duration = findDuration(line, start);
  const spans: Span[] = [start];
  if (duration) insertSpan(spans, duration);
  addDayPartSpan(spans, dayPart);
  return {
    start,
    startDayPart: dayPart?.dayPart,
    endDayOffset: 0,
    durationMin: duration?.minutes,
    spans,
  };
}

function readRange(line: ScannedLine, start: ClockToken, index: number, end: RangeEnd): TimePhrase {
  const startDayPart =
    findDayPart(line, index, BEFORE) ??
    (end.firstIndex > index + 1 ? findDayPart(line, index, AFTER) : null);
  const dayPartBeforeEnd =
    end.firstIndex < end.clockIndex ? findDayPart(line, end.clockIndex, BEFORE) : null;
  const endDayPart = dayPartBeforeEnd ?? findDayPart(line, end.clockIndex, AFTER);

  const spans = [start, ...end.spans, end.clock];
  addDayPartSpan(spans, startDayPart);
  addDayPartSpan(spans, endDayPart);

  // `9-12 in the morning` ends at noon, so its day part describes the start.
  const endsMorning =
    !dayPartBeforeEnd && endDayPart?.dayPart === DAY_PART.am && end.clock.hour === NOON_HOUR;
  return {
    start,
    startDayPart: startDayPart?.dayPart ?? (endsMorning ? DAY_PART.am : undefined),
    end: end.clock,
    endDayPart: endsMorning ? undefined : endDayPart?.dayPart,
    endDayOffset: end.dayOffset,
    spans,
  };
}

function isLoneNumber(text: string, clock: ClockToken): boolean {
  if (clock.form !== 'bare') return false;
  return !hasTimeMarkerBefore(text, clock.start) || hasStreetNameAfter(text, clock.end);
}

/** The first marked time; failing that, the first bare range or lone `noon` or `midnight`. */
export function findTimePhrase(line: ScannedLine): TimePhrase | undefined {
  const { text, tokens } = line;
  let fallback: TimePhrase | undefined;
  for (let index = 0; index < tokens.length; index++) {
    const start = tokens[index];
    if (start?.kind !== 'clock') continue;
    const end = findRangeEnd(line, start, index);
    if (!end && isLoneNumber(text, start)) continue;

    const isCertain =
      start.form === 'marked' ||
      end?.clock.form === 'marked' ||
      hasTimeMarkerBefore(text, start.start) ||
      followsDate(line, index);
    if (!isCertain && fallback) continue;
    const phrase = end ? readRange(line, start, index, end) : readSingleTime(line, start, index);
    if (isCertain) return phrase;
    fallback = phrase;
  }
  return fallback;
}
