/** Share Preview: everything that a room will get, with a switch on each row. */
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '@/components/feedback';
import { FieldError } from '@/components/form';
import { Button, Sheet } from '@/components/ui';
import { useSharePreview } from '@/hooks/rooms/useRooms';
import { useShareChoices } from '@/hooks/rooms/useShareChoices';
import { PreviewIntroduction } from './PreviewIntroduction';
import { PreviewList } from './PreviewList';
import { PreviewWarning } from './PreviewWarning';

interface SharePreviewSheetProps {
  roomId: string;
  /** True when the room is already active, so that only what is switched on needs confirming. */
  isSharing: boolean;
  onConfirmed: () => void;
  onClose: () => void;
}

export function SharePreviewSheet({
  roomId,
  isSharing,
  onConfirmed,
  onClose,
}: SharePreviewSheetProps) {
  const { t } = useTranslation();
  const sharing = useShareChoices(roomId);
  const query = useSharePreview(roomId, sharing.choices);
  const preview = query.data;

  // A native modal would cover the usual-hours screen. The pending choices are kept meanwhile.
  if (!useIsFocused()) return null;
  if (query.isError) {
    return (
      <Sheet title={t('rooms.details.preview')} onClose={onClose}>
        <QueryFallback query={query} />
      </Sheet>
    );
  }
  if (!preview) return null;

  const { kind, sharedCount } = preview;
  const { includedRowIds, includesBusyHours } = sharing.choices;
  const hasPendingChoices = includedRowIds.length > 0 || includesBusyHours;
  // Confirm must not send rows that are switched on but not drawn yet.
  const isOutdated = hasPendingChoices && query.isFetching;
  const confirmLabel =
    sharedCount === 0
      ? t('rooms.preview.confirmEmpty')
      : t(`rooms.preview.${kind}.confirm`, { count: sharedCount });

  const footer = (
    <>
      <PreviewWarning preview={preview} />
      {sharing.hasWriteFailed && <FieldError message={t('common.saveFailed')} />}
      {!isSharing || hasPendingChoices ? (
        <Button
          label={confirmLabel}
          isDisabled={preview.isTooLarge}
          isBusy={sharing.isConfirming || isOutdated}
          onPress={() => sharing.confirmChoices(onConfirmed)}
        />
      ) : (
        <Button variant="secondary" label={t('common.done')} onPress={onClose} />
      )}
    </>
  );

  return (
    <Sheet
      title={t(`rooms.preview.${kind}.title`)}
      titleVariant="title"
      isScrollable={false}
      footer={footer}
      onClose={onClose}
    >
      <PreviewList
        preview={preview}
        pendingRowIds={includedRowIds}
        header={
          <PreviewIntroduction preview={preview} onBusyHoursChange={sharing.setBusyHoursShared} />
        }
        onRowChange={sharing.setRowShared}
      />
    </Sheet>
  );
}
