/** How members, freshness and times are written on the View Together screens. */
import type { i18n as I18n, TFunction } from 'i18next';
import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  formatClockTime,
  getMinuteOfDay,
  getWeekday,
  listDays,
  MINUTE_MS,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  splitDayKey,
  toDayKey,
  toMonthKey,
  type DayKey,
} from '@/lib/domain/days';
import type { WeeklyPattern } from '@/lib/domain/rooms/busyHours';
import type { MinuteRange } from '@/lib/domain/rooms/intervals';
import type { MemberView } from '@/lib/domain/rooms/memberViews';
import type { RoomView } from '@/lib/domain/rooms/roomView';
import type { PreviewRow } from '@/lib/domain/rooms/sharePreview';
import { formatSpokenTime, formatTimeRange } from '@/lib/domain/rooms/timeLabels';
import { getLanguage } from '.';
import { formatDate, formatEntryTime } from './formats';

/** Any Monday to Sunday, for naming weekdays. */
export const REFERENCE_WEEK = listDays('2024-01-01', DAYS_PER_WEEK);

const MIN_DAYS_FOR_RANGE = 3;

export function formatMemberName({ name, isSelf }: MemberView, t: TFunction): string {
  if (name === null) return t('rooms.members.unnamed');
  return isSelf ? t('rooms.members.self', { name }) : name;
}

export function formatMemberNames(members: readonly MemberView[], t: TFunction): string {
  return members.map((member) => formatMemberName(member, t)).join(', ');
}

export function formatRoomNames(names: readonly string[]): string {
  return names.map((name) => `“${name}”`).join(', ');
}

/** `just now`, `12 min ago`, `3 h ago`, `yesterday` or `4 days ago`. */
export function formatAge(instant: number, now: number, t: TFunction): string {
  const minutes = Math.floor((now - instant) / MINUTE_MS);
  if (minutes < 1) return t('rooms.age.justNow');
  if (minutes < MINUTES_PER_HOUR) return t('rooms.age.minutes', { minutes });
  const days = countDaysBetween(toDayKey(instant), toDayKey(now));
  if (days === 0) return t('rooms.age.hours', { hours: Math.floor(minutes / MINUTES_PER_HOUR) });
  return days === 1 ? t('rooms.age.yesterday') : t('rooms.age.days', { days });
}

/** When the member last published, or why there is no schedule. */
export function formatMemberFreshness(member: MemberView, now: number, t: TFunction): string {
  if (member.sharing !== 'shared') return t(`rooms.members.${member.sharing}`);
  return formatAge(member.publishedAt ?? now, now, t);
}

/** `Last updated 9:41`, with the date when it was not today. */
export function formatLastUpdated(fetchedAt: number | null, today: DayKey, i18n: I18n): string {
  if (fetchedAt === null) return i18n.t('rooms.status.neverUpdated');
  const date = toDayKey(fetchedAt);
  const time = formatClockTime(getMinuteOfDay(fetchedAt));
  const day = formatDate(date, 'monthDayShort', getLanguage(i18n));
  return i18n.t('rooms.status.lastUpdated', { when: date === today ? time : `${day} ${time}` });
}

export function formatSharingStatus(room: RoomView, t: TFunction): string {
  if (room.state !== 'active') return t(`rooms.states.${room.state}.status`);
  if (room.isTooLarge) return t('rooms.status.tooLarge');
  if (room.hasUnsentChange) return t('rooms.status.waiting');
  if (room.sharedCount === 0) return t('rooms.status.nothingToShare');
  return t(`rooms.status.sharing.${room.kind}`, { count: room.sharedCount });
}

/** `Jan 11–17` or `Jan 25–Feb 1`. */
export function formatWeekRange(weekStart: DayKey, i18n: I18n): string {
  const language = getLanguage(i18n);
  const weekEnd = addDays(weekStart, DAYS_PER_WEEK - 1);
  const end =
    toMonthKey(weekEnd) === toMonthKey(weekStart)
      ? i18n.t('rooms.week.dayOfMonth', { day: splitDayKey(weekEnd).dayOfMonth })
      : formatDate(weekEnd, 'monthDayShort', language);
  return `${formatDate(weekStart, 'monthDayShort', language)}–${end}`;
}

/** As `formatTimeRange`, and marks an end that is on the next day. */
export function formatBlockTime(range: MinuteRange, i18n: I18n): string {
  const language = getLanguage(i18n);
  if (range.endMin <= MINUTES_PER_DAY) return formatTimeRange(range, language);
  const time = formatSpokenTime(range.endMin - MINUTES_PER_DAY, language);
  return `${formatSpokenTime(range.startMin, language)}–${i18n.t('common.nextDayTime', { time })}`;
}

/** A slot as a line for a chat. Pasted into the quick-entry line, it gives the same day and times. */
export function formatChatLine(
  slot: MinuteRange & { date: DayKey },
  roomName: string,
  i18n: I18n,
): string {
  const language = getLanguage(i18n);
  const day = formatDate(slot.date, 'weekdayMonthDay', language);
  return i18n.t('rooms.slots.chatText', { day, time: formatTimeRange(slot, language), roomName });
}

/** `Mon–Fri 9:00–18:00` or `Tue, Thu 19:00–20:00`. */
export function formatWeeklyPattern(pattern: WeeklyPattern, i18n: I18n): string {
  const days = REFERENCE_WEEK.filter((day) => pattern.weekdays.includes(getWeekday(day)));
  const names = days.map((day) => formatDate(day, 'weekdayShort', getLanguage(i18n)));
  const isConsecutive = days.slice(1).every((day) => days.includes(addDays(day, -1)));
  const isRange = isConsecutive && days.length >= MIN_DAYS_FOR_RANGE;
  const weekdays = isRange ? `${names[0]}–${names.at(-1)}` : names.join(', ');
  return `${weekdays} ${formatEntryTime(pattern, i18n.t)}`;
}

/** For a row that waits for Confirm: the other rooms that will get it, and whether with its title. */
export function formatPendingRecipients({ otherRecipients }: PreviewRow, t: TFunction): string {
  const sentences = [false, true].flatMap((withTitle) => {
    const recipients = otherRecipients.filter((recipient) => recipient.withTitle === withTitle);
    if (recipients.length === 0) return [];
    const rooms = formatRoomNames(recipients.map(({ roomName }) => roomName));
    return t(withTitle ? 'rooms.preview.alsoWithTitle' : 'rooms.preview.alsoBusyOnly', { rooms });
  });
  return [t('rooms.preview.pending'), ...sentences].join(' ');
}
