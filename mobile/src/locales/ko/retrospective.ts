/** The retrospective screens. */
import type { retrospective as english } from '@/locales/en/retrospective';
import type { Translation } from '@/locales/translation';

export const retrospective: Translation<typeof english> = {};
