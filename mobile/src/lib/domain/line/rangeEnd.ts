/** Decides whether a clock time is joined to a later one as a range. */
import { countDaysBetween, getWeekday } from '@/lib/domain/days';
import {
  hasCountedNounAfter,
  hasLabelBefore,
  hasStreetNameAfter,
  hasTimeMarkerBefore,
  isAdjacent,
} from './context';
import { countDaysToWeekday } from './dateValues';
import { ENGLISH_CONTEXT } from './en/context';
import { KOREAN_CONTEXT } from './ko/context';
import { createBackwardTest, createForwardTest } from './patterns';
import type { ClockToken, DateToken, RangeForm, ScannedLine, Span } from './tokens';

export interface RangeEnd {
  clock: ClockToken;
  clockIndex: number;
  /** The index of the first token after the joining text. */
  firstIndex: number;
  /** The joining text and the end's own date, if any. */
  spans: Span[];
  /** 1 when the end names the day after the start, else 0. */
  dayOffset: number;
}

const DASH_FORM: RangeForm = { between: '(?: ?[쯤경]|ish)? ?[~-]{1,2} ?' };
const RANGE_FORMS = [DASH_FORM, ...KOREAN_CONTEXT.rangeForms, ...ENGLISH_CONTEXT.rangeForms].map(
  ({ before, between, after, needsMarkedStart = false, isDetached = false }) => ({
    matchesBefore: before ? createBackwardTest(before) : undefined,
    between: new RegExp(`^${between}$`),
    matchesAfter: after ? createForwardTest(after) : undefined,
    needsMarkedStart: needsMarkedStart || isDetached,
    isDetached,
  }),
);

/** Each end may carry a date and a day part: `10pm friday night to saturday morning 2am`. */
const MAX_TOKENS_BETWEEN_CLOCKS = 4;
/** Long enough for a short title: `6pm babysitting at Ann's until 9pm`. */
const MAX_GAP_LENGTH = 32;
const MAX_LOW_SCORE = 3;

function findNextClockIndex({ tokens }: ScannedLine, startIndex: number): number {
  let index = startIndex + 1;
  while (
    index - startIndex <= MAX_TOKENS_BETWEEN_CLOCKS &&
    (tokens[index]?.kind === 'date' || tokens[index]?.kind === 'dayPart')
  ) {
    index++;
  }
  return index;
}

function isMarked(text: string, clock: ClockToken): boolean {
  return clock.form !== 'bare' || hasTimeMarkerBefore(text, clock.start);
}

/** True for `1-1`, `3-0` and `2-1`, none of which is a plausible range of hours. */
function isScore(text: string, first: ClockToken, second: ClockToken): boolean {
  const isLowScore = first.hour <= MAX_LOW_SCORE && second.hour < first.hour;
  return isLowScore || first.hour === second.hour || text.slice(second.start, second.end) === '0';
}

/** True for `2-3 people`, `pages 10-12`, a score, `3.20-4.50` and `room 2 - 3pm`. */
function isNumberRange(text: string, start: ClockToken, end: ClockToken): boolean {
  if (end.form !== 'bare') {
    return (
      !isMarked(text, start) &&
      text.startsWith(' - ', start.end) &&
      hasLabelBefore(text, start.start)
    );
  }
  if (hasCountedNounAfter(text, end.end) || hasStreetNameAfter(text, end.end)) return true;
  if (isMarked(text, start)) return false;
  return (
    isScore(text, start, end) ||
    start.minute > 0 ||
    end.minute > 0 ||
    hasLabelBefore(text, start.start)
  );
}

function countDaysToEnd(line: ScannedLine, endDate: DateToken): number {
  const startDate =
    line.tokens.findLast(
      (token): token is DateToken => token.kind === 'date' && token.start < endDate.start,
    )?.date ?? line.defaultDate;
  return endDate.form === 'weekday'
    ? countDaysToWeekday(getWeekday(startDate), getWeekday(endDate.date))
    : countDaysBetween(startDate, endDate.date);
}

function findRangeForm(text: string, start: ClockToken, end: ClockToken, gap: Span) {
  const gapText = text.slice(gap.start, gap.end);
  return RANGE_FORMS.find(
    (form) =>
      form.between.test(gapText) &&
      (!form.matchesBefore || form.matchesBefore(text, start.start)) &&
      (!form.matchesAfter || form.matchesAfter(text, end.end)) &&
      (!form.needsMarkedStart || (gap.start === start.end && isMarked(text, start))),
  );
}

export function findRangeEnd(
  line: ScannedLine,
  start: ClockToken,
  startIndex: number,
): RangeEnd | null {
  const { text, tokens } = line;
  const nextToken = tokens[startIndex + 1];
  if (!nextToken || nextToken.start - start.end > MAX_GAP_LENGTH) return null;
  const clockIndex = findNextClockIndex(line, startIndex);
  const clock = tokens[clockIndex];
  if (clock?.kind !== 'clock' || isNumberRange(text, start, clock)) return null;

  // The joining text is the last gap that fits a form; the tokens after it belong to the end.
  for (let firstIndex = clockIndex; firstIndex > startIndex; firstIndex--) {
    const previous = tokens[firstIndex - 1] ?? start;
    const first = tokens[firstIndex] ?? clock;
    const gap = { start: previous.end, end: first.start };
    const form = findRangeForm(text, start, clock, gap);
    if (!form && isAdjacent(text, previous, first)) continue;
    if (!form || (previous !== start && !isAdjacent(text, start, nextToken))) return null;

    const spans = form.isDetached ? [] : [gap];
    if (first.kind !== 'date') return { clock, clockIndex, firstIndex, spans, dayOffset: 0 };

    const dayOffset = countDaysToEnd(line, first);
    if (!isMarked(text, start) || dayOffset < 0 || dayOffset > 1) return null;
    spans.push({ start: first.start, end: clock.start });
    return { clock, clockIndex, firstIndex, spans, dayOffset };
  }
  return null;
}
