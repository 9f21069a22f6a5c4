/** A failed export or import: the cause, that nothing changed, and how to go on. */
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback';
import { Button } from '@/components/ui';
import { BackupStep } from './BackupStep';

interface FailureStepProps {
  title: string;
  cause: string;
  retryLabel: string;
  onRetry: () => void;
  onClose: () => void;
}

export function FailureStep({ title, cause, retryLabel, onRetry, onClose }: FailureStepProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button label={retryLabel} onPress={onRetry} />
      <Button variant="secondary" label={t('common.close')} onPress={onClose} />
    </>
  );
  return (
    <BackupStep title={title} body={cause} footer={footer}>
      <Notice message={t('backup.unchanged')} />
    </BackupStep>
  );
}
