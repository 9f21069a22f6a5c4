/** One week of a room: the overlay, the list beneath it, and the sheets that they open. */
import { useCallback, useState } from 'react';
import type { DaySelection } from '@/components/rooms/day/daySections';
import { DaySheet } from '@/components/rooms/day/DaySheet';
import { WeekPlans } from '@/components/rooms/day/WeekPlans';
import { FreeTimes } from '@/components/rooms/slots/FreeTimes';
import {
  findChoiceAt,
  findRemainingChoice,
  type SlotChoice,
} from '@/components/rooms/slots/slotGroups';
import { SlotSheet } from '@/components/rooms/slots/SlotSheet';
import type { RoomView } from '@/lib/domain/rooms/roomView';
import type { RoomWeek } from '@/lib/domain/rooms/roomWeek';
import { ListTabs, type ListTab } from './ListTabs';
import { WeekOverlay } from './WeekOverlay';

export function WeekView({ room, week }: { room: RoomView; week: RoomWeek }) {
  const [listTab, setListTab] = useState<ListTab>('freeTimes');
  const [selection, setSelection] = useState<DaySelection | null>(null);
  const [choice, setChoice] = useState<SlotChoice | null>(null);
  const selectedDay = week.days.find(({ date }) => date === selection?.date);
  const openChoice = choice && findRemainingChoice(week, choice);
  // Cleared, or the sheet would open by itself if that time became free again.
  if (choice && !openChoice) setChoice(null);

  const openSlotOrDay = useCallback(
    ({ date, minute }: DaySelection) => {
      const pressedChoice = minute === undefined ? null : findChoiceAt(week, date, minute);
      if (pressedChoice) setChoice(pressedChoice);
      else setSelection({ date, minute });
    },
    [week],
  );

  return (
    <>
      <WeekOverlay
        roomId={room.id}
        week={week}
        members={room.members}
        hasUnsentChange={room.hasUnsentChange}
        onSelectDay={openSlotOrDay}
      />
      {room.kind === 'partner' && <ListTabs value={listTab} onChange={setListTab} />}
      {listTab === 'plans' ? (
        <WeekPlans days={week.days} onSelectDay={setSelection} />
      ) : (
        <FreeTimes roomId={room.id} week={week} onChoose={setChoice} />
      )}
      {selectedDay && (
        <DaySheet day={selectedDay} minute={selection?.minute} onClose={() => setSelection(null)} />
      )}
      {openChoice && (
        <SlotSheet
          key={`${openChoice.slot.start}-${openChoice.slot.end}`}
          {...openChoice}
          roomName={room.name}
          onClose={() => setChoice(null)}
        />
      )}
    </>
  );
}
