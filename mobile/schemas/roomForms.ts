/** The rules for View Together's forms. Each message is a key under `rooms.errors` in the locales. */
import { z } from 'zod';
import { DAYS_PER_WEEK, MINUTES_PER_DAY } from '@/lib/domain/days';
import { toDisplayText } from '@/lib/domain/rooms/displayText';
import { SLOT_STEP_MIN } from '@/lib/domain/rooms/freeSlots';
import type { MinuteRange } from '@/lib/domain/rooms/intervals';
import { ROOM_KINDS, SLOT_LENGTHS } from '@/lib/domain/rooms/room';
import { countCharacters } from '@/lib/domain/text';
import { dayKeySchema, minuteOfDaySchema } from './entry';

export const MAX_ROOM_NAME_LENGTH = 40;
export const MAX_LABEL_LENGTH = 20;

const END_BEFORE_START = { path: ['endMin'], error: 'endBeforeStart' };

function isEndAfterStart({ startMin, endMin }: MinuteRange): boolean {
  return endMin > startMin;
}

function buildNameSchema(maxLength: number, requiredMessage: string, tooLongMessage: string) {
  return z
    .string()
    .overwrite(toDisplayText)
    .min(1, requiredMessage)
    .refine((text) => countCharacters(text) <= maxLength, tooLongMessage);
}

export const joinRoomFormSchema = z.object({
  label: buildNameSchema(MAX_LABEL_LENGTH, 'labelRequired', 'labelTooLong'),
});

export const createRoomFormSchema = joinRoomFormSchema.extend({
  kind: z.enum(ROOM_KINDS),
  name: buildNameSchema(MAX_ROOM_NAME_LENGTH, 'nameRequired', 'nameTooLong'),
});

/** An `endMin` of 1440 or more ends on the next day, as a night shift does. */
export const weeklyPatternSchema = z
  .object({
    weekdays: z
      .array(z.int().min(0).lt(DAYS_PER_WEEK))
      .min(1, 'weekdayRequired')
      .max(DAYS_PER_WEEK),
    startMin: minuteOfDaySchema,
    endMin: z.int().lt(2 * MINUTES_PER_DAY),
  })
  .refine(isEndAfterStart, END_BEFORE_START);

export const busyHoursSchema = weeklyPatternSchema.safeExtend({
  skippedDates: z.array(dayKeySchema),
});

const windowBoundSchema = z.int().min(0).max(MINUTES_PER_DAY).multipleOf(SLOT_STEP_MIN);

export const slotPreferencesSchema = z.object({
  minLengthMin: z.literal(SLOT_LENGTHS),
  window: z
    .object({ startMin: windowBoundSchema, endMin: windowBoundSchema })
    .refine(isEndAfterStart, END_BEFORE_START),
});
