/** The week's free slots with their filters, and the sheet that a slot opens. */
import { memo, useState } from 'react';
import { useRoomPreferences } from '@/hooks/rooms/useRoomPreferences';
import type { RoomWeek } from '@/lib/domain/rooms/roomWeek';
import { ScheduleWarnings } from './ScheduleWarnings';
import { SlotFilters } from './SlotFilters';
import { findRemainingChoice, type SlotChoice } from './slotGroups';
import { SlotList } from './SlotList';
import { SlotSheet } from './SlotSheet';

interface FreeTimesProps {
  roomId: string;
  roomName: string;
  week: RoomWeek;
}

export const FreeTimes = memo(function FreeTimes({ roomId, roomName, week }: FreeTimesProps) {
  const { setMemberCounted, setSlotPreferences } = useRoomPreferences(roomId);
  const [choice, setChoice] = useState<SlotChoice | null>(null);
  const openChoice = choice && findRemainingChoice(week, choice);
  // Forgotten, or the sheet would open by itself if that time became free again.
  if (choice && !openChoice) setChoice(null);

  return (
    <>
      <SlotFilters preferences={week} onChange={setSlotPreferences} />
      <ScheduleWarnings week={week} onCountOut={(member) => setMemberCounted(member.id, false)} />
      <SlotList week={week} onChoose={setChoice} />
      {openChoice && (
        <SlotSheet
          key={`${openChoice.slot.start}-${openChoice.slot.end}`}
          {...openChoice}
          roomName={roomName}
          onClose={() => setChoice(null)}
        />
      )}
    </>
  );
});
