/** Looks up the name of a day's holiday. */
import { useMemo } from 'react';
import {
  createHolidayLookup,
  resolveHolidayCountry,
  type HolidayLookup,
} from '@/lib/domain/holidays';
import { useLanguage } from './useFormatDate';
import { usePlatform } from './usePlatform';
import { useSettings } from './useSettings';

export function useHolidayLookup(): HolidayLookup {
  const { locale } = usePlatform();
  const language = useLanguage();
  const country = resolveHolidayCountry(useSettings().holidayCountry, locale.getRegion());
  return useMemo(() => createHolidayLookup(country, language), [country, language]);
}
