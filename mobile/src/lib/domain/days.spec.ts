import dayjs from 'dayjs';
import fc from 'fast-check';
import {
  addDays,
  countDaysBetween,
  formatEndTime,
  getMonthRange,
  getWeekday,
  isDayKey,
  toDayKey,
  toInstant,
  toMonthKey,
} from './days';
import { listMonthWeeks } from './monthGrid';

const PROPERTY_OPTIONS = { seed: 20270111 };
const dayArbitrary = fc
  .integer({ min: -9000, max: 9000 })
  .map((offset) => dayjs('2027-01-11').add(offset, 'day').format('YYYY-MM-DD'));

test.each([
  ['Asia/Seoul', '2027-01-11T00:30+09:00'],
  ['America/Los_Angeles', '2027-01-11T23:30-08:00'],
])('toDayKey gives the local day in %s', (timeZone, instant) => {
  setTimeZone(timeZone);

  expect(toDayKey(Date.parse(instant))).toBe('2027-01-11');
});

test('toInstant follows the wall clock across a daylight-saving change', () => {
  setTimeZone('America/New_York');

  expect(toInstant('2027-03-14', 900)).toBe(Date.parse('2027-03-14T15:00-04:00'));
});

test.each(['2027-02-29', '2027-13-01', '2027-1-5', '0027-01-05', '2027-01-05T00:00', ''])(
  '"%s" is not a day key',
  (value) => {
    expect(isDayKey(value)).toBe(false);
  },
);

test.each([
  [960, '16:00'],
  [1440, '24:00'],
  [1560, '2:00'],
])('an end at minute %i is written %s', (endMin, expected) => {
  expect(formatEndTime(endMin)).toBe(expected);
});

test('countDaysBetween inverts addDays, also where midnight is skipped', () => {
  setTimeZone('America/Santiago');

  fc.assert(
    fc.property(dayArbitrary, fc.integer({ min: -800, max: 800 }), (day, dayCount) => {
      expect(countDaysBetween(day, addDays(day, dayCount))).toBe(dayCount);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a month grid starts on the first weekday and spans the month with no spare week', () => {
  fc.assert(
    fc.property(dayArbitrary.map(toMonthKey), fc.nat(6), (month, firstWeekday) => {
      const weeks = listMonthWeeks(month, firstWeekday);

      expect(getWeekday(weeks[0][0])).toBe(firstWeekday);
      expect(weeks[0]).toContain(getMonthRange(month).from);
      expect(weeks.at(-1)).toContain(dayjs(month).endOf('month').format('YYYY-MM-DD'));
    }),
    PROPERTY_OPTIONS,
  );
});
