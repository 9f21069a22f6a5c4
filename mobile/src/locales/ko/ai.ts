/** The ai screens. */
import type { ai as english } from '@/locales/en/ai';
import type { Translation } from '@/locales/translation';

export const ai: Translation<typeof english> = {};
