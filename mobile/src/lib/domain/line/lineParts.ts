/** Splits a line into its date, its time and its title. */
import type { DayKey } from '@/lib/domain/days';
import { findDatePhrase, staysInTitle, type DatePhrase } from './datePhrase';
import { findTimePhrase, type TimePhrase } from './timePhrase';
import type { WrittenTime } from './timeRange';
import { buildTitle } from './title';
import type { ScannedLine } from './tokens';

export interface LineParts {
  date?: DayKey;
  time?: WrittenTime;
  /** Minutes from now, in place of `date` and `time`. */
  offsetMin?: number;
  title: string;
}

/** Reads `in 30 min`, unless a clock time or a day other than today comes before it. */
function splitAtOffset(line: ScannedLine, date?: DatePhrase, time?: TimePhrase): LineParts | null {
  const offset = line.tokens.find((token) => token.kind === 'offset');
  if (!offset || (time && time.start.start < offset.start)) return null;
  const followsDate = date !== undefined && date.start < offset.start;
  if (followsDate && date.token.date !== line.today) return null;
  return {
    offsetMin: offset.minutes,
    title: buildTitle(line, followsDate ? [date, offset] : [offset]),
  };
}

export function splitLine(line: ScannedLine): LineParts {
  const time = findTimePhrase(line);
  const timeSpans = time?.spans ?? [];
  const date = findDatePhrase(line, timeSpans);
  const offsetParts = splitAtOffset(line, date, time);
  if (offsetParts) return offsetParts;

  // `tonight` settles the hour from anywhere in the line.
  if (time && time.endDayPart === undefined) time.startDayPart ??= date?.token.dayPart;
  const removesDate = date && !staysInTitle(line, date, timeSpans);
  const title = buildTitle(line, removesDate ? [...timeSpans, date] : timeSpans);
  return { date: date?.token.date, time, title };
}
