/** The countries with bundled holidays, and the shape of their data files. */
import type { DayKey } from '@/lib/domain/days';
import type { Language } from '@/lib/domain/language';

/** ISO 3166-1 codes. */
export const HOLIDAY_COUNTRIES = ['AU', 'CA', 'DE', 'FR', 'GB', 'JP', 'KR', 'NZ', 'US'] as const;
export type HolidayCountry = (typeof HOLIDAY_COUNTRIES)[number];

export const FIRST_HOLIDAY_YEAR = 2020;
export const LAST_HOLIDAY_YEAR = 2035;

export type HolidayName = Record<Language, string>;

export interface HolidayFile {
  credit: string;
  holidays: (HolidayName & { dates: DayKey[] })[];
}

/** `setting` is a country code, `none`, or `auto` for the phone's `region`. */
export function resolveHolidayCountry(
  setting: string,
  region: string | null,
): HolidayCountry | null {
  const code = setting === 'auto' ? region : setting;
  return HOLIDAY_COUNTRIES.find((country) => country === code) ?? null;
}
