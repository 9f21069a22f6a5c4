/** The records screens. */
import type { records as english } from '@/locales/en/records';
import type { Translation } from '@/locales/translation';

export const records: Translation<typeof english> = {};
