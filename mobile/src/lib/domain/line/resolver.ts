/** Turns the parts of a line, whatever their language, into an entry's date and minutes. */
import {
  addDays,
  getMinuteOfDay,
  isDayKey,
  MINUTE_MS,
  MINUTES_PER_DAY,
  toDayKey,
  type DayKey,
} from '@/lib/domain/days';
import type { LineParts } from './lineParts';
import { foldLine } from './normalize';
import { resolveTimeRange } from './timeRange';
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

function buildInstantLine(title: string, instant: number): ParsedLine {
  const startMin = getMinuteOfDay(instant);
  return { date: toDayKey(instant), startMin, endMin: null, title, isMeridiemGuessed: false };
}

export function resolveLine(line: ScannedLine, parts: LineParts, flipMeridiem = false): ParsedLine {
  const { date: namedDate = line.defaultDate, time, offsetMin, title } = parts;
  if (offsetMin !== undefined) return buildInstantLine(title, line.now + offsetMin * MINUTE_MS);
  if (!time) return buildAllDayLine(title, namedDate);

  const foldedTitle = line.text === line.typedText ? title : foldLine(title);
  const { startMin, endMin, isMeridiemGuessed } = resolveTimeRange(time, foldedTitle, flipMeridiem);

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
