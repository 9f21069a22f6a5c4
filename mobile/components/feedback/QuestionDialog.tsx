/** Asks before an action that cannot be undone. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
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
          style={styles.button}
        />
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isBusy={isBusy}
          onPress={onConfirm}
          style={styles.button}
        />
      </ButtonRow>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // Keeps the two buttons the same height when only one label wraps.
  button: { flexGrow: 1 },
});
