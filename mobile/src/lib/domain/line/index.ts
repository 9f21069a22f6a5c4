/** The line reader: one typed line becomes a date, a time range and a title. */
import { toDayKey } from '@/lib/domain/days';
import { MAX_LINE_LENGTH } from '@/lib/domain/entries';
import { countCharacters } from '@/lib/domain/text';
import { buildAllDayLine, resolveLine, type ParsedLine, type ParseOptions } from './resolver';
import { scanLine } from './scanner';

export type { ParsedLine };

// NFC turns one code unit into at most 3 characters, and at most 6 code units into one.
const MAX_NFC_EXPANSION = 3;
const MAX_NFC_CONTRACTION = 6;

/** True past `MAX_LINE_LENGTH`. The cost is bounded, whatever the length of `line`. */
export function isLineTooLong(line: string): boolean {
  if (line.length * MAX_NFC_EXPANSION <= MAX_LINE_LENGTH) return false;
  if (line.length > MAX_LINE_LENGTH * MAX_NFC_CONTRACTION) return true;
  return line.normalize('NFC').length > MAX_LINE_LENGTH && countCharacters(line) > MAX_LINE_LENGTH;
}

/** Reads `line` as typed at the instant `now`. A line that is too long is returned as the title. */
export function parseLine(line: string, now: number, options?: ParseOptions): ParsedLine {
  const today = toDayKey(now);
  const defaultDate = options?.defaultDate ?? today;
  if (isLineTooLong(line)) return buildAllDayLine(line, defaultDate);

  return resolveLine(scanLine(line, now, today, defaultDate), options?.flipMeridiem);
}
