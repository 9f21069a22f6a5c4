/** The steps of joining. The room's key is dropped when the screen closes unconfirmed. */
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/hooks/useToast';
import type { RoomView } from '@/lib/domain/rooms/roomView';

export function useInviteLookup() {
  const { rooms } = useServices();
  useEffect(() => rooms.cancelJoin, [rooms]);
  return useMutation({ mutationFn: rooms.lookUpInvite });
}

/** `retiredRoom` is the room whose new code is being used; it is left once the new one is joined. */
export function useJoinSteps(roomId: string, retiredRoom: RoomView | undefined) {
  const { rooms } = useServices();
  const router = useRouter();
  const { reportWriteFailure } = useToast();

  function finishJoin(): void {
    router.dismissTo(`/rooms/${roomId}`);
    if (retiredRoom) reportWriteFailure(rooms.leaveRoom(retiredRoom.id));
  }

  return { prepareJoin: rooms.prepareJoin, finishJoin };
}
