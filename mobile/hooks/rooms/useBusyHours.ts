/** Reads and changes the usual busy hours. */
import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';

/** Follows no topic, so that an open form is never replaced. */
export function useBusyHoursSnapshot() {
  return useQuery({ queryKey: ['busyHours'], queryFn: useServices().rooms.getBusyHours });
}

export function useSaveBusyHours() {
  return useMutation({ mutationFn: useServices().rooms.saveBusyHours });
}

export function useDeleteBusyHours() {
  return useMutation({ mutationFn: useServices().rooms.deleteBusyHours });
}
