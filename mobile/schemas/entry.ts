/** The rules for an entry's fields. Each message is a key under `entries.errors` in the locales. */
import { z } from 'zod';
import { isDayKey, MINUTES_PER_DAY } from '@/lib/domain/days';
import { ALARM_OFFSETS, MAX_LINE_LENGTH } from '@/lib/domain/entries';
import { countCharacters } from '@/lib/domain/text';

export const dayKeySchema = z.string().refine(isDayKey, 'invalidDate');
export const minuteOfDaySchema = z.int().min(0).lt(MINUTES_PER_DAY);

export const entryDraftSchema = z
  .object({
    text: z
      .string()
      .normalize('NFC')
      .overwrite((text) => text.replace(/\s+/g, ' '))
      .trim()
      .min(1, 'textRequired')
      .refine((text) => countCharacters(text) <= MAX_LINE_LENGTH, 'textTooLong'),
    date: dayKeySchema,
    startMin: minuteOfDaySchema.nullable(),
    endMin: z
      .int()
      .lt(2 * MINUTES_PER_DAY)
      .nullable(),
    alarmOffsetMin: z.literal(ALARM_OFFSETS).nullable(),
    done: z.boolean(),
    excludedFromShare: z.boolean(),
  })
  .refine(({ startMin, endMin }) => endMin === null || (startMin !== null && endMin > startMin), {
    path: ['endMin'],
    error: 'endBeforeStart',
  })
  .refine(({ startMin, alarmOffsetMin }) => alarmOffsetMin === null || startMin !== null, {
    path: ['alarmOffsetMin'],
    error: 'alarmWithoutStart',
  });
