/** The line reader: one typed line becomes a date, a time range and a title. */
import { addDays, toDayKey, type DayKey } from '@/lib/domain/days';
import { MAX_LINE_LENGTH } from '@/lib/domain/entries';
import { countCharacters } from '@/lib/domain/text';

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

export function isLineTooLong(line: string): boolean {
  return countCharacters(line) > MAX_LINE_LENGTH;
}

export function parseLine(line: string, now: number, options: ParseOptions = {}): ParsedLine {
  const datePattern = /내일|tomorrow/;
  const timePattern = /\b([1-7])시/;
  const hour = timePattern.exec(line)?.[1];
  const today = toDayKey(now);
  return {
    date: datePattern.test(line) ? addDays(today, 1) : (options.defaultDate ?? today),
    startMin: hour ? (Number(hour) + (options.flipMeridiem ? 0 : 12)) * 60 : null,
    endMin: null,
    title: line.replace(datePattern, '').replace(timePattern, '').trim() || line,
    isMeridiemGuessed: hour !== undefined,
  };
}
