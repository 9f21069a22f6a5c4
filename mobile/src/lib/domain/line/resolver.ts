/** Turns the tokens of a line, whatever their language, into an entry's date, minutes and title. */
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
import { foldLine } from './normalize';
import { insertSpan } from './spans';
import { findTimePhrase, type TimePhrase } from './timePhrase';
import { findEnd, findStatedStart, guessStart } from './timeRange';
import { buildTitle } from './title';
import type { OffsetToken, ScannedLine } from './tokens';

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
  offset: OffsetToken,
  date?: DatePhrase,
  time?: TimePhrase,
): ParsedLine | null {
  if (time && time.start.start < offset.start) return null;
  const followsDate = date !== undefined && date.start < offset.start;
  if (followsDate && date.token.date !== line.today) return null;
  const instant = line.now + offset.minutes * MINUTE_MS;
  return {
    date: toDayKey(instant),
    startMin: getMinuteOfDay(instant),
    endMin: null,
    title: buildTitle(line, followsDate ? [date, offset] : [offset]),
    isMeridiemGuessed: false,
  };
}

function resolveTime(
  line: ScannedLine,
  time: TimePhrase,
  namedDate: DayKey,
  title: string,
  flipMeridiem: boolean,
): ParsedLine {
  const statedMin = findStatedStart(time);
  const isMeridiemGuessed = statedMin === null;
  const startMin =
    statedMin ??
    guessStart(time, () => (line.text === line.typedText ? title : foldLine(title)), flipMeridiem);
  const endMin = findEnd(time, startMin);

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

export function resolveLine(line: ScannedLine, flipMeridiem = false): ParsedLine {
  const time = findTimePhrase(line);
  const readSpans = time ? time.spans : [];
  const date = findDatePhrase(line, readSpans);
  const offsetLine = line.offsetToken && resolveOffset(line, line.offsetToken, date, time);
  if (offsetLine) return offsetLine;

  if (date && !staysInTitle(line, date, readSpans)) insertSpan(readSpans, date);
  const title = buildTitle(line, readSpans);
  const namedDate = date ? date.token.date : line.defaultDate;
  if (!time) return buildAllDayLine(title, namedDate);

  // `tonight` settles the hour from anywhere in the line.
  if (time.endDayPart === undefined) time.startDayPart ??= date?.token.dayPart;
  return resolveTime(line, time, namedDate, title, flipMeridiem);
}
