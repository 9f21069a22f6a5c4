import { getMemoryDate } from './memories';

it('on 31 March, "1 month ago" is 28 February', () => {
  expect(getMemoryDate('2027-03-31', 'monthAgo')).toBe('2027-02-28');
});

it('on 29 February 2028, "1 year ago" is 28 February 2027', () => {
  expect(getMemoryDate('2028-02-29', 'yearAgo')).toBe('2027-02-28');
});

it.each([
  ['2027-01-11', 'yearAgo', '2026-01-11'],
  ['2027-01-31', 'monthAgo', '2026-12-31'],
  ['2027-05-31', 'monthAgo', '2027-04-30'],
  ['2028-03-30', 'monthAgo', '2028-02-29'],
])('on %s, %s is %s', (today, kind, expected) => {
  expect(getMemoryDate(today, kind)).toBe(expected);
});
