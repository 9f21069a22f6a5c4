/** Adding photos to a day. The import continues when its screen closes. */
import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/hooks/useToast';
import type { DayKey } from '@/lib/domain/days';

export function usePhotoImport(date: DayKey) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { photoImporter } = useServices().diary;
  const status = useSyncExternalStore(photoImporter.subscribeToStatus, () =>
    photoImporter.getStatus(date),
  );
  const { mutate, isPending } = useMutation({
    mutationFn: photoImporter.importFromPicker,
    onError: () => showToast(t('diary.photos.pickerFailed')),
  });

  return {
    status,
    isBusy: isPending || status.finishedCount < status.totalCount,
    openPicker: () => mutate(date),
    dismissFailures: () => photoImporter.dismissFailures(date),
  };
}
