/** Entry Edit's fields. Times are kept while "All day" is on, so switching it off restores them. */
import { z } from 'zod';
import { MINUTES_PER_DAY } from '@/lib/domain/days';
import { DEFAULT_ALARM_OFFSET, type EntryDraft } from '@/lib/domain/entries';
import { entryDraftSchema } from './entry';

const DEFAULT_START_MIN = 9 * 60;

export interface EntryFormValues extends Omit<EntryDraft, 'startMin' | 'endMin'> {
  allDay: boolean;
  startMin: number;
  /** A minute of the day; `endsNextDay` says of which. */
  endMin: number | null;
  endsNextDay: boolean;
}

export function toFormValues({
  startMin,
  endMin,
  alarmOffsetMin,
  ...fields
}: EntryDraft): EntryFormValues {
  return {
    ...fields,
    allDay: startMin === null,
    startMin: startMin ?? DEFAULT_START_MIN,
    endMin: endMin === null ? null : endMin % MINUTES_PER_DAY,
    endsNextDay: endMin !== null && endMin >= MINUTES_PER_DAY,
    alarmOffsetMin: startMin === null ? DEFAULT_ALARM_OFFSET : alarmOffsetMin,
  };
}

export function fromFormValues({ allDay, endsNextDay, ...fields }: EntryFormValues): EntryDraft {
  if (allDay) return { ...fields, startMin: null, endMin: null, alarmOffsetMin: null };
  if (fields.endMin === null || !endsNextDay) return fields;
  return { ...fields, endMin: fields.endMin + MINUTES_PER_DAY };
}

export const entryFormSchema = z.transform(fromFormValues).pipe(entryDraftSchema);
