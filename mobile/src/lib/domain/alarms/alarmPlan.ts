/** Decides which notifications should be scheduled for a set of entries. */
import { MINUTE_MS, toDayKey, toInstant, type DayKey } from '@/lib/domain/days';
import type { Entry, EntryDraft } from '@/lib/domain/entries';

/** iOS keeps at most 64 pending notifications. */
export const MAX_SCHEDULED_ALARMS = 60;

const REFILL_NOTICE_ID = 'refill-notice';

interface AlarmContent {
  title: string;
  body: string;
}

export interface Alarm extends AlarmContent {
  /** Derived from the entry's id, so scheduling again replaces the earlier notification. */
  id: string;
  fireAt: number;
  /** The day that a tap opens. */
  date: DayKey;
}

export interface AlarmTexts {
  describeEntry(entry: Entry): string;
  refillNotice: AlarmContent;
}

/** The instant when the entry's alarm fires; null when it has none, is done, or it has passed. */
export function getPendingAlarmTime(entry: EntryDraft, now: number): number | null {
  if (entry.done || entry.startMin === null || entry.alarmOffsetMin === null) return null;
  const fireAt = toInstant(entry.date, entry.startMin) - entry.alarmOffsetMin * MINUTE_MS;
  return fireAt > now ? fireAt : null;
}

/** The nearest alarms and, when more remain, one notice after the last that asks to open the app. */
export function planAlarms(entries: readonly Entry[], now: number, texts: AlarmTexts): Alarm[] {
  const pending = entries
    .flatMap((entry) => {
      const fireAt = getPendingAlarmTime(entry, now);
      return fireAt === null ? [] : [{ entry, fireAt }];
    })
    .sort((left, right) => left.fireAt - right.fireAt);

  const alarms = pending.slice(0, MAX_SCHEDULED_ALARMS).map(({ entry, fireAt }) => ({
    id: `entry-${entry.id}`,
    fireAt,
    date: entry.date,
    title: entry.text,
    body: texts.describeEntry(entry),
  }));

  const lastAlarm = alarms.at(-1);
  if (!lastAlarm || pending.length === alarms.length) return alarms;
  const fireAt = lastAlarm.fireAt + MINUTE_MS;
  return [
    ...alarms,
    { id: REFILL_NOTICE_ID, fireAt, date: toDayKey(fireAt), ...texts.refillNotice },
  ];
}
