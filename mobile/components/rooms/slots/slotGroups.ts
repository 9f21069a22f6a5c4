/** Groups a week's slots by who can come. */
import type { DayKey } from '@/lib/domain/days';
import { hasOverlap } from '@/lib/domain/rooms/intervals';
import type { MemberView } from '@/lib/domain/rooms/memberViews';
import type { RoomDay, RoomWeek, SlotView } from '@/lib/domain/rooms/roomWeek';

export interface Attendance {
  freeMembers: MemberView[];
  /** Those counted out, and the one who is missing from an all-but-one slot. */
  absentMembers: MemberView[];
}

export interface SlotGroup {
  id: string;
  attendance: Attendance;
  days: { date: DayKey; slots: SlotView[] }[];
}

export interface SlotChoice {
  slot: SlotView;
  attendance: Attendance;
}

function buildGroup(
  { members, days }: RoomWeek,
  missingMemberId: string | null,
  getSlots: (day: RoomDay) => SlotView[],
): SlotGroup {
  const isFree = ({ id, isCounted }: MemberView) => isCounted && id !== missingMemberId;
  return {
    id: missingMemberId ?? 'everyone',
    attendance: {
      freeMembers: members.filter(isFree),
      absentMembers: members.filter((member) => !isFree(member)),
    },
    days: days
      .map((day) => ({ date: day.date, slots: getSlots(day) }))
      .filter(({ slots }) => slots.length > 0),
  };
}

/** One group for all counted members, or else one for each member whose absence opens a slot. */
export function listSlotGroups(week: RoomWeek): SlotGroup[] {
  if (week.hasSlots) return [buildGroup(week, null, (day) => day.slots)];
  return week.members
    .map(({ id }) =>
      buildGroup(week, id, (day) =>
        day.allButOneSlots.filter(({ missingMember }) => missingMember.id === id),
      ),
    )
    .filter(({ days }) => days.length > 0);
}

/** The green slot that is drawn at `minute` of `date`, if any. */
export function findChoiceAt(week: RoomWeek, date: DayKey, minute: number): SlotChoice | null {
  const { attendance, days } = buildGroup(week, null, (day) => day.slots);
  const slot = days
    .find((day) => day.date === date)
    ?.slots.find(({ startMin, endMin }) => startMin <= minute && minute < endMin);
  return slot ? { slot, attendance } : null;
}

/** What a fetch has left of `choice`; null when none of it suits the same members any longer. */
export function findRemainingChoice(week: RoomWeek, choice: SlotChoice): SlotChoice | null {
  const suitsSameMembers = ({ attendance }: SlotGroup) =>
    attendance.absentMembers.every(({ id }) =>
      choice.attendance.absentMembers.some((absent) => absent.id === id),
    );
  const group = listSlotGroups(week).find(suitsSameMembers);
  const slot = group?.days
    .flatMap(({ slots }) => slots)
    .find((each) => hasOverlap(each, choice.slot));
  return group && slot ? { slot, attendance: group.attendance } : null;
}

/** The days that have no slot although their hours have not all elapsed. */
export function listDaysWithoutSlots({ days, window }: RoomWeek): DayKey[] {
  return days
    .filter(({ slots, past }) => slots.length === 0 && past?.endMin !== window.endMin)
    .map(({ date }) => date);
}
