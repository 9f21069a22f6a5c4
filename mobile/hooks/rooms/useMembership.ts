/** Mutations that begin and end this phone's membership of a room. */
import { useMutation } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/hooks/useToast';

export function useCreateRoom() {
  return useMutation({ mutationFn: useServices().rooms.createRoom });
}

export function useRejoinRoom() {
  const { showSaveError } = useToast();
  return useMutation({ mutationFn: useServices().rooms.rejoinRoom, onError: showSaveError });
}

export function useStartOver() {
  const { showSaveError } = useToast();
  return useMutation({ mutationFn: useServices().rooms.startOver, onError: showSaveError });
}

export function useLeaveRoom() {
  const { showSaveError } = useToast();
  return useMutation({ mutationFn: useServices().rooms.leaveRoom, onError: showSaveError });
}
