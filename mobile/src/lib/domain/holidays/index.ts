/** Looks up public holidays in the bundled data. */
import type { DayKey } from '@/lib/domain/days';
import type { Language } from '@/lib/domain/language';
import type { HolidayCountry, HolidayFile } from './countries';
import AU from './data/AU.json';
import CA from './data/CA.json';
import DE from './data/DE.json';
import FR from './data/FR.json';
import GB from './data/GB.json';
import JP from './data/JP.json';
import KR from './data/KR.json';
import NZ from './data/NZ.json';
import US from './data/US.json';

export { resolveHolidayCountry } from './countries';

const HOLIDAY_FILES: Record<HolidayCountry, HolidayFile> = { AU, CA, DE, FR, GB, JP, KR, NZ, US };

export type HolidayLookup = (day: DayKey) => string | undefined;

/** The names of holidays that share a day are joined. A null `country` has no holidays. */
export function createHolidayLookup(
  country: HolidayCountry | null,
  language: Language,
): HolidayLookup {
  const namesByDay = new Map<DayKey, string[]>();
  for (const holiday of country ? HOLIDAY_FILES[country].holidays : []) {
    for (const date of holiday.dates) {
      namesByDay.set(date, [...(namesByDay.get(date) ?? []), holiday[language]]);
    }
  }
  return (day) => namesByDay.get(day)?.join(', ');
}
