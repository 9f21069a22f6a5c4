/** Names a day by how near it is to today. */
import type { i18n as I18n } from 'i18next';
import { countDaysBetween, DAYS_PER_WEEK, splitDayKey, type DayKey } from '@/lib/domain/days';
import type { EntryDraft } from '@/lib/domain/entries';
import { getLanguage } from '.';
import { formatDate, formatEntryTime } from './formats';

function formatRelativeDay(date: DayKey, today: DayKey, i18n: I18n): string {
  const { t } = i18n;
  const language = getLanguage(i18n);
  const dayOffset = countDaysBetween(today, date);
  const isThisYear = splitDayKey(date).year === splitDayKey(today).year;
  const values = {
    weekday: formatDate(date, 'weekdayShort', language),
    date: formatDate(date, isThisYear ? 'weekdayMonthDay' : 'full', language),
  };
  if (dayOffset === 0) return t('common.today');
  if (dayOffset === -1) return t('entries.chip.yesterday', values);
  if (dayOffset === 1) return t('entries.chip.tomorrow', values);
  if (dayOffset > 1 && dayOffset < DAYS_PER_WEEK) return t('entries.chip.laterThisWeek', values);
  return values.date;
}

/** `Today`, `Tue 15:00` or `Fri, Mar 5 14:00–16:00`. */
export function formatDayAndTime(
  entry: Pick<EntryDraft, 'date' | 'startMin' | 'endMin'>,
  today: DayKey,
  i18n: I18n,
): string {
  const day = formatRelativeDay(entry.date, today, i18n);
  return entry.startMin === null ? day : `${day} ${formatEntryTime(entry, i18n.t)}`;
}
