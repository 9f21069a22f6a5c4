/** Adding photos to a day. The import continues when its screen closes. */
import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/hooks/useToast';
import type { DayKey } from '@/lib/domain/days';
import { openDay } from './navigation';

export function usePhotoImport(date: DayKey) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { photoImporter } = useServices().diary;
  const status = useSyncExternalStore(photoImporter.subscribeToStatus, () =>
    photoImporter.getStatus(date),
  );

  /** The day's page names the failures, so a toast leads there when that page has been left. */
  function reportUnseenFailures(): void {
    const count = photoImporter.getStatus(date).failures.length;
    if (count === 0 || navigation.isFocused()) return;
    const action = { label: t('diary.photos.failed.show'), onPress: () => openDay(date) };
    showToast(t('diary.photos.failed.count', { count }), action);
  }

  const { mutate, isPending } = useMutation({
    mutationFn: photoImporter.importFromPicker,
    onSuccess: reportUnseenFailures,
    onError: () => showToast(t('diary.photos.pickerFailed')),
  });

  return {
    status,
    isBusy: isPending || status.finishedCount < status.totalCount,
    openPicker: () => mutate(date),
    dismissFailures: () => photoImporter.dismissFailures(date),
  };
}
