/** The question that `useDiscardGuard` asks before unsaved input is lost. */
import { useTranslation } from 'react-i18next';
import type { DiscardGuard } from '@/hooks/useDiscardGuard';
import { QuestionDialog } from './QuestionDialog';

export function DiscardDialog({ guard }: { guard: DiscardGuard }) {
  const { t } = useTranslation();
  if (!guard.isConfirming) return null;
  return (
    <QuestionDialog
      title={t('common.discard.title')}
      body={t('common.discard.body')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={guard.confirmDiscard}
      onCancel={guard.cancelDiscard}
    />
  );
}
