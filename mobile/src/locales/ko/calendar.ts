/** The calendar screens. */
import type { calendar as english } from '@/locales/en/calendar';
import type { Translation } from '@/locales/translation';

export const calendar: Translation<typeof english> = {};
