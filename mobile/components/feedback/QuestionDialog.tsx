/** Asks before an action that cannot be undone. */
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/components/ui';
import { Dialog, type DialogProps } from './Dialog';

interface QuestionDialogProps extends Omit<DialogProps, 'children'> {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
}

export function QuestionDialog({
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  onConfirm,
  ...dialogProps
}: QuestionDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog {...dialogProps}>
      <ButtonRow>
        <Button
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          isDisabled={isBusy}
          onPress={dialogProps.onCancel}
        />
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isBusy={isBusy}
          onPress={onConfirm}
        />
      </ButtonRow>
    </Dialog>
  );
}
