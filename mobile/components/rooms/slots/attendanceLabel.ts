/** Says who a slot suits. */
import type { TFunction } from 'i18next';
import { formatMemberNames } from '@/locales/roomLabels';
import type { Attendance } from './slotGroups';

export function formatAttendance({ freeMembers, absentMembers }: Attendance, t: TFunction): string {
  if (freeMembers.every(({ isSelf }) => isSelf)) return t('rooms.slots.onlyYou');
  if (absentMembers.length === 0) return t('rooms.slots.everyone');
  return t('rooms.slots.everyoneBut', { names: formatMemberNames(absentMembers, t) });
}
