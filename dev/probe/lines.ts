/** The probe command for the line reader. */
import { z } from 'zod';
import { MAX_LINE_LENGTH } from '@/lib/domain/entries';
import { isLineTooLong, parseLine } from '@/lib/domain/line';

const lineRowSchema = z.object({ now: z.iso.datetime({ local: true }), line: z.string() });

function probeLine(row: unknown) {
  const { now, line } = lineRowSchema.parse(row);
  if (isLineTooLong(line)) throw new Error(`line exceeds ${MAX_LINE_LENGTH} characters`);
  const { date, startMin, endMin, title } = parseLine(line, Date.parse(now));
  return { date, startMin, endMin, title };
}

export const LINE_COMMANDS = { lines: probeLine };
