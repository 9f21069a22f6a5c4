/** Clock times and ranges as people say them: `2–4 pm`, `오후 2–4시`. */
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/lib/domain/days';
import type { Language } from '@/lib/domain/language';
import type { MinuteRange } from './intervals';

const HOURS_PER_HALF_DAY = 12;
const MINUTES_PER_HALF_DAY = MINUTES_PER_DAY / 2;

interface SpokenTime {
  period: string;
  hour: number;
  minute: number;
}

function toEnglishTime(minuteOfDay: number): SpokenTime {
  const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR) % HOURS_PER_HALF_DAY;
  return {
    period: minuteOfDay % MINUTES_PER_DAY < MINUTES_PER_HALF_DAY ? 'am' : 'pm',
    hour: hour === 0 ? HOURS_PER_HALF_DAY : hour,
    minute: minuteOfDay % MINUTES_PER_HOUR,
  };
}

// 오전 12시 and 오후 12시 are often misread, so each twelve o'clock has its own wording.
function toKoreanTime(minuteOfDay: number): SpokenTime {
  const time = toEnglishTime(minuteOfDay);
  const isBeforeNoon = time.period === 'am';
  if (minuteOfDay < MINUTES_PER_HOUR) return { ...time, period: '오전', hour: 0 };
  if (time.hour === HOURS_PER_HALF_DAY) return { ...time, period: isBeforeNoon ? '밤' : '낮' };
  return { ...time, period: isBeforeNoon ? '오전' : '오후' };
}

function formatEnglishDigits({ hour, minute }: SpokenTime): string {
  return minute === 0 ? `${hour}` : `${hour}:${String(minute).padStart(2, '0')}`;
}

function formatKoreanDigits({ hour, minute }: SpokenTime): string {
  return minute === 0 ? `${hour}시` : `${hour}시 ${minute}분`;
}

/** `2:30 pm` or `오후 2시 30분`. A `minuteOfDay` of 1440 or more is on the next day. */
export function formatSpokenTime(minuteOfDay: number, language: Language): string {
  if (language === 'ko') {
    const time = toKoreanTime(minuteOfDay);
    return `${time.period} ${formatKoreanDigits(time)}`;
  }
  const time = toEnglishTime(minuteOfDay);
  return `${formatEnglishDigits(time)} ${time.period}`;
}

/** Writes the period once when both ends lie in the same one. */
export function formatTimeRange({ startMin, endMin }: MinuteRange, language: Language): string {
  const toSpokenTime = language === 'ko' ? toKoreanTime : toEnglishTime;
  const start = toSpokenTime(startMin);
  const end = toSpokenTime(endMin);
  if (start.period !== end.period || endMin - startMin >= MINUTES_PER_HALF_DAY) {
    return `${formatSpokenTime(startMin, language)}–${formatSpokenTime(endMin, language)}`;
  }
  if (language === 'en') return `${formatEnglishDigits(start)}–${formatSpokenTime(endMin, 'en')}`;
  const isWholeHours = start.minute === 0 && end.minute === 0;
  const startDigits = isWholeHours ? start.hour : formatKoreanDigits(start);
  return `${start.period} ${startDigits}–${formatKoreanDigits(end)}`;
}
