/** Combines the tokens of a line, whatever their language, into one reading. */
import {
  addDays,
  getMinuteOfDay,
  isDayKey,
  MINUTE_MS,
  MINUTES_PER_DAY,
  toDayKey,
  type DayKey,
} from '@/lib/domain/days';
import { findDatePhrase, staysInTitle, type DatePhrase } from './datePhrase';
import { findTimePhrase, type TimePhrase } from './timePhrase';
import { resolveTimeRange } from './timeRange';
import { buildTitle } from './title';
import type { ScannedLine } from './tokens';

export interface ParsedLine {
  date: DayKey;
  startMin: number | null;
  endMin: number | null;
  title: string;
  /** True when am or pm was guessed, so the chip offers to flip it. */
  isMeridiemGuessed: boolean;
}

export interface ParseOptions {
  /** The date of a line that names none. Relative words still count from `now`. */
  defaultDate?: DayKey;
  /** Takes the other half of the day for a guessed start; the end follows by the range rules. */
  flipMeridiem?: boolean;
}

export function buildAllDayLine(title: string, date: DayKey): ParsedLine {
  return { date, startMin: null, endMin: null, title, isMeridiemGuessed: false };
}

/** Reads `in 30 min`, unless a clock time or a day other than today comes before it. */
function resolveOffset(
  line: ScannedLine,
  datePhrase: DatePhrase | undefined,
  timePhrase: TimePhrase | null,
): ParsedLine | null {
  const offset = line.tokens.find((token) => token.kind === 'offset');
  if (!offset || (timePhrase && timePhrase.start.start < offset.start)) return null;
  const followsDate = datePhrase !== undefined && datePhrase.start < offset.start;
  if (followsDate && datePhrase.token.date !== line.today) return null;

  const instant = line.now + offset.minutes * MINUTE_MS;
  const title = buildTitle(line, followsDate ? [datePhrase, offset] : [offset]);
  const startMin = getMinuteOfDay(instant);
  return { date: toDayKey(instant), startMin, endMin: null, title, isMeridiemGuessed: false };
}

export function resolveLine(line: ScannedLine, flipMeridiem: boolean): ParsedLine {
  if (line.tokens.length === 0) return buildAllDayLine(line.typedText, line.defaultDate);
  const timePhrase = findTimePhrase(line);
  const timeSpans = timePhrase?.spans ?? [];
  const datePhrase = findDatePhrase(line, timeSpans);
  const offsetReading = resolveOffset(line, datePhrase, timePhrase);
  if (offsetReading) return offsetReading;

  const removesDate = datePhrase && !staysInTitle(line, datePhrase, timeSpans);
  const title = buildTitle(line, removesDate ? timeSpans.concat([datePhrase]) : timeSpans);
  const namedDate = datePhrase?.token.date ?? line.defaultDate;
  if (!timePhrase) return buildAllDayLine(title, namedDate);

  // `tonight` settles the hour from anywhere in the line.
  if (timePhrase.endDayPart === undefined) timePhrase.startDayPart ??= datePhrase?.token.dayPart;
  const { startMin, endMin, isMeridiemGuessed } = resolveTimeRange(timePhrase, title, flipMeridiem);

  // The entry's date is that of its start.
  const dayOffset = Math.floor(startMin / MINUTES_PER_DAY);
  if (dayOffset === 0) return { date: namedDate, startMin, endMin, title, isMeridiemGuessed };
  const date = addDays(namedDate, dayOffset);
  if (!isDayKey(date)) return buildAllDayLine(line.typedText, line.defaultDate);
  const shiftMin = dayOffset * MINUTES_PER_DAY;
  return {
    date,
    startMin: startMin - shiftMin,
    endMin: endMin === null ? null : endMin - shiftMin,
    title,
    isMeridiemGuessed,
  };
}
