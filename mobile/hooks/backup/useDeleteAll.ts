/** Deletes all data, and then shows the app as it is on first launch. */
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/hooks/useToast';
import { useResetNavigation } from './useResetNavigation';

export function useDeleteAll(onDeleted: () => void) {
  const { t } = useTranslation();
  const { backup } = useServices();
  const { showToast } = useToast();
  const resetNavigation = useResetNavigation();
  // State of its own, because a mutation drops its data for the duration of a retry.
  const [unreachedRoomNames, setUnreachedRoomNames] = useState<string[]>([]);

  function finishDeletion(): void {
    onDeleted();
    resetNavigation();
    showToast(t('backup.deleteAll.done'));
  }

  const deleteAll = useMutation({
    mutationFn: backup.deleteAllData,
    onSuccess(result) {
      if (result.unreachedRoomNames.length === 0) finishDeletion();
      else setUnreachedRoomNames(result.unreachedRoomNames);
    },
  });
  const deleteAnyway = useMutation({
    mutationFn: backup.deleteLocalData,
    onSuccess: finishDeletion,
  });

  return { deleteAll, deleteAnyway, unreachedRoomNames };
}
