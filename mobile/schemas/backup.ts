/**
 * `data.json`, schema version 1. It accepts whatever the tables can hold and changes no value, so
 * it shares no text rule with the forms: a stricter form must not invalidate an earlier backup.
 */
import { z } from 'zod';
import { DAYS_PER_WEEK, MINUTES_PER_DAY } from '@/lib/domain/days';
import { TEXT_SOURCES } from '@/lib/domain/diary/records';
import { ALARM_OFFSETS } from '@/lib/domain/entries';
import { minuteOfDaySchema } from './entry';
import { settingsSchema } from './settings';

export const BACKUP_FORMAT = 'galpi-backup';
export const BACKUP_SCHEMA_VERSION = 1;

/** The range of `Date`. */
const MAX_INSTANT = 8.64e15;

const idSchema = z.string().regex(/^[\w-]{1,100}$/);
const fileNameSchema = z.string().regex(/^[\w-][\w.-]{0,127}$/);
const instantSchema = z.int().min(-MAX_INSTANT).max(MAX_INSTANT);
const endMinuteSchema = z.int().lt(2 * MINUTES_PER_DAY);
const weekdaySchema = z.int().min(0).lt(DAYS_PER_WEEK);
const countSchema = z.int().min(0);

export const entryRecordSchema = z
  .object({
    id: idSchema,
    date: z.iso.date(),
    text: z.string(),
    startMin: minuteOfDaySchema.nullable(),
    endMin: endMinuteSchema.nullable(),
    alarmOffsetMin: z.literal(ALARM_OFFSETS).nullable(),
    done: z.boolean(),
    doneAt: instantSchema.nullable(),
    excludedFromShare: z.boolean(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .refine(({ startMin, endMin }) => endMin === null || (startMin !== null && endMin > startMin), {
    path: ['endMin'],
  })
  .refine(({ startMin, alarmOffsetMin }) => alarmOffsetMin === null || startMin !== null, {
    path: ['alarmOffsetMin'],
  });

export const photoRecordSchema = z.object({
  id: idSchema,
  date: z.iso.date(),
  fileName: fileNameSchema,
  takenAt: instantSchema,
  caption: z.string().nullable(),
});

const generatedTextSchema = z.object({
  text: z.string(),
  source: z.enum(TEXT_SOURCES),
  editedByUser: z.boolean(),
  createdAt: instantSchema,
});

export const summaryRecordSchema = generatedTextSchema.extend({
  date: z.iso.date(),
  usedEntryIds: z.array(idSchema),
  usedPhotoIds: z.array(idSchema),
});

export const memoRecordSchema = z.object({ date: z.iso.date(), text: z.string() });

export const retrospectiveRecordSchema = generatedTextSchema.extend({
  id: idSchema,
  month: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/),
  stats: z.object({
    entries: countSchema,
    done: countSchema,
    photos: countSchema,
    busiestWeekday: weekdaySchema.nullable(),
  }),
});

const busyHoursRecordSchema = z
  .object({
    weekdays: z.array(weekdaySchema).min(1),
    startMin: minuteOfDaySchema,
    endMin: endMinuteSchema,
    skippedDates: z.array(z.iso.date()),
  })
  .refine(({ startMin, endMin }) => endMin > startMin, { path: ['endMin'] });

/** Strips `aiProvider`: an imported one would send the phone's stored key to another provider. */
export const backupSettingsSchema = z.object({
  paperTone: settingsSchema.shape.paperTone.unwrap(),
  typeface: settingsSchema.shape.typeface.unwrap(),
  summaryHour: settingsSchema.shape.summaryHour.unwrap(),
  holidayCountry: settingsSchema.shape.holidayCountry.unwrap(),
});

export type BackupSettings = z.infer<typeof backupSettingsSchema>;

/** The fields that every schema version has. */
export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  schemaVersion: z.int().min(1),
});

// Records are validated one by one, which lets the caller yield and stop at the first invalid one.
const recordListSchema = z.custom<unknown[]>(Array.isArray);

export const backupEnvelopeSchema = z.object({
  exportedAt: instantSchema,
  settings: backupSettingsSchema,
  busyHours: busyHoursRecordSchema.nullable(),
  missingPhotoFiles: z.array(fileNameSchema),
  entries: recordListSchema,
  photos: recordListSchema,
  summaries: recordListSchema,
  memos: recordListSchema,
  retrospectives: recordListSchema,
});
