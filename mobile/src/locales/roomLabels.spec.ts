import fc from 'fast-check';
import { addDays } from '@/lib/domain/days';
import { parseLine } from '@/lib/domain/line';
import { NOW, toSeoulInstant } from '@/test/roomBuilders';
import { createI18n } from '.';
import {
  formatAge,
  formatBlockTime,
  formatChatLine,
  formatLastUpdated,
  formatMemberName,
  formatWeeklyPattern,
  formatWeekRange,
} from './roomLabels';

const english = createI18n('en');
const korean = createI18n('ko');

it.each([
  ['01-11 10:05', 'just now'],
  ['01-11 09:48', '12 min ago'],
  ['01-11 00:30', '9 h ago'],
  ['01-10 23:00', 'yesterday'],
  ['01-07 12:00', '4 days ago'],
])('words %s as "%s" on 11 January at 10:00', (wallTime, expected) => {
  expect(formatAge(toSeoulInstant(wallTime), NOW, english.t)).toBe(expected);
});

it('adds the date to a "last updated" time that is not today', () => {
  const label = formatLastUpdated(toSeoulInstant('01-10 09:41'), '2027-01-11', english);

  expect(label).toBe('Last updated Jan 10 9:41');
});

it.each([
  ['2027-01-11', 'Jan 11–17', '1월 11일–17일'],
  ['2026-12-28', 'Dec 28–Jan 3', '12월 28일–1월 3일'],
])('names the week of %s', (weekStart, ...expected) => {
  expect([english, korean].map((i18n) => formatWeekRange(weekStart, i18n))).toEqual(expected);
});

it.each([
  [1440, '10 pm–12 am', '오후 10시–밤 12시'],
  [1470, '10 pm–12:30 am (+1)', '오후 10시–다음 날 오전 0시 30분'],
])('writes a block from 22:00 to minute %d', (endMin, ...expected) => {
  const block = { startMin: 1320, endMin };

  expect([english, korean].map((i18n) => formatBlockTime(block, i18n))).toEqual(expected);
});

it.each([
  [[1, 2, 3, 4, 5], 'Mon–Fri'],
  [[0, 5, 6], 'Fri–Sun'],
  [[0, 6], 'Sat, Sun'],
  [[1, 2, 4], 'Mon, Tue, Thu'],
])('writes the weekdays %j as %s', (weekdays, expected) => {
  const label = formatWeeklyPattern({ weekdays, startMin: 540, endMin: 1080 }, english);

  expect(label).toBe(`${expected} 9:00–18:00`);
});

it.each([
  ['Thursday board games', english],
  ['목요일 밤 모임', korean],
])('writes any slot of "%s" as a line that reads back as that slot', (roomName, i18n) => {
  const halfHours = fc.uniqueArray(fc.nat(48), { minLength: 2, maxLength: 2 });
  fc.assert(
    fc.property(fc.nat(34), halfHours, (dayOffset, steps) => {
      const slot = {
        date: addDays('2027-01-11', dayOffset),
        startMin: Math.min(...steps) * 30,
        endMin: Math.max(...steps) * 30,
      };

      const parsed = parseLine(formatChatLine(slot, roomName, i18n), NOW);

      expect(parsed).toMatchObject({ ...slot, title: roomName });
    }),
    { seed: 1 },
  );
});

it.each(['{{name}}', '$t(common.back)', '$& <b>'])('keeps the name %s as text', (name) => {
  expect(formatMemberName({ name, isSelf: true }, english.t)).toBe(`${name} (you)`);
});
