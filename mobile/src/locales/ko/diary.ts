/** The diary screens. */
import type { diary as english } from '@/locales/en/diary';
import type { Translation } from '@/locales/translation';

export const diary: Translation<typeof english> = {};
