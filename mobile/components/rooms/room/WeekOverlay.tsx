/** The members' chips and their weeks laid over one another. */
import { memo, useState } from 'react';
import type { DaySelection } from '@/components/rooms/day/daySections';
import { MAX_LANE_COUNT } from '@/components/rooms/grid/gridGeometry';
import { GridLegend } from '@/components/rooms/grid/GridLegend';
import { WeekGrid } from '@/components/rooms/grid/WeekGrid';
import { useRoomPreferences } from '@/hooks/rooms/useRoomPreferences';
import type { MemberView } from '@/lib/domain/rooms/memberViews';
import type { RoomWeek } from '@/lib/domain/rooms/roomWeek';
import { ChipRows } from './ChipRows';
import { MemberChip } from './MemberChip';

interface WeekOverlayProps {
  roomId: string;
  week: RoomWeek;
  /** From `RoomView`, which unlike `week` follows the viewer's own uploads. */
  members: readonly MemberView[];
  hasUnsentChange: boolean;
  onSelectDay: (selection: DaySelection) => void;
}

export const WeekOverlay = memo(function WeekOverlay(props: WeekOverlayProps) {
  const { roomId, week, members, hasUnsentChange, onSelectDay } = props;
  const { setMemberCounted } = useRoomPreferences(roomId);
  const [highlightedId, setHighlightedId] = useState<string | null>(null);
  const hasLanes = week.members.length <= MAX_LANE_COUNT;

  function toggleMember(member: MemberView): void {
    setMemberCounted(member.id, !member.isCounted);
    if (!hasLanes) setHighlightedId(member.id);
  }

  return (
    <>
      <ChipRows isScrollable={!hasLanes}>
        {members.map((member) => (
          <MemberChip
            key={member.id}
            member={member}
            isWaiting={member.isSelf && hasUnsentChange}
            onPress={() => toggleMember(member)}
            onLongPress={hasLanes ? undefined : () => setHighlightedId(member.id)}
          />
        ))}
      </ChipRows>
      <WeekGrid
        week={week}
        hasLanes={hasLanes}
        highlightedMemberId={highlightedId}
        onSelectDay={onSelectDay}
      />
      {!hasLanes && (
        <GridLegend
          highlightedMember={members.find(({ id }) => id === highlightedId)}
          onClearHighlight={() => setHighlightedId(null)}
        />
      )}
    </>
  );
});
