/** The summary screens. */
import type { summary as english } from '@/locales/en/summary';
import type { Translation } from '@/locales/translation';

export const summary: Translation<typeof english> = {};
