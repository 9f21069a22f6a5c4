/** Keeps a room fresh while its screen is in front. */
import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useServices } from '@/contexts/ServicesContext';

export interface RoomRefresh {
  /** True only for a refresh that the owner asked for. */
  isRefreshing: boolean;
  refreshRoom: () => void;
}

export function useRoomSync(roomId: string): RoomRefresh {
  const { rooms } = useServices();
  const refreshing = useMutation({ mutationFn: rooms.refreshRoom });
  useFocusEffect(useCallback(() => rooms.watchRoom(roomId), [rooms, roomId]));
  return { isRefreshing: refreshing.isPending, refreshRoom: () => refreshing.mutate(roomId) };
}
