/** Holidays in Settings. */
export { HolidayCountryRow } from './HolidayCountryRow';
