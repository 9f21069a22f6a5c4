/** The rooms screens. */
import type { rooms as english } from '@/locales/en/rooms';
import type { Translation } from '@/locales/translation';

export const rooms: Translation<typeof english> = {};
