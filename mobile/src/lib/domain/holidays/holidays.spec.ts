import { countDaysBetween, listDays } from '@/lib/domain/days';
import { createHolidayLookup, resolveHolidayCountry } from '.';
import { HOLIDAY_COUNTRIES } from './countries';

function listHolidays(country, from, to, language = 'en') {
  const getHolidayName = createHolidayLookup(country, language);
  return listDays(from, countDaysBetween(from, to) + 1)
    .map((date) => [date, getHolidayName(date)])
    .filter(([, name]) => name !== undefined);
}

test('Korean holidays, February 2027: 6, 7 and 8, and the substitute day on 9; not 5', () => {
  expect(listHolidays('KR', '2027-02-01', '2027-02-28', 'ko')).toEqual([
    ['2027-02-06', '설날'],
    ['2027-02-07', '설날'],
    ['2027-02-08', '설날'],
    ['2027-02-09', '대체공휴일'],
  ]);
});

test('Chuseok 2033 is in September', () => {
  const dates = listHolidays('KR', '2033-01-01', '2033-12-31')
    .filter(([, name]) => name === 'Chuseok')
    .map(([date]) => date);
  expect(dates).toEqual(['2033-09-07', '2033-09-08', '2033-09-09']);
});

test.each([
  ['KR', '2025-01-27', 'Temporary holiday'],
  ['KR', '2025-06-03', 'Presidential election'],
  ['KR', '2028-10-03', 'Chuseok, National Foundation Day'],
  ['KR', '2028-10-05', 'Substitute holiday'],
  ['KR', '2032-06-07', undefined],
  ['US', '2027-11-25', 'Thanksgiving Day'],
  ['US', '2027-02-14', undefined],
  ['JP', '2026-09-22', 'Citizens’ Holiday'],
  ['JP', '2032-09-21', 'Citizens’ Holiday'],
  ['GB', '2027-08-30', 'Summer bank holiday'],
  ['DE', '2035-10-03', 'German Unity Day'],
  ['CA', '2020-07-01', 'Canada Day'],
  ['AU', '2027-04-25', 'Anzac Day'],
  [null, '2027-01-01', undefined],
])('in %s, %s is %s', (country, date, expected) => {
  expect(createHolidayLookup(country, 'en')(date)).toBe(expected);
});

describe.each(HOLIDAY_COUNTRIES)('%s', (country) => {
  const listAll = (language) => listHolidays(country, '2020-01-01', '2035-12-31', language);

  test('has holidays in each year from 2020 to 2035', () => {
    expect(new Set(listAll('en').map(([date]) => date.slice(0, 4))).size).toBe(16);
  });

  test.each([
    ['en', /[가-힣]/],
    ['ko', /[a-z]/i],
  ])('has no name in %s with letters of the other language', (language, foreignLetter) => {
    expect(listAll(language).filter(([, name]) => foreignLetter.test(name))).toEqual([]);
  });
});

test.each([
  ['auto', 'JP', 'JP'],
  ['auto', 'BR', null],
  ['auto', null, null],
  ['US', 'JP', 'US'],
  ['none', 'JP', null],
])('the setting %s on a phone in %s selects %s', (setting, region, expected) => {
  expect(resolveHolidayCountry(setting, region)).toBe(expected);
});
