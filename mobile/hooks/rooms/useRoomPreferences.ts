/** Changes what a room remembers: who is counted, the minimum length and the hours window. */
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/hooks/useToast';
import type { SlotPreferences } from '@/lib/domain/rooms/room';

export function useRoomPreferences(roomId: string) {
  const { rooms } = useServices();
  const { reportWriteFailure } = useToast();
  return {
    setMemberCounted: (memberId: string, isCounted: boolean) =>
      reportWriteFailure(rooms.setMemberCounted(roomId, memberId, isCounted)),
    setSlotPreferences: (patch: Partial<SlotPreferences>) =>
      reportWriteFailure(rooms.setSlotPreferences(roomId, patch)),
  };
}
