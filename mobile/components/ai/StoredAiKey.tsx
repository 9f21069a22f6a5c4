/** The stored key, masked, with test, replace and remove. */
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QuestionDialog } from '@/components/feedback';
import { FormRow } from '@/components/form';
import { Button, ButtonRow, Icon, Rule } from '@/components/ui';
import { useRemoveAiKey, useTestAiKey } from '@/hooks/summary/useAiKey';
import { PROVIDER_NAMES } from '@/lib/domain/summary/providers';
import type { AiKeyStatus } from '@/lib/services/summaries/aiKeyService';
import { AiKeyLayout } from './AiKeyLayout';
import { KeyTestNotice } from './KeyTestNotice';

interface StoredAiKeyProps {
  status: AiKeyStatus;
  onReplace: () => void;
}

export function StoredAiKey({ status, onReplace }: StoredAiKeyProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const testing = useTestAiKey();
  const removing = useRemoveAiKey();

  function removeKey(): void {
    setIsConfirming(false);
    removing.mutate();
  }

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('ai.test')}
        isBusy={testing.isPending}
        onPress={() => testing.mutate(undefined)}
      />
      <Button variant="secondary" label={t('ai.replace')} onPress={onReplace} />
    </ButtonRow>
  );

  return (
    <AiKeyLayout footer={footer}>
      <Rule />
      <FormRow label={t('ai.provider')} value={PROVIDER_NAMES[status.provider]} />
      <FormRow label={t('ai.key')} value={status.maskedKey} />
      <FormRow
        label={t('ai.remove.action')}
        labelColor="danger"
        accessory={<Icon icon={Trash} color="danger" />}
        onPress={() => setIsConfirming(true)}
      />
      <KeyTestNotice testing={testing} />
      {isConfirming && (
        <QuestionDialog
          title={t('ai.remove.title')}
          body={t('ai.remove.body')}
          confirmLabel={t('ai.remove.confirm')}
          isDestructive
          onConfirm={removeKey}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </AiKeyLayout>
  );
}
