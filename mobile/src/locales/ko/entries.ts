/** The entries screens. */
import type { entries as english } from '@/locales/en/entries';
import type { Translation } from '@/locales/translation';

export const entries: Translation<typeof english> = {};
