/** How days and entry times are written in each language. */
import dayjs from 'dayjs';
import 'dayjs/locale/ko';
import type { TFunction } from 'i18next';
import { formatClockTime, formatEndTime, MINUTES_PER_DAY } from '@/lib/domain/days';
import type { EntryDraft } from '@/lib/domain/entries';
import type { Language } from '@/lib/domain/language';

const DATE_PATTERNS = {
  weekday: { en: 'dddd', ko: 'dddd' },
  weekdayShort: { en: 'ddd', ko: 'ddd' },
  weekdayDay: { en: 'ddd D', ko: 'D일 (ddd)' },
  monthDay: { en: 'MMMM D', ko: 'M월 D일' },
  monthDayShort: { en: 'MMM D', ko: 'M월 D일' },
  weekdayMonthDay: { en: 'ddd, MMM D', ko: 'M월 D일 (ddd)' },
  full: { en: 'ddd, MMM D, YYYY', ko: 'YYYY년 M월 D일 (ddd)' },
  yearMonthDay: { en: 'MMM D, YYYY', ko: 'YYYY. M. D.' },
  month: { en: 'MMMM', ko: 'M월' },
  monthShort: { en: 'MMM', ko: 'M월' },
  yearMonth: { en: 'MMMM YYYY', ko: 'YYYY년 M월' },
  year: { en: 'YYYY', ko: 'YYYY년' },
} satisfies Record<string, Record<Language, string>>;

export type DateStyle = keyof typeof DATE_PATTERNS;

/** `date` is a day key or a month key. */
export function formatDate(date: string, style: DateStyle, language: Language): string {
  return dayjs(date).locale(language).format(DATE_PATTERNS[style][language]);
}

/** `All day`, `15:00` or `14:00–16:00`. */
export function formatEntryTime(
  { startMin, endMin }: Pick<EntryDraft, 'startMin' | 'endMin'>,
  t: TFunction,
): string {
  if (startMin === null) return t('common.allDay');
  const start = formatClockTime(startMin);
  if (endMin === null) return start;
  const end = formatEndTime(endMin);
  return `${start}–${endMin > MINUTES_PER_DAY ? t('common.nextDayTime', { time: end }) : end}`;
}
