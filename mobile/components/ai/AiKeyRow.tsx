/** The Settings row that opens the AI key screen. */
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FormRow } from '@/components/form';
import { useAiKeyStatus } from '@/hooks/summary/useAiKey';
import { PROVIDER_NAMES } from '@/lib/domain/summary/providers';

export function AiKeyRow() {
  const { t } = useTranslation();
  const { data: status, isSuccess } = useAiKeyStatus();
  const value = status ? PROVIDER_NAMES[status.provider] : t('ai.notSet');
  return (
    <FormRow
      label={t('ai.title')}
      hint={t('ai.hint')}
      value={isSuccess ? value : undefined}
      valueColor="faded"
      onPress={() => router.navigate('/settings/ai')}
    />
  );
}
