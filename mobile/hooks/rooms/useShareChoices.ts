/** Share Preview's switches. Switching off is stored at once; switching on waits for Confirm. */
import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { NO_PENDING_CHOICES } from '@/lib/domain/rooms/sharePreview';

export function useShareChoices(roomId: string) {
  const { rooms } = useServices();
  const [choices, setChoices] = useState(NO_PENDING_CHOICES);
  const excluding = useMutation({ mutationFn: rooms.excludeRow });
  const stoppingBusyHours = useMutation({ mutationFn: rooms.stopSharingBusyHours });
  const confirming = useMutation({ mutationFn: () => rooms.confirmSharing(roomId, choices) });
  const { mutate: excludeRow } = excluding;

  // Stable, so that a toggle renders only its own row again.
  const setRowShared = useCallback(
    (rowId: string, isShared: boolean) => {
      setChoices((current) => {
        const otherIds = current.includedRowIds.filter((id) => id !== rowId);
        return { ...current, includedRowIds: isShared ? [...otherIds, rowId] : otherIds };
      });
      if (!isShared) excludeRow(rowId);
    },
    [excludeRow],
  );

  function setBusyHoursShared(isShared: boolean): void {
    setChoices((current) => ({ ...current, includesBusyHours: isShared }));
    if (!isShared) stoppingBusyHours.mutate(roomId);
  }

  return {
    choices,
    setRowShared,
    setBusyHoursShared,
    confirmChoices: (onSuccess: () => void) => confirming.mutate(undefined, { onSuccess }),
    isConfirming: confirming.isPending || confirming.isSuccess,
    hasWriteFailed: excluding.isError || stoppingBusyHours.isError || confirming.isError,
  };
}
