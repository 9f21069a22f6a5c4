import { getDayDueForClosing } from './closingTime';

test.each([
  ['20:59', 21, null],
  ['21:00', 21, 'today'],
  ['23:59', 21, 'today'],
  ['00:20', 21, 'yesterday'],
  ['04:59', 21, 'yesterday'],
  ['05:00', 21, null],
  ['23:00', 1, null],
  ['00:20', 1, null],
  ['01:00', 1, 'yesterday'],
])('at %s with summary hour %i, the day due is %s', (time, summaryHour, expected) => {
  expect(getDayDueForClosing(Date.parse(`2027-01-11T${time}+09:00`), summaryHour)).toBe(expected);
});
