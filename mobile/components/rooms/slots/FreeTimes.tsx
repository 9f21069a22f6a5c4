/** The week's free slots, below their filters and any warning about missing schedules. */
import { memo } from 'react';
import { useRoomPreferences } from '@/hooks/rooms/useRoomPreferences';
import type { RoomWeek } from '@/lib/domain/rooms/roomWeek';
import { ScheduleWarnings } from './ScheduleWarnings';
import { SlotFilters } from './SlotFilters';
import type { SlotChoice } from './slotGroups';
import { SlotList } from './SlotList';

interface FreeTimesProps {
  roomId: string;
  week: RoomWeek;
  onChoose: (choice: SlotChoice) => void;
}

export const FreeTimes = memo(function FreeTimes({ roomId, week, onChoose }: FreeTimesProps) {
  const { setMemberCounted, setSlotPreferences } = useRoomPreferences(roomId);
  return (
    <>
      <SlotFilters preferences={week} onChange={setSlotPreferences} />
      <ScheduleWarnings week={week} onCountOut={(member) => setMemberCounted(member.id, false)} />
      <SlotList week={week} onChoose={onChoose} />
    </>
  );
});
