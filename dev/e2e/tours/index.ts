/** Every tour, by name. */
import { BACKUP_TOURS } from './backup';
import { DIARY_TOURS } from './diary';
import { ENTRY_TOURS } from './entries';
import { ROOM_TOURS } from './rooms';
import { SUMMARY_TOURS } from './summary';
import type { Tour } from './tour';

export const TOURS: Record<string, Tour> = {
  ...ENTRY_TOURS,
  ...ROOM_TOURS,
  ...DIARY_TOURS,
  ...SUMMARY_TOURS,
  ...BACKUP_TOURS,
};
