/** The probe command for holidays. */
import { z } from 'zod';
import { buildDayKey, countDaysBetween, listDays } from '@/lib/domain/days';
import { createHolidayLookup } from '@/lib/domain/holidays';
import {
  FIRST_HOLIDAY_YEAR,
  HOLIDAY_COUNTRIES,
  LAST_HOLIDAY_YEAR,
} from '@/lib/domain/holidays/countries';

const holidayRowSchema = z.object({
  country: z.string().trim().toUpperCase().pipe(z.enum(HOLIDAY_COUNTRIES)),
  year: z.int().min(FIRST_HOLIDAY_YEAR).max(LAST_HOLIDAY_YEAR),
  language: z.enum(['en', 'ko']).default('en'),
});

function probeHolidays(row: unknown) {
  const { country, year, language } = holidayRowSchema.parse(row);
  const getHolidayName = createHolidayLookup(country, language);
  const firstDay = buildDayKey(year, 1, 1);
  const days = listDays(firstDay, countDaysBetween(firstDay, buildDayKey(year + 1, 1, 1)));
  return {
    holidays: days
      .map((date) => ({ date, name: getHolidayName(date) }))
      .filter(({ name }) => name !== undefined),
  };
}

export const HOLIDAY_COMMANDS = { holidays: probeHolidays };
