/** The holidays screens. */
import type { holidays as english } from '@/locales/en/holidays';
import type { Translation } from '@/locales/translation';

export const holidays: Translation<typeof english> = {};
