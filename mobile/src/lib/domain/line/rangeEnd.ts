/** Decides whether a clock time is joined to a later one as a range. */
import { countDaysBetween, getWeekday } from '@/lib/domain/days';
import { hasCountedNounAfter, hasLabelBefore, hasTimeMarkerBefore, isAdjacent } from './context';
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
  ({ before = '', between, after = '', needsMarkedStart = false, isDetached = false }) => ({
    matchesBefore: createBackwardTest(before),
    between: new RegExp(`^${between}$`),
    matchesAfter: createForwardTest(after),
    needsMarkedStart: needsMarkedStart || isDetached,
    isDetached,
  }),
);

/** Each end may carry a date and a day part: `10pm friday night to saturday morning 2am`. */
const MAX_TOKENS_BETWEEN_CLOCKS = 4;
/** Long enough for a short title: `6pm babysitting at Ann's until 9pm`. */
const MAX_GAP_LENGTH = 32;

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

/** True for `2-3 people`, `pages 10-12`, `1-1`, `3-0`, `3.20-4.50` and `room 2 - 3pm`. */
function isNumberRange(text: string, start: ClockToken, end: ClockToken): boolean {
  if (end.form === 'bare' && hasCountedNounAfter(text, end.end)) return true;
  if (start.form !== 'bare' || hasTimeMarkerBefore(text, start.start)) return false;
  if (end.form !== 'bare')
    return text.startsWith(' - ', start.end) && hasLabelBefore(text, start.start);
  const isScore = start.hour === end.hour || text.slice(end.start, end.end) === '0';
  return isScore || start.minute > 0 || end.minute > 0 || hasLabelBefore(text, start.start);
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
  if (clock?.kind !== 'clock') return null;
  const isStartMarked = start.form !== 'bare' || hasTimeMarkerBefore(text, start.start);

  // The joining text is the last gap that fits a form; the tokens after it belong to the end.
  for (let firstIndex = clockIndex; firstIndex > startIndex; firstIndex--) {
    const previous = tokens[firstIndex - 1] ?? start;
    const first = tokens[firstIndex] ?? clock;
    const gapText = text.slice(previous.end, first.start);
    const form = RANGE_FORMS.find(
      ({ matchesBefore, between, matchesAfter, needsMarkedStart }) =>
        (!needsMarkedStart || (isStartMarked && previous === start)) &&
        between.test(gapText) &&
        matchesBefore(text, start.start) &&
        matchesAfter(text, clock.end),
    );
    if (!form) {
      if (isAdjacent(text, previous, first)) continue;
      return null;
    }

    const afterStart = tokens[startIndex + 1] ?? clock;
    if (previous !== start && !isAdjacent(text, start, afterStart)) return null;
    if (isNumberRange(text, start, clock)) return null;
    const spans = form.isDetached ? [] : [{ start: previous.end, end: first.start }];
    if (first.kind !== 'date') return { clock, clockIndex, firstIndex, spans, dayOffset: 0 };

    const dayOffset = countDaysToEnd(line, first);
    if (!isStartMarked || dayOffset < 0 || dayOffset > 1) return null;
    spans.push({ start: first.start, end: clock.start });
    return { clock, clockIndex, firstIndex, spans, dayOffset };
  }
  return null;
}
