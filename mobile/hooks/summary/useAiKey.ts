/** Reads, saves, tests and removes the AI key. */
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/hooks/useToast';
import { PROVIDER_NAMES, type AiFailure } from '@/lib/domain/summary/providers';

/** The data is null while no key is stored. */
export function useAiKeyStatus() {
  const { aiKey } = useServices().summaries;
  return useQuery({
    queryKey: ['aiKeyStatus'],
    queryFn: aiKey.getKeyStatus,
    meta: { topics: ['settings'] },
  });
}

export function useSaveAiKey() {
  const { aiKey } = useServices().summaries;
  return useMutation({ mutationFn: aiKey.saveKey, onError: useToast().showSaveError });
}

export function useRemoveAiKey() {
  const { aiKey } = useServices().summaries;
  return useMutation({ mutationFn: aiKey.removeKey, onError: useToast().showSaveError });
}

export function useTestAiKey() {
  return useMutation({ mutationFn: useServices().summaries.aiKey.testKey });
}

/** Names the cause in the app's own words: a provider's error message may quote the key. */
export function useDescribeAiFailure(): (failure: AiFailure) => string {
  const { t } = useTranslation();
  return ({ provider, reason }) =>
    t(`ai.failures.${reason}`, { provider: PROVIDER_NAMES[provider] });
}
