/** Nationwide public holidays outside Korea, from date-holidays. */
import Holidays from 'date-holidays';
import { addDays } from '@/lib/domain/days';
import type { HolidayCountry } from '@/lib/domain/holidays/countries';
import { translateHolidayName, type DatedHoliday } from './names.mjs';

export const WORLD_CREDIT =
  'Adapted from date-holidays (https://github.com/commenthol/date-holidays), CC BY-SA 4.0';

/** The summer bank holiday is defined only for Britain's subdivisions. */
const SUBDIVISIONS: Partial<Record<HolidayCountry, string>> = { GB: 'ENG' };

/** In Japan a single day between two holidays is a holiday. date-holidays omits the one in 2032. */
function listCitizensHolidays(holidays: DatedHoliday[]): DatedHoliday[] {
  const findDate = (name: string) => holidays.find((holiday) => holiday.name.en === name)?.date;
  const agedDay = findDate('Respect-for-the-Aged Day');
  if (agedDay === undefined || addDays(agedDay, 2) !== findDate('Autumnal Equinox Day')) return [];
  return [{ date: addDays(agedDay, 1), name: translateHolidayName('JP', 'Citizens’ Holiday') }];
}

export function listWorldHolidays(country: HolidayCountry, year: number): DatedHoliday[] {
  const holidays = new Holidays({ country, state: SUBDIVISIONS[country] })
    .getHolidays(year, 'en')
    .filter(({ type }) => type === 'public')
    .map(({ date, name }) => ({
      date: date.slice(0, 'YYYY-MM-DD'.length),
      name: translateHolidayName(country, name),
    }));
  return country === 'JP' ? [...holidays, ...listCitizensHolidays(holidays)] : holidays;
}
