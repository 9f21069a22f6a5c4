/** The backup screens. */
import type { backup as english } from '@/locales/en/backup';
import type { Translation } from '@/locales/translation';

export const backup: Translation<typeof english> = {};
