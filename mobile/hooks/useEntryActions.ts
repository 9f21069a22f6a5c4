/** Changes to entries, with their toasts, Undo and haptics. */
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useNewEntryRequest, type NewEntryRequest } from '@/contexts/NewEntryContext';
import { useServices } from '@/contexts/ServicesContext';
import type { Entry } from '@/lib/domain/entries';
import { getDayEntriesKey } from './useEntries';
import { usePlatform } from './usePlatform';
import { useToast } from './useToast';

/** The tick shows at once, and is taken back if the write fails. */
export function useToggleEntryDone(): (entry: Entry) => void {
  const { entries } = useServices();
  const { haptics } = usePlatform();
  const { reportWriteFailure } = useToast();
  const queryClient = useQueryClient();

  return useCallback(
    ({ id, date, done }) => {
      const queryKey = getDayEntriesKey(date);
      void haptics.playLightImpact();
      // A read that began before this tick would overwrite it.
      void queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<Entry[]>(queryKey, (dayEntries) =>
        dayEntries?.map((entry) => (entry.id === id ? { ...entry, done: !done } : entry)),
      );
      const write = entries.setEntryDone(id, !done);
      write.catch(() => queryClient.invalidateQueries({ queryKey }));
      reportWriteFailure(write);
    },
    [entries, haptics, queryClient, reportWriteFailure],
  );
}

export function useSaveEntry() {
  const { t } = useTranslation();
  const { entries } = useServices();
  const { showUndoToast } = useToast();
  return useMutation({
    mutationFn: entries.saveEntry,
    onSuccess({ copies }) {
      if (copies.length === 0) return;
      const copyIds = copies.map((copy) => copy.id);
      showUndoToast(t('entries.copy.copied', { count: copies.length }), () =>
        entries.deleteEntries(copyIds),
      );
    },
  });
}

export function useDeleteEntry() {
  const { t } = useTranslation();
  const { entries } = useServices();
  const { showUndoToast } = useToast();
  return useMutation({
    mutationFn: (id: string) => entries.deleteEntries([id]),
    onSuccess: (deleted) =>
      showUndoToast(t('entries.edit.deleted'), () => entries.restoreEntries(deleted)),
  });
}

/** Opens Entry Edit on an entry that is not saved yet. */
export function useOpenNewEntry(): (request: NewEntryRequest) => void {
  const router = useRouter();
  const [, setRequest] = useNewEntryRequest();
  return (request) => {
    Keyboard.dismiss();
    setRequest(request);
    router.navigate('/entry/new');
  };
}
