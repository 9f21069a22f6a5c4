/** The widgets screens. */
import type { widgets as english } from '@/locales/en/widgets';
import type { Translation } from '@/locales/translation';

export const widgets: Translation<typeof english> = {};
